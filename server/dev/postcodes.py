from sqlalchemy.ext.asyncio import AsyncEngine


async def load_postcodes_once(engine: AsyncEngine, *, sample_only: bool) -> None:
    pass
