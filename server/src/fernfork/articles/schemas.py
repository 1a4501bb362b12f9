from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, field_validator

from fernfork.articles.models import ArticleTopic
from fernfork.core.cursors import MAX_CURSOR_LENGTH
from fernfork.core.request_ids import CreationRequestId
from fernfork.core.schemas import MAX_PAGE_SIZE, QueryText, RequestSchema, Schema
from fernfork.venues.fields import normalize_required_line


class ArticleStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class ArticleSearch(RequestSchema):
    query: QueryText = ""
    topic: list[ArticleTopic] = Field(default=[], max_length=len(ArticleTopic))
    status: ArticleStatus = Field(default=ArticleStatus.PUBLISHED, description="Only reviewers can list drafts")
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)


class ArticleInput(RequestSchema):
    title: str = Field(min_length=1, max_length=120)
    topic: ArticleTopic
    summary: str = Field(default="", max_length=200)
    body: str = Field(max_length=20_000, description="Markdown. It may be empty in a draft")
    status: ArticleStatus

    @field_validator("title")
    @classmethod
    def normalize_title(cls, title: str) -> str:
        return normalize_required_line(title, "Enter a title.")


class ArticleCreation(ArticleInput):
    request_id: CreationRequestId = None


class ArticleUpdate(ArticleInput):
    version: int = Field(description="The version that the editor loaded")


class ArticleSummary(Schema):
    id: UUID
    title: str
    topic: ArticleTopic
    summary: str
    reading_minutes: int
    published_at: datetime | None = Field(description="Null for a draft")
    updated_at: datetime


class ArticleDetail(ArticleSummary):
    body: str
    version: int
