from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.clock import LONDON, get_london_date
from fernfork.loyalty.models import StampCard, StampEvent
from fernfork.loyalty.schemas import DailyStampCount, StampStatistics

PERIOD_DAY_COUNT = 30


async def compute_statistics(session: AsyncSession, venue_id: UUID, now: datetime) -> StampStatistics:
    dates = [get_london_date(now) - timedelta(days=offset) for offset in reversed(range(PERIOD_DAY_COUNT))]
    period_start = datetime.combine(dates[0], time.min, LONDON)
    event_filters = (StampEvent.venue_id == venue_id, StampEvent.created_at >= period_start)

    london_date = cast(func.timezone(LONDON.key, StampEvent.created_at), Date).label("london_date")
    daily_rows = await session.execute(select(london_date, func.count()).where(*event_filters).group_by(london_date))
    counts_by_date = dict(daily_rows.all())
    days = [DailyStampCount(date=date, stamp_count=counts_by_date.get(date, 0)) for date in dates]

    diner_count = func.count(StampEvent.user_id.distinct())
    diner_statement = select(diner_count, diner_count.filter(StampEvent.is_return_visit)).where(*event_filters)
    total_diner_count, returning_diner_count = (await session.execute(diner_statement)).one()

    card_statement = select(
        func.count().filter(StampCard.completed_at >= period_start),
        func.count().filter(StampCard.redeemed_at >= period_start),
    ).where(StampCard.venue_id == venue_id)
    completed_card_count, redeemed_reward_count = (await session.execute(card_statement)).one()

    return StampStatistics(
        days=days,
        stamp_count=sum(day.stamp_count for day in days),
        diner_count=total_diner_count,
        returning_diner_count=returning_diner_count,
        completed_card_count=completed_card_count,
        redeemed_reward_count=redeemed_reward_count,
    )
