"""Changes of membership. The caller holds the venue's lock, so that no race leaves a venue without an owner."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fernfork.core.errors import LimitReachedError
from fernfork.events.publishing import LiveEvent
from fernfork.venues.enums import MemberRole
from fernfork.venues.errors import LastOwnerError
from fernfork.venues.locks import lock_user_memberships
from fernfork.venues.membership import list_owners, publish_to_members
from fernfork.venues.models import Venue, VenueMember

MAX_MEMBERS_PER_VENUE = 50
MAX_VENUES_PER_OWNER = 100


async def publish_team_change(session: AsyncSession, venue_id: UUID) -> None:
    await publish_to_members(session, venue_id, LiveEvent(type="team_changed", venue_id=venue_id))


async def check_member_limit(session: AsyncSession, venue_id: UUID) -> None:
    statement = select(func.count()).where(VenueMember.venue_id == venue_id)
    if (await session.execute(statement)).scalar_one() >= MAX_MEMBERS_PER_VENUE:
        raise LimitReachedError(f"A venue can have up to {MAX_MEMBERS_PER_VENUE} people on its team.")


async def check_owned_venue_limit(session: AsyncSession, user_id: UUID) -> None:
    statement = select(func.count()).where(VenueMember.user_id == user_id, VenueMember.role == MemberRole.OWNER)
    if (await session.execute(statement)).scalar_one() >= MAX_VENUES_PER_OWNER:
        raise LimitReachedError(f"You can own up to {MAX_VENUES_PER_OWNER} venues.")


async def add_member(
    session: AsyncSession, venue_id: UUID, user_id: UUID, role: MemberRole, now: datetime
) -> VenueMember:
    """The caller also holds `lock_user_memberships`."""
    await check_member_limit(session, venue_id)
    if role is MemberRole.OWNER:
        await check_owned_venue_limit(session, user_id)
    member = VenueMember(venue_id=venue_id, user_id=user_id, role=role, created_at=now)
    session.add(member)
    return member


async def remove_member(session: AsyncSession, member: VenueMember) -> None:
    if member.role is MemberRole.OWNER and len(await list_owners(session, member.venue_id)) == 1:
        raise LastOwnerError
    await publish_team_change(session, member.venue_id)
    await session.delete(member)


async def list_solely_owned_venues(session: AsyncSession, user_id: UUID) -> list[Venue]:
    other_member = aliased(VenueMember)
    has_other_owner = exists().where(
        other_member.venue_id == Venue.id, other_member.role == MemberRole.OWNER, other_member.user_id != user_id
    )
    statement = select(Venue).join(VenueMember).filter_by(user_id=user_id, role=MemberRole.OWNER)
    return list(await session.scalars(statement.where(~has_other_owner).order_by(Venue.search_name)))


async def check_account_deletable(session: AsyncSession, user_id: UUID) -> None:
    """Lock the user's venues until the transaction ends, and refuse while the user is the last owner of one."""
    await lock_user_memberships(session, user_id)
    statement = select(Venue.id).join(VenueMember).filter_by(user_id=user_id).order_by(Venue.id)
    await session.execute(statement.with_for_update(of=Venue, key_share=True))
    if await list_solely_owned_venues(session, user_id):
        raise LastOwnerError("Transfer or delete your venues before you delete your account.")
