import pytest

from fernfork.media.models import PhotoPurpose
from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member
from tests.factories.photos import create_stored_photo
from tests.factories.verification import create_application


@pytest.mark.parametrize("is_submitted", [False, True])
async def test_evidence_cannot_become_a_venue_photo(applicant, session, settings, is_submitted):
    photo = await create_stored_photo(session, settings, applicant.user, PhotoPurpose.EVIDENCE)
    if is_submitted:
        await create_application(session, applicant.venue, photos=[photo])

    response = await applicant.send_request("PATCH", "", {"version": 1, "photoIds": [str(photo.id)]})

    assert (response.status_code, response.json()["code"]) == (422, "photo_not_attachable")


async def test_reviewer_on_the_venues_staff_cannot_read_its_evidence(applicant, reviewer, session, settings):
    photo = await create_stored_photo(session, settings, applicant.user, PhotoPurpose.EVIDENCE)
    await create_application(session, applicant.venue, photos=[photo])
    await add_member(session, applicant.venue, reviewer.user, MemberRole.STAFF)

    response = await reviewer.send_request("GET", f"/v1/evidence-photos/{photo.id}/original.jpg")

    assert response.status_code == 404
