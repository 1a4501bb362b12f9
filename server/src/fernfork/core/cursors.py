"""Opaque keyset cursors: the sort key of a page's last row, as base64 JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import TypeVar

from pydantic import BaseModel

from fernfork.core.errors import InvalidInputError

MAX_CURSOR_LENGTH = 400

CursorT = TypeVar("CursorT", bound=BaseModel)


def encode_cursor(cursor: BaseModel) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(text: str, cursor_type: type[CursorT]) -> CursorT:
    try:
        return cursor_type.model_validate_json(urlsafe_b64decode(text))
    except ValueError as error:
        raise InvalidInputError(f"cursor must be the nextCursor of an earlier page, got {text[:40]!r}") from error
