from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Base


class StampCardTemplate(Base):
    __tablename__ = "stamp_card_template"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), primary_key=True)
    stamps_required: Mapped[int]
    reward_text: Mapped[str]
    active: Mapped[bool]
