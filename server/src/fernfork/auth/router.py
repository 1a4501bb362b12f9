from typing import Annotated

from fastapi import APIRouter, Form, Response

from fernfork.auth import sign_in_router
from fernfork.auth.dependencies import CurrentAuthentication, OAuthServer
from fernfork.auth.schemas import TokenErrorBody, TokenRequest, TokenResponse
from fernfork.auth.sessions import end_session
from fernfork.core.dependencies import DatabaseSession
from fernfork.core.error_responses import ErrorBody

router = APIRouter(tags=["auth"])
router.include_router(sign_in_router.router)


@router.post(
    "/oauth/token",
    response_model=TokenResponse,
    responses={400: {"model": TokenErrorBody | ErrorBody}, 401: {"model": TokenErrorBody}},
)
async def exchange_authorization_code(
    form: Annotated[TokenRequest, Form()], session: DatabaseSession, oauth_server: OAuthServer
) -> Response:
    return await session.run_sync(lambda _: oauth_server.create_token_response(form.model_dump(exclude_defaults=True)))


@router.delete("/v1/me/session", status_code=204)
async def end_current_session(authentication: CurrentAuthentication, session: DatabaseSession) -> None:
    await end_session(session, authentication.session_id)
