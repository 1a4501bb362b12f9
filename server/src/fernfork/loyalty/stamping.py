from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.codes import generate_code
from fernfork.core.errors import UnauthenticatedError
from fernfork.core.rate_limits import UNKNOWN_CODE_LIMIT, check_rate_limit, record_rate_limit_hit
from fernfork.loyalty import errors
from fernfork.loyalty.cards import STAMP_INTERVAL
from fernfork.loyalty.live_events import publish_card_change
from fernfork.loyalty.models import StampCard, StampCardState, StampCardTemplate, StampEvent, StampSource, VenueCode
from fernfork.loyalty.schemas import REWARD_CODE_LENGTH, StampRequest
from fernfork.loyalty.templates import require_active_template
from fernfork.users.models import User
from fernfork.venues.membership import find_member
from fernfork.venues.models import Venue


async def add_stamp(session: AsyncSession, diner: User, request: StampRequest, now: datetime) -> UUID:
    """Return the ID of the stamped card. A repeated `request_id` returns the card of the first request."""
    await lock_diner(session, diner)
    repeat_statement = select(StampEvent.card_id).filter_by(user_id=diner.id, request_id=request.request_id)
    if card_id := await session.scalar(repeat_statement):
        return card_id

    venue = await require_venue_of_nonce(session, diner, request, now)
    template = await require_active_template(session, venue)
    if await find_member(session, venue.id, diner.id):
        raise errors.OwnVenueStampError
    latest_card = await find_latest_card(session, diner.id, venue.id)
    if latest_card and now < latest_card.last_stamped_at + STAMP_INTERVAL:
        raise errors.AlreadyStampedError

    if latest_card and latest_card.state is StampCardState.COLLECTING:
        card = latest_card
    else:
        card = await start_card(session, diner, template, now)
    card.stamps += 1
    card.last_stamped_at = now
    session.add(
        StampEvent(
            card_id=card.id,
            user_id=diner.id,
            venue_id=venue.id,
            request_id=request.request_id,
            issued_by=StampSource.QR if request.venue_id else StampSource.MANUAL,
            is_return_visit=latest_card is not None,
            created_at=now,
        )
    )
    if card.stamps == card.stamps_required:
        await complete_card(session, card, now)
    await publish_card_change(session, card, "stamp_added")
    return card.id


async def lock_diner(session: AsyncSession, diner: User) -> None:
    """Serialise one diner's stamps. A typed nonce does not name its venue, so the lock covers all of their venues."""
    if not await session.scalar(select(User.id).filter_by(id=diner.id).with_for_update(key_share=True)):
        raise UnauthenticatedError


async def require_venue_of_nonce(session: AsyncSession, diner: User, request: StampRequest, now: datetime) -> Venue:
    await check_rate_limit(session, UNKNOWN_CODE_LIMIT, diner.id, now)
    statement = select(Venue, VenueCode.expires_at).join(VenueCode).where(VenueCode.nonce == request.nonce)
    venue, expires_at = (await session.execute(statement)).one_or_none() or (None, now)
    if venue is None or request.venue_id not in (None, venue.id):
        record_rate_limit_hit(session, UNKNOWN_CODE_LIMIT, diner.id, now)
        error = errors.StampCodeUnknownError() if venue is None else errors.StampCodeWrongVenueError()
        raise error.with_commit()
    if now >= expires_at:
        raise errors.StampCodeExpiredError
    return venue


async def find_latest_card(session: AsyncSession, user_id: UUID, venue_id: UUID) -> StampCard | None:
    statement = select(StampCard).filter_by(user_id=user_id, venue_id=venue_id)
    return await session.scalar(statement.order_by(StampCard.last_stamped_at.desc()).limit(1))


async def start_card(session: AsyncSession, diner: User, template: StampCardTemplate, now: datetime) -> StampCard:
    card = StampCard(
        user_id=diner.id,
        venue_id=template.venue_id,
        state=StampCardState.COLLECTING,
        stamps=0,
        stamps_required=template.stamps_required,
        reward_text=template.reward_text,
        last_stamped_at=now,
    )
    session.add(card)
    await session.flush()
    return card


async def complete_card(session: AsyncSession, card: StampCard, now: datetime) -> None:
    card.reward_code = await generate_unused_reward_code(session)
    card.state = StampCardState.REWARD_READY
    card.completed_at = now


async def generate_unused_reward_code(session: AsyncSession) -> str:
    while True:
        reward_code = generate_code(REWARD_CODE_LENGTH)
        if not await session.scalar(select(exists().where(StampCard.reward_code == reward_code))):
            return reward_code
