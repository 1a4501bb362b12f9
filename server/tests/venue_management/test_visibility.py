import pytest

from fernfork.venues.enums import VenueStatus
from tests.factories.base import SW1A_1AA, create_user, create_venue
from tests.fakes import START_TIME


async def list_discovered_names(client):
    return [venue["name"] for venue in (await client.get("/v1/venues", params=SW1A_1AA)).json()["items"]]


async def test_hidden_venue_leaves_discover(owner_client, owned_venue):
    await owner_client.post(f"/v1/venues/{owned_venue.id}/hide")

    assert await list_discovered_names(owner_client) == []


async def test_restored_venue_returns_to_discover(owner_client, session, venue_owner):
    venue = await create_venue(session, venue_owner, status=VenueStatus.HIDDEN)

    await owner_client.post(f"/v1/venues/{venue.id}/publish")

    assert await list_discovered_names(owner_client) == ["The Fern"]


async def test_owner_sees_a_reviewer_hide_and_cannot_clear_it(owner_client, session, venue_owner):
    venue = await create_venue(session, venue_owner, reviewer_hidden_at=START_TIME, reviewer_hidden_reason="Closed")

    managed_venue = (await owner_client.post(f"/v1/venues/{venue.id}/publish")).json()

    assert (managed_venue["isAvailable"], managed_venue["reviewerHiddenReason"]) == (False, "Closed")


async def test_draft_cannot_be_hidden(owner_client, session, venue_owner):
    venue = await create_venue(session, venue_owner, status=VenueStatus.DRAFT)

    assert (await owner_client.post(f"/v1/venues/{venue.id}/hide")).json()["code"] == "venue_not_published"


@pytest.mark.parametrize("path", ["/v1/venues/{}", "/venues/{}", "/v1/venues/{}/management", "/v1/venues/{}/menus"])
async def test_draft_is_invisible_to_a_non_member(client, session, sign_in, venue_owner, path):
    venue = await create_venue(session, venue_owner, status=VenueStatus.DRAFT)

    response = await client.get(path.format(venue.id), headers=await sign_in(await create_user(session)))

    assert response.status_code == 404
    assert "The Fern" not in response.text


async def test_owner_previews_a_draft(owner_client, session, venue_owner):
    venue = await create_venue(session, venue_owner, status=VenueStatus.DRAFT)

    assert (await owner_client.get(f"/v1/venues/{venue.id}")).json()["name"] == "The Fern"
