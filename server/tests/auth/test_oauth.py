import asyncio

import httpx
import pytest
from authlib.integrations.httpx_client import AsyncOAuth2Client

from dev.settings import DevOptions, create_dev_settings, list_local_addresses
from fernfork.core.runtime import Runtime


async def test_the_authlib_client_completes_the_exchange(app, sign_in_page, settings):
    code_verifier = "authlib-verifier-" * 4
    async with AsyncOAuth2Client(
        "fernfork-app",
        redirect_uri="fernfork://sign-in",
        code_challenge_method="S256",
        transport=httpx.ASGITransport(app),
    ) as oauth_client:
        base_url = settings.public_base_url
        url, state = oauth_client.create_authorization_url(f"{base_url}/oauth/authorize", code_verifier=code_verifier)
        await sign_in_page.submit_email("sam@example.org", url)
        redirect = await sign_in_page.submit_code(await sign_in_page.read_code())
        await oauth_client.fetch_token(
            f"{base_url}/oauth/token",
            authorization_response=redirect.headers["location"],
            state=state,
            code_verifier=code_verifier,
        )

        profile = (await oauth_client.get(f"{base_url}/v1/me")).json()

    assert (profile["email"], profile["displayName"], profile["roles"]) == ("sam@example.org", None, ["diner"])


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://foreign.example.org/sign-in"},
        {"redirect_uri": "fernfork://sign-in/other"},
        {"redirect_uri": "exp://127.0.0.1:8081/--/sign-in"},
        {"redirect_uri": None},
        {"code_challenge": None, "code_challenge_method": None},
        {"code_challenge_method": None},
        {"code_challenge_method": "plain"},
        {"client_id": 'other"\x00é'},
        {"response_type": "token"},
        {"state": "s" * 3000},
    ],
    ids=lambda overrides: ascii(overrides)[:60],
)
async def test_an_invalid_authorization_request_is_refused_without_a_redirect(
    client, sign_in_page, job_queue, method, overrides
):
    response = await client.request(method, sign_in_page.build_url(**overrides), data={"email": "sam@example.org"})

    assert (response.status_code, job_queue.jobs) == (400, [])
    assert "This sign-in link doesn’t work" in response.text


async def test_the_page_is_refused_over_plain_http(client, sign_in_page):
    response = await client.get(f"http://fernfork.example.org{sign_in_page.build_url()}")

    assert "insecure_transport" in response.text


@pytest.mark.parametrize(
    "redirect_uri",
    ["http://localhost:8081/sign-in", f"exp://{list_local_addresses()[-1]}:8081/--/sign-in"],
    ids=["preview", "expo_go"],
)
async def test_the_dev_server_also_redirects_to_the_preview_and_expo_go(
    app, sign_in_page, adapters, engine, redirect_uri
):
    app.state.runtime = Runtime(create_dev_settings(DevOptions(preview_port=8081)), adapters, engine)
    await sign_in_page.submit_email(url=sign_in_page.build_url(redirect_uri=redirect_uri))

    response = await sign_in_page.submit_code(await sign_in_page.read_code())

    assert response.headers["location"].startswith(f"{redirect_uri}?code=")


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"code_verifier": "w" * 43}, "invalid_grant"),
        ({"code_verifier": ""}, "invalid_request"),
        ({"redirect_uri": "fernfork://other"}, "invalid_grant"),
        ({"client_id": "other"}, "invalid_client"),
        ({"grant_type": 'password"\x00é'}, "unsupported_grant_type"),
    ],
)
async def test_an_invalid_exchange_is_refused(sign_in_page, overrides, expected_error):
    response = await sign_in_page.exchange_code(await sign_in_page.get_authorization_code(), **overrides)

    assert response.is_client_error
    assert response.json()["error"] == expected_error


async def test_an_unknown_authorization_code_is_refused(sign_in_page):
    assert (await sign_in_page.exchange_code("unknown\x00")).json()["error"] == "invalid_grant"


async def test_an_authorization_code_expires_after_five_minutes(sign_in_page, clock):
    code = await sign_in_page.get_authorization_code()
    clock.advance_by(minutes=5)

    assert (await sign_in_page.exchange_code(code)).json()["error"] == "invalid_grant"


async def test_an_authorization_code_works_once_even_in_parallel(sign_in_page):
    code = await sign_in_page.get_authorization_code()

    responses = await asyncio.gather(*(sign_in_page.exchange_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]
