from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.schemas import Schema
from fernfork.venues.enums import MemberRole
from fernfork.venues.models import Venue, VenueInvite, VenueMember


class ExportedMembership(Schema):
    venue_id: UUID
    venue_name: str
    role: MemberRole
    created_at: datetime


class ExportedInvite(Schema):
    """Without the code, since an open one would admit anybody who reads the file."""

    venue_id: UUID
    role: MemberRole
    created_at: datetime
    expires_at: datetime
    accepted_at: datetime | None


class ExportedVenueData(Schema):
    memberships: list[ExportedMembership]
    invites: list[ExportedInvite]


async def export_user_data(session: AsyncSession, user_id: UUID) -> ExportedVenueData:
    memberships = await session.execute(
        select(VenueMember.venue_id, Venue.name.label("venue_name"), VenueMember.role, VenueMember.created_at)
        .join(Venue)
        .where(VenueMember.user_id == user_id)
        .order_by(VenueMember.created_at)
    )
    invites = await session.scalars(
        select(VenueInvite).join(VenueMember).filter_by(user_id=user_id).order_by(VenueInvite.created_at)
    )
    return ExportedVenueData(
        memberships=[ExportedMembership.model_validate(row) for row in memberships],
        invites=[ExportedInvite.model_validate(invite) for invite in invites],
    )
