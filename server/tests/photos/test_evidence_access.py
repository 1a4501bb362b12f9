import pytest

from fernfork.media.models import PhotoPurpose
from fernfork.media.variants import PhotoVariant
from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_user, create_venue
from tests.factories.photos import create_stored_photo
from tests.factories.verification import create_application


@pytest.fixture
async def uploader(session):
    return await create_user(session)


@pytest.fixture
async def photo(session, settings, uploader):
    return await create_stored_photo(session, settings, uploader, PhotoPurpose.EVIDENCE)


@pytest.fixture
async def venue(session):
    return await create_venue(session)


@pytest.fixture
async def get_statuses(client, session, sign_in, venue, uploader, photo):
    """`await get_statuses(role)` returns the distinct statuses that the role gets for the variants of `photo`."""
    users = {role: await create_user(session) for role in ("diner", "staff", "owner", "other owner")}
    users |= {"uploader": uploader, "reviewer": await create_user(session, is_reviewer=True)}
    await add_member(session, venue, users["owner"])
    await add_member(session, venue, users["staff"], MemberRole.STAFF)
    await create_venue(session, owner=users["other owner"])

    async def request_variants(role):
        headers = {} if role == "signed out" else await sign_in(users[role])
        urls = [f"/v1/evidence-photos/{photo.id}/{variant}" for variant in PhotoVariant]
        return {(await client.get(url, headers=headers)).status_code for url in urls}

    return request_variants


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("signed out", 401), ("diner", 404), ("staff", 404), ("other owner", 404), ("owner", 200), ("reviewer", 200)],
)
async def test_submitted_evidence_is_for_owners_and_reviewers(
    session, venue, photo, get_statuses, role, expected_status
):
    await create_application(session, venue, photos=[photo])

    assert await get_statuses(role) == {expected_status}


async def test_uploader_who_is_no_longer_an_owner_is_refused(session, venue, photo, get_statuses):
    await create_application(session, venue, photos=[photo])

    assert await get_statuses("uploader") == {404}


@pytest.mark.parametrize(("role", "expected_status"), [("owner", 200), ("reviewer", 404)])
async def test_evidence_in_a_draft_is_for_owners(session, venue, photo, get_statuses, role, expected_status):
    await create_application(session, venue, photos=[photo], submitted_at=None, decision=None)

    assert await get_statuses(role) == {expected_status}


@pytest.mark.parametrize(("role", "expected_status"), [("uploader", 200), ("owner", 404), ("reviewer", 404)])
async def test_unattached_evidence_is_for_its_uploader(get_statuses, role, expected_status):
    assert await get_statuses(role) == {expected_status}


@pytest.mark.parametrize("variant", PhotoVariant)
async def test_evidence_has_no_public_url(client, photo, variant):
    assert (await client.get(f"/media/{photo.id}/{variant}")).status_code == 404


async def test_evidence_is_never_cached(client, sign_in, uploader, photo):
    response = await client.get(f"/v1/evidence-photos/{photo.id}/original.jpg", headers=await sign_in(uploader))

    assert response.headers["cache-control"] == "private, no-store"


async def test_evidence_cannot_be_attached_as_a_venue_photo(client, sign_in, uploader, photo):
    body = {"name": "The Fern", "photoIds": [str(photo.id)]}

    response = await client.post("/v1/venues", json=body, headers=await sign_in(uploader))

    assert (response.status_code, response.json()["code"]) == (422, "photo_not_attachable")
