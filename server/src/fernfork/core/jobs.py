import asyncio
import ssl
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.runtime import run_after_commit

BROKER_TIMEOUT_SECONDS = 1
# On Redis, 0 is the default and runs first. A sync can take 47 seconds while Meta is down, and sign-in mail must not
# wait behind a batch of them.
PRIORITIES_BY_TASK_NAME = {"sync_meta_page": 9}


@dataclass(frozen=True)
class Task:
    """An idempotent coroutine `function(runtime, **arguments)` that the worker registers under the function's name."""

    function: Callable[..., Awaitable[None]]
    schedule: timedelta | crontab | None = None

    @property
    def name(self) -> str:
        return self.function.__name__


def enqueue_job(session: AsyncSession, name: str, **arguments: str) -> None:
    """Queue a task after the commit. Redis can lose it, so a scheduled task must pick up work left in the database."""
    run_after_commit(session, lambda adapters: adapters.job_queue.enqueue_job(name, arguments))


def get_broker_tls_options(redis_url: str) -> dict[str, ssl.VerifyMode] | None:
    """Without options, Celery accepts any certificate at a rediss:// address."""
    return {"ssl_cert_reqs": ssl.CERT_REQUIRED} if redis_url.startswith("rediss://") else None


class CeleryJobQueue:
    """Fails within two seconds when Redis is down, where Celery's defaults would block the request."""

    def __init__(self, redis_url: str) -> None:
        self.celery = Celery(broker=redis_url, set_as_current=False)
        self.celery.conf.update(
            broker_use_ssl=get_broker_tls_options(redis_url),
            task_publish_retry=False,
            broker_transport_options={
                "socket_timeout": BROKER_TIMEOUT_SECONDS,
                "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
                "max_retries": 0,
            },
        )

    async def enqueue_job(self, name: str, arguments: dict[str, str]) -> None:
        await asyncio.to_thread(
            self.celery.send_task, name, kwargs=arguments, priority=PRIORITIES_BY_TASK_NAME.get(name)
        )
