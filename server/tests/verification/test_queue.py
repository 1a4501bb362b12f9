from datetime import timedelta

import pytest

from fernfork.media.models import PhotoPurpose
from fernfork.verification.models import ApplicationDecision
from tests.factories.base import create_photo, create_venue
from tests.factories.verification import create_application
from tests.fakes import START_TIME

QUEUE_PATH = "/v1/verification-applications"


async def create_named_application(session, name, **values):
    return await create_application(session, await create_venue(session, name=name, photo_count=0), **values)


async def list_venue_names(reviewer, **params):
    page = (await reviewer.send_request("GET", QUEUE_PATH, **params)).json()
    return [item["venue"]["name"] for item in page["items"]]


async def test_queue_is_oldest_first(reviewer, session):
    await create_named_application(session, "New")
    await create_named_application(session, "Old", submitted_at=START_TIME - timedelta(days=2))

    assert await list_venue_names(reviewer) == ["Old", "New"]


@pytest.mark.parametrize(("state", "expected"), [("submitted", ["Waiting"]), ("under_review", ["Opened"])])
async def test_queue_filters_by_state(reviewer, session, state, expected):
    await create_named_application(session, "Waiting")
    await create_named_application(session, "Opened", opened_at=START_TIME)

    assert await list_venue_names(reviewer, state=state) == expected


async def test_queue_omits_drafts_decisions_and_the_reviewers_own_venues(reviewer, session):
    await create_named_application(session, "Draft", submitted_at=None, decision=None)
    await create_named_application(session, "Decided", decision=ApplicationDecision.REJECTED, decided_at=START_TIME)
    await create_application(session, await create_venue(session, reviewer.user))

    assert await list_venue_names(reviewer) == []


async def test_pages_hold_each_application_once_when_instants_are_equal(reviewer, session):
    expected_ids = {str((await create_named_application(session, "Same")).id) for _ in range(4)}

    first_page = (await reviewer.send_request("GET", QUEUE_PATH, limit=2)).json()
    last_page = (await reviewer.send_request("GET", QUEUE_PATH, limit=2, cursor=first_page["nextCursor"])).json()

    assert {item["id"] for item in first_page["items"] + last_page["items"]} == expected_ids
    assert last_page["nextCursor"] is None


async def test_queue_counts_photos_in_one_statement(reviewer, session, sql_statements):
    photos = [await create_photo(session, purpose=PhotoPurpose.EVIDENCE) for _ in range(2)]
    await create_named_application(session, "With photos", photos=photos, submitted_at=START_TIME - timedelta(days=1))
    await create_named_application(session, "Without")
    sql_statements.clear()

    page = (await reviewer.send_request("GET", QUEUE_PATH)).json()

    assert [item["photoCount"] for item in page["items"]] == [2, 0]
    assert sum("evidence_photo" in statement for statement in sql_statements) == 1


@pytest.mark.parametrize("params", [{"cursor": "nonsense"}, {"limit": 101}, {"state": "verified"}])
async def test_invalid_page_request_is_refused(reviewer, params):
    assert (await reviewer.send_request("GET", QUEUE_PATH, **params)).status_code == 422
