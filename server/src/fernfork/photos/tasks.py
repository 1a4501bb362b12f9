from datetime import datetime, timedelta
from pathlib import Path

from celery.schedules import crontab
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from fernfork.core.jobs import Task
from fernfork.core.runtime import Runtime
from fernfork.media.models import Photo
from fernfork.media.service import delete_photos_where
from fernfork.media.storage import list_photo_directories, list_shard_directories, remove_photo_directories

UNATTACHED_PHOTO_LIFETIME = timedelta(days=30)
# An upload's files exist before its row is committed.
ORPHAN_GRACE_PERIOD = timedelta(days=1)


async def delete_unattached_photos(runtime: Runtime) -> None:
    cutoff = runtime.adapters.clock.get_now() - UNATTACHED_PHOTO_LIFETIME
    async with runtime.open_transaction() as session:
        await delete_photos_where(session, runtime.settings, ~Photo.is_attached & (Photo.created_at <= cutoff))


async def delete_orphaned_photo_files(runtime: Runtime) -> None:
    """Remove files without a row, which a rolled-back upload or an interrupted deletion leaves."""
    cutoff = runtime.adapters.clock.get_now() - ORPHAN_GRACE_PERIOD
    for shard_directory in list_shard_directories(runtime.settings.media_directory):
        directories = list_photo_directories(shard_directory)
        statement = select(Photo.id).where(Photo.id == any_(literal(list(directories), ARRAY(Uuid))))
        async with runtime.open_transaction() as session:
            stored_ids = set(await session.scalars(statement))
        orphans = [directory for photo_id, directory in directories.items() if photo_id not in stored_ids]
        remove_photo_directories(directory for directory in orphans if is_modified_before(directory, cutoff))


def is_modified_before(directory: Path, cutoff: datetime) -> bool:
    return directory.exists() and directory.stat().st_mtime < cutoff.timestamp()


TASKS = [
    Task(delete_unattached_photos, schedule=timedelta(hours=1)),
    Task(delete_orphaned_photo_files, schedule=crontab(hour=4, minute=15)),
]
