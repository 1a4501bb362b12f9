from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Entity


class PhotoPurpose(StrEnum):
    VENUE = "venue"
    PROFILE = "profile"
    EVIDENCE = "evidence"


class Photo(Entity):
    __tablename__ = "photo"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("NOT is_attached")),)

    purpose: Mapped[PhotoPurpose]
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id", ondelete="SET NULL"), index=True)
    blurhash: Mapped[str]
    is_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
