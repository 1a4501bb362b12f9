"""What a reviewer does: open, approve, reject and revoke. The lock on the venue makes the first decision win."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.users.models import User
from fernfork.venues.badge import is_verified
from fernfork.venues.enums import SustainabilityCategory, VerificationState
from fernfork.venues.locks import lock_venue
from fernfork.venues.models import Venue
from fernfork.verification.applications import clear_badge
from fernfork.verification.eligibility import load_history
from fernfork.verification.errors import (
    ApplicationDecidedError,
    ApplicationNotFoundError,
    ApplicationNotOpenedError,
    CommentMissingError,
    ScoreMissingError,
    VenueNotVerifiedError,
)
from fernfork.verification.impartiality import check_impartiality
from fernfork.verification.models import ApplicationDecision, VerificationApplication, VerificationRevocation
from fernfork.verification.notifications import (
    build_approval_mail,
    build_rejection_mail,
    build_revocation_mail,
    mail_owners,
    publish_verification_change,
)
from fernfork.verification.periods import compute_verified_until
from fernfork.verification.rating import compute_rating
from fernfork.verification.schemas import DecisionRequest


async def lock_application(
    session: AsyncSession, reviewer: User, application_id: UUID
) -> tuple[VerificationApplication, Venue]:
    is_requested = (VerificationApplication.id == application_id) & VerificationApplication.submitted_at.is_not(None)
    venue_id = await session.scalar(select(VerificationApplication.venue_id).where(is_requested))
    if venue_id is None:
        raise ApplicationNotFoundError
    venue = await lock_venue(session, venue_id)
    await check_impartiality(session, reviewer, venue)
    # Read after the lock: the transaction that held it may have decided or deleted the application.
    application = await session.get(VerificationApplication, application_id)
    if application is None:
        raise ApplicationNotFoundError
    return application, venue


async def start_review(
    session: AsyncSession, application: VerificationApplication, venue: Venue, now: datetime
) -> None:
    if application.decision is ApplicationDecision.PENDING and application.opened_at is None:
        application.opened_at = now
        venue.stored_verification_state = VerificationState.UNDER_REVIEW
        await publish_verification_change(session, venue)


async def record_decision(
    session: AsyncSession,
    application: VerificationApplication,
    venue: Venue,
    reviewer: User,
    request: DecisionRequest,
    now: datetime,
) -> None:
    check_decision(application, request)
    application.decision = ApplicationDecision(request.decision)
    application.decided_at = now
    application.reviewer_id = reviewer.id
    application.comment = request.comment or None
    application.scores = {category.value: score for category, score in request.scores.items()}
    if application.decision is ApplicationDecision.APPROVED:
        rating = compute_rating(application.scores)
        verified_until = compute_verified_until(venue.verified_until, now)
        application.rating = venue.rating = rating
        application.verified_until = venue.verified_until = verified_until
        venue.category_scores = application.scores
        venue.stored_verification_state = VerificationState.VERIFIED
        mail = build_approval_mail(venue, rating, verified_until, application.comment)
    else:
        # A rejected renewal leaves the current term, which then expires like any other.
        has_badge = is_verified(venue.verified_until, now)
        venue.stored_verification_state = VerificationState.VERIFIED if has_badge else VerificationState.REJECTED
        mail = build_rejection_mail(venue, request.comment, now)
    await mail_owners(session, venue, mail, now)
    await publish_verification_change(session, venue)


def check_decision(application: VerificationApplication, request: DecisionRequest) -> None:
    if application.decision is not ApplicationDecision.PENDING:
        raise ApplicationDecidedError
    if application.opened_at is None:
        raise ApplicationNotOpenedError
    unscored_categories = [category for category in SustainabilityCategory if category not in request.scores]
    if request.decision == "approved" and unscored_categories:
        raise ScoreMissingError(field_errors={f"scores.{key}": "Choose a score." for key in unscored_categories})
    if request.decision == "rejected" and not request.comment:
        raise CommentMissingError.for_field("comment")


async def revoke_verification(session: AsyncSession, venue: Venue, reviewer: User, reason: str, now: datetime) -> None:
    """The caller holds the lock on `venue`. A pending renewal is rejected too, so it cannot bypass the 30 days."""
    if not is_verified(venue.verified_until, now):
        raise VenueNotVerifiedError
    renewal = (await load_history(session, venue)).pending_application
    if renewal:
        renewal.decision = ApplicationDecision.REJECTED
        renewal.decided_at = now
        renewal.reviewer_id = reviewer.id
        renewal.comment = reason
    session.add(VerificationRevocation(venue_id=venue.id, reviewer_id=reviewer.id, reason=reason, revoked_at=now))
    clear_badge(venue, VerificationState.REJECTED)
    await mail_owners(session, venue, build_revocation_mail(venue, reason, now), now)
    await publish_verification_change(session, venue)
