from uuid import UUID

from fernfork.core.schemas import Schema
from fernfork.media.models import Photo, PhotoPurpose
from fernfork.media.variants import PhotoVariant


class PhotoUrls(Schema):
    """The URLs are paths on the API's origin."""

    id: UUID
    url: str
    card_url: str
    thumbnail_url: str
    blurhash: str


def build_photo_urls(photo_id: UUID, blurhash: str, purpose: PhotoPurpose) -> PhotoUrls:
    prefix = f"/v1/evidence-photos/{photo_id}" if purpose is PhotoPurpose.EVIDENCE else f"/media/{photo_id}"
    return PhotoUrls(
        id=photo_id,
        url=f"{prefix}/{PhotoVariant.ORIGINAL}",
        card_url=f"{prefix}/{PhotoVariant.CARD}",
        thumbnail_url=f"{prefix}/{PhotoVariant.THUMBNAIL}",
        blurhash=blurhash,
    )


def get_photo_urls(photo: Photo) -> PhotoUrls:
    return build_photo_urls(photo.id, photo.blurhash, photo.purpose)
