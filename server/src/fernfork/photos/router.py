import asyncio
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

import fastapi
from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from fernfork.auth.dependencies import CurrentUser
from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now
from fernfork.media.errors import PhotoNotFoundError
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.schemas import PhotoUrls, get_photo_urls
from fernfork.media.storage import get_private_directory, get_public_directory
from fernfork.media.variants import PhotoVariant
from fernfork.photos.service import save_upload
from fernfork.verification.evidence import can_read_evidence_photo

router = APIRouter(tags=["photos"])

PhotoId = Annotated[UUID, fastapi.Path(alias="photoId")]

# The files at a photo's URLs never change: an edit uploads a new photo.
PUBLIC_CACHE_CONTROL = "public, max-age=31536000, immutable"
PRIVATE_CACHE_CONTROL = "private, no-store"
IMAGE_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"image/jpeg": {}, "image/webp": {}}}}


@router.post("/v1/photos", status_code=201)
async def upload_photo(
    user: CurrentUser,
    file: UploadFile,
    purpose: Annotated[PhotoPurpose, Form()],
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> PhotoUrls:
    """Store a JPEG, PNG or WebP of up to 2 MB and 25 megapixels. It is deleted unless attached within 30 days."""
    photo = await save_upload(session, runtime, file, purpose=purpose, user_id=user.id, now=now)
    return get_photo_urls(photo)


@router.get("/media/{photoId}/{variant}", response_class=FileResponse, responses=IMAGE_RESPONSES)
async def get_public_photo(photo_id: PhotoId, variant: PhotoVariant, runtime: AppRuntime) -> FileResponse:
    photo_directory = get_public_directory(runtime.settings.media_directory, photo_id)
    return await build_file_response(photo_directory, variant, PUBLIC_CACHE_CONTROL)


@router.get("/v1/evidence-photos/{photoId}/{variant}", response_class=FileResponse, responses=IMAGE_RESPONSES)
async def get_evidence_photo(
    user: CurrentUser, photo_id: PhotoId, variant: PhotoVariant, session: DatabaseSession, runtime: AppRuntime
) -> FileResponse:
    """A caller without access gets 404, which does not reveal whether the photo exists."""
    photo = await session.get(Photo, photo_id)
    if photo is None or not await can_read_evidence_photo(session, user, photo):
        raise PhotoNotFoundError
    photo_directory = get_private_directory(runtime.settings.media_directory, photo_id)
    return await build_file_response(photo_directory, variant, PRIVATE_CACHE_CONTROL)


async def build_file_response(photo_directory: Path, variant: PhotoVariant, cache_control: str) -> FileResponse:
    path = photo_directory / variant
    try:
        stat_result = await asyncio.to_thread(path.stat)
    except FileNotFoundError as error:
        raise PhotoNotFoundError from error
    headers = {"Cache-Control": cache_control}
    return FileResponse(path, media_type=variant.media_type, headers=headers, stat_result=stat_result)
