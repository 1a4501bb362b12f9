from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from fernfork.geocoding.importer import import_postcodes
from fernfork.geocoding.models import Outcode

# Inner London and the centres of Manchester, Edinburgh and Cardiff, where the demo venues are.
SAMPLE_OUTCODES = {
    *(f"{district}{letter}" for district in ("EC1", "EC2", "EC3", "EC4", "WC1", "WC2") for letter in "ABEHMNRVXY"),
    *(f"{district}{letter}" for district in ("SW1", "W1") for letter in "ABCDEFGHJKPSTUVWXY"),
    *(f"{area}{number}" for area in ("E", "N", "NW", "SE", "SW", "W", "M", "EH") for number in range(1, 10)),
    *("E1W", "N1C", "N16", "SE10", "SE11", "SE15", "SW11", "W11", "M20", "M21", "CF10", "CF11", "CF24"),
}


async def load_postcodes_once(engine: AsyncEngine, *, sample_only: bool) -> None:
    async with AsyncSession(engine) as session, session.begin():
        if await session.scalar(select(Outcode.label).limit(1)) is None:
            outcodes = SAMPLE_OUTCODES if sample_only else None
            await import_postcodes(session, outcodes=outcodes, show_progress=not sample_only)
