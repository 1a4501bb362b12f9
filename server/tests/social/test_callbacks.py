import base64
import hashlib
import hmac
import json

import pytest
from sqlalchemy import select

from dev.graph.state import APP_SECRET, USER_ID
from fernfork.social.models import MetaGrant


def encode_base64url(content):
    return base64.urlsafe_b64encode(content).decode().rstrip("=")


def sign_request(*, user_id=USER_ID, secret=APP_SECRET, algorithm="HMAC-SHA256"):
    payload = encode_base64url(json.dumps({"algorithm": algorithm, "issued_at": 1, "user_id": user_id}).encode())
    return f"{encode_base64url(hmac.digest(secret.encode(), payload.encode(), hashlib.sha256))}.{payload}"


async def test_deauthorize_deletes_the_token_and_fails_the_link(client, session, social_owner):
    await social_owner.connect_page()

    response = await client.post("/meta/deauthorize", data={"signed_request": sign_request()})

    connection = await social_owner.get_connection()
    assert (response.status_code, connection["syncState"], connection["needsReconnect"]) == (200, "failed", True)
    assert await session.scalar(select(MetaGrant.encrypted_page_token)) is None


async def test_deauthorize_leaves_other_users_pages(client, social_owner):
    await social_owner.connect_page()

    await client.post("/meta/deauthorize", data={"signed_request": sign_request(user_id="999")})

    assert (await social_owner.sync_now())["syncState"] == "ok"


async def test_data_deletion_after_deauthorize_removes_the_connection_and_link(client, session, social_owner):
    await social_owner.connect_page()
    await client.post("/meta/deauthorize", data={"signed_request": sign_request()})

    await client.post("/meta/data-deletion", data={"signed_request": sign_request()})

    social_links = await social_owner.get_social_links()
    assert (social_links["metaConnection"], social_links["urls"]["meta"]) == (None, None)
    assert await session.scalar(select(MetaGrant)) is None


async def test_data_deletion_returns_a_status_page(client):
    receipt = (await client.post("/meta/data-deletion", data={"signed_request": sign_request()})).json()

    page = await client.get(receipt["url"])

    assert receipt["confirmation_code"].isalnum()
    assert f"request {receipt['confirmation_code']} on 13 January 2027" in page.text


@pytest.mark.parametrize("code", ["UNKNOWN", "%00"])
async def test_unknown_confirmation_code_has_no_status_page(client, code):
    assert (await client.get(f"/meta/data-deletion/{code}")).status_code == 404


@pytest.mark.parametrize("path", ["/meta/deauthorize", "/meta/data-deletion"])
@pytest.mark.parametrize(
    "signed_request",
    [sign_request(secret="wrong"), sign_request(algorithm="none"), "no-dot", "é.é"],
    ids=["wrong secret", "wrong algorithm", "no payload", "not base64"],
)
async def test_bad_signature_is_refused_and_changes_nothing(client, social_owner, path, signed_request):
    await social_owner.connect_page()

    response = await client.post(path, data={"signed_request": signed_request})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_signed_request")
    assert (await social_owner.get_connection())["syncState"] == "ok"
