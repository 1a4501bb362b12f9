"""Server-rendered pages. A template is named by its path in the package, such as `legal/templates/terms.html`."""

import secrets
from collections.abc import Mapping, Sequence

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from fernfork.core.settings import Settings

TEMPLATES = Environment(
    loader=PackageLoader("fernfork", "."),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    settings: Settings,
    template_name: str,
    context: Mapping[str, object] | None = None,
    *,
    status_code: int = 200,
    form_redirect_sources: Sequence[str] = (),
) -> HTMLResponse:
    """Browsers apply `form-action` to a form's redirect too, so `form_redirect_sources` lists where it may lead."""
    csp_nonce = secrets.token_urlsafe(16)
    directives = [
        "default-src 'none'",
        f"style-src 'nonce-{csp_nonce}'",
        f"script-src 'nonce-{csp_nonce}'",
        "img-src 'self' data:",
        " ".join(["form-action 'self'", *form_redirect_sources]),
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
    html = TEMPLATES.get_template(template_name).render(
        context or {}, csp_nonce=csp_nonce, operator_name=settings.operator_name, support_email=settings.support_email
    )
    return HTMLResponse(html, status_code, {"Content-Security-Policy": "; ".join(directives)})
