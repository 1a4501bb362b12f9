import pytest
from structlog.testing import capture_logs

TOO_LARGE_BODY = {
    "code": "body_too_large",
    "message": "That is too large to send. The limit is 256 KB, or 3 MB for a photo.",
}


async def test_declared_body_over_256_kb_is_refused_before_authentication(client):
    response = await client.patch("/v1/me", content=b"x" * (256 * 1024 + 1))

    assert (response.status_code, response.json()) == (413, TOO_LARGE_BODY)


async def test_streamed_body_over_256_kb_is_refused(client):
    async def generate_chunks():
        for _ in range(300):
            yield b" " * 1024

    response = await client.patch("/v1/me", content=generate_chunks(), headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()) == (413, TOO_LARGE_BODY)


async def test_photo_body_over_3_mb_is_refused(client):
    response = await client.post("/v1/photos", content=b"x" * (3 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()) == (413, TOO_LARGE_BODY)


@pytest.mark.parametrize(
    "header_name", ["Content-Security-Policy", "Strict-Transport-Security", "X-Content-Type-Options", "X-Request-ID"]
)
async def test_refusal_carries_the_default_headers(client, header_name):
    response = await client.get("/v1/unknown")

    assert header_name in response.headers


async def test_access_log_omits_coordinates(client):
    with capture_logs() as entries:
        await client.get("/v1/venues", params={"lat": 51.501009, "lng": -0.141588})

    assert [(entry["route"], entry["status"]) for entry in entries] == [("/v1/venues", 200)]
    assert "51.501009" not in str(entries)
