import asyncio
import importlib
import pkgutil

from alembic import context
from sqlalchemy import Connection

import fernfork
from fernfork.core.database import Base, create_engine
from fernfork.core.settings import DatabaseSettings


def import_models() -> None:
    for module in pkgutil.walk_packages(fernfork.__path__, "fernfork."):
        if module.name.endswith("models"):
            importlib.import_module(module.name)


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    async with create_engine(settings, is_pooled=False).connect() as connection:
        await connection.run_sync(apply_migrations)


import_models()
asyncio.run(migrate_database())
