"""Turns Pydantic's errors into one technical message and, for forms, a message per field in the user's words."""

import reprlib
from collections.abc import Sequence

from pydantic_core import ErrorDetails

from fernfork.core.errors import InvalidInputError

REQUEST_PARTS = ("body", "query", "path", "header")
REQUIRED_FIELD_MESSAGE = "Fill this in."
INVALID_FIELD_MESSAGE = "This isn’t valid."

# Pydantic error type: (requirement in the technical message, message beside the field)
MESSAGES_BY_ERROR_TYPE = {
    "less_than_equal": ("must be at most {le:g}", "Enter {le:g} or less."),
    "less_than": ("must be less than {lt:g}", "Enter less than {lt:g}."),
    "greater_than_equal": ("must be at least {ge:g}", "Enter {ge:g} or more."),
    "greater_than": ("must be greater than {gt:g}", "Enter more than {gt:g}."),
    "string_too_long": ("must have at most {max_length} characters", "Use {max_length} characters or fewer."),
    "string_too_short": ("must have at least {min_length} characters", "Use at least {min_length} characters."),
    "too_long": ("must have at most {max_length} items", "Choose {max_length} or fewer."),
    "too_short": ("must have at least {min_length} items", "Choose at least {min_length}."),
}


def convert_validation_errors(errors: Sequence[ErrorDetails]) -> InvalidInputError:
    field_errors = {get_field_name(error): describe_for_user(error) for error in reversed(errors)}
    return InvalidInputError(describe_for_developer(errors[0]), field_errors=field_errors)


def get_field_name(error: ErrorDetails) -> str:
    location = error["loc"]
    if len(location) > 1 and location[0] in REQUEST_PARTS:
        location = location[1:]
    return ".".join(str(part) for part in location)


def describe_for_user(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    if error["type"] == "value_error" and "error" in context:
        return str(context["error"])
    if error["type"] == "missing" or (error["type"] == "string_too_short" and context["min_length"] == 1):
        return REQUIRED_FIELD_MESSAGE
    if error["type"] in MESSAGES_BY_ERROR_TYPE:
        return MESSAGES_BY_ERROR_TYPE[error["type"]][1].format(**context)
    return INVALID_FIELD_MESSAGE


def describe_for_developer(error: ErrorDetails) -> str:
    field_name = get_field_name(error)
    if error["type"] == "value_error":
        return describe_for_user(error)
    if error["type"] == "json_invalid":
        return "The request body must be valid JSON"
    if error["type"] == "missing":
        return f"{field_name} is required"
    value = error["input"]
    value_text = ascii(value[:40])[1:-1] if isinstance(value, str) else reprlib.repr(value)
    if error["type"] in MESSAGES_BY_ERROR_TYPE:
        requirement = MESSAGES_BY_ERROR_TYPE[error["type"]][0].format(**error.get("ctx", {}))
        return f"{field_name} {requirement}, got {value_text}"
    return f"{field_name}: {error['msg']}, got {value_text}"
