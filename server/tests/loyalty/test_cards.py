import json
from base64 import urlsafe_b64encode
from datetime import timedelta
from uuid import uuid4

from fernfork.loyalty.cards import count_waiting_rewards
from fernfork.loyalty.models import StampCardState
from fernfork.venues.enums import VenueStatus
from tests.factories.base import create_user, create_venue
from tests.factories.loyalty import create_card, create_reward
from tests.fakes import START_TIME


async def test_rewards_come_first_and_redeemed_cards_last(session, counter, diner):
    await create_reward(session, diner.user, counter.venue, state=StampCardState.REDEEMED)
    await create_card(session, diner.user, counter.venue, stamps=2)
    await create_reward(session, diner.user, counter.venue)

    assert [card["state"] for card in await diner.list_cards()] == ["reward_ready", "collecting", "redeemed"]


async def test_list_omits_the_cards_of_other_diners(session, counter, diner):
    await create_reward(session, await create_user(session), counter.venue)

    assert await diner.list_cards() == []


async def test_pages_hold_each_card_once(session, client, counter, diner):
    cards = [await create_reward(session, diner.user, counter.venue) for _ in range(3)]
    cards.append(await create_card(session, diner.user, counter.venue, stamps=1))

    first_page = (await client.get("/v1/me/stamp-cards?limit=2", headers=diner.headers)).json()
    parameters = {"limit": 2, "cursor": first_page["nextCursor"]}
    second_page = (await client.get("/v1/me/stamp-cards", params=parameters, headers=diner.headers)).json()

    listed_ids = [card["id"] for card in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(card.id) for card in cards)
    assert second_page["nextCursor"] is None


async def test_next_stamp_time_follows_the_latest_stamp_on_any_card(session, counter, diner):
    await create_reward(session, diner.user, counter.venue)
    await create_card(session, diner.user, counter.venue, stamps=1, last_stamped_at=START_TIME - timedelta(hours=1))

    assert [card["nextStampAt"] for card in await diner.list_cards()] == ["2027-01-13T15:00:00Z"] * 2


async def test_next_stamp_time_is_null_when_a_stamp_is_allowed(session, counter, diner):
    await create_card(session, diner.user, counter.venue, stamps=1, last_stamped_at=START_TIME - timedelta(hours=4))

    assert [card["nextStampAt"] for card in await diner.list_cards()] == [None]


async def test_reward_at_a_hidden_venue_is_unavailable_but_redeemable(session, create_counter, diner):
    counter = await create_counter(status=VenueStatus.HIDDEN)
    await create_reward(session, diner.user, counter.venue)

    (card,) = await diner.list_cards()

    assert (card["venue"]["isAvailable"], card["isVenueStamping"], card["isRedeemable"]) == (False, False, True)


async def test_reward_at_a_deleted_venue_is_readable_but_not_redeemable(session, diner):
    await create_reward(session, diner.user, await create_venue(session, name="Gone", deleted_at=START_TIME))

    (card,) = await diner.list_cards()

    assert (card["venue"]["name"], card["venue"]["isAvailable"], card["isRedeemable"]) == ("Gone", False, False)


async def test_statement_count_does_not_grow_with_the_cards(session, diner, sql_statements):
    for _ in range(4):
        await create_card(session, diner.user, await create_venue(session), stamps=3)
    sql_statements.clear()

    await diner.list_cards()

    assert len(sql_statements) == 3


async def test_waiting_rewards_exclude_other_states_and_venues(session, counter, diner):
    await create_reward(session, diner.user, counter.venue)
    await create_reward(session, diner.user, counter.venue, state=StampCardState.REDEEMED)
    await create_card(session, diner.user, counter.venue, stamps=2)
    await create_reward(session, diner.user, await create_venue(session))

    assert await count_waiting_rewards(session, counter.venue.id) == 1


async def test_cursor_with_an_out_of_range_instant_is_refused(client, diner):
    values = {"state": "collecting", "last_stamped_at": "0001-01-01T00:00:00+23:00", "id": str(uuid4())}
    cursor = urlsafe_b64encode(json.dumps(values).encode()).decode()

    response = await client.get("/v1/me/stamp-cards", params={"cursor": cursor}, headers=diner.headers)

    assert response.status_code == 422
