"""A user's profile photo is their one attached photo with the profile purpose."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.database import acquire_transaction_lock
from fernfork.core.settings import Settings
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.service import attach_photos, delete_photos


async def find_profile_photo(session: AsyncSession, user_id: UUID) -> Photo | None:
    statement = select(Photo).filter_by(uploader_id=user_id, purpose=PhotoPurpose.PROFILE, is_attached=True)
    return await session.scalar(statement)


async def set_profile_photo(session: AsyncSession, settings: Settings, user_id: UUID, photo_id: UUID | None) -> None:
    """Replace the profile photo, or remove it when `photo_id` is None."""
    await acquire_transaction_lock(session, f"profile_photo:{user_id}")
    current_photo = await find_profile_photo(session, user_id)
    if current_photo is not None:
        if current_photo.id == photo_id:
            return
        await delete_photos(session, settings, [current_photo.id])
    if photo_id is not None:
        await attach_photos(session, [photo_id], purpose=PhotoPurpose.PROFILE, user_id=user_id, field="photoId")
