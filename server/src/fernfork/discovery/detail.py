from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.discovery.schemas import VenueDetail, VenueSocialLink
from fernfork.loyalty.models import StampCardTemplate
from fernfork.menus.queries import list_menus
from fernfork.social.links import get_urls_by_platform
from fernfork.users.models import User
from fernfork.venues.badge import get_verification_state
from fernfork.venues.enums import VenueStatus, VerificationState
from fernfork.venues.errors import VenueNotFoundError
from fernfork.venues.fields import format_phone
from fernfork.venues.membership import find_member
from fernfork.venues.models import Venue
from fernfork.venues.photos import list_venue_photos
from fernfork.venues.summary import collect_summary_fields

PUBLIC_VERIFICATION_STATES = {VerificationState.VERIFIED, VerificationState.EXPIRED}


async def get_visible_venue(session: AsyncSession, venue_id: UUID, user: User | None) -> Venue:
    venue = await session.get(Venue, venue_id)
    if venue is None or not (venue.is_available or await can_preview_venue(session, venue, user)):
        raise VenueNotFoundError
    return venue


async def can_preview_venue(session: AsyncSession, venue: Venue, user: User | None) -> bool:
    """Members preview their venue in any status. Reviewers see a hidden one, which they may have to moderate."""
    if user is None or venue.deleted_at is not None:
        return False
    if user.is_reviewer and venue.status is not VenueStatus.DRAFT:
        return True
    return await find_member(session, venue.id, user.id) is not None


async def build_venue_detail(session: AsyncSession, venue: Venue, public_base_url: str, now: datetime) -> VenueDetail:
    state = get_verification_state(venue, now)
    template = await session.scalar(select(StampCardTemplate).filter_by(venue_id=venue.id, active=True))
    social_urls = await get_urls_by_platform(session, venue.id)
    return VenueDetail(
        **collect_summary_fields(venue, now),
        status=venue.status,
        description=venue.description,
        address_line=venue.address_line,
        postcode=venue.postcode,
        phone=format_phone(venue.phone),
        website=venue.website,
        hours=venue.hours,
        photos=await list_venue_photos(session, venue.id),
        features=venue.features,
        feature_note=venue.feature_note,
        verification_state=state if state in PUBLIC_VERIFICATION_STATES else VerificationState.NONE,
        category_scores=venue.category_scores if state is VerificationState.VERIFIED else None,
        menus=await list_menus(session, venue.id, active_only=True),
        stamp_card_template=template,
        social_links=[VenueSocialLink(platform=platform, url=url) for platform, url in social_urls.items()],
        share_url=build_share_url(public_base_url, venue.id),
    )


def build_share_url(public_base_url: str, venue_id: UUID) -> str:
    return f"{public_base_url}/venues/{venue_id}"
