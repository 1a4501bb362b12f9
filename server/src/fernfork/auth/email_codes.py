"""Proves that a visitor reads an email address, with a one-time code."""

import hmac
import re
import secrets
import unicodedata
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.auth import limits
from fernfork.auth.limits import CODE_LENGTH, CODE_LIFETIME_MINUTES, MAX_GUESSES_PER_CODE
from fernfork.auth.models import SignInAttempt
from fernfork.core.errors import InvalidInputError
from fernfork.core.rate_limits import check_rate_limit, record_rate_limit_hit
from fernfork.core.settings import Settings
from fernfork.mail.service import MailContent, queue_mail

CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
TOO_MANY_GUESSES_MESSAGE = f"That’s {MAX_GUESSES_PER_CODE} wrong codes. Send a new code to try again."


def hash_code(settings: Settings, attempt_id: UUID, code: str) -> str:
    """The hash is keyed, because an unkeyed hash of eight digits is easy to reverse."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign_in_code:{attempt_id}:{code}".encode(), "sha256").hexdigest()


def build_code_mail(code: str) -> MailContent:
    return MailContent(
        subject=f"{code} is your Fernfork sign-in code",
        heading="Your sign-in code",
        paragraphs=[f"Enter this code on the sign-in page. It works once, for {CODE_LIFETIME_MINUTES} minutes."],
        code=code,
        closing_paragraphs=[
            "Never share it: we won’t ask you for it. If you didn’t try to sign in, ignore this email."
        ],
    )


async def consume_code_allowance(session: AsyncSession, email: str, client_ip: str, now: datetime) -> None:
    """A refused request counts against none of the limits."""
    await check_rate_limit(session, limits.WRONG_GUESSES_PER_EMAIL, email, now)
    subjects = {
        limits.CODES_PER_EMAIL_AND_IP: f"{email} {client_ip}",
        limits.CODES_PER_EMAIL: email,
        limits.CODES_PER_IP: client_ip,
    }
    for limit, subject in subjects.items():
        await check_rate_limit(session, limit, subject, now)
    for limit, subject in subjects.items():
        record_rate_limit_hit(session, limit, subject, now)


async def send_new_code(
    session: AsyncSession, settings: Settings, attempt: SignInAttempt, client_ip: str, now: datetime
) -> None:
    """Store `attempt` with a new code, and mail it. No user is read, so nothing reveals who has an account."""
    await consume_code_allowance(session, attempt.email, client_ip, now)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    attempt.code_hash = hash_code(settings, attempt.id, code)
    attempt.wrong_guess_count = 0
    attempt.expires_at = now + CODE_LIFETIME
    session.add(attempt)
    queue_mail(session, attempt.email, build_code_mail(code), now, lifetime=CODE_LIFETIME)


def parse_typed_code(typed_code: str) -> str:
    """Keep the digits, so that a code may be grouped or pasted with the rest of the mail's subject."""
    code = re.sub(r"[^0-9]", "", unicodedata.normalize("NFKC", typed_code))
    if len(code) != CODE_LENGTH:
        raise InvalidInputError(f"Enter the {CODE_LENGTH} digits from the email.")
    return code


async def complete_attempt(
    session: AsyncSession, settings: Settings, attempt: SignInAttempt, typed_code: str, now: datetime
) -> None:
    """Delete the locked `attempt` if `typed_code` is its code. A caller commits on refusal too, to count the guess."""
    if attempt.expires_at <= now:
        raise InvalidInputError(f"That code has expired: it lasts {CODE_LIFETIME_MINUTES} minutes. Send a new code.")
    if attempt.wrong_guess_count >= MAX_GUESSES_PER_CODE:
        raise InvalidInputError(TOO_MANY_GUESSES_MESSAGE)
    code = parse_typed_code(typed_code)
    await check_rate_limit(session, limits.WRONG_GUESSES_PER_EMAIL, attempt.email, now)
    if not hmac.compare_digest(attempt.code_hash, hash_code(settings, attempt.id, code)):
        attempt.wrong_guess_count += 1
        record_rate_limit_hit(session, limits.WRONG_GUESSES_PER_EMAIL, attempt.email, now)
        raise InvalidInputError(describe_wrong_guess(MAX_GUESSES_PER_CODE - attempt.wrong_guess_count))
    await session.delete(attempt)


def describe_wrong_guess(remaining_count: int) -> str:
    if remaining_count == 0:
        return TOO_MANY_GUESSES_MESSAGE
    remaining_text = "1 try" if remaining_count == 1 else f"{remaining_count} tries"
    return f"That code isn’t right. Check the latest email. You have {remaining_text} left."


async def delete_attempts(session: AsyncSession, email: str) -> None:
    await session.execute(delete(SignInAttempt).filter_by(email=email))
