"""Meta's `signed_request`: "signature.payload", both in unpadded base64url."""

import base64
import hashlib
import hmac
from typing import Literal

from pydantic import BaseModel


class SignedPayload(BaseModel):
    algorithm: Literal["HMAC-SHA256"]
    user_id: str


def decode_base64url(text: str) -> bytes:
    return base64.urlsafe_b64decode(text + "=" * (-len(text) % 4))


def verify_signed_request(signed_request: str, app_secret: str) -> str | None:
    """Return the app-scoped user ID, or None if `signed_request` is malformed or not signed with `app_secret`."""
    signature, _, payload = signed_request.partition(".")
    try:
        expected_signature = hmac.digest(app_secret.encode(), payload.encode(), hashlib.sha256)
        if not hmac.compare_digest(decode_base64url(signature), expected_signature):
            return None
        return SignedPayload.model_validate_json(decode_base64url(payload)).user_id
    except ValueError:
        return None
