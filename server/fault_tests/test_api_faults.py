import asyncio
import json
from contextlib import asynccontextmanager

import httpx
import pytest
import websockets
from sqlalchemy import func, select

from fault_tests.processes import WAIT_TIMEOUT_SECONDS
from fernfork.loyalty.models import StampCard, StampEvent

DINER_COUNT = 40


async def send_stamp(diner, nonce):
    """Return whether the stamp was acknowledged. A repeat has the same request ID, as the app's retry does."""
    try:
        return (await diner.send_stamp(nonce, request_id=diner.user.id.hex)).is_success
    except httpx.TransportError:
        return False


async def list_stamped_user_ids(runtime):
    async with runtime.open_transaction() as session:
        return list(await session.scalars(select(StampEvent.user_id)))


@pytest.fixture(params=["api", "postgres"])
def killed_process(request, api, postgres):
    return {"api": api, "postgres": postgres}[request.param]


@pytest.fixture
async def interrupted_stamping(counter, create_diner, killed_process):
    """Kills the process as soon as the first of many parallel stamps is answered, then starts it again."""
    diners = [await create_diner() for _ in range(DINER_COUNT)]
    nonce = await counter.issue_nonce()
    requests = [asyncio.create_task(send_stamp(diner, nonce)) for diner in diners]
    await asyncio.wait(requests, return_when=asyncio.FIRST_COMPLETED)
    await killed_process.kill()
    results = await asyncio.gather(*requests)
    await killed_process.start()
    assert 0 < sum(results) < DINER_COUNT, f"The kill must interrupt the stamps, got {sum(results)} acknowledged"
    return list(zip(diners, results, strict=True))


async def test_acknowledged_stamps_survive_a_kill(interrupted_stamping, runtime):
    acknowledged_user_ids = {diner.user.id for diner, is_acknowledged in interrupted_stamping if is_acknowledged}

    assert acknowledged_user_ids <= set(await list_stamped_user_ids(runtime))


async def test_retries_after_a_kill_leave_one_stamp_each(interrupted_stamping, counter, runtime, session):
    nonce = await counter.issue_nonce()

    results = [await send_stamp(diner, nonce) for diner, _ in interrupted_stamping]

    assert all(results)
    assert len(await list_stamped_user_ids(runtime)) == DINER_COUNT
    assert await session.scalar(select(func.sum(StampCard.stamps))) == DINER_COUNT


@pytest.mark.parametrize("path", ["/v1/venues?lat=51.5&lng=-0.14", "/v1/me/stamp-cards", "/health/ready"])
async def test_request_fails_quickly_without_postgres(client, diner, postgres, path):
    await client.get(path, headers=diner.headers)
    await postgres.kill()

    response = await client.get(path, headers=diner.headers)

    assert response.status_code == 503
    assert response.json() == {
        "code": "service_unavailable",
        "message": "Fernfork is unavailable just now. Try again in a moment.",
    }


async def test_first_request_after_a_postgres_restart_succeeds(client, postgres):
    await client.get("/health/ready")
    await postgres.kill()
    await postgres.start()

    assert (await client.get("/health/ready")).status_code == 200


async def test_stamping_carries_on_without_redis(counter, diner, redis):
    await redis.kill()

    assert (await diner.scan_new_code(counter)).json()["stamps"] == 1


@asynccontextmanager
async def open_event_socket(api, headers):
    async with (
        asyncio.timeout(WAIT_TIMEOUT_SECONDS),
        websockets.connect(f"ws://127.0.0.1:{api.port}/v1/events") as socket,
    ):
        await socket.send(json.dumps({"token": headers["Authorization"].removeprefix("Bearer ")}))
        yield socket


async def receive_event(socket):
    while (event := json.loads(await socket.recv()))["type"] == "heartbeat":
        pass
    return event


async def test_live_updates_resume_after_a_redis_restart(api, counter, diner, redis):
    async with open_event_socket(api, counter.headers) as socket:
        await receive_event(socket)
        await redis.kill()
        await redis.start()
        assert (await receive_event(socket))["type"] == "ready"

        await diner.scan_new_code(counter)

        assert (await receive_event(socket))["venueId"] == str(counter.venue.id)
