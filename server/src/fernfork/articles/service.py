import math
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.articles.errors import ArticleNotFoundError
from fernfork.articles.models import Article
from fernfork.articles.schemas import ArticleInput, ArticleStatus
from fernfork.articles.search import build_search_vector
from fernfork.core.errors import InvalidInputError

WORDS_PER_MINUTE = 200


async def lock_article(session: AsyncSession, article_id: UUID) -> Article:
    article = await session.get(Article, article_id, with_for_update=True)
    if article is None:
        raise ArticleNotFoundError
    return article


def has_article_changes(article: Article, content: ArticleInput) -> bool:
    status = ArticleStatus.PUBLISHED if article.published_at else ArticleStatus.DRAFT
    stored_values = (article.title, article.topic, article.summary, article.body, status)
    return (content.title, content.topic, content.summary, content.body, content.status) != stored_values


async def save_article(session: AsyncSession, article: Article, content: ArticleInput, now: datetime) -> None:
    """Write `content` to a new or stored `article`, and derive its other columns."""
    is_published = content.status is ArticleStatus.PUBLISHED
    if is_published and not content.body:
        raise InvalidInputError.for_field("body", "Write the article before you publish it.")
    article.title = content.title
    article.topic = content.topic
    article.summary = content.summary
    article.body = content.body
    article.reading_minutes = max(1, math.ceil(len(content.body.split()) / WORDS_PER_MINUTE))
    article.search_vector = build_search_vector(content.title, content.summary, content.body)
    article.published_at = (article.published_at or now) if is_published else None
    article.updated_at = now
    article.version = (article.version or 0) + 1
    session.add(article)
    await session.flush()
