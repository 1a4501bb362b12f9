import asyncio

from sqlalchemy import func, select, text

from fernfork.core.database import Base
from fernfork.social.models import SocialLink, SocialPlatform
from fernfork.venue_management.deletion import erase_venue
from fernfork.venues.locks import lock_venue
from tests.factories.base import create_user, create_venue, save_row
from tests.factories.loyalty import create_card, create_reward, create_template
from tests.factories.photos import create_stored_photo, list_stored_photo_ids
from tests.factories.venues import create_invite, create_menu
from tests.factories.verification import create_application, create_verified_venue
from tests.fakes import START_TIME


async def list_populated_tables(session):
    tables = Base.metadata.sorted_tables
    return {table.name for table in tables if await session.scalar(select(func.count()).select_from(table))}


async def wait_for_blocked_statement(session):
    statement = text("SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
    async with asyncio.timeout(30):
        while not await session.scalar(statement):
            # PostgreSQL keeps one snapshot of pg_stat_activity per transaction.
            await session.commit()


async def test_deletion_impact_counts_only_waiting_rewards(owner_client, session, owned_venue):
    user = await create_user(session)
    await create_reward(session, user, owned_venue)
    await create_card(session, user, owned_venue, 2)
    await create_reward(session, user, await create_venue(session))

    response = await owner_client.get(f"/v1/venues/{owned_venue.id}/deletion-impact")

    assert response.json() == {"waitingRewardCount": 1}


async def test_stamp_card_of_a_deleted_venue_is_unavailable(owner_client, session, sign_in, owned_venue):
    user = await create_user(session)
    await create_card(session, user, owned_venue, 2)

    await owner_client.delete(f"/v1/venues/{owned_venue.id}")

    [card] = (await owner_client.get("/v1/me/stamp-cards", headers=await sign_in(user))).json()["items"]
    assert (card["venue"]["name"], card["venue"]["isAvailable"]) == ("The Fern", False)


async def test_deletion_leaves_only_the_venue_row(owner_client, session, venue_owner):
    venue = await create_verified_venue(session, venue_owner, phone="+442079460000")
    await create_menu(session, venue, dish_count=1)
    await create_invite(session, venue, venue_owner)
    await create_template(session, venue)
    await create_application(session, venue)
    await save_row(session, SocialLink(venue_id=venue.id, platform=SocialPlatform.X, url="https://x.com/fern"))

    await owner_client.delete(f"/v1/venues/{venue.id}")

    await session.refresh(venue)
    assert (venue.phone, venue.postcode, venue.rating) == (None, None, None)
    assert await list_populated_tables(session) == {"app_user", "user_session", "venue"}


async def test_deletion_clears_the_hide_of_a_reviewer(owner_client, session, venue_owner, reviewer):
    venue = await create_venue(session, venue_owner, reviewer_hidden_at=START_TIME, reviewer_hidden_reason="Closed")

    await owner_client.delete(f"/v1/venues/{venue.id}")

    await session.refresh(venue)
    assert venue.reviewer_hidden_reason is None
    assert (await reviewer.send_request("GET", "/v1/hidden-venues")).json()["items"] == []


async def test_template_saved_during_the_deletion_is_refused(runtime, session, counter):
    async with runtime.open_transaction() as deletion_session:
        venue = await lock_venue(deletion_session, counter.venue.id)
        await erase_venue(deletion_session, runtime.settings, venue, START_TIME)
        request = asyncio.create_task(counter.update_template())
        await wait_for_blocked_statement(session)

    assert (await request).status_code == 404
    assert "stamp_card_template" not in await list_populated_tables(session)


async def test_deletion_removes_the_photo_files(owner_client, session, settings, venue_owner):
    photo = await create_stored_photo(session, settings, venue_owner)
    venue = (await owner_client.post("/v1/venues", json={"name": "The Fern", "photoIds": [str(photo.id)]})).json()

    await owner_client.delete(f"/v1/venues/{venue['id']}")

    assert not list_stored_photo_ids(settings)


async def test_deleted_venue_cannot_be_restored(owner_client, owned_venue):
    await owner_client.delete(f"/v1/venues/{owned_venue.id}")

    assert (await owner_client.post(f"/v1/venues/{owned_venue.id}/publish")).status_code == 404
