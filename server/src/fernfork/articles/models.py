from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Entity


class ArticleTopic(StrEnum):
    """In display order. The first five have the values of `SustainabilityCategory`."""

    SOURCING = "sourcing"
    WASTE = "waste"
    ENERGY = "energy"
    PACKAGING = "packaging"
    PLANT_BASED = "plant_based"
    ALLERGENS = "allergens"
    GREEN_CLAIMS = "green_claims"


class Article(Entity):
    __tablename__ = "article"
    __table_args__ = (Index(None, "search_vector", postgresql_using="gin"),)

    # The file name of a bundled article. NULL for one that a reviewer created.
    slug: Mapped[str | None] = mapped_column(unique=True)
    title: Mapped[str]
    topic: Mapped[ArticleTopic]
    summary: Mapped[str]
    body: Mapped[str]
    reading_minutes: Mapped[int]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True, deferred_raiseload=True)

    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id", ondelete="SET NULL"), index=True)
    # NULL for a draft.
    published_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
    version: Mapped[int]
