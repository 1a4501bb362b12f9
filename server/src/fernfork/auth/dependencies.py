from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fernfork.auth.oauth_server import AppAuthorizationServer
from fernfork.auth.sessions import Authentication, authenticate_token
from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now
from fernfork.core.errors import ForbiddenError, UnauthenticatedError
from fernfork.users.models import User

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_authentication(
    credentials: BearerCredentials, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> Authentication:
    if credentials is None:
        raise UnauthenticatedError
    return await authenticate_token(session, runtime.settings, credentials.credentials, now)


CurrentAuthentication = Annotated[Authentication, Depends(require_authentication)]


async def get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


async def get_optional_user(
    credentials: BearerCredentials, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> User | None:
    """A public route treats a missing or ended session as a signed-out visitor."""
    try:
        return (await require_authentication(credentials, session, runtime, now)).user
    except UnauthenticatedError:
        return None


CurrentUser = Annotated[User, Depends(get_current_user)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def require_reviewer(user: CurrentUser) -> User:
    if not user.is_reviewer:
        raise ForbiddenError("Only Fernfork reviewers can do this.")
    return user


CurrentReviewer = Annotated[User, Depends(require_reviewer)]


async def get_authorization_server(
    request: Request, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> AppAuthorizationServer:
    return AppAuthorizationServer(session.sync_session, runtime.settings, now, str(request.base_url))


OAuthServer = Annotated[AppAuthorizationServer, Depends(get_authorization_server)]
