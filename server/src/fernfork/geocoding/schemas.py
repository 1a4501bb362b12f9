from enum import StrEnum

from pydantic import Field

from fernfork.core.schemas import Schema


class LocationKind(StrEnum):
    POSTCODE = "postcode"
    OUTCODE = "outcode"
    TOWN = "town"


class Location(Schema):
    kind: LocationKind
    label: str
    county: str | None = Field(default=None, description="A town's county, or its nation where that is unknown")
    lat: float
    lng: float
