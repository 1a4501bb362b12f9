from uuid import uuid4

import pytest

from fernfork.media.models import PhotoPurpose
from tests.factories.base import create_photo, create_user, create_venue

ADDRESS = {"addressLine": "1 The Mall", "postcode": "SW1A 1AA"}


async def test_draft_needs_only_a_name(owner_client):
    response = await owner_client.post("/v1/venues", json={"name": "The Fern"})

    assert response.status_code == 201
    assert response.json()["status"] == "draft"
    assert not any(response.json()["checklist"].values())


async def test_creator_owns_the_venue(owner_client):
    await owner_client.post("/v1/venues", json={"name": "The Fern"})

    venues = (await owner_client.get("/v1/me/venues")).json()["items"]
    assert [(venue["name"], venue["role"]) for venue in venues] == [("The Fern", "owner")]


async def test_every_field_is_saved(owner_client, postcodes):
    fields = {
        "name": "The Fern",
        "type": "cafe",
        "description": "Soup.\n\nBread.",
        **ADDRESS,
        "phone": "020 7946 0000",
        "website": "https://example.org",
        "hours": [{"day": 0, "open": "09:00", "close": "17:00"}],
        "features": ["reusable_cups"],
        "featureNote": "30p off with your own cup",
    }

    venue_id = (await owner_client.post("/v1/venues", json=fields)).json()["id"]

    venue = (await owner_client.get(f"/v1/venues/{venue_id}/management")).json()
    assert {name: venue[name] for name in fields} == fields


async def test_acceptance_check_4_publishing_is_blocked_until_a_photo_is_added(
    owner_client, session, venue_owner, postcodes
):
    draft = (await owner_client.post("/v1/venues", json={"name": "The Fern", **ADDRESS})).json()
    venue_path = f"/v1/venues/{draft['id']}"

    refusal = await owner_client.post(f"{venue_path}/publish")
    assert refusal.status_code == 409
    assert refusal.json()["fieldErrors"] == {"photoIds": "A published venue needs at least one photo."}

    photo = await create_photo(session, venue_owner)
    await owner_client.patch(venue_path, json={"version": draft["version"], "photoIds": [str(photo.id)]})
    venue = (await owner_client.post(f"{venue_path}/publish")).json()
    assert (venue["status"], venue["isAvailable"]) == ("published", True)


async def test_publishing_names_every_missing_field(owner_client):
    draft = (await owner_client.post("/v1/venues", json={"name": "The Fern"})).json()

    response = await owner_client.post(f"/v1/venues/{draft['id']}/publish")

    assert set(response.json()["fieldErrors"]) == {"photoIds", "addressLine", "postcode"}


@pytest.mark.parametrize("postcode", ["ZZ9 9ZZ", "E4", "Newport"])
async def test_address_must_geocode_to_a_full_postcode(owner_client, postcodes, postcode):
    response = await owner_client.post("/v1/venues", json={"name": "The Fern", "postcode": postcode})

    assert response.json()["fieldErrors"] == {"postcode": "Address not found"}
    assert (await owner_client.get("/v1/me/venues")).json()["items"] == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "x" * 81),
        ("name", "The\x00Fern"),
        ("description", "x" * 1001),
        ("website", "javascript:alert(1)"),
        ("phone", "123"),
        ("photoIds", [str(uuid4()) for _ in range(13)]),
    ],
    ids=["long name", "NUL", "long description", "website", "phone", "13 photos"],
)
async def test_invalid_value_is_reported_on_its_field(owner_client, field, value):
    response = await owner_client.post("/v1/venues", json={"name": "The Fern", field: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]


async def test_retry_after_a_lost_response_creates_no_second_venue(owner_client, session, venue_owner):
    photo = await create_photo(session, venue_owner)
    body = {"name": "The Fern", "photoIds": [str(photo.id)], "requestId": str(uuid4())}

    first_response = await owner_client.post("/v1/venues", json=body)
    second_response = await owner_client.post("/v1/venues", json=body)

    assert second_response.json() == first_response.json()


async def test_request_id_of_another_user_creates_a_separate_venue(owner_client, session, sign_in):
    body = {"name": "The Fern", "requestId": str(uuid4())}
    first_response = await owner_client.post("/v1/venues", json=body)

    other_headers = await sign_in(await create_user(session))
    second_response = await owner_client.post("/v1/venues", json=body, headers=other_headers)

    assert second_response.json()["id"] != first_response.json()["id"]


async def test_profile_photo_cannot_be_attached(owner_client, session, venue_owner):
    photo = await create_photo(session, venue_owner, purpose=PhotoPurpose.PROFILE)

    response = await owner_client.post("/v1/venues", json={"name": "The Fern", "photoIds": [str(photo.id)]})

    assert response.json()["code"] == "photo_not_attachable"


async def test_owner_of_100_venues_cannot_create_another(owner_client, session, venue_owner):
    for _ in range(100):
        await create_venue(session, venue_owner, photo_count=0)

    response = await owner_client.post("/v1/venues", json={"name": "One more"})

    assert (response.status_code, response.json()["message"]) == (409, "You can own up to 100 venues.")
