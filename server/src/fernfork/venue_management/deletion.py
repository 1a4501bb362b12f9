from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.settings import Settings
from fernfork.loyalty.models import StampCardTemplate
from fernfork.media.service import delete_photos
from fernfork.menus.models import Menu
from fernfork.reports.service import delete_moderation_records
from fernfork.social.models import SocialLink
from fernfork.venues.enums import VenueStatus
from fernfork.venues.models import Venue, VenueMember
from fernfork.venues.photos import list_venue_photo_ids
from fernfork.venues.team import publish_team_change


async def erase_venue(session: AsyncSession, settings: Settings, venue: Venue, now: datetime) -> None:
    """Delete all but the ID, name and type, which diners' favourites and stamp cards still show."""
    await publish_team_change(session, venue.id)
    await delete_moderation_records(session, settings, venue)
    await delete_photos(session, settings, await list_venue_photo_ids(session, venue.id))
    # Dishes, invites and Page tokens follow by cascade.
    for model in (Menu, SocialLink, StampCardTemplate, VenueMember):
        await session.execute(delete(model).filter_by(venue_id=venue.id))
    clear_profile(venue)
    venue.reviewer_hidden_at = venue.reviewer_hidden_reason = None
    venue.status = VenueStatus.HIDDEN
    venue.deleted_at = venue.updated_at = now


def clear_profile(venue: Venue) -> None:
    venue.description = ""
    venue.phone = venue.website = venue.feature_note = None
    venue.address_line = venue.postcode = None
    venue.lat = venue.lng = None
    venue.cover_photo_id = venue.cover_blurhash = None
    venue.features = []
    venue.hours = []
