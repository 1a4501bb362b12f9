import asyncio
import threading
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from fernfork.core.models import RateLimitHit
from fernfork.core.rate_limits import record_rate_limit_hit
from fernfork.photos.service import ENCODING_EXECUTOR, UPLOAD_LIMIT
from tests.factories.base import create_user
from tests.factories.photos import create_jpeg, list_stored_photo_ids

TWO_MEGABYTES = 2 * 1024 * 1024


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def upload_photo(client, sign_in, user):
    headers = await sign_in(user)

    async def post_file(content, purpose="venue"):
        return await client.post(
            "/v1/photos", files={"file": ("photo.jpg", content)}, data={"purpose": purpose}, headers=headers
        )

    return post_file


async def record_uploads(session, user, clock, upload_count):
    for _ in range(upload_count):
        record_rate_limit_hit(session, UPLOAD_LIMIT, user.id, clock.now)
    await session.commit()


@pytest.mark.parametrize(
    ("url_field", "expected_type"), [("url", "image/jpeg"), ("cardUrl", "image/webp"), ("thumbnailUrl", "image/webp")]
)
async def test_venue_photo_is_public_and_immutable(client, upload_photo, url_field, expected_type):
    photo = (await upload_photo(create_jpeg())).json()

    response = await client.get(photo[url_field])

    assert response.status_code == 200
    assert response.headers["content-type"] == expected_type
    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


async def test_public_photo_is_served_without_a_query(client, upload_photo, sql_statements):
    photo = (await upload_photo(create_jpeg())).json()
    sql_statements.clear()

    await client.get(photo["cardUrl"])

    assert sql_statements == []


async def test_unknown_photo_is_not_found_and_not_cached(client):
    response = await client.get(f"/media/{uuid4()}/card.webp")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
    assert response.headers["cache-control"] == "no-store"


async def test_upload_needs_sign_in(client):
    response = await client.post("/v1/photos", files={"file": ("photo.jpg", create_jpeg())}, data={"purpose": "venue"})

    assert response.status_code == 401


async def test_unknown_purpose_is_refused(upload_photo):
    response = await upload_photo(create_jpeg(), purpose="banner")

    assert response.status_code == 422
    assert "purpose" in response.json()["message"]


async def test_refused_image_stores_nothing(upload_photo, settings):
    response = await upload_photo(b"not an image")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_photo")
    assert list_stored_photo_ids(settings) == set()


async def test_file_of_2_mb_is_accepted(upload_photo):
    response = await upload_photo(create_jpeg().ljust(TWO_MEGABYTES, b"\0"))

    assert response.status_code == 201


async def test_file_over_2_mb_is_refused_with_the_limit(upload_photo):
    response = await upload_photo(create_jpeg().ljust(TWO_MEGABYTES + 1, b"\0"))

    assert response.status_code == 413
    assert "2 MB" in response.json()["message"]


async def test_upload_201_in_a_day_is_refused_with_the_limit(session, clock, user, upload_photo):
    await record_uploads(session, user, clock, 199)

    responses = [await upload_photo(create_jpeg()), await upload_photo(create_jpeg())]

    assert [response.status_code for response in responses] == [201, 429]
    assert "200 photos a day" in responses[1].json()["message"]


async def test_refused_image_counts_towards_the_daily_limit(session, clock, user, upload_photo):
    await record_uploads(session, user, clock, 199)
    await upload_photo(b"not an image")

    assert (await upload_photo(create_jpeg())).status_code == 429


async def test_daily_limit_ends_after_a_day(session, clock, user, upload_photo):
    await record_uploads(session, user, clock, 200)
    clock.now += timedelta(days=1)

    assert (await upload_photo(create_jpeg())).status_code == 201


async def test_uploads_that_wait_for_the_encoder_hold_no_connection(engine, session, upload_photo):
    upload_count = engine.pool.size() + 1
    encoder_released = threading.Event()
    ENCODING_EXECUTOR.submit(encoder_released.wait)
    uploads = asyncio.gather(*(upload_photo(create_jpeg()) for _ in range(upload_count)))

    try:
        async with asyncio.timeout(30):
            while await session.scalar(select(func.count(RateLimitHit.id))) < upload_count:
                pass
    finally:
        encoder_released.set()

    assert {response.status_code for response in await uploads} == {201}
