from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Base, Entity


class StampCardState(StrEnum):
    COLLECTING = "collecting"
    REWARD_READY = "reward_ready"
    REDEEMED = "redeemed"


class StampSource(StrEnum):
    QR = "qr"
    MANUAL = "manual"


class StampCardTemplate(Base):
    __tablename__ = "stamp_card_template"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), primary_key=True)
    stamps_required: Mapped[int]
    reward_text: Mapped[str]
    active: Mapped[bool]


class VenueCode(Base):
    __tablename__ = "venue_code"
    __table_args__ = (Index(None, "venue_id", "expires_at"),)

    nonce: Mapped[str] = mapped_column(primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class StampCard(Entity):
    __tablename__ = "stamp_card"
    __table_args__ = (
        CheckConstraint("stamps BETWEEN 0 AND stamps_required", name="stamps_in_range"),
        Index(None, "user_id", "venue_id", "last_stamped_at"),
        Index(None, "venue_id", "state"),
        Index(
            "uq_stamp_card_collecting",
            "user_id",
            "venue_id",
            unique=True,
            postgresql_where=text("state = 'collecting'"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id", ondelete="CASCADE"))
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"))
    state: Mapped[StampCardState]
    stamps: Mapped[int]
    # Copied from the template, so that editing it does not change a card in progress.
    stamps_required: Mapped[int]
    reward_text: Mapped[str]
    reward_code: Mapped[str | None] = mapped_column(unique=True)
    last_stamped_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    redeemed_at: Mapped[datetime | None]
    redemption_request_id: Mapped[str | None]


class StampEvent(Entity):
    __tablename__ = "stamp_event"
    __table_args__ = (Index(None, "user_id", "request_id", unique=True), Index(None, "venue_id", "created_at"))

    card_id: Mapped[UUID] = mapped_column(ForeignKey("stamp_card.id", ondelete="CASCADE"), index=True)
    # Copied from the card, for the request ID's uniqueness and for statistics without a join.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id", ondelete="CASCADE"))
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"))
    request_id: Mapped[str]
    issued_by: Mapped[StampSource]
    is_return_visit: Mapped[bool]
    created_at: Mapped[datetime]
