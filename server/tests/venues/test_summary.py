from datetime import UTC, date, datetime

import pytest

from fernfork.venues.summary import build_venue_summary
from tests.factories.base import create_venue


@pytest.mark.parametrize(
    ("now", "expected_rating"),
    [(datetime(2027, 6, 15, 22, 59, tzinfo=UTC), 4.0), (datetime(2027, 6, 15, 23, 0, tzinfo=UTC), None)],
)
async def test_rating_shows_until_the_end_of_the_last_day_in_london(session, now, expected_rating):
    venue = await create_venue(session, rating=4.0, verified_until=date(2027, 6, 15))

    assert build_venue_summary(venue, now).rating == expected_rating
