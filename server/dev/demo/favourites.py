from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.users import DINER, get_demo_user
from dev.demo.venues import get_demo_venue
from fernfork.core.runtime import Runtime
from fernfork.favourites.service import add_favourite

FAVOURITE_VENUE_NAMES = ["The Green Table", "Second Shot Roasters", "Sumac & Stone", "Moss & Bean"]


async def seed_favourites(session: AsyncSession, runtime: Runtime) -> None:
    diner = await get_demo_user(session, DINER)
    now = runtime.adapters.clock.get_now()
    for age_days, name in enumerate(FAVOURITE_VENUE_NAMES):
        venue = await get_demo_venue(session, name)
        await add_favourite(session, diner.id, venue.id, now - timedelta(days=age_days))
