import asyncio
from datetime import UTC, datetime

import pytest

from fernfork.venues.enums import VenueStatus
from tests.fakes import START_TIME

FIRST_RENEWAL_INSTANT = datetime(2027, 4, 15, 23, 0, tzinfo=UTC)
EXPIRY_INSTANT = datetime(2027, 6, 15, 23, 0, tzinfo=UTC)


def get_badge(verification):
    return verification["state"], verification["rating"], verification["verifiedUntil"]


async def test_submission_moves_none_to_submitted(applicant):
    response = await applicant.submit_application()

    assert (response.status_code, response.json()["state"]) == (201, "submitted")


async def test_opening_moves_submitted_to_under_review(applicant, reviewer):
    await reviewer.open_application(await applicant.create_pending_application())

    assert (await applicant.get_verification())["state"] == "under_review"


async def test_opening_again_keeps_the_first_instant(applicant, reviewer, second_reviewer, clock):
    application_id = await applicant.create_pending_application()
    await reviewer.open_application(application_id)
    clock.advance_by(hours=1)

    response = await second_reviewer.open_application(application_id)

    assert response.json()["application"]["openedAt"] == "2027-01-13T12:00:00Z"


async def test_acceptance_check_9_scores_4_4_5_3_4_give_a_verified_venue_rated_4(applicant, reviewer, client):
    await reviewer.approve_application(await applicant.create_pending_application(), scores=(4, 4, 5, 3, 4))

    assert get_badge(await applicant.get_verification()) == ("verified", 4.0, "2028-01-13")
    assert (await client.get(f"/v1/venues/{applicant.venue.id}")).json()["rating"] == 4.0


async def test_rejection_moves_under_review_to_rejected(applicant, reviewer):
    await reviewer.reject_application(await applicant.create_pending_application())

    assert get_badge(await applicant.get_verification()) == ("rejected", None, None)


async def test_unopened_application_cannot_be_decided(applicant, reviewer):
    application_id = await applicant.create_pending_application()

    response = await reviewer.send_decision(application_id, decision="rejected", comment="No")

    assert (response.status_code, response.json()["code"]) == (409, "application_not_opened")


@pytest.mark.parametrize("first_decision", ["approve_application", "reject_application"])
@pytest.mark.parametrize("second_decision", ["approve_application", "reject_application"])
async def test_decided_application_cannot_be_decided_or_reopened(applicant, reviewer, first_decision, second_decision):
    application_id = await applicant.create_pending_application()
    await getattr(reviewer, first_decision)(application_id)
    expected = await applicant.get_verification()

    response = await getattr(reviewer, second_decision)(application_id)

    assert (response.status_code, response.json()["code"]) == (409, "application_decided")
    assert await applicant.get_verification() == expected


@pytest.mark.parametrize("is_opened", [False, True])
async def test_second_pending_application_is_refused(applicant, reviewer, is_opened):
    application_id = await applicant.create_pending_application()
    if is_opened:
        await reviewer.open_application(application_id)

    response = await applicant.submit_application()

    assert (response.status_code, response.json()["code"]) == (409, "application_pending")


async def test_parallel_submissions_create_one_application(applicant):
    responses = await asyncio.gather(*(applicant.submit_application() for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("column", "value"),
    [("status", VenueStatus.DRAFT), ("status", VenueStatus.HIDDEN), ("reviewer_hidden_at", START_TIME)],
)
async def test_venue_that_diners_cannot_see_cannot_apply(applicant, session, column, value):
    setattr(applicant.venue, column, value)
    await session.commit()

    response = await applicant.submit_application()

    assert (response.status_code, response.json()["code"]) == (409, "unpublished_applicant")


async def test_early_reapplication_is_refused_with_the_date(applicant, reviewer, clock):
    await reviewer.reject_application(await applicant.create_pending_application())
    clock.now = datetime(2027, 2, 11, 23, 59, tzinfo=UTC)

    response = await applicant.submit_application()

    assert (response.status_code, response.json()["message"]) == (409, "You can apply again from 12 February 2027.")
    assert (await applicant.get_verification())["submissionOpensOn"] == "2027-02-12"


async def test_rejected_moves_to_submitted_after_30_days(applicant, reviewer, clock):
    await reviewer.reject_application(await applicant.create_pending_application())
    clock.now = datetime(2027, 2, 12, 0, 0, tzinfo=UTC)

    assert (await applicant.submit_application()).json()["state"] == "submitted"


async def test_expired_moves_to_submitted_at_once(verified_applicant, clock):
    clock.now = EXPIRY_INSTANT

    assert get_badge((await verified_applicant.submit_application()).json()) == ("submitted", None, None)


async def test_renewal_is_refused_until_60_days_before_expiry(verified_applicant, clock):
    clock.now = datetime(2027, 4, 15, 22, 59, tzinfo=UTC)

    response = await verified_applicant.submit_application()

    assert response.status_code == 409
    assert response.json()["message"] == "Your venue is already verified. You can renew from 16 April 2027."


async def test_pending_renewal_keeps_the_badge(verified_applicant, reviewer, clock):
    clock.now = FIRST_RENEWAL_INSTANT

    await reviewer.open_application(await verified_applicant.create_pending_application())

    assert get_badge(await verified_applicant.get_verification()) == ("verified", 4.0, "2027-06-15")


async def test_pending_renewal_does_not_extend_the_badge(verified_applicant, clock):
    clock.now = FIRST_RENEWAL_INSTANT
    await verified_applicant.submit_application()

    clock.now = EXPIRY_INSTANT

    assert get_badge(await verified_applicant.get_verification()) == ("submitted", None, None)


async def test_approved_renewal_starts_at_the_old_expiry(verified_applicant, reviewer, clock):
    clock.now = FIRST_RENEWAL_INSTANT

    await reviewer.approve_application(await verified_applicant.create_pending_application(), scores=(3, 3, 3, 3, 4))

    assert get_badge(await verified_applicant.get_verification()) == ("verified", 3.2, "2028-06-15")


async def test_rejected_renewal_keeps_the_badge_and_starts_the_30_days(verified_applicant, reviewer, clock):
    clock.now = FIRST_RENEWAL_INSTANT

    await reviewer.reject_application(await verified_applicant.create_pending_application(), scores={"waste": 0})

    verification = await verified_applicant.get_verification()
    assert get_badge(verification) == ("verified", 4.0, "2027-06-15")
    assert verification["submissionOpensOn"] == "2027-05-16"


async def test_term_expires_after_a_rejected_renewal(verified_applicant, reviewer, clock):
    clock.now = FIRST_RENEWAL_INSTANT
    await reviewer.reject_application(await verified_applicant.create_pending_application())

    clock.advance_by(days=61)

    assert (await verified_applicant.get_verification())["state"] == "expired"


async def test_rejection_after_the_term_has_ended_reads_rejected(verified_applicant, reviewer, clock):
    clock.now = FIRST_RENEWAL_INSTANT
    application_id = await verified_applicant.create_pending_application()
    clock.advance_by(days=61)

    await reviewer.reject_application(application_id)

    assert (await verified_applicant.get_verification())["state"] == "rejected"
