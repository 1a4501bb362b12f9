import httpx
import pytest

from dev.api import create_dev_app


@pytest.fixture
async def dev_app(settings, engine):
    app = create_dev_app(settings)
    yield app
    await app.state.runtime.aclose()


async def request_dev_session(app, client_ip="127.0.0.1", headers=None):
    transport = httpx.ASGITransport(app, client=(client_ip, 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost:8000") as client:
        return await client.post("/dev/sessions", json={"email": "sam@example.org"}, headers=headers)


async def test_loopback_caller_gets_a_token(dev_app):
    response = await request_dev_session(dev_app)

    assert list(response.json()) == ["accessToken"]


async def test_caller_on_the_lan_is_refused(dev_app):
    response = await request_dev_session(dev_app, client_ip="192.0.2.7")

    assert response.status_code == 403


@pytest.mark.parametrize("headers", [{"Host": "rebound.example.org"}, {"Origin": "https://other.example.org"}])
async def test_foreign_web_page_is_refused(dev_app, headers):
    response = await request_dev_session(dev_app, headers=headers)

    assert response.status_code == 403
