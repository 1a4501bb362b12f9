from datetime import timedelta

from sqlalchemy import delete

from fernfork.core.jobs import Task
from fernfork.core.runtime import Runtime
from fernfork.loyalty.models import VenueCode

# Until it is deleted, an old nonce is refused as expired and not as unknown.
EXPIRED_NONCE_RETENTION = timedelta(hours=24)


async def delete_expired_stamp_codes(runtime: Runtime) -> None:
    cutoff = runtime.adapters.clock.get_now() - EXPIRED_NONCE_RETENTION
    async with runtime.open_transaction() as session:
        await session.execute(delete(VenueCode).where(VenueCode.expires_at < cutoff))


TASKS = [Task(delete_expired_stamp_codes, schedule=timedelta(hours=1))]
