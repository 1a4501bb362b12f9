"""Real processes on loopback ports, which a test can kill and start again."""

import asyncio
import os
import signal
import socket
import subprocess
from contextlib import suppress
from dataclasses import dataclass, field

WAIT_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


async def wait_until(condition):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await condition():  # noqa: ASYNC110
            await asyncio.sleep(0.1)


@dataclass
class ManagedProcess:
    command: list[str]
    port: int | None = None
    popen_options: dict = field(default_factory=dict)
    stop_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen | None = None

    async def start(self):
        """Do nothing when the process is running."""
        if self.process is None:
            self.process = await asyncio.to_thread(
                subprocess.Popen, self.command, start_new_session=True, **self.popen_options
            )
        if self.port:
            await wait_until(self.is_listening)

    async def is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    async def kill(self):
        if self.process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, self.stop_signal)
            await asyncio.to_thread(self.process.wait)
            self.process = None


@dataclass
class PostgresProcess(ManagedProcess):
    # An immediate shutdown: it writes no checkpoint, so the next start recovers as from a crash.
    stop_signal: signal.Signals = signal.SIGQUIT

    async def is_listening(self):
        command = ["pg_isready", "--quiet", "--host=127.0.0.1", f"--port={self.port}", "--username=fernfork"]
        return await (await asyncio.create_subprocess_exec(*command)).wait() == 0
