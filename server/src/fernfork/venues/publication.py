from datetime import datetime

from fernfork.venues.enums import VenueStatus
from fernfork.venues.errors import VenueIncompleteError, VenueNotPublishedError
from fernfork.venues.models import Venue


def list_missing_fields(venue: Venue) -> dict[str, str]:
    """Return a message for each field that a published venue needs and `venue` lacks."""
    requirements = [
        ("photoIds", venue.cover_photo_id, "A published venue needs at least one photo."),
        ("addressLine", venue.address_line, "A published venue needs a street address."),
        ("postcode", venue.postcode, "A published venue needs a full postcode."),
    ]
    return {field: message for field, value, message in requirements if not value}


def check_publishable(venue: Venue) -> None:
    if missing_fields := list_missing_fields(venue):
        first_message = next(iter(missing_fields.values()))
        raise VenueIncompleteError(first_message, field_errors=missing_fields)


def mark_published(venue: Venue, now: datetime) -> None:
    """Publish a draft or restore a hidden venue. A reviewer's hide is a separate flag, which this leaves set."""
    check_publishable(venue)
    venue.status = VenueStatus.PUBLISHED
    venue.updated_at = now


def mark_hidden(venue: Venue, now: datetime) -> None:
    if venue.status is VenueStatus.DRAFT:
        raise VenueNotPublishedError
    venue.status = VenueStatus.HIDDEN
    venue.updated_at = now
