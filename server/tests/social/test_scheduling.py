from fernfork.social.tasks import queue_due_meta_syncs, sync_meta_page


async def test_queued_job_runs_the_sync(social_owner, runtime, job_queue):
    await social_owner.choose_page(await social_owner.log_in())
    [(name, arguments)] = job_queue.jobs

    await sync_meta_page(runtime, **arguments)

    assert name == sync_meta_page.__name__
    assert (await social_owner.get_connection())["syncState"] == "ok"


async def test_sync_now_queues_no_second_job_while_one_is_pending(social_owner, job_queue):
    await social_owner.choose_page(await social_owner.log_in())

    response = await social_owner.request_sync()

    assert (response.status_code, len(job_queue.jobs)) == (202, 1)


async def test_sync_now_needs_a_connected_page(social_owner):
    assert (await social_owner.request_sync()).json()["code"] == "meta_not_connected"


async def test_sync_now_is_limited_to_20_an_hour(social_owner):
    await social_owner.connect_page()
    for _ in range(20):
        await social_owner.sync_now()

    assert (await social_owner.request_sync()).status_code == 429


async def test_sync_of_a_killed_worker_reads_as_failed_after_two_minutes(social_owner, clock):
    await social_owner.choose_page(await social_owner.log_in())

    clock.advance_by(minutes=2)

    connection = await social_owner.get_connection()
    assert (connection["syncState"], connection["needsReconnect"]) == ("failed", False)


async def test_lost_job_is_queued_again(social_owner, runtime, clock, job_queue):
    await social_owner.choose_page(await social_owner.log_in())
    job_queue.jobs.clear()
    clock.advance_by(minutes=2)

    await queue_due_meta_syncs(runtime)

    assert len(job_queue.jobs) == 1


async def test_connected_page_is_synced_once_a_day(social_owner, runtime, clock, job_queue):
    await social_owner.connect_page()
    job_queue.jobs.clear()

    clock.advance_by(hours=23)
    await queue_due_meta_syncs(runtime)
    assert job_queue.jobs == []

    clock.advance_by(hours=1)
    await queue_due_meta_syncs(runtime)
    assert job_queue.jobs == [("sync_meta_page", {"venue_id": str(social_owner.venue.id)})]


async def test_page_that_needs_reconnecting_is_not_synced_daily(social_owner, facebook, runtime, clock, job_queue):
    await social_owner.connect_page()
    facebook.revoke_access()
    await social_owner.sync_now()
    job_queue.jobs.clear()
    clock.advance_by(days=1)

    await queue_due_meta_syncs(runtime)

    assert job_queue.jobs == []
