from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, status

from fernfork.auth.dependencies import CurrentReviewer, OptionalUser
from fernfork.core.dependencies import ClientIp, DatabaseSession, Now
from fernfork.core.rate_limits import consume_rate_limit
from fernfork.core.schemas import Page
from fernfork.reports.models import VenueReport
from fernfork.reports.queries import load_hidden_venues, load_open_reports
from fernfork.reports.schemas import HiddenVenue, OpenReport, ReportRequest, ReportResolutionRequest
from fernfork.reports.service import REPORT_LIMIT, create_report, lock_report, record_resolution
from fernfork.reports.visibility import restore_venue
from fernfork.venues.dependencies import VenueId
from fernfork.venues.models import Venue
from fernfork.verification.schemas import QueuePageQuery

router = APIRouter(prefix="/v1", tags=["reports"])

PageQuery = Annotated[QueuePageQuery, Query()]


async def require_locked_report(
    reviewer: CurrentReviewer, report_id: Annotated[UUID, Path(alias="reportId")], session: DatabaseSession
) -> tuple[VenueReport, Venue]:
    return await lock_report(session, reviewer, report_id)


LockedReport = Annotated[tuple[VenueReport, Venue], Depends(require_locked_report)]


@router.post("/venues/{venueId}/reports", status_code=status.HTTP_204_NO_CONTENT)
async def report_venue(
    venue_id: VenueId,
    request: ReportRequest,
    user: OptionalUser,
    client_ip: ClientIp,
    session: DatabaseSession,
    now: Now,
) -> None:
    await consume_rate_limit(session, REPORT_LIMIT, client_ip, now)
    await create_report(session, venue_id, user, request, now)


@router.get("/reports")
async def list_open_reports(
    reviewer: CurrentReviewer, query: PageQuery, session: DatabaseSession, now: Now
) -> Page[OpenReport]:
    """Oldest first, without the venues of which the reviewer is a member."""
    return await load_open_reports(session, reviewer, query, now)


@router.post("/reports/{reportId}/resolution", status_code=status.HTTP_204_NO_CONTENT)
async def resolve_report(
    reviewer: CurrentReviewer,
    locked_report: LockedReport,
    request: ReportResolutionRequest,
    session: DatabaseSession,
    now: Now,
) -> None:
    report, venue = locked_report
    await record_resolution(session, report, venue, reviewer, request, now)


@router.get("/hidden-venues")
async def list_hidden_venues(
    reviewer: CurrentReviewer, query: PageQuery, session: DatabaseSession, now: Now
) -> Page[HiddenVenue]:
    """The venues that a reviewer has hidden, the longest hidden first."""
    return await load_hidden_venues(session, reviewer, query, now)


@router.delete("/hidden-venues/{venueId}", status_code=status.HTTP_204_NO_CONTENT)
async def restore_hidden_venue(
    reviewer: CurrentReviewer, venue_id: VenueId, session: DatabaseSession, now: Now
) -> None:
    await restore_venue(session, venue_id, reviewer, now)
