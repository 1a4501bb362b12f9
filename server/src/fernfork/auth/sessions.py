"""An access token is a JWT that names a session row, so deleting the row revokes the token at once."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from fernfork.auth.models import UserSession
from fernfork.core.errors import UnauthenticatedError
from fernfork.core.settings import Settings
from fernfork.users.models import User

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(hours=1)
SESSION_ENDED_MESSAGE = "You’ve been signed out. Sign in again to continue."


@dataclass(frozen=True)
class Authentication:
    user: User
    session_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_access_token(settings: Settings, session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, load_signing_key(settings), TOKEN_ALGORITHM)


def add_user_session(session: Session, settings: Settings, user_id: UUID, now: datetime) -> str:
    """Return the access token of a new session."""
    user_session = UserSession(user_id=user_id, created_at=now, last_used_at=now)
    session.add(user_session)
    session.flush()
    return encode_access_token(settings, user_session.id)


async def start_session(session: AsyncSession, settings: Settings, user_id: UUID, now: datetime) -> str:
    return await session.run_sync(add_user_session, settings, user_id, now)


async def end_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).filter_by(id=session_id))


async def authenticate_token(session: AsyncSession, settings: Settings, token: str, now: datetime) -> Authentication:
    try:
        claims = jwt.decode(token, load_signing_key(settings), [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(SESSION_ENDED_MESSAGE) from error
    statement = (
        select(User, UserSession)
        .join(UserSession)
        .where(UserSession.id == UUID(claims["sid"]), UserSession.last_used_at > now - SESSION_IDLE_TIMEOUT)
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise UnauthenticatedError(SESSION_ENDED_MESSAGE)
    user, user_session = row
    if now - user_session.last_used_at > LAST_USE_RESOLUTION:
        # A parallel request may be signing out or updating the same row: neither should block or fail this one.
        unlocked_id = select(UserSession.id).filter_by(id=user_session.id).with_for_update(skip_locked=True)
        await session.execute(update(UserSession).where(UserSession.id.in_(unlocked_id)).values(last_used_at=now))
    return Authentication(user, user_session.id)
