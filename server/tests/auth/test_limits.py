import asyncio

import pytest
from sqlalchemy import select

from fernfork.auth import limits
from fernfork.auth.models import SignInAttempt
from fernfork.core.rate_limits import record_rate_limit_hit

EMAIL = "sam@example.org"
CLIENT_IP = "127.0.0.1"


async def record_hits(session, limit, subject, hit_count, now):
    for _ in range(hit_count):
        record_rate_limit_hit(session, limit, subject, now)
    await session.commit()


async def test_the_right_code_is_refused_after_five_wrong_ones(sign_in_page):
    await sign_in_page.submit_email()
    for _ in range(5):
        await sign_in_page.submit_wrong_code()

    response = await sign_in_page.submit_code(await sign_in_page.read_code())

    assert response.status_code == 422
    assert "That’s 5 wrong codes." in response.text


async def test_parallel_guesses_get_five_tries_in_total(sign_in_page, session):
    await sign_in_page.submit_email()
    await sign_in_page.read_code()

    await asyncio.gather(*(sign_in_page.submit_wrong_code() for _ in range(12)))

    assert await session.scalar(select(SignInAttempt.wrong_guess_count)) == 5


async def test_one_client_gets_five_codes_an_hour_for_an_address(sign_in_page, job_queue):
    await sign_in_page.submit_email()

    responses = [await sign_in_page.resend_code() for _ in range(5)]

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 429]
    assert (responses[-1].headers["retry-after"], len(job_queue.jobs)) == ("3600", 5)
    assert "5 codes an hour" in responses[-1].text


async def test_a_refused_resend_leaves_the_latest_code_valid(sign_in_page):
    await sign_in_page.submit_email()
    for _ in range(5):
        await sign_in_page.resend_code()

    assert (await sign_in_page.submit_code(await sign_in_page.read_code())).status_code == 303


async def test_another_client_does_not_use_up_the_five_codes(sign_in_page, session, clock):
    await record_hits(session, limits.CODES_PER_EMAIL_AND_IP, f"{EMAIL} 192.0.2.7", 5, clock.now)

    assert (await sign_in_page.submit_email(EMAIL)).status_code == 200


@pytest.mark.parametrize(
    ("limit", "subject", "max_count"), [(limits.CODES_PER_EMAIL, EMAIL, 30), (limits.CODES_PER_IP, CLIENT_IP, 600)]
)
async def test_codes_are_limited_for_an_hour_per_address_and_per_ip(
    sign_in_page, session, clock, limit, subject, max_count
):
    await record_hits(session, limit, subject, max_count - 1, clock.now)

    last_allowed = await sign_in_page.submit_email(EMAIL)
    refused = await sign_in_page.submit_email(EMAIL)
    clock.advance_by(hours=1)
    allowed_again = await sign_in_page.submit_email(EMAIL)

    assert (last_allowed.status_code, refused.status_code, allowed_again.status_code) == (200, 429, 200)
    assert f"{max_count} codes" in refused.text


async def test_an_address_gets_100_wrong_guesses_a_day(sign_in_page, session, clock):
    await record_hits(session, limits.WRONG_GUESSES_PER_EMAIL, EMAIL, 99, clock.now)
    await sign_in_page.submit_email(EMAIL)
    await sign_in_page.submit_wrong_code()

    response = await sign_in_page.submit_code(await sign_in_page.read_code())

    assert response.status_code == 429
    assert "100 wrong codes" in response.text
