"""Runs real servers and sockets, with Redis behind a TCP proxy that a test can stop."""

import asyncio
import json
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from urllib.parse import urlsplit

import pytest
import uvicorn
from sqlalchemy import delete
from websockets import ConnectionClosed, connect

from fernfork.auth.models import UserSession
from fernfork.auth.sessions import start_session
from fernfork.events.publishing import LiveEvent, RedisEventPublisher, get_user_channel
from fernfork.live_updates import connection
from fernfork.main import create_app
from tests.factories.base import create_user

RECEIVE_TIMEOUT_SECONDS = 30


class RedisProxy:
    def __init__(self, redis_url):
        self.target = urlsplit(redis_url)
        self.port = 0
        self.writers = []

    def get_url(self):
        credentials, separator, _address = self.target.netloc.rpartition("@")
        return self.target._replace(netloc=f"{credentials}{separator}127.0.0.1:{self.port}").geturl()

    async def start_listening(self):
        self.server = await asyncio.start_server(self.forward_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    def stop_listening(self):
        self.server.close()
        for writer in self.writers:
            writer.close()

    async def forward_connection(self, client_reader, client_writer):
        redis_reader, redis_writer = await asyncio.open_connection(self.target.hostname, self.target.port or 6379)
        self.writers += [client_writer, redis_writer]
        await asyncio.gather(copy_stream(client_reader, redis_writer), copy_stream(redis_reader, client_writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
    writer.close()


@pytest.fixture
async def redis_proxy(settings):
    proxy = RedisProxy(settings.redis_url)
    await proxy.start_listening()
    yield proxy
    proxy.stop_listening()


@pytest.fixture
def run_worker(settings, adapters, redis_proxy, engine):
    @asynccontextmanager
    async def run_server():
        worker_settings = settings.model_copy(update={"redis_url": redis_proxy.get_url(), "database_pool_size": 2})
        config = uvicorn.Config(create_app(worker_settings, adapters), port=0, log_config=None)
        server = uvicorn.Server(config)
        server_task = asyncio.create_task(server.serve())
        while not server.started and not server_task.done():  # noqa: ASYNC110
            await asyncio.sleep(0.01)
        try:
            yield server
        finally:
            server.should_exit = True
            await server_task

    return run_server


@pytest.fixture
async def worker(run_worker):
    async with run_worker() as server:
        yield server


@pytest.fixture
async def publish(settings):
    publisher = RedisEventPublisher(settings.redis_url)

    async def publish_event(users, event_type):
        channels = [get_user_channel(user.id) for user in users]
        await publisher.publish_message(channels, LiveEvent(type=event_type).model_dump_json())

    yield publish_event
    await publisher.aclose()


@pytest.fixture
def open_socket(runtime, clock):
    @asynccontextmanager
    async def open_authenticated_socket(worker, user):
        async with runtime.open_transaction() as session:
            token = await start_session(session, runtime.settings, user.id, clock.get_now())
        async with connect_to(worker) as socket:
            await socket.send(json.dumps({"token": token}))
            yield socket

    return open_authenticated_socket


def connect_to(worker):
    return connect(f"ws://127.0.0.1:{worker.servers[0].sockets[0].getsockname()[1]}/v1/events", proxy=None)


async def receive_event_type(socket, ignored_type="heartbeat"):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while (event_type := json.loads(await socket.recv())["type"]) == ignored_type:
            pass
    return event_type


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_event_type(socket)
    return closure.value.rcvd.code


async def test_user_receives_only_their_own_events(session, worker, open_socket, publish):
    user, other_user = await create_user(session), await create_user(session)
    async with open_socket(worker, user) as socket:
        assert await receive_event_type(socket) == "ready"

        await publish([other_user], "for_other_user")
        await publish([user], "for_user")

        assert await receive_event_type(socket) == "for_user"


async def test_invalid_token_closes_with_4401(worker):
    async with connect_to(worker) as socket:
        await socket.send('{"token": "not-a-token"}')

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("first_message", ["hello", "{}", b"\x00"])
async def test_first_message_without_a_token_closes_with_1008(worker, first_message):
    async with connect_to(worker) as socket:
        await socket.send(first_message)

        assert await receive_close_code(socket) == 1008


async def test_socket_that_sends_nothing_is_closed(monkeypatch, worker):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with connect_to(worker) as socket:
        assert await receive_close_code(socket) == 1008


async def test_idle_socket_receives_heartbeats(monkeypatch, session, worker, open_socket):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_socket(worker, await create_user(session)) as socket:
        assert await receive_event_type(socket, ignored_type="ready") == "heartbeat"


async def test_signing_out_closes_the_socket_at_the_next_heartbeat(monkeypatch, session, worker, open_socket):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    async with open_socket(worker, await create_user(session)) as socket:
        await receive_event_type(socket)

        await session.execute(delete(UserSession))
        await session.commit()

        assert await receive_close_code(socket) == 4401


async def test_user_can_open_20_sockets(session, worker, open_socket):
    user = await create_user(session)
    async with AsyncExitStack() as stack:
        for _ in range(20):
            await receive_event_type(await stack.enter_async_context(open_socket(worker, user)))

        assert await receive_close_code(await stack.enter_async_context(open_socket(worker, user))) == 1013


async def test_open_socket_recovers_when_redis_returns(session, worker, open_socket, publish, redis_proxy):
    user = await create_user(session)
    async with open_socket(worker, user) as socket:
        await receive_event_type(socket)

        redis_proxy.stop_listening()
        await redis_proxy.start_listening()

        assert await receive_event_type(socket) == "ready"
        await publish([user], "after_outage")
        assert await receive_event_type(socket) == "after_outage"


async def test_socket_opened_without_redis_is_ready_when_it_returns(session, run_worker, open_socket, redis_proxy):
    redis_proxy.stop_listening()
    async with run_worker() as worker, open_socket(worker, await create_user(session)) as socket:
        await redis_proxy.start_listening()

        assert await receive_event_type(socket) == "ready"


async def test_500_sockets_on_two_workers_hold_no_database_connection(
    monkeypatch, session, run_worker, open_socket, publish
):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 3600)
    users = [await create_user(session) for _ in range(25)]
    async with AsyncExitStack() as stack:
        workers = [await stack.enter_async_context(run_worker()) for _ in range(2)]
        sockets = [
            await stack.enter_async_context(open_socket(worker, user)) for worker in workers for user in users * 10
        ]
        assert [await receive_event_type(socket) for socket in sockets] == ["ready"] * 500

        await publish(users, "for_everyone")

        assert [await receive_event_type(socket) for socket in sockets] == ["for_everyone"] * 500
        assert [worker.config.app.state.runtime.engine.pool.checkedout() for worker in workers] == [0, 0]
