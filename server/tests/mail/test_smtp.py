import socket
from email.message import EmailMessage

import httpx
import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTPException

from dev.inbox import Inbox, create_inbox_app
from fernfork.mail.smtp import SmtpMailSender


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def smtp_port(inbox):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(inbox, hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    yield port
    controller.stop()


async def send_greeting(settings, smtp_port, tls_mode):
    message = EmailMessage()
    message["From"], message["To"], message["Subject"] = "hello@example.org", "sam@example.org", "Hello"
    message.set_content("Good morning")
    sender = SmtpMailSender(settings.model_copy(update={"smtp_port": smtp_port, "smtp_tls_mode": tls_mode}))
    await sender.send_message(message)


def connect_to_inbox(inbox, client_host):
    transport = httpx.ASGITransport(create_inbox_app(inbox), client=(client_host, 1234))
    return httpx.AsyncClient(transport=transport, base_url="http://localhost")


async def test_the_inbox_lists_mail_that_arrived_over_smtp(settings, smtp_port, inbox):
    await send_greeting(settings, smtp_port, "none")

    async with connect_to_inbox(inbox, "127.0.0.1") as client:
        listing = await client.get("/messages", params={"recipient": "sam@example.org"})
        page = await client.get("/")

    assert [message["subject"] for message in listing.json()["items"]] == ["Hello"]
    assert "sam@example.org" in page.text


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
async def test_a_tls_mode_never_falls_back_to_plaintext(settings, smtp_port, inbox, tls_mode):
    with pytest.raises((SMTPException, OSError)):
        await send_greeting(settings, smtp_port, tls_mode)

    assert not inbox.messages


async def test_the_inbox_refuses_other_machines(inbox):
    async with connect_to_inbox(inbox, "192.0.2.7") as client:
        assert (await client.get("/messages")).status_code == 403
