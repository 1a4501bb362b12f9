from datetime import timedelta

from sqlalchemy import delete

from fernfork.core.jobs import Task
from fernfork.core.models import RateLimitHit
from fernfork.core.runtime import Runtime


async def delete_expired_rate_limit_hits(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        await session.execute(delete(RateLimitHit).where(RateLimitHit.expires_at <= runtime.adapters.clock.get_now()))


TASKS = [Task(delete_expired_rate_limit_hits, schedule=timedelta(hours=1))]
