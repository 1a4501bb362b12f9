import asyncio
from uuid import uuid4

import pytest

from fernfork.favourites import service
from fernfork.favourites.export import export_user_data
from fernfork.favourites.models import Favourite
from fernfork.venues.enums import VenueStatus
from fernfork.venues.models import Venue
from tests.factories.base import SW1A_1AA, create_user, create_venue
from tests.fakes import START_TIME

FAVOURITES_URL = "/v1/me/favourites"
UNAVAILABLE_VALUES = [
    {"status": VenueStatus.HIDDEN},
    {"reviewer_hidden_at": START_TIME},
    {"deleted_at": START_TIME},
]


@pytest.fixture
async def headers(session, sign_in):
    return await sign_in(await create_user(session))


async def list_venue_names(client, headers):
    response = await client.get(FAVOURITES_URL, headers=headers)
    return [item["venue"]["name"] for item in response.json()["items"]]


async def create_venues(session, venue_count):
    values = {"status": VenueStatus.PUBLISHED, "created_at": START_TIME, "updated_at": START_TIME, **SW1A_1AA}
    venues = [Venue(name=f"Venue {index}", **values) for index in range(venue_count)]
    session.add_all(venues)
    await session.commit()
    return venues


async def test_favourites_are_listed_newest_first(client, session, clock, headers):
    for name in ["First", "Second", "Third"]:
        venue = await create_venue(session, name=name)
        await client.put(f"{FAVOURITES_URL}/{venue.id}", headers=headers)
        clock.advance_by(minutes=1)

    assert await list_venue_names(client, headers) == ["Third", "Second", "First"]


async def test_adding_again_keeps_the_first_timestamp(client, session, clock, headers):
    venue = await create_venue(session)
    first_response = await client.put(f"{FAVOURITES_URL}/{venue.id}", headers=headers)
    clock.advance_by(hours=1)

    second_response = await client.put(f"{FAVOURITES_URL}/{venue.id}", headers=headers)

    assert second_response.json()["createdAt"] == first_response.json()["createdAt"]


async def test_parallel_additions_create_one_favourite(client, session, headers):
    venue = await create_venue(session, name="Moss")

    responses = await asyncio.gather(*(client.put(f"{FAVOURITES_URL}/{venue.id}", headers=headers) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert await list_venue_names(client, headers) == ["Moss"]


async def test_removal_is_idempotent(client, session, headers):
    venue = await create_venue(session)
    await client.put(f"{FAVOURITES_URL}/{venue.id}", headers=headers)

    responses = [await client.delete(f"{FAVOURITES_URL}/{venue.id}", headers=headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_venue_names(client, headers) == []


async def test_removal_leaves_the_favourite_of_another_user(client, session, sign_in, headers):
    venue = await create_venue(session, name="Moss")
    other_headers = await sign_in(await create_user(session))
    await client.put(f"{FAVOURITES_URL}/{venue.id}", headers=other_headers)

    await client.delete(f"{FAVOURITES_URL}/{venue.id}", headers=headers)

    assert await list_venue_names(client, other_headers) == ["Moss"]
    assert await list_venue_names(client, headers) == []


@pytest.mark.parametrize("values", UNAVAILABLE_VALUES)
async def test_favourite_stays_listed_when_its_venue_becomes_unavailable(client, session, headers, values):
    venue = await create_venue(session)
    await client.put(f"{FAVOURITES_URL}/{venue.id}", headers=headers)
    for name, value in values.items():
        setattr(venue, name, value)
    await session.commit()

    response = await client.get(FAVOURITES_URL, headers=headers)

    assert [item["venue"]["isAvailable"] for item in response.json()["items"]] == [False]


@pytest.mark.parametrize("values", [{"status": VenueStatus.DRAFT}, {"deleted_at": START_TIME}])
async def test_draft_or_deleted_venue_cannot_be_added(client, session, headers, values):
    venue = await create_venue(session, **values)

    response = await client.put(f"{FAVOURITES_URL}/{venue.id}", headers=headers)

    assert (response.status_code, response.json()["code"]) == (404, "venue_not_found")


async def test_unknown_venue_cannot_be_added(client, headers):
    response = await client.put(f"{FAVOURITES_URL}/{uuid4()}", headers=headers)

    assert response.status_code == 404


async def test_addition_past_the_limit_is_refused_and_names_it(client, session, sign_in):
    user = await create_user(session)
    *saved_venues, extra_venue = await create_venues(session, service.MAX_FAVOURITE_COUNT + 1)
    session.add_all(Favourite(user_id=user.id, venue_id=venue.id, created_at=START_TIME) for venue in saved_venues)
    await session.commit()

    response = await client.put(f"{FAVOURITES_URL}/{extra_venue.id}", headers=await sign_in(user))

    assert response.status_code == 409
    assert "500 favourites" in response.json()["message"]


async def test_list_takes_the_same_number_of_queries_for_any_length(client, session, headers, sql_statements):
    statement_counts = []
    for _ in range(3):
        await client.put(f"{FAVOURITES_URL}/{(await create_venue(session)).id}", headers=headers)
        sql_statements.clear()
        await client.get(FAVOURITES_URL, headers=headers)
        statement_counts.append(len(sql_statements))

    assert len(set(statement_counts)) == 1


async def test_export_names_each_favourite(session):
    user = await create_user(session)
    venue = await create_venue(session, name="Moss")
    await service.add_favourite(session, user.id, venue.id, START_TIME)

    favourites = await export_user_data(session, user.id)

    assert [(favourite.venue_name, favourite.created_at) for favourite in favourites] == [("Moss", START_TIME)]
