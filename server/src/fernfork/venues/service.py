from datetime import datetime
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.geocoding.service import get_postcode
from fernfork.venues.enums import VenueStatus
from fernfork.venues.models import Venue
from fernfork.venues.publication import check_publishable
from fernfork.venues.schemas import VenueChanges


async def update_venue(session: AsyncSession, venue: Venue, changes: VenueChanges, now: datetime) -> None:
    """Apply the fields that are set on `changes`. The caller holds the venue's lock."""
    column_values = await compute_changed_columns(session, venue, changes)
    for column_name, value in column_values.items():
        setattr(venue, column_name, value)
    if column_values:
        record_edit(venue, now)


def record_edit(venue: Venue, now: datetime) -> None:
    """Increment the version, or refuse an edit that left a published venue incomplete."""
    if venue.status is VenueStatus.PUBLISHED:
        check_publishable(venue)
    venue.version += 1
    venue.updated_at = now


async def compute_changed_columns(session: AsyncSession, venue: Venue, changes: VenueChanges) -> dict[str, Any]:
    values = changes.model_dump(include=changes.model_fields_set & set(VenueChanges.model_fields), by_alias=False)
    # An unchanged postcode is not looked up, so the venue stays editable if it leaves the directory.
    if "postcode" in values and changes.postcode != venue.postcode:
        values |= await geocode_postcode(session, changes.postcode)
    return {name: value for name, value in values.items() if value != getattr(venue, name)}


async def geocode_postcode(session: AsyncSession, text: str | None) -> dict[str, Any]:
    if text is None:
        return {"postcode": None, "lat": None, "lng": None}
    postcode = await get_postcode(session, text)
    return {"postcode": postcode.label, "lat": postcode.lat, "lng": postcode.lng}
