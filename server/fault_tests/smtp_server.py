import asyncio
from email import message_from_bytes

from aiosmtpd.smtp import SMTP

from fault_tests.processes import find_free_port


class SmtpServer:
    """Records the subject of each accepted message. While `is_stalling`, it never answers DATA."""

    def __init__(self):
        self.port = find_free_port()
        self.subjects = []
        self.is_stalling = False
        self.has_stalled = asyncio.Event()

    async def start(self):
        loop = asyncio.get_running_loop()
        self.server = await loop.create_server(lambda: SMTP(self, hostname="localhost"), "127.0.0.1", self.port)

    def stop(self):
        self.server.close()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_stalling:
            self.has_stalled.set()
            await asyncio.Event().wait()
        self.subjects.append(message_from_bytes(envelope.content)["Subject"])
        return "250 OK"
