from sqlalchemy import select

from fernfork.media.models import PhotoPurpose
from fernfork.reports.models import VenueReport
from fernfork.verification.models import VerificationApplication, VerificationRevocation
from tests.factories.base import add_member, create_user
from tests.factories.photos import create_stored_photo, list_stored_photo_ids
from tests.factories.reports import create_report
from tests.factories.verification import build_application_body


async def submit_with_photo(applicant, session, settings):
    photo = await create_stored_photo(session, settings, applicant.user, PhotoPurpose.EVIDENCE)
    response = await applicant.submit_application(build_application_body(waste={"photoIds": [str(photo.id)]}))
    return response.json()["application"]


async def test_applicants_export_has_their_notes_and_no_review(applicant, reviewer, client, sign_in):
    await reviewer.reject_application(await applicant.create_pending_application())

    export = (await client.get("/v1/me/export", headers=await sign_in(applicant.user))).json()["verification"]

    assert [application["notes"]["waste"] for application in export["applications"]] == ["Evidence for waste"]
    assert export["decisions"] == []


async def test_reviewers_export_has_their_decisions_and_no_evidence(applicant, reviewer, session):
    await reviewer.approve_application(await applicant.create_pending_application(), comment="Good records")
    await reviewer.resolve_report(await create_report(session, applicant.venue), "revoke", "False claims")

    response = await reviewer.send_request("GET", "/v1/me/export")

    export = response.json()
    assert [decision["comment"] for decision in export["verification"]["decisions"]] == ["Good records"]
    assert [revocation["reason"] for revocation in export["verification"]["revocations"]] == ["False claims"]
    assert [resolution["action"] for resolution in export["reports"]["resolved"]] == ["revoke"]
    assert "Evidence for" not in response.text


async def test_reporters_export_has_their_report(applicant, session, client, sign_in):
    headers = await sign_in(await create_user(session))
    await client.post(f"/v1/venues/{applicant.venue.id}/reports", json={"reason": "closed"}, headers=headers)

    export = (await client.get("/v1/me/export", headers=headers)).json()

    assert [report["reason"] for report in export["reports"]["sent"]] == ["closed"]


async def test_application_and_evidence_outlast_their_author(applicant, reviewer, session, settings, client, sign_in):
    application = await submit_with_photo(applicant, session, settings)
    await add_member(session, applicant.venue, await create_user(session))

    (await client.delete("/v1/me", headers=await sign_in(applicant.user))).raise_for_status()

    assert (await reviewer.send_request("GET", application["categories"][1]["photos"][0]["url"])).status_code == 200
    assert list(await session.scalars(select(VerificationApplication.author_id))) == [None]


async def test_decisions_outlast_their_reviewer(applicant, reviewer, session):
    await reviewer.approve_application(await applicant.create_pending_application())
    await reviewer.resolve_report(await create_report(session, applicant.venue), "revoke")

    await reviewer.send_request("DELETE", "/v1/me")

    for model in (VerificationApplication, VerificationRevocation, VenueReport):
        assert list(await session.scalars(select(model.reviewer_id))) == [None]


async def test_report_becomes_anonymous_when_its_reporter_is_deleted(applicant, session, client, sign_in):
    reporter = await create_user(session)
    await create_report(session, applicant.venue, reporter_id=reporter.id)

    await client.delete("/v1/me", headers=await sign_in(reporter))

    assert list(await session.scalars(select(VenueReport.reporter_id))) == [None]


async def test_deleting_a_venue_removes_its_application_evidence_and_reports(applicant, reviewer, session, settings):
    application = await submit_with_photo(applicant, session, settings)
    await create_report(session, applicant.venue)

    await applicant.send_request("DELETE", "")

    assert (await reviewer.open_application(application["id"])).status_code == 404
    assert (await reviewer.send_request("GET", "/v1/reports")).json()["items"] == []
    assert not list_stored_photo_ids(settings)
