"""The badge, the rating and the expired state derive from `verified_until` on every read, so they need no job."""

from datetime import date, datetime

from fernfork.core.clock import get_london_date
from fernfork.venues.enums import VerificationState
from fernfork.venues.models import Venue


def is_verified(verified_until: date | None, now: datetime) -> bool:
    """`verified_until` is inclusive, in London time."""
    return verified_until is not None and verified_until >= get_london_date(now)


def get_verification_state(venue: Venue, now: datetime) -> VerificationState:
    if is_verified(venue.verified_until, now):
        return VerificationState.VERIFIED
    if venue.stored_verification_state is VerificationState.VERIFIED:
        return VerificationState.EXPIRED
    return venue.stored_verification_state
