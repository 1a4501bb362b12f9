"""The life of a photo: stored unattached, attached to one venue, profile or application, then deleted."""

import asyncio
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.runtime import run_after_commit
from fernfork.core.settings import Settings
from fernfork.media.encoding import EncodedPhoto
from fernfork.media.errors import PhotoNotAttachableError
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.storage import get_photo_directory, remove_photo_directories, write_photo_files


async def store_photo(
    session: AsyncSession,
    settings: Settings,
    encoded_photo: EncodedPhoto,
    *,
    purpose: PhotoPurpose,
    uploader_id: UUID | None,
    now: datetime,
) -> Photo:
    """Write the files before the row, so that a committed row always has its files."""
    photo = Photo(
        id=uuid4(),
        purpose=purpose,
        uploader_id=uploader_id,
        blurhash=encoded_photo.blurhash,
        is_attached=False,
        created_at=now,
    )
    photo_directory = get_photo_directory(settings.media_directory, photo)
    await asyncio.to_thread(write_photo_files, photo_directory, encoded_photo.files)
    session.add(photo)
    await session.flush()
    return photo


async def attach_photos(
    session: AsyncSession,
    photo_ids: Sequence[UUID],
    *,
    purpose: PhotoPurpose,
    user_id: UUID,
    current_ids: Collection[UUID] = (),
    field: str = "photoIds",
) -> list[Photo]:
    """Mark `photo_ids` as attached and return their rows in the same order.

    Each must be in `current_ids`, which the target already has, or be an unattached upload of `user_id` for
    `purpose`. Any other is refused, with the message on `field`. The row lock keeps a photo from going to two targets.
    """
    if len(set(photo_ids)) < len(photo_ids):
        raise PhotoNotAttachableError.for_field(field, "The same photo is listed twice. Remove one.")
    statement = select(Photo).where(Photo.id.in_(photo_ids), Photo.purpose == purpose).order_by(Photo.id)
    photos = await session.scalars(statement.with_for_update().execution_options(populate_existing=True))
    attachable_photos = {
        photo.id: photo
        for photo in photos
        if photo.id in current_ids or (photo.uploader_id == user_id and not photo.is_attached)
    }
    if len(attachable_photos) < len(photo_ids):
        raise PhotoNotAttachableError.for_field(field)
    for photo in attachable_photos.values():
        photo.is_attached = True
    return [attachable_photos[photo_id] for photo_id in photo_ids]


async def delete_photos(session: AsyncSession, settings: Settings, photo_ids: Collection[UUID]) -> None:
    await delete_photos_where(session, settings, Photo.id.in_(photo_ids))


async def delete_personal_photos(session: AsyncSession, settings: Settings, user_id: UUID) -> None:
    """Delete the user's profile photo and unattached uploads. The rest belong to a venue or an application."""
    is_personal = (Photo.purpose == PhotoPurpose.PROFILE) | ~Photo.is_attached
    await delete_photos_where(session, settings, (Photo.uploader_id == user_id) & is_personal)


async def delete_photos_where(session: AsyncSession, settings: Settings, condition: ColumnElement[bool]) -> None:
    """Delete the rows now and their files after the commit."""
    photos = await session.scalars(delete(Photo).where(condition).returning(Photo))
    directories = [get_photo_directory(settings.media_directory, photo) for photo in photos]
    run_after_commit(session, lambda _adapters: asyncio.to_thread(remove_photo_directories, directories))
