from email.message import EmailMessage

import aiosmtplib

from fernfork.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self.settings
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_tls_mode == "implicit",
            start_tls=settings.smtp_tls_mode == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
