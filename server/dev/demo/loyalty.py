"""Gives the demo diner a card in every state, and the demo manager's venues a history of stamps."""

import random
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.users import DINER, get_demo_user
from dev.demo.venues import get_demo_venue
from fernfork.core.codes import generate_code
from fernfork.core.runtime import Runtime
from fernfork.loyalty.models import StampCard, StampCardState, StampCardTemplate, StampEvent, StampSource
from fernfork.loyalty.schemas import REWARD_CODE_LENGTH
from fernfork.users.models import User
from fernfork.venues.enums import VenueStatus
from fernfork.venues.models import Venue

# Venue name: (stamp count, hours since the last stamp). Moss & Bean is one stamp from its reward.
DINER_VISITS = {
    "The Green Table": (5, 20),
    "Moss & Bean": (4, 30),
    "Second Shot Roasters": (6, 50),
    "Root & Broth": (3, 1),
    "Tamarind Leaf": (5, 300),
}
REGULAR_COUNTS = {"The Green Table": 60, "Moss & Bean": 25}
REGULAR_NAMES = ["Amara", "Ben", "Carys", "Dev", "Ewan", "Freya", "Hana", "Idris", "Jo", "Kofi"]
REDEMPTION_DELAY = timedelta(days=4)


async def seed_loyalty(session: AsyncSession, runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_now()
    diner = await get_demo_user(session, DINER)
    for venue_name, (stamp_count, age_hours) in DINER_VISITS.items():
        times = [now - timedelta(hours=age_hours + 71.3 * index) for index in range(stamp_count)]
        await add_visits(session, diner, await get_demo_venue(session, venue_name), times, now)
    hidden_venue = await create_hidden_venue(session, now)
    await add_visits(session, diner, hidden_venue, [now - timedelta(days=days) for days in (40, 47)], now)

    generator = random.Random(0)
    for venue_name, regular_count in REGULAR_COUNTS.items():
        venue = await get_demo_venue(session, venue_name)
        for _ in range(regular_count):
            email = f"regular-{uuid4().hex[:8]}@example.org"
            regular = User(email=email, display_name=generator.choice(REGULAR_NAMES), created_at=now)
            session.add(regular)
            await session.flush()
            day_offsets = generator.sample(range(40), generator.choice([1, 1, 1, 2, 3, 5, 9, 12]))
            times = [now - timedelta(days=days, minutes=generator.randint(5, 180)) for days in day_offsets]
            await add_visits(session, regular, venue, times, now)


async def create_hidden_venue(session: AsyncSession, now: datetime) -> Venue:
    venue = Venue(name="The Summer Hatch", status=VenueStatus.HIDDEN, created_at=now, updated_at=now)
    session.add(venue)
    await session.flush()
    session.add(StampCardTemplate(venue_id=venue.id, stamps_required=6, reward_text="A scoop of sorbet", active=True))
    return venue


async def add_visits(session: AsyncSession, user: User, venue: Venue, times: list[datetime], now: datetime) -> None:
    template = await session.get_one(StampCardTemplate, venue.id)
    times = sorted(times)
    for start in range(0, len(times), template.stamps_required):
        card_times = times[start : start + template.stamps_required]
        card = build_card(user, template, card_times, now)
        session.add(card)
        await session.flush()
        session.add_all(
            StampEvent(
                card_id=card.id,
                user_id=user.id,
                venue_id=venue.id,
                request_id=str(uuid4()),
                issued_by=StampSource.QR,
                is_return_visit=time > times[0],
                created_at=time,
            )
            for time in card_times
        )


def build_card(user: User, template: StampCardTemplate, times: list[datetime], now: datetime) -> StampCard:
    card = StampCard(
        user_id=user.id,
        venue_id=template.venue_id,
        state=StampCardState.COLLECTING,
        stamps=len(times),
        stamps_required=template.stamps_required,
        reward_text=template.reward_text,
        last_stamped_at=times[-1],
    )
    if card.stamps == card.stamps_required:
        card.state = StampCardState.REWARD_READY
        card.reward_code = generate_code(REWARD_CODE_LENGTH)
        card.completed_at = times[-1]
        if times[-1] + REDEMPTION_DELAY < now:
            card.state = StampCardState.REDEEMED
            card.redeemed_at = times[-1] + REDEMPTION_DELAY
    return card
