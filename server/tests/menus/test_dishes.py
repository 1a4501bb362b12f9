from uuid import uuid4

import pytest

from tests.factories.venues import create_menu

SOUP = {"name": "Soup", "pricePence": 450}


@pytest.fixture
async def menu(session, owned_venue):
    return await create_menu(session, owned_venue, dish_count=1)


def get_dishes_path(menu):
    return f"/v1/venues/{menu.venue_id}/menus/{menu.id}/dishes"


async def list_dishes(client, menu):
    return (await client.get(f"/v1/venues/{menu.venue_id}/menus")).json()["items"][0]["dishes"]


async def test_new_dish_comes_last_with_every_field(owner_client, menu):
    fields = SOUP | {"description": "Leek and potato", "tags": ["vegan", "low-waste"], "allergens": ["celery"]}

    dish_id = (await owner_client.post(get_dishes_path(menu), json=fields)).json()["id"]

    assert (await list_dishes(owner_client, menu))[-1] == fields | {"id": dish_id}


@pytest.mark.parametrize("allergens", [None, []])
async def test_allergens_not_provided_differs_from_none(owner_client, menu, allergens):
    await owner_client.put(f"{get_dishes_path(menu)}/{menu.dishes[0].id}", json=SOUP | {"allergens": allergens})

    dish = (await list_dishes(owner_client, menu))[0]
    assert (dish["name"], dish["allergens"]) == ("Soup", allergens)


@pytest.mark.parametrize("allergen", ["milk", "eggs", "fish", "crustaceans", "molluscs"])
async def test_vegan_dish_with_an_animal_allergen_is_refused(owner_client, menu, allergen):
    response = await owner_client.post(get_dishes_path(menu), json=SOUP | {"tags": ["vegan"], "allergens": [allergen]})

    assert response.json()["fieldErrors"] == {"allergens": f"A vegan dish can’t contain {allergen}."}


async def test_vegetarian_dish_can_contain_milk(owner_client, menu):
    body = SOUP | {"tags": ["vegetarian"], "allergens": ["milk"]}

    assert (await owner_client.post(get_dishes_path(menu), json=body)).status_code == 201


@pytest.mark.parametrize("price_pence", [-1, 4.5, "450", 1_000_000, 10**30])
async def test_price_must_be_whole_pence_within_the_limit(owner_client, menu, price_pence):
    response = await owner_client.post(get_dishes_path(menu), json=SOUP | {"pricePence": price_pence})

    assert list(response.json()["fieldErrors"]) == ["pricePence"]


async def test_dish_is_deleted(owner_client, menu):
    await owner_client.delete(f"{get_dishes_path(menu)}/{menu.dishes[0].id}")

    assert await list_dishes(owner_client, menu) == []


async def test_menu_with_200_dishes_takes_no_more(owner_client, session, owned_venue):
    full_menu = await create_menu(session, owned_venue, dish_count=200)

    response = await owner_client.post(get_dishes_path(full_menu), json=SOUP)

    assert (response.status_code, response.json()["message"]) == (409, "A menu can have up to 200 dishes.")


async def test_retry_after_a_lost_response_creates_no_second_dish(owner_client, menu):
    body = SOUP | {"requestId": str(uuid4())}
    await owner_client.post(get_dishes_path(menu), json=body)

    await owner_client.post(get_dishes_path(menu), json=body | {"name": "Leek soup"})

    assert [dish["name"] for dish in await list_dishes(owner_client, menu)] == ["Dish 0", "Leek soup"]
