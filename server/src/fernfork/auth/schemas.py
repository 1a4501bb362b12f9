"""The token endpoint uses RFC 6749's field names. Authlib validates the values, so each is optional here."""

from typing import Literal

from pydantic import BaseModel


class TokenRequest(BaseModel):
    grant_type: str = ""
    client_id: str = ""
    code: str = ""
    redirect_uri: str = ""
    code_verifier: str = ""


class TokenResponse(BaseModel):
    access_token: str
    token_type: Literal["Bearer"]


class TokenErrorBody(BaseModel):
    error: str
    error_description: str | None = None
