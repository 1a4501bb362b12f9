from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Base


class SocialPlatform(StrEnum):
    META = "meta"
    INSTAGRAM = "instagram"
    TIKTOK = "tiktok"
    X = "x"
    OTHER = "other"


class SocialLink(Base):
    __tablename__ = "social_link"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), primary_key=True)
    platform: Mapped[SocialPlatform] = mapped_column(primary_key=True)
    url: Mapped[str]
