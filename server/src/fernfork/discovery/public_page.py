"""The page that a shared link opens, with Open Graph tags for the link's preview."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now
from fernfork.core.pages import render_page
from fernfork.discovery.detail import build_share_url
from fernfork.venues.enums import VenueType
from fernfork.venues.models import Venue
from fernfork.venues.summary import build_venue_summary

TYPE_LABELS = {
    VenueType.RESTAURANT: "Restaurant",
    VenueType.CAFE: "Cafe",
    VenueType.BAR: "Bar",
    VenueType.TAKEAWAY: "Takeaway",
    VenueType.OTHER: "Place to eat",
}
UNAVAILABLE_MESSAGE = {
    "heading": "Venue unavailable",
    "message": "This venue isn’t on Fernfork at the moment, or the link is incomplete.",
}

router = APIRouter(include_in_schema=False)


@router.get("/venues/{venueId}")
async def show_venue_page(
    venue_id: Annotated[str, Path(alias="venueId")], session: DatabaseSession, runtime: AppRuntime, now: Now
) -> HTMLResponse:
    settings = runtime.settings
    venue = await find_venue(session, venue_id)
    if venue is None or not venue.is_available:
        return render_page(settings, "core/templates/message.html", UNAVAILABLE_MESSAGE, status_code=404)
    context = {
        "venue": venue,
        "summary": build_venue_summary(venue, now),
        "type_label": TYPE_LABELS[venue.type],
        "base_url": settings.public_base_url,
        "share_url": build_share_url(settings.public_base_url, venue.id),
        "app_url": settings.get_app_links(f"venues/{venue.id}")[0],
    }
    return render_page(settings, "discovery/templates/venue.html", context)


async def find_venue(session: AsyncSession, venue_id: str) -> Venue | None:
    """`venue_id` is any text, so that a link cut short in a message gets a page and not a JSON refusal."""
    try:
        parsed_id = UUID(venue_id)
    except ValueError:
        return None
    return await session.get(Venue, parsed_id)
