from datetime import datetime

import pytest

from tests.factories.base import create_venue
from tests.factories.discovery import build_daily_hours, build_hours, search_venue_names, search_venues

MONDAY, WEDNESDAY, FRIDAY, SUNDAY = 0, 2, 4, 6
FRIDAY_NIGHT = build_hours((FRIDAY, "18:00", "02:00"))
SUNDAY_NIGHT = build_hours((SUNDAY, "20:00", "01:00"))
NINE_TO_FIVE = build_daily_hours("09:00", "17:00")


@pytest.mark.parametrize(
    ("hours", "instant", "expected_state"),
    [
        pytest.param(FRIDAY_NIGHT, "2027-01-16T00:30Z", "open", id="after midnight on Saturday"),
        pytest.param(SUNDAY_NIGHT, "2027-01-18T00:30Z", "open", id="after midnight on Monday"),
        pytest.param(FRIDAY_NIGHT, "2027-01-16T02:00Z", "closed", id="at the closing time"),
        pytest.param(FRIDAY_NIGHT, "2027-01-15T00:30Z", "closed", id="early on the opening day"),
        pytest.param(FRIDAY_NIGHT, "2027-01-15T18:00Z", "open", id="at the opening time"),
        pytest.param(NINE_TO_FIVE, "2027-03-27T08:30Z", "closed", id="last day of winter time"),
        pytest.param(NINE_TO_FIVE, "2027-03-28T08:30Z", "open", id="first day of summer time"),
        pytest.param(NINE_TO_FIVE, "2027-10-31T08:30Z", "closed", id="first day of winter time"),
        pytest.param(build_daily_hours("00:00", "00:00"), "2027-01-17T23:59Z", "always_open", id="24 hours"),
        pytest.param([], "2027-01-13T12:00Z", "not_listed", id="no hours"),
    ],
)
async def test_filter_card_and_detail_agree(client, session, clock, hours, instant, expected_state):
    venue = await create_venue(session, hours=hours)
    clock.now = datetime.fromisoformat(instant)

    [card] = (await search_venues(client))["items"]
    detail = (await client.get(f"/v1/venues/{venue.id}")).json()
    open_names = await search_venue_names(client, openNow=True)

    assert card["openingStatus"]["state"] == expected_state
    assert detail["openingStatus"] == card["openingStatus"]
    assert open_names == ([venue.name] if expected_state in ("open", "always_open") else [])


@pytest.mark.parametrize(
    ("hours", "instant", "expected_status"),
    [
        pytest.param(
            build_hours((WEDNESDAY, "12:00", "15:00"), (WEDNESDAY, "18:00", "22:00")),
            "2027-01-13T16:00Z",
            ("closed", "2027-01-13T18:00:00Z", "18:00", None),
            id="between two intervals",
        ),
        pytest.param(
            build_hours((WEDNESDAY, "08:00", "11:00"), (WEDNESDAY, "11:00", "15:00")),
            "2027-01-13T10:45Z",
            ("open", "2027-01-13T15:00:00Z", "15:00", None),
            id="adjoining intervals",
        ),
        pytest.param(
            SUNDAY_NIGHT,
            "2027-01-17T23:00Z",
            ("open", "2027-01-18T01:00:00Z", "01:00", None),
            id="closes in the next week",
        ),
        pytest.param(
            build_hours((MONDAY, "09:00", "17:00")),
            "2027-01-13T12:00Z",
            ("closed", "2027-01-18T09:00:00Z", "09:00", MONDAY),
            id="opens in the next week",
        ),
        pytest.param(
            NINE_TO_FIVE,
            "2027-03-27T20:00Z",
            ("closed", "2027-03-28T08:00:00Z", "09:00", SUNDAY),
            id="opens after the clocks go forward",
        ),
    ],
)
async def test_status_names_the_next_change(client, session, clock, hours, instant, expected_status):
    await create_venue(session, hours=hours)
    clock.now = datetime.fromisoformat(instant)

    [card] = (await search_venues(client))["items"]

    status = card["openingStatus"]
    assert (status["state"], status["changesAt"], status["changeTime"], status["changeDay"]) == expected_status
