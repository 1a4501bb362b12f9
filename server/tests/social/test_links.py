import pytest

from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_user

INSTAGRAM_URL = "https://www.instagram.com/moss.bean"


async def save_urls(owner, **urls):
    return await owner.send_request("PATCH", "social-links", json=urls)


@pytest.mark.parametrize(
    ("platform", "text", "expected_url"),
    [
        ("instagram", " @moss.bean ", INSTAGRAM_URL),
        ("instagram", "\u202a@moss.bean\u202c", INSTAGRAM_URL),
        ("instagram", "moss.bean", INSTAGRAM_URL),
        ("instagram", "www.Instagram.com/moss.bean/?igsh=abc", INSTAGRAM_URL),
        ("tiktok", "@mossbean", "https://www.tiktok.com/@mossbean"),
        ("tiktok", "tiktok.com/@mossbean", "https://tiktok.com/@mossbean"),
        ("x", "moss_bean", "https://x.com/moss_bean"),
        ("x", "http://twitter.com/moss_bean", "https://twitter.com/moss_bean"),
        ("meta", "facebook.com/profile.php?id=42", "https://facebook.com/profile.php?id=42"),
        ("other", "example.org/moss", "https://example.org/moss"),
    ],
)
async def test_handle_or_address_is_stored_as_a_url(social_owner, platform, text, expected_url):
    response = await save_urls(social_owner, **{platform: text})

    assert response.json()["urls"][platform] == expected_url


@pytest.mark.parametrize(
    ("platform", "text"),
    [
        ("instagram", "https://example.org/moss"),
        ("instagram", "https://notinstagram.com/moss"),
        ("instagram", "instagram.com"),
        ("instagram", "www.mossandbean.co.uk"),
        ("instagram", "moss and bean"),
        ("tiktok", "@"),
        ("x", "moss\x00"),
        ("x", "https://x.com/" + "a" * 500),
        ("other", "javascript:alert(1)"),
    ],
)
async def test_invalid_link_is_refused_on_its_field(social_owner, platform, text):
    response = await save_urls(social_owner, **{platform: text})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [platform])


async def test_empty_text_removes_a_link_and_an_omitted_link_stays(social_owner):
    await save_urls(social_owner, instagram="moss.bean", x="moss_bean")

    await save_urls(social_owner, x="")

    assert (await social_owner.get_profile())["socialLinks"] == [{"platform": "instagram", "url": INSTAGRAM_URL}]


async def test_facebook_link_cannot_be_edited_while_a_page_is_connected(social_owner):
    await social_owner.connect_page()

    response = await save_urls(social_owner, meta="")

    assert (response.status_code, response.json()["code"]) == (409, "meta_link_managed")


async def test_facebook_is_a_plain_link_without_meta_credentials(social_owner, settings):
    settings.meta_app_id = None

    saved = (await save_urls(social_owner, meta="mossbean")).json()
    login = await social_owner.send_request("POST", "meta-logins", json={"redirectUri": "fernfork://meta-connect"})

    assert (saved["isMetaSyncAvailable"], saved["urls"]["meta"]) == (False, "https://www.facebook.com/mossbean")
    assert login.json()["code"] == "meta_not_configured"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "social-links"),
        ("PATCH", "social-links"),
        ("POST", "meta-logins"),
        ("GET", "meta-pages"),
        ("PUT", "meta-connection"),
        ("DELETE", "meta-connection"),
        ("POST", "meta-syncs"),
    ],
)
async def test_staff_are_refused(client, session, sign_in, social_owner, method, path):
    staff = await create_user(session)
    await add_member(session, social_owner.venue, staff, MemberRole.STAFF)

    response = await client.request(method, f"/v1/venues/{social_owner.venue.id}/{path}", headers=await sign_in(staff))

    assert response.status_code == 403
