from fernfork.core.errors import ConflictError, NotFoundError


class ArticleNotFoundError(NotFoundError):
    code = "article_not_found"
    message = "This article is no longer available."


class ArticleChangedError(ConflictError):
    code = "article_changed"
    message = "Another reviewer saved this article while you were editing."
