from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status
from sqlalchemy import delete, select

from fernfork.auth.dependencies import CurrentUser
from fernfork.core.dependencies import DatabaseSession, Now
from fernfork.venue_management.queries import build_member_venue, load_team
from fernfork.venue_management.schemas import InviteCreateRequest, JoinVenueRequest, MemberVenue, TeamInvite, VenueTeam
from fernfork.venues.dependencies import LockedMemberAccess, LockedOwnerAccess, OwnerAccess
from fernfork.venues.errors import InviteNotFoundError, MemberNotFoundError
from fernfork.venues.invites import accept_invite, create_invite
from fernfork.venues.models import Venue, VenueInvite, VenueMember
from fernfork.venues.team import remove_member

router = APIRouter()


@router.get("/v1/venues/{venueId}/team")
async def get_venue_team(access: OwnerAccess, session: DatabaseSession, now: Now) -> VenueTeam:
    return await load_team(session, access, now)


@router.post("/v1/venues/{venueId}/invites", status_code=status.HTTP_201_CREATED)
async def create_venue_invite(
    access: LockedOwnerAccess, body: InviteCreateRequest, session: DatabaseSession, now: Now
) -> TeamInvite:
    return TeamInvite.model_validate(await create_invite(session, access.member, body.role, now))


@router.delete("/v1/venues/{venueId}/invites/{inviteId}", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_venue_invite(
    access: LockedOwnerAccess, invite_id: Annotated[UUID, Path(alias="inviteId")], session: DatabaseSession
) -> None:
    statement = delete(VenueInvite).filter_by(id=invite_id, venue_id=access.venue.id, accepted_at=None)
    if await session.scalar(statement.returning(VenueInvite.id)) is None:
        raise InviteNotFoundError("That invite has already been used or cancelled.")


@router.post("/v1/me/venues", status_code=status.HTTP_201_CREATED)
async def join_venue(user: CurrentUser, body: JoinVenueRequest, session: DatabaseSession, now: Now) -> MemberVenue:
    member = await accept_invite(session, user.id, body.code, now)
    return build_member_venue(await session.get_one(Venue, member.venue_id), member.role, now)


@router.delete("/v1/me/venues/{venueId}", status_code=status.HTTP_204_NO_CONTENT)
async def leave_venue(access: LockedMemberAccess, session: DatabaseSession) -> None:
    await remove_member(session, access.member)


@router.delete("/v1/venues/{venueId}/members/{memberId}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_venue_member(
    access: LockedOwnerAccess, member_id: Annotated[UUID, Path(alias="memberId")], session: DatabaseSession
) -> None:
    member = await session.scalar(select(VenueMember).filter_by(id=member_id, venue_id=access.venue.id))
    if member is None:
        raise MemberNotFoundError
    await remove_member(session, member)
