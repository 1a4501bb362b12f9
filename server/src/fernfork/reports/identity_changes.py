"""A badge was given to one name at one postcode, so a reviewer checks any change to either."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.reports.models import ReportReason, VenueReport
from fernfork.venues.badge import get_verification_state
from fernfork.venues.enums import VerificationState
from fernfork.venues.models import Venue

# A change during a review counts too, because the reviewer may approve the values that they opened.
WATCHED_STATES = (VerificationState.VERIFIED, VerificationState.UNDER_REVIEW)


async def report_identity_change(
    session: AsyncSession, venue: Venue, previous_name: str, previous_postcode: str | None, now: datetime
) -> None:
    """Keep one open automatic report per venue. The caller holds the lock on `venue`.

    A further change replaces the report under a new ID, so that a reviewer cannot dismiss values that they have not
    seen. Changing back withdraws it.
    """
    if (venue.name, venue.postcode) == (previous_name, previous_postcode):
        return
    report = VenueReport(
        venue_id=venue.id,
        reason=ReportReason.IDENTITY_CHANGED,
        previous_name=previous_name,
        previous_postcode=previous_postcode,
        created_at=now,
    )
    open_report = await session.scalar(
        select(VenueReport).filter_by(venue_id=venue.id, reason=ReportReason.IDENTITY_CHANGED, resolved_at=None)
    )
    if open_report:
        report.previous_name = open_report.previous_name
        report.previous_postcode = open_report.previous_postcode
        report.created_at = open_report.created_at
        await session.delete(open_report)
    elif get_verification_state(venue, now) not in WATCHED_STATES:
        return
    if (venue.name, venue.postcode) != (report.previous_name, report.previous_postcode):
        session.add(report)
