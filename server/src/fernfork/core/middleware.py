import time

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fernfork.core.error_responses import build_error_response, build_failure_response
from fernfork.core.errors import BodyTooLargeError

logger = structlog.get_logger()

PHOTO_UPLOAD_PATH = "/v1/photos"
MAX_PHOTO_BODY_BYTES = 3 * 1024 * 1024
MAX_BODY_BYTES = 256 * 1024

# A response that sets one of these itself, such as a page or a photo, keeps its own value.
DEFAULT_RESPONSE_HEADERS = [
    (b"cache-control", b"no-store"),
    (b"content-security-policy", b"default-src 'none'; frame-ancestors 'none'"),
    (b"referrer-policy", b"no-referrer"),
    (b"strict-transport-security", b"max-age=31536000"),
    (b"x-content-type-options", b"nosniff"),
]


class BodyLimitMiddleware:
    """Refuses a declared size before the body is read, and an undeclared one when it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        max_bytes = MAX_PHOTO_BODY_BYTES if scope["path"] == PHOTO_UPLOAD_PATH else MAX_BODY_BYTES
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            return await build_error_response(BodyTooLargeError())(scope, receive, send)
        return await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message).raw
                present_names = {name for name, _ in headers}
                headers.extend(header for header in DEFAULT_RESPONSE_HEADERS if header[0] not in present_names)
            await send(message)

        await self.app(scope, receive, send_with_headers)


class AccessLogMiddleware:
    """Logs each request, and answers an unexpected exception with the error body.

    The log has the route's template, because a path or a query string can hold coordinates and codes.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            if status_code is not None:
                raise
            await build_failure_response(Request(scope), error)(scope, receive, send_and_record_status)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
        return None
