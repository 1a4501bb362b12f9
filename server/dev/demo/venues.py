from datetime import datetime, timedelta
from statistics import mean

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.photos import preload_pictures, store_demo_photo
from dev.demo.users import MANAGER, get_demo_user
from dev.demo.venue_files import DemoVenue, DemoVerification, read_demo_venues
from fernfork.core.clock import get_london_date
from fernfork.core.runtime import Runtime
from fernfork.geocoding.service import get_postcode
from fernfork.loyalty.models import StampCardTemplate
from fernfork.menus.models import Dish, Menu
from fernfork.social.models import SocialLink
from fernfork.users.models import User
from fernfork.venues.enums import MemberRole
from fernfork.venues.models import Venue, VenueMember, VenuePhoto

VENUE_AGE = timedelta(days=400)
COPIED_FIELDS = {
    "name",
    "type",
    "description",
    "address_line",
    "postcode",
    "phone",
    "website",
    "status",
    "features",
    "feature_note",
}


async def get_demo_venue(session: AsyncSession, name: str) -> Venue:
    return (await session.scalars(select(Venue).filter_by(name=name))).one()


async def seed_venues(session: AsyncSession, runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_now()
    demo_venues = read_demo_venues()
    await preload_pictures(name for demo_venue in demo_venues for name in demo_venue.pictures)
    for number, demo_venue in enumerate(demo_venues, start=1):
        venue = await create_venue(session, demo_venue, now)
        if demo_venue.is_owned_by_demo_manager:
            owner = await get_demo_user(session, MANAGER)
        else:
            owner = User(email=f"owner-{number}@example.org", display_name=venue.name, created_at=venue.created_at)
            session.add(owner)
            await session.flush()
        session.add(
            VenueMember(venue_id=venue.id, user_id=owner.id, role=MemberRole.OWNER, created_at=venue.created_at)
        )
        await add_photos(session, runtime, venue, demo_venue.pictures)
        add_menus(session, venue, demo_venue)
        if demo_venue.stamp_card:
            session.add(StampCardTemplate(venue_id=venue.id, active=True, **demo_venue.stamp_card.model_dump()))
        for platform, url in demo_venue.social_links.items():
            session.add(SocialLink(venue_id=venue.id, platform=platform, url=url))


async def create_venue(session: AsyncSession, demo_venue: DemoVenue, now: datetime) -> Venue:
    postcode = await get_postcode(session, demo_venue.postcode)
    venue = Venue(
        **demo_venue.model_dump(include=COPIED_FIELDS),
        lat=postcode.lat,
        lng=postcode.lng,
        hours=[
            {"day": day, "open": hours.open, "close": hours.close} for hours in demo_venue.hours for day in hours.days
        ],
        created_at=now - VENUE_AGE,
        updated_at=now,
    )
    set_verification(venue, demo_venue.verification, now)
    session.add(venue)
    await session.flush()
    return venue


def set_verification(venue: Venue, verification: DemoVerification, now: datetime) -> None:
    venue.stored_verification_state = verification.state
    if verification.scores:
        venue.verified_until = get_london_date(now) + timedelta(days=verification.days_until_expiry)
        venue.category_scores = {category.value: score for category, score in verification.scores.items()}
        venue.rating = round(mean(verification.scores.values()), 1)


async def add_photos(session: AsyncSession, runtime: Runtime, venue: Venue, picture_names: list[str]) -> None:
    photos = [await store_demo_photo(session, runtime, name) for name in picture_names]
    session.add_all(
        VenuePhoto(venue_id=venue.id, photo_id=photo.id, sort_order=index) for index, photo in enumerate(photos)
    )
    venue.cover_photo_id = photos[0].id
    venue.cover_blurhash = photos[0].blurhash


def add_menus(session: AsyncSession, venue: Venue, demo_venue: DemoVenue) -> None:
    for menu_index, menu in enumerate(demo_venue.menus):
        dishes = [Dish(**dish.model_dump(), sort_order=index) for index, dish in enumerate(menu.dishes)]
        session.add(Menu(venue_id=venue.id, name=menu.name, sort_order=menu_index, dishes=dishes))
