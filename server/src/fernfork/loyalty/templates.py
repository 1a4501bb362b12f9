from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.loyalty.errors import StampCardInactiveError, VenueNotStampingError
from fernfork.loyalty.models import StampCardTemplate
from fernfork.loyalty.schemas import StampCardTemplateUpdate
from fernfork.venues.models import Venue


async def save_template(session: AsyncSession, venue_id: UUID, update: StampCardTemplateUpdate) -> StampCardTemplate:
    values = update.model_dump(by_alias=False)
    statement = (
        insert(StampCardTemplate)
        .values(venue_id=venue_id, **values)
        .on_conflict_do_update(index_elements=[StampCardTemplate.venue_id], set_=values)
        .returning(StampCardTemplate)
    )
    return (await session.scalars(statement)).one()


async def require_active_template(session: AsyncSession, venue: Venue) -> StampCardTemplate:
    """Return the template of a venue that can give stamps now."""
    if not venue.is_available:
        raise VenueNotStampingError
    template = await session.get(StampCardTemplate, venue.id)
    if template is None or not template.active:
        raise StampCardInactiveError
    return template
