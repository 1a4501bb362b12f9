import os
from datetime import timedelta

import pytest
from sqlalchemy import select

from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.storage import get_photo_directory
from fernfork.photos.tasks import delete_orphaned_photo_files, delete_unattached_photos
from tests.factories.base import create_user
from tests.factories.photos import create_stored_photo, list_stored_photo_ids


@pytest.fixture
async def user(session):
    return await create_user(session)


def set_modification_time(settings, photo, instant):
    os.utime(get_photo_directory(settings.media_directory, photo), (instant.timestamp(), instant.timestamp()))


async def test_unattached_photo_is_deleted_after_30_days(session, runtime, settings, clock, user):
    await create_stored_photo(session, settings, user)
    attached_photo = await create_stored_photo(session, settings, user, is_attached=True)
    clock.now += timedelta(days=30)

    await delete_unattached_photos(runtime)

    assert list(await session.scalars(select(Photo.id))) == [attached_photo.id]
    assert list_stored_photo_ids(settings) == {str(attached_photo.id)}


async def test_unattached_photo_is_kept_for_30_days(session, runtime, settings, clock, user):
    photo = await create_stored_photo(session, settings, user)
    clock.now += timedelta(days=30, seconds=-1)

    await delete_unattached_photos(runtime)

    assert list_stored_photo_ids(settings) == {str(photo.id)}


@pytest.mark.parametrize("purpose", [PhotoPurpose.VENUE, PhotoPurpose.EVIDENCE])
async def test_old_files_are_removed_only_when_their_row_is_gone(session, runtime, settings, clock, user, purpose):
    kept_photo, deleted_photo = [await create_stored_photo(session, settings, user, purpose) for _ in range(2)]
    for photo in (kept_photo, deleted_photo):
        set_modification_time(settings, photo, clock.now - timedelta(days=2))
    await session.delete(deleted_photo)
    await session.commit()

    await delete_orphaned_photo_files(runtime)

    assert list_stored_photo_ids(settings) == {str(kept_photo.id)}


async def test_recent_files_without_a_row_are_kept(session, runtime, settings, clock, user):
    photo = await create_stored_photo(session, settings, user)
    set_modification_time(settings, photo, clock.now - timedelta(minutes=1))
    await session.delete(photo)
    await session.commit()

    await delete_orphaned_photo_files(runtime)

    assert list_stored_photo_ids(settings) == {str(photo.id)}
