import asyncio
import re

import pytest
from sqlalchemy import select

from fernfork.auth.models import SignInAttempt
from fernfork.users.models import User
from tests.factories.base import create_user


async def test_the_emailed_code_redirects_to_the_app_with_its_state(sign_in_page):
    await sign_in_page.submit_email()

    response = await sign_in_page.submit_code(await sign_in_page.read_code())

    assert response.status_code == 303
    assert re.fullmatch(r"fernfork://sign-in\?code=\w+&state=app-state", response.headers["location"])


async def test_the_policy_lets_the_form_redirect_to_the_app(sign_in_page):
    response = await sign_in_page.submit_email()

    assert "form-action 'self' fernfork:;" in response.headers["content-security-policy"]


async def test_no_account_exists_until_the_code_is_entered(sign_in_page, session):
    await sign_in_page.submit_email()

    assert await session.scalar(select(User)) is None


@pytest.mark.parametrize("typed_email", ["Sam@Example.ORG", "  sam@example.org\n", "Sam Lee <sam@example.org>"])
async def test_an_address_as_typed_reaches_the_same_account(sign_in_page, client, session, typed_email):
    user = await create_user(session, email="sam@example.org")

    response = await client.get("/v1/me", headers=await sign_in_page.create_auth_headers(typed_email))

    assert response.json()["id"] == str(user.id)


@pytest.mark.parametrize(
    "typed_email",
    [
        "",
        "sam",
        "sam@example",
        "a@example.org, b@example.org",
        "sam@example.org\r\nBcc: b@example.org",
        "s\x00@a.org",
        "=?utf-8?q?a=40example.org=2c_b?=@example.org",
    ],
)
async def test_a_malformed_address_is_refused_and_gets_no_mail(sign_in_page, job_queue, typed_email):
    response = await sign_in_page.submit_email(typed_email)

    assert (response.status_code, job_queue.jobs) == (422, [])
    assert "Enter an email address like name@example.com." in response.text


async def test_an_oversized_address_is_refused_with_the_limit(sign_in_page):
    response = await sign_in_page.submit_email("a" * 100_000 + "@example.org")

    assert "up to 254 characters" in response.text


async def test_a_refused_address_stays_in_the_field_as_text(sign_in_page):
    response = await sign_in_page.submit_email('"><b>sam')

    assert 'value="&#34;&gt;&lt;b&gt;sam"' in response.text


async def test_the_page_is_the_same_for_a_new_and_an_existing_address(sign_in_page, session):
    def remove_random_values(html):
        return re.sub(r'nonce="[^"]+"|attempts/[0-9a-f-]+', "", html)

    new_page = await sign_in_page.submit_email("sam@example.org")
    await create_user(session, email="sam@example.org")
    existing_page = await sign_in_page.submit_email("sam@example.org")

    assert remove_random_values(new_page.text) == remove_random_values(existing_page.text)


async def test_reloading_the_code_page_sends_no_second_code(sign_in_page, client, job_queue):
    await sign_in_page.submit_email()

    response = await client.get(sign_in_page.attempt_path)

    assert (response.status_code, len(job_queue.jobs)) == (200, 1)


@pytest.mark.parametrize("template", ["{} {}", " {}-{}\n", "{}{} is your Fernfork sign-in code"])
async def test_a_code_is_accepted_as_typed_or_pasted(sign_in_page, template):
    await sign_in_page.submit_email()
    code = await sign_in_page.read_code()

    response = await sign_in_page.submit_code(template.format(code[:4], code[4:]))

    assert response.status_code == 303


async def test_an_incomplete_code_does_not_count_as_a_guess(sign_in_page, session):
    await sign_in_page.submit_email()

    response = await sign_in_page.submit_code("1234")

    assert "Enter the 8 digits from the email." in response.text
    assert await session.scalar(select(SignInAttempt.wrong_guess_count)) == 0


async def test_a_wrong_code_is_refused_with_the_remaining_tries(sign_in_page):
    await sign_in_page.submit_email()

    response = await sign_in_page.submit_wrong_code()

    assert response.status_code == 422
    assert "You have 4 tries left." in response.text


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 303), (600, 422)])
async def test_a_code_expires_after_ten_minutes(sign_in_page, clock, age_seconds, expected_status):
    await sign_in_page.submit_email()
    code = await sign_in_page.read_code()
    clock.advance_by(seconds=age_seconds)

    assert (await sign_in_page.submit_code(code)).status_code == expected_status


async def test_a_code_works_once_even_in_parallel(sign_in_page):
    await sign_in_page.submit_email()
    code = await sign_in_page.read_code()

    responses = await asyncio.gather(*(sign_in_page.submit_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [303, 404, 404]


async def test_a_code_is_bound_to_its_attempt(sign_in_page):
    await sign_in_page.submit_email()
    first_code = await sign_in_page.read_code()
    await sign_in_page.submit_email()

    assert (await sign_in_page.submit_code(first_code)).status_code == 422


async def test_resending_replaces_the_code(sign_in_page):
    await sign_in_page.submit_email()
    first_code = await sign_in_page.read_code()

    response = await sign_in_page.resend_code()

    assert "We’ve sent a new code." in response.text
    assert (await sign_in_page.submit_code(first_code)).status_code == 422


async def test_resending_renews_an_expired_attempt(sign_in_page, clock):
    await sign_in_page.submit_email()
    clock.advance_by(minutes=11)

    await sign_in_page.resend_code()

    assert (await sign_in_page.submit_code(await sign_in_page.read_code())).status_code == 303
