from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.settings import Settings
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.schemas import PhotoUrls, build_photo_urls
from fernfork.media.service import attach_photos, delete_photos
from fernfork.venues.models import Venue, VenuePhoto

MAX_PHOTOS_PER_VENUE = 12


async def list_venue_photos(session: AsyncSession, venue_id: UUID) -> list[PhotoUrls]:
    statement = select(Photo.id, Photo.blurhash).join(VenuePhoto).filter_by(venue_id=venue_id)
    rows = await session.execute(statement.order_by(VenuePhoto.sort_order))
    return [build_photo_urls(photo_id, blurhash, PhotoPurpose.VENUE) for photo_id, blurhash in rows]


async def list_venue_photo_ids(session: AsyncSession, venue_id: UUID) -> list[UUID]:
    return [photo.id for photo in await list_venue_photos(session, venue_id)]


async def replace_venue_photos(
    session: AsyncSession, settings: Settings, venue: Venue, photo_ids: list[UUID], editor_id: UUID
) -> None:
    """Make `photo_ids` the venue's photos, with the first as its cover, and delete those that are left out."""
    current_ids = await list_venue_photo_ids(session, venue.id)
    photos = await attach_photos(
        session, photo_ids, purpose=PhotoPurpose.VENUE, user_id=editor_id, current_ids=current_ids
    )
    await session.execute(delete(VenuePhoto).filter_by(venue_id=venue.id))
    session.add_all(
        VenuePhoto(venue_id=venue.id, photo_id=photo_id, sort_order=index) for index, photo_id in enumerate(photo_ids)
    )
    venue.cover_photo_id = photos[0].id if photos else None
    venue.cover_blurhash = photos[0].blurhash if photos else None
    await delete_photos(session, settings, set(current_ids) - set(photo_ids))
