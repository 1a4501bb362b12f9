import asyncio
import re
from datetime import timedelta

import pytest

from fernfork.venues.enums import MemberRole, VenueStatus
from tests.factories.base import add_member
from tests.factories.loyalty import create_card, create_reward
from tests.fakes import START_TIME


async def test_first_stamp_starts_a_card_from_the_template(counter, diner):
    card = (await diner.scan_new_code(counter)).json()

    assert (card["state"], card["stamps"], card["stampsRequired"]) == ("collecting", 1, 8)
    assert (card["rewardText"], card["rewardCode"]) == ("Free coffee", None)


async def test_acceptance_check_5_fifth_stamp_of_five_earns_the_reward(session, counter, diner):
    await counter.update_template(stampsRequired=5)
    await create_card(session, diner.user, counter.venue, stamps=4, stamps_required=5)

    card = (await diner.scan_new_code(counter)).json()

    assert (card["state"], card["stamps"], card["completedAt"]) == ("reward_ready", 5, "2027-01-13T12:00:00Z")
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{8}", card["rewardCode"])


async def test_acceptance_check_6_second_scan_after_an_hour_changes_nothing(counter, diner, clock):
    await diner.scan_new_code(counter)
    clock.advance_by(hours=1)

    response = await diner.scan_new_code(counter)

    assert response.status_code == 409
    assert response.json() == {"code": "already_stamped", "message": "Already stamped — try later"}
    assert [card["stamps"] for card in await diner.list_cards()] == [1]


async def test_acceptance_check_7_code_from_two_minutes_ago_is_refused_as_expired(counter, diner, clock):
    nonce = await counter.issue_nonce()
    clock.advance_by(minutes=2)

    response = await diner.send_stamp(nonce, counter.venue)

    assert response.json()["code"] == "stamp_code_expired"
    assert await diner.list_cards() == []


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(59.999, 200), (60, 409)])
async def test_nonce_lasts_exactly_60_seconds(counter, diner, clock, age_seconds, expected_status):
    nonce = await counter.issue_nonce()
    clock.advance_by(seconds=age_seconds)

    assert (await diner.send_stamp(nonce, counter.venue)).status_code == expected_status


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(4 * 3600 - 1, 409), (4 * 3600, 200)])
async def test_next_stamp_is_allowed_after_exactly_4_hours(counter, diner, clock, elapsed_seconds, expected_status):
    await diner.scan_new_code(counter)
    clock.advance_by(seconds=elapsed_seconds)

    assert (await diner.scan_new_code(counter)).status_code == expected_status


async def test_4_hour_limit_holds_across_cards(session, counter, diner):
    await create_reward(session, diner.user, counter.venue, last_stamped_at=START_TIME - timedelta(hours=1))

    assert (await diner.scan_new_code(counter)).json()["code"] == "already_stamped"


async def test_4_hour_limit_is_per_venue(counter, create_counter, diner):
    await diner.scan_new_code(counter)

    assert (await diner.scan_new_code(await create_counter())).status_code == 200


async def test_stamp_after_a_waiting_reward_starts_a_new_card(session, counter, diner):
    await create_reward(session, diner.user, counter.venue)

    await diner.scan_new_code(counter)

    cards = await diner.list_cards()
    assert [(card["state"], card["stamps"]) for card in cards] == [("reward_ready", 8), ("collecting", 1)]


async def test_one_nonce_serves_diners_in_parallel(counter, create_diner):
    diners = [await create_diner() for _ in range(8)]
    nonce = await counter.issue_nonce()

    responses = await asyncio.gather(*(diner.send_stamp(nonce, counter.venue) for diner in diners))

    assert [response.json()["stamps"] for response in responses] == [1] * 8


async def test_earlier_nonce_stays_valid_after_the_next_is_issued(counter, diner, clock):
    earlier_nonce = await counter.issue_nonce()
    clock.advance_by(seconds=45)
    await counter.issue_nonce()

    assert (await diner.send_stamp(earlier_nonce, counter.venue)).status_code == 200


