from datetime import date, datetime
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Row

from fernfork.core.schemas import Schema
from fernfork.media.models import PhotoPurpose
from fernfork.media.schemas import PhotoUrls, build_photo_urls
from fernfork.venues.badge import is_verified
from fernfork.venues.enums import VenueType
from fernfork.venues.models import Venue
from fernfork.venues.opening_hours import OpeningStatus, compute_opening_status

SUMMARY_COLUMNS = (
    Venue.id,
    Venue.name,
    Venue.type,
    Venue.lat,
    Venue.lng,
    Venue.rating,
    Venue.verified_until,
    Venue.opening_boundaries,
    Venue.cover_photo_id,
    Venue.cover_blurhash,
    Venue.is_available,
)


class VenueSummary(Schema):
    id: UUID
    name: str
    type: VenueType
    lat: float | None
    lng: float | None
    rating: float | None = Field(description="Null unless the venue is verified now")
    verified_until: date | None = Field(description="Null unless the venue is verified now")
    opening_status: OpeningStatus
    cover_photo: PhotoUrls | None
    is_available: bool


def build_venue_summary(venue: Venue | Row[*tuple[Any, ...]], now: datetime) -> VenueSummary:
    """`venue` is the entity or a row of `SUMMARY_COLUMNS`."""
    return VenueSummary(**collect_summary_fields(venue, now))


def collect_summary_fields(venue: Venue | Row[*tuple[Any, ...]], now: datetime) -> dict[str, Any]:
    """Return the fields of `VenueSummary`, for the constructor of a schema that extends it."""
    has_badge = is_verified(venue.verified_until, now)
    cover_photo = None
    if venue.cover_photo_id and venue.cover_blurhash:
        cover_photo = build_photo_urls(venue.cover_photo_id, venue.cover_blurhash, PhotoPurpose.VENUE)
    return {
        "id": venue.id,
        "name": venue.name,
        "type": venue.type,
        "lat": venue.lat,
        "lng": venue.lng,
        "rating": venue.rating if has_badge else None,
        "verified_until": venue.verified_until if has_badge else None,
        "opening_status": compute_opening_status(venue.opening_boundaries, now),
        "cover_photo": cover_photo,
        "is_available": venue.is_available,
    }
