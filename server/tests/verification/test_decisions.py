import asyncio
from uuid import uuid4

import pytest

from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_user
from tests.factories.verification import build_scores, create_application


async def test_score_of_0_counts_as_scored(applicant, reviewer, client):
    await reviewer.approve_application(await applicant.create_pending_application(), scores=(0, 0, 0, 0, 0))

    venue = (await client.get(f"/v1/venues/{applicant.venue.id}")).json()
    assert (venue["rating"], venue["verifiedUntil"]) == (0.0, "2028-01-13")


@pytest.mark.parametrize(
    ("score", "expected"),
    [
        (6, "scores.waste must be at most 5, got 6"),
        (-1, "scores.waste must be at least 0, got -1"),
        (3.5, "scores.waste: Input should be a valid integer, got 3.5"),
        (True, "scores.waste: Input should be a valid integer, got True"),
    ],
)
async def test_score_that_is_not_0_to_5_is_refused(applicant, reviewer, score, expected):
    application_id = await applicant.create_pending_application()

    response = await reviewer.approve_application(application_id, scores=(4, score, 4, 4, 4))

    assert (response.status_code, response.json()["message"]) == (422, expected)


async def test_approval_with_a_category_unscored_is_refused(applicant, reviewer):
    application_id = await applicant.create_pending_application()

    response = await reviewer.approve_application(application_id, scores=(4, 4, None, 4, 4))

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"scores.energy": "Choose a score."})
    assert (await applicant.get_verification())["state"] == "under_review"


async def test_rejection_without_a_comment_is_refused(applicant, reviewer):
    response = await reviewer.reject_application(await applicant.create_pending_application(), comment="  ")

    assert (response.status_code, response.json()["code"]) == (422, "comment_missing")


async def test_owner_sees_the_comment_scores_and_weakest_categories(applicant, reviewer):
    application_id = await applicant.create_pending_application()

    await reviewer.reject_application(application_id, comment="No records", scores=build_scores(4, 2, 0, 1, None))

    application = (await applicant.get_verification())["application"]
    assert application["comment"] == "No records"
    assert [category["score"] for category in application["categories"]] == [4, 2, 0, 1, None]
    assert application["weakestCategories"] == ["energy", "packaging"]


async def test_first_of_two_simultaneous_decisions_wins(applicant, reviewer, second_reviewer, list_pending_mail):
    application_id = await applicant.create_pending_application()
    await reviewer.open_application(application_id)

    approval, rejection = await asyncio.gather(
        reviewer.send_decision(application_id, decision="approved", scores=build_scores(4, 4, 4, 4, 4)),
        second_reviewer.send_decision(application_id, decision="rejected", comment="No records"),
    )

    assert sorted([approval.status_code, rejection.status_code]) == [200, 409]
    assert (await applicant.get_verification())["state"] == ("verified" if approval.is_success else "rejected")
    assert len(await list_pending_mail()) == 1


async def test_decision_reaches_every_owner_and_no_staff(
    applicant, reviewer, session, list_pending_mail, event_publisher
):
    application_id = await applicant.create_pending_application()
    await reviewer.open_application(application_id)
    second_owner, staff_user = await create_user(session), await create_user(session)
    await add_member(session, applicant.venue, second_owner)
    await add_member(session, applicant.venue, staff_user, MemberRole.STAFF)

    await reviewer.approve_application(application_id)

    assert {mail.recipient for mail in await list_pending_mail()} == {applicant.user.email, second_owner.email}
    expected_event = {"type": "verification_changed", "venueId": str(applicant.venue.id), "data": {}}
    assert event_publisher.list_events(second_owner) == [expected_event]
    assert event_publisher.list_events(staff_user) == []


async def test_approval_mail_has_the_rating_and_expiry(applicant, reviewer, list_pending_mail):
    await reviewer.approve_application(await applicant.create_pending_application())

    [mail] = await list_pending_mail()
    assert "4.0 out of 5" in mail.text_body
    assert "until 13 January 2028" in mail.text_body


async def test_rejection_mail_has_the_comment_as_text_and_the_date(applicant, reviewer, list_pending_mail):
    await reviewer.reject_application(await applicant.create_pending_application(), comment="<b>No records</b>")

    [mail] = await list_pending_mail()
    assert "&lt;b&gt;No records&lt;/b&gt;" in mail.html_body
    assert "apply again from 12 February 2027" in mail.text_body


async def test_reviewer_sees_the_decision_before_a_reapplication(applicant, reviewer, clock):
    await reviewer.reject_application(await applicant.create_pending_application(), comment="No records")
    clock.advance_by(days=30)

    response = await reviewer.open_application(await applicant.create_pending_application())

    previous_decision = response.json()["previousDecision"]
    assert (previous_decision["decision"], previous_decision["comment"]) == ("rejected", "No records")


@pytest.mark.parametrize("role", list(MemberRole))
async def test_reviewer_cannot_assess_their_own_venue(applicant, reviewer, session, role):
    application_id = await applicant.create_pending_application()
    await add_member(session, applicant.venue, reviewer.user, role)

    responses = [await reviewer.open_application(application_id), await reviewer.approve_application(application_id)]

    assert [response.json()["code"] for response in responses] == ["conflict_of_interest"] * 2
    assert (await applicant.get_verification())["state"] == "submitted"


async def test_draft_cannot_be_opened(applicant, reviewer, session):
    draft = await create_application(session, applicant.venue, submitted_at=None, decision=None)

    assert (await reviewer.open_application(draft.id)).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/v1/verification-applications"),
        ("POST", "/v1/verification-applications/{id}/open"),
        ("POST", "/v1/verification-applications/{id}/decision"),
        ("GET", "/v1/reports"),
        ("POST", "/v1/reports/{id}/resolution"),
        ("GET", "/v1/hidden-venues"),
        ("DELETE", "/v1/hidden-venues/{id}"),
    ],
)
async def test_reviewer_routes_refuse_everyone_else(client, applicant, sign_in, method, path):
    url = path.format(id=uuid4())

    assert (await client.request(method, url)).status_code == 401
    assert (await client.request(method, url, headers=await sign_in(applicant.user))).status_code == 403


async def test_conflict_of_interest_comes_before_validation(applicant, reviewer, session):
    application_id = await applicant.create_pending_application()
    await add_member(session, applicant.venue, reviewer.user)

    assert (await reviewer.send_decision(application_id, decision="maybe")).json()["code"] == "conflict_of_interest"
