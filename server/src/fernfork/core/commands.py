import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.database import create_engine
from fernfork.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")
SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def read_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or malformed setting."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"{''.join(map(str, item['loc'])).upper() or 'Settings'}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(problems)) from error
    except SettingsError as error:
        raise SystemExit(f'A list must be JSON, such as ["10.0.0.5"]: {error}') from error


def run_in_transaction(action: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run a command's `action` in one transaction on the database that DATABASE_URL names."""
    engine = create_engine(read_settings(DatabaseSettings), is_pooled=False)

    async def run_action() -> ResultT:
        async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
            return await action(session)

    return asyncio.run(run_action())
