from sqlalchemy import func, select

from fernfork.core.database import Base
from fernfork.social.models import SocialLink, SocialPlatform
from tests.factories.base import create_user, create_venue, save_row
from tests.factories.loyalty import create_card, create_reward, create_template
from tests.factories.photos import create_stored_photo, list_stored_photo_ids
from tests.factories.venues import create_invite, create_menu
from tests.factories.verification import create_application, create_verified_venue


async def list_populated_tables(session):
    tables = Base.metadata.sorted_tables
    return {table.name for table in tables if await session.scalar(select(func.count()).select_from(table))}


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


async def test_deletion_removes_the_photo_files(owner_client, session, settings, venue_owner):
    photo = await create_stored_photo(session, settings, venue_owner)
    venue = (await owner_client.post("/v1/venues", json={"name": "The Fern", "photoIds": [str(photo.id)]})).json()

    await owner_client.delete(f"/v1/venues/{venue['id']}")

    assert not list_stored_photo_ids(settings)


async def test_deleted_venue_cannot_be_restored(owner_client, owned_venue):
    await owner_client.delete(f"/v1/venues/{owned_venue.id}")

    assert (await owner_client.post(f"/v1/venues/{owned_venue.id}/publish")).status_code == 404
