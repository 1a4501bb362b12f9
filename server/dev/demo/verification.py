from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.runtime import Runtime


async def seed_verification(session: AsyncSession, runtime: Runtime) -> None:
    pass
