import asyncio

import pytest
from sqlalchemy import select

from fernfork.media.models import Photo
from fernfork.reports.models import ReportReason, VenueReport
from fernfork.venues.enums import VenueStatus
from fernfork.venues.photos import list_venue_photo_ids
from tests.factories.base import add_member, create_photo, create_user, create_venue
from tests.factories.verification import create_verified_venue


async def edit_venue(client, venue, version=1, **changes):
    return await client.patch(f"/v1/venues/{venue.id}", json={"version": version, **changes})


async def test_omitted_fields_keep_their_values(owner_client, owned_venue):
    venue = (await edit_venue(owner_client, owned_venue, description="Soup")).json()

    assert (venue["description"], venue["name"], len(venue["photos"])) == ("Soup", "The Fern", 1)


async def test_empty_text_clears_an_optional_field(owner_client, session, venue_owner):
    venue = await create_venue(session, venue_owner, phone="+442079460000")

    assert (await edit_venue(owner_client, venue, phone=" ")).json()["phone"] is None


async def test_new_postcode_moves_the_pin(owner_client, session, owned_venue, postcodes):
    await edit_venue(owner_client, owned_venue, postcode="m11ae")

    await session.refresh(owned_venue)
    assert (owned_venue.postcode, owned_venue.lat, owned_venue.lng) == ("M1 1AE", *postcodes["M1 1AE"])


async def test_venue_stays_editable_when_its_postcode_is_not_in_the_directory(owner_client, owned_venue):
    response = await edit_venue(owner_client, owned_venue, postcode="SW1A 1AA", description="Soup")

    assert response.status_code == 200


async def test_new_hours_change_the_opening_status(owner_client, owned_venue):
    await edit_venue(owner_client, owned_venue, hours=[{"day": 2, "open": "09:00", "close": "17:00"}])

    venue = (await owner_client.get(f"/v1/venues/{owned_venue.id}")).json()
    assert venue["openingStatus"]["state"] == "open"


@pytest.mark.parametrize(("field", "value"), [("photoIds", []), ("addressLine", ""), ("postcode", None)])
async def test_published_venue_cannot_lose_its_address_or_last_photo(owner_client, owned_venue, field, value):
    response = await edit_venue(owner_client, owned_venue, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (409, [field])
    assert (await owner_client.get(f"/v1/venues/{owned_venue.id}/management")).json()["isPublishable"]


async def test_draft_can_lose_its_last_photo(owner_client, session, venue_owner):
    venue = await create_venue(session, venue_owner, status=VenueStatus.DRAFT)

    assert (await edit_venue(owner_client, venue, photoIds=[])).json()["photos"] == []


async def test_save_over_a_newer_save_is_refused(owner_client, session, owned_venue):
    await edit_venue(owner_client, owned_venue, version=1, description="First")

    response = await edit_venue(owner_client, owned_venue, version=1, description="Second")

    assert (response.status_code, response.json()["code"]) == (409, "venue_edit_conflict")
    await session.refresh(owned_venue)
    assert owned_venue.description == "First"


async def test_one_of_parallel_saves_succeeds(owner_client, owned_venue):
    responses = await asyncio.gather(*[edit_venue(owner_client, owned_venue, name=name) for name in "ABCD"])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_retry_after_a_lost_response_is_no_conflict(owner_client, owned_venue):
    await edit_venue(owner_client, owned_venue, version=1, phone="02079460000")

    assert (await edit_venue(owner_client, owned_venue, version=1, phone="02079460000")).status_code == 200


async def test_first_photo_is_the_cover(owner_client, session, venue_owner):
    venue = await create_venue(session, venue_owner, photo_count=2)
    first_id, second_id = await list_venue_photo_ids(session, venue.id)

    await edit_venue(owner_client, venue, photoIds=[str(second_id), str(first_id)])

    await session.refresh(venue)
    assert venue.cover_photo_id == second_id


async def test_removed_photo_is_deleted(owner_client, session, owned_venue, venue_owner):
    new_photo = await create_photo(session, venue_owner)

    await edit_venue(owner_client, owned_venue, photoIds=[str(new_photo.id)])

    assert list(await session.scalars(select(Photo.id))) == [new_photo.id]


async def test_any_owner_can_keep_the_venue_photos_and_add_their_own(client, session, sign_in, owned_venue):
    second_owner = await create_user(session)
    await add_member(session, owned_venue, second_owner)
    photo_ids = [str(owned_venue.cover_photo_id), str((await create_photo(session, second_owner)).id)]
    client.headers.update(await sign_in(second_owner))

    response = await edit_venue(client, owned_venue, photoIds=photo_ids)

    assert [photo["id"] for photo in response.json()["photos"]] == photo_ids


async def test_upload_of_another_user_is_refused(owner_client, session, owned_venue):
    photo = await create_photo(session, await create_user(session))

    response = await edit_venue(owner_client, owned_venue, photoIds=[str(photo.id)])

    assert response.json()["code"] == "photo_not_attachable"


async def test_photo_of_another_venue_is_refused(owner_client, session, owned_venue, venue_owner):
    other_venue = await create_venue(session, venue_owner)

    response = await edit_venue(owner_client, owned_venue, photoIds=[str(other_venue.cover_photo_id)])

    assert response.json()["code"] == "photo_not_attachable"


async def test_renaming_a_verified_venue_raises_a_report(owner_client, session, venue_owner):
    venue = await create_verified_venue(session, venue_owner)

    await edit_venue(owner_client, venue, name="Burger Barn")

    assert list(await session.scalars(select(VenueReport.reason))) == [ReportReason.IDENTITY_CHANGED]
