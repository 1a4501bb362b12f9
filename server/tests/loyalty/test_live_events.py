from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_user
from tests.factories.loyalty import create_reward


async def test_stamp_tells_every_member(session, counter, diner, event_publisher):
    staff_user = await create_user(session)
    await add_member(session, counter.venue, staff_user, MemberRole.STAFF)

    await diner.scan_new_code(counter)

    expected_event = {"type": "stamp_added", "venueId": str(counter.venue.id), "data": {}}
    assert event_publisher.list_events(counter.owner) == event_publisher.list_events(staff_user) == [expected_event]


async def test_removed_member_gets_no_event(session, counter, diner, event_publisher):
    staff_user = await create_user(session)
    await session.delete(await add_member(session, counter.venue, staff_user, MemberRole.STAFF))
    await session.commit()

    await diner.scan_new_code(counter)

    assert event_publisher.list_events(staff_user) == []


async def test_retried_or_refused_stamp_sends_no_second_event(counter, diner, event_publisher):
    nonce = await counter.issue_nonce()

    for request_id in ("scan-1", "scan-1", "scan-2"):
        await diner.send_stamp(nonce, request_id=request_id)

    assert len(event_publisher.list_events(counter.owner)) == 1


async def test_redemption_tells_the_diner(session, counter, diner, event_publisher):
    reward = await create_reward(session, diner.user, counter.venue)

    await counter.redeem_reward(reward.reward_code)

    (event,) = event_publisher.list_events(diner.user)
    assert (event["type"], event["data"]) == ("stamp_card_updated", {"cardId": str(reward.id), "state": "redeemed"})