@pytest.mark.parametrize("initial_stamps", [0, 7])
async def test_20_parallel_stamps_add_one_stamp_to_one_card(session, counter, diner, initial_stamps):
    if initial_stamps:
        await create_card(session, diner.user, counter.venue, stamps=initial_stamps)
    nonce = await counter.issue_nonce()

    responses = await asyncio.gather(*(diner.send_stamp(nonce, counter.venue) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    (card,) = await diner.list_cards()
    assert card["stamps"] == len(card["history"]) == initial_stamps + 1


async def test_retry_returns_the_first_success_even_after_the_nonce_expires(counter, diner, clock):
    nonce = await counter.issue_nonce()
    first_response = await diner.send_stamp(nonce, counter.venue, request_id="scan-1")
    clock.advance_by(minutes=2)

    retry_response = await diner.send_stamp(nonce, counter.venue, request_id="scan-1")

    assert (retry_response.status_code, retry_response.json()) == (200, first_response.json())


async def test_parallel_retries_all_succeed_with_one_stamp(counter, diner):
    nonce = await counter.issue_nonce()

    responses = await asyncio.gather(*(diner.send_stamp(nonce, request_id="scan-1") for _ in range(10)))

    assert [response.json()["stamps"] for response in responses] == [1] * 10


async def test_request_id_of_another_diner_does_not_return_their_card(counter, diner, create_diner):
    nonce = await counter.issue_nonce()
    first_response = await diner.send_stamp(nonce, request_id="scan-1")

    second_response = await (await create_diner()).send_stamp(nonce, request_id="scan-1")

    assert second_response.json()["id"] != first_response.json()["id"]


async def test_lowering_the_template_leaves_a_card_in_progress_unchanged(session, counter, diner):
    await create_card(session, diner.user, counter.venue, stamps=6)

    await counter.update_template(stampsRequired=5)

    (card,) = await diner.list_cards()
    assert (card["stamps"], card["stampsRequired"], card["rewardCode"]) == (6, 8, None)


async def test_template_edit_applies_from_the_next_card(session, counter, diner, clock):
    await create_card(session, diner.user, counter.venue, stamps=7, reward_text="Free coffee")
    await counter.update_template(stampsRequired=10, rewardText="Free biscuit")

    completed_card = (await diner.scan_new_code(counter)).json()
    clock.advance_by(hours=4)
    next_card = (await diner.scan_new_code(counter)).json()

    assert (completed_card["state"], completed_card["rewardText"]) == ("reward_ready", "Free coffee")
    assert (next_card["stampsRequired"], next_card["rewardText"]) == (10, "Free biscuit")


async def test_inactive_template_refuses_a_live_nonce(counter, diner):
    nonce = await counter.issue_nonce()
    await counter.update_template(active=False)

    assert (await diner.send_stamp(nonce, counter.venue)).json()["code"] == "stamp_card_inactive"


@pytest.mark.parametrize(
    ("column", "value"),
    [("status", VenueStatus.HIDDEN), ("reviewer_hidden_at", START_TIME), ("deleted_at", START_TIME)],
)
async def test_unavailable_venue_refuses_a_live_nonce(session, counter, diner, column, value):
    nonce = await counter.issue_nonce()
    setattr(counter.venue, column, value)
    await session.commit()

    assert (await diner.send_stamp(nonce, counter.venue)).json()["code"] == "venue_not_stamping"


async def test_member_cannot_collect_at_their_own_venue(session, counter, diner):
    await add_member(session, counter.venue, diner.user, MemberRole.STAFF)

    assert (await diner.scan_new_code(counter)).json()["code"] == "own_venue_stamp"


async def test_nonce_with_the_id_of_another_venue_is_refused(counter, create_counter, diner):
    other_counter = await create_counter()

    response = await diner.send_stamp(await counter.issue_nonce(), other_counter.venue)

    assert response.json()["code"] == "stamp_code_wrong_venue"


async def test_stamping_needs_a_session(client):
    assert (await client.post("/v1/stamps", json={})).status_code == 401
