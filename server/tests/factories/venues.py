from datetime import timedelta

from fernfork.core.codes import generate_code
from fernfork.menus.models import Dish, Menu
from fernfork.venues.enums import MemberRole
from fernfork.venues.invites import INVITE_CODE_LENGTH
from fernfork.venues.membership import find_member
from fernfork.venues.models import VenueInvite
from tests.factories.base import save_row
from tests.fakes import START_TIME


async def create_invite(session, venue, inviter, **values):
    defaults = {
        "venue_id": venue.id,
        "inviter_id": (await find_member(session, venue.id, inviter.id)).id,
        "code": generate_code(INVITE_CODE_LENGTH),
        "role": MemberRole.STAFF,
        "created_at": START_TIME,
        "expires_at": START_TIME + timedelta(days=7),
    }
    return await save_row(session, VenueInvite(**(defaults | values)))


async def create_menu(session, venue, dish_count=0, tags=(), **values):
    dishes = [
        Dish(name=f"Dish {index}", price_pence=450, tags=list(tags), sort_order=index) for index in range(dish_count)
    ]
    defaults = {"venue_id": venue.id, "name": "Lunch", "sort_order": 0, "dishes": dishes}
    return await save_row(session, Menu(**(defaults | values)))
