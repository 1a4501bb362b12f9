from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Base, Entity
from fernfork.venues.enums import SustainabilityCategory


class ApplicationDecision(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class VerificationApplication(Entity):
    """A draft has neither `submitted_at` nor `decision`. A venue has at most one draft or pending application."""

    __tablename__ = "verification_application"
    __table_args__ = (
        CheckConstraint("(submitted_at IS NULL) = (decision IS NULL)", name="submitted_has_decision"),
        Index(None, "venue_id", "submitted_at"),
        Index("ix_verification_application_open", "venue_id", unique=True, postgresql_where=text("decided_at IS NULL")),
        Index(None, "submitted_at", "id", postgresql_where=text("decision = 'pending'")),
    )

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id", ondelete="SET NULL"), index=True)
    # The keys of `notes` and `scores` are `SustainabilityCategory` values.
    notes: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    draft_version: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[datetime | None]
    opened_at: Mapped[datetime | None]

    decision: Mapped[ApplicationDecision | None]
    decided_at: Mapped[datetime | None]
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id", ondelete="SET NULL"), index=True)
    comment: Mapped[str | None]
    scores: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    # Set by an approval, and kept after the venue's own copies change.
    rating: Mapped[float | None] = mapped_column(Double)
    verified_until: Mapped[date | None]


class EvidencePhoto(Base):
    __tablename__ = "evidence_photo"

    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photo.id", ondelete="CASCADE"), primary_key=True)
    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("verification_application.id", ondelete="CASCADE"), index=True
    )
    category: Mapped[SustainabilityCategory]
    sort_order: Mapped[int]


class VerificationRevocation(Entity):
    __tablename__ = "verification_revocation"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), index=True)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id", ondelete="SET NULL"), index=True)
    reason: Mapped[str]
    revoked_at: Mapped[datetime]


class ExpiryReminder(Base):
    """The latest term of a venue for which its owners were reminded."""

    __tablename__ = "expiry_reminder"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), primary_key=True)
    verified_until: Mapped[date]
