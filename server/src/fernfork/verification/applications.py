"""What a venue's owners do: save a draft and submit it. Every caller holds the lock on the venue."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.settings import Settings
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.service import attach_photos, delete_photos, delete_photos_where
from fernfork.users.models import User
from fernfork.venues.enums import SustainabilityCategory, VerificationState
from fernfork.venues.models import Venue
from fernfork.verification.eligibility import check_eligibility, compute_eligibility, load_history
from fernfork.verification.errors import ApplicationPendingError, DraftChangedError, NoteMissingError
from fernfork.verification.evidence import list_evidence_photo_ids, load_categories
from fernfork.verification.models import (
    ApplicationDecision,
    EvidencePhoto,
    ExpiryReminder,
    VerificationApplication,
    VerificationRevocation,
)
from fernfork.verification.notifications import publish_verification_change
from fernfork.verification.schemas import ApplicationRequest


async def find_undecided_application(session: AsyncSession, venue: Venue) -> VerificationApplication | None:
    """Return the venue's draft or its pending application. It never has both."""
    return await session.scalar(select(VerificationApplication).filter_by(venue_id=venue.id, decided_at=None))


async def save_draft(
    session: AsyncSession, settings: Settings, venue: Venue, owner: User, request: ApplicationRequest
) -> VerificationApplication:
    """A save that changes nothing succeeds with any version, so a retry after a lost response is no conflict."""
    draft = await find_undecided_application(session, venue)
    if draft is None:
        draft = VerificationApplication(venue_id=venue.id)
        session.add(draft)
        await session.flush()
    elif draft.decision is ApplicationDecision.PENDING:
        raise ApplicationPendingError
    elif draft.draft_version != request.draft_version and await has_draft_changes(session, draft, request):
        raise DraftChangedError
    draft.draft_version += 1
    draft.author_id = owner.id
    draft.notes = {category.key: category.note for category in request.categories}
    await replace_evidence_photos(session, settings, draft, owner, request)
    return draft


async def has_draft_changes(session: AsyncSession, draft: VerificationApplication, request: ApplicationRequest) -> bool:
    stored_evidence = {
        category.key: (category.note, [photo.id for photo in category.photos])
        for category in await load_categories(session, draft)
        if category.note or category.photos
    }
    requested_evidence = {
        category.key: (category.note, category.photo_ids)
        for category in request.categories
        if category.note or category.photo_ids
    }
    return requested_evidence != stored_evidence


async def replace_evidence_photos(
    session: AsyncSession, settings: Settings, draft: VerificationApplication, owner: User, request: ApplicationRequest
) -> None:
    current_ids = await list_evidence_photo_ids(session, draft.id)
    await session.execute(delete(EvidencePhoto).filter_by(application_id=draft.id))
    for category_index, category in enumerate(request.categories):
        await attach_photos(
            session,
            category.photo_ids,
            purpose=PhotoPurpose.EVIDENCE,
            user_id=owner.id,
            current_ids=current_ids,
            field=f"categories.{category_index}.photoIds",
        )
        session.add_all(
            EvidencePhoto(photo_id=photo_id, application_id=draft.id, category=category.key, sort_order=index)
            for index, photo_id in enumerate(category.photo_ids)
        )
    requested_ids = {photo_id for category in request.categories for photo_id in category.photo_ids}
    await delete_photos(session, settings, current_ids - requested_ids)


async def submit_application(
    session: AsyncSession, settings: Settings, venue: Venue, owner: User, request: ApplicationRequest, now: datetime
) -> None:
    check_eligibility(compute_eligibility(venue, await load_history(session, venue), now))
    check_notes(request)
    application = await save_draft(session, settings, venue, owner, request)
    application.submitted_at = now
    application.decision = ApplicationDecision.PENDING
    venue.stored_verification_state = VerificationState.SUBMITTED
    await publish_verification_change(session, venue)


def check_notes(request: ApplicationRequest) -> None:
    field_errors = {
        f"categories.{index}.note": "Add a note for this category."
        for index, category in enumerate(request.categories)
        if not category.note
    }
    if field_errors or len(request.categories) < len(SustainabilityCategory):
        raise NoteMissingError(field_errors=field_errors)


def clear_badge(venue: Venue, state: VerificationState) -> None:
    venue.stored_verification_state = state
    venue.verified_until = None
    venue.rating = None
    venue.category_scores = None


async def delete_verification_records(session: AsyncSession, settings: Settings, venue: Venue) -> None:
    photo_ids = select(EvidencePhoto.photo_id).join(VerificationApplication).filter_by(venue_id=venue.id)
    await delete_photos_where(session, settings, Photo.id.in_(photo_ids))
    for model in (VerificationApplication, VerificationRevocation, ExpiryReminder):
        await session.execute(delete(model).filter_by(venue_id=venue.id))
    clear_badge(venue, VerificationState.NONE)
