"""A local SMTP server that prints each subject, with a page and a JSON listing of the mail that it received."""

from collections import deque
from dataclasses import dataclass, field
from datetime import datetime
from email import message_from_bytes, policy
from pathlib import Path

import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import Depends, FastAPI, Request
from fastapi.responses import HTMLResponse

from dev.loopback import require_loopback
from dev.settings import DevOptions
from fernfork.core.clock import SystemClock
from fernfork.core.error_responses import add_error_handlers
from fernfork.core.pages import TEMPLATES
from fernfork.core.schemas import Page, Schema

MAX_MESSAGE_COUNT = 200
INBOX_TEMPLATE_PATH = Path(__file__).with_name("inbox.html")


class InboxMessage(Schema):
    recipient: str
    subject: str
    text: str
    html: str
    received_at: datetime


@dataclass
class Inbox:
    """An aiosmtpd handler that keeps the latest messages in memory, newest first."""

    messages: deque[InboxMessage] = field(default_factory=lambda: deque(maxlen=MAX_MESSAGE_COUNT))

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        mail = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        bodies = {part.get_content_subtype(): part.get_content() for part in mail.walk() if not part.is_multipart()}
        message = InboxMessage(
            recipient=envelope.rcpt_tos[0],
            subject=str(mail["Subject"]),
            text=bodies.get("plain", ""),
            html=bodies.get("html", ""),
            received_at=SystemClock().get_now(),
        )
        self.messages.appendleft(message)
        print(f"Mail to {message.recipient}: {message.subject}", flush=True)
        return "250 OK"


async def require_local_caller(request: Request) -> None:
    require_loopback(request, allowed_origins=[])


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(dependencies=[Depends(require_local_caller)], openapi_url=None)
    add_error_handlers(app)
    template = TEMPLATES.from_string(INBOX_TEMPLATE_PATH.read_text(encoding="utf-8"))

    @app.get("/")
    async def show_inbox() -> HTMLResponse:
        return HTMLResponse(template.render(messages=list(inbox.messages)))

    @app.get("/messages")
    async def list_messages(recipient: str | None = None) -> Page[InboxMessage]:
        return Page(items=[message for message in list(inbox.messages) if recipient in (None, message.recipient)])

    return app


def main() -> None:
    options = DevOptions()
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=options.smtp_port, ready_timeout=30)
    controller.start()
    try:
        uvicorn.run(create_inbox_app(inbox), host="127.0.0.1", port=options.inbox_port, log_level="warning")
    finally:
        controller.stop()


if __name__ == "__main__":
    main()
