import pytest
from sqlalchemy import select

from dev.graph.state import USER_ID
from fernfork.social.export import export_user_data
from fernfork.social.models import MetaConnection, MetaGrant, MetaLogin
from tests.factories.base import add_member, create_user


@pytest.fixture
async def other_owner_headers(session, sign_in, social_owner):
    user = await create_user(session)
    await add_member(session, social_owner.venue, user)
    return await sign_in(user)


async def test_member_who_leaves_takes_their_token(client, session, social_owner, other_owner_headers):
    await social_owner.connect_page()

    await client.delete(f"/v1/me/venues/{social_owner.venue.id}", headers=social_owner.headers)

    response = await client.get(f"/v1/venues/{social_owner.venue.id}/social-links", headers=other_owner_headers)
    connection = response.json()["metaConnection"]
    assert (connection["syncState"], connection["needsReconnect"]) == ("failed", True)
    assert await session.scalar(select(MetaGrant)) is None


async def test_account_deletion_removes_the_token_and_unfinished_login(
    client, session, social_owner, other_owner_headers
):
    await social_owner.connect_page()
    await social_owner.log_in()

    await client.delete("/v1/me", headers=social_owner.headers)

    assert (await session.scalar(select(MetaGrant)), await session.scalar(select(MetaLogin))) == (None, None)


async def test_venue_deletion_removes_the_connection(client, session, social_owner):
    await social_owner.connect_page()

    await client.delete(f"/v1/venues/{social_owner.venue.id}", headers=social_owner.headers)

    assert await session.scalar(select(MetaConnection)) is None


async def test_export_has_the_connection_and_no_token(session, social_owner):
    await social_owner.connect_page()
    await social_owner.log_in()

    export = await export_user_data(session, social_owner.user.id)

    assert [(item.meta_user_id, item.page_name) for item in export.meta_connections] == [
        (USER_ID, "The Allotment Kitchen")
    ]
    assert (len(export.links), len(export.meta_logins)) == (1, 1)
    assert "token" not in export.model_dump_json().lower()
