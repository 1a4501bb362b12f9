from datetime import UTC, datetime, timedelta

from tests.factories.base import create_user, create_venue
from tests.factories.loyalty import create_card, create_reward
from tests.fakes import START_TIME


async def test_period_is_30_days_ending_today(counter):
    days = (await counter.get_statistics())["days"]

    assert len(days) == 30
    assert (days[0], days[-1]) == ({"date": "2026-12-15", "stampCount": 0}, {"date": "2027-01-13", "stampCount": 0})


async def test_stamps_are_grouped_by_london_day_in_summer(session, counter, diner, clock):
    clock.now = datetime(2027, 4, 2, 12, tzinfo=UTC)
    after_london_midnight = datetime(2027, 4, 1, 23, 30, tzinfo=UTC)
    await create_card(session, diner.user, counter.venue, stamps=1, last_stamped_at=after_london_midnight)

    assert (await counter.get_statistics())["days"][-1] == {"date": "2027-04-02", "stampCount": 1}


async def test_period_starts_at_london_midnight(session, counter):
    period_start = datetime(2026, 12, 15, tzinfo=UTC)
    for stamped_at in (period_start - timedelta(seconds=1), period_start):
        await create_card(session, await create_user(session), counter.venue, stamps=1, last_stamped_at=stamped_at)

    statistics = await counter.get_statistics()

    assert (statistics["stampCount"], statistics["dinerCount"]) == (1, 1)


async def test_diner_whose_first_stamp_was_before_the_period_is_returning(session, counter, diner, create_diner):
    await create_card(session, diner.user, counter.venue, stamps=1, last_stamped_at=START_TIME - timedelta(days=60))
    await diner.scan_new_code(counter)
    await (await create_diner()).scan_new_code(counter)

    statistics = await counter.get_statistics()

    assert (statistics["dinerCount"], statistics["returningDinerCount"]) == (2, 1)


async def test_cards_count_when_they_are_completed_and_redeemed(session, counter, diner):
    long_ago = START_TIME - timedelta(days=60)
    old_reward = await create_reward(session, diner.user, counter.venue, last_stamped_at=long_ago)
    await create_reward(session, diner.user, counter.venue)
    await create_reward(session, await create_user(session), counter.venue)
    await counter.redeem_reward(old_reward.reward_code)

    statistics = await counter.get_statistics()

    assert (statistics["completedCardCount"], statistics["redeemedRewardCount"]) == (2, 1)


async def test_other_venues_are_not_counted(session, counter, diner):
    await create_reward(session, diner.user, await create_venue(session))

    statistics = await counter.get_statistics()

    assert (statistics["stampCount"], statistics["dinerCount"], statistics["completedCardCount"]) == (0, 0, 0)
