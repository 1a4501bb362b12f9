from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.runtime import Runtime


async def seed_loyalty(session: AsyncSession, runtime: Runtime) -> None:
    pass
