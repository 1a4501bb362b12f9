from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from uuid import UUID

import structlog
from aiosmtplib import SMTPDataError, SMTPException, SMTPRecipientsRefused
from sqlalchemy import select

from fernfork.core.jobs import Task, enqueue_job
from fernfork.core.runtime import Runtime
from fernfork.core.settings import Settings
from fernfork.mail.models import PendingMail
from fernfork.mail.service import MIN_RETRY_DELAY

logger = structlog.get_logger()

MAX_RETRY_DELAY = timedelta(minutes=15)
REQUEUE_BATCH_SIZE = 200
FIRST_PERMANENT_REPLY_CODE = 500


def build_message(settings: Settings, mail: PendingMail) -> EmailMessage:
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["Reply-To"] = settings.support_email
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(mail.created_at)
    # The same on every retry, so that a mailbox can discard a duplicate.
    message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text_body)
    message.add_alternative(mail.html_body, subtype="html")
    return message


def is_message_rejected(error: Exception) -> bool:
    """Tell a permanent refusal of this message from an outage or a wrong setting, which the operator can fix."""
    if isinstance(error, SMTPRecipientsRefused):
        return all(refusal.code >= FIRST_PERMANENT_REPLY_CODE for refusal in error.recipients)
    if isinstance(error, SMTPDataError):
        return error.code >= FIRST_PERMANENT_REPLY_CODE
    return isinstance(error, ValueError)


async def deliver_mail(runtime: Runtime, mail_id: str) -> None:
    """The row stays locked during delivery, so that a duplicate job does nothing."""
    async with runtime.open_transaction() as session:
        mail = await session.get(PendingMail, UUID(mail_id), with_for_update={"skip_locked": True})
        if mail is None:
            return
        if mail.expires_at <= runtime.adapters.clock.get_now():
            logger.error("mail_expired", mail_id=mail_id)
            await session.delete(mail)
            return
        try:
            await runtime.adapters.mail_sender.send_message(build_message(runtime.settings, mail))
        except (SMTPException, OSError, ValueError) as error:
            # The error's text can hold the recipient's address, so only its type is logged.
            if not is_message_rejected(error):
                logger.warning("mail_delayed", mail_id=mail_id, error_type=type(error).__name__)
                return
            logger.error("mail_rejected", mail_id=mail_id, error_type=type(error).__name__)
        await session.delete(mail)


async def requeue_pending_mail(runtime: Runtime) -> None:
    """Queue mail whose job was lost or failed. The delay before the next retry is half the mail's age."""
    now = runtime.adapters.clock.get_now()
    statement = (
        select(PendingMail)
        .where(PendingMail.retry_at <= now)
        .order_by(PendingMail.retry_at)
        .limit(REQUEUE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with runtime.open_transaction() as session:
        for mail in await session.scalars(statement):
            mail.retry_at = now + min(max((now - mail.created_at) / 2, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
            enqueue_job(session, deliver_mail.__name__, mail_id=str(mail.id))


TASKS = [Task(deliver_mail), Task(requeue_pending_mail, schedule=MIN_RETRY_DELAY)]
