from typing import Annotated

from pydantic import Field

from fernfork.core.schemas import RequestSchema
from fernfork.venues.enums import VenueType
from fernfork.venues.fields import (
    AddressLine,
    Description,
    EmptyToNone,
    FeatureNote,
    Features,
    Hours,
    Name,
    Phone,
    PostcodeText,
    Website,
)


class VenueChanges(RequestSchema):
    """An omitted field keeps its value. Null or empty text clears an optional field."""

    name: Name = Field(default_factory=str)
    type: VenueType = Field(default_factory=lambda: VenueType.RESTAURANT)
    description: Description = Field(default_factory=str)
    address_line: Annotated[AddressLine | None, EmptyToNone] = None
    postcode: Annotated[PostcodeText | None, EmptyToNone] = None
    phone: Annotated[Phone | None, EmptyToNone] = None
    website: Annotated[Website | None, EmptyToNone] = None
    hours: Hours = Field(default_factory=list)
    features: Features = Field(default_factory=list)
    feature_note: Annotated[FeatureNote | None, EmptyToNone] = None
