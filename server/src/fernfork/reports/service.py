from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.rate_limits import RateLimit
from fernfork.core.settings import Settings
from fernfork.reports.errors import ReportNotFoundError, ReportResolvedError
from fernfork.reports.models import ReportAction, ReportReason, VenueReport
from fernfork.reports.schemas import ReportRequest, ReportResolutionRequest
from fernfork.reports.visibility import hide_venue
from fernfork.users.models import User
from fernfork.venues.errors import VenueNotFoundError
from fernfork.venues.locks import lock_venue
from fernfork.venues.models import Venue
from fernfork.verification.applications import delete_verification_records
from fernfork.verification.impartiality import check_impartiality
from fernfork.verification.reviews import revoke_verification

REPORT_LIMIT = RateLimit(
    "report", 10, timedelta(hours=1), "That’s 10 reports from your network in an hour. Try again later."
)


async def create_report(
    session: AsyncSession, venue_id: UUID, reporter: User | None, request: ReportRequest, now: datetime
) -> None:
    # The share lock keeps a concurrent deletion of the venue from missing this report.
    venue = await session.get(Venue, venue_id, with_for_update={"read": True})
    if venue is None or not venue.is_available:
        raise VenueNotFoundError
    session.add(
        VenueReport(
            venue_id=venue.id,
            reporter_id=reporter.id if reporter else None,
            reason=ReportReason(request.reason),
            details=request.details,
            created_at=now,
        )
    )


async def lock_report(session: AsyncSession, reviewer: User, report_id: UUID) -> tuple[VenueReport, Venue]:
    venue_id = await session.scalar(select(VenueReport.venue_id).filter_by(id=report_id))
    if venue_id is None:
        raise ReportNotFoundError
    venue = await lock_venue(session, venue_id)
    await check_impartiality(session, reviewer, venue)
    # Read after the lock: the transaction that held it may have resolved or replaced the report.
    report = await session.get(VenueReport, report_id)
    if report is None:
        raise ReportNotFoundError
    return report, venue


async def record_resolution(
    session: AsyncSession,
    report: VenueReport,
    venue: Venue,
    reviewer: User,
    request: ReportResolutionRequest,
    now: datetime,
) -> None:
    if report.resolved_at:
        raise ReportResolvedError
    if request.action is ReportAction.HIDE:
        await hide_venue(session, venue, request.reason, now)
    elif request.action is ReportAction.REVOKE:
        await revoke_verification(session, venue, reviewer, request.reason, now)
    report.action = request.action
    report.action_reason = request.reason
    report.reviewer_id = reviewer.id
    report.resolved_at = now


async def delete_moderation_records(session: AsyncSession, settings: Settings, venue: Venue) -> None:
    """Remove the reports, applications, evidence and badge of a venue that is being deleted."""
    await session.execute(delete(VenueReport).filter_by(venue_id=venue.id))
    await delete_verification_records(session, settings, venue)
