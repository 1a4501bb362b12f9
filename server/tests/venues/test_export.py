from fernfork.venues.export import export_user_data
from tests.factories.base import add_member, create_user
from tests.factories.venues import create_invite


async def test_export_has_the_memberships_and_invites_of_the_user_only(session, owned_venue, venue_owner):
    second_owner = await create_user(session)
    await add_member(session, owned_venue, second_owner)
    await create_invite(session, owned_venue, venue_owner, role="owner")
    await create_invite(session, owned_venue, second_owner, role="staff")

    data = await export_user_data(session, venue_owner.id)

    assert [(membership.venue_name, membership.role) for membership in data.memberships] == [("The Fern", "owner")]
    assert [invite.role for invite in data.invites] == ["owner"]


async def test_export_omits_invite_codes(session, owned_venue, venue_owner):
    invite = await create_invite(session, owned_venue, venue_owner)

    assert invite.code not in (await export_user_data(session, venue_owner.id)).model_dump_json()
