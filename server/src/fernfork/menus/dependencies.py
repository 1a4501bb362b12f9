"""Each row is loaded through its parent in the path, so an ID from another venue gets 404."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import select

from fernfork.core.dependencies import DatabaseSession
from fernfork.menus.errors import DishNotFoundError, MenuNotFoundError
from fernfork.menus.models import Dish, Menu
from fernfork.venues.dependencies import LockedOwnerAccess


async def require_owned_menu(
    access: LockedOwnerAccess, menu_id: Annotated[UUID, Path(alias="menuId")], session: DatabaseSession
) -> Menu:
    menu = await session.scalar(select(Menu).filter_by(id=menu_id, venue_id=access.venue.id))
    if menu is None:
        raise MenuNotFoundError
    return menu


OwnedMenu = Annotated[Menu, Depends(require_owned_menu)]


async def require_owned_dish(
    menu: OwnedMenu, dish_id: Annotated[UUID, Path(alias="dishId")], session: DatabaseSession
) -> Dish:
    dish = await session.scalar(select(Dish).filter_by(id=dish_id, menu_id=menu.id))
    if dish is None:
        raise DishNotFoundError
    return dish


OwnedDish = Annotated[Dish, Depends(require_owned_dish)]
