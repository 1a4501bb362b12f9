import asyncio
from datetime import UTC, datetime

import pytest

from fernfork.venues.enums import MemberRole, VenueStatus
from tests.factories.base import SW1A_1AA, add_member, create_venue
from tests.factories.reports import create_report
from tests.fakes import START_TIME

HIDDEN_VALUES = {"reviewer_hidden_at": START_TIME, "reviewer_hidden_reason": "Closed"}


async def list_discovered_venues(client):
    return (await client.get("/v1/venues", params=SW1A_1AA)).json()["items"]


async def list_items(reviewer, path):
    return (await reviewer.send_request("GET", path)).json()["items"]


async def restore_venue(reviewer, venue):
    return await reviewer.send_request("DELETE", f"/v1/hidden-venues/{venue.id}")


async def test_dismissal_closes_the_report_and_changes_nothing_else(
    verified_applicant, reviewer, session, client, list_pending_mail
):
    await reviewer.resolve_report(await create_report(session, verified_applicant.venue), "dismiss")

    assert await list_items(reviewer, "/v1/reports") == []
    assert [venue["rating"] for venue in await list_discovered_venues(client)] == [4.0]
    assert await list_pending_mail() == []


@pytest.mark.parametrize("action", ["dismiss", "hide", "revoke"])
async def test_every_action_needs_a_reason(verified_applicant, reviewer, session, action):
    response = await reviewer.resolve_report(await create_report(session, verified_applicant.venue), action, " ")

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"reason": "Fill this in."})


async def test_hide_moves_the_venue_from_discover_to_the_hidden_list(applicant, reviewer, session, client):
    await reviewer.resolve_report(await create_report(session, applicant.venue), "hide", "It has closed")

    assert await list_discovered_venues(client) == []
    assert [item["reason"] for item in await list_items(reviewer, "/v1/hidden-venues")] == ["It has closed"]


@pytest.mark.parametrize(
    ("action", "event_type"), [("hide", "venue_visibility_changed"), ("revoke", "verification_changed")]
)
async def test_owner_is_told_the_reason_and_not_the_report(
    verified_applicant, reviewer, session, list_pending_mail, event_publisher, action, event_type
):
    report = await create_report(session, verified_applicant.venue, details="I ate there on Friday")

    await reviewer.resolve_report(report, action, "False claims")

    [mail] = await list_pending_mail()
    assert "False claims" in mail.text_body
    assert "Friday" not in mail.text_body
    assert [event["type"] for event in event_publisher.list_events(verified_applicant.user)] == [event_type]


async def test_owner_cannot_undo_a_reviewers_hide(applicant, reviewer, session, client):
    await reviewer.resolve_report(await create_report(session, applicant.venue), "hide")

    await applicant.send_request("POST", "/publish")

    assert await list_discovered_venues(client) == []


async def test_hidden_venue_cannot_be_hidden_again(reviewer, session):
    report = await create_report(session, await create_venue(session, **HIDDEN_VALUES))

    response = await reviewer.resolve_report(report, "hide")

    assert (response.status_code, response.json()["code"]) == (409, "venue_already_hidden")


@pytest.mark.parametrize(("status", "expected_count"), [(VenueStatus.PUBLISHED, 1), (VenueStatus.HIDDEN, 0)])
async def test_restore_clears_only_the_reviewers_hide(reviewer, session, client, status, expected_count):
    await restore_venue(reviewer, await create_venue(session, status=status, **HIDDEN_VALUES))

    assert await list_items(reviewer, "/v1/hidden-venues") == []
    assert len(await list_discovered_venues(client)) == expected_count


async def test_visible_venue_cannot_be_restored(applicant, reviewer):
    response = await restore_venue(reviewer, applicant.venue)

    assert (response.status_code, response.json()["code"]) == (409, "venue_not_hidden")


async def test_revocation_clears_the_badge_and_starts_the_30_days(verified_applicant, reviewer, session, client):
    await reviewer.resolve_report(await create_report(session, verified_applicant.venue), "revoke", "False claims")

    verification = await verified_applicant.get_verification()
    [venue] = await list_discovered_venues(client)
    assert (venue["rating"], venue["verifiedUntil"]) == (None, None)
    assert (verification["state"], verification["revocation"]["reason"]) == ("rejected", "False claims")
    assert (await verified_applicant.submit_application()).json()["code"] == "reapplication_too_early"


async def test_revoked_venue_applies_again_after_30_days(verified_applicant, reviewer, session, clock):
    await reviewer.resolve_report(await create_report(session, verified_applicant.venue), "revoke")
    clock.advance_by(days=30)

    verification = (await verified_applicant.submit_application()).json()

    review = (await reviewer.open_application(verification["application"]["id"])).json()
    assert (verification["state"], verification["revocation"]) == ("submitted", None)
    assert review["previousDecision"]["decision"] == "revoked"


async def test_revocation_rejects_a_pending_renewal(verified_applicant, reviewer, session, clock):
    clock.now = datetime(2027, 6, 1, tzinfo=UTC)
    application_id = await verified_applicant.create_pending_application()

    await reviewer.resolve_report(await create_report(session, verified_applicant.venue), "revoke")

    assert (await reviewer.approve_application(application_id)).json()["code"] == "application_decided"


async def test_unverified_venue_cannot_be_revoked(applicant, reviewer, session):
    response = await reviewer.resolve_report(await create_report(session, applicant.venue), "revoke")

    assert (response.status_code, response.json()["code"]) == (409, "venue_not_verified")
    assert len(await list_items(reviewer, "/v1/reports")) == 1


async def test_first_of_two_simultaneous_resolutions_wins(verified_applicant, reviewer, second_reviewer, session):
    report = await create_report(session, verified_applicant.venue)

    responses = await asyncio.gather(
        reviewer.resolve_report(report, "hide"), second_reviewer.resolve_report(report, "revoke")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_reviewer_cannot_moderate_their_own_venue(reviewer, session):
    venue = await create_venue(session, **HIDDEN_VALUES)
    await add_member(session, venue, reviewer.user, MemberRole.STAFF)

    responses = [
        await reviewer.resolve_report(await create_report(session, venue), "dismiss"),
        await restore_venue(reviewer, venue),
    ]

    assert [response.json()["code"] for response in responses] == ["conflict_of_interest"] * 2
    assert await list_items(reviewer, "/v1/hidden-venues") == []


async def test_conflict_of_interest_comes_before_validation(reviewer, session):
    report = await create_report(session, await create_venue(session, reviewer.user))

    assert (await reviewer.resolve_report(report, "dismiss", reason="")).json()["code"] == "conflict_of_interest"
