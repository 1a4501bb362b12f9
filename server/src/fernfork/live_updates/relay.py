"""Passes Redis messages to the sockets of this process, over one Redis connection."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.exceptions import RedisError

from fernfork.events.publishing import USER_CHANNEL_PREFIX, LiveEvent, get_user_channel

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_MESSAGE_COUNT = 256

# Tells the app that it may have missed events before this one, so it refetches.
READY_MESSAGE = LiveEvent(type="ready").model_dump_json()

MessageQueue = asyncio.Queue[str]


def enqueue_message(queue: MessageQueue, message: str) -> None:
    """Replace the backlog of a socket that has stopped reading with `ready`, which bounds its memory."""
    if queue.full():
        while not queue.empty():
            queue.get_nowait()
        queue.put_nowait(READY_MESSAGE)
    queue.put_nowait(message)


class EventRelay:
    def __init__(self, redis_url: str) -> None:
        self.redis_url = redis_url
        self.queues_by_channel: dict[str, set[MessageQueue]] = {}
        self.is_subscribed = False

    def count_queues(self, user_id: UUID) -> int:
        return len(self.queues_by_channel.get(get_user_channel(user_id), ()))

    @contextmanager
    def open_queue(self, user_id: UUID) -> Iterator[MessageQueue]:
        """Yield a queue of the user's messages. It starts with `ready`, at once or when Redis returns."""
        channel = get_user_channel(user_id)
        queue = MessageQueue(MAX_QUEUED_MESSAGE_COUNT)
        queues = self.queues_by_channel.setdefault(channel, set())
        queues.add(queue)
        if self.is_subscribed:
            enqueue_message(queue, READY_MESSAGE)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self.queues_by_channel[channel]

    async def relay_forever(self) -> None:
        while True:
            try:
                await self.relay_until_disconnected()
            except (RedisError, OSError) as error:
                if self.is_subscribed:
                    logger.warning("event_subscription_lost", error_type=type(error).__name__)
                self.is_subscribed = False
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_until_disconnected(self) -> None:
        redis = Redis.from_url(self.redis_url, decode_responses=True, socket_connect_timeout=REDIS_TIMEOUT_SECONDS)
        async with redis, redis.pubsub() as pubsub:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                await pubsub.psubscribe(f"{USER_CHANNEL_PREFIX}*")
            while True:
                self.dispatch_message(await receive_message(pubsub))

    def dispatch_message(self, message: dict[str, str]) -> None:
        if message["type"] == "pmessage":
            for queue in self.queues_by_channel.get(message["channel"], ()):
                enqueue_message(queue, message["data"])
        elif message["type"] == "psubscribe":
            self.is_subscribed = True
            for queues in self.queues_by_channel.values():
                for queue in queues:
                    enqueue_message(queue, READY_MESSAGE)


async def receive_message(pubsub: PubSub) -> dict[str, str]:
    """Ping an idle connection, so that one that died without closing raises TimeoutError."""
    message: dict[str, str] | None = await pubsub.get_message(timeout=REDIS_TIMEOUT_SECONDS)
    if message is None:
        await pubsub.ping()
        message = await pubsub.get_message(timeout=REDIS_TIMEOUT_SECONDS)
    if message is None:
        raise TimeoutError(f"Redis did not answer PING within {REDIS_TIMEOUT_SECONDS} s")
    return message
