from unittest.mock import ANY


async def list_recent_stamps(counter):
    return (await counter.send_request("GET", "recent-stamps")).json()["items"]


async def test_stamp_shows_its_progress_and_only_the_display_name_of_the_diner(counter, diner):
    await diner.scan_new_code(counter)

    assert await list_recent_stamps(counter) == [
        {"id": ANY, "createdAt": "2027-01-13T12:00:00Z", "dinerName": "Priya", "stamps": 1, "stampsRequired": 8}
    ]


async def test_latest_three_stamps_are_listed_newest_first(counter, create_diner, clock):
    for _ in range(4):
        clock.advance_by(minutes=1)
        await (await create_diner()).scan_new_code(counter)

    stamps = await list_recent_stamps(counter)

    assert [stamp["createdAt"] for stamp in stamps] == [f"2027-01-13T12:0{minute}:00Z" for minute in (4, 3, 2)]


async def test_stamp_leaves_the_list_after_15_minutes(counter, diner, clock):
    await diner.scan_new_code(counter)
    clock.advance_by(minutes=15)

    assert await list_recent_stamps(counter) == []


async def test_stamps_of_other_venues_are_not_listed(counter, create_counter, diner):
    await diner.scan_new_code(await create_counter())

    assert await list_recent_stamps(counter) == []
