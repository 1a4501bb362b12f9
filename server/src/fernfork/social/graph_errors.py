"""Classifies the Graph API's failures. The HTTP status and `type` do not tell them apart; only `code` does."""

from enum import StrEnum

from pydantic import BaseModel

UNAVAILABLE_MESSAGE = "Facebook didn’t answer. Try again in a few minutes."
MAX_MESSAGE_LENGTH = 500

TOKEN_CODES = {102, 190}
PERMISSION_CODES = {3, 10, *range(200, 300)}
RATE_LIMIT_CODES = {4, 17, 32, 341, 613, 80001}
POLICY_BLOCK_CODE = 368
TEMPORARY_CODES = {1, 2}


class GraphErrorKind(StrEnum):
    ACCESS_LOST = "access_lost"
    """The token or a permission is gone, and only connecting again helps."""
    THROTTLED = "throttled"
    """A rate limit or policy block, which a retry would extend."""
    TEMPORARY = "temporary"
    REFUSED = "refused"


class GraphError(Exception):
    """A failed Graph call. `message` is safe to show and store: it never holds a URL or a token."""

    def __init__(self, kind: GraphErrorKind, message: str) -> None:
        super().__init__(message)
        self.kind = kind
        self.message = message


class GraphErrorDetail(BaseModel):
    code: int
    message: str
    error_subcode: int | None = None
    error_user_msg: str | None = None
    is_transient: bool = False
    fbtrace_id: str | None = None


class GraphErrorBody(BaseModel):
    error: GraphErrorDetail


def classify_graph_error(detail: GraphErrorDetail, status_code: int) -> GraphErrorKind:
    if detail.code in TOKEN_CODES | PERMISSION_CODES:
        return GraphErrorKind.ACCESS_LOST
    # Checked before is_transient, which rate limits also set.
    if detail.code in RATE_LIMIT_CODES or detail.code == POLICY_BLOCK_CODE:
        return GraphErrorKind.THROTTLED
    if detail.code in TEMPORARY_CODES or detail.is_transient or status_code >= 500:
        return GraphErrorKind.TEMPORARY
    return GraphErrorKind.REFUSED


def build_graph_error(detail: GraphErrorDetail, status_code: int) -> GraphError:
    message = (detail.error_user_msg or detail.message).replace("\x00", "")
    return GraphError(classify_graph_error(detail, status_code), message[:MAX_MESSAGE_LENGTH])
