from typing import Annotated

from fastapi import APIRouter, Query

from fernfork.auth.dependencies import CurrentUser
from fernfork.core.dependencies import DatabaseSession, Now
from fernfork.core.schemas import Page
from fernfork.loyalty.cards import count_cards, get_card_detail, list_cards
from fernfork.loyalty.models import StampCardState, StampCardTemplate
from fernfork.loyalty.recent_stamps import find_recent_stamps
from fernfork.loyalty.redemption import redeem_card
from fernfork.loyalty.schemas import (
    RecentStamp,
    Redemption,
    RedemptionRequest,
    StampCardDetail,
    StampCardListQuery,
    StampCardSettings,
    StampCardTemplateDetail,
    StampCardTemplateUpdate,
    StampCode,
    StampRequest,
    StampStatistics,
)
from fernfork.loyalty.stamp_codes import issue_stamp_code
from fernfork.loyalty.stamping import add_stamp
from fernfork.loyalty.statistics import compute_statistics
from fernfork.loyalty.templates import save_template
from fernfork.venues.dependencies import LockedOwnerAccess, MemberAccess, OwnerAccess
from fernfork.venues.summary import build_venue_summary

router = APIRouter(prefix="/v1", tags=["loyalty"])


@router.get("/me/stamp-cards")
async def list_stamp_cards(
    user: CurrentUser, query: Annotated[StampCardListQuery, Query()], session: DatabaseSession, now: Now
) -> Page[StampCardDetail]:
    return await list_cards(session, user.id, query, now)


@router.post("/stamps")
async def create_stamp(user: CurrentUser, request: StampRequest, session: DatabaseSession, now: Now) -> StampCardDetail:
    card_id = await add_stamp(session, user, request, now)
    return await get_card_detail(session, card_id, now)


@router.get("/venues/{venueId}/stamp-card-settings")
async def get_stamp_card_settings(access: OwnerAccess, session: DatabaseSession, now: Now) -> StampCardSettings:
    template = await session.get(StampCardTemplate, access.venue.id)
    return StampCardSettings(
        venue=build_venue_summary(access.venue, now),
        template=StampCardTemplateDetail.model_validate(template) if template else None,
        collecting_card_count=await count_cards(session, access.venue.id, StampCardState.COLLECTING),
    )


@router.put("/venues/{venueId}/stamp-card-template")
async def update_stamp_card_template(
    access: LockedOwnerAccess, update: StampCardTemplateUpdate, session: DatabaseSession
) -> StampCardTemplateDetail:
    return StampCardTemplateDetail.model_validate(await save_template(session, access.venue.id, update))


@router.post("/venues/{venueId}/stamp-codes")
async def create_stamp_code(access: MemberAccess, session: DatabaseSession, now: Now) -> StampCode:
    return await issue_stamp_code(session, access.venue, now)


@router.get("/venues/{venueId}/recent-stamps")
async def list_recent_stamps(access: MemberAccess, session: DatabaseSession, now: Now) -> Page[RecentStamp]:
    """The latest three stamps of the last 15 minutes, newest first, for the counter screen."""
    return Page(items=await find_recent_stamps(session, access.venue.id, now))


@router.post("/venues/{venueId}/redemptions")
async def redeem_reward(
    access: MemberAccess, request: RedemptionRequest, session: DatabaseSession, now: Now
) -> Redemption:
    return await redeem_card(session, access.member, request, now)


@router.get("/venues/{venueId}/stamp-statistics")
async def get_stamp_statistics(access: OwnerAccess, session: DatabaseSession, now: Now) -> StampStatistics:
    return await compute_statistics(session, access.venue.id, now)
