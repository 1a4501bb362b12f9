"""The rotating nonces that a venue shows at its counter."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.codes import generate_code
from fernfork.core.errors import RateLimitedError
from fernfork.loyalty.models import VenueCode
from fernfork.loyalty.schemas import NONCE_LENGTH, StampCardTemplateDetail, StampCode
from fernfork.loyalty.templates import require_active_template
from fernfork.venues.models import Venue

NONCE_LIFETIME = timedelta(seconds=60)
# Each live nonce makes a guess likelier to succeed. A counter screen holds two at most.
MAX_LIVE_NONCE_COUNT = 300


async def issue_stamp_code(session: AsyncSession, venue: Venue, now: datetime) -> StampCode:
    template = await require_active_template(session, venue)
    count_statement = select(func.count()).where(VenueCode.venue_id == venue.id, VenueCode.expires_at > now)
    if (await session.scalars(count_statement)).one() >= MAX_LIVE_NONCE_COUNT:
        error = RateLimitedError(f"A venue can show {MAX_LIVE_NONCE_COUNT} stamp codes a minute. Try again shortly.")
        error.headers["Retry-After"] = str(NONCE_LIFETIME.seconds)
        raise error
    return StampCode(
        venue_id=venue.id,
        venue_name=venue.name,
        nonce=await insert_unique_nonce(session, venue, now),
        expires_in_seconds=NONCE_LIFETIME.seconds,
        template=StampCardTemplateDetail.model_validate(template),
    )


async def insert_unique_nonce(session: AsyncSession, venue: Venue, now: datetime) -> str:
    while True:
        statement = (
            insert(VenueCode)
            .values(nonce=generate_code(NONCE_LENGTH), venue_id=venue.id, expires_at=now + NONCE_LIFETIME)
            .on_conflict_do_nothing()
            .returning(VenueCode.nonce)
        )
        if nonce := await session.scalar(statement):
            return nonce
