import asyncio

from celery import Celery

from fernfork.adapters import create_adapters
from fernfork.auth.tasks import TASKS as AUTH_TASKS
from fernfork.core.database import create_engine
from fernfork.core.jobs import Task, get_broker_tls_options
from fernfork.core.runtime import Runtime
from fernfork.core.settings import Settings
from fernfork.core.tasks import TASKS as CORE_TASKS
from fernfork.loyalty.tasks import TASKS as LOYALTY_TASKS
from fernfork.mail.tasks import TASKS as MAIL_TASKS
from fernfork.photos.tasks import TASKS as PHOTOS_TASKS
from fernfork.social.tasks import TASKS as SOCIAL_TASKS
from fernfork.venue_management.tasks import TASKS as VENUE_MANAGEMENT_TASKS
from fernfork.verification.tasks import TASKS as VERIFICATION_TASKS

TASKS = [
    *CORE_TASKS,
    *AUTH_TASKS,
    *LOYALTY_TASKS,
    *MAIL_TASKS,
    *PHOTOS_TASKS,
    *SOCIAL_TASKS,
    *VENUE_MANAGEMENT_TASKS,
    *VERIFICATION_TASKS,
]

TASK_TIME_LIMIT_SECONDS = 300


def create_worker(settings: Settings) -> Celery:
    worker = Celery("fernfork", broker=settings.redis_url)
    worker.conf.update(
        timezone="Europe/London",
        broker_use_ssl=get_broker_tls_options(settings.redis_url),
        # Scheduled tasks requeue unfinished work from PostgreSQL, so Redis need not redeliver it. With redelivery on,
        # the worker exits when it loses Redis while it holds an unacknowledged job.
        broker_transport_options={"ack_emulation": False},
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        beat_schedule={task.name: {"task": task.name, "schedule": task.schedule} for task in TASKS if task.schedule},
    )
    for task in TASKS:
        register_task(worker, settings, task)
    return worker


def register_task(worker: Celery, settings: Settings, task: Task) -> None:
    @worker.task(name=task.name, shared=False)
    def run_in_event_loop(**arguments: str) -> None:
        asyncio.run(run_task(settings, task, arguments))


async def run_task(settings: Settings, task: Task, arguments: dict[str, str]) -> None:
    """Each job has its own event loop, and so its own connections."""
    runtime = Runtime(settings, create_adapters(settings), create_engine(settings, is_pooled=False))
    try:
        await task.function(runtime, **arguments)
    finally:
        await runtime.aclose()
