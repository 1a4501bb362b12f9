import pytest

from tests.factories.articles import create_article


async def list_titles(client, **params):
    response = await client.get("/v1/articles", params=params)
    assert response.status_code == 200
    return [article["title"] for article in response.json()["items"]]


async def test_articles_are_ordered_by_topic_then_title(reviewer_client, session):
    await create_article(session, title="Allergens", topic="allergens")
    await create_article(session, title="Weighing", topic="waste")
    await create_article(session, title="Bins", topic="waste")

    assert await list_titles(reviewer_client) == ["Bins", "Weighing", "Allergens"]


async def test_topic_filter_accepts_several_topics(reviewer_client, session):
    for topic in ("waste", "energy", "packaging"):
        await create_article(session, title=topic, topic=topic)

    assert await list_titles(reviewer_client, topic=["energy", "waste"]) == ["waste", "energy"]


@pytest.mark.parametrize("status", ["draft", "published"])
async def test_list_holds_only_the_requested_status(reviewer_client, session, status):
    await create_article(session, title="draft", status="draft")
    await create_article(session, title="published", status="published")

    assert await list_titles(reviewer_client, status=status) == [status]


@pytest.mark.parametrize(
    "query",
    ["recycle", "RECYCLED", "recycli", "cafe", "Café’s", "single use", "how do I recycle cups?", "cups & 'recycl"],
)
async def test_query_matches_as_people_type_it(reviewer_client, session, query):
    await create_article(session, title="Cups", body="Recycling a café’s single-use cups.")
    await create_article(session, title="Fridges", body="Defrost them.")

    assert await list_titles(reviewer_client, query=query) == ["Cups"]


async def test_query_needs_every_word(reviewer_client, session):
    await create_article(session, title="Food waste")
    await create_article(session, title="Food labels")

    assert await list_titles(reviewer_client, query="waste food") == ["Food waste"]


async def test_match_in_the_title_ranks_above_a_match_in_the_body(reviewer_client, session):
    await create_article(session, title="Energy", body="Move the fridge.")
    await create_article(session, title="Fridges")

    assert await list_titles(reviewer_client, query="fridge") == ["Fridges", "Energy"]


async def test_link_targets_are_not_searched(reviewer_client, session):
    await create_article(session, body="[A source](https://example.org/fridges)")

    assert await list_titles(reviewer_client, query="fridges") == []


@pytest.mark.parametrize("query", ["%", "!:* | (", "\\", "'", "🌿", "ⅷ_²"])
async def test_query_syntax_is_plain_text(reviewer_client, session, query):
    await create_article(session)

    assert await list_titles(reviewer_client, query=query) == []


async def test_paging_returns_each_article_once(reviewer_client, session):
    for title in "ABC":
        await create_article(session, title=title)

    first_page = (await reviewer_client.get("/v1/articles", params={"limit": 2})).json()
    params = {"limit": 2, "cursor": first_page["nextCursor"]}
    last_page = (await reviewer_client.get("/v1/articles", params=params)).json()

    assert [article["title"] for article in first_page["items"] + last_page["items"]] == ["A", "B", "C"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    "params", [{"query": "a" * 101}, {"query": "a\0"}, {"cursor": "x"}, {"limit": 101}, {"topic": "weather"}]
)
async def test_invalid_parameter_is_refused(reviewer_client, params):
    response = await reviewer_client.get("/v1/articles", params=params)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
