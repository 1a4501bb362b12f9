from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.media.models import Photo
from fernfork.media.schemas import get_photo_urls
from fernfork.users.models import User
from fernfork.venues.enums import MemberRole, SustainabilityCategory
from fernfork.venues.membership import find_member
from fernfork.verification.models import EvidencePhoto, VerificationApplication
from fernfork.verification.schemas import CategoryEvidence


async def can_read_evidence_photo(session: AsyncSession, user: User, photo: Photo) -> bool:
    """Before it is attached, only its uploader can. Then the owners can, and after submission impartial reviewers."""
    application = await session.scalar(select(VerificationApplication).join(EvidencePhoto).filter_by(photo_id=photo.id))
    if application is None:
        return not photo.is_attached and photo.uploader_id == user.id
    member = await find_member(session, application.venue_id, user.id)
    if member:
        return member.role is MemberRole.OWNER
    return user.is_reviewer and application.submitted_at is not None


async def list_evidence_photo_ids(session: AsyncSession, application_id: UUID) -> set[UUID]:
    return set(await session.scalars(select(EvidencePhoto.photo_id).filter_by(application_id=application_id)))


async def load_categories(session: AsyncSession, application: VerificationApplication) -> list[CategoryEvidence]:
    statement = (
        select(EvidencePhoto.category, Photo)
        .join(Photo)
        .where(EvidencePhoto.application_id == application.id)
        .order_by(EvidencePhoto.sort_order)
    )
    rows = (await session.execute(statement)).all()
    return [
        CategoryEvidence(
            key=key,
            note=application.notes.get(key, ""),
            photos=[get_photo_urls(photo) for category, photo in rows if category is key],
            score=application.scores.get(key),
        )
        for key in SustainabilityCategory
    ]
