import re
from datetime import timedelta

import pytest

from fernfork.loyalty.models import VenueCode
from fernfork.loyalty.tasks import delete_expired_stamp_codes
from fernfork.venues.enums import VenueStatus
from tests.factories.base import save_row
from tests.fakes import START_TIME

IN_ONE_MINUTE = START_TIME + timedelta(minutes=1)


async def test_stamp_code_has_six_base32_characters_and_lasts_60_seconds(counter):
    code = (await counter.send_request("POST", "stamp-codes")).json()

    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{6}", code["nonce"])
    assert (code["venueId"], code["expiresInSeconds"]) == (str(counter.venue.id), 60)


async def test_inactive_template_issues_no_code(counter):
    await counter.update_template(active=False)

    assert (await counter.send_request("POST", "stamp-codes")).json()["code"] == "stamp_card_inactive"


async def test_draft_venue_issues_no_code(create_counter):
    counter = await create_counter(status=VenueStatus.DRAFT)

    assert (await counter.send_request("POST", "stamp-codes")).json()["code"] == "venue_not_stamping"


async def test_venue_has_at_most_300_live_codes(session, counter):
    session.add_all(
        VenueCode(nonce=f"{index:06}", venue_id=counter.venue.id, expires_at=IN_ONE_MINUTE) for index in range(300)
    )
    await session.commit()

    response = await counter.send_request("POST", "stamp-codes")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


@pytest.mark.parametrize("typed_code", ["A01B1Z", "a01b1z", " A01 B1Z\n", "A01-B1Z", "aOl biz", "A01\u00a0B1Z"])
async def test_typed_code_is_read_as_people_type_it(session, counter, diner, typed_code):
    await save_row(session, VenueCode(nonce="A01B1Z", venue_id=counter.venue.id, expires_at=IN_ONE_MINUTE))

    assert (await diner.send_stamp(typed_code)).json()["stamps"] == 1


async def test_history_records_whether_a_code_was_typed_or_scanned(counter, diner, clock):
    await diner.send_stamp(await counter.issue_nonce())
    clock.advance_by(hours=4)

    card = (await diner.scan_new_code(counter)).json()

    assert [event["issuedBy"] for event in card["history"]] == ["manual", "qr"]


@pytest.mark.parametrize("typed_code", ["", "ABC", "ABCD2345"])
async def test_code_of_the_wrong_length_names_the_expected_length(diner, typed_code):
    response = await diner.send_stamp(typed_code)

    assert response.json()["fieldErrors"] == {"nonce": "A stamp code has 6 letters and numbers."}


@pytest.mark.parametrize("typed_code", ["ABC\x0012", "A" * 10_000])
async def test_unstorable_code_is_refused_as_invalid(diner, typed_code):
    assert (await diner.send_stamp(typed_code)).status_code == 422


async def test_10_unknown_codes_block_even_a_valid_one(counter, diner):
    responses = [await diner.send_stamp("ZZZZZZ") for _ in range(10)]

    assert {response.json()["code"] for response in responses} == {"stamp_code_unknown"}
    assert (await diner.scan_new_code(counter)).status_code == 429


async def test_unknown_code_limit_ends_after_10_minutes(counter, diner, clock):
    for _ in range(10):
        await diner.send_stamp("ZZZZZZ")
    clock.advance_by(minutes=10)

    assert (await diner.scan_new_code(counter)).status_code == 200


async def test_expired_codes_do_not_count_towards_the_limit(counter, diner, clock):
    nonce = await counter.issue_nonce()
    clock.advance_by(minutes=1)
    for _ in range(10):
        await diner.send_stamp(nonce)

    assert (await diner.scan_new_code(counter)).status_code == 200


@pytest.mark.parametrize(("age_hours", "expected_code"), [(24, "stamp_code_expired"), (25, "stamp_code_unknown")])
async def test_clean_up_keeps_expired_nonces_for_24_hours(runtime, counter, diner, clock, age_hours, expected_code):
    nonce = await counter.issue_nonce()
    clock.advance_by(hours=age_hours)

    await delete_expired_stamp_codes(runtime)

    assert (await diner.send_stamp(nonce)).json()["code"] == expected_code
