from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import select

from fernfork.auth.dependencies import CurrentUser
from fernfork.core.dependencies import DatabaseSession
from fernfork.core.errors import ForbiddenError
from fernfork.venues.enums import MemberRole
from fernfork.venues.errors import VenueNotFoundError
from fernfork.venues.locks import lock_venue
from fernfork.venues.models import Venue, VenueMember

VenueId = Annotated[UUID, Path(alias="venueId")]


@dataclass(frozen=True)
class VenueAccess:
    venue: Venue
    member: VenueMember


async def require_member(user: CurrentUser, venue_id: VenueId, session: DatabaseSession) -> VenueAccess:
    """A non-member gets 404, which does not reveal whether a draft exists."""
    statement = select(Venue, VenueMember).join(VenueMember).filter_by(venue_id=venue_id, user_id=user.id)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise VenueNotFoundError
    return VenueAccess(*row)


MemberAccess = Annotated[VenueAccess, Depends(require_member)]


async def require_owner(access: MemberAccess) -> VenueAccess:
    if access.member.role is not MemberRole.OWNER:
        raise ForbiddenError("Only an owner of this venue can do this.")
    return access


OwnerAccess = Annotated[VenueAccess, Depends(require_owner)]


async def require_locked_member(access: MemberAccess, user: CurrentUser, session: DatabaseSession) -> VenueAccess:
    """Lock the venue, then check the membership again, since it can end while the request waits for the lock."""
    await lock_venue(session, access.venue.id)
    return await require_member(user, access.venue.id, session)


LockedMemberAccess = Annotated[VenueAccess, Depends(require_locked_member)]


async def require_locked_owner(access: LockedMemberAccess) -> VenueAccess:
    return await require_owner(access)


LockedOwnerAccess = Annotated[VenueAccess, Depends(require_locked_owner)]
