from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from fernfork.core.dependencies import AppRuntime
from fernfork.core.pages import render_page

router = APIRouter(include_in_schema=False)


@router.get("/privacy")
async def show_privacy_notice(runtime: AppRuntime) -> HTMLResponse:
    return render_page(runtime.settings, "legal/templates/privacy.html")


@router.get("/terms")
async def show_terms(runtime: AppRuntime) -> HTMLResponse:
    return render_page(runtime.settings, "legal/templates/terms.html")


@router.get("/delete-account")
async def show_deletion_instructions(runtime: AppRuntime) -> HTMLResponse:
    return render_page(runtime.settings, "legal/templates/delete_account.html")
