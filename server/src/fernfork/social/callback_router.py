"""The routes that Meta and the user's browser call."""

from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from fernfork.core.clock import get_london_date
from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now
from fernfork.core.pages import render_page
from fernfork.core.settings import Settings
from fernfork.social.dependencies import Graph, SignedMetaUserId
from fernfork.social.graph_errors import GraphError
from fernfork.social.logins import CALLBACK_PATH, complete_login, consume_state
from fernfork.social.meta_users import delete_user_data, revoke_user_tokens
from fernfork.social.models import MetaDeletion
from fernfork.venues.models import VenueMember

MESSAGE_TEMPLATE = "core/templates/message.html"

router = APIRouter(include_in_schema=False)


@router.get(CALLBACK_PATH)
async def finish_meta_login(
    runtime: AppRuntime, graph: Graph, now: Now, state: str = "", code: str = ""
) -> HTMLResponse:
    """Answer with a link and not a redirect, because Android opens an app only after a tap."""
    settings = runtime.settings
    async with runtime.open_transaction() as session:
        login = await consume_state(session, state, now)
        if login is None:
            context = {"heading": "This link has expired", "message": "Go back to the app and connect your Page again."}
            return render_page(settings, MESSAGE_TEMPLATE, context, status_code=400)
        member = await session.get_one(VenueMember, login.member_id)

    app_url = f"{login.app_redirect_uri}?{urlencode({'venueId': member.venue_id})}"
    if not code:
        return render_return_page(settings, "Nothing was connected", "You can connect your Page at any time.", app_url)
    try:
        connect_code = await complete_login(runtime, graph, login, code)
    except GraphError as error:
        return render_return_page(settings, "We couldn’t connect to Facebook", error.message, app_url)
    app_url += f"&connectCode={connect_code}"
    return render_return_page(settings, "Nearly done", "Return to Fernfork to choose your Page.", app_url)


def render_return_page(settings: Settings, heading: str, message: str, app_url: str) -> HTMLResponse:
    context = {"heading": heading, "message": message, "action_label": "Return to the app", "action_url": app_url}
    return render_page(settings, MESSAGE_TEMPLATE, context)


@router.post("/meta/deauthorize")
async def deauthorize_meta_user(meta_user_id: SignedMetaUserId, session: DatabaseSession) -> dict[str, bool]:
    await revoke_user_tokens(session, meta_user_id)
    return {"success": True}


@router.post("/meta/data-deletion")
async def delete_meta_user_data(
    meta_user_id: SignedMetaUserId, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> dict[str, str]:
    code = await delete_user_data(session, meta_user_id, now)
    return {"url": f"{runtime.settings.public_base_url}/meta/data-deletion/{code}", "confirmation_code": code}


@router.get("/meta/data-deletion/{confirmationCode}")
async def show_meta_deletion_status(
    confirmation_code: Annotated[str, Path(alias="confirmationCode")], session: DatabaseSession, runtime: AppRuntime
) -> HTMLResponse:
    deletion = await session.get(MetaDeletion, confirmation_code) if confirmation_code.isalnum() else None
    if deletion is None:
        context = {"heading": "Request not found", "message": "We keep a record of each request for 90 days."}
        return render_page(runtime.settings, MESSAGE_TEMPLATE, context, status_code=404)
    date = get_london_date(deletion.completed_at)
    message = (
        f"We completed request {deletion.confirmation_code} on {date.day} {date:%B %Y}. Your Facebook ID, access "
        "tokens and Page connections are gone. A venue’s owners can edit any details that its profile already shows."
    )
    return render_page(runtime.settings, MESSAGE_TEMPLATE, {"heading": "Your data is deleted", "message": message})
