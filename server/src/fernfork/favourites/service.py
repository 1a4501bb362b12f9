from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.database import acquire_transaction_lock
from fernfork.core.errors import LimitReachedError
from fernfork.favourites.models import Favourite
from fernfork.favourites.schemas import FavouriteVenue
from fernfork.venues.enums import VenueStatus
from fernfork.venues.errors import VenueNotFoundError
from fernfork.venues.models import Venue
from fernfork.venues.summary import SUMMARY_COLUMNS, build_venue_summary

# The app keeps the whole list on the device, to draw every heart without a request.
MAX_FAVOURITE_COUNT = 500


async def list_favourites(session: AsyncSession, user_id: UUID, now: datetime) -> list[FavouriteVenue]:
    rows = await session.execute(
        select(*SUMMARY_COLUMNS, Favourite.created_at)
        .join_from(Favourite, Venue)
        .where(Favourite.user_id == user_id)
        .order_by(Favourite.created_at.desc(), Favourite.venue_id)
    )
    return [FavouriteVenue(venue=build_venue_summary(row, now), created_at=row.created_at) for row in rows]


async def add_favourite(session: AsyncSession, user_id: UUID, venue_id: UUID, now: datetime) -> FavouriteVenue:
    """A hidden venue is accepted, so that undoing a removal and replaying an offline toggle both work."""
    await acquire_transaction_lock(session, f"favourites:{user_id}")
    venue = await session.get(Venue, venue_id)
    if venue is None or venue.status is VenueStatus.DRAFT or venue.deleted_at is not None:
        raise VenueNotFoundError

    favourite = await session.get(Favourite, (user_id, venue_id))
    if favourite is None:
        await check_favourite_limit(session, user_id)
        favourite = Favourite(user_id=user_id, venue_id=venue_id, created_at=now)
        session.add(favourite)
    return FavouriteVenue(venue=build_venue_summary(venue, now), created_at=favourite.created_at)


async def check_favourite_limit(session: AsyncSession, user_id: UUID) -> None:
    result = await session.execute(select(func.count()).where(Favourite.user_id == user_id))
    if result.scalar_one() >= MAX_FAVOURITE_COUNT:
        raise LimitReachedError(f"You can save up to {MAX_FAVOURITE_COUNT} favourites. Remove one to save another.")


async def remove_favourite(session: AsyncSession, user_id: UUID, venue_id: UUID) -> None:
    await session.execute(delete(Favourite).filter_by(user_id=user_id, venue_id=venue_id))
