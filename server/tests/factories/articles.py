from fernfork.articles.models import Article
from fernfork.articles.schemas import ArticleInput
from fernfork.articles.service import save_article
from tests.fakes import START_TIME


def build_article_body(**values):
    return {"title": "An article", "topic": "waste", "body": "Some text.", "status": "published"} | values


async def create_article(session, author=None, **values):
    article = Article(author_id=author.id if author else None)
    await save_article(session, article, ArticleInput(**build_article_body(**values)), START_TIME)
    await session.commit()
    return article
