from enum import StrEnum

from pydantic import Field

from fernfork.core.cursors import MAX_CURSOR_LENGTH
from fernfork.core.schemas import MAX_PAGE_SIZE, MAX_QUERY_LENGTH, RequestSchema, Schema
from fernfork.loyalty.schemas import StampCardTemplateDetail
from fernfork.media.schemas import PhotoUrls
from fernfork.menus.queries import Diet
from fernfork.menus.schemas import MenuDetail
from fernfork.social.models import SocialPlatform
from fernfork.venues.enums import SustainabilityCategory, VenueFeature, VenueStatus, VenueType, VerificationState
from fernfork.venues.opening_hours import OpeningInterval
from fernfork.venues.summary import VenueSummary

DEFAULT_RADIUS_KM = 10
MAX_RADIUS_KM = 25
DEFAULT_PAGE_SIZE = 20


class VenueSort(StrEnum):
    DISTANCE = "distance"
    RELEVANCE = "relevance"


class VenueSearch(RequestSchema):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    radius_km: float = Field(default=DEFAULT_RADIUS_KM, gt=0, le=MAX_RADIUS_KM)
    sort: VenueSort = Field(default=VenueSort.DISTANCE, description="`relevance` puts verified venues first")
    type: VenueType | None = None
    verified_only: bool = False
    min_rating: float | None = Field(default=None, ge=0, le=5, description="Excludes venues without a rating")
    open_now: bool = False
    diet: Diet | None = Field(default=None, description="Needs such a dish on an active menu; vegan is vegetarian")
    query: str = Field(default="", max_length=MAX_QUERY_LENGTH, description="Words of the venue's name, in order")
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class NearbyVenue(VenueSummary):
    lat: float
    lng: float
    distance_km: float


class VenueSocialLink(Schema):
    platform: SocialPlatform
    url: str


class VenueDetail(VenueSummary):
    """`isAvailable` is false in the preview that members and reviewers get of a venue that diners cannot see."""

    status: VenueStatus
    description: str
    address_line: str | None
    postcode: str | None
    phone: str | None = Field(description="Formatted for display")
    website: str | None
    hours: list[OpeningInterval]
    photos: list[PhotoUrls]
    features: list[VenueFeature]
    feature_note: str | None
    verification_state: VerificationState = Field(description="`verified`, `expired` or `none`: the rest is private")
    category_scores: dict[SustainabilityCategory, int] | None = Field(description="Null unless verified now")
    menus: list[MenuDetail] = Field(description="The active menus")
    stamp_card_template: StampCardTemplateDetail | None = Field(description="Null unless active")
    social_links: list[VenueSocialLink]
    share_url: str
