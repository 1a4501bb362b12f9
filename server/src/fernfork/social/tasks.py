from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, delete, or_, select

from fernfork.core.jobs import Task
from fernfork.core.runtime import Runtime
from fernfork.social.connections import SYNC_TIMEOUT, queue_sync
from fernfork.social.graph_client import create_graph_client
from fernfork.social.models import MetaConnection, MetaDeletion, MetaGrant, MetaLogin, SyncState
from fernfork.social.sync import sync_connection

SYNC_INTERVAL = timedelta(days=1)
# Bounds the jobs that one run puts ahead of sign-in mail. At 288 runs a day it allows for 57,600 Pages.
SYNC_BATCH_SIZE = 200
DELETION_RECORD_LIFETIME = timedelta(days=90)


async def sync_meta_page(runtime: Runtime, venue_id: str) -> None:
    if graph := create_graph_client(runtime.settings):
        await sync_connection(runtime, graph, UUID(venue_id))


async def queue_due_meta_syncs(runtime: Runtime) -> None:
    """Queue each Page a day after its previous sync, which spreads the calls, and again if its job was lost."""
    if create_graph_client(runtime.settings) is None:
        return
    now = runtime.adapters.clock.get_now()
    is_due = MetaConnection.sync_requested_at <= now - SYNC_INTERVAL
    is_lost = and_(
        MetaConnection.sync_state == SyncState.PENDING, MetaConnection.sync_requested_at <= now - SYNC_TIMEOUT
    )
    statement = (
        select(MetaConnection)
        .join(MetaGrant)
        .where(~MetaConnection.needs_reconnect, or_(is_due, is_lost))
        .order_by(MetaConnection.sync_requested_at)
        .limit(SYNC_BATCH_SIZE)
        .with_for_update(of=MetaConnection, skip_locked=True)
    )
    async with runtime.open_transaction() as session:
        for connection in await session.scalars(statement):
            queue_sync(session, connection, now)


async def delete_expired_meta_records(runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_now()
    async with runtime.open_transaction() as session:
        await session.execute(delete(MetaLogin).where(MetaLogin.expires_at <= now))
        await session.execute(delete(MetaDeletion).where(MetaDeletion.completed_at <= now - DELETION_RECORD_LIFETIME))


TASKS = [
    Task(sync_meta_page),
    Task(queue_due_meta_syncs, schedule=timedelta(minutes=5)),
    Task(delete_expired_meta_records, schedule=timedelta(hours=1)),
]
