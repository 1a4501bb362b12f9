import secrets

from fernfork.media.models import Photo, PhotoPurpose
from fernfork.users.models import User
from fernfork.venues.enums import MemberRole, VenueStatus
from fernfork.venues.models import Venue, VenueMember, VenuePhoto
from tests.fakes import START_TIME

SW1A_1AA = {"lat": 51.501009, "lng": -0.141588}


async def save_row(session, row):
    session.add(row)
    await session.commit()
    return row


async def create_user(session, **values):
    defaults = {"email": f"{secrets.token_hex(4)}@example.org", "display_name": "Sam", "created_at": START_TIME}
    return await save_row(session, User(**(defaults | values)))


async def create_photo(session, uploader=None, **values):
    """Create the row of an unattached venue photo, without files."""
    defaults = {
        "purpose": PhotoPurpose.VENUE,
        "uploader_id": uploader.id if uploader else None,
        "blurhash": "L00000fQfQfQfQfQfQfQfQfQfQfQ",
        "created_at": START_TIME,
    }
    return await save_row(session, Photo(**(defaults | values)))


async def add_member(session, venue, user, role=MemberRole.OWNER):
    return await save_row(session, VenueMember(venue_id=venue.id, user_id=user.id, role=role, created_at=START_TIME))


async def create_venue(session, owner=None, photo_count=1, **values):
    """Create a published venue at SW1A 1AA."""
    photos = [await create_photo(session, is_attached=True) for _ in range(photo_count)]
    defaults = {
        "name": "The Fern",
        "address_line": "1 The Mall",
        "postcode": "SW1A 1AA",
        **SW1A_1AA,
        "status": VenueStatus.PUBLISHED,
        "cover_photo_id": photos[0].id if photos else None,
        "cover_blurhash": photos[0].blurhash if photos else None,
        "created_at": START_TIME,
        "updated_at": START_TIME,
    }
    venue = await save_row(session, Venue(**(defaults | values)))
    for index, photo in enumerate(photos):
        await save_row(session, VenuePhoto(venue_id=venue.id, photo_id=photo.id, sort_order=index))
    if owner:
        await add_member(session, venue, owner)
    return venue
