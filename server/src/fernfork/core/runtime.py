"""What a request or a job runs with: settings, adapters and the database."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol

import structlog
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from fernfork.core.clock import Clock
from fernfork.core.errors import ApiError
from fernfork.core.settings import Settings

logger = structlog.get_logger()

AFTER_COMMIT_KEY = "after_commit_actions"


class JobQueue(Protocol):
    async def enqueue_job(self, name: str, arguments: dict[str, str]) -> None: ...


class EventPublisher(Protocol):
    async def publish_message(self, channels: list[str], message: str) -> None: ...

    async def aclose(self) -> None: ...


class MailSender(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    job_queue: JobQueue
    event_publisher: EventPublisher
    mail_sender: MailSender


AfterCommitAction = Callable[[Adapters], Awaitable[None]]


def run_after_commit(session: AsyncSession, action: AfterCommitAction) -> None:
    """Run `action` once the transaction commits. Its failure is logged and does not fail the request."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(action)


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    adapters: Adapters
    engine: AsyncEngine

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, and roll back when it raises, unless the refusal asks for a commit."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            try:
                yield session
            except ApiError as error:
                if error.should_commit:
                    await self.commit_transaction(session)
                raise
            await self.commit_transaction(session)

    async def commit_transaction(self, session: AsyncSession) -> None:
        await session.commit()
        actions: list[AfterCommitAction] = session.info.pop(AFTER_COMMIT_KEY, [])
        for result in await asyncio.gather(*(action(self.adapters) for action in actions), return_exceptions=True):
            if isinstance(result, Exception):
                logger.warning("after_commit_action_failed", error_type=type(result).__name__)

    async def aclose(self) -> None:
        await self.adapters.event_publisher.aclose()
        await self.engine.dispose()
