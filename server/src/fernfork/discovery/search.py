import re
from datetime import datetime
from operator import attrgetter
from typing import Any
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncConnection

from fernfork.core.clock import get_london_date
from fernfork.core.cursors import decode_cursor, encode_cursor
from fernfork.core.schemas import Page
from fernfork.core.search_text import normalize_search_text
from fernfork.discovery.geometry import compute_unit_vector, convert_chord_length_to_km, convert_km_to_chord_length
from fernfork.discovery.schemas import NearbyVenue, VenueSearch, VenueSort
from fernfork.discovery.statements import FORCE_INDEX_ORDER, SearchFilters, VenueGroup, build_search_statement
from fernfork.venues.badge import is_verified
from fernfork.venues.opening_hours import get_minute_of_week
from fernfork.venues.summary import collect_summary_fields

SearchRow = Row[*tuple[Any, ...]]


class SearchCursor(BaseModel):
    """The sort key of the previous page's last venue."""

    is_verified: bool
    chord_length: float = Field(ge=0, le=2)
    id: UUID


async def search_venues(connection: AsyncConnection, search: VenueSearch, now: datetime) -> Page[NearbyVenue]:
    cursor = decode_cursor(search.cursor, SearchCursor) if search.cursor else None
    # A name search keeps bitmap scans, which its trigram index needs.
    if not search.query:
        await connection.execute(FORCE_INDEX_ORDER)

    rows: list[SearchRow] = []
    for group in list_remaining_groups(search, cursor):
        rows += await fetch_group_rows(connection, search, group, cursor, now)
        if len(rows) > search.limit:
            break
        cursor = None
    return build_venue_page(rows, search.limit, now)


def list_remaining_groups(search: VenueSearch, cursor: SearchCursor | None) -> list[VenueGroup]:
    """Return the groups that the results run through, from the one that holds `cursor`."""
    if search.verified_only or search.min_rating is not None:
        return [VenueGroup.VERIFIED]
    if search.sort is VenueSort.DISTANCE:
        return [VenueGroup.ALL]
    if cursor and not cursor.is_verified:
        return [VenueGroup.UNVERIFIED]
    return [VenueGroup.VERIFIED, VenueGroup.UNVERIFIED]


async def fetch_group_rows(
    connection: AsyncConnection, search: VenueSearch, group: VenueGroup, cursor: SearchCursor | None, now: datetime
) -> list[SearchRow]:
    filters = SearchFilters(
        group=group,
        has_type=search.type is not None,
        has_min_rating=search.min_rating is not None,
        has_name_pattern=bool(search.query),
        has_cursor=cursor is not None,
        open_now=search.open_now,
        diet=search.diet,
    )
    parameters = {
        "origin": compute_unit_vector(search.lat, search.lng),
        "max_chord_length": convert_km_to_chord_length(search.radius_km),
        # The extra row shows whether another page follows.
        "row_count": search.limit + 1,
        "today": get_london_date(now),
        "minute": get_minute_of_week(now),
        "type": search.type,
        "min_rating": search.min_rating,
        "name_pattern": search.query and build_name_pattern(search.query),
        "cursor_chord_length": cursor and cursor.chord_length,
        "cursor_id": cursor and cursor.id,
    }
    rows = await connection.execute(build_search_statement(filters), parameters)
    return sorted(rows, key=attrgetter("chord_length", "id"))


def build_name_pattern(query: str) -> str:
    """Return a LIKE pattern for the words of `query` in order, with its own wildcards as literals."""
    escaped_query = re.sub(r"[\\%_]", r"\\\g<0>", normalize_search_text(query))
    return f"%{escaped_query.replace(' ', '%')}%"


def build_venue_page(rows: list[SearchRow], limit: int, now: datetime) -> Page[NearbyVenue]:
    items = [
        NearbyVenue(
            **collect_summary_fields(row, now), distance_km=round(convert_chord_length_to_km(row.chord_length), 3)
        )
        for row in rows[:limit]
    ]
    if len(rows) <= limit:
        return Page[NearbyVenue](items=items)
    last_row = rows[limit - 1]
    cursor = SearchCursor(
        is_verified=is_verified(last_row.verified_until, now), chord_length=last_row.chord_length, id=last_row.id
    )
    return Page[NearbyVenue](items=items, next_cursor=encode_cursor(cursor))
