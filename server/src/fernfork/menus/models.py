from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fernfork.core.database import Entity


class DishTag(StrEnum):
    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"
    LOCAL = "local"
    SEASONAL = "seasonal"
    LOW_WASTE = "low-waste"


class Allergen(StrEnum):
    CELERY = "celery"
    GLUTEN = "gluten"
    CRUSTACEANS = "crustaceans"
    EGGS = "eggs"
    FISH = "fish"
    LUPIN = "lupin"
    MILK = "milk"
    MOLLUSCS = "molluscs"
    MUSTARD = "mustard"
    PEANUTS = "peanuts"
    SESAME = "sesame"
    SOYA = "soya"
    SULPHITES = "sulphites"
    TREE_NUTS = "tree_nuts"


class Dish(Entity):
    __tablename__ = "dish"

    menu_id: Mapped[UUID] = mapped_column(ForeignKey("menu.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    description: Mapped[str | None]
    price_pence: Mapped[int]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # NULL means "not provided"; an empty array means "none of the 14".
    allergens: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    sort_order: Mapped[int]


class Menu(Entity):
    __tablename__ = "menu"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    sort_order: Mapped[int]

    dishes: Mapped[list[Dish]] = relationship(
        lazy="raise", order_by=Dish.sort_order, cascade="all, delete-orphan", passive_deletes=True
    )
