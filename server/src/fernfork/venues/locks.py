"""A transaction that takes both locks takes the user's first."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.database import acquire_transaction_lock
from fernfork.venues.models import Venue


async def lock_venue(session: AsyncSession, venue_id: UUID) -> Venue:
    """Lock the row and reload it. FOR NO KEY UPDATE does not block the foreign keys of stamps and favourites."""
    return await session.get_one(Venue, venue_id, with_for_update={"key_share": True}, populate_existing=True)


async def lock_user_memberships(session: AsyncSession, user_id: UUID) -> None:
    """Serialise the transactions that give `user_id` a membership or delete the account."""
    await acquire_transaction_lock(session, f"memberships:{user_id}")
