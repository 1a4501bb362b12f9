from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.auth.models import UserSession
from fernfork.core.schemas import Schema


class ExportedSession(Schema):
    created_at: datetime
    last_used_at: datetime


async def export_user_data(session: AsyncSession, user_id: UUID) -> list[ExportedSession]:
    statement = select(UserSession).filter_by(user_id=user_id).order_by(UserSession.created_at)
    return [ExportedSession.model_validate(user_session) for user_session in await session.scalars(statement)]
