from datetime import UTC, datetime
from types import SimpleNamespace

import pytest


async def edit_venue(applicant, **changes):
    version = (await applicant.send_request("GET", "/management")).json()["version"]
    (await applicant.send_request("PATCH", "", {"version": version, **changes})).raise_for_status()


async def list_reports(reviewer):
    return (await reviewer.send_request("GET", "/v1/reports")).json()["items"]


@pytest.mark.usefixtures("postcodes")
@pytest.mark.parametrize("changes", [{"name": "Burger Barn"}, {"postcode": "M1 1AE"}])
async def test_verified_venue_is_reported_with_its_previous_values(verified_applicant, reviewer, changes):
    await edit_venue(verified_applicant, **changes)

    [report] = await list_reports(reviewer)
    assert report["reason"] == "identity_changed"
    assert (report["previousName"], report["previousPostcode"]) == ("The Fern", "SW1A 1AA")


@pytest.mark.usefixtures("postcodes")
async def test_other_edits_are_not_reported(verified_applicant, reviewer):
    await edit_venue(verified_applicant, description="New menu", name=" The Fern ", postcode="sw1a1aa")

    assert await list_reports(reviewer) == []


async def test_unverified_venue_is_not_reported(applicant, reviewer):
    await edit_venue(applicant, name="Burger Barn")

    assert await list_reports(reviewer) == []


async def test_expired_venue_is_not_reported(verified_applicant, reviewer, clock):
    clock.now = datetime(2027, 7, 1, tzinfo=UTC)

    await edit_venue(verified_applicant, name="Burger Barn")

    assert await list_reports(reviewer) == []


async def test_change_during_a_review_is_reported(applicant, reviewer):
    await reviewer.open_application(await applicant.create_pending_application())

    await edit_venue(applicant, name="Burger Barn")

    assert len(await list_reports(reviewer)) == 1


async def test_further_change_leaves_one_report_with_the_checked_name(verified_applicant, reviewer):
    await edit_venue(verified_applicant, name="The Fern Cafe")

    await edit_venue(verified_applicant, name="Burger Barn")

    [report] = await list_reports(reviewer)
    assert (report["previousName"], report["venue"]["name"]) == ("The Fern", "Burger Barn")


async def test_report_cannot_be_dismissed_after_a_change_that_the_reviewer_has_not_seen(verified_applicant, reviewer):
    await edit_venue(verified_applicant, name="The Fern Cafe")
    [seen_report] = await list_reports(reviewer)
    await edit_venue(verified_applicant, name="Burger Barn")

    response = await reviewer.resolve_report(SimpleNamespace(id=seen_report["id"]), "dismiss")

    assert (response.status_code, response.json()["code"]) == (404, "report_not_found")


async def test_changing_back_withdraws_the_report(verified_applicant, reviewer):
    await edit_venue(verified_applicant, name="Teh Fern")

    await edit_venue(verified_applicant, name="The Fern")

    assert await list_reports(reviewer) == []
