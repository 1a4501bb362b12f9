import asyncio

import pytest
from sqlalchemy import select

from fernfork.venue_management.tasks import delete_expired_invites
from fernfork.venues.enums import MemberRole
from fernfork.venues.models import VenueInvite
from tests.factories.base import add_member, create_user, create_venue
from tests.factories.venues import create_invite


@pytest.fixture
def join_venue(client, session, sign_in):
    """Sends `code` as `user`, or as a new user."""

    async def send_code(code, user=None):
        headers = await sign_in(user or await create_user(session))
        return await client.post("/v1/me/venues", json={"code": code}, headers=headers)

    return send_code


@pytest.mark.parametrize("role", ["owner", "staff"])
async def test_invite_adds_a_member_with_its_role(owner_client, owned_venue, join_venue, role):
    invite = (await owner_client.post(f"/v1/venues/{owned_venue.id}/invites", json={"role": role})).json()

    venue = (await join_venue(invite["code"])).json()

    assert (venue["id"], venue["role"]) == (str(owned_venue.id), role)


async def test_code_ignores_case_separators_and_similar_letters(session, owned_venue, venue_owner, join_venue):
    await create_invite(session, owned_venue, venue_owner, code="AB01123456")

    assert (await join_venue(" abOl-I 23456 ")).status_code == 201


async def test_code_admits_one_of_several_parallel_users(session, owned_venue, venue_owner, join_venue):
    invite = await create_invite(session, owned_venue, venue_owner)
    users = [await create_user(session) for _ in range(3)]

    responses = await asyncio.gather(*[join_venue(invite.code, user) for user in users])

    assert sorted(response.json().get("code", "") for response in responses) == ["", "invite_used", "invite_used"]


@pytest.mark.parametrize(("seconds", "expected_status"), [(-1, 201), (0, 409)])
async def test_code_lasts_seven_days(owner_client, owned_venue, clock, join_venue, seconds, expected_status):
    invite = (await owner_client.post(f"/v1/venues/{owned_venue.id}/invites", json={"role": "staff"})).json()

    clock.advance_by(days=7, seconds=seconds)

    assert (await join_venue(invite["code"])).status_code == expected_status


async def test_owner_invite_promotes_staff(session, owned_venue, venue_owner, join_venue):
    staff_user = await create_user(session)
    await add_member(session, owned_venue, staff_user, MemberRole.STAFF)
    invite = await create_invite(session, owned_venue, venue_owner, role=MemberRole.OWNER)

    assert (await join_venue(invite.code, staff_user)).json()["role"] == "owner"


async def test_owner_who_enters_a_staff_code_does_not_use_it(session, owned_venue, venue_owner, join_venue):
    invite = await create_invite(session, owned_venue, venue_owner)

    assert (await join_venue(invite.code, venue_owner)).json()["code"] == "already_member"
    assert (await join_venue(invite.code)).status_code == 201


async def test_revoked_code_is_refused(owner_client, session, owned_venue, venue_owner, join_venue):
    invite = await create_invite(session, owned_venue, venue_owner)

    await owner_client.delete(f"/v1/venues/{owned_venue.id}/invites/{invite.id}")

    assert (await join_venue(invite.code)).json()["code"] == "invite_not_found"


async def test_removing_a_member_revokes_their_invites(owner_client, session, owned_venue, join_venue):
    second_owner = await create_user(session)
    member = await add_member(session, owned_venue, second_owner)
    invite = await create_invite(session, owned_venue, second_owner, role=MemberRole.OWNER)

    await owner_client.delete(f"/v1/venues/{owned_venue.id}/members/{member.id}")

    assert (await join_venue(invite.code, second_owner)).json()["code"] == "invite_not_found"


async def test_team_lists_only_open_invites(owner_client, session, owned_venue, venue_owner, clock):
    open_invite = await create_invite(session, owned_venue, venue_owner)
    await create_invite(session, owned_venue, venue_owner, expires_at=clock.now)
    await create_invite(session, owned_venue, venue_owner, accepted_at=clock.now)

    team = (await owner_client.get(f"/v1/venues/{owned_venue.id}/team")).json()

    assert [invite["code"] for invite in team["invites"]] == [open_invite.code]


async def test_ten_unknown_codes_block_a_valid_one(session, owned_venue, venue_owner, join_venue):
    invite = await create_invite(session, owned_venue, venue_owner)
    user = await create_user(session)
    for _ in range(10):
        await join_venue("0000000000", user)

    assert (await join_venue(invite.code, user)).status_code == 429


async def test_expired_code_is_not_counted_as_a_guess(session, owned_venue, venue_owner, clock, join_venue):
    invite = await create_invite(session, owned_venue, venue_owner, expires_at=clock.now)
    user = await create_user(session)

    error_codes = {(await join_venue(invite.code, user)).json()["code"] for _ in range(11)}

    assert error_codes == {"invite_expired"}


async def test_venue_with_50_members_admits_no_more(session, owned_venue, venue_owner, join_venue):
    for _ in range(49):
        await add_member(session, owned_venue, await create_user(session), MemberRole.STAFF)
    invite = await create_invite(session, owned_venue, venue_owner)

    assert (await join_venue(invite.code)).json()["message"] == "A venue can have up to 50 people on its team."


async def test_owner_of_100_venues_cannot_accept_an_owner_invite(session, owned_venue, venue_owner, join_venue):
    user = await create_user(session)
    for _ in range(100):
        await create_venue(session, user, photo_count=0)
    invite = await create_invite(session, owned_venue, venue_owner, role=MemberRole.OWNER)

    assert (await join_venue(invite.code, user)).json()["code"] == "limit_reached"


async def test_venue_with_50_open_invites_gets_no_more(owner_client, session, owned_venue, venue_owner):
    for _ in range(50):
        await create_invite(session, owned_venue, venue_owner)

    response = await owner_client.post(f"/v1/venues/{owned_venue.id}/invites", json={"role": "staff"})

    assert response.json()["code"] == "limit_reached"


async def test_invite_is_deleted_30_days_after_it_expires(session, runtime, owned_venue, venue_owner, clock):
    await create_invite(session, owned_venue, venue_owner, expires_at=clock.now)
    later_invite = await create_invite(session, owned_venue, venue_owner)
    clock.advance_by(days=30)

    await delete_expired_invites(runtime)

    assert list(await session.scalars(select(VenueInvite.id))) == [later_invite.id]
