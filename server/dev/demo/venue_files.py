"""The format of the files in venue_data/. Each describes one invented venue at a real postcode."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from fernfork.menus.models import Allergen, DishTag
from fernfork.social.models import SocialPlatform
from fernfork.venues.enums import SustainabilityCategory, VenueFeature, VenueStatus, VenueType, VerificationState

VENUE_DATA_DIRECTORY = Path(__file__).parent / "venue_data"


class DemoRecord(BaseModel):
    model_config = ConfigDict(extra="forbid")


class DemoDish(DemoRecord):
    name: str
    description: str | None = None
    price_pence: int
    tags: list[DishTag]
    allergens: list[Allergen] | None = None


class DemoMenu(DemoRecord):
    name: str
    dishes: list[DemoDish]


class DemoHours(DemoRecord):
    days: list[int]
    open: str
    close: str


class DemoStampCard(DemoRecord):
    stamps_required: int
    reward_text: str


class DemoVerification(DemoRecord):
    state: VerificationState = VerificationState.NONE
    # Counted from the day of seeding. A negative value gives an expired venue.
    days_until_expiry: int = 0
    scores: dict[SustainabilityCategory, int] = {}


class DemoVenue(DemoRecord):
    name: str
    type: VenueType
    description: str
    address_line: str
    postcode: str
    phone: str | None = None
    website: str | None = None
    status: VenueStatus = VenueStatus.PUBLISHED
    is_owned_by_demo_manager: bool = False
    pictures: list[str]
    features: list[VenueFeature]
    feature_note: str | None = None
    hours: list[DemoHours] = []
    stamp_card: DemoStampCard | None = None
    social_links: dict[SocialPlatform, str] = {}
    verification: DemoVerification = DemoVerification()
    menus: list[DemoMenu] = []


def read_demo_venues() -> list[DemoVenue]:
    paths = sorted(VENUE_DATA_DIRECTORY.glob("*.toml"))
    return [DemoVenue.model_validate(tomllib.loads(path.read_text(encoding="utf-8"))) for path in paths]
