import asyncio
from uuid import uuid4

import pytest

from tests.factories.base import create_venue
from tests.factories.venues import create_menu


@pytest.fixture
def venue_path(owned_venue):
    return f"/v1/venues/{owned_venue.id}"


async def list_menu_names(client, venue_path):
    return [menu["name"] for menu in (await client.get(f"{venue_path}/menus")).json()["items"]]


async def test_new_menu_comes_last(owner_client, session, owned_venue, venue_path):
    await create_menu(session, owned_venue, name="Lunch", sort_order=5)

    await owner_client.post(f"{venue_path}/menus", json={"name": "Dinner"})

    assert await list_menu_names(owner_client, venue_path) == ["Lunch", "Dinner"]


async def test_menus_are_reordered(owner_client, session, owned_venue, venue_path):
    lunch = await create_menu(session, owned_venue, name="Lunch", sort_order=0)
    brunch = await create_menu(session, owned_venue, name="Brunch", sort_order=1)

    await owner_client.put(f"{venue_path}/menu-order", json={"menuIds": [str(brunch.id), str(lunch.id)]})

    assert await list_menu_names(owner_client, venue_path) == ["Brunch", "Lunch"]


async def test_order_with_a_menu_of_another_venue_is_refused(owner_client, session, owned_venue, venue_path):
    await create_menu(session, owned_venue)
    foreign_menu = await create_menu(session, await create_venue(session))

    response = await owner_client.put(f"{venue_path}/menu-order", json={"menuIds": [str(foreign_menu.id)]})

    assert response.status_code == 409


async def test_inactive_menu_is_shown_to_the_owner_only(owner_client, session, owned_venue, venue_path):
    menu = await create_menu(session, owned_venue, dish_count=1)

    await owner_client.patch(f"{venue_path}/menus/{menu.id}", json={"active": False})

    assert await list_menu_names(owner_client, venue_path) == ["Lunch"]
    assert (await owner_client.get(venue_path)).json()["menus"] == []


async def test_renaming_keeps_a_menu_inactive(owner_client, session, owned_venue, venue_path):
    menu = await create_menu(session, owned_venue, active=False)

    await owner_client.patch(f"{venue_path}/menus/{menu.id}", json={"name": "Winter"})

    await session.refresh(menu)
    assert (menu.name, menu.active) == ("Winter", False)


async def test_menu_with_dishes_is_deleted(owner_client, session, owned_venue, venue_path):
    menu = await create_menu(session, owned_venue, dish_count=2)

    await owner_client.delete(f"{venue_path}/menus/{menu.id}")

    assert await list_menu_names(owner_client, venue_path) == []


async def test_parallel_requests_stop_at_20_menus(owner_client, session, owned_venue, venue_path):
    for index in range(19):
        await create_menu(session, owned_venue, sort_order=index)

    responses = await asyncio.gather(*[owner_client.post(f"{venue_path}/menus", json={"name": n}) for n in "AB"])

    messages = {response.json().get("message") for response in responses}
    assert messages == {None, "A venue can have up to 20 menus."}


async def test_retry_after_a_lost_response_creates_no_second_menu(owner_client, venue_path):
    body = {"name": "Lunch", "requestId": str(uuid4())}
    await owner_client.post(f"{venue_path}/menus", json=body)

    response = await owner_client.post(f"{venue_path}/menus", json=body)

    assert response.status_code == 201
    assert await list_menu_names(owner_client, venue_path) == ["Lunch"]
