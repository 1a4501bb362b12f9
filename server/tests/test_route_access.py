import re
from uuid import uuid4

from fastapi.routing import iter_route_contexts

PUBLIC_ROUTES = {
    "GET /openapi.json",
    "GET /health/live",
    "GET /health/ready",
    # Browsing
    "GET /v1/locations",
    "GET /v1/venues",
    "GET /v1/venues/{venueId}",
    "GET /media/{photoId}/{variant}",
    "POST /v1/venues/{venueId}/reports",
    # Pages
    "GET /venues/{venueId}",
    "GET /privacy",
    "GET /terms",
    "GET /delete-account",
    # Sign-in
    "GET /oauth/authorize",
    "POST /oauth/authorize",
    "GET /oauth/attempts/{attempt_id}",
    "POST /oauth/attempts/{attempt_id}",
    "POST /oauth/attempts/{attempt_id}/resend",
    "POST /oauth/token",
    # Meta, which proves itself with a state or a signature
    "GET /meta/callback",
    "POST /meta/deauthorize",
    "POST /meta/data-deletion",
    "GET /meta/data-deletion/{confirmationCode}",
}


async def test_only_the_listed_routes_answer_without_authentication(app, client):
    open_routes = set()
    for route in iter_route_contexts(app.routes):
        for method in (route.methods or set()) - {"HEAD"}:
            response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), route.path))
            if response.status_code != 401:
                open_routes.add(f"{method} {route.path}")

    assert open_routes == PUBLIC_ROUTES
