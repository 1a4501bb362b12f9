"""Full-text search. Text is indexed twice: stemmed, and as written so that an unfinished last word matches."""

import re
from typing import Any

from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, case, false, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from fernfork.articles.models import Article, ArticleTopic
from fernfork.articles.schemas import ArticleSearch, ArticleStatus, ArticleSummary
from fernfork.core.cursors import decode_cursor, encode_cursor
from fernfork.core.schemas import Page
from fernfork.core.search_text import normalize_search_text

TOPIC_ORDER = case(*((Article.topic == topic, index) for index, topic in enumerate(ArticleTopic)))


class ArticleCursor(BaseModel):
    """An offset is enough: the hub is editorial content, and search orders it by a computed rank."""

    offset: int = Field(ge=0, le=1_000_000)


def split_words(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", normalize_search_text(text))


def build_search_vector(title: str, summary: str, body: str) -> ColumnElement[Any]:
    body_without_urls = re.sub(r"https?://\S+", " ", body)
    return (
        build_weighted_vector(title, "A")
        .concat(build_weighted_vector(summary, "B"))
        .concat(build_weighted_vector(body_without_urls, "D"))
    )


def build_weighted_vector(text: str, weight: str) -> ColumnElement[Any]:
    words = " ".join(split_words(text))
    vector = func.to_tsvector("english", words).concat(func.to_tsvector("simple", words))
    return func.setweight(vector, literal_column(f"'{weight}'"))


def build_text_query(words: list[str]) -> ColumnElement[Any]:
    """Match every word by its stem, or the last one as a prefix."""
    all_stems = func.plainto_tsquery("english", " ".join(words))
    leading_stems = func.plainto_tsquery("english", " ".join(words[:-1]))
    last_prefix = func.to_tsquery("simple", f"{words[-1]}:*")
    return func.tsquery_or(all_stems, func.tsquery_and(leading_stems, last_prefix))


async def search_articles(session: AsyncSession, search: ArticleSearch) -> Page[ArticleSummary]:
    """Order by rank when there is a query, and otherwise by topic."""
    is_draft = Article.published_at.is_(None)
    statement = select(Article).options(defer(Article.body, raiseload=True))
    statement = statement.where(is_draft if search.status is ArticleStatus.DRAFT else ~is_draft)
    if search.topic:
        statement = statement.where(Article.topic.in_(search.topic))
    if words := split_words(search.query):
        text_query = build_text_query(words)
        statement = statement.where(Article.search_vector.bool_op("@@")(text_query))
        statement = statement.order_by(func.ts_rank(Article.search_vector, text_query).desc())
    elif search.query:
        statement = statement.where(false())

    offset = decode_cursor(search.cursor, ArticleCursor).offset if search.cursor else 0
    statement = statement.order_by(TOPIC_ORDER, Article.title, Article.id).offset(offset).limit(search.limit + 1)
    articles = list(await session.scalars(statement))
    has_next_page = len(articles) > search.limit
    return Page(
        items=[ArticleSummary.model_validate(article) for article in articles[: search.limit]],
        next_cursor=encode_cursor(ArticleCursor(offset=offset + search.limit)) if has_next_page else None,
    )
