from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.rate_limits import UNKNOWN_CODE_LIMIT, check_rate_limit, record_rate_limit_hit
from fernfork.loyalty.errors import AlreadyRedeemedError, RewardCodeUnknownError, RewardWrongVenueError
from fernfork.loyalty.live_events import publish_card_change
from fernfork.loyalty.models import StampCard, StampCardState
from fernfork.loyalty.schemas import Redemption, RedemptionRequest
from fernfork.users.models import User
from fernfork.venues.models import VenueMember


async def redeem_card(
    session: AsyncSession, member: VenueMember, request: RedemptionRequest, now: datetime
) -> Redemption:
    """An earned reward stays redeemable while the template is off or the venue is hidden."""
    card = await lock_card_of_reward(session, member, request.reward_code, now)
    if card.redeemed_at is None:
        card.state = StampCardState.REDEEMED
        card.redeemed_at = now
        card.redemption_request_id = request.request_id
        await publish_card_change(session, card, "reward_redeemed")
    elif card.redemption_request_id != request.request_id:
        raise AlreadyRedeemedError
    return Redemption(
        card_id=card.id,
        state=card.state,
        reward_text=card.reward_text,
        diner_name=await session.scalar(select(User.display_name).filter_by(id=card.user_id)),
        redeemed_at=card.redeemed_at,
    )


async def lock_card_of_reward(session: AsyncSession, member: VenueMember, reward_code: str, now: datetime) -> StampCard:
    await check_rate_limit(session, UNKNOWN_CODE_LIMIT, member.user_id, now)
    card = await session.scalar(select(StampCard).filter_by(reward_code=reward_code).with_for_update())
    if card is None or card.venue_id != member.venue_id:
        record_rate_limit_hit(session, UNKNOWN_CODE_LIMIT, member.user_id, now)
        error = RewardCodeUnknownError() if card is None else RewardWrongVenueError()
        raise error.with_commit()
    return card
