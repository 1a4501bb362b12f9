import dataclasses

import pytest
from sqlalchemy import func, select

from fernfork.social.models import MetaGrant, MetaLogin
from fernfork.social.tasks import delete_expired_meta_records
from tests.factories.base import add_member, create_user, create_venue
from tests.factories.social import (
    KITCHEN_PAGE_ID,
    SUPPER_CLUB_PAGE_ID,
    build_graph_failure,
    read_app_link_parameters,
)


@pytest.mark.parametrize("page_count", [0, 1, 60])
async def test_every_granted_page_is_offered(social_owner, facebook, page_count):
    page_ids = [str(index) for index in range(page_count)]
    facebook.pages = {page_id: {"id": page_id, "name": f"Page {page_id}"} for page_id in page_ids}

    response = await social_owner.list_pages(await social_owner.log_in(page_ids))

    assert [page["id"] for page in response.json()["items"]] == page_ids


async def test_choosing_a_page_queues_its_first_sync(social_owner, job_queue):
    response = await social_owner.choose_page(await social_owner.log_in())

    connection = response.json()["metaConnection"]
    assert (connection["pageName"], connection["syncState"]) == ("The Allotment Kitchen", "pending")
    assert job_queue.jobs == [("sync_meta_page", {"venue_id": str(social_owner.venue.id)})]


async def test_page_without_a_token_is_marked_and_refused(social_owner, facebook):
    facebook.page_ids_without_token = {KITCHEN_PAGE_ID}
    connect_code = await social_owner.log_in()

    assert (await social_owner.list_pages(connect_code)).json()["items"][0]["isConnectable"] is False
    assert (await social_owner.choose_page(connect_code)).json()["code"] == "meta_page_unavailable"


async def test_page_that_was_not_granted_is_refused(social_owner):
    response = await social_owner.choose_page(await social_owner.log_in([KITCHEN_PAGE_ID]), SUPPER_CLUB_PAGE_ID)

    assert response.json()["code"] == "meta_page_unavailable"


async def test_cancelled_login_returns_to_the_app_without_a_connect_code(client, social_owner):
    response = await client.get(await social_owner.submit_login_dialog(is_granted=False))

    assert read_app_link_parameters(response) == {"venueId": str(social_owner.venue.id)}


async def test_failed_code_exchange_shows_the_message_and_is_not_retried(client, social_owner, facebook):
    callback_url = await social_owner.submit_login_dialog()
    facebook.failures = [build_graph_failure(2, message="Service <down>")]

    response = await client.get(callback_url)

    assert "Service &lt;down&gt;" in response.text
    assert facebook.request_count == 1


async def test_replayed_state_is_refused(client, social_owner):
    callback_url = await social_owner.submit_login_dialog()
    await client.get(callback_url)

    assert (await client.get(callback_url)).status_code == 400


async def test_expired_state_is_refused(client, social_owner, clock):
    callback_url = await social_owner.submit_login_dialog()
    clock.advance_by(minutes=15)

    assert (await client.get(callback_url)).status_code == 400


@pytest.mark.parametrize("state", ["", "foreign", "\x00"])
async def test_unknown_state_is_refused_without_calling_meta(client, social_owner, facebook, state):
    await social_owner.submit_login_dialog()

    response = await client.get("/meta/callback", params={"state": state, "code": "code"})

    assert (response.status_code, facebook.request_count) == (400, 0)


async def test_login_started_by_another_owner_cannot_be_used(session, sign_in, social_owner):
    other_user = await create_user(session)
    await add_member(session, social_owner.venue, other_user)
    other_owner = dataclasses.replace(social_owner, user=other_user, headers=await sign_in(other_user))

    response = await other_owner.choose_page(await social_owner.log_in())

    assert response.json()["code"] == "meta_login_expired"


async def test_login_started_for_another_venue_cannot_be_used(session, social_owner):
    owner_at_other_venue = dataclasses.replace(social_owner, venue=await create_venue(session, social_owner.user))

    response = await owner_at_other_venue.choose_page(await social_owner.log_in())

    assert response.json()["code"] == "meta_login_expired"


async def test_connect_code_works_once(social_owner):
    connect_code = await social_owner.log_in()
    await social_owner.choose_page(connect_code)

    assert (await social_owner.choose_page(connect_code)).json()["code"] == "meta_login_expired"


async def test_redirect_uri_outside_the_app_is_refused(social_owner):
    response = await social_owner.send_request("POST", "meta-logins", json={"redirectUri": "https://example.org/"})

    assert response.status_code == 422


async def test_tokens_are_encrypted_at_rest_and_absent_from_responses(session, social_owner, facebook):
    page_token = facebook.build_token(KITCHEN_PAGE_ID).encode()
    connect_code = await social_owner.log_in()

    stored_accounts = await session.scalar(select(MetaLogin.encrypted_accounts))
    pages = await social_owner.list_pages(connect_code)
    connection = await social_owner.choose_page(connect_code)
    stored_token = await session.scalar(select(MetaGrant.encrypted_page_token))

    for content in (stored_accounts, pages.content, connection.content, stored_token):
        assert page_token not in content


async def test_disconnecting_deletes_the_token_and_keeps_the_link(session, social_owner):
    await social_owner.connect_page()

    social_links = (await social_owner.send_request("DELETE", "meta-connection")).json()

    assert social_links["metaConnection"] is None
    assert social_links["urls"]["meta"] == "https://www.facebook.com/theallotmentkitchen"
    assert await session.scalar(select(MetaGrant)) is None


async def test_abandoned_login_is_deleted(session, runtime, clock, social_owner):
    await social_owner.log_in()
    clock.advance_by(minutes=15)

    await delete_expired_meta_records(runtime)

    assert await session.scalar(select(func.count(MetaLogin.id))) == 0
