from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from fernfork.articles.errors import ArticleChangedError, ArticleNotFoundError
from fernfork.articles.models import Article
from fernfork.articles.schemas import (
    ArticleCreation,
    ArticleDetail,
    ArticleSearch,
    ArticleStatus,
    ArticleSummary,
    ArticleUpdate,
)
from fernfork.articles.search import search_articles
from fernfork.articles.service import has_article_changes, lock_article, save_article
from fernfork.auth.dependencies import CurrentReviewer, CurrentUser, require_reviewer
from fernfork.core.dependencies import DatabaseSession, Now
from fernfork.core.errors import ForbiddenError
from fernfork.core.request_ids import derive_row_id
from fernfork.core.schemas import Page
from fernfork.users.models import User
from fernfork.venues.membership import is_manager

router = APIRouter(prefix="/v1/articles", tags=["articles"])


async def require_hub_reader(user: CurrentUser, session: DatabaseSession) -> User:
    if not user.is_reviewer and not await is_manager(session, user.id):
        raise ForbiddenError("The guidance hub is for venue owners. Add your venue to read it.")
    return user


HubReader = Annotated[User, Depends(require_hub_reader)]
ArticleId = Annotated[UUID, Path(alias="articleId")]


@router.get("")
async def list_articles(
    reader: HubReader, search: Annotated[ArticleSearch, Query()], session: DatabaseSession
) -> Page[ArticleSummary]:
    if search.status is ArticleStatus.DRAFT:
        await require_reviewer(reader)
    return await search_articles(session, search)


@router.get("/{articleId}")
async def get_article(reader: HubReader, article_id: ArticleId, session: DatabaseSession) -> ArticleDetail:
    article = await session.get(Article, article_id)
    if article is None or (article.published_at is None and not reader.is_reviewer):
        raise ArticleNotFoundError
    return ArticleDetail.model_validate(article)


@router.post("", status_code=201)
async def create_article(
    reviewer: CurrentReviewer, content: ArticleCreation, session: DatabaseSession, now: Now
) -> ArticleDetail:
    article_id = derive_row_id(reviewer.id, content.request_id)
    article = await session.get(Article, article_id) or Article(id=article_id, author_id=reviewer.id)
    await save_article(session, article, content, now)
    return ArticleDetail.model_validate(article)


@router.put("/{articleId}", dependencies=[Depends(require_reviewer)])
async def update_article(
    article_id: ArticleId, content: ArticleUpdate, session: DatabaseSession, now: Now
) -> ArticleDetail:
    article = await lock_article(session, article_id)
    # A save that changes nothing succeeds with any version, so a retry after a lost response is no conflict.
    if content.version != article.version and has_article_changes(article, content):
        raise ArticleChangedError
    await save_article(session, article, content, now)
    return ArticleDetail.model_validate(article)


@router.delete("/{articleId}", status_code=204, dependencies=[Depends(require_reviewer)])
async def delete_article(article_id: ArticleId, session: DatabaseSession) -> None:
    await session.delete(await lock_article(session, article_id))
