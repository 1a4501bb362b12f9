from dataclasses import replace

import pytest

from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_venue
from tests.factories.loyalty import create_card, create_reward

OWNER_ROUTES = [("GET", "stamp-card-settings"), ("PUT", "stamp-card-template"), ("GET", "stamp-statistics")]
MEMBER_ROUTES = [("POST", "stamp-codes"), ("GET", "recent-stamps"), ("POST", "redemptions")]


async def test_new_venue_has_no_template(session, counter):
    new_counter = replace(counter, venue=await create_venue(session, counter.owner))

    assert (await new_counter.send_request("GET", "stamp-card-settings")).json()["template"] is None


async def test_first_save_creates_the_template(session, counter):
    new_counter = replace(counter, venue=await create_venue(session, counter.owner))

    await new_counter.update_template(stampsRequired=12, rewardText=" A slice\n of  cake ")

    settings = (await new_counter.send_request("GET", "stamp-card-settings")).json()
    assert settings["template"] == {"stampsRequired": 12, "rewardText": "A slice of cake", "active": True}


async def test_settings_count_only_cards_in_progress(session, counter, diner):
    await create_card(session, diner.user, counter.venue, stamps=2)
    await create_reward(session, diner.user, counter.venue)

    assert (await counter.send_request("GET", "stamp-card-settings")).json()["collectingCardCount"] == 1


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("stampsRequired", 4, "Enter 5 or more."),
        ("stampsRequired", 13, "Enter 12 or less."),
        ("rewardText", "  ", "Fill this in."),
        ("rewardText", "\u200b", "Enter a reward."),
        ("rewardText", "x" * 81, "Use 80 characters or fewer."),
    ],
)
async def test_value_outside_its_limits_is_refused(counter, field, value, expected_message):
    response = await counter.update_template(**{field: value})

    assert response.json()["fieldErrors"] == {field: expected_message}


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES + MEMBER_ROUTES)
async def test_non_member_gets_404(counter, diner, method, path):
    assert (await replace(counter, headers=diner.headers).send_request(method, path)).status_code == 404


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
async def test_staff_cannot_use_owner_routes(session, counter, diner, method, path):
    await add_member(session, counter.venue, diner.user, MemberRole.STAFF)

    assert (await replace(counter, headers=diner.headers).send_request(method, path)).status_code == 403


async def test_staff_can_issue_a_stamp_code(session, counter, diner):
    await add_member(session, counter.venue, diner.user, MemberRole.STAFF)

    assert (await replace(counter, headers=diner.headers).send_request("POST", "stamp-codes")).status_code == 200
