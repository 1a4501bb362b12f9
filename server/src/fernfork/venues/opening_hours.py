"""Weekly opening hours in London time.

A venue's intervals are stored a second time as boundaries: the sorted minutes of the week, from Monday 00:00, at
which it opens and closes in turn. It is open when an odd number of boundaries is at or before the current minute.
"""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from enum import StrEnum

from pydantic import Field

from fernfork.core.clock import LONDON
from fernfork.core.schemas import Schema

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class OpeningInterval(Schema):
    """Day 0 is Monday. `close` is exclusive, and falls on the next day when it is not after `open`."""

    day: int = Field(ge=0, le=6)
    open: str = Field(pattern=TIME_PATTERN)
    close: str = Field(pattern=TIME_PATTERN)


class OpeningState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    ALWAYS_OPEN = "always_open"
    NOT_LISTED = "not_listed"


class OpeningStatus(Schema):
    state: OpeningState
    changes_at: datetime | None = Field(default=None, description="The instant after which `state` is out of date")
    change_time: str | None = Field(default=None, description="`changesAt` in London, as HH:MM")
    change_day: int | None = Field(default=None, description="Its weekday, where the time alone would mislead")


def parse_minute_of_day(time: str) -> int:
    hour, minute = time.split(":")
    return int(hour) * 60 + int(minute)


def get_minute_of_week(instant: datetime) -> int:
    local_time = instant.astimezone(LONDON)
    return local_time.weekday() * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute


def list_minute_ranges(intervals: Sequence[OpeningInterval]) -> list[tuple[int, int]]:
    """Return sorted half-open ranges of minutes of the week. An interval that runs past Sunday becomes two."""
    ranges = []
    for interval in intervals:
        open_minute = parse_minute_of_day(interval.open)
        duration = (parse_minute_of_day(interval.close) - open_minute) % MINUTES_PER_DAY or MINUTES_PER_DAY
        start = interval.day * MINUTES_PER_DAY + open_minute
        ranges.append((start, min(start + duration, MINUTES_PER_WEEK)))
        if start + duration > MINUTES_PER_WEEK:
            ranges.append((0, start + duration - MINUTES_PER_WEEK))
    return sorted(ranges)


def compute_opening_boundaries(intervals: Sequence[OpeningInterval]) -> list[int]:
    boundaries: list[int] = []
    for start, end in list_minute_ranges(intervals):
        if boundaries and start <= boundaries[-1]:
            boundaries[-1] = max(boundaries[-1], end)
        else:
            boundaries += [start, end]
    return boundaries


def compute_opening_status(boundaries: Sequence[int], now: datetime) -> OpeningStatus:
    if not boundaries:
        return OpeningStatus(state=OpeningState.NOT_LISTED)
    if boundaries[0] == 0 and boundaries[1] == MINUTES_PER_WEEK:
        return OpeningStatus(state=OpeningState.ALWAYS_OPEN)

    current_minute = get_minute_of_week(now)
    next_index = bisect_right(boundaries, current_minute)
    is_open = next_index % 2 == 1
    change_minute = find_change_minute(boundaries, next_index)
    minutes_to_change = change_minute - current_minute

    # Arithmetic on a zoned datetime follows the wall clock, as opening hours do.
    local_now = now.astimezone(LONDON)
    change = (local_now + timedelta(minutes=minutes_to_change)).replace(second=0, microsecond=0, fold=local_now.fold)
    is_day_implied = minutes_to_change < MINUTES_PER_DAY if is_open else change.date() == local_now.date()
    return OpeningStatus(
        state=OpeningState.OPEN if is_open else OpeningState.CLOSED,
        changes_at=change.astimezone(UTC),
        change_time=f"{change.hour:02}:{change.minute:02}",
        change_day=None if is_day_implied else change.weekday(),
    )


def find_change_minute(boundaries: Sequence[int], next_index: int) -> int:
    """Return the minute of the next opening or closing, which can lie in the following week."""
    if next_index == len(boundaries):
        return MINUTES_PER_WEEK + boundaries[0]
    if boundaries[next_index] == MINUTES_PER_WEEK and boundaries[0] == 0:
        return MINUTES_PER_WEEK + boundaries[1]
    return boundaries[next_index]
