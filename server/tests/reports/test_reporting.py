from uuid import uuid4

import httpx
import pytest

from fernfork.venues.enums import VenueStatus
from tests.factories.base import create_user, create_venue
from tests.factories.reports import create_report


async def send_report(client, venue_id, headers=None, **body):
    return await client.post(f"/v1/venues/{venue_id}/reports", json={"reason": "closed", **body}, headers=headers)


async def list_reports(reviewer, **params):
    return (await reviewer.send_request("GET", "/v1/reports", **params)).json()


async def test_signed_out_visitor_can_report_a_venue(client, session, reviewer):
    venue = await create_venue(session)

    response = await send_report(client, venue.id, details=" Boarded up ")

    [report] = (await list_reports(reviewer))["items"]
    assert response.status_code == 204
    assert (report["venue"]["id"], report["reason"], report["details"]) == (str(venue.id), "closed", "Boarded up")


async def test_reviewer_does_not_see_who_reported(client, session, reviewer, sign_in):
    reporter = await create_user(session, display_name="Priya")
    await send_report(client, (await create_venue(session)).id, await sign_in(reporter))

    response = await reviewer.send_request("GET", "/v1/reports")

    assert len(response.json()["items"]) == 1
    assert not any(value in response.text for value in (str(reporter.id), reporter.email, "Priya"))


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"reason": "other"}, {"details": "Tell us what’s wrong."}),
        ({"details": "x" * 1001}, {"details": "Use 1000 characters or fewer."}),
        ({"reason": "identity_changed"}, {"reason": "This isn’t valid."}),
    ],
)
async def test_invalid_report_is_refused(client, session, body, expected):
    response = await send_report(client, (await create_venue(session)).id, **body)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, expected)


async def test_draft_and_unknown_venues_cannot_be_reported(client, session):
    draft = await create_venue(session, status=VenueStatus.DRAFT)

    assert [(await send_report(client, venue_id)).status_code for venue_id in (draft.id, uuid4())] == [404, 404]


async def test_eleventh_report_in_an_hour_is_refused(client, session, clock):
    venue = await create_venue(session)

    statuses = [(await send_report(client, venue.id)).status_code for _ in range(11)]
    clock.advance_by(hours=1)

    assert statuses == [204] * 10 + [429]
    assert (await send_report(client, venue.id)).status_code == 204


async def test_report_limit_is_per_client_ip(app, client, session):
    venue = await create_venue(session)
    for _ in range(10):
        await send_report(client, venue.id)

    transport = httpx.ASGITransport(app, client=("192.0.2.7", 1234))
    async with httpx.AsyncClient(transport=transport, base_url=client.base_url) as other_client:
        assert (await send_report(other_client, venue.id)).status_code == 204


async def test_reports_are_paged_oldest_first(session, reviewer, clock):
    venue = await create_venue(session)
    await create_report(session, venue, details="Old")
    clock.advance_by(hours=1)
    await create_report(session, venue, details="New", created_at=clock.now)

    first_page = await list_reports(reviewer, limit=1)
    last_page = await list_reports(reviewer, limit=1, cursor=first_page["nextCursor"])

    assert [item["details"] for item in first_page["items"] + last_page["items"]] == ["Old", "New"]


async def test_reviewer_does_not_see_reports_of_their_own_venue(session, reviewer):
    await create_report(session, await create_venue(session, reviewer.user))

    assert (await list_reports(reviewer))["items"] == []
