from fastapi import APIRouter

from fernfork.auth.dependencies import CurrentUser
from fernfork.core.dependencies import DatabaseSession, Now
from fernfork.core.schemas import Page
from fernfork.favourites import service
from fernfork.favourites.schemas import FavouriteVenue
from fernfork.venues.dependencies import VenueId

router = APIRouter(prefix="/v1/me/favourites", tags=["favourites"])


@router.get("")
async def list_favourites(user: CurrentUser, session: DatabaseSession, now: Now) -> Page[FavouriteVenue]:
    """Return every favourite in one page, newest first."""
    return Page(items=await service.list_favourites(session, user.id, now))


@router.put("/{venueId}")
async def add_favourite(user: CurrentUser, venue_id: VenueId, session: DatabaseSession, now: Now) -> FavouriteVenue:
    return await service.add_favourite(session, user.id, venue_id, now)


@router.delete("/{venueId}", status_code=204)
async def remove_favourite(user: CurrentUser, venue_id: VenueId, session: DatabaseSession) -> None:
    await service.remove_favourite(session, user.id, venue_id)
