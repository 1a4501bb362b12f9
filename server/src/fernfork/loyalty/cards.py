"""Reads stamp cards."""

from collections import defaultdict
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, case, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fernfork.core.cursors import CursorInstant, decode_cursor, encode_cursor
from fernfork.core.schemas import Page
from fernfork.loyalty.models import StampCard, StampCardState, StampCardTemplate, StampEvent
from fernfork.loyalty.schemas import StampCardDetail, StampCardListQuery, StampEventDetail
from fernfork.venues.models import Venue
from fernfork.venues.summary import build_venue_summary

STAMP_INTERVAL = timedelta(hours=4)
STATE_PRIORITIES = {StampCardState.REWARD_READY: 2, StampCardState.COLLECTING: 1, StampCardState.REDEEMED: 0}

SORT_COLUMNS = (case(STATE_PRIORITIES, value=StampCard.state), StampCard.last_stamped_at, StampCard.id)
SiblingCard = aliased(StampCard)
VENUE_LAST_STAMPED_AT = (
    select(func.max(SiblingCard.last_stamped_at))
    .where(SiblingCard.user_id == StampCard.user_id, SiblingCard.venue_id == StampCard.venue_id)
    .scalar_subquery()
)
CARD_STATEMENT = (
    select(StampCard, Venue, StampCardTemplate.active, VENUE_LAST_STAMPED_AT)
    .join(Venue, Venue.id == StampCard.venue_id)
    .outerjoin(StampCardTemplate, StampCardTemplate.venue_id == StampCard.venue_id)
)


class StampCardCursor(BaseModel):
    state: StampCardState
    last_stamped_at: CursorInstant
    id: UUID


async def count_cards(session: AsyncSession, venue_id: UUID, state: StampCardState) -> int:
    statement = select(func.count()).where(StampCard.venue_id == venue_id, StampCard.state == state)
    return (await session.scalars(statement)).one()


async def count_waiting_rewards(session: AsyncSession, venue_id: UUID) -> int:
    return await count_cards(session, venue_id, StampCardState.REWARD_READY)


async def get_card_detail(session: AsyncSession, card_id: UUID, now: datetime) -> StampCardDetail:
    (card,) = await load_card_details(session, CARD_STATEMENT.where(StampCard.id == card_id), now)
    return card


async def list_cards(
    session: AsyncSession, user_id: UUID, query: StampCardListQuery, now: datetime
) -> Page[StampCardDetail]:
    """List waiting rewards, then collecting cards, then redeemed ones, each by latest stamp."""
    statement = CARD_STATEMENT.where(StampCard.user_id == user_id).order_by(*(column.desc() for column in SORT_COLUMNS))
    if query.cursor:
        cursor = decode_cursor(query.cursor, StampCardCursor)
        statement = statement.where(
            tuple_(*SORT_COLUMNS) < (STATE_PRIORITIES[cursor.state], cursor.last_stamped_at, cursor.id)
        )
    cards = await load_card_details(session, statement.limit(query.limit + 1), now)
    if len(cards) <= query.limit:
        return Page(items=cards)
    last_card = cards[query.limit - 1]
    next_cursor = StampCardCursor(state=last_card.state, last_stamped_at=last_card.last_stamped_at, id=last_card.id)
    return Page(items=cards[: query.limit], next_cursor=encode_cursor(next_cursor))


async def load_histories(session: AsyncSession, card_ids: list[UUID]) -> dict[UUID, list[StampEventDetail]]:
    histories: dict[UUID, list[StampEventDetail]] = defaultdict(list)
    statement = select(StampEvent.card_id, StampEvent.created_at, StampEvent.issued_by)
    for event in await session.execute(statement.where(StampEvent.card_id.in_(card_ids)).order_by("created_at")):
        histories[event.card_id].append(StampEventDetail.model_validate(event))
    return histories


async def load_card_details(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], now: datetime
) -> list[StampCardDetail]:
    """`statement` is `CARD_STATEMENT` with filters."""
    rows = (await session.execute(statement)).all()
    histories = await load_histories(session, [card.id for card, *_ in rows])
    details = []
    for card, venue, is_template_active, venue_last_stamped_at in rows:
        next_stamp_at = venue_last_stamped_at + STAMP_INTERVAL
        details.append(
            StampCardDetail(
                id=card.id,
                venue_id=venue.id,
                venue=build_venue_summary(venue, now),
                state=card.state,
                stamps=card.stamps,
                stamps_required=card.stamps_required,
                reward_text=card.reward_text,
                reward_code=card.reward_code,
                last_stamped_at=card.last_stamped_at,
                completed_at=card.completed_at,
                redeemed_at=card.redeemed_at,
                next_stamp_at=next_stamp_at if next_stamp_at > now else None,
                is_venue_stamping=venue.is_available and bool(is_template_active),
                is_redeemable=card.state is StampCardState.REWARD_READY and venue.deleted_at is None,
                history=histories[card.id],
            )
        )
    return details
