from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.articles.bundled import load_bundled_articles
from fernfork.core.runtime import Runtime


async def seed_articles(session: AsyncSession, runtime: Runtime) -> None:
    await load_bundled_articles(session, runtime.adapters.clock.get_now())
