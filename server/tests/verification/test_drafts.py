import pytest

from fernfork.media.models import PhotoPurpose
from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_photo, create_user
from tests.factories.photos import create_stored_photo, list_stored_photo_ids
from tests.factories.verification import build_application_body


async def create_evidence_ids(session, uploader, count):
    return [str((await create_photo(session, uploader, purpose=PhotoPurpose.EVIDENCE)).id) for _ in range(count)]


async def test_incomplete_draft_is_kept_without_changing_the_state(applicant, session):
    photo_ids = await create_evidence_ids(session, applicant.user, 6)

    await applicant.save_draft({"categories": [{"key": "waste", "note": " We weigh it ", "photoIds": photo_ids}]})

    verification = await applicant.get_verification()
    waste = verification["draft"]["categories"][1]
    assert (verification["state"], verification["application"]) == ("none", None)
    assert (waste["note"], [photo["id"] for photo in waste["photos"]]) == ("We weigh it", photo_ids)


async def test_submission_turns_the_draft_into_the_application(applicant, session):
    evidence = {"photoIds": await create_evidence_ids(session, applicant.user, 1)}
    await applicant.save_draft(build_application_body(waste=evidence))

    response = await applicant.submit_application(build_application_body(draft_version=1, waste=evidence))

    assert response.json()["draft"] is None
    assert response.json()["application"]["categories"][1]["photos"][0]["id"] == evidence["photoIds"][0]


async def test_another_owner_keeps_the_photos_of_a_draft(applicant, session):
    evidence = {"photoIds": await create_evidence_ids(session, applicant.user, 1)}
    await applicant.save_draft(build_application_body(waste=evidence))
    applicant.user = await create_user(session)
    await add_member(session, applicant.venue, applicant.user)

    response = await applicant.save_draft(build_application_body(draft_version=1, energy=evidence))

    assert [len(category["photos"]) for category in response.json()["draft"]["categories"]] == [0, 0, 1, 0, 0]


async def test_photo_removed_from_a_draft_is_deleted(applicant, session, settings):
    photo = await create_stored_photo(session, settings, applicant.user, PhotoPurpose.EVIDENCE)
    await applicant.save_draft(build_application_body(waste={"photoIds": [str(photo.id)]}))

    await applicant.save_draft(build_application_body(draft_version=1))

    assert not list_stored_photo_ids(settings)


async def test_save_over_a_newer_draft_is_refused(applicant):
    await applicant.save_draft(build_application_body(waste={"note": "First"}))

    response = await applicant.save_draft(build_application_body(waste={"note": "Second"}))

    assert (response.status_code, response.json()["code"]) == (409, "draft_changed")
    assert (await applicant.get_verification())["draft"]["categories"][1]["note"] == "First"


async def test_retry_after_a_lost_response_is_no_conflict(applicant, session):
    photo = await create_photo(session, applicant.user, purpose=PhotoPurpose.EVIDENCE)
    body = build_application_body(waste={"photoIds": [str(photo.id)]}, energy={"note": ""})
    await applicant.save_draft(body)

    assert (await applicant.save_draft(body)).status_code == 200


async def test_save_that_drops_a_photo_of_a_newer_draft_is_refused(applicant, session):
    photo = await create_photo(session, applicant.user, purpose=PhotoPurpose.EVIDENCE)
    await applicant.save_draft(build_application_body(waste={"photoIds": [str(photo.id)]}))

    assert (await applicant.save_draft(build_application_body())).json()["code"] == "draft_changed"


async def test_pending_application_cannot_be_edited(applicant):
    await applicant.submit_application()

    response = await applicant.save_draft(build_application_body(draft_version=1))

    assert (response.status_code, response.json()["code"]) == (409, "application_pending")


async def test_draft_can_be_prepared_before_the_reapplication_date(applicant, reviewer):
    await reviewer.reject_application(await applicant.create_pending_application())

    response = await applicant.save_draft(build_application_body())

    assert (response.json()["state"], response.json()["draft"]["version"]) == ("rejected", 1)


async def test_seventh_photo_is_refused(applicant, session):
    photo_ids = await create_evidence_ids(session, applicant.user, 7)

    response = await applicant.submit_application(build_application_body(waste={"photoIds": photo_ids}))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"categories.1.photoIds": "Choose 6 or fewer."}


async def test_photo_in_two_categories_is_refused(applicant, session):
    evidence = {"photoIds": await create_evidence_ids(session, applicant.user, 1)}

    response = await applicant.save_draft(build_application_body(waste=evidence, energy=evidence))

    assert (response.status_code, response.json()["message"]) == (422, "Use each photo only once.")


async def test_another_users_photo_is_refused(applicant, session):
    photo_ids = await create_evidence_ids(session, await create_user(session), 1)

    response = await applicant.save_draft(build_application_body(waste={"photoIds": photo_ids}))

    assert (response.status_code, response.json()["code"]) == (422, "photo_not_attachable")


async def test_public_photo_is_refused_as_evidence(applicant, session):
    photo = await create_photo(session, applicant.user, purpose=PhotoPurpose.VENUE)

    response = await applicant.save_draft(build_application_body(waste={"photoIds": [str(photo.id)]}))

    assert (response.status_code, response.json()["code"]) == (422, "photo_not_attachable")


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        (" \n ", "Add a note for this category."),
        ("x" * 2001, "Use 2000 characters or fewer."),
        ("a\x00b", "This contains a hidden character (NUL). Type it again."),
    ],
    ids=["blank", "too long", "NUL"],
)
async def test_invalid_note_is_refused_beside_its_category(applicant, note, expected):
    response = await applicant.submit_application(build_application_body(energy={"note": note}))

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"categories.2.note": expected})


async def test_submission_without_a_category_is_refused(applicant):
    response = await applicant.submit_application({"categories": build_application_body()["categories"][:4]})

    assert (response.status_code, response.json()["code"]) == (422, "note_missing")


async def test_repeated_category_is_refused(applicant):
    response = await applicant.submit_application({"categories": [{"key": "waste", "note": "Weighed"}] * 5})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/verification"), ("PUT", "/verification/draft"), ("POST", "/verification/applications")],
)
@pytest.mark.parametrize(("is_staff", "expected_status"), [(True, 403), (False, 404)])
async def test_only_owners_reach_a_venues_verification(applicant, session, method, path, is_staff, expected_status):
    applicant.user = await create_user(session)
    if is_staff:
        await add_member(session, applicant.venue, applicant.user, MemberRole.STAFF)

    response = await applicant.send_request(method, path, build_application_body())

    assert response.status_code == expected_status
