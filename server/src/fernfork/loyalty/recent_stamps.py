from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.loyalty.models import StampCard, StampEvent
from fernfork.loyalty.schemas import RecentStamp
from fernfork.users.models import User

# Shorter than the 4-hour limit, so each listed stamp is the latest one on its card.
RECENT_PERIOD = timedelta(minutes=15)
MAX_RECENT_STAMP_COUNT = 3


async def find_recent_stamps(session: AsyncSession, venue_id: UUID, now: datetime) -> list[RecentStamp]:
    statement = (
        select(
            StampEvent.id,
            StampEvent.created_at,
            StampCard.stamps,
            StampCard.stamps_required,
            User.display_name.label("diner_name"),
        )
        .join(StampCard, StampCard.id == StampEvent.card_id)
        .join(User, User.id == StampEvent.user_id)
        .where(StampEvent.venue_id == venue_id, StampEvent.created_at > now - RECENT_PERIOD)
        .order_by(StampEvent.created_at.desc())
        .limit(MAX_RECENT_STAMP_COUNT)
    )
    return [RecentStamp.model_validate(row) for row in await session.execute(statement)]
