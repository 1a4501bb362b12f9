import math
from datetime import date

from fernfork.venues.enums import VerificationState
from tests.factories.base import SW1A_1AA

KM_PER_DEGREE_OF_LATITUDE = 6371 * math.pi / 180
VERIFIED = {"stored_verification_state": VerificationState.VERIFIED, "verified_until": date(2027, 6, 15), "rating": 4.0}
EXPIRED = VERIFIED | {"verified_until": date(2027, 1, 12)}


def get_position_north(distance_km):
    """Return the position `distance_km` north of SW1A 1AA."""
    return SW1A_1AA | {"lat": SW1A_1AA["lat"] + distance_km / KM_PER_DEGREE_OF_LATITUDE}


def build_hours(*intervals):
    return [{"day": day, "open": open_time, "close": close_time} for day, open_time, close_time in intervals]


def build_daily_hours(open_time, close_time):
    return build_hours(*((day, open_time, close_time) for day in range(7)))


async def search_venues(client, **parameters):
    """Return a page of the search around SW1A 1AA."""
    response = await client.get("/v1/venues", params=SW1A_1AA | parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def search_venue_names(client, **parameters):
    return [venue["name"] for venue in (await search_venues(client, **parameters))["items"]]
