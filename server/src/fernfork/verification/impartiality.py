"""A reviewer cannot assess or moderate a venue of which they are a member."""

from sqlalchemy import ColumnElement, exists
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.users.models import User
from fernfork.venues.membership import find_member
from fernfork.venues.models import Venue, VenueMember
from fernfork.verification.errors import ConflictOfInterestError


async def check_impartiality(session: AsyncSession, reviewer: User, venue: Venue) -> None:
    if await find_member(session, venue.id, reviewer.id):
        raise ConflictOfInterestError


def build_impartiality_filter(reviewer: User) -> ColumnElement[bool]:
    """For a statement that selects from `Venue`."""
    return ~exists().where(VenueMember.venue_id == Venue.id, VenueMember.user_id == reviewer.id)
