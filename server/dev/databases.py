"""Creates and drops the databases of development, tests and benchmarks."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.settings import SERVER_DIRECTORY, DevOptions
from fernfork.core.database import create_engine
from fernfork.core.settings import DatabaseSettings


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[AsyncConnection]:
    settings = DatabaseSettings(database_url=replace_database_name(database_url, "postgres"))
    async with create_engine(settings, is_pooled=False).connect() as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")


async def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database
    async with connect_to_maintenance_database(database_url) as connection:
        if not await connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), {"name": name}):
            await connection.execute(text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0"))


async def drop_database(database_url: str) -> None:
    async with connect_to_maintenance_database(database_url) as connection:
        await connection.execute(text(f'DROP DATABASE IF EXISTS "{make_url(database_url).database}" WITH (FORCE)'))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        SERVER_DIRECTORY / "alembic.ini", attributes={"settings": DatabaseSettings(database_url=database_url)}
    )


async def migrate_database(database_url: str) -> None:
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database(purpose: str) -> AsyncIterator[str]:
    """Yield the address of a new, migrated database on the server that DATABASE_URL names."""
    database_url = replace_database_name(DevOptions().database_url, f"fernfork_{purpose}_{secrets.token_hex(4)}")
    await create_database_if_absent(database_url)
    try:
        await migrate_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)
