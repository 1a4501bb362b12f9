"""The hosted sign-in page: an email address, then the emailed code, then a redirect to the app."""

from typing import Annotated
from uuid import UUID, uuid4

from authlib.oauth2 import OAuth2Error
from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse

from fernfork.auth import sign_in_pages as pages
from fernfork.auth.dependencies import OAuthServer
from fernfork.auth.email_codes import complete_attempt, send_new_code
from fernfork.auth.models import SignInAttempt
from fernfork.core.dependencies import AppRuntime, ClientIp, DatabaseSession, Now
from fernfork.core.errors import InvalidInputError, RateLimitedError
from fernfork.users.emails import normalize_email
from fernfork.users.service import get_or_create_user

router = APIRouter(prefix="/oauth", include_in_schema=False)

FormText = Annotated[str, Form()]


@router.get("/authorize")
async def show_email_page(request: Request, runtime: AppRuntime, oauth_server: OAuthServer) -> Response:
    try:
        oauth_server.check_authorization_query(request.url.query)
    except OAuth2Error as error:
        return pages.render_invalid_request_page(runtime.settings, error)
    return pages.render_email_page(runtime.settings)


@router.post("/authorize")
async def submit_email(
    request: Request,
    session: DatabaseSession,
    runtime: AppRuntime,
    oauth_server: OAuthServer,
    client_ip: ClientIp,
    now: Now,
    email: FormText = "",
) -> Response:
    try:
        oauth_server.check_authorization_query(request.url.query)
        attempt = SignInAttempt(id=uuid4(), email=normalize_email(email), authorization_query=request.url.query)
        await send_new_code(session, runtime.settings, attempt, client_ip, now)
    except OAuth2Error as error:
        return pages.render_invalid_request_page(runtime.settings, error)
    except (InvalidInputError, RateLimitedError) as error:
        return pages.render_email_page(runtime.settings, email=email, error=error)
    # A redirect, so that a browser which reloads the page on return from the mail app sends no second code.
    return RedirectResponse(f"/oauth/attempts/{attempt.id}", 303)


@router.get("/attempts/{attempt_id}")
async def show_code_page(
    attempt_id: UUID, session: DatabaseSession, runtime: AppRuntime, resent: bool = False
) -> Response:
    attempt = await session.get(SignInAttempt, attempt_id)
    if attempt is None:
        return pages.render_ended_attempt_page(runtime.settings)
    return pages.render_code_page(runtime.settings, attempt, is_resent=resent)


@router.post("/attempts/{attempt_id}")
async def submit_code(
    attempt_id: UUID,
    session: DatabaseSession,
    runtime: AppRuntime,
    oauth_server: OAuthServer,
    now: Now,
    code: FormText = "",
) -> Response:
    attempt = await session.get(SignInAttempt, attempt_id, with_for_update=True)
    if attempt is None:
        return pages.render_ended_attempt_page(runtime.settings)
    try:
        oauth_server.check_authorization_query(attempt.authorization_query)
        await complete_attempt(session, runtime.settings, attempt, code, now)
    except OAuth2Error as error:
        return pages.render_invalid_request_page(runtime.settings, error)
    except (InvalidInputError, RateLimitedError) as error:
        return pages.render_code_page(runtime.settings, attempt, error=error)
    user = await get_or_create_user(session, attempt.email, now)
    return await session.run_sync(lambda _: oauth_server.redirect_with_code(attempt.authorization_query, user))


@router.post("/attempts/{attempt_id}/resend")
async def resend_code(
    attempt_id: UUID, session: DatabaseSession, runtime: AppRuntime, client_ip: ClientIp, now: Now
) -> Response:
    attempt = await session.get(SignInAttempt, attempt_id, with_for_update=True)
    if attempt is None:
        return pages.render_ended_attempt_page(runtime.settings)
    try:
        await send_new_code(session, runtime.settings, attempt, client_ip, now)
    except RateLimitedError as error:
        return pages.render_code_page(runtime.settings, attempt, error=error)
    return RedirectResponse(f"/oauth/attempts/{attempt.id}?resent=true", 303)
