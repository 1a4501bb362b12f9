from typing import Annotated

from fastapi import APIRouter, Query

from fernfork.auth.dependencies import OptionalUser
from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now
from fernfork.core.schemas import Page
from fernfork.discovery import public_page
from fernfork.discovery.detail import build_venue_detail, get_visible_venue
from fernfork.discovery.schemas import NearbyVenue, VenueDetail, VenueSearch
from fernfork.discovery.search import search_venues
from fernfork.venues.dependencies import VenueId

router = APIRouter(tags=["discovery"])
router.include_router(public_page.router)


@router.get("/v1/venues")
async def list_venues(search: Annotated[VenueSearch, Query()], session: DatabaseSession, now: Now) -> Page[NearbyVenue]:
    """List the published venues around a position."""
    return await search_venues(await session.connection(), search, now)


@router.get("/v1/venues/{venueId}")
async def get_venue(
    venue_id: VenueId, user: OptionalUser, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> VenueDetail:
    """Return everything that the venue's screen shows."""
    venue = await get_visible_venue(session, venue_id, user)
    return await build_venue_detail(session, venue, runtime.settings.public_base_url, now)
