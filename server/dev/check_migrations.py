"""Fails when the models differ from the schema that the migrations build."""

import asyncio

from alembic import command

from dev.databases import create_alembic_config, create_temporary_database


async def check_migrations() -> None:
    async with create_temporary_database("migration_check") as database_url:
        await asyncio.to_thread(command.check, create_alembic_config(database_url))


if __name__ == "__main__":
    asyncio.run(check_migrations())
