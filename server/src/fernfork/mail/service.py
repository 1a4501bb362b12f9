"""The outbox: mail is stored in the caller's transaction, so an outage of Redis or SMTP only delays it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.jobs import enqueue_job
from fernfork.core.pages import TEMPLATES
from fernfork.mail.models import PendingMail

DEFAULT_MAIL_LIFETIME = timedelta(days=7)
MIN_RETRY_DELAY = timedelta(seconds=15)


@dataclass(frozen=True)
class MailContent:
    """Plain text, in display order. The templates lay it out as text and as escaped HTML."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    code: str | None = None
    quotation: str | None = None
    closing_paragraphs: Sequence[str] = ()


def sanitize_header_value(text: str) -> str:
    """Keep a venue's name from ending the header, with a line break or with an RFC 2047 word that decodes to one."""
    return " ".join(text.replace("=?", "= ?").split())


def queue_mail(
    session: AsyncSession,
    recipient: str,
    content: MailContent,
    now: datetime,
    *,
    lifetime: timedelta = DEFAULT_MAIL_LIFETIME,
) -> None:
    """Send `content` after the commit. Delivery is retried until `lifetime` has passed."""
    mail = PendingMail(
        id=uuid4(),
        recipient=recipient,
        subject=sanitize_header_value(content.subject),
        text_body=TEMPLATES.get_template("mail/templates/mail.txt").render(vars(content)),
        html_body=TEMPLATES.get_template("mail/templates/mail.html").render(vars(content)),
        created_at=now,
        retry_at=now + MIN_RETRY_DELAY,
        expires_at=now + lifetime,
    )
    session.add(mail)
    enqueue_job(session, "deliver_mail", mail_id=str(mail.id))


async def delete_pending_mail(session: AsyncSession, recipient: str) -> None:
    await session.execute(delete(PendingMail).filter_by(recipient=recipient))
