import pytest

from fernfork.venues.enums import MemberRole
from tests.factories.articles import build_article_body, create_article
from tests.factories.base import add_member, create_user, create_venue


@pytest.fixture
async def headers_by_role(session, sign_in):
    users = {role: await create_user(session) for role in ("diner", "staff", "manager")}
    users["reviewer"] = await create_user(session, is_reviewer=True)
    venue = await create_venue(session, owner=users["manager"])
    await add_member(session, venue, users["staff"], MemberRole.STAFF)
    return {"signed out": {}} | {role: await sign_in(user) for role, user in users.items()}


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("signed out", 401), ("diner", 403), ("staff", 403), ("manager", 200), ("reviewer", 200)],
)
async def test_only_managers_and_reviewers_read_the_hub(client, session, headers_by_role, role, expected_status):
    article = await create_article(session)

    list_response = await client.get("/v1/articles", headers=headers_by_role[role])
    article_response = await client.get(f"/v1/articles/{article.id}", headers=headers_by_role[role])

    assert (list_response.status_code, article_response.status_code) == (expected_status, expected_status)


@pytest.mark.parametrize(("role", "expected_statuses"), [("manager", (403, 404)), ("reviewer", (200, 200))])
async def test_only_reviewers_read_drafts(client, session, headers_by_role, role, expected_statuses):
    draft = await create_article(session, status="draft")

    list_response = await client.get("/v1/articles?status=draft", headers=headers_by_role[role])
    article_response = await client.get(f"/v1/articles/{draft.id}", headers=headers_by_role[role])

    assert (list_response.status_code, article_response.status_code) == expected_statuses


@pytest.mark.parametrize(("method", "path"), [("POST", ""), ("PUT", "/{id}"), ("DELETE", "/{id}")])
async def test_manager_cannot_write_articles(client, session, headers_by_role, method, path):
    article = await create_article(session)

    response = await client.request(
        method,
        "/v1/articles" + path.format(id=article.id),
        json=build_article_body(version=1),
        headers=headers_by_role["manager"],
    )

    assert response.status_code == 403
