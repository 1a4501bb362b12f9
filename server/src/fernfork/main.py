from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from fernfork.account.router import router as account_router
from fernfork.adapters import create_adapters
from fernfork.articles.router import router as articles_router
from fernfork.auth.router import router as auth_router
from fernfork.core.database import create_engine
from fernfork.core.error_responses import ERROR_RESPONSES, add_error_handlers
from fernfork.core.logs import configure_logging
from fernfork.core.middleware import AccessLogMiddleware, BodyLimitMiddleware, SecurityHeadersMiddleware
from fernfork.core.runtime import Adapters, Runtime
from fernfork.core.settings import Settings
from fernfork.discovery.router import router as discovery_router
from fernfork.favourites.router import router as favourites_router
from fernfork.geocoding.router import router as geocoding_router
from fernfork.health.router import router as health_router
from fernfork.legal.router import router as legal_router
from fernfork.live_updates.router import router as live_updates_router
from fernfork.loyalty.router import router as loyalty_router
from fernfork.menus.router import router as menus_router
from fernfork.photos.router import router as photos_router
from fernfork.reports.router import router as reports_router
from fernfork.social.router import router as social_router
from fernfork.venue_management.router import router as venue_management_router
from fernfork.verification.router import router as verification_router

ROUTERS = [
    discovery_router,
    account_router,
    articles_router,
    auth_router,
    favourites_router,
    geocoding_router,
    legal_router,
    live_updates_router,
    loyalty_router,
    menus_router,
    photos_router,
    reports_router,
    social_router,
    venue_management_router,
    verification_router,
    health_router,
]


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.runtime.aclose()


def create_api() -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Fernfork API",
        version=version("fernfork"),
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
        lifespan=lifespan,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    engine = create_engine(settings, timeout_seconds=settings.database_timeout_seconds)
    app.state.runtime = Runtime(settings, adapters, engine)
    # The middleware that is added last runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"], allow_headers=["*"]
        )
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    return create_app(settings, create_adapters(settings))
