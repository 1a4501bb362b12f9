"""Whether a venue can submit an application now."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.clock import get_london_date
from fernfork.venues.models import Venue
from fernfork.verification.errors import (
    ApplicationPendingError,
    ReapplicationTooEarlyError,
    RenewalTooEarlyError,
    UnpublishedApplicantError,
)
from fernfork.verification.models import ApplicationDecision, VerificationApplication, VerificationRevocation
from fernfork.verification.periods import compute_reapplication_date, compute_renewal_date, format_date


class SubmissionBlocker(StrEnum):
    APPLICATION_PENDING = "application_pending"
    REAPPLICATION_TOO_EARLY = "reapplication_too_early"
    RENEWAL_TOO_EARLY = "renewal_too_early"
    VENUE_UNPUBLISHED = "venue_unpublished"


@dataclass(frozen=True)
class VerificationHistory:
    """A venue's latest submitted application, and its latest revocation if no application has followed it."""

    application: VerificationApplication | None
    revocation: VerificationRevocation | None

    @property
    def pending_application(self) -> VerificationApplication | None:
        if self.application and self.application.decision is ApplicationDecision.PENDING:
            return self.application
        return None

    @property
    def rejected_at(self) -> datetime | None:
        if self.revocation:
            return self.revocation.revoked_at
        if self.application and self.application.decision is ApplicationDecision.REJECTED:
            return self.application.decided_at
        return None


@dataclass(frozen=True)
class Eligibility:
    blocker: SubmissionBlocker | None = None
    opens_on: date | None = None


async def load_history(session: AsyncSession, venue: Venue) -> VerificationHistory:
    application = await session.scalar(
        select(VerificationApplication)
        .where(VerificationApplication.venue_id == venue.id, VerificationApplication.submitted_at.is_not(None))
        .order_by(VerificationApplication.submitted_at.desc())
        .limit(1)
    )
    statement = select(VerificationRevocation).filter_by(venue_id=venue.id)
    if application:
        statement = statement.where(VerificationRevocation.revoked_at >= application.submitted_at)
    revocation = await session.scalar(statement.order_by(VerificationRevocation.revoked_at.desc()).limit(1))
    return VerificationHistory(application, revocation)


def compute_eligibility(venue: Venue, history: VerificationHistory, now: datetime) -> Eligibility:
    today = get_london_date(now)
    if history.pending_application:
        return Eligibility(SubmissionBlocker.APPLICATION_PENDING)
    if history.rejected_at and today < (opens_on := compute_reapplication_date(history.rejected_at)):
        return Eligibility(SubmissionBlocker.REAPPLICATION_TOO_EARLY, opens_on)
    if venue.verified_until and today < (opens_on := compute_renewal_date(venue.verified_until)):
        return Eligibility(SubmissionBlocker.RENEWAL_TOO_EARLY, opens_on)
    if not venue.is_available:
        return Eligibility(SubmissionBlocker.VENUE_UNPUBLISHED)
    return Eligibility()


def check_eligibility(eligibility: Eligibility) -> None:
    match eligibility:
        case Eligibility(SubmissionBlocker.APPLICATION_PENDING):
            raise ApplicationPendingError
        case Eligibility(SubmissionBlocker.REAPPLICATION_TOO_EARLY, date() as opens_on):
            raise ReapplicationTooEarlyError(f"You can apply again from {format_date(opens_on)}.")
        case Eligibility(SubmissionBlocker.RENEWAL_TOO_EARLY, date() as opens_on):
            raise RenewalTooEarlyError(f"Your venue is already verified. You can renew from {format_date(opens_on)}.")
        case Eligibility(SubmissionBlocker.VENUE_UNPUBLISHED):
            raise UnpublishedApplicantError
