import asyncio

from sqlalchemy import text


async def wait_until_blocking(session):
    """Return when another connection waits for a lock that `session` holds."""
    statement = text("SELECT true FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    async with asyncio.timeout(30):
        while not await session.scalar(statement):
            pass
