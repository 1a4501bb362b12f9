from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from fernfork.core.dependencies import DatabaseSession
from fernfork.core.schemas import Schema

router = APIRouter(prefix="/health", tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def check_liveness() -> Health:
    return Health()


@router.get("/ready")
async def check_readiness(session: DatabaseSession) -> Health:
    """Ready means that PostgreSQL answers. Without Redis, only mail, Meta sync and live updates wait."""
    await session.execute(select(1))
    return Health()
