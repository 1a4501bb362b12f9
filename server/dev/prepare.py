"""Brings the development database up to date. Each step does nothing when it has been done."""

import asyncio

import typer
from asyncpg import PostgresError
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.databases import create_database_if_absent, drop_database, migrate_database
from dev.demo.seed import seed_demo_data_once
from dev.demo.users import DEMO_ACCOUNTS
from dev.postcodes import load_postcodes_once
from dev.settings import DevOptions, create_dev_settings
from fernfork.adapters import create_adapters
from fernfork.core.database import create_engine
from fernfork.core.runtime import Runtime


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=2, socket_timeout=2).ping()
    except (RedisError, ValueError) as error:
        raise SystemExit(f"Cannot reach Redis. Start it, or set REDIS_URL in .env. ({error})") from error


async def create_database(database_url: str, *, should_reset: bool) -> None:
    try:
        if should_reset:
            await drop_database(database_url)
        await create_database_if_absent(database_url)
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).partition("\n")[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)}. Start it, or set DATABASE_URL in .env. ({reason})"
        ) from error


async def prepare_database(options: DevOptions, *, should_reset: bool, sample_postcodes: bool) -> None:
    await create_database(options.database_url, should_reset=should_reset)
    await migrate_database(options.database_url)
    settings = create_dev_settings(options)
    runtime = Runtime(settings, create_adapters(settings), create_engine(settings))
    await load_postcodes_once(runtime.engine, sample_only=sample_postcodes)
    await seed_demo_data_once(runtime)
    await runtime.aclose()


def print_addresses(options: DevOptions) -> None:
    print(f"App preview  http://localhost:{options.preview_port}")
    print(f"API          http://localhost:{options.api_port}")
    print(f"Mail inbox   http://localhost:{options.inbox_port}")
    print(f"Test logins  {', '.join(account.email for account in DEMO_ACCOUNTS)}")
    print("             Sign-in codes appear here and in the inbox.")


def main(reset: bool = False, sample_postcodes: bool = False) -> None:
    options = DevOptions()
    check_redis(options.redis_url)
    asyncio.run(prepare_database(options, should_reset=reset, sample_postcodes=sample_postcodes))
    print_addresses(options)


if __name__ == "__main__":
    typer.run(main)
