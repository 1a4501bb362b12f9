from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.schemas import Schema
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.schemas import get_photo_urls


class ExportedPhoto(Schema):
    purpose: PhotoPurpose
    url: str
    uploaded_at: datetime


async def export_user_data(session: AsyncSession, user_id: UUID) -> list[ExportedPhoto]:
    photos = await session.scalars(select(Photo).filter_by(uploader_id=user_id).order_by(Photo.created_at))
    return [
        ExportedPhoto(purpose=photo.purpose, url=get_photo_urls(photo).url, uploaded_at=photo.created_at)
        for photo in photos
    ]
