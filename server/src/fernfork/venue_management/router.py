from fastapi import APIRouter, status

from fernfork.auth.dependencies import CurrentUser
from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now
from fernfork.core.schemas import Page
from fernfork.loyalty.cards import count_waiting_rewards
from fernfork.venue_management import team_router
from fernfork.venue_management.deletion import erase_venue
from fernfork.venue_management.queries import list_member_venues, load_managed_venue
from fernfork.venue_management.schemas import (
    ManagedVenue,
    MemberVenue,
    VenueCreateRequest,
    VenueDeletionImpact,
    VenueUpdateRequest,
)
from fernfork.venue_management.service import create_draft, save_owner_changes
from fernfork.venues.dependencies import LockedOwnerAccess, OwnerAccess
from fernfork.venues.publication import mark_hidden, mark_published
from fernfork.venues.summary import VenueSummary, build_venue_summary
from fernfork.venues.team import list_solely_owned_venues

router = APIRouter(tags=["venue_management"])
router.include_router(team_router.router)


@router.get("/v1/me/venues")
async def list_my_venues(user: CurrentUser, session: DatabaseSession, now: Now) -> Page[MemberVenue]:
    return Page(items=await list_member_venues(session, user.id, now))


@router.get("/v1/me/blocking-venues")
async def list_blocking_venues(user: CurrentUser, session: DatabaseSession, now: Now) -> Page[VenueSummary]:
    """The venues that prevent account deletion, because the caller is their only owner."""
    venues = await list_solely_owned_venues(session, user.id)
    return Page(items=[build_venue_summary(venue, now) for venue in venues])


@router.post("/v1/venues", status_code=status.HTTP_201_CREATED)
async def create_venue(
    user: CurrentUser, body: VenueCreateRequest, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> ManagedVenue:
    """Create a draft that the caller owns."""
    venue = await create_draft(session, runtime.settings, user.id, body, now)
    return await load_managed_venue(session, venue, now)


@router.get("/v1/venues/{venueId}/management")
async def get_managed_venue(access: OwnerAccess, session: DatabaseSession, now: Now) -> ManagedVenue:
    return await load_managed_venue(session, access.venue, now)


@router.patch("/v1/venues/{venueId}")
async def edit_venue(
    access: LockedOwnerAccess, body: VenueUpdateRequest, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> ManagedVenue:
    await save_owner_changes(session, runtime.settings, access, body, now)
    return await load_managed_venue(session, access.venue, now)


@router.post("/v1/venues/{venueId}/publish")
async def publish_venue(access: LockedOwnerAccess, session: DatabaseSession, now: Now) -> ManagedVenue:
    """Publish a draft, or restore a venue that an owner hid."""
    mark_published(access.venue, now)
    return await load_managed_venue(session, access.venue, now)


@router.post("/v1/venues/{venueId}/hide")
async def hide_venue(access: LockedOwnerAccess, session: DatabaseSession, now: Now) -> ManagedVenue:
    mark_hidden(access.venue, now)
    return await load_managed_venue(session, access.venue, now)


@router.get("/v1/venues/{venueId}/deletion-impact")
async def get_venue_deletion_impact(access: OwnerAccess, session: DatabaseSession) -> VenueDeletionImpact:
    return VenueDeletionImpact(waiting_reward_count=await count_waiting_rewards(session, access.venue.id))


@router.delete("/v1/venues/{venueId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_venue(access: LockedOwnerAccess, session: DatabaseSession, runtime: AppRuntime, now: Now) -> None:
    await erase_venue(session, runtime.settings, access.venue, now)
