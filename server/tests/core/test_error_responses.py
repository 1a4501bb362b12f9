import asyncio
import socket
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import delete, text

from fernfork.main import create_app
from fernfork.users.models import User
from tests.factories.base import create_user, create_venue
from tests.locks import wait_until_blocking


async def test_unknown_path_has_the_error_body(client):
    response = await client.get("/v1/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_unsupported_method_has_the_error_body(client):
    response = await client.delete("/health/live")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


@pytest.fixture
def app_without_database(settings, adapters):
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{unused_socket.getsockname()[1]}/fernfork"
        yield create_app(settings.model_copy(update={"database_url": database_url}), adapters)


async def test_unreachable_database_gives_503(app_without_database):
    response = await send_request(app_without_database, "GET", "/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_browser_gets_a_page_during_an_outage(app_without_database):
    headers = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}

    response = await send_request(app_without_database, "GET", f"/oauth/attempts/{uuid4()}", headers)

    assert (response.status_code, response.headers["content-type"]) == (503, "text/html; charset=utf-8")
    assert "Fernfork is unavailable just now." in response.text


async def test_statement_that_gets_no_answer_gives_503(settings, adapters, session):
    app = create_app(settings.model_copy(update={"database_timeout_seconds": 0.2}), adapters)
    await session.execute(text("LOCK TABLE venue"))

    response = await send_request(app, "GET", f"/v1/venues/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_unexpected_exception_gives_500_without_its_text(settings, adapters):
    app = create_app(settings, adapters)

    @app.get("/failure")
    async def raise_failure():
        raise RuntimeError("internal detail")

    response = await send_request(app, "GET", "/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Something went wrong on our side. Try again."}


@pytest.mark.parametrize(
    ("method", "path", "body"), [("PATCH", "/v1/me", {"displayName": "Nia"}), ("PUT", "/v1/me/favourites/{}", None)]
)
async def test_write_that_races_the_deletion_of_its_account_gives_409(client, session, sign_in, method, path, body):
    user, venue = await create_user(session), await create_venue(session)
    headers = await sign_in(user)
    await session.execute(delete(User))
    request = asyncio.create_task(client.request(method, path.format(venue.id), json=body, headers=headers))
    await wait_until_blocking(session)

    await session.commit()

    assert (await request).json()["code"] == "conflict"


async def send_request(app, method, path, headers=None):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://fernfork.example.org") as client:
        return await client.request(method, path, headers=headers)
