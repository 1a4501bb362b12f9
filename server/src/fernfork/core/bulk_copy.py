from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.database import Base


async def copy_records(
    session: AsyncSession, model: type[Base], column_names: Sequence[str], records: Iterable[Sequence[Any]]
) -> None:
    """Insert `records` with COPY, which applies no Python defaults.

    It joins the session's transaction only if the session has already run a statement.
    """
    pooled_connection = await (await session.connection()).get_raw_connection()
    assert pooled_connection.driver_connection is not None
    await pooled_connection.driver_connection.copy_records_to_table(
        model.__tablename__, columns=column_names, records=records
    )
