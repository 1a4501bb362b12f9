from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Entity


class ReportReason(StrEnum):
    MISLEADING_CLAIMS = "misleading_claims"
    CLOSED = "closed"
    WRONG_DETAILS = "wrong_details"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"
    # Raised by the server only.
    IDENTITY_CHANGED = "identity_changed"


class ReportAction(StrEnum):
    DISMISS = "dismiss"
    HIDE = "hide"
    REVOKE = "revoke"


class VenueReport(Entity):
    __tablename__ = "venue_report"
    __table_args__ = (Index(None, "created_at", "id", postgresql_where=text("resolved_at IS NULL")),)

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), index=True)
    # NULL for a signed-out reporter, a deleted account and an automatic report.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id", ondelete="SET NULL"), index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(default="")
    # What a reviewer last saw, when `reason` is IDENTITY_CHANGED.
    previous_name: Mapped[str | None]
    previous_postcode: Mapped[str | None]
    created_at: Mapped[datetime]

    action: Mapped[ReportAction | None]
    action_reason: Mapped[str | None]
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id", ondelete="SET NULL"), index=True)
    resolved_at: Mapped[datetime | None]
