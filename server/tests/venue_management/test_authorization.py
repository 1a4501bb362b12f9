"""Every venue, menu, dish and member route, for every kind of caller."""

from typing import NamedTuple

import pytest

from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_user, create_venue
from tests.factories.venues import create_invite, create_menu


class Route(NamedTuple):
    method: str
    path: str
    owner_status: int
    body: dict | None = None
    staff_status: int = 403

    def __str__(self):
        return f"{self.method} {self.path}"


VENUE_PATH = "/v1/venues/{venueId}"
DISH = {"name": "Soup", "pricePence": 450}

VENUE_ROUTES = [
    Route("GET", f"{VENUE_PATH}/management", 200),
    Route("PATCH", VENUE_PATH, 200, {"version": 1, "name": "Renamed"}),
    Route("POST", f"{VENUE_PATH}/publish", 200),
    Route("POST", f"{VENUE_PATH}/hide", 200),
    Route("GET", f"{VENUE_PATH}/deletion-impact", 200),
    Route("DELETE", VENUE_PATH, 204),
    Route("GET", f"{VENUE_PATH}/team", 200),
    Route("POST", f"{VENUE_PATH}/invites", 201, {"role": "owner"}),
    Route("DELETE", "/v1/me/venues/{venueId}", 204, staff_status=204),
    Route("GET", f"{VENUE_PATH}/menus", 200),
    Route("POST", f"{VENUE_PATH}/menus", 201, {"name": "Dinner"}),
    Route("PUT", f"{VENUE_PATH}/menu-order", 204),
]
NESTED_ROUTES = [
    Route("DELETE", VENUE_PATH + "/invites/{inviteId}", 204),
    Route("DELETE", VENUE_PATH + "/members/{memberId}", 204),
    Route("PATCH", VENUE_PATH + "/menus/{menuId}", 204, {"active": False}),
    Route("DELETE", VENUE_PATH + "/menus/{menuId}", 204),
    Route("POST", VENUE_PATH + "/menus/{menuId}/dishes", 201, DISH),
    Route("PUT", VENUE_PATH + "/menus/{menuId}/dishes/{dishId}", 200, DISH),
    Route("DELETE", VENUE_PATH + "/menus/{menuId}/dishes/{dishId}", 204),
]
ACCOUNT_ROUTES = [
    Route("GET", "/v1/me/venues", 200),
    Route("GET", "/v1/me/blocking-venues", 200),
    Route("POST", "/v1/me/venues", 404, {"code": "0000000000"}),
    Route("POST", "/v1/venues", 201, {"name": "New"}),
]
MEMBER_ROUTES = VENUE_ROUTES + NESTED_ROUTES


async def create_venue_rows(session, owner):
    """Create a venue with a second owner, a menu, a dish and an invite, and return it with the path parameters."""
    venue = await create_venue(session, owner)
    member = await add_member(session, venue, await create_user(session))
    menu = await create_menu(session, venue, dish_count=1)
    invite = await create_invite(session, venue, owner)
    rows = {"venueId": venue, "memberId": member, "menuId": menu, "dishId": menu.dishes[0], "inviteId": invite}
    return venue, {name: str(row.id) for name, row in rows.items()}


async def send_request(client, route, ids, headers):
    body = {"menuIds": [ids["menuId"]]} if route.path.endswith("menu-order") else route.body
    return await client.request(route.method, route.path.format(**ids), json=body, headers=headers)


def test_table_lists_every_route(app):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if {"venue_management", "menus"} & set(operation.get("tags", []))
    }

    assert routes == {str(route) for route in MEMBER_ROUTES + ACCOUNT_ROUTES}


@pytest.mark.parametrize("route", MEMBER_ROUTES, ids=str)
async def test_only_the_required_role_passes(client, session, sign_in, venue_owner, route):
    venue, ids = await create_venue_rows(session, venue_owner)
    staff_user, other_owner = await create_user(session), await create_user(session)
    await add_member(session, venue, staff_user, MemberRole.STAFF)
    await create_venue(session, other_owner)
    headers_by_caller = {
        "signed out": {},
        "stranger": await sign_in(await create_user(session)),
        "other owner": await sign_in(other_owner),
        "staff": await sign_in(staff_user),
        "owner": await sign_in(venue_owner),
    }

    statuses = {
        caller: (await send_request(client, route, ids, headers)).status_code
        for caller, headers in headers_by_caller.items()
    }

    assert statuses == {
        "signed out": 401,
        "stranger": 404,
        "other owner": 404,
        "staff": route.staff_status,
        "owner": route.owner_status,
    }


@pytest.mark.parametrize("route", ACCOUNT_ROUTES, ids=str)
async def test_account_route_needs_only_a_session(client, sign_in, venue_owner, route):
    assert (await send_request(client, route, {}, {})).status_code == 401
    assert (await send_request(client, route, {}, await sign_in(venue_owner))).status_code == route.owner_status


@pytest.mark.parametrize(
    ("route", "foreign_parameters"),
    [(route, ["memberId", "inviteId", "menuId", "dishId"]) for route in NESTED_ROUTES]
    + [(route, ["dishId"]) for route in NESTED_ROUTES if "{dishId}" in route.path]
    + [(route, ["venueId"]) for route in NESTED_ROUTES],
    ids=str,
)
async def test_owner_cannot_mix_own_ids_with_those_of_another_venue(
    owner_client, session, venue_owner, route, foreign_parameters
):
    _, own_ids = await create_venue_rows(session, venue_owner)
    _, foreign_ids = await create_venue_rows(session, await create_user(session))
    mixed_ids = own_ids | {name: foreign_ids[name] for name in foreign_parameters}

    assert (await send_request(owner_client, route, mixed_ids, {})).status_code == 404


async def test_authorization_comes_before_validation(client, session, sign_in, owned_venue):
    headers = await sign_in(await create_user(session))

    response = await client.patch(f"/v1/venues/{owned_venue.id}", json={"name": ""}, headers=headers)

    assert response.status_code == 404
