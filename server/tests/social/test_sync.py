from sqlalchemy import select

from fernfork.social.graph_client import GraphClient
from fernfork.social.models import MetaConnection
from fernfork.social.sync import sync_connection
from tests.factories.social import KITCHEN_PAGE_ID, SUPPER_CLUB_PAGE_ID

PAGE_PHONE = "020 7946 0321"
OWNER_PHONE = "020 7946 0000"
NEW_PAGE_PHONE = "020 7946 0999"


async def edit_phone(owner):
    version = (await owner.send_request("GET", "management")).json()["version"]
    response = await owner.client.patch(
        f"/v1/venues/{owner.venue.id}", json={"phone": OWNER_PHONE, "version": version}, headers=owner.headers
    )
    response.raise_for_status()


async def sync_with_action_during_fetch(owner, action):
    class InterruptedGraphClient(GraphClient):
        async def fetch_page(self, page_id, page_token):
            page = await super().fetch_page(page_id, page_token)
            await action()
            return page

    await sync_connection(owner.runtime, InterruptedGraphClient(**vars(owner.graph_client)), owner.venue.id)


async def test_first_sync_fills_empty_fields_and_names_them(social_owner):
    await social_owner.connect_page()

    profile = await social_owner.get_profile()
    connection = await social_owner.get_connection()
    assert (profile["phone"], profile["website"]) == (PAGE_PHONE, "https://allotmentkitchen.example.org")
    assert profile["hours"][0] == {"day": 0, "open": "07:30", "close": "16:00"}
    assert (connection["syncState"], connection["lastSyncAt"]) == ("ok", "2027-01-13T12:00:00Z")
    assert connection["changedFields"] == ["description", "phone", "website", "hours"]


async def test_first_sync_overwrites_nothing(social_owner):
    await edit_phone(social_owner)

    await social_owner.connect_page()

    profile = await social_owner.get_profile()
    assert (profile["name"], profile["phone"]) == ("The Fern", OWNER_PHONE)


async def test_edit_outlasts_an_unchanged_page(social_owner):
    await social_owner.connect_page()
    await edit_phone(social_owner)

    connection = await social_owner.sync_now()

    assert ((await social_owner.get_profile())["phone"], connection["changedFields"]) == (OWNER_PHONE, [])


async def test_changed_page_value_replaces_the_field(social_owner, facebook):
    await social_owner.connect_page()
    await edit_phone(social_owner)
    facebook.pages[KITCHEN_PAGE_ID]["phone"] = NEW_PAGE_PHONE

    connection = await social_owner.sync_now()

    assert ((await social_owner.get_profile())["phone"], connection["changedFields"]) == (NEW_PAGE_PHONE, ["phone"])


async def test_value_removed_from_the_page_does_not_clear_the_field(social_owner, facebook):
    await social_owner.connect_page()
    del facebook.pages[KITCHEN_PAGE_ID]["phone"]

    await social_owner.sync_now()

    assert (await social_owner.get_profile())["phone"] == PAGE_PHONE


async def test_invalid_page_value_is_named_and_the_rest_is_imported(social_owner):
    await social_owner.connect_page(SUPPER_CLUB_PAGE_ID)

    connection = await social_owner.get_connection()
    assert [skipped["field"] for skipped in connection["skippedFields"]] == ["phone"]
    assert connection["changedFields"] == ["description", "hours"]


async def test_edit_made_during_a_sync_is_kept(social_owner):
    await social_owner.choose_page(await social_owner.log_in())

    await sync_with_action_during_fetch(social_owner, lambda: edit_phone(social_owner))

    assert (await social_owner.get_profile())["phone"] == OWNER_PHONE
    assert (await social_owner.get_connection())["changedFields"] == ["description", "website", "hours"]


async def test_page_disconnected_during_a_sync_is_not_imported(social_owner):
    await social_owner.choose_page(await social_owner.log_in())

    await sync_with_action_during_fetch(social_owner, lambda: social_owner.send_request("DELETE", "meta-connection"))

    assert (await social_owner.get_profile())["phone"] is None


async def test_acceptance_check_12_revoked_access_fails_and_leaves_the_profile_unchanged(social_owner, facebook):
    await social_owner.connect_page()
    profile = await social_owner.get_profile()
    facebook.pages[KITCHEN_PAGE_ID]["phone"] = NEW_PAGE_PHONE
    facebook.revoke_access()

    connection = await social_owner.sync_now()

    assert (connection["syncState"], connection["needsReconnect"]) == ("failed", True)
    assert connection["failureMessage"] == "Error validating access token: The user has not authorized application 123."
    assert await social_owner.get_profile() == profile


async def test_reconnecting_the_same_page_applies_what_changed_meanwhile(social_owner, facebook):
    await social_owner.connect_page()
    facebook.revoke_access()
    await social_owner.sync_now()
    facebook.pages[KITCHEN_PAGE_ID]["phone"] = NEW_PAGE_PHONE

    await social_owner.connect_page()

    connection = await social_owner.get_connection()
    assert (connection["syncState"], connection["changedFields"]) == ("ok", ["phone"])


async def test_connecting_another_page_starts_with_a_first_sync(session, social_owner):
    await social_owner.connect_page()

    await social_owner.connect_page(SUPPER_CLUB_PAGE_ID)

    assert list(await session.scalars(select(MetaConnection.page_id))) == [SUPPER_CLUB_PAGE_ID]
    assert (await social_owner.get_connection())["changedFields"] == []


async def test_owner_is_told_when_a_sync_ends(social_owner, event_publisher):
    await social_owner.choose_page(await social_owner.log_in())
    event_publisher.messages.clear()

    await social_owner.run_sync_job()

    assert [event["type"] for event in event_publisher.list_events(social_owner.user)] == ["meta_connection_changed"]
