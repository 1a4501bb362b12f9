"""The caller holds the venue's lock, which keeps the limits and sort orders exact."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.errors import ConflictError, LimitReachedError
from fernfork.menus.models import Dish, Menu
from fernfork.menus.schemas import MAX_DISHES_PER_MENU, MAX_MENUS_PER_VENUE, DishRequest, MenuCreateRequest


async def add_menu(session: AsyncSession, venue_id: UUID, request: MenuCreateRequest) -> Menu:
    statement = select(func.count(), func.coalesce(func.max(Menu.sort_order) + 1, 0)).where(Menu.venue_id == venue_id)
    menu_count, next_sort_order = (await session.execute(statement)).one()
    if menu_count >= MAX_MENUS_PER_VENUE:
        raise LimitReachedError(f"A venue can have up to {MAX_MENUS_PER_VENUE} menus.")
    menu = Menu(venue_id=venue_id, name=request.name, active=request.active, sort_order=next_sort_order, dishes=[])
    session.add(menu)
    await session.flush()
    return menu


async def set_menu_order(session: AsyncSession, venue_id: UUID, menu_ids: list[UUID]) -> None:
    menus = list(await session.scalars(select(Menu).filter_by(venue_id=venue_id)))
    if sorted(menu_ids) != sorted(menu.id for menu in menus):
        raise ConflictError("Your menus have changed since you opened them. Try again.")
    for menu in menus:
        menu.sort_order = menu_ids.index(menu.id)


async def add_dish(session: AsyncSession, menu: Menu, request: DishRequest) -> Dish:
    statement = select(func.count(), func.coalesce(func.max(Dish.sort_order) + 1, 0)).where(Dish.menu_id == menu.id)
    dish_count, next_sort_order = (await session.execute(statement)).one()
    if dish_count >= MAX_DISHES_PER_MENU:
        raise LimitReachedError(f"A menu can have up to {MAX_DISHES_PER_MENU} dishes.")
    dish = Dish(menu_id=menu.id, sort_order=next_sort_order)
    set_dish_fields(dish, request)
    session.add(dish)
    await session.flush()
    return dish


def set_dish_fields(dish: Dish, request: DishRequest) -> None:
    for column_name, value in request:
        setattr(dish, column_name, value)
