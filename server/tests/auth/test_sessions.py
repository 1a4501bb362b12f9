import jwt
import pytest
from sqlalchemy import func, select

from fernfork.auth.models import AuthorizationCode, SignInAttempt, UserSession
from fernfork.auth.tasks import delete_expired_credentials
from tests.factories.base import create_user


@pytest.fixture
async def user(session):
    return await create_user(session)


async def get_profile_status(client, headers):
    return (await client.get("/v1/me", headers=headers)).status_code


async def count_credentials(session):
    models = (SignInAttempt, AuthorizationCode, UserSession)
    return [await session.scalar(select(func.count()).select_from(model)) for model in models]


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("another-key" * 4, "HS256"), "HS256"), (None, "none")]
)
async def test_a_forged_token_for_a_real_session_is_refused(client, session, sign_in, user, key, algorithm):
    await sign_in(user)
    token = jwt.encode({"sid": str(await session.scalar(select(UserSession.id)))}, key, algorithm)

    assert await get_profile_status(client, {"Authorization": f"Bearer {token}"}) == 401


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}, {"Authorization": "Basic c2FtOg=="}])
async def test_a_missing_or_malformed_token_is_refused(client, headers):
    assert await get_profile_status(client, headers) == 401


async def test_signing_out_revokes_only_that_token(client, sign_in, user):
    phone_headers, tablet_headers = await sign_in(user), await sign_in(user)

    await client.delete("/v1/me/session", headers=phone_headers)

    assert await get_profile_status(client, phone_headers) == 401
    assert await get_profile_status(client, tablet_headers) == 200


async def test_a_session_expires_after_90_idle_days(client, sign_in, user, clock):
    headers = await sign_in(user)
    clock.advance_by(days=90)

    assert await get_profile_status(client, headers) == 401


async def test_each_use_restarts_the_idle_timeout(client, sign_in, user, clock):
    headers = await sign_in(user)
    clock.advance_by(days=89)
    await get_profile_status(client, headers)
    clock.advance_by(days=89)

    assert await get_profile_status(client, headers) == 200


@pytest.mark.parametrize(
    ("age", "expected_counts"), [({"minutes": 1}, [1, 1, 1]), ({"hours": 2}, [0, 0, 1]), ({"days": 90}, [0, 0, 0])]
)
async def test_clean_up_deletes_only_expired_credentials(
    runtime, session, sign_in_page, sign_in, user, clock, age, expected_counts
):
    await sign_in_page.get_authorization_code()
    await sign_in_page.submit_email()
    await sign_in(user)
    clock.advance_by(**age)

    await delete_expired_credentials(runtime)

    assert await count_credentials(session) == expected_counts
