"""Keyset pages for the reviewers' lists, which are all ordered by an instant and then an ID."""

from collections.abc import Callable
from typing import Any, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fernfork.core.cursors import CursorInstant, decode_cursor, encode_cursor
from fernfork.core.schemas import Page
from fernfork.verification.schemas import QueuePageQuery

EntityT = TypeVar("EntityT")
ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")


class QueueCursor(BaseModel):
    instant: CursorInstant
    id: UUID


async def load_queue_page(
    session: AsyncSession,
    statement: Select[EntityT, *ColumnTs],
    sort_columns: tuple[InstrumentedAttribute[Any], InstrumentedAttribute[UUID]],
    query: QueuePageQuery,
    build_item: Callable[[EntityT, *ColumnTs], ItemT],
) -> Page[ItemT]:
    """`sort_columns` are attributes of the first entity in `statement`. The oldest row comes first."""
    if query.cursor:
        cursor = decode_cursor(query.cursor, QueueCursor)
        statement = statement.where(tuple_(*sort_columns) > (cursor.instant, cursor.id))
    rows = (await session.execute(statement.order_by(*sort_columns).limit(query.limit + 1))).all()
    next_cursor = None
    if len(rows) > query.limit:
        instant, row_id = (getattr(rows[query.limit - 1][0], column.key) for column in sort_columns)
        next_cursor = encode_cursor(QueueCursor(instant=instant, id=row_id))
    return Page(items=[build_item(*row) for row in rows[: query.limit]], next_cursor=next_cursor)
