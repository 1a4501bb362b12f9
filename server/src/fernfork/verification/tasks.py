from datetime import datetime

from celery.schedules import crontab
from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.clock import get_london_date
from fernfork.core.jobs import Task
from fernfork.core.runtime import Runtime
from fernfork.venues.models import Venue
from fernfork.verification.eligibility import compute_eligibility, load_history
from fernfork.verification.models import ExpiryReminder
from fernfork.verification.notifications import build_reminder_mail, mail_owners
from fernfork.verification.periods import REMINDER_WINDOW

REMINDER_BATCH_SIZE = 50


async def send_expiry_reminders(runtime: Runtime) -> None:
    """Remind each venue once per term. A run covers the whole window, so it makes up for missed runs."""
    now = runtime.adapters.clock.get_now()
    while True:
        async with runtime.open_transaction() as session:
            venues = await lock_due_venues(session, now)
            if not venues:
                return
            for venue in venues:
                await remind_owners(session, venue, now)


async def lock_due_venues(session: AsyncSession, now: datetime) -> list[Venue]:
    today = get_london_date(now)
    was_reminded = exists().where(
        ExpiryReminder.venue_id == Venue.id, ExpiryReminder.verified_until == Venue.verified_until
    )
    statement = select(Venue).where(Venue.verified_until.between(today, today + REMINDER_WINDOW), ~was_reminded)
    # The lock mode of `lock_venue`, which neither blocks a stamp nor skips a venue because of one.
    statement = statement.limit(REMINDER_BATCH_SIZE).with_for_update(key_share=True, skip_locked=True)
    return list(await session.scalars(statement))


async def remind_owners(session: AsyncSession, venue: Venue, now: datetime) -> None:
    # The statement returns no row when a concurrent run has already recorded this term.
    verified_until = await session.scalar(
        insert(ExpiryReminder)
        .values(venue_id=venue.id, verified_until=venue.verified_until)
        .on_conflict_do_update(
            index_elements=[ExpiryReminder.venue_id],
            set_={"verified_until": venue.verified_until},
            where=ExpiryReminder.verified_until != venue.verified_until,
        )
        .returning(ExpiryReminder.verified_until)
    )
    if verified_until:
        eligibility = compute_eligibility(venue, await load_history(session, venue), now)
        await mail_owners(session, venue, build_reminder_mail(venue, verified_until, eligibility), now)


TASKS = [Task(send_expiry_reminders, schedule=crontab(minute=0, hour="9-17"))]
