from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.schemas import Schema
from fernfork.verification.models import ApplicationDecision, VerificationApplication, VerificationRevocation


class ExportedApplication(Schema):
    venue_id: UUID
    notes: dict[str, str]
    submitted_at: datetime | None


class ExportedDecision(Schema):
    venue_id: UUID
    decision: ApplicationDecision
    scores: dict[str, int]
    comment: str | None
    decided_at: datetime


class ExportedRevocation(Schema):
    venue_id: UUID
    reason: str
    revoked_at: datetime


class ExportedVerification(Schema):
    applications: list[ExportedApplication]
    decisions: list[ExportedDecision]
    revocations: list[ExportedRevocation]


async def export_user_data(session: AsyncSession, user_id: UUID) -> ExportedVerification:
    """Only what the user wrote: an applicant's export has no review, and a reviewer's has no evidence."""
    applications = await session.scalars(select(VerificationApplication).filter_by(author_id=user_id))
    decisions = await session.scalars(select(VerificationApplication).filter_by(reviewer_id=user_id))
    revocations = await session.scalars(select(VerificationRevocation).filter_by(reviewer_id=user_id))
    return ExportedVerification(
        applications=applications.all(), decisions=decisions.all(), revocations=revocations.all()
    )
