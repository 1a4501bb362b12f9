from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.request_ids import derive_row_id
from fernfork.core.settings import Settings
from fernfork.reports.identity_changes import report_identity_change
from fernfork.venue_management.schemas import OwnerVenueChanges, VenueCreateRequest, VenueUpdateRequest
from fernfork.venues.dependencies import VenueAccess
from fernfork.venues.enums import MemberRole
from fernfork.venues.errors import VenueEditConflictError
from fernfork.venues.locks import lock_user_memberships, lock_venue
from fernfork.venues.membership import find_member
from fernfork.venues.models import Venue
from fernfork.venues.photos import list_venue_photo_ids, replace_venue_photos
from fernfork.venues.service import compute_changed_columns, record_edit, update_venue
from fernfork.venues.team import add_member


async def create_draft(
    session: AsyncSession, settings: Settings, user_id: UUID, request: VenueCreateRequest, now: datetime
) -> Venue:
    venue_id = derive_row_id(user_id, request.request_id)
    await lock_user_memberships(session, user_id)
    if await session.get(Venue, venue_id):
        access = await lock_owned_venue(session, venue_id, user_id)
    else:
        venue = Venue(id=venue_id, name=request.name, created_at=now, updated_at=now)
        session.add(venue)
        await session.flush()
        access = VenueAccess(venue, await add_member(session, venue_id, user_id, MemberRole.OWNER, now))
    await apply_changes(session, settings, access, request, now)
    return access.venue


async def lock_owned_venue(session: AsyncSession, venue_id: UUID, user_id: UUID) -> VenueAccess:
    venue = await lock_venue(session, venue_id)
    member = await find_member(session, venue_id, user_id)
    if member is None or member.role is not MemberRole.OWNER:
        raise VenueEditConflictError
    return VenueAccess(venue, member)


async def save_owner_changes(
    session: AsyncSession, settings: Settings, access: VenueAccess, request: VenueUpdateRequest, now: datetime
) -> None:
    """A save that changes nothing succeeds with any version, so a retry after a lost response is no conflict."""
    venue = access.venue
    if request.version != venue.version and (
        await has_photo_changes(session, venue, request) or await compute_changed_columns(session, venue, request)
    ):
        raise VenueEditConflictError
    await apply_changes(session, settings, access, request, now)


async def has_photo_changes(session: AsyncSession, venue: Venue, changes: OwnerVenueChanges) -> bool:
    return changes.photo_ids is not None and changes.photo_ids != await list_venue_photo_ids(session, venue.id)


async def apply_changes(
    session: AsyncSession, settings: Settings, access: VenueAccess, changes: OwnerVenueChanges, now: datetime
) -> None:
    venue = access.venue
    previous_name, previous_postcode = venue.name, venue.postcode
    await update_venue(session, venue, changes, now)
    if await has_photo_changes(session, venue, changes):
        await replace_venue_photos(session, settings, venue, changes.photo_ids or [], access.member.user_id)
        record_edit(venue, now)
    await report_identity_change(session, venue, previous_name, previous_postcode, now)
