from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.articles.models import Article
from fernfork.articles.schemas import ArticleDetail


async def export_user_data(session: AsyncSession, user_id: UUID) -> list[ArticleDetail]:
    articles = await session.scalars(select(Article).filter_by(author_id=user_id).order_by(Article.updated_at))
    return [ArticleDetail.model_validate(article) for article in articles]
