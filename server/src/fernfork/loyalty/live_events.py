from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.events.publishing import LiveEvent, publish_event
from fernfork.loyalty.models import StampCard
from fernfork.users.models import User
from fernfork.venues.membership import publish_to_members


def publish_card_update(session: AsyncSession, card: StampCard) -> None:
    event = LiveEvent(
        type="stamp_card_updated", venue_id=card.venue_id, data={"cardId": str(card.id), "state": card.state.value}
    )
    publish_event(session, [card.user_id], event)


async def publish_stamp(session: AsyncSession, card: StampCard, diner: User) -> None:
    publish_card_update(session, card)
    event = LiveEvent(
        type="stamp_added",
        venue_id=card.venue_id,
        data={"dinerName": diner.display_name, "stamps": card.stamps, "stampsRequired": card.stamps_required},
    )
    await publish_to_members(session, card.venue_id, event)


async def publish_redemption(session: AsyncSession, card: StampCard) -> None:
    publish_card_update(session, card)
    await publish_to_members(session, card.venue_id, LiveEvent(type="reward_redeemed", venue_id=card.venue_id))
