import math
from uuid import UUID

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from fernfork.venues.enums import VenueStatus
from fernfork.venues.models import Venue
from tests.factories.base import SW1A_1AA
from tests.factories.discovery import VERIFIED, search_venues
from tests.fakes import START_TIME

RADIUS_KM = 10
MICRODEGREE = 1e-6
# No two different positions are mirror images about this origin, so equal distances mean equal positions.
ORIGIN = {"lat": 51.5010093719, "lng": -0.1415883141}

# Within about 17 km, so that some lie outside the radius.
positions = st.fixed_dictionaries(
    {
        name: st.integers(-150_000, 150_000).map(lambda steps, at=at: at + steps * MICRODEGREE)
        for name, at in SW1A_1AA.items()
    }
)
venue_clusters = st.lists(st.tuples(positions, st.lists(st.booleans(), min_size=1, max_size=4)), max_size=12)


def build_venue(**values):
    return Venue(name="Venue", status=VenueStatus.PUBLISHED, created_at=START_TIME, updated_at=START_TIME, **values)


def compute_haversine_km(venue):
    lat, origin_lat = math.radians(venue.lat), math.radians(ORIGIN["lat"])
    lng_difference = math.radians(venue.lng - ORIGIN["lng"])
    haversine = math.sin((lat - origin_lat) / 2) ** 2
    haversine += math.cos(lat) * math.cos(origin_lat) * math.sin(lng_difference / 2) ** 2
    return 2 * 6371 * math.asin(math.sqrt(haversine))


async def read_all_pages(client, **parameters):
    page = await search_venues(client, **parameters)
    venue_ids = [UUID(item["id"]) for item in page["items"]]
    if page["nextCursor"]:
        venue_ids += await read_all_pages(client, **parameters | {"cursor": page["nextCursor"]})
    return venue_ids


@settings(max_examples=40, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
@given(clusters=venue_clusters, limit=st.integers(1, 9), sort=st.sampled_from(["distance", "relevance"]))
async def test_paging_gives_exactly_the_haversine_order(client, session, clusters, limit, sort):
    venues = [
        build_venue(**position, **(VERIFIED if is_verified else {}))
        for position, verified_flags in clusters
        for is_verified in verified_flags
    ]
    await session.execute(delete(Venue))
    session.add_all(venues)
    await session.commit()

    venue_ids = await read_all_pages(client, **ORIGIN, limit=limit, sort=sort)

    expected_venues = sorted(
        (venue for venue in venues if compute_haversine_km(venue) <= RADIUS_KM),
        key=lambda venue: (sort == "relevance" and venue.rating is None, compute_haversine_km(venue), venue.id),
    )
    assert venue_ids == [venue.id for venue in expected_venues]


async def test_70_venues_at_one_postcode_are_each_read_once(client, session):
    venues = [build_venue(**SW1A_1AA) for _ in range(70)]
    session.add_all(venues)
    await session.commit()

    assert await read_all_pages(client, limit=20) == sorted(venue.id for venue in venues)


async def test_full_last_page_has_no_next_cursor(client, session):
    session.add_all([build_venue(**SW1A_1AA), build_venue(**SW1A_1AA)])
    await session.commit()

    assert (await search_venues(client, limit=2))["nextCursor"] is None
