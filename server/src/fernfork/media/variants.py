from enum import StrEnum


class PhotoVariant(StrEnum):
    """The stored files of one photo. Each value is the file name, on disk and in the URL."""

    ORIGINAL = "original.jpg"
    CARD = "card.webp"
    THUMBNAIL = "thumbnail.webp"

    @property
    def media_type(self) -> str:
        return "image/jpeg" if self is PhotoVariant.ORIGINAL else "image/webp"
