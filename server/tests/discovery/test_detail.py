from uuid import uuid4

import pytest

from fernfork.loyalty.models import StampCardTemplate
from fernfork.social.models import SocialLink, SocialPlatform
from fernfork.venues.enums import MemberRole, VenueStatus, VerificationState
from tests.factories.base import add_member, create_user, create_venue, save_row
from tests.factories.discovery import EXPIRED, VERIFIED
from tests.factories.venues import create_menu
from tests.fakes import START_TIME

SCORES = {"sourcing": 4, "waste": 4, "energy": 5, "packaging": 3, "plant_based": 4}


async def get_detail(client, venue):
    response = await client.get(f"/v1/venues/{venue.id}")
    assert response.status_code == 200
    return response.json()


async def test_photos_start_with_the_cover(client, session):
    venue = await create_venue(session, photo_count=3)

    detail = await get_detail(client, venue)

    assert len(detail["photos"]) == 3
    assert detail["photos"][0] == detail["coverPhoto"]


async def test_only_active_menus_are_shown(client, session):
    venue = await create_venue(session)
    await create_menu(session, venue, name="Lunch")
    await create_menu(session, venue, name="Christmas", active=False)

    assert [menu["name"] for menu in (await get_detail(client, venue))["menus"]] == ["Lunch"]


@pytest.mark.parametrize("is_active", [True, False])
async def test_stamp_card_is_shown_while_it_is_active(client, session, is_active):
    venue = await create_venue(session)
    await save_row(
        session, StampCardTemplate(venue_id=venue.id, stamps_required=8, reward_text="Tea", active=is_active)
    )

    assert ((await get_detail(client, venue))["stampCardTemplate"] is not None) == is_active


async def test_social_links_are_shown(client, session):
    venue = await create_venue(session)
    await save_row(session, SocialLink(venue_id=venue.id, platform=SocialPlatform.X, url="https://x.com/fern"))

    assert (await get_detail(client, venue))["socialLinks"] == [{"platform": "x", "url": "https://x.com/fern"}]


async def test_verified_venue_shows_its_rating_and_scores(client, session):
    detail = await get_detail(client, await create_venue(session, **VERIFIED, category_scores=SCORES))

    assert (detail["verificationState"], detail["rating"], detail["categoryScores"]) == ("verified", 4.0, SCORES)


async def test_expired_venue_hides_its_rating_and_scores(client, session):
    detail = await get_detail(client, await create_venue(session, **EXPIRED, category_scores=SCORES))

    assert (detail["verificationState"], detail["rating"], detail["categoryScores"]) == ("expired", None, None)


async def test_rejection_is_not_public(client, session):
    venue = await create_venue(session, stored_verification_state=VerificationState.REJECTED)

    assert (await get_detail(client, venue))["verificationState"] == "none"


async def test_response_holds_no_user_id(client, session):
    owner = await create_user(session)
    venue = await create_venue(session, owner)

    assert str(owner.id) not in str(await get_detail(client, venue))


async def test_statement_count_is_the_same_with_12_photos_and_200_dishes(client, session, sql_statements):
    small_venue = await create_venue(session)
    large_venue = await create_venue(session, photo_count=12)
    await create_menu(session, large_venue, dish_count=200)
    sql_statements.clear()
    await get_detail(client, small_venue)
    small_statement_count = len(sql_statements)
    sql_statements.clear()

    detail = await get_detail(client, large_venue)

    assert (len(detail["photos"]), len(detail["menus"][0]["dishes"])) == (12, 200)
    assert len(sql_statements) == small_statement_count


@pytest.mark.parametrize(
    "values", [{"status": VenueStatus.DRAFT}, {"status": VenueStatus.HIDDEN}, {"reviewer_hidden_at": START_TIME}]
)
async def test_diner_cannot_read_an_unavailable_venue(client, session, sign_in, values):
    venue = await create_venue(session, **values)

    response = await client.get(f"/v1/venues/{venue.id}", headers=await sign_in(await create_user(session)))

    assert (response.status_code, response.json()["code"]) == (404, "venue_not_found")


async def test_member_previews_a_draft(client, session, sign_in):
    member = await create_user(session)
    venue = await create_venue(session, status=VenueStatus.DRAFT, photo_count=0, lat=None, lng=None)
    await add_member(session, venue, member, MemberRole.STAFF)

    detail = (await client.get(f"/v1/venues/{venue.id}", headers=await sign_in(member))).json()

    assert (detail["status"], detail["isAvailable"]) == ("draft", False)


@pytest.mark.parametrize(
    ("values", "expected_status_code"),
    [
        ({"reviewer_hidden_at": START_TIME}, 200),
        ({"status": VenueStatus.DRAFT}, 404),
        ({"deleted_at": START_TIME}, 404),
    ],
)
async def test_reviewer_reads_hidden_venues_only(client, session, sign_in, values, expected_status_code):
    venue = await create_venue(session, **values)
    headers = await sign_in(await create_user(session, is_reviewer=True))

    assert (await client.get(f"/v1/venues/{venue.id}", headers=headers)).status_code == expected_status_code


async def test_unknown_venue_is_not_found(client):
    assert (await client.get(f"/v1/venues/{uuid4()}")).status_code == 404


async def test_phone_is_shown_as_it_is_dialled_in_the_uk(client, session):
    venue = await create_venue(session, phone="+442079460000")

    assert (await get_detail(client, venue))["phone"] == "020 7946 0000"
