from fastapi import APIRouter

from fernfork.account.export import AccountExport, build_account_export
from fernfork.account.schemas import ProfileUpdateRequest, UserProfile
from fernfork.account.service import apply_profile_update, delete_user, load_profile
from fernfork.auth.dependencies import CurrentUser
from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now

router = APIRouter(prefix="/v1/me", tags=["account"])


@router.get("")
async def get_profile(user: CurrentUser, session: DatabaseSession) -> UserProfile:
    return await load_profile(session, user)


@router.patch("")
async def update_profile(
    user: CurrentUser, body: ProfileUpdateRequest, session: DatabaseSession, runtime: AppRuntime
) -> UserProfile:
    await apply_profile_update(session, runtime.settings, user, body)
    return await load_profile(session, user)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, session: DatabaseSession, runtime: AppRuntime) -> None:
    """Refused with 409 while the caller is the last owner of a venue."""
    await delete_user(session, runtime.settings, user)


@router.get("/export")
async def export_account(user: CurrentUser, session: DatabaseSession, now: Now) -> AccountExport:
    return await build_account_export(session, user, now)
