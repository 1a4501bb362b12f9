import base64

import pytest

from fernfork.venues.enums import VenueStatus, VenueType
from tests.factories.base import SW1A_1AA, create_venue
from tests.factories.discovery import (
    EXPIRED,
    VERIFIED,
    get_position_north,
    search_venue_names,
    search_venues,
)
from tests.factories.venues import create_menu
from tests.fakes import START_TIME


async def test_acceptance_check_1_venue_2_km_away_is_listed_with_its_distance(client, session):
    venue = await create_venue(session, **get_position_north(2))

    [item] = (await search_venues(client))["items"]

    assert (item["id"], item["distanceKm"]) == (str(venue.id), 2.0)
    assert item["coverPhoto"]["id"] == str(venue.cover_photo_id)


async def test_acceptance_check_2_list_loads_around_a_typed_postcode(client, session, postcodes):
    await create_venue(session, name="London", **get_position_north(1))
    await create_venue(session, name="Manchester", lat=53.483, lng=-2.231)

    [location] = (await client.get("/v1/locations", params={"query": "SW1A 1AA"})).json()["items"]

    assert await search_venue_names(client, lat=location["lat"], lng=location["lng"]) == ["London"]


@pytest.mark.parametrize(
    ("parameters", "expected_names"), [({}, ["9.99"]), ({"radiusKm": 25}, ["9.99", "10.01", "24.99"])]
)
async def test_radius_defaults_to_10_km_and_widens_to_25(client, session, parameters, expected_names):
    for distance_km in (25.01, 24.99, 10.01, 9.99):
        await create_venue(session, name=str(distance_km), **get_position_north(distance_km))

    assert await search_venue_names(client, **parameters) == expected_names


@pytest.mark.parametrize(
    "values",
    [
        {"status": VenueStatus.DRAFT},
        {"status": VenueStatus.HIDDEN},
        {"reviewer_hidden_at": START_TIME},
        {"deleted_at": START_TIME},
    ],
)
async def test_unavailable_venue_is_not_listed(client, session, values):
    await create_venue(session, **values)

    assert await search_venue_names(client) == []


async def test_relevance_puts_verified_venues_first(client, session):
    await create_venue(session, name="Expired", **EXPIRED, **get_position_north(1))
    await create_venue(session, name="Unverified", **get_position_north(2))
    await create_venue(session, name="Verified", **VERIFIED, **get_position_north(3))

    assert await search_venue_names(client, sort="relevance") == ["Verified", "Expired", "Unverified"]


async def test_type_filter_keeps_that_type(client, session):
    await create_venue(session, name="Cafe", type=VenueType.CAFE)
    await create_venue(session, name="Bar", type=VenueType.BAR)

    assert await search_venue_names(client, type="cafe") == ["Cafe"]


@pytest.mark.parametrize("parameters", [{"verifiedOnly": True}, {"minRating": 0}])
async def test_badge_filters_exclude_unrated_and_expired_venues(client, session, parameters):
    await create_venue(session, name="Verified", **VERIFIED)
    await create_venue(session, name="Expired", **EXPIRED)
    await create_venue(session, name="Unrated")

    assert await search_venue_names(client, **parameters) == ["Verified"]


async def test_minimum_rating_is_inclusive(client, session):
    await create_venue(session, name="4.2", **VERIFIED | {"rating": 4.2})
    await create_venue(session, name="4.0", **VERIFIED | {"rating": 4.0})

    assert await search_venue_names(client, minRating=4.2) == ["4.2"]


@pytest.mark.parametrize(("diet", "expected_names"), [("vegan", {"Vegan"}), ("vegetarian", {"Vegan", "Vegetarian"})])
async def test_diet_filter_needs_a_dish_on_an_active_menu(client, session, diet, expected_names):
    await create_menu(session, await create_venue(session, name="Vegan"), dish_count=1, tags=["vegan"])
    await create_menu(session, await create_venue(session, name="Vegetarian"), dish_count=1, tags=["vegetarian"])
    await create_menu(session, await create_venue(session, name="Local"), dish_count=1, tags=["local"])
    await create_menu(session, await create_venue(session, name="Inactive"), dish_count=1, tags=["vegan"], active=False)

    assert set(await search_venue_names(client, diet=diet)) == expected_names


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("cafe", ["Green Leaf Café"]),
        ("  GREEN  café ", ["Green Leaf Café"]),
        ("100%", ["100% Plants"]),
        ("％", ["100% Plants"]),
        ("_", []),
        ("\\", []),
        ("rosas fish and chips", ["Rosa’s Fish & Chips"]),
        ("'; DROP TABLE venue; --", []),
    ],
)
async def test_name_search_matches_text_as_people_type_it(client, session, query, expected_names):
    for name in ("Green Leaf Café", "100% Plants", "1000 Trades", "Rosa’s Fish & Chips"):
        await create_venue(session, name=name)

    assert await search_venue_names(client, query=query) == expected_names


async def test_radius_above_the_limit_is_refused_with_the_parameter_and_value(client):
    response = await client.get("/v1/venues", params=SW1A_1AA | {"radiusKm": 40})

    assert response.json()["message"] == "radiusKm must be at most 25, got 40"


def encode_json_cursor(text):
    return base64.urlsafe_b64encode(text.encode()).decode()


@pytest.mark.parametrize(
    "parameters",
    [
        {"lat": 90.1},
        {"lat": "NaN"},
        {"lat": ""},
        {"lng": -181},
        {"lng": "1e999"},
        {"radiusKm": 0},
        {"limit": 0},
        {"limit": 101},
        {"limit": "9" * 30},
        {"minRating": 5.1},
        {"sort": "name"},
        {"type": "pub"},
        {"diet": "keto"},
        {"query": "a" * 101},
        {"query": "caf\x00e"},
        {"cursor": "not a cursor é"},
        {"cursor": encode_json_cursor('{"is_verified":true,"chord_length":NaN,"id":"' + "0" * 32 + '"}')},
    ],
    ids=str,
)
async def test_parameter_out_of_range_is_refused(client, parameters):
    response = await client.get("/v1/venues", params=SW1A_1AA | parameters)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
    assert next(iter(parameters)) in response.text
