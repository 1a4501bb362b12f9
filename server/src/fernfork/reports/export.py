from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.schemas import Schema
from fernfork.reports.models import ReportAction, ReportReason, VenueReport


class ExportedReport(Schema):
    venue_id: UUID
    reason: ReportReason
    details: str
    created_at: datetime


class ExportedResolution(Schema):
    venue_id: UUID
    action: ReportAction
    action_reason: str
    resolved_at: datetime


class ExportedReports(Schema):
    sent: list[ExportedReport]
    resolved: list[ExportedResolution]


async def export_user_data(session: AsyncSession, user_id: UUID) -> ExportedReports:
    sent_reports = await session.scalars(select(VenueReport).filter_by(reporter_id=user_id))
    resolved_reports = await session.scalars(select(VenueReport).filter_by(reviewer_id=user_id))
    return ExportedReports(sent=sent_reports.all(), resolved=resolved_reports.all())
