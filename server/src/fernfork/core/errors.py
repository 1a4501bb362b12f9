"""Refusals. Each subclass of `ApiError` adds its `code` to the ErrorCode enum in OpenAPI."""

from typing import ClassVar, Self


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str

    def __init__(self, message: str | None = None, *, field_errors: dict[str, str] | None = None) -> None:
        self.message = message or self.message
        self.field_errors = field_errors
        self.headers: dict[str, str] = {}
        self.should_commit = False
        super().__init__(self.message)

    @classmethod
    def for_field(cls, field: str, message: str | None = None) -> Self:
        """Build the refusal so that a form shows it beside `field`, a camelCase name."""
        return cls(message, field_errors={field: message or cls.message})

    def with_commit(self) -> Self:
        """Commit the transaction although the request fails, so that a failed attempt is counted."""
        self.should_commit = True
        return self


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"
    message = "The request could not be parsed."


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    message = "Sign in to continue."


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = "You don’t have access to this."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "We couldn’t find that."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = "This path does not accept the request method."


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = "This has changed since you opened it. Refresh and try again."


class LimitReachedError(ConflictError):
    """A stored collection is at its maximum size. The message names the limit."""

    code = "limit_reached"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = "That is too large to send. The limit is 256 KB, or 3 MB for a photo."


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = "Check what you entered and try again."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many attempts. Try again later."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "Fernfork is unavailable just now. Try again in a moment."


def collect_error_codes(error_type: type[ApiError] = ApiError) -> set[str]:
    codes: set[str] = set()
    for subclass in error_type.__subclasses__():
        codes |= {subclass.code} | collect_error_codes(subclass)
    return codes
