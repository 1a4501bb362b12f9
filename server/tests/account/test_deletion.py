import asyncio

import pytest
from sqlalchemy import func, select, text

from fernfork.account.service import delete_user_by_email
from fernfork.core.database import Base
from fernfork.core.errors import NotFoundError
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.venues.models import VenueMember
from tests.factories.account import list_user_foreign_keys
from tests.factories.base import add_member, create_user, create_venue
from tests.factories.photos import create_stored_photo, list_stored_photo_ids
from tests.locks import wait_until_blocking


async def list_tables_containing(session, value):
    return [
        table.name
        for table in Base.metadata.sorted_tables
        if await session.scalar(
            text(f'SELECT count(*) FROM "{table.name}" AS entry WHERE strpos(entry::text, :value) > 0'),
            {"value": value},
        )
    ]


def test_every_reference_to_a_user_is_deleted_or_cleared_with_the_user():
    assert [key for key in list_user_foreign_keys() if key.ondelete not in ("CASCADE", "SET NULL")] == []


@pytest.mark.parametrize("attribute", ["id", "email", "display_name"])
async def test_no_row_refers_to_a_deleted_user(client, session, sign_in, sign_in_page, active_user, attribute):
    value = str(getattr(active_user, attribute))
    await sign_in_page.get_authorization_code(active_user.email)
    await sign_in_page.submit_email(active_user.email)
    assert await list_tables_containing(session, value) != []

    await client.delete("/v1/me", headers=await sign_in(active_user))

    assert await list_tables_containing(session, value) == []


async def test_only_the_files_of_a_venue_remain(client, session, settings, sign_in, active_user):
    venue_photo = await create_stored_photo(session, settings, active_user, is_attached=True)

    await client.delete("/v1/me", headers=await sign_in(active_user))

    assert list_stored_photo_ids(settings) == {str(venue_photo.id)}


async def test_an_upload_that_commits_during_the_deletion_is_deleted(client, session, sign_in):
    user = await create_user(session)
    headers = await sign_in(user)
    session.add(Photo(purpose=PhotoPurpose.PROFILE, uploader_id=user.id, blurhash="", created_at=user.created_at))
    await session.flush()
    deletion = asyncio.create_task(client.delete("/v1/me", headers=headers))
    await wait_until_blocking(session)

    await session.commit()

    assert (await deletion).status_code == 204
    assert await session.scalar(select(Photo.id)) is None


async def test_every_token_of_a_deleted_user_is_refused(client, sign_in, active_user):
    phone_headers, tablet_headers = await sign_in(active_user), await sign_in(active_user)

    await client.delete("/v1/me", headers=phone_headers)

    assert (await client.get("/v1/me", headers=phone_headers)).status_code == 401
    assert (await client.get("/v1/me", headers=tablet_headers)).status_code == 401


async def test_the_last_owner_of_a_venue_is_refused_and_loses_nothing(client, session, settings, sign_in, active_user):
    await create_venue(session, active_user)
    headers = await sign_in(active_user)

    response = await client.delete("/v1/me", headers=headers)

    assert (response.status_code, response.json()["code"]) == (409, "last_owner")
    assert len(list_stored_photo_ids(settings)) == 2


async def test_two_owners_deleting_at_once_leave_the_venue_one_owner(client, session, sign_in):
    owners = [await create_user(session), await create_user(session)]
    await add_member(session, await create_venue(session, owners[0]), owners[1])
    all_headers = [await sign_in(owner) for owner in owners]

    responses = await asyncio.gather(*(client.delete("/v1/me", headers=headers) for headers in all_headers))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert await session.scalar(select(func.count()).select_from(VenueMember)) == 1


async def test_the_operator_deletes_an_account_and_its_files_by_email(runtime, session, settings, active_user):
    await delete_user_by_email(runtime, "Nia@Example.org")

    assert await list_tables_containing(session, str(active_user.id)) == []
    assert list_stored_photo_ids(settings) == set()


async def test_deleting_an_unknown_email_names_it(runtime):
    with pytest.raises(NotFoundError, match=r"nobody@example\.org"):
        await delete_user_by_email(runtime, "nobody@example.org")
