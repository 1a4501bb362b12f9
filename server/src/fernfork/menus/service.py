"""The caller holds the venue's lock, which keeps the limits and sort orders exact."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from fernfork.core.errors import ConflictError, LimitReachedError
from fernfork.core.request_ids import derive_row_id
from fernfork.menus.models import Dish, Menu
from fernfork.menus.schemas import (
    MAX_DISHES_PER_MENU,
    MAX_MENUS_PER_VENUE,
    DishCreateRequest,
    DishRequest,
    MenuCreateRequest,
)


async def add_menu(session: AsyncSession, venue_id: UUID, request: MenuCreateRequest) -> Menu:
    menu_id = derive_row_id(venue_id, request.request_id)
    menu = await session.get(Menu, menu_id, options=[selectinload(Menu.dishes)])
    if menu is None:
        menu = Menu(id=menu_id, venue_id=venue_id, sort_order=await get_next_menu_order(session, venue_id), dishes=[])
        session.add(menu)
    menu.name = request.name
    menu.active = request.active
    return menu


async def get_next_menu_order(session: AsyncSession, venue_id: UUID) -> int:
    sort_orders = list(await session.scalars(select(Menu.sort_order).filter_by(venue_id=venue_id)))
    if len(sort_orders) >= MAX_MENUS_PER_VENUE:
        raise LimitReachedError(f"A venue can have up to {MAX_MENUS_PER_VENUE} menus.")
    return max(sort_orders, default=-1) + 1


async def set_menu_order(session: AsyncSession, venue_id: UUID, menu_ids: list[UUID]) -> None:
    menus = list(await session.scalars(select(Menu).filter_by(venue_id=venue_id)))
    if sorted(menu_ids) != sorted(menu.id for menu in menus):
        raise ConflictError("Your menus have changed since you opened them. Try again.")
    for menu in menus:
        menu.sort_order = menu_ids.index(menu.id)


async def add_dish(session: AsyncSession, menu: Menu, request: DishCreateRequest) -> Dish:
    dish_id = derive_row_id(menu.id, request.request_id)
    dish = await session.get(Dish, dish_id)
    if dish is None:
        dish = Dish(id=dish_id, menu_id=menu.id, sort_order=await get_next_dish_order(session, menu.id))
        session.add(dish)
    set_dish_fields(dish, request)
    return dish


async def get_next_dish_order(session: AsyncSession, menu_id: UUID) -> int:
    sort_orders = list(await session.scalars(select(Dish.sort_order).filter_by(menu_id=menu_id)))
    if len(sort_orders) >= MAX_DISHES_PER_MENU:
        raise LimitReachedError(f"A menu can have up to {MAX_DISHES_PER_MENU} dishes.")
    return max(sort_orders, default=-1) + 1


def set_dish_fields(dish: Dish, request: DishRequest) -> None:
    for column_name in DishRequest.model_fields:
        setattr(dish, column_name, getattr(request, column_name))
