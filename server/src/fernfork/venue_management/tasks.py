from datetime import timedelta

from sqlalchemy import delete

from fernfork.core.jobs import Task
from fernfork.core.runtime import Runtime
from fernfork.venues.models import VenueInvite

# Until then a code is refused as expired or used, which does not count as a wrong guess.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


async def delete_expired_invites(runtime: Runtime) -> None:
    cutoff = runtime.adapters.clock.get_now() - EXPIRED_INVITE_RETENTION
    async with runtime.open_transaction() as session:
        await session.execute(delete(VenueInvite).where(VenueInvite.expires_at <= cutoff))


TASKS = [Task(delete_expired_invites, schedule=timedelta(days=1))]
