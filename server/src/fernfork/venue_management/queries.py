from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.menus.models import Dish, Menu
from fernfork.users.models import User
from fernfork.venue_management.schemas import (
    ManagedVenue,
    MemberVenue,
    TeamInvite,
    TeamMember,
    VenueChecklist,
    VenueTeam,
)
from fernfork.venues.badge import get_verification_state
from fernfork.venues.dependencies import VenueAccess
from fernfork.venues.enums import MemberRole
from fernfork.venues.fields import format_phone
from fernfork.venues.invites import list_open_invites
from fernfork.venues.models import Venue, VenueMember
from fernfork.venues.photos import list_venue_photos
from fernfork.venues.publication import list_missing_fields
from fernfork.venues.summary import collect_summary_fields


def build_member_venue(venue: Venue, role: MemberRole, now: datetime) -> MemberVenue:
    return MemberVenue(
        **collect_summary_fields(venue, now),
        role=role,
        status=venue.status,
        is_hidden_by_reviewer=venue.reviewer_hidden_at is not None,
        verification_state=get_verification_state(venue, now),
        postcode=venue.postcode,
    )


async def list_member_venues(session: AsyncSession, user_id: UUID, now: datetime) -> list[MemberVenue]:
    statement = select(Venue, VenueMember.role).join(VenueMember).filter_by(user_id=user_id)
    rows = await session.execute(statement.order_by(Venue.search_name, Venue.id))
    return [build_member_venue(venue, role, now) for venue, role in rows]


async def load_checklist(session: AsyncSession, venue: Venue) -> VenueChecklist:
    has_dish = await session.scalar(
        select(exists().where(Menu.venue_id == venue.id, Menu.active, Dish.menu_id == Menu.id))
    )
    return VenueChecklist(
        photos=venue.cover_photo_id is not None,
        address=bool(venue.address_line and venue.postcode),
        menu=has_dish,
        hours=bool(venue.hours),
        description=bool(venue.description),
        features=bool(venue.features),
        contact=bool(venue.phone or venue.website),
    )


async def load_managed_venue(session: AsyncSession, venue: Venue, now: datetime) -> ManagedVenue:
    # The database computes is_available, so pending changes are written first.
    await session.flush()
    return ManagedVenue(
        id=venue.id,
        version=venue.version,
        status=venue.status,
        is_available=venue.is_available,
        is_publishable=not list_missing_fields(venue),
        is_hidden_by_reviewer=venue.reviewer_hidden_at is not None,
        reviewer_hidden_reason=venue.reviewer_hidden_reason,
        verification_state=get_verification_state(venue, now),
        name=venue.name,
        type=venue.type,
        description=venue.description,
        address_line=venue.address_line,
        postcode=venue.postcode,
        phone=format_phone(venue.phone),
        website=venue.website,
        hours=venue.hours,
        features=venue.features,
        feature_note=venue.feature_note,
        photos=await list_venue_photos(session, venue.id),
        checklist=await load_checklist(session, venue),
    )


async def load_team(session: AsyncSession, access: VenueAccess, now: datetime) -> VenueTeam:
    statement = (
        select(
            VenueMember.id,
            User.display_name,
            VenueMember.role,
            VenueMember.created_at,
            (VenueMember.id == access.member.id).label("is_current_user"),
        )
        .join(User)
        .where(VenueMember.venue_id == access.venue.id)
        .order_by(VenueMember.role, VenueMember.created_at, VenueMember.id)
    )
    members = await session.execute(statement)
    invites = await list_open_invites(session, access.venue.id, now)
    return VenueTeam(
        venue_name=access.venue.name,
        members=[TeamMember.model_validate(row) for row in members],
        invites=[TeamInvite.model_validate(invite) for invite in invites],
    )
