"""No test here runs a task: every response derives the badge from `verifiedUntil` and the clock."""

from datetime import UTC, datetime

import pytest

from tests.factories.base import SW1A_1AA, create_venue
from tests.factories.loyalty import create_card

# The venue is verified until 15 June, when London is one hour ahead of UTC.
LAST_VERIFIED_INSTANT = datetime(2027, 6, 15, 22, 59, 59, tzinfo=UTC)
EXPIRY_INSTANT = datetime(2027, 6, 15, 23, 0, tzinfo=UTC)

BADGE_THEN_NONE = [(4.0, "2027-06-15"), (None, None)]


@pytest.fixture
def read_across_expiry(client, clock, sign_in, verified_applicant):
    """Return the responses to `path` in the last second of the term and in the first second after it."""

    async def send_requests(path, **params):
        responses = []
        for instant in (LAST_VERIFIED_INSTANT, EXPIRY_INSTANT):
            clock.now = instant
            url = path.format(venue_id=verified_applicant.venue.id)
            response = await client.get(url, params=params, headers=await sign_in(verified_applicant.user))
            responses.append(response.raise_for_status())
        return responses

    return send_requests


def get_badge(venue):
    return venue["rating"], venue["verifiedUntil"]


async def test_acceptance_check_10_badge_and_rating_are_hidden_and_the_state_reads_expired(read_across_expiry):
    before, after = (response.json() for response in await read_across_expiry("/v1/venues/{venue_id}"))

    assert [get_badge(before), get_badge(after)] == BADGE_THEN_NONE
    assert (before["verificationState"], before["categoryScores"]["energy"]) == ("verified", 5)
    assert (after["verificationState"], after["categoryScores"]) == ("expired", None)


async def test_discover_keeps_the_venue_without_its_badge(read_across_expiry):
    responses = await read_across_expiry("/v1/venues", **SW1A_1AA)

    assert [get_badge(response.json()["items"][0]) for response in responses] == BADGE_THEN_NONE


@pytest.mark.parametrize("venue_filter", [{"verifiedOnly": True}, {"minRating": 3}])
async def test_filter_drops_the_venue(read_across_expiry, venue_filter):
    responses = await read_across_expiry("/v1/venues", **SW1A_1AA, **venue_filter)

    assert [len(response.json()["items"]) for response in responses] == [1, 0]


async def test_verified_first_sort_stops_favouring_the_venue(read_across_expiry, session):
    await create_venue(session, name="Nearer", lat=51.52)

    responses = await read_across_expiry("/v1/venues", lat=51.52, lng=SW1A_1AA["lng"], sort="relevance")

    names = [[venue["name"] for venue in response.json()["items"]] for response in responses]
    assert names == [["The Fern", "Nearer"], ["Nearer", "The Fern"]]


async def test_favourites_lose_the_badge(read_across_expiry, verified_applicant, client, sign_in):
    await client.put(f"/v1/me/favourites/{verified_applicant.venue.id}", headers=await sign_in(verified_applicant.user))

    responses = await read_across_expiry("/v1/me/favourites")

    assert [get_badge(response.json()["items"][0]["venue"]) for response in responses] == BADGE_THEN_NONE


async def test_stamp_cards_lose_the_badge(read_across_expiry, verified_applicant, session):
    await create_card(session, verified_applicant.user, verified_applicant.venue, 1)

    responses = await read_across_expiry("/v1/me/stamp-cards")

    assert [get_badge(response.json()["items"][0]["venue"]) for response in responses] == BADGE_THEN_NONE


async def test_public_page_loses_the_badge(read_across_expiry):
    responses = await read_across_expiry("/venues/{venue_id}")

    assert [("Verified" in page.text, "out of 5" in page.text) for page in responses] == [(True, True), (False, False)]


async def test_owners_venue_list_reads_expired(read_across_expiry):
    venues = [response.json()["items"][0] for response in await read_across_expiry("/v1/me/venues")]

    assert [get_badge(venue) for venue in venues] == BADGE_THEN_NONE
    assert [venue["verificationState"] for venue in venues] == ["verified", "expired"]


async def test_dashboard_reads_expired(read_across_expiry):
    responses = await read_across_expiry("/v1/venues/{venue_id}/management")

    assert [response.json()["verificationState"] for response in responses] == ["verified", "expired"]


async def test_verification_screen_reads_expired_with_the_date(read_across_expiry):
    before, after = (response.json() for response in await read_across_expiry("/v1/venues/{venue_id}/verification"))

    assert [get_badge(before), get_badge(after)] == BADGE_THEN_NONE
    assert (after["state"], after["expiredOn"]) == ("expired", "2027-06-15")
