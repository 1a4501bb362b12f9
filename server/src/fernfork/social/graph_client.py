"""The Meta Graph API calls that connecting and syncing a Page need."""

import asyncio
import hashlib
import hmac
import random
import ssl
from dataclasses import dataclass, field
from functools import cache
from typing import Any, TypeVar
from urllib.parse import quote, urlencode

import httpx
import structlog
from pydantic import BaseModel, Field, ValidationError

from fernfork.core.settings import Settings
from fernfork.social.graph_errors import (
    UNAVAILABLE_MESSAGE,
    GraphError,
    GraphErrorBody,
    GraphErrorKind,
    build_graph_error,
)

MAX_RETRY_COUNT = 3
ACCOUNTS_PAGE_SIZE = 100
MAX_ACCOUNTS_REQUEST_COUNT = 10

logger = structlog.get_logger()
ResponseModel = TypeVar("ResponseModel", bound=BaseModel)


class GraphToken(BaseModel):
    access_token: str


class GraphUser(BaseModel):
    id: str


class GraphAccount(BaseModel):
    """A Page that the user has a role on. It lacks a token if the role or two-factor authentication falls short."""

    id: str
    name: str
    access_token: str | None = Field(default=None, repr=False)


class GraphCursors(BaseModel):
    after: str | None = None


class GraphPaging(BaseModel):
    cursors: GraphCursors = GraphCursors()
    next: str | None = None


class GraphAccountList(BaseModel):
    data: list[GraphAccount]
    paging: GraphPaging = GraphPaging()


class GraphPage(BaseModel):
    id: str
    name: str
    link: str | None = None
    about: str | None = None
    description: str | None = None
    phone: str | None = None
    website: str | None = None
    hours: dict[str, Any] | None = None
    is_always_open: bool = False


@dataclass(frozen=True)
class GraphClient:
    """Every fetch raises GraphError on failure."""

    graph_url: str
    dialog_url: str
    version: str
    app_id: str
    app_secret: str = field(repr=False)
    login_config_id: str
    timeout_seconds: float = 10
    retry_delay_seconds: float = 1

    def build_login_url(self, *, redirect_uri: str, state: str) -> str:
        parameters = {
            "client_id": self.app_id,
            "config_id": self.login_config_id,
            "redirect_uri": redirect_uri,
            "response_type": "code",
            "state": state,
        }
        return f"{self.dialog_url}/{self.version}/dialog/oauth?{urlencode(parameters)}"

    async def fetch_long_lived_token(self, *, code: str, redirect_uri: str) -> str:
        """Exchange a login code for a long-lived user token, whose Page tokens do not expire."""
        credentials = {"client_id": self.app_id, "client_secret": self.app_secret}
        # A code works once, so this call is never retried.
        short_lived_token = await self._fetch(
            "oauth/access_token", GraphToken, {**credentials, "redirect_uri": redirect_uri, "code": code}
        )
        exchange = {"grant_type": "fb_exchange_token", "fb_exchange_token": short_lived_token.access_token}
        long_lived_token = await self._fetch_with_retries("oauth/access_token", GraphToken, credentials | exchange)
        return long_lived_token.access_token

    async def fetch_user_id(self, user_token: str) -> str:
        return (await self._fetch_with_retries("me", GraphUser, {"fields": "id"}, user_token)).id

    async def fetch_accounts(self, user_token: str) -> list[GraphAccount]:
        accounts: list[GraphAccount] = []
        parameters = {"fields": "id,name,access_token", "limit": str(ACCOUNTS_PAGE_SIZE)}
        for _ in range(MAX_ACCOUNTS_REQUEST_COUNT):
            account_list = await self._fetch_with_retries("me/accounts", GraphAccountList, parameters, user_token)
            accounts += account_list.data
            # The last response has an `after` cursor too; only `next` says that more follow.
            if account_list.paging.next is None or account_list.paging.cursors.after is None:
                break
            parameters["after"] = account_list.paging.cursors.after
        return accounts

    async def fetch_page(self, page_id: str, page_token: str) -> GraphPage:
        parameters = {"fields": ",".join(GraphPage.model_fields)}
        return await self._fetch_with_retries(quote(page_id, safe=""), GraphPage, parameters, page_token)

    async def _fetch_with_retries(
        self, path: str, model: type[ResponseModel], parameters: dict[str, str], token: str | None = None
    ) -> ResponseModel:
        for retry_index in range(MAX_RETRY_COUNT):
            try:
                return await self._fetch(path, model, parameters, token)
            except GraphError as error:
                if error.kind is not GraphErrorKind.TEMPORARY:
                    raise
            await asyncio.sleep(self.retry_delay_seconds * 2**retry_index * random.uniform(0.5, 1))
        return await self._fetch(path, model, parameters, token)

    async def _fetch(
        self, path: str, model: type[ResponseModel], parameters: dict[str, str], token: str | None = None
    ) -> ResponseModel:
        headers = {}
        if token is not None:
            headers["Authorization"] = f"Bearer {token}"
            parameters = parameters | {"appsecret_proof": compute_app_secret_proof(token, self.app_secret)}
        # The causes are dropped with `from None`, because their text can hold the URL's secrets or a token.
        try:
            async with create_http_client() as client, asyncio.timeout(self.timeout_seconds):
                response = await client.get(
                    f"{self.graph_url}/{self.version}/{path}", params=parameters, headers=headers
                )
            if response.is_success:
                return model.model_validate_json(response.content)
            detail = GraphErrorBody.model_validate_json(response.content).error
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            logger.warning("graph_request_failed", path=path, error_type=type(error).__name__)
            raise GraphError(GraphErrorKind.TEMPORARY, UNAVAILABLE_MESSAGE) from None
        logger.warning(
            "graph_request_refused",
            path=path,
            error_code=detail.code,
            error_subcode=detail.error_subcode,
            fbtrace_id=detail.fbtrace_id,
        )
        raise build_graph_error(detail, response.status_code)


@cache
def load_tls_context() -> ssl.SSLContext:
    """Loading the certificate bundle takes tens of milliseconds, during which the event loop is blocked."""
    return httpx.create_ssl_context()


def create_http_client() -> httpx.AsyncClient:
    """The caller sets the timeout for the whole request; httpx's own applies to each read."""
    return httpx.AsyncClient(timeout=None, verify=load_tls_context())


def compute_app_secret_proof(token: str, app_secret: str) -> str:
    return hmac.new(app_secret.encode(), token.encode(), hashlib.sha256).hexdigest()


def create_graph_client(settings: Settings) -> GraphClient | None:
    """Return None when the server has no Meta credentials."""
    if not (settings.meta_app_id and settings.meta_app_secret and settings.meta_login_config_id):
        return None
    return GraphClient(
        graph_url=settings.meta_graph_base_url,
        dialog_url=settings.meta_dialog_base_url,
        version=settings.meta_graph_version,
        app_id=settings.meta_app_id,
        app_secret=settings.meta_app_secret.get_secret_value(),
        login_config_id=settings.meta_login_config_id,
    )
