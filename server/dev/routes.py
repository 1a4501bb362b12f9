"""Test logins and the adjustable clock."""

from datetime import UTC, datetime, timedelta

from fastapi import APIRouter, Depends, Request
from pydantic import Field

from dev.loopback import require_loopback
from fernfork.auth.sessions import start_session
from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now
from fernfork.core.schemas import RequestSchema, Schema
from fernfork.users.service import get_or_create_user

MAX_CLOCK_OFFSET_SECONDS = 10 * 366 * 24 * 3600


class OffsetClock:
    def __init__(self) -> None:
        self.offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset


class DevSessionRequest(RequestSchema):
    email: str


class DevSession(Schema):
    access_token: str


class ClockOffset(RequestSchema):
    offset_seconds: int = Field(ge=-MAX_CLOCK_OFFSET_SECONDS, le=MAX_CLOCK_OFFSET_SECONDS)


async def require_local_caller(request: Request, runtime: AppRuntime) -> None:
    require_loopback(request, runtime.settings.cors_origins)


def create_dev_router(clock: OffsetClock) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_local_caller)], include_in_schema=False)

    @router.post("/sessions")
    async def create_dev_session(
        body: DevSessionRequest, session: DatabaseSession, runtime: AppRuntime, now: Now
    ) -> DevSession:
        user = await get_or_create_user(session, body.email, now)
        return DevSession(access_token=await start_session(session, runtime.settings, user.id, now))

    @router.put("/clock", status_code=204)
    async def set_clock_offset(body: ClockOffset) -> None:
        clock.offset = timedelta(seconds=body.offset_seconds)

    return router
