from fastapi import Request

from fernfork.core.errors import ForbiddenError

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


def require_loopback(request: Request, allowed_origins: list[str]) -> None:
    """Refuse other machines on the LAN, and web pages that the developer's browser has open."""
    client_host = request.client.host if request.client else None
    if client_host not in LOOPBACK_HOSTS or request.url.hostname not in LOOPBACK_HOSTS:
        raise ForbiddenError(f"Client and Host must be loopback, got {client_host} and {request.url.hostname}")
    origin = request.headers.get("origin")
    if origin is not None and origin not in allowed_origins:
        raise ForbiddenError(f"Origin must be absent or one of {allowed_origins}, got {origin}")
