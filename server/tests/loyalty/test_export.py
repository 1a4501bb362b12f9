from sqlalchemy import func, select

from fernfork.loyalty.export import export_user_data
from fernfork.loyalty.models import StampCard, StampEvent
from tests.factories.base import create_user
from tests.factories.loyalty import create_card


async def test_export_lists_only_the_cards_and_stamps_of_the_user(session, counter, diner):
    await create_card(session, diner.user, counter.venue, stamps=3)
    await create_card(session, await create_user(session), counter.venue, stamps=1)

    (card,) = await export_user_data(session, diner.user.id)

    assert (card.venue_name, card.stamps, len(card.history)) == ("The Fern", 3, 3)


async def test_deleting_the_account_removes_its_cards_and_stamps(session, client, counter, diner):
    await create_card(session, diner.user, counter.venue, stamps=3)

    await client.delete("/v1/me", headers=diner.headers)

    assert [await session.scalar(select(func.count()).select_from(model)) for model in (StampCard, StampEvent)] == [
        0,
        0,
    ]
