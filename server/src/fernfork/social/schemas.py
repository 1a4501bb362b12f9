from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from fernfork.core.schemas import RequestSchema, Schema
from fernfork.social.models import SyncState
from fernfork.social.profile_urls import FACEBOOK, INSTAGRAM, TIKTOK, X
from fernfork.venues.fields import MAX_WEBSITE_LENGTH, Website

MAX_CODE_LENGTH = 100

ProfileText = Annotated[str, StringConstraints(max_length=MAX_WEBSITE_LENGTH)]


class SyncedField(StrEnum):
    DESCRIPTION = "description"
    PHONE = "phone"
    WEBSITE = "website"
    HOURS = "hours"


class SocialUrlChanges(RequestSchema):
    """A handle or an address for each platform. An omitted field keeps its link; null or empty text removes it."""

    meta: Annotated[ProfileText, AfterValidator(FACEBOOK.normalize_url)] | None = None
    instagram: Annotated[ProfileText, AfterValidator(INSTAGRAM.normalize_url)] | None = None
    tiktok: Annotated[ProfileText, AfterValidator(TIKTOK.normalize_url)] | None = None
    x: Annotated[ProfileText, AfterValidator(X.normalize_url)] | None = None
    other: Website | None = None


class SocialUrls(Schema):
    meta: str | None = None
    instagram: str | None = None
    tiktok: str | None = None
    x: str | None = None
    other: str | None = None


class SkippedField(Schema):
    field: SyncedField
    reason: str


class MetaConnectionDetail(Schema):
    page_id: str
    page_name: str
    sync_state: SyncState
    failure_message: str | None
    needs_reconnect: bool
    last_sync_at: datetime | None = Field(description="The latest successful sync, which the next two fields describe")
    changed_fields: list[SyncedField]
    skipped_fields: list[SkippedField]


class SocialSettings(Schema):
    urls: SocialUrls
    is_meta_sync_available: bool = Field(description="False when the server has no Meta credentials")
    meta_connection: MetaConnectionDetail | None


class MetaLoginRequest(RequestSchema):
    redirect_uri: str = Field(max_length=MAX_WEBSITE_LENGTH, description="The app's `meta-connect` link")


class MetaLoginStart(Schema):
    login_url: str


class MetaPageOption(Schema):
    id: str
    name: str
    is_connectable: bool = Field(description="False when Meta gave no token for the Page")


class MetaPageChoice(RequestSchema):
    connect_code: str = Field(max_length=MAX_CODE_LENGTH)
    page_id: str = Field(max_length=MAX_CODE_LENGTH)
