import unicodedata
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from fernfork.core.schemas import MAX_QUERY_LENGTH, RequestSchema, Schema
from fernfork.geocoding.schemas import Location
from fernfork.media.schemas import PhotoUrls

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 40
# These reverse the text that follows a name wherever it is shown.
DIRECTION_CONTROL_CLASSES = {"LRE", "RLE", "LRO", "RLO", "PDF", "LRI", "RLI", "FSI", "PDI"}


def normalize_display_name(typed_name: str) -> str:
    characters = (
        character
        for character in unicodedata.normalize("NFC", typed_name)
        if unicodedata.bidirectional(character) not in DIRECTION_CONTROL_CLASSES
    )
    name = " ".join("".join(characters).split())
    categories = [unicodedata.category(character) for character in name]
    if "Cc" in categories:
        raise ValueError("This contains a hidden character. Type it again.")
    if sum(category not in ("Cf", "Zs") for category in categories) < MIN_DISPLAY_NAME_LENGTH:
        raise ValueError(f"Use at least {MIN_DISPLAY_NAME_LENGTH} characters.")
    return name


DisplayName = Annotated[
    str,
    Field(min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(normalize_display_name),
]


class UserRole(StrEnum):
    DINER = "diner"
    MANAGER = "manager"
    REVIEWER = "reviewer"


class UserProfile(Schema):
    id: UUID
    email: str
    display_name: str | None = Field(description="Null until profile setup is finished")
    home_postcode: str | None
    home_location: Location | None = Field(description="The centre of homePostcode")
    photo: PhotoUrls | None
    roles: list[UserRole]
    created_at: datetime


class ProfileUpdateRequest(RequestSchema):
    """An absent field keeps its value. Null removes the postcode or the photo, and keeps the name."""

    display_name: DisplayName | None = None
    home_postcode: str | None = Field(default=None, max_length=MAX_QUERY_LENGTH)
    photo_id: UUID | None = None
