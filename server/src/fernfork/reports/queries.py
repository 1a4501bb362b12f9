from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.schemas import Page
from fernfork.reports.models import VenueReport
from fernfork.reports.schemas import HiddenVenue, OpenReport
from fernfork.users.models import User
from fernfork.venues.models import Venue
from fernfork.venues.summary import build_venue_summary
from fernfork.verification.impartiality import build_impartiality_filter
from fernfork.verification.pagination import load_queue_page
from fernfork.verification.schemas import QueuePageQuery


async def load_open_reports(
    session: AsyncSession, reviewer: User, query: QueuePageQuery, now: datetime
) -> Page[OpenReport]:
    def build_item(report: VenueReport, venue: Venue) -> OpenReport:
        return OpenReport(
            id=report.id,
            venue=build_venue_summary(venue, now),
            postcode=venue.postcode,
            is_hidden_by_reviewer=venue.reviewer_hidden_at is not None,
            reason=report.reason,
            details=report.details,
            previous_name=report.previous_name,
            previous_postcode=report.previous_postcode,
            created_at=report.created_at,
        )

    statement = (
        select(VenueReport, Venue)
        .join(Venue)
        .where(VenueReport.resolved_at.is_(None), build_impartiality_filter(reviewer))
    )
    return await load_queue_page(session, statement, (VenueReport.created_at, VenueReport.id), query, build_item)


async def load_hidden_venues(
    session: AsyncSession, reviewer: User, query: QueuePageQuery, now: datetime
) -> Page[HiddenVenue]:
    def build_item(venue: Venue) -> HiddenVenue:
        return HiddenVenue(
            venue=build_venue_summary(venue, now),
            postcode=venue.postcode,
            reason=venue.reviewer_hidden_reason,
            hidden_at=venue.reviewer_hidden_at,
        )

    statement = select(Venue).where(Venue.reviewer_hidden_at.is_not(None), build_impartiality_filter(reviewer))
    return await load_queue_page(session, statement, (Venue.reviewer_hidden_at, Venue.id), query, build_item)
