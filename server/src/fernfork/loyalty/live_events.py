from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.events.publishing import LiveEvent, publish_event
from fernfork.loyalty.models import StampCard
from fernfork.venues.membership import publish_to_members


async def publish_card_change(
    session: AsyncSession, card: StampCard, member_event_type: Literal["stamp_added", "reward_redeemed"]
) -> None:
    """Notify the card's diner and the current members of its venue."""
    data = {"cardId": str(card.id), "state": card.state.value}
    publish_event(session, [card.user_id], LiveEvent(type="stamp_card_updated", venue_id=card.venue_id, data=data))
    await publish_to_members(session, card.venue_id, LiveEvent(type=member_event_type, venue_id=card.venue_id))
