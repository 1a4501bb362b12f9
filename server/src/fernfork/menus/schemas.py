from uuid import UUID

from pydantic import Field

from fernfork.core.schemas import Schema
from fernfork.menus.models import Allergen, DishTag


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
