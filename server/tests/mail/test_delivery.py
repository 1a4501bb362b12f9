import asyncio
from datetime import timedelta
from email import message_from_bytes

import pytest
from aiosmtplib import (
    SMTPAuthenticationError,
    SMTPConnectError,
    SMTPDataError,
    SMTPRecipientRefused,
    SMTPRecipientsRefused,
)
from sqlalchemy import select
from structlog.testing import capture_logs

from fernfork.mail.models import PendingMail
from fernfork.mail.service import MailContent, queue_mail
from fernfork.mail.tasks import deliver_mail, requeue_pending_mail

RECIPIENT = "sam@example.org"
CONTENT = MailContent(subject="Hello", heading="Welcome", paragraphs=["First paragraph."])


async def commit_mail(runtime, content=CONTENT, **options):
    async with runtime.open_transaction() as session:
        queue_mail(session, RECIPIENT, content, runtime.adapters.clock.get_now(), **options)
    return runtime.adapters.job_queue.jobs.pop()[1]["mail_id"]


async def list_pending_ids(session):
    return [str(mail_id) for mail_id in await session.scalars(select(PendingMail.id))]


def refuse_recipient(code):
    return SMTPRecipientsRefused([SMTPRecipientRefused(code, f"No mailbox {RECIPIENT}", RECIPIENT)])


async def test_delivery_sends_text_and_html_and_deletes_the_row(runtime, session, mail_sender):
    await deliver_mail(runtime, await commit_mail(runtime))

    [message] = mail_sender.messages
    assert (message["To"], message["Subject"]) == (RECIPIENT, "Hello")
    assert "First paragraph." in message.get_body(["plain"]).get_content()
    assert "First paragraph.</p>" in message.get_body(["html"]).get_content()
    assert await list_pending_ids(session) == []


async def test_a_rolled_back_transaction_queues_no_mail(runtime, session, clock, job_queue):
    async def queue_mail_and_fail():
        async with runtime.open_transaction() as transaction:
            queue_mail(transaction, RECIPIENT, CONTENT, clock.now)
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await queue_mail_and_fail()

    assert (job_queue.jobs, await list_pending_ids(session)) == ([], [])


async def test_parallel_jobs_send_one_message(runtime, mail_sender):
    mail_id = await commit_mail(runtime)

    await asyncio.gather(*(deliver_mail(runtime, mail_id) for _ in range(5)))

    assert len(mail_sender.messages) == 1


async def test_user_text_stays_text(runtime, mail_sender):
    content = MailContent(subject="Café\r\nBcc: x@example.org", heading="<b>Hi</b>", paragraphs=[], quotation="A & B")

    await deliver_mail(runtime, await commit_mail(runtime, content))

    [message] = mail_sender.messages
    assert (message["Subject"], message["Bcc"]) == ("Café Bcc: x@example.org", None)
    assert "&lt;b&gt;Hi&lt;/b&gt;" in message.get_body(["html"]).get_content()
    assert "> A & B" in message.get_body(["plain"]).get_content()


async def test_an_encoded_word_in_the_subject_adds_no_header(runtime, mail_sender):
    content = MailContent(subject="=?utf-8?q?Fern=0d=0aBcc:_x@example.org?=", heading="Hi", paragraphs=[])

    await deliver_mail(runtime, await commit_mail(runtime, content))

    assert message_from_bytes(mail_sender.messages[0].as_bytes())["Bcc"] is None


@pytest.mark.parametrize(
    "error", [SMTPConnectError("refused"), SMTPAuthenticationError(535, "wrong password"), refuse_recipient(450)]
)
async def test_an_outage_or_a_wrong_setting_keeps_the_mail(runtime, session, mail_sender, error):
    mail_id = await commit_mail(runtime)
    mail_sender.error = error

    await deliver_mail(runtime, mail_id)

    assert await list_pending_ids(session) == [mail_id]


@pytest.mark.parametrize("error", [refuse_recipient(550), SMTPDataError(554, "rejected")])
async def test_a_permanent_refusal_drops_the_mail(runtime, session, mail_sender, error):
    mail_sender.error = error

    await deliver_mail(runtime, await commit_mail(runtime))

    assert await list_pending_ids(session) == []


async def test_a_refusal_is_logged_without_the_address(runtime, mail_sender):
    mail_sender.error = refuse_recipient(550)

    with capture_logs() as logs:
        await deliver_mail(runtime, await commit_mail(runtime))

    assert [entry["event"] for entry in logs] == ["mail_rejected"]
    assert RECIPIENT not in str(logs)


async def test_expired_mail_is_dropped_unsent(runtime, session, clock, mail_sender):
    mail_id = await commit_mail(runtime, lifetime=timedelta(minutes=10))
    clock.advance_by(minutes=10)

    await deliver_mail(runtime, mail_id)

    assert (mail_sender.messages, await list_pending_ids(session)) == ([], [])


async def test_mail_whose_job_was_lost_is_requeued_once_per_retry_delay(runtime, clock, job_queue):
    mail_id = await commit_mail(runtime)
    clock.advance_by(seconds=15)

    await requeue_pending_mail(runtime)
    await requeue_pending_mail(runtime)

    assert job_queue.jobs == [("deliver_mail", {"mail_id": mail_id})]
