"""Gives every refusal, the framework's included, the body `{code, message}`."""

import os
from typing import Annotated, Any

import structlog
from asyncpg import CannotConnectNowError, DeadlockDetectedError, ForeignKeyViolationError, TooManyConnectionsError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from pydantic import ConfigDict, Field
from pydantic.json_schema import SkipJsonSchema
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from fernfork.core import errors
from fernfork.core.pages import render_page
from fernfork.core.schemas import Schema
from fernfork.core.validation_errors import convert_validation_errors

logger = structlog.get_logger()

ERROR_TYPES_BY_STATUS: dict[int, type[errors.ApiError]] = {
    401: errors.UnauthenticatedError,
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.BodyTooLargeError,
}
OUTAGE_ERROR_TYPES = (OSError, OperationalError, PoolTimeoutError, CannotConnectNowError, TooManyConnectionsError)
CONCURRENT_CHANGE_SQLSTATES = {ForeignKeyViolationError.sqlstate, DeadlockDetectedError.sqlstate}


def add_error_code_enum(json_schema: dict[str, Any]) -> None:
    json_schema["enum"] = sorted(errors.collect_error_codes())


class ErrorBody(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: Annotated[str, Field(json_schema_extra=add_error_code_enum)]
    message: str
    field_errors: dict[str, str] | SkipJsonSchema[None] = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused"},
    "5XX": {"model": ErrorBody, "description": "The server failed or is unavailable"},
}


def build_error_response(error: errors.ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def is_concurrent_change(error: Exception) -> bool:
    """Tell whether another transaction, such as an account's deletion, removed or locked a row that this one needs."""
    if isinstance(error, DBAPIError):
        return getattr(error.orig, "sqlstate", None) in CONCURRENT_CHANGE_SQLSTATES
    return isinstance(error, StaleDataError)


def convert_unexpected_error(error: Exception) -> errors.ApiError:
    if isinstance(error, OUTAGE_ERROR_TYPES) or (isinstance(error, DBAPIError) and error.connection_invalidated):
        reason = os.strerror(error.errno) if isinstance(error, OSError) and error.errno else None
        logger.error("dependency_unavailable", error_type=type(error).__name__, reason=reason)
        return errors.ServiceUnavailableError()
    if is_concurrent_change(error):
        logger.warning("concurrent_change", exc_info=error)
        return errors.ConflictError()
    logger.error("unhandled_error", exc_info=error)
    return errors.InternalError()


def build_failure_response(request: Request, error: Exception) -> Response:
    """Answer an unexpected `error` with the error body, or with a page when a browser is opening one."""
    refusal = convert_unexpected_error(error)
    if not request.headers.get("accept", "").startswith("text/html"):
        return build_error_response(refusal)
    context = {"heading": "We couldn’t load this page", "message": refusal.message}
    settings = request.app.state.runtime.settings
    return render_page(settings, "core/templates/message.html", context, status_code=refusal.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_refusal(_request: Request, error: errors.ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        refusal = ERROR_TYPES_BY_STATUS.get(error.status_code, errors.BadRequestError)()
        refusal.headers.update(error.headers or {})
        return build_error_response(refusal)
