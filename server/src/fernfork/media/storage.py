"""Photo files: MEDIA_DIRECTORY/<public or private>/<first two digits of the ID>/<ID>/<variant>."""

import shutil
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.variants import PhotoVariant

SHARD_NAME_LENGTH = 2


def get_public_directory(media_directory: Path, photo_id: UUID) -> Path:
    return media_directory / "public" / photo_id.hex[:SHARD_NAME_LENGTH] / str(photo_id)


def get_private_directory(media_directory: Path, photo_id: UUID) -> Path:
    return media_directory / "private" / photo_id.hex[:SHARD_NAME_LENGTH] / str(photo_id)


def get_photo_directory(media_directory: Path, photo: Photo) -> Path:
    if photo.purpose is PhotoPurpose.EVIDENCE:
        return get_private_directory(media_directory, photo.id)
    return get_public_directory(media_directory, photo.id)


def list_shard_directories(media_directory: Path) -> list[Path]:
    return [*media_directory.glob("public/??"), *media_directory.glob("private/??")]


def list_photo_directories(shard_directory: Path) -> dict[UUID, Path]:
    uuid_pattern = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))
    return {UUID(directory.name): directory for directory in shard_directory.glob(uuid_pattern)}


def write_photo_files(photo_directory: Path, files: dict[PhotoVariant, bytes]) -> None:
    photo_directory.mkdir(parents=True)
    for variant, content in files.items():
        (photo_directory / variant).write_bytes(content)


def remove_photo_directories(photo_directories: Iterable[Path]) -> None:
    """A directory that cannot be removed now is left for the daily clean-up."""
    for photo_directory in photo_directories:
        shutil.rmtree(photo_directory, ignore_errors=True)
