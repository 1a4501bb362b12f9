import asyncio
from datetime import UTC, date, datetime

import pytest

from fernfork.venues.models import Venue
from fernfork.verification.tasks import REMINDER_BATCH_SIZE, send_expiry_reminders
from tests.factories.base import create_user
from tests.factories.verification import create_verified_venue

# The venue is verified until 15 June.
REMINDER_INSTANT = datetime(2027, 5, 16, 8, 0, tzinfo=UTC)


@pytest.mark.parametrize(
    ("day", "expected_count"),
    [(date(2027, 5, 15), 0), (date(2027, 5, 16), 1), (date(2027, 6, 15), 1), (date(2027, 6, 16), 0)],
)
async def test_reminder_is_sent_in_the_last_30_days(
    verified_applicant, runtime, clock, list_pending_mail, day, expected_count
):
    clock.now = datetime.combine(day, REMINDER_INSTANT.timetz())

    await send_expiry_reminders(runtime)

    assert [mail.recipient for mail in await list_pending_mail()] == [verified_applicant.user.email] * expected_count


async def test_reminder_is_sent_once(verified_applicant, runtime, clock, list_pending_mail):
    clock.now = REMINDER_INSTANT
    await asyncio.gather(*(send_expiry_reminders(runtime) for _ in range(3)))
    clock.advance_by(days=1)

    await send_expiry_reminders(runtime)

    assert [mail.subject for mail in await list_pending_mail()] == ["The badge for The Fern ends on 15 June 2027"]


async def test_next_term_gets_its_own_reminder(verified_applicant, runtime, session, clock, list_pending_mail):
    clock.now = REMINDER_INSTANT
    await send_expiry_reminders(runtime)
    verified_applicant.venue.verified_until = date(2028, 6, 15)
    await session.commit()
    clock.advance_by(days=366)

    await send_expiry_reminders(runtime)

    assert [mail.subject[-12:] for mail in await list_pending_mail()] == ["15 June 2027", "15 June 2028"]


async def test_reminder_does_not_ask_for_a_renewal_that_is_pending(
    verified_applicant, runtime, clock, list_pending_mail
):
    clock.now = REMINDER_INSTANT
    await verified_applicant.submit_application()

    await send_expiry_reminders(runtime)

    [mail] = await list_pending_mail()
    assert "Your renewal is with our reviewers" in mail.text_body


async def test_one_run_covers_more_than_one_batch(verified_applicant, runtime, session, clock, list_pending_mail):
    for _ in range(REMINDER_BATCH_SIZE):
        await create_verified_venue(session, verified_applicant.user, photo_count=0)
    clock.now = REMINDER_INSTANT

    await send_expiry_reminders(runtime)

    assert len(await list_pending_mail()) == REMINDER_BATCH_SIZE + 1


async def test_reminder_is_sent_while_a_diner_is_stamping(runtime, session, clock, list_pending_mail):
    venue = await create_verified_venue(session, await create_user(session), verified_until=clock.now.date())
    # The lock that the foreign key of an uncommitted stamp holds.
    await session.get(Venue, venue.id, with_for_update={"read": True, "key_share": True})

    await send_expiry_reminders(runtime)

    assert len(await list_pending_mail()) == 1
