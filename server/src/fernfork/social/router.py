from typing import Annotated

from fastapi import APIRouter, Query

from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now
from fernfork.core.schemas import Page
from fernfork.social import callback_router
from fernfork.social.connections import disconnect_page, request_sync
from fernfork.social.dependencies import Graph
from fernfork.social.links import build_social_settings, save_urls
from fernfork.social.logins import choose_page, decrypt_accounts, get_completed_login, start_login
from fernfork.social.schemas import (
    MAX_CODE_LENGTH,
    MetaLoginRequest,
    MetaLoginStart,
    MetaPageChoice,
    MetaPageOption,
    SocialSettings,
    SocialUrlChanges,
)
from fernfork.venues.dependencies import LockedOwnerAccess, OwnerAccess

router = APIRouter(tags=["social"])
router.include_router(callback_router.router)


@router.get("/v1/venues/{venueId}/social-links")
async def get_social_links(
    access: OwnerAccess, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> SocialSettings:
    return await build_social_settings(session, runtime.settings, access.venue.id, now)


@router.patch("/v1/venues/{venueId}/social-links")
async def update_social_links(
    access: LockedOwnerAccess, changes: SocialUrlChanges, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> SocialSettings:
    await save_urls(session, access.venue.id, changes)
    return await build_social_settings(session, runtime.settings, access.venue.id, now)


@router.post("/v1/venues/{venueId}/meta-logins", status_code=201)
async def start_meta_login(
    access: LockedOwnerAccess,
    graph: Graph,
    body: MetaLoginRequest,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> MetaLoginStart:
    """Return the Facebook dialog to open. It ends at `redirectUri` with `venueId` and, on success, `connectCode`."""
    login_url = await start_login(session, runtime.settings, graph, access.member, body.redirect_uri, now)
    return MetaLoginStart(login_url=login_url)


@router.get("/v1/venues/{venueId}/meta-pages")
async def list_meta_pages(
    access: OwnerAccess,
    connect_code: Annotated[str, Query(alias="connectCode", max_length=MAX_CODE_LENGTH)],
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> Page[MetaPageOption]:
    login = await get_completed_login(session, access.member, connect_code, now)
    options = [
        MetaPageOption(id=account.id, name=account.name, is_connectable=account.access_token is not None)
        for account in decrypt_accounts(runtime.settings, login)
    ]
    return Page[MetaPageOption](items=options)


@router.put("/v1/venues/{venueId}/meta-connection")
async def connect_meta_page(
    access: LockedOwnerAccess, choice: MetaPageChoice, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> SocialSettings:
    """Connect one of the login's Pages, and queue its first sync."""
    await choose_page(session, runtime.settings, access.member, choice, now)
    return await build_social_settings(session, runtime.settings, access.venue.id, now)


@router.delete("/v1/venues/{venueId}/meta-connection")
async def disconnect_meta_page(
    access: LockedOwnerAccess, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> SocialSettings:
    await disconnect_page(session, access.venue.id)
    return await build_social_settings(session, runtime.settings, access.venue.id, now)


@router.post("/v1/venues/{venueId}/meta-syncs", status_code=202)
async def request_meta_sync(
    access: LockedOwnerAccess, _graph: Graph, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> SocialSettings:
    """Queue a sync, unless one is pending. Owners get the event `meta_connection_changed` when it ends."""
    await request_sync(session, access.venue.id, now)
    return await build_social_settings(session, runtime.settings, access.venue.id, now)
