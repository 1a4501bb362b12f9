import asyncio
from datetime import datetime, timedelta

import pytest

from fernfork.articles.export import export_user_data
from tests.factories.articles import build_article_body, create_article
from tests.factories.base import create_user
from tests.fakes import START_TIME


async def put_article(client, article, **values):
    return await client.put(f"/v1/articles/{article.id}", json=build_article_body(version=article.version, **values))


async def test_draft_may_have_no_body(reviewer_client):
    response = await reviewer_client.post("/v1/articles", json=build_article_body(body="", status="draft"))

    assert (response.status_code, response.json()["publishedAt"]) == (201, None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " "),
        ("title", "a" * 121),
        ("summary", "a" * 201),
        ("body", "\n"),
        ("body", "a" * 20_001),
        ("body", "\0"),
    ],
    ids=["blank title", "long title", "long summary", "blank body", "long body", "NUL"],
)
async def test_invalid_field_is_refused_by_name(reviewer_client, field, value):
    response = await reviewer_client.post("/v1/articles", json=build_article_body(**{field: value}))

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]


async def test_retried_creation_adds_no_second_article(reviewer_client):
    body = build_article_body() | {"requestId": "7b1e6f0a-3c52-4d0e-9a41-5f2d8c6b9e13"}

    await reviewer_client.post("/v1/articles", json=body)
    await reviewer_client.post("/v1/articles", json=body)

    assert len((await reviewer_client.get("/v1/articles")).json()["items"]) == 1


async def test_reading_time_rounds_up_to_whole_minutes(reviewer_client):
    response = await reviewer_client.post("/v1/articles", json=build_article_body(body="word " * 201))

    assert response.json()["readingMinutes"] == 2


async def test_publishing_a_draft_dates_it(reviewer_client, session, clock):
    draft = await create_article(session, status="draft")
    clock.now += timedelta(days=1)

    response = await put_article(reviewer_client, draft, status="published")

    assert datetime.fromisoformat(response.json()["publishedAt"]) == clock.now


async def test_editing_keeps_the_publication_date(reviewer_client, session, clock):
    article = await create_article(session)
    clock.now += timedelta(days=1)

    response = await put_article(reviewer_client, article, title="A new title")

    assert datetime.fromisoformat(response.json()["publishedAt"]) == START_TIME


async def test_saving_as_a_draft_unpublishes(reviewer_client, session):
    await put_article(reviewer_client, await create_article(session), status="draft")

    assert (await reviewer_client.get("/v1/articles")).json()["items"] == []


async def test_search_follows_an_edit(reviewer_client, session):
    await put_article(reviewer_client, await create_article(session), body="Induction hobs.")

    assert len((await reviewer_client.get("/v1/articles?query=induction")).json()["items"]) == 1


async def test_second_of_two_simultaneous_saves_is_refused(reviewer_client, session):
    article = await create_article(session)

    responses = await asyncio.gather(*(put_article(reviewer_client, article, title=title) for title in "AB"))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_retry_after_a_lost_response_is_no_conflict(reviewer_client, session):
    article = await create_article(session)
    await put_article(reviewer_client, article, title="Cups")

    assert (await put_article(reviewer_client, article, title="Cups")).status_code == 200


async def test_pasted_title_is_stored_on_one_line(reviewer_client, session):
    response = await put_article(reviewer_client, await create_article(session), title="Reusable\n cups")

    assert response.json()["title"] == "Reusable cups"


async def test_deleted_article_is_not_found(reviewer_client, session):
    article = await create_article(session)

    await reviewer_client.delete(f"/v1/articles/{article.id}")

    assert (await reviewer_client.get(f"/v1/articles/{article.id}")).json()["code"] == "article_not_found"


async def test_article_outlives_its_author(session):
    author = await create_user(session, is_reviewer=True)
    article = await create_article(session, author)

    await session.delete(author)
    await session.commit()

    await session.refresh(article)
    assert article.author_id is None


async def test_export_lists_only_the_users_articles(session):
    author = await create_user(session, is_reviewer=True)
    await create_article(session, author, title="Mine")
    await create_article(session, title="Bundled")

    assert [article.title for article in await export_user_data(session, author.id)] == ["Mine"]
