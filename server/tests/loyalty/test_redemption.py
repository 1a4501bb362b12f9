import asyncio
from dataclasses import replace

from fernfork.venues.enums import MemberRole, VenueStatus
from tests.factories.base import add_member, create_user
from tests.factories.loyalty import create_reward


async def test_acceptance_check_8_reward_is_redeemed_once(session, counter, diner):
    reward = await create_reward(session, diner.user, counter.venue)

    first_response = await counter.redeem_reward(reward.reward_code)
    second_response = await counter.redeem_reward(reward.reward_code)

    assert first_response.status_code == 200
    assert [card["state"] for card in await diner.list_cards()] == ["redeemed"]
    assert second_response.json() == {"code": "already_redeemed", "message": "Already redeemed"}


async def test_result_names_the_reward_and_only_the_display_name_of_the_diner(session, counter, diner):
    reward = await create_reward(session, diner.user, counter.venue)

    response = await counter.redeem_reward(reward.reward_code)

    assert response.json() == {
        "cardId": str(reward.id),
        "state": "redeemed",
        "rewardText": "Free coffee",
        "dinerName": "Priya",
        "redeemedAt": "2027-01-13T12:00:00Z",
    }


async def test_20_parallel_redemptions_by_different_staff_succeed_once(session, sign_in, counter, diner):
    reward = await create_reward(session, diner.user, counter.venue)
    tills = []
    for _ in range(5):
        staff_user = await create_user(session)
        await add_member(session, counter.venue, staff_user, MemberRole.STAFF)
        tills.append(replace(counter, headers=await sign_in(staff_user)))

    responses = await asyncio.gather(*(till.redeem_reward(reward.reward_code) for till in tills * 4))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19


async def test_retry_returns_the_first_success(session, counter, diner, clock):
    reward = await create_reward(session, diner.user, counter.venue)
    first_response = await counter.redeem_reward(reward.reward_code, request_id="scan-1")
    clock.advance_by(seconds=20)

    retry_response = await counter.redeem_reward(reward.reward_code, request_id="scan-1")

    assert (retry_response.status_code, retry_response.json()) == (200, first_response.json())


async def test_reward_of_another_venue_is_refused_and_stays_redeemable(session, counter, create_counter, diner):
    reward = await create_reward(session, diner.user, counter.venue)
    other_counter = await create_counter()

    assert (await other_counter.redeem_reward(reward.reward_code)).json()["code"] == "reward_wrong_venue"
    assert (await counter.redeem_reward(reward.reward_code)).status_code == 200


async def test_reward_is_redeemable_at_a_hidden_venue_with_its_template_off(session, create_counter, diner):
    counter = await create_counter(status=VenueStatus.HIDDEN)
    await counter.update_template(active=False)
    reward = await create_reward(session, diner.user, counter.venue)

    assert (await counter.redeem_reward(reward.reward_code)).status_code == 200


async def test_typed_reward_code_is_read_as_people_type_it(session, counter, diner):
    await create_reward(session, diner.user, counter.venue, reward_code="AB01CD19")

    assert (await counter.redeem_reward("abOl-cdI9 ")).status_code == 200


async def test_10_unknown_reward_codes_reach_the_limit(counter):
    responses = [await counter.redeem_reward("ZZZZZZZZ") for _ in range(11)]

    assert [response.json()["code"] for response in responses] == ["reward_code_unknown"] * 10 + ["rate_limited"]


async def test_redeemed_codes_do_not_count_towards_the_limit(session, counter, diner):
    reward = await create_reward(session, diner.user, counter.venue)

    responses = [await counter.redeem_reward(reward.reward_code) for _ in range(12)]

    assert responses[-1].json()["code"] == "already_redeemed"
