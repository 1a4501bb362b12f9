import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from fernfork.media.errors import PhotoNotAttachableError
from fernfork.media.export import export_user_data
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.profile_photos import find_profile_photo, set_profile_photo
from fernfork.media.service import attach_photos, delete_personal_photos, delete_photos
from tests.factories.base import create_photo, create_user
from tests.factories.photos import create_stored_photo, list_stored_photo_ids


@pytest.fixture
async def user(session):
    return await create_user(session)


async def attach_venue_photos(runtime, user, photo_ids, current_ids=()):
    async with runtime.open_transaction() as session:
        return await attach_photos(
            session, photo_ids, purpose=PhotoPurpose.VENUE, user_id=user.id, current_ids=current_ids
        )


async def test_own_uploads_and_current_photos_attach_in_the_given_order(session, runtime, user):
    upload = await create_photo(session, user)
    current_photo = await create_photo(session, await create_user(session), is_attached=True)

    photos = await attach_venue_photos(runtime, user, [upload.id, current_photo.id], current_ids=[current_photo.id])

    assert [(photo.id, photo.is_attached) for photo in photos] == [(upload.id, True), (current_photo.id, True)]


@pytest.mark.parametrize(
    "values",
    [{"purpose": PhotoPurpose.EVIDENCE}, {"purpose": PhotoPurpose.PROFILE}, {"is_attached": True}],
    ids=["evidence", "profile", "attached elsewhere"],
)
async def test_own_photo_of_another_purpose_or_target_is_refused(session, runtime, user, values):
    photo = await create_photo(session, user, **values)

    with pytest.raises(PhotoNotAttachableError):
        await attach_venue_photos(runtime, user, [photo.id])


async def test_upload_of_another_user_is_refused(session, runtime, user):
    photo = await create_photo(session, await create_user(session))

    with pytest.raises(PhotoNotAttachableError):
        await attach_venue_photos(runtime, user, [photo.id])


async def test_unknown_photo_is_refused(runtime, user):
    with pytest.raises(PhotoNotAttachableError):
        await attach_venue_photos(runtime, user, [uuid4()])


async def test_repeated_photo_is_refused(session, runtime, user):
    photo = await create_photo(session, user)

    with pytest.raises(PhotoNotAttachableError, match="twice"):
        await attach_venue_photos(runtime, user, [photo.id, photo.id])


async def test_parallel_attachments_of_one_photo_give_one_success(session, runtime, user):
    photo = await create_photo(session, user)

    attempts = [attach_venue_photos(runtime, user, [photo.id]) for _ in range(4)]
    results = await asyncio.gather(*attempts, return_exceptions=True)

    assert sum(isinstance(result, PhotoNotAttachableError) for result in results) == 3


async def test_files_are_removed_only_when_the_deletion_commits(session, runtime, settings, user):
    photo = await create_stored_photo(session, settings, user)

    async with runtime.open_transaction() as transaction:
        await delete_photos(transaction, settings, [photo.id])
        assert list_stored_photo_ids(settings) == {str(photo.id)}

    assert list_stored_photo_ids(settings) == set()


async def test_deleting_personal_photos_keeps_venue_photos_and_other_users_uploads(session, runtime, settings, user):
    await create_stored_photo(session, settings, user, PhotoPurpose.PROFILE, is_attached=True)
    await create_stored_photo(session, settings, user, PhotoPurpose.EVIDENCE)
    venue_photo = await create_stored_photo(session, settings, user, is_attached=True)
    other_upload = await create_stored_photo(session, settings, await create_user(session))

    async with runtime.open_transaction() as transaction:
        await delete_personal_photos(transaction, settings, user.id)

    assert set(await session.scalars(select(Photo.id))) == {venue_photo.id, other_upload.id}
    assert list_stored_photo_ids(settings) == {str(venue_photo.id), str(other_upload.id)}


async def test_new_profile_photo_replaces_the_previous_one(session, runtime, settings, user):
    await create_stored_photo(session, settings, user, PhotoPurpose.PROFILE, is_attached=True)
    new_photo = await create_stored_photo(session, settings, user, PhotoPurpose.PROFILE)

    async with runtime.open_transaction() as transaction:
        await set_profile_photo(transaction, settings, user.id, new_photo.id)

    assert (await find_profile_photo(session, user.id)).id == new_photo.id
    assert list_stored_photo_ids(settings) == {str(new_photo.id)}


async def test_setting_the_current_profile_photo_keeps_it(session, runtime, settings, user):
    photo = await create_stored_photo(session, settings, user, PhotoPurpose.PROFILE, is_attached=True)

    async with runtime.open_transaction() as transaction:
        await set_profile_photo(transaction, settings, user.id, photo.id)

    assert list_stored_photo_ids(settings) == {str(photo.id)}


async def test_export_lists_only_the_users_uploads(session, user):
    photo = await create_photo(session, user)
    await create_photo(session, await create_user(session))

    exported_photos = await export_user_data(session, user.id)

    assert [exported_photo.url for exported_photo in exported_photos] == [f"/media/{photo.id}/original.jpg"]
