"""The connection between a venue and a Page. Whoever changes one holds the venue's lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fernfork.core.jobs import enqueue_job
from fernfork.core.rate_limits import RateLimit, consume_rate_limit
from fernfork.events.publishing import LiveEvent
from fernfork.social.errors import MetaNotConnectedError
from fernfork.social.graph_client import GraphAccount
from fernfork.social.models import MetaConnection, MetaGrant, SocialLink, SocialPlatform, SyncState
from fernfork.social.profile_urls import FACEBOOK
from fernfork.social.schemas import MetaConnectionDetail, SkippedField, SyncedField
from fernfork.venues.membership import publish_to_owners

# Longer than a job with all of its retries.
SYNC_TIMEOUT = timedelta(minutes=2)
SYNC_LIMIT = RateLimit("meta_sync", 20, timedelta(hours=1), "That’s 20 syncs in an hour. Try again later.")
SYNC_TIMEOUT_MESSAGE = "The sync didn’t finish. We’ll try again shortly."
MEMBER_LEFT_MESSAGE = "The person who connected this Page is no longer on your team."


async def find_connection(session: AsyncSession, venue_id: UUID) -> MetaConnection | None:
    options = [joinedload(MetaConnection.grant), joinedload(MetaConnection.link)]
    return await session.get(MetaConnection, venue_id, options=options, populate_existing=True)


async def connect_page(
    session: AsyncSession, venue_id: UUID, account: GraphAccount, grant: MetaGrant, now: datetime
) -> None:
    """Reconnecting the same Page keeps its imported values, so that the next sync applies only what changed."""
    connection = await find_connection(session, venue_id)
    if connection is None or connection.page_id != account.id:
        await delete_meta_link(session, venue_id)
        link = SocialLink(venue_id=venue_id, platform=SocialPlatform.META, url=FACEBOOK.url_prefix + account.id)
        connection = MetaConnection(venue_id=venue_id, page_id=account.id, link=link)
        session.add(connection)
    connection.page_name = account.name
    connection.grant = grant
    queue_sync(session, connection, now)
    await publish_connection_change(session, venue_id)


async def disconnect_page(session: AsyncSession, venue_id: UUID) -> None:
    """Forget the Page and its token. Its URL stays as a plain link."""
    await session.execute(delete(MetaConnection).filter_by(venue_id=venue_id))
    await publish_connection_change(session, venue_id)


async def delete_meta_link(session: AsyncSession, venue_id: UUID) -> None:
    """Delete the Facebook link, and by cascade its connection and grant."""
    if link := await session.get(SocialLink, (venue_id, SocialPlatform.META)):
        if connection := await find_connection(session, venue_id):
            await session.delete(connection)
        await session.delete(link)
        await session.flush()


async def request_sync(session: AsyncSession, venue_id: UUID, now: datetime) -> None:
    connection = await find_connection(session, venue_id)
    if connection is None or connection.encrypted_page_token is None:
        raise MetaNotConnectedError
    if connection.sync_state is SyncState.PENDING and not has_sync_timed_out(connection, now):
        return
    await consume_rate_limit(session, SYNC_LIMIT, venue_id, now)
    queue_sync(session, connection, now)
    await publish_connection_change(session, venue_id)


def queue_sync(session: AsyncSession, connection: MetaConnection, now: datetime) -> None:
    connection.sync_state = SyncState.PENDING
    connection.sync_requested_at = now
    connection.failure_message = None
    connection.needs_reconnect = False
    enqueue_job(session, "sync_meta_page", venue_id=str(connection.venue_id))


def record_failure(connection: MetaConnection, message: str, *, needs_reconnect: bool) -> None:
    connection.sync_state = SyncState.FAILED
    connection.failure_message = message
    connection.needs_reconnect = needs_reconnect


def has_sync_timed_out(connection: MetaConnection, now: datetime) -> bool:
    return connection.sync_state is SyncState.PENDING and now >= connection.sync_requested_at + SYNC_TIMEOUT


async def publish_connection_change(session: AsyncSession, venue_id: UUID) -> None:
    await publish_to_owners(session, venue_id, LiveEvent(type="meta_connection_changed", venue_id=venue_id))


def build_connection_detail(connection: MetaConnection, now: datetime) -> MetaConnectionDetail:
    """A timeout and a removed member are derived here, since no job may be running to record them."""
    failure_message = connection.failure_message
    if connection.grant is None:
        failure_message = MEMBER_LEFT_MESSAGE
    elif has_sync_timed_out(connection, now):
        failure_message = SYNC_TIMEOUT_MESSAGE
    return MetaConnectionDetail(
        page_id=connection.page_id,
        page_name=connection.page_name,
        sync_state=connection.sync_state if failure_message is None else SyncState.FAILED,
        failure_message=failure_message,
        needs_reconnect=connection.needs_reconnect or connection.grant is None,
        last_sync_at=connection.last_sync_at,
        changed_fields=connection.changed_fields,
        skipped_fields=[
            SkippedField(field=field, reason=connection.skip_reasons[field])
            for field in SyncedField
            if field in connection.skip_reasons
        ],
    )
