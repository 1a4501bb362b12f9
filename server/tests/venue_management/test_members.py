import asyncio

import pytest
from sqlalchemy import select

from fernfork.venues.enums import MemberRole
from fernfork.venues.membership import list_owners
from fernfork.venues.models import VenueInvite
from tests.factories.base import add_member, create_user, create_venue
from tests.factories.venues import create_invite


@pytest.fixture
async def second_owner(session, owned_venue):
    user = await create_user(session, display_name="Priya")
    await add_member(session, owned_venue, user)
    return user


async def test_team_shows_display_names_and_no_account_details(owner_client, session, owned_venue):
    staff_user = await create_user(session, display_name="Tom")
    await add_member(session, owned_venue, staff_user, MemberRole.STAFF)

    response = await owner_client.get(f"/v1/venues/{owned_venue.id}/team")

    members = [(member["displayName"], member["isCurrentUser"]) for member in response.json()["members"]]
    assert members == [("Olive", True), ("Tom", False)]
    assert staff_user.email not in response.text
    assert str(staff_user.id) not in response.text


async def test_removed_member_is_notified_and_loses_the_venue(
    owner_client, session, sign_in, owned_venue, event_publisher
):
    staff_user = await create_user(session)
    member = await add_member(session, owned_venue, staff_user, MemberRole.STAFF)

    await owner_client.delete(f"/v1/venues/{owned_venue.id}/members/{member.id}")

    assert [event["type"] for event in event_publisher.list_events(staff_user)] == ["team_changed"]
    assert (await owner_client.get("/v1/me/venues", headers=await sign_in(staff_user))).json()["items"] == []


async def test_last_owner_cannot_leave(owner_client, session, owned_venue):
    await add_member(session, owned_venue, await create_user(session), MemberRole.STAFF)

    response = await owner_client.delete(f"/v1/me/venues/{owned_venue.id}")

    assert (response.status_code, response.json()["code"]) == (409, "last_owner")


async def test_owner_transfers_the_venue_by_leaving(owner_client, session, owned_venue, second_owner):
    await owner_client.delete(f"/v1/me/venues/{owned_venue.id}")

    assert await list_owners(session, owned_venue.id) == [second_owner]


async def test_one_owner_remains_when_both_leave_at_once(
    client, session, sign_in, owned_venue, venue_owner, second_owner
):
    all_headers = [await sign_in(venue_owner), await sign_in(second_owner)]

    await asyncio.gather(*[client.delete(f"/v1/me/venues/{owned_venue.id}", headers=item) for item in all_headers])

    assert len(await list_owners(session, owned_venue.id)) == 1


async def test_one_owner_remains_when_one_leaves_as_the_other_deletes_their_account(
    owner_client, session, sign_in, owned_venue, second_owner
):
    second_headers = await sign_in(second_owner)

    await asyncio.gather(
        owner_client.delete(f"/v1/me/venues/{owned_venue.id}"), owner_client.delete("/v1/me", headers=second_headers)
    )

    assert len(await list_owners(session, owned_venue.id)) == 1


async def test_only_solely_owned_venues_block_account_deletion(owner_client, session, venue_owner, second_owner):
    await create_venue(session, venue_owner, name="Mine alone")
    await add_member(session, await create_venue(session, second_owner), venue_owner, MemberRole.STAFF)

    venues = (await owner_client.get("/v1/me/blocking-venues")).json()["items"]

    assert [venue["name"] for venue in venues] == ["Mine alone"]


async def test_account_deletion_removes_the_membership_and_its_invites(
    owner_client, session, owned_venue, venue_owner, second_owner
):
    await create_invite(session, owned_venue, venue_owner)

    await owner_client.delete("/v1/me")

    assert await list_owners(session, owned_venue.id) == [second_owner]
    assert list(await session.scalars(select(VenueInvite))) == []
