from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.runtime import Runtime
from fernfork.users.models import User


@dataclass(frozen=True)
class DemoAccount:
    email: str
    display_name: str
    home_postcode: str | None = None
    is_reviewer: bool = False


DINER = DemoAccount("diner@example.org", "Priya Shah", home_postcode="SW1A 1AA")
MANAGER = DemoAccount("manager@example.org", "Tom Okafor")
REVIEWER = DemoAccount("reviewer@example.org", "Eilidh Grant", is_reviewer=True)
DEMO_ACCOUNTS = [DINER, MANAGER, REVIEWER]


async def get_demo_user(session: AsyncSession, account: DemoAccount) -> User:
    return (await session.scalars(select(User).filter_by(email=account.email))).one()


async def seed_users(session: AsyncSession, runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_now()
    session.add_all(User(**vars(account), created_at=now) for account in DEMO_ACCOUNTS)
