from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.schemas import Schema
from fernfork.loyalty.cards import load_histories
from fernfork.loyalty.models import StampCard, StampCardState
from fernfork.loyalty.schemas import StampEventDetail
from fernfork.venues.models import Venue


class ExportedStampCard(Schema):
    venue_name: str
    state: StampCardState
    stamps: int
    stamps_required: int
    reward_text: str
    completed_at: datetime | None
    redeemed_at: datetime | None
    history: list[StampEventDetail]


async def export_user_data(session: AsyncSession, user_id: UUID) -> list[ExportedStampCard]:
    """The export omits reward codes, because whoever holds one can claim the reward."""
    statement = select(StampCard, Venue.name).join(Venue).where(StampCard.user_id == user_id)
    rows = (await session.execute(statement.order_by(StampCard.last_stamped_at))).all()
    histories = await load_histories(session, [card.id for card, _ in rows])
    return [
        ExportedStampCard(
            venue_name=venue_name,
            state=card.state,
            stamps=card.stamps,
            stamps_required=card.stamps_required,
            reward_text=card.reward_text,
            completed_at=card.completed_at,
            redeemed_at=card.redeemed_at,
            history=histories[card.id],
        )
        for card, venue_name in rows
    ]
