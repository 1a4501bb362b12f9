"""The Graph API's routes. Errors have Meta's body and, like most of Meta's, the status 400."""

import asyncio
import hashlib
import hmac
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Header, Request

from dev.graph.state import APP_ID, APP_SECRET, USER_ID, Failure, GraphState

MAX_ACCOUNTS_PAGE_SIZE = 25
SHORT_LIVED_SUBJECT = "short-lived-user"
LONG_LIVED_SUBJECT = "long-lived-user"


class GraphRefusalError(Exception):
    def __init__(self, code: int, message: str, subcode: int | None = None) -> None:
        self.detail = {"message": message, "type": "OAuthException", "code": code, "fbtrace_id": "FakeTrace"}
        if subcode is not None:
            self.detail["error_subcode"] = subcode


class CannedFailureError(Exception):
    def __init__(self, failure: Failure) -> None:
        self.failure = failure


async def get_state(request: Request) -> GraphState:
    state: GraphState = request.app.state.graph
    return state


State = Annotated[GraphState, Depends(get_state)]


async def raise_next_failure(state: State) -> None:
    state.request_count += 1
    if state.failures:
        failure = state.failures.pop(0)
        await asyncio.sleep(failure.delay_seconds)
        raise CannedFailureError(failure)


async def get_token_subject(state: State, authorization: Annotated[str, Header()], appsecret_proof: str = "") -> str:
    token = authorization.removeprefix("Bearer ")
    if appsecret_proof != hmac.digest(APP_SECRET.encode(), token.encode(), hashlib.sha256).hex():
        raise GraphRefusalError(100, "Invalid appsecret_proof provided in the API argument")
    subject = token.rpartition(":")[2]
    if token != state.build_token(subject):
        message = f"Error validating access token: The user has not authorized application {APP_ID}."
        raise GraphRefusalError(190, message, subcode=458)
    return subject


TokenSubject = Annotated[str, Depends(get_token_subject)]
router = APIRouter(prefix="/{version}", dependencies=[Depends(raise_next_failure)])


@router.get("/oauth/access_token")
async def exchange_token(
    state: State,
    client_id: str,
    client_secret: str,
    code: str = "",
    redirect_uri: str = "",
    fb_exchange_token: str = "",
) -> dict[str, Any]:
    if (client_id, client_secret) != (APP_ID, APP_SECRET):
        raise GraphRefusalError(101, "Error validating application. Invalid application ID or secret.")
    if fb_exchange_token == state.build_token(SHORT_LIVED_SUBJECT):
        return {"access_token": state.build_token(LONG_LIVED_SUBJECT), "token_type": "bearer", "expires_in": 5_184_000}
    if state.redirect_uris_by_code.pop(code, None) != redirect_uri:
        raise GraphRefusalError(100, "This authorization code has been used, or its redirect_uri differs.")
    return {"access_token": state.build_token(SHORT_LIVED_SUBJECT), "token_type": "bearer", "expires_in": 7200}


@router.get("/me", dependencies=[Depends(get_token_subject)])
async def get_user() -> dict[str, str]:
    return {"id": USER_ID}


@router.get("/me/accounts")
async def list_accounts(
    request: Request, state: State, subject: TokenSubject, after: int = 0, limit: int = MAX_ACCOUNTS_PAGE_SIZE
) -> dict[str, Any]:
    page_ids = state.granted_page_ids[after : after + min(limit, MAX_ACCOUNTS_PAGE_SIZE)]
    if not page_ids:
        return {"data": []}
    accounts = [{"id": page_id, "name": state.pages[page_id]["name"], "tasks": ["MODERATE"]} for page_id in page_ids]
    for account in accounts:
        if account["id"] not in state.page_ids_without_token:
            # A Page token from a short-lived user token expires within hours; the fake expires it at once.
            is_long_lived = subject == LONG_LIVED_SUBJECT
            account["access_token"] = state.build_token(account["id"]) if is_long_lived else "expired"
    end_index = after + len(page_ids)
    paging: dict[str, Any] = {"cursors": {"before": str(after), "after": str(end_index)}}
    if end_index < len(state.granted_page_ids):
        paging["next"] = str(request.url.include_query_params(after=end_index))
    return {"data": accounts, "paging": paging}


@router.get("/{page_id}")
async def get_page(state: State, subject: TokenSubject, page_id: str, fields: str = "id,name") -> dict[str, Any]:
    if page_id not in state.pages or subject != page_id:
        raise GraphRefusalError(100, f"Unsupported get request. Object with ID '{page_id}' does not exist.", subcode=33)
    return {name: value for name, value in state.pages[page_id].items() if name in fields.split(",")}
