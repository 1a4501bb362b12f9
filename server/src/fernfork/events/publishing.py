"""Live events, published to one Redis channel per user after the transaction commits."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import JsonValue
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.runtime import run_after_commit
from fernfork.core.schemas import Schema

USER_CHANNEL_PREFIX = "fernfork:user:"
REDIS_TIMEOUT_SECONDS = 0.5


class LiveEvent(Schema):
    type: str
    venue_id: UUID | None = None
    data: dict[str, JsonValue] = {}


def get_user_channel(user_id: UUID) -> str:
    return f"{USER_CHANNEL_PREFIX}{user_id}"


def publish_event(session: AsyncSession, user_ids: Iterable[UUID], event: LiveEvent) -> None:
    channels = [get_user_channel(user_id) for user_id in user_ids]
    message = event.model_dump_json()
    run_after_commit(session, lambda adapters: adapters.event_publisher.publish_message(channels, message))


class RedisEventPublisher:
    def __init__(self, redis_url: str) -> None:
        self.redis = Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            # The one retry replaces a pooled connection that a Redis restart closed.
            retry=Retry(NoBackoff(), retries=1),
        )

    async def publish_message(self, channels: list[str], message: str) -> None:
        async with self.redis.pipeline(transaction=False) as pipeline:
            for channel in channels:
                pipeline.publish(channel, message)
            await pipeline.execute()

    async def aclose(self) -> None:
        await self.redis.aclose()
