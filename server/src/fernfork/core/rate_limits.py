"""Sliding-window limits, counted in PostgreSQL so that they hold across processes and without Redis."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.database import acquire_transaction_lock
from fernfork.core.errors import RateLimitedError
from fernfork.core.models import RateLimitHit


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    message: str

    def build_key(self, subject: object) -> str:
        """Hash `subject`, so that the table holds no email address, IP address or user ID."""
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


UNKNOWN_CODE_LIMIT = RateLimit(
    "unknown_code", 10, timedelta(minutes=10), "That’s 10 wrong codes in 10 minutes. Wait a little, then try again."
)


async def check_rate_limit(session: AsyncSession, limit: RateLimit, subject: object, now: datetime) -> None:
    """Refuse when `subject` has reached `limit`. Other checks of the same subject wait for this transaction."""
    key = limit.build_key(subject)
    await acquire_transaction_lock(session, key)
    statement = select(func.count(), func.min(RateLimitHit.expires_at)).where(
        RateLimitHit.key == key, RateLimitHit.expires_at > now
    )
    hit_count, first_expiry = (await session.execute(statement)).one()
    if hit_count >= limit.max_count:
        error = RateLimitedError(limit.message)
        error.headers["Retry-After"] = str(math.ceil((first_expiry - now).total_seconds()))
        raise error


def record_rate_limit_hit(session: AsyncSession, limit: RateLimit, subject: object, now: datetime) -> None:
    """Count one hit. A caller that then refuses the request raises `error.with_commit()`."""
    session.add(RateLimitHit(key=limit.build_key(subject), expires_at=now + limit.window))


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: object, now: datetime) -> None:
    await check_rate_limit(session, limit, subject, now)
    record_rate_limit_hit(session, limit, subject, now)
