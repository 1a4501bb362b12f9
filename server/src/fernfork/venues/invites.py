from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.codes import generate_code, normalize_code
from fernfork.core.errors import LimitReachedError
from fernfork.core.rate_limits import UNKNOWN_CODE_LIMIT, check_rate_limit, record_rate_limit_hit
from fernfork.venues.enums import MemberRole
from fernfork.venues.errors import AlreadyMemberError, InviteExpiredError, InviteNotFoundError, InviteUsedError
from fernfork.venues.locks import lock_user_memberships, lock_venue
from fernfork.venues.membership import find_member
from fernfork.venues.models import VenueInvite, VenueMember
from fernfork.venues.team import add_member, check_owned_venue_limit, publish_team_change

INVITE_CODE_LENGTH = 10
INVITE_LIFETIME = timedelta(days=7)
MAX_OPEN_INVITES_PER_VENUE = 50


async def list_open_invites(session: AsyncSession, venue_id: UUID, now: datetime) -> list[VenueInvite]:
    statement = select(VenueInvite).filter_by(venue_id=venue_id, accepted_at=None).where(VenueInvite.expires_at > now)
    return list(await session.scalars(statement.order_by(VenueInvite.created_at.desc(), VenueInvite.id)))


async def create_invite(session: AsyncSession, inviter: VenueMember, role: MemberRole, now: datetime) -> VenueInvite:
    if len(await list_open_invites(session, inviter.venue_id, now)) >= MAX_OPEN_INVITES_PER_VENUE:
        raise LimitReachedError(f"A venue can have up to {MAX_OPEN_INVITES_PER_VENUE} open invites. Cancel one first.")
    invite = VenueInvite(
        venue_id=inviter.venue_id,
        inviter_id=inviter.id,
        code=generate_code(INVITE_CODE_LENGTH),
        role=role,
        created_at=now,
        expires_at=now + INVITE_LIFETIME,
    )
    session.add(invite)
    await session.flush()
    return invite


async def lock_invite(session: AsyncSession, typed_code: str) -> VenueInvite | None:
    """Lock the invite's venue, then load the invite, which may have been used or revoked during the wait."""
    code = normalize_code(typed_code)
    venue_id = await session.scalar(select(VenueInvite.venue_id).filter_by(code=code))
    if venue_id is None:
        return None
    await lock_venue(session, venue_id)
    return await session.scalar(select(VenueInvite).filter_by(code=code))


async def accept_invite(session: AsyncSession, user_id: UUID, typed_code: str, now: datetime) -> VenueMember:
    """Add the user to the invite's venue. An owner invite also promotes an existing staff member."""
    await check_rate_limit(session, UNKNOWN_CODE_LIMIT, user_id, now)
    await lock_user_memberships(session, user_id)
    invite = await lock_invite(session, typed_code)
    if invite is None:
        record_rate_limit_hit(session, UNKNOWN_CODE_LIMIT, user_id, now)
        raise InviteNotFoundError.for_field("code").with_commit()

    member = await find_member(session, invite.venue_id, user_id)
    if member and (member.role is MemberRole.OWNER or invite.role is MemberRole.STAFF):
        raise AlreadyMemberError.for_field("code")
    if invite.accepted_at:
        raise InviteUsedError.for_field("code")
    if invite.expires_at <= now:
        raise InviteExpiredError.for_field("code")

    if member:
        await check_owned_venue_limit(session, user_id)
        member.role = MemberRole.OWNER
    else:
        member = await add_member(session, invite.venue_id, user_id, invite.role, now)
    invite.accepted_at = now
    await publish_team_change(session, invite.venue_id)
    return member
