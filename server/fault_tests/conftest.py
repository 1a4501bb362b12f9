"""Runs the production commands against a PostgreSQL cluster, a Redis and an SMTP server of the tests' own."""

import os
import shutil
import subprocess
import sys
import tempfile
from pathlib import Path

import httpx
import pytest

from dev.databases import create_database_if_absent, migrate_database
from fault_tests.processes import ManagedProcess, PostgresProcess, find_free_port
from fault_tests.smtp_server import SmtpServer
from fernfork.adapters import create_adapters
from fernfork.core.clock import SystemClock
from fernfork.core.settings import Settings

FERNFORK_COMMAND = str(Path(sys.executable).with_name("fernfork"))
FAILURE_TIMEOUT_SECONDS = 3


@pytest.fixture(scope="session")
def postgres_command():
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    with tempfile.TemporaryDirectory() as data_directory:
        options = {"cwd": data_directory}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            shutil.chown(data_directory, "postgres")
            options["user"] = "postgres"
        initdb = [f"{binary_directory}/initdb", "--username=fernfork", "--auth=trust", "--no-sync", data_directory]
        subprocess.run(initdb, check=True, **options)
        yield [f"{binary_directory}/postgres", "-D", data_directory, "-k", "", "-h", "127.0.0.1"], options


@pytest.fixture(scope="session")
async def postgres(postgres_command):
    command, options = postgres_command
    port = find_free_port()
    process = PostgresProcess([*command, "-p", str(port)], port, options)
    await process.start()
    yield process
    await process.kill()


@pytest.fixture(scope="session")
async def database_url(postgres):
    url = f"postgresql://fernfork@127.0.0.1:{postgres.port}/fernfork"
    await create_database_if_absent(url)
    await migrate_database(url)
    return url


@pytest.fixture(autouse=True)
async def restarted_postgres(postgres):
    yield
    await postgres.start()


@pytest.fixture
async def redis():
    port = find_free_port()
    process = ManagedProcess(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""], port)
    await process.start()
    yield process
    await process.kill()


@pytest.fixture
async def smtp_server():
    server = SmtpServer()
    await server.start()
    yield server
    server.stop()


@pytest.fixture
def settings(monkeypatch, database_url, redis, smtp_server, tmp_path):
    """Also puts the settings in the environment, which the processes inherit."""
    environment = {
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://127.0.0.1:{redis.port}/0",
        "PUBLIC_BASE_URL": "https://fernfork.example.org",
        "SECRET_KEY": "k" * 32,
        "MEDIA_DIRECTORY": str(tmp_path),
        "OPERATOR_NAME": "Example Ltd",
        "SUPPORT_EMAIL": "support@example.org",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_TLS_MODE": "none",
        "MAIL_FROM": "hello@example.org",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    return Settings()


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
async def adapters(settings):
    adapters = create_adapters(settings)
    yield adapters
    await adapters.event_publisher.aclose()


@pytest.fixture
async def api(settings):
    port = find_free_port()
    process = ManagedProcess([FERNFORK_COMMAND, "serve", "--port", str(port)], port)
    await process.start()
    yield process
    await process.kill()


@pytest.fixture
async def worker(settings, tmp_path):
    """The worker, with the scheduler running beside it."""
    worker = ManagedProcess([FERNFORK_COMMAND, "worker"])
    scheduler = ManagedProcess([FERNFORK_COMMAND, "scheduler", "--state-file", str(tmp_path / "schedule")])
    await worker.start()
    await scheduler.start()
    yield worker
    await scheduler.kill()
    await worker.kill()


@pytest.fixture
async def client(api):
    """A request that takes longer than the timeout raises, so a hang during an outage fails its test."""
    async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{api.port}", timeout=FAILURE_TIMEOUT_SECONDS) as client:
        yield client
