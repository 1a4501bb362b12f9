import pytest

from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_venue
from tests.factories.venues import create_menu


async def test_venue_list_has_only_the_venues_of_the_user_in_name_order(owner_client, session, venue_owner):
    await create_venue(session, venue_owner, name="Zest")
    await add_member(session, await create_venue(session, name="apple"), venue_owner, MemberRole.STAFF)
    await create_venue(session, name="Not mine")

    venues = (await owner_client.get("/v1/me/venues")).json()["items"]

    assert [(venue["name"], venue["role"]) for venue in venues] == [("apple", "staff"), ("Zest", "owner")]


@pytest.mark.parametrize(
    ("active", "dish_count", "is_complete"), [(True, 1, True), (True, 0, False), (False, 1, False)]
)
async def test_checklist_needs_a_dish_on_an_active_menu(
    owner_client, session, owned_venue, active, dish_count, is_complete
):
    await create_menu(session, owned_venue, dish_count, active=active)

    venue = (await owner_client.get(f"/v1/venues/{owned_venue.id}/management")).json()

    assert venue["checklist"]["menu"] is is_complete


@pytest.mark.parametrize("path", ["/v1/venues/{}", "/v1/venues/{}/management", "/v1/venues/{}/menus"])
async def test_statement_count_does_not_grow_with_photos_and_dishes(
    owner_client, session, venue_owner, sql_statements, path
):
    statement_counts = []
    for photo_count, dish_count in [(1, 1), (12, 200)]:
        venue = await create_venue(session, venue_owner, photo_count=photo_count)
        await create_menu(session, venue, dish_count)
        sql_statements.clear()
        (await owner_client.get(path.format(venue.id))).raise_for_status()
        statement_counts.append(len(sql_statements))

    assert statement_counts[0] == statement_counts[1]
