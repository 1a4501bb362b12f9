import asyncio

import pytest
from sqlalchemy import func, select, update
from typer.testing import CliRunner

from fernfork.articles.bundled import read_bundled_articles
from fernfork.articles.models import Article, ArticleTopic
from fernfork.cli import app
from fernfork.venues.enums import SustainabilityCategory


@pytest.fixture
def run_load_command(database_url, engine):
    async def run_command(*options):
        arguments = ["load-articles", *options]
        result = await asyncio.to_thread(CliRunner().invoke, app, arguments, env={"DATABASE_URL": database_url})
        return result.output

    return run_command


def test_every_sustainability_category_is_a_topic():
    assert set(SustainabilityCategory) <= set(ArticleTopic)


def test_every_topic_has_a_bundled_article():
    assert {article.topic for article in read_bundled_articles().values()} == set(ArticleTopic)


@pytest.mark.parametrize("expected_text", ["**Applies to:**", "## Sources\n\n- [", "Last checked: "])
def test_every_bundled_article_states_its_scope_sources_and_date(expected_text):
    assert [slug for slug, article in read_bundled_articles().items() if expected_text not in article.body] == []


async def test_command_publishes_12_articles(run_load_command, session):
    assert await run_load_command() == "Loaded 12 articles.\n"
    assert await session.scalar(select(func.count(Article.published_at))) == 12


@pytest.mark.parametrize(("options", "expected_edit_count"), [([], 12), (["--overwrite"], 0)])
async def test_second_run_keeps_edits_unless_told_to_overwrite(run_load_command, session, options, expected_edit_count):
    await run_load_command()
    await session.execute(update(Article).values(title="Edited"))
    await session.commit()

    await run_load_command(*options)

    titles = list(await session.scalars(select(Article.title)))
    assert (len(titles), titles.count("Edited")) == (12, expected_edit_count)
