"""What happens when a Facebook user removes our app, or asks for their data to be deleted."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.codes import generate_code
from fernfork.social.connections import delete_meta_link, find_connection, publish_connection_change, record_failure
from fernfork.social.models import MetaDeletion, MetaGrant, MetaLogin
from fernfork.venues.locks import lock_venue

CONFIRMATION_CODE_LENGTH = 16
DEAUTHORIZED_MESSAGE = "Fernfork’s access to this Page was removed on Facebook."


async def lock_user_grants(session: AsyncSession, meta_user_id: str) -> list[MetaGrant]:
    """Lock the venues that the user connected, in one order, and return the grants that are still theirs."""
    statement = select(MetaGrant.venue_id).filter_by(meta_user_id=meta_user_id).order_by(MetaGrant.venue_id)
    for venue_id in await session.scalars(statement):
        await lock_venue(session, venue_id)
    return list(await session.scalars(select(MetaGrant).filter_by(meta_user_id=meta_user_id)))


async def revoke_user_tokens(session: AsyncSession, meta_user_id: str) -> None:
    for grant in await lock_user_grants(session, meta_user_id):
        if connection := await find_connection(session, grant.venue_id):
            record_failure(connection, DEAUTHORIZED_MESSAGE, needs_reconnect=True)
        grant.encrypted_page_token = None
        await publish_connection_change(session, grant.venue_id)
    await session.execute(delete(MetaLogin).filter_by(meta_user_id=meta_user_id))


async def delete_user_data(session: AsyncSession, meta_user_id: str, now: datetime) -> str:
    """Delete the user's tokens and Page connections, and return the request's confirmation code."""
    for grant in await lock_user_grants(session, meta_user_id):
        await delete_meta_link(session, grant.venue_id)
        await publish_connection_change(session, grant.venue_id)
    await session.execute(delete(MetaLogin).filter_by(meta_user_id=meta_user_id))
    deletion = MetaDeletion(confirmation_code=generate_code(CONFIRMATION_CODE_LENGTH), completed_at=now)
    session.add(deletion)
    return deletion.confirmation_code
