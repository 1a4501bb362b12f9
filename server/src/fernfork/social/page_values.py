"""Maps a Page to venue fields, and decides which of them a sync writes."""

import re
from dataclasses import dataclass, field
from typing import Any

from pydantic import ValidationError

from fernfork.core.validation_errors import describe_for_user
from fernfork.social.graph_client import GraphPage
from fernfork.social.schemas import SyncedField
from fernfork.venues.models import Venue
from fernfork.venues.schemas import VenueChanges

DAY_KEYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
RANGE_NUMBERS = (1, 2)
ALWAYS_OPEN_HOURS = [{"day": day, "open": "00:00", "close": "00:00"} for day in range(len(DAY_KEYS))]


@dataclass
class PageValues:
    valid_values: dict[str, Any] = field(default_factory=dict)
    """By field name, normalized as the venue stores them."""
    skip_reasons: dict[str, str] = field(default_factory=dict)


def read_page_values(page: GraphPage) -> PageValues:
    """Check each of the Page's values with the venue editor's rules. An absent value is in neither result."""
    raw_values = {
        SyncedField.DESCRIPTION: (page.description or "").strip() or (page.about or "").strip(),
        SyncedField.PHONE: (page.phone or "").strip(),
        # A Page can list several websites in this one field.
        SyncedField.WEBSITE: re.split(r"[,;]?\s+|[,;](?=https?://|www\.)", (page.website or "").strip())[0],
        SyncedField.HOURS: ALWAYS_OPEN_HOURS if page.is_always_open else convert_page_hours(page.hours or {}),
    }
    values = PageValues()
    for name, raw_value in raw_values.items():
        if not raw_value:
            continue
        try:
            values.valid_values[name] = VenueChanges.model_validate({name: raw_value}).model_dump()[name]
        except ValidationError as error:
            values.skip_reasons[name] = describe_for_user(error.errors()[0])
    return values


def convert_page_hours(hours: dict[str, Any]) -> list[dict[str, Any]]:
    """Convert keys such as `mon_1_open`. A range that lacks an end is kept, so that validation refuses the week."""
    intervals = []
    for day, day_key in enumerate(DAY_KEYS):
        for range_number in RANGE_NUMBERS:
            open_time, close_time = (hours.get(f"{day_key}_{range_number}_{edge}") for edge in ("open", "close"))
            if open_time or close_time:
                intervals.append({"day": day, "open": convert_time(open_time), "close": convert_time(close_time)})
    return intervals


def convert_time(page_time: object) -> str:
    """Meta writes 05:59 as "5:59" too, and the end of the day as "24:00"."""
    time = str(page_time).zfill(len("HH:MM"))
    return "00:00" if time == "24:00" else time


def select_venue_changes(
    venue: Venue, page_values: dict[str, Any], previous_values: dict[str, Any] | None
) -> dict[str, Any]:
    """Return the values that fill an empty field, or that changed on the Page since the previous sync.

    The first sync has no `previous_values`, so it overwrites nothing.
    """
    changes = {}
    for name, page_value in page_values.items():
        venue_value = getattr(venue, name)
        has_page_changed = previous_values is not None and previous_values.get(name) != page_value
        if page_value != venue_value and (not venue_value or has_page_changed):
            changes[name] = page_value
    return changes
