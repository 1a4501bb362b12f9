"""Imports a Page into its venue: fetch first with no transaction open, then write everything in one."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.runtime import Runtime
from fernfork.core.settings import Settings
from fernfork.social.connections import find_connection, publish_connection_change, record_failure
from fernfork.social.encryption import create_token_cipher
from fernfork.social.graph_client import GraphClient, GraphPage
from fernfork.social.graph_errors import GraphError, GraphErrorKind
from fernfork.social.models import MetaConnection, SyncState
from fernfork.social.page_values import read_page_values, select_venue_changes
from fernfork.social.profile_urls import FACEBOOK
from fernfork.venues.locks import lock_venue
from fernfork.venues.models import Venue
from fernfork.venues.schemas import VenueChanges
from fernfork.venues.service import update_venue

UNREADABLE_TOKEN_MESSAGE = "We can no longer use this connection to Facebook."


async def sync_connection(runtime: Runtime, graph: GraphClient, venue_id: UUID) -> None:
    async with runtime.open_transaction() as session:
        connection = await find_pending_connection(session, venue_id)
    if connection is None or (encrypted_token := connection.encrypted_page_token) is None:
        return

    result = await fetch_page_or_error(runtime.settings, graph, connection.page_id, encrypted_token)

    async with runtime.open_transaction() as session:
        venue = await lock_venue(session, venue_id)
        connection = await find_pending_connection(session, venue_id)
        # The Page can be disconnected, replaced or synced by another job during the fetch.
        if connection is None or connection.encrypted_page_token != encrypted_token:
            return
        if isinstance(result, GraphError):
            record_failure(connection, result.message, needs_reconnect=result.kind is GraphErrorKind.ACCESS_LOST)
        else:
            await import_page(session, venue, connection, result, runtime.adapters.clock.get_now())
        await publish_connection_change(session, venue_id)


async def find_pending_connection(session: AsyncSession, venue_id: UUID) -> MetaConnection | None:
    connection = await find_connection(session, venue_id)
    return connection if connection and connection.sync_state is SyncState.PENDING else None


async def fetch_page_or_error(
    settings: Settings, graph: GraphClient, page_id: str, encrypted_token: bytes
) -> GraphPage | GraphError:
    try:
        return await graph.fetch_page(page_id, create_token_cipher(settings).decrypt(encrypted_token).decode())
    except InvalidToken:
        # The token was encrypted with an earlier META_TOKEN_ENCRYPTION_KEY.
        return GraphError(GraphErrorKind.ACCESS_LOST, UNREADABLE_TOKEN_MESSAGE)
    except GraphError as error:
        return error


async def import_page(
    session: AsyncSession, venue: Venue, connection: MetaConnection, page: GraphPage, now: datetime
) -> None:
    page_values = read_page_values(page)
    changes = select_venue_changes(venue, page_values.valid_values, connection.imported_values)
    await update_venue(session, venue, VenueChanges.model_validate(changes), now)

    # A link that is not on Facebook leaves the stored URL as it is.
    with suppress(ValueError):
        connection.link.url = FACEBOOK.normalize_url(page.link or connection.link.url)
    connection.page_name = page.name
    connection.imported_values = (connection.imported_values or {}) | page_values.valid_values
    connection.changed_fields = list(changes)
    connection.skip_reasons = page_values.skip_reasons
    connection.sync_state = SyncState.OK
    connection.last_sync_at = now
