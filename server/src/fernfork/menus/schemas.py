from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator

from fernfork.core.request_ids import CreationRequestId
from fernfork.core.schemas import RequestSchema, Schema
from fernfork.menus.models import Allergen, DishTag
from fernfork.venues.fields import EmptyToNone, Name

MAX_MENUS_PER_VENUE = 20
MAX_DISHES_PER_MENU = 200
MAX_PRICE_PENCE = 999_999
ANIMAL_ALLERGENS = {Allergen.MILK, Allergen.EGGS, Allergen.FISH, Allergen.CRUSTACEANS, Allergen.MOLLUSCS}

DishDescription = Annotated[str, StringConstraints(max_length=300)]


class DishDetail(Schema):
    id: UUID
    name: str
    description: str | None
    price_pence: int
    tags: list[DishTag]
    allergens: list[Allergen] | None = Field(description="Null when not provided; empty when the dish has none")


class MenuDetail(Schema):
    id: UUID
    name: str
    active: bool
    sort_order: int
    dishes: list[DishDetail]


class MenuCreateRequest(RequestSchema):
    name: Name
    active: bool = True
    request_id: CreationRequestId = None


class MenuUpdateRequest(RequestSchema):
    name: Name | None = None
    active: bool | None = None


class MenuOrderRequest(RequestSchema):
    menu_ids: list[UUID] = Field(max_length=MAX_MENUS_PER_VENUE, description="Every menu of the venue, once")


class DishRequest(RequestSchema):
    name: Name
    description: Annotated[DishDescription | None, EmptyToNone] = None
    price_pence: int = Field(ge=0, le=MAX_PRICE_PENCE, strict=True)
    tags: list[DishTag] = Field(default_factory=list, max_length=len(DishTag))
    allergens: list[Allergen] | None = Field(
        default=None, max_length=len(Allergen), description="Null when not provided; empty when the dish has none"
    )

    @field_validator("tags")
    @classmethod
    def normalize_tags(cls, tags: list[DishTag]) -> list[DishTag]:
        return [tag for tag in DishTag if tag in tags]

    @field_validator("allergens")
    @classmethod
    def normalize_allergens(cls, allergens: list[Allergen] | None, info: ValidationInfo) -> list[Allergen] | None:
        if allergens is None:
            return None
        animal_allergens = sorted(ANIMAL_ALLERGENS.intersection(allergens))
        if animal_allergens and DishTag.VEGAN in info.data.get("tags", []):
            raise ValueError(f"A vegan dish can’t contain {' or '.join(animal_allergens)}.")
        return [allergen for allergen in Allergen if allergen in allergens]


class DishCreateRequest(DishRequest):
    request_id: CreationRequestId = None
