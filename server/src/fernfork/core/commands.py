import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.database import create_engine
from fernfork.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")


def run_in_transaction(action: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run a command's `action` in one transaction on the database that DATABASE_URL names."""

    async def run_action() -> ResultT:
        engine = create_engine(DatabaseSettings(), is_pooled=False)
        async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
            return await action(session)

    return asyncio.run(run_action())
