from fastapi import APIRouter, status

from fernfork.core.dependencies import DatabaseSession
from fernfork.core.schemas import Page
from fernfork.menus.dependencies import OwnedDish, OwnedMenu
from fernfork.menus.queries import list_menus
from fernfork.menus.schemas import (
    DishCreateRequest,
    DishDetail,
    DishRequest,
    MenuCreateRequest,
    MenuDetail,
    MenuOrderRequest,
    MenuUpdateRequest,
)
from fernfork.menus.service import add_dish, add_menu, set_dish_fields, set_menu_order
from fernfork.venues.dependencies import LockedOwnerAccess, OwnerAccess

router = APIRouter(prefix="/v1/venues/{venueId}", tags=["menus"])


@router.get("/menus")
async def list_venue_menus(access: OwnerAccess, session: DatabaseSession) -> Page[MenuDetail]:
    """Every menu with its dishes, inactive ones included."""
    return Page(items=await list_menus(session, access.venue.id, active_only=False))


@router.post("/menus", status_code=status.HTTP_201_CREATED)
async def create_menu(access: LockedOwnerAccess, body: MenuCreateRequest, session: DatabaseSession) -> MenuDetail:
    return MenuDetail.model_validate(await add_menu(session, access.venue.id, body))


@router.put("/menu-order", status_code=status.HTTP_204_NO_CONTENT)
async def reorder_menus(access: LockedOwnerAccess, body: MenuOrderRequest, session: DatabaseSession) -> None:
    await set_menu_order(session, access.venue.id, body.menu_ids)


@router.patch("/menus/{menuId}", status_code=status.HTTP_204_NO_CONTENT)
async def update_menu(menu: OwnedMenu, body: MenuUpdateRequest) -> None:
    if body.name is not None:
        menu.name = body.name
    if body.active is not None:
        menu.active = body.active


@router.delete("/menus/{menuId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_menu(menu: OwnedMenu, session: DatabaseSession) -> None:
    await session.delete(menu)


@router.post("/menus/{menuId}/dishes", status_code=status.HTTP_201_CREATED)
async def create_dish(menu: OwnedMenu, body: DishCreateRequest, session: DatabaseSession) -> DishDetail:
    return DishDetail.model_validate(await add_dish(session, menu, body))


@router.put("/menus/{menuId}/dishes/{dishId}")
async def update_dish(dish: OwnedDish, body: DishRequest) -> DishDetail:
    set_dish_fields(dish, body)
    return DishDetail.model_validate(dish)


@router.delete("/menus/{menuId}/dishes/{dishId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_dish(dish: OwnedDish, session: DatabaseSession) -> None:
    await session.delete(dish)
