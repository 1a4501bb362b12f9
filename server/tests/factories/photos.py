from io import BytesIO

from PIL import Image

from fernfork.media.encoding import encode_photo
from fernfork.media.models import PhotoPurpose
from fernfork.media.service import store_photo
from tests.fakes import START_TIME


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(size=(64, 48), color="green", **options):
    return encode_image(Image.new("RGB", size, color), **options)


async def create_stored_photo(session, settings, uploader, purpose=PhotoPurpose.VENUE, is_attached=False):
    """Create a photo with its files."""
    photo = await store_photo(
        session, settings, encode_photo(create_jpeg()), purpose=purpose, uploader_id=uploader.id, now=START_TIME
    )
    photo.is_attached = is_attached
    await session.commit()
    return photo


def list_stored_photo_ids(settings):
    """Return the IDs, as text, that have a file under the media directory."""
    return {path.parent.name for path in settings.media_directory.rglob("*.*")}
