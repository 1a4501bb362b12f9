from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fernfork.menus.models import Dish, DishTag, Menu
from fernfork.menus.schemas import MenuDetail
from fernfork.venues.models import Venue

Diet = Literal["vegan", "vegetarian"]

TAGS_BY_DIET: dict[Diet, list[str]] = {"vegan": [DishTag.VEGAN], "vegetarian": [DishTag.VEGAN, DishTag.VEGETARIAN]}


async def list_menus(session: AsyncSession, venue_id: UUID, *, active_only: bool) -> list[MenuDetail]:
    statement = select(Menu).filter_by(venue_id=venue_id).options(joinedload(Menu.dishes)).order_by(Menu.sort_order)
    if active_only:
        statement = statement.where(Menu.active)
    return [MenuDetail.model_validate(menu) for menu in (await session.scalars(statement)).unique()]


def build_diet_filter(diet: Diet) -> ColumnElement[bool]:
    """Match the venues with a dish for `diet` on an active menu."""
    return exists().where(
        Menu.venue_id == Venue.id, Menu.active, Dish.menu_id == Menu.id, Dish.tags.overlap(TAGS_BY_DIET[diet])
    )
