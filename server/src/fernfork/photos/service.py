import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.rate_limits import RateLimit, consume_rate_limit
from fernfork.core.runtime import Runtime
from fernfork.media.encoding import encode_photo
from fernfork.media.errors import PhotoTooLargeError
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.service import store_photo

MAX_PHOTO_BYTES = 2 * 1024 * 1024
UPLOAD_LIMIT = RateLimit(
    "photo_upload", 200, timedelta(days=1), "You’ve reached the limit of 200 photos a day. Try again tomorrow."
)

# A transparent 25-megapixel image needs about 300 MB, so a process encodes one image at a time.
ENCODING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo_encoding")


async def save_upload(
    session: AsyncSession, runtime: Runtime, file: UploadFile, *, purpose: PhotoPurpose, user_id: UUID, now: datetime
) -> Photo:
    content = await file.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError("That photo is too large. The limit is 2 MB.")
    await consume_rate_limit(session, UPLOAD_LIMIT, user_id, now)
    # The commit counts a refused image too, and frees the connection: uploads that wait for the encoder would
    # otherwise exhaust the pool.
    await runtime.commit_transaction(session)
    encoded_photo = await asyncio.get_running_loop().run_in_executor(ENCODING_EXECUTOR, encode_photo, content)
    return await store_photo(session, runtime.settings, encoded_photo, purpose=purpose, uploader_id=user_id, now=now)
