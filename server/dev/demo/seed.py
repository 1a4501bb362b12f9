from sqlalchemy import select

from dev.demo.articles import seed_articles
from dev.demo.favourites import seed_favourites
from dev.demo.loyalty import seed_loyalty
from dev.demo.users import seed_users
from dev.demo.venues import seed_venues
from dev.demo.verification import seed_verification
from fernfork.core.runtime import Runtime
from fernfork.venues.models import Venue

SEED_STEPS = [seed_users, seed_venues, seed_favourites, seed_loyalty, seed_articles, seed_verification]


async def seed_demo_data_once(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        if await session.scalar(select(Venue.id).limit(1)):
            return
        for seed_step in SEED_STEPS:
            await seed_step(session, runtime)
            await session.flush()
