"""What a developer sees of the fake: the login dialog, and a control page that revokes access."""

import secrets
from pathlib import Path
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Form, HTTPException, Request
from fastapi.responses import RedirectResponse, Response
from fastapi.templating import Jinja2Templates
from pydantic import BaseModel

from dev.graph.api import State
from dev.graph.state import APP_ID, LOGIN_CONFIG_ID, Page

router = APIRouter()
templates = Jinja2Templates(Path(__file__).parent / "templates")


class LoginForm(BaseModel):
    is_granted: bool
    page_ids: list[str] = []


@router.get("/{version}/dialog/oauth")
async def show_login_dialog(request: Request, graph: State, client_id: str, config_id: str) -> Response:
    if (client_id, config_id) != (APP_ID, LOGIN_CONFIG_ID):
        raise HTTPException(400, f"client_id must be {APP_ID} and config_id must be {LOGIN_CONFIG_ID}")
    return templates.TemplateResponse(request, "login.html", {"pages": graph.pages.values()})


@router.post("/{version}/dialog/oauth")
async def submit_login_dialog(
    graph: State, redirect_uri: str, state: str, form: Annotated[LoginForm, Form()]
) -> RedirectResponse:
    result = {"error": "access_denied", "error_reason": "user_denied"}
    if form.is_granted:
        result = {"code": secrets.token_urlsafe()}
        graph.redirect_uris_by_code[result["code"]] = redirect_uri
        graph.granted_page_ids = form.page_ids
    return RedirectResponse(f"{redirect_uri}?{urlencode(result | {'state': state})}#_=_", status_code=303)


@router.get("/")
async def show_control_page(request: Request, graph: State) -> Response:
    return templates.TemplateResponse(request, "control.html", {"revocation_count": graph.grant_number - 1})


@router.post("/control/revoke")
async def revoke_access(graph: State) -> RedirectResponse:
    graph.revoke_access()
    return RedirectResponse("/", status_code=303)


@router.patch("/control/pages/{page_id}")
async def update_page(graph: State, page_id: str, changes: Page) -> Page:
    page = graph.pages.setdefault(page_id, {"id": page_id, "name": f"Page {page_id}"})
    page.update(changes)
    return page
