import pytest
from sqlalchemy import select

from fault_tests.processes import wait_until
from fernfork.mail.models import PendingMail
from fernfork.mail.service import MailContent, queue_mail


async def send_mail(runtime, subject):
    async with runtime.open_transaction() as session:
        queue_mail(session, "sam@example.org", MailContent(subject, "Hello", []), runtime.adapters.clock.get_now())


async def find_pending_mail(runtime):
    async with runtime.open_transaction() as session:
        return await session.scalar(select(PendingMail))


async def wait_until_outbox_is_empty(runtime):
    async def is_outbox_empty():
        return await find_pending_mail(runtime) is None

    await wait_until(is_outbox_empty)


@pytest.fixture
async def ready_worker(worker, runtime, smtp_server):
    await send_mail(runtime, "Warm-up")
    await wait_until_outbox_is_empty(runtime)
    smtp_server.subjects.clear()
    return worker


async def test_mail_arrives_once_when_the_worker_is_killed_during_delivery(ready_worker, runtime, smtp_server):
    smtp_server.is_stalling = True
    await send_mail(runtime, "Your code")
    await smtp_server.has_stalled.wait()

    await ready_worker.kill()
    smtp_server.is_stalling = False
    await ready_worker.start()

    await wait_until_outbox_is_empty(runtime)
    assert smtp_server.subjects == ["Your code"]


@pytest.mark.usefixtures("ready_worker")
async def test_mail_queued_without_redis_arrives_once_when_it_returns(runtime, smtp_server, redis):
    await redis.kill()
    await send_mail(runtime, "Your code")

    await redis.start()

    await wait_until_outbox_is_empty(runtime)
    assert smtp_server.subjects == ["Your code"]


@pytest.mark.usefixtures("ready_worker")
async def test_mail_queued_without_smtp_arrives_once_when_it_returns(runtime, smtp_server):
    smtp_server.stop()
    await send_mail(runtime, "Your code")
    first_retry_at = (await find_pending_mail(runtime)).retry_at

    async def has_been_requeued():
        return (await find_pending_mail(runtime)).retry_at > first_retry_at

    await wait_until(has_been_requeued)
    await smtp_server.start()

    await wait_until_outbox_is_empty(runtime)
    assert smtp_server.subjects == ["Your code"]


@pytest.mark.usefixtures("ready_worker")
async def test_worker_resumes_after_a_postgres_restart(runtime, smtp_server, postgres):
    await postgres.kill()
    await postgres.start()

    await send_mail(runtime, "Your code")

    await wait_until_outbox_is_empty(runtime)
    assert smtp_server.subjects == ["Your code"]
