"""The responses that owners and reviewers read."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.schemas import Page
from fernfork.users.models import User
from fernfork.venues.badge import get_verification_state, is_verified
from fernfork.venues.models import Venue
from fernfork.venues.summary import build_venue_summary
from fernfork.verification.eligibility import compute_eligibility, load_history
from fernfork.verification.evidence import load_categories
from fernfork.verification.impartiality import build_impartiality_filter
from fernfork.verification.models import (
    ApplicationDecision,
    EvidencePhoto,
    VerificationApplication,
    VerificationRevocation,
)
from fernfork.verification.pagination import load_queue_page
from fernfork.verification.rating import list_weakest_categories
from fernfork.verification.schemas import (
    ApplicantVenue,
    ApplicationDraft,
    ApplicationQueueQuery,
    ApplicationReview,
    PreviousDecision,
    QueuedApplication,
    RevocationDetail,
    SubmittedApplication,
    VenueVerification,
)


async def load_venue_verification(session: AsyncSession, venue: Venue, now: datetime) -> VenueVerification:
    history = await load_history(session, venue)
    eligibility = compute_eligibility(venue, history, now)
    has_badge = is_verified(venue.verified_until, now)
    return VenueVerification(
        venue_name=venue.name,
        state=get_verification_state(venue, now),
        rating=venue.rating if has_badge else None,
        verified_until=venue.verified_until if has_badge else None,
        expired_on=None if has_badge else venue.verified_until,
        submission_blocker=eligibility.blocker,
        submission_opens_on=eligibility.opens_on,
        application=await load_submitted_application(session, history.application) if history.application else None,
        revocation=RevocationDetail.model_validate(history.revocation) if history.revocation else None,
        draft=await load_draft(session, venue),
    )


async def load_draft(session: AsyncSession, venue: Venue) -> ApplicationDraft | None:
    draft = await session.scalar(select(VerificationApplication).filter_by(venue_id=venue.id, submitted_at=None))
    if draft is None:
        return None
    return ApplicationDraft(version=draft.draft_version, categories=await load_categories(session, draft))


async def load_submitted_application(
    session: AsyncSession, application: VerificationApplication
) -> SubmittedApplication:
    return SubmittedApplication(
        id=application.id,
        categories=await load_categories(session, application),
        submitted_at=application.submitted_at,
        opened_at=application.opened_at,
        decision=application.decision,
        decided_at=application.decided_at,
        comment=application.comment,
        weakest_categories=list_weakest_categories(application.scores),
    )


async def load_application_queue(
    session: AsyncSession, reviewer: User, query: ApplicationQueueQuery, now: datetime
) -> Page[QueuedApplication]:
    photo_count = select(func.count()).where(EvidencePhoto.application_id == VerificationApplication.id)
    statement = (
        select(VerificationApplication, Venue, photo_count.scalar_subquery())
        .join(Venue)
        .where(VerificationApplication.decision == ApplicationDecision.PENDING, build_impartiality_filter(reviewer))
    )
    if query.state == "submitted":
        statement = statement.where(VerificationApplication.opened_at.is_(None))
    elif query.state == "under_review":
        statement = statement.where(VerificationApplication.opened_at.is_not(None))

    def build_item(application: VerificationApplication, venue: Venue, photo_count: int) -> QueuedApplication:
        return QueuedApplication(
            id=application.id,
            venue=build_venue_summary(venue, now),
            postcode=venue.postcode,
            state="under_review" if application.opened_at else "submitted",
            submitted_at=application.submitted_at,
            photo_count=photo_count,
        )

    sort_columns = (VerificationApplication.submitted_at, VerificationApplication.id)
    return await load_queue_page(session, statement, sort_columns, query, build_item)


async def load_application_review(
    session: AsyncSession, application: VerificationApplication, venue: Venue, now: datetime
) -> ApplicationReview:
    return ApplicationReview(
        application=await load_submitted_application(session, application),
        venue=ApplicantVenue(
            **dict(build_venue_summary(venue, now)),
            address_line=venue.address_line,
            postcode=venue.postcode,
            features=venue.features,
            feature_note=venue.feature_note,
        ),
        previous_decision=await find_previous_decision(session, application),
    )


async def find_previous_decision(
    session: AsyncSession, application: VerificationApplication
) -> PreviousDecision | None:
    """Return the venue's last approval, rejection or revocation before `application` was submitted."""
    revocations = await session.scalars(
        select(VerificationRevocation).where(
            VerificationRevocation.venue_id == application.venue_id,
            VerificationRevocation.revoked_at < application.submitted_at,
        )
    )
    earlier_applications = await session.scalars(
        select(VerificationApplication).where(
            VerificationApplication.venue_id == application.venue_id,
            VerificationApplication.submitted_at < application.submitted_at,
        )
    )
    # Revocations come first, so that one wins the tie with the renewal that it rejected.
    decisions = [
        PreviousDecision(decision="revoked", decided_at=revocation.revoked_at, comment=revocation.reason, rating=None)
        for revocation in revocations
    ] + [PreviousDecision.model_validate(earlier_application) for earlier_application in earlier_applications]
    return max(decisions, key=lambda decision: decision.decided_at, default=None)
