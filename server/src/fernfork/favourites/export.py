from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.favourites.models import Favourite
from fernfork.favourites.schemas import ExportedFavourite
from fernfork.venues.models import Venue


async def export_user_data(session: AsyncSession, user_id: UUID) -> list[ExportedFavourite]:
    rows = await session.execute(
        select(Favourite.venue_id, Venue.name.label("venue_name"), Favourite.created_at)
        .join_from(Favourite, Venue)
        .where(Favourite.user_id == user_id)
        .order_by(Favourite.created_at)
    )
    return [ExportedFavourite.model_validate(row) for row in rows]
