import pytest

from fernfork.media.models import PhotoPurpose
from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_photo, create_user, create_venue


@pytest.fixture
async def user(session):
    return await create_user(session, display_name="Sam", home_postcode="E4 6AA")


@pytest.fixture
async def update_profile(client, sign_in, user, postcodes):
    headers = await sign_in(user)
    return lambda **body: client.patch("/v1/me", json=body, headers=headers)


@pytest.mark.parametrize(
    ("member_role", "expected_roles"), [(MemberRole.OWNER, ["diner", "manager"]), (MemberRole.STAFF, ["diner"])]
)
async def test_the_manager_role_follows_from_ownership(client, session, sign_in, user, member_role, expected_roles):
    headers = await sign_in(user)
    await add_member(session, await create_venue(session), user, member_role)

    assert (await client.get("/v1/me", headers=headers)).json()["roles"] == expected_roles


async def test_a_user_cannot_change_their_roles_or_email(update_profile, user):
    response = await update_profile(roles=["reviewer"], isReviewer=True, email="other@example.org")

    assert (response.json()["roles"], response.json()["email"]) == (["diner"], user.email)


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Siân \n O’Neill ", "Siân O’Neill"),
        ("Jo", "Jo"),
        ("🌿" * 40, "🌿" * 40),
        ("Zoe\u0308", "Zoë"),
        ("Sam\u202e", "Sam"),
    ],
)
async def test_a_display_name_is_normalized(update_profile, typed_name, expected_name):
    assert (await update_profile(displayName=typed_name)).json()["displayName"] == expected_name


@pytest.mark.parametrize(
    ("typed_name", "expected_message"),
    [
        (" J ", "Use at least 2 characters."),
        ("\u200b\u200b", "Use at least 2 characters."),
        ("J" * 41, "Use 40 characters or fewer."),
        ("Sam\x00", "This contains a hidden character. Type it again."),
    ],
)
async def test_an_invalid_display_name_is_refused(update_profile, typed_name, expected_message):
    assert (await update_profile(displayName=typed_name)).json()["fieldErrors"] == {"displayName": expected_message}


async def test_the_home_postcode_is_normalized_and_geocoded(update_profile):
    profile = (await update_profile(homePostcode="sw1a1aa")).json()

    assert (profile["homePostcode"], profile["homeLocation"]["lat"]) == ("SW1A 1AA", pytest.approx(51.501, abs=1e-3))


async def test_an_unknown_postcode_is_refused_and_changes_nothing(update_profile):
    response = await update_profile(displayName="Alex", homePostcode="ZZ9 9ZZ")

    assert response.json()["fieldErrors"] == {"homePostcode": "Address not found"}
    assert (await update_profile()).json()["displayName"] == "Sam"


@pytest.mark.parametrize("typed_postcode", [None, " "])
async def test_an_empty_postcode_removes_it(update_profile, typed_postcode):
    assert (await update_profile(homePostcode=typed_postcode)).json()["homePostcode"] is None


async def test_absent_fields_keep_their_values(update_profile, session, user):
    photo = await create_photo(session, user, purpose=PhotoPurpose.PROFILE)
    await update_profile(photoId=str(photo.id))

    profile = (await update_profile(displayName="Alex")).json()

    assert (profile["homePostcode"], profile["photo"]["id"]) == ("E4 6AA", str(photo.id))


async def test_a_null_photo_removes_it(update_profile, session, user):
    await create_photo(session, user, purpose=PhotoPurpose.PROFILE, is_attached=True)

    assert (await update_profile(photoId=None)).json()["photo"] is None


async def test_the_photo_of_another_user_is_refused(update_profile, session):
    photo = await create_photo(session, await create_user(session), purpose=PhotoPurpose.PROFILE)

    assert (await update_profile(photoId=str(photo.id))).json()["code"] == "photo_not_attachable"
