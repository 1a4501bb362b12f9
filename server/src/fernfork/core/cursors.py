"""Opaque keyset cursors: the sort key of a page's last row, as base64 JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime
from typing import Annotated, TypeVar

from pydantic import AwareDatetime, BaseModel, Field

from fernfork.core.errors import InvalidInputError

MAX_CURSOR_LENGTH = 400

CursorT = TypeVar("CursorT", bound=BaseModel)
# Bounded, because an instant in year 1 or 9999 overflows when asyncpg converts it to UTC.
CursorInstant = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


def encode_cursor(cursor: BaseModel) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(text: str, cursor_type: type[CursorT]) -> CursorT:
    try:
        return cursor_type.model_validate_json(urlsafe_b64decode(text))
    except ValueError as error:
        raise InvalidInputError(f"cursor must be the nextCursor of an earlier page, got {text[:40]!r}") from error
