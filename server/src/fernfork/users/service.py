from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.users.models import User


async def get_or_create_user(session: AsyncSession, email: str, now: datetime) -> User:
    email = email.strip().lower()
    await session.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()
