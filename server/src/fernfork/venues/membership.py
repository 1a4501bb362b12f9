"""Who belongs to a venue."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.events.publishing import LiveEvent, publish_event
from fernfork.users.models import User
from fernfork.venues.enums import MemberRole
from fernfork.venues.models import VenueMember


async def find_member(session: AsyncSession, venue_id: UUID, user_id: UUID) -> VenueMember | None:
    return await session.scalar(select(VenueMember).filter_by(venue_id=venue_id, user_id=user_id))


async def is_manager(session: AsyncSession, user_id: UUID) -> bool:
    """The manager role follows from owning a venue; staff only work the counter."""
    statement = select(exists().where(VenueMember.user_id == user_id, VenueMember.role == MemberRole.OWNER))
    return bool(await session.scalar(statement))


async def list_owners(session: AsyncSession, venue_id: UUID) -> list[User]:
    statement = select(User).join(VenueMember).filter_by(venue_id=venue_id, role=MemberRole.OWNER)
    return list(await session.scalars(statement))


async def publish_to_members(session: AsyncSession, venue_id: UUID, event: LiveEvent) -> None:
    user_ids = await session.scalars(select(VenueMember.user_id).filter_by(venue_id=venue_id))
    publish_event(session, user_ids, event)


async def publish_to_owners(session: AsyncSession, venue_id: UUID, event: LiveEvent) -> None:
    publish_event(session, [owner.id for owner in await list_owners(session, venue_id)], event)
