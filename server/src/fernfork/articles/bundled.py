"""The articles that ship with the server: content/<slug>.md, each with TOML front matter between +++ lines."""

import tomllib
from datetime import datetime
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.articles.models import Article
from fernfork.articles.schemas import ArticleInput, ArticleStatus
from fernfork.articles.service import save_article

CONTENT_DIRECTORY = Path(__file__).parent / "content"


def read_bundled_articles() -> dict[str, ArticleInput]:
    articles = {}
    for path in sorted(CONTENT_DIRECTORY.glob("*.md")):
        _, front_matter, body = path.read_text(encoding="utf-8").split("+++\n", maxsplit=2)
        articles[path.stem] = ArticleInput(**tomllib.loads(front_matter), body=body, status=ArticleStatus.PUBLISHED)
    return articles


async def load_bundled_articles(session: AsyncSession, now: datetime, *, should_overwrite: bool = False) -> int:
    """Return the number of articles written. One that is already stored keeps its edits unless `should_overwrite`."""
    written_count = 0
    for slug, content in read_bundled_articles().items():
        stored_article = await session.scalar(select(Article).filter_by(slug=slug).with_for_update())
        if stored_article is None or should_overwrite:
            await save_article(session, stored_article or Article(slug=slug), content, now)
            written_count += 1
    return written_count
