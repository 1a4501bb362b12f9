from collections.abc import Mapping
from urllib.parse import urlsplit

from authlib.oauth2 import OAuth2Error
from fastapi.responses import HTMLResponse

from fernfork.auth.limits import CODE_LENGTH, CODE_LIFETIME_MINUTES
from fernfork.auth.models import SignInAttempt
from fernfork.auth.oauth_server import SIGN_IN_LINK_PATH
from fernfork.core.errors import ApiError
from fernfork.core.pages import render_page
from fernfork.core.settings import Settings


def get_csp_source(redirect_uri: str) -> str:
    url = urlsplit(redirect_uri)
    return f"{url.scheme}://{url.netloc}" if url.scheme in ("http", "https") else f"{url.scheme}:"


def render_form(
    settings: Settings, template_name: str, context: Mapping[str, object], error: ApiError | None
) -> HTMLResponse:
    response = render_page(
        settings,
        template_name,
        {**context, "error": error.message if error else None, "code_length": CODE_LENGTH},
        status_code=error.status_code if error else 200,
        form_redirect_sources=sorted({get_csp_source(uri) for uri in settings.get_app_links(SIGN_IN_LINK_PATH)}),
    )
    response.headers.update(error.headers if error else {})
    return response


def render_email_page(settings: Settings, *, email: str = "", error: ApiError | None = None) -> HTMLResponse:
    return render_form(settings, "auth/templates/email.html", {"email": email}, error)


def render_code_page(
    settings: Settings, attempt: SignInAttempt, *, is_resent: bool = False, error: ApiError | None = None
) -> HTMLResponse:
    context = {"attempt": attempt, "is_resent": is_resent, "code_lifetime_minutes": CODE_LIFETIME_MINUTES}
    return render_form(settings, "auth/templates/code.html", context, error)


def render_ended_attempt_page(settings: Settings) -> HTMLResponse:
    context = {
        "heading": "This sign-in has ended",
        "message": "Its code was already used, or was left too long. Close this page and tap Sign in again.",
    }
    return render_page(settings, "core/templates/message.html", context, status_code=404)


def render_invalid_request_page(settings: Settings, error: OAuth2Error) -> HTMLResponse:
    context = {
        "heading": "This sign-in link doesn’t work",
        "message": "Close this page and tap Sign in from the Fernfork app.",
        "detail": f"{error.error}: {error.description}",
    }
    return render_page(settings, "core/templates/message.html", context, status_code=400)
