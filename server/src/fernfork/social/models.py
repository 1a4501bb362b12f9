from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fernfork.core.database import Base, Entity


class SocialPlatform(StrEnum):
    META = "meta"
    INSTAGRAM = "instagram"
    TIKTOK = "tiktok"
    X = "x"
    OTHER = "other"


class SyncState(StrEnum):
    OK = "ok"
    FAILED = "failed"
    PENDING = "pending"


class SocialLink(Base):
    __tablename__ = "social_link"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), primary_key=True)
    platform: Mapped[SocialPlatform] = mapped_column(primary_key=True)
    url: Mapped[str]


class MetaGrant(Base):
    """One member's permission to read the connected Page. It ends with their membership."""

    __tablename__ = "meta_grant"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("meta_connection.venue_id", ondelete="CASCADE"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("venue_member.id", ondelete="CASCADE"), index=True)
    meta_user_id: Mapped[str] = mapped_column(index=True)
    # NULL after Meta's deauthorize callback. The row stays, so that a data-deletion callback can still find the Page.
    encrypted_page_token: Mapped[bytes | None]


class MetaConnection(Base):
    """The Page behind a venue's Facebook link, and the result of its latest sync."""

    __tablename__ = "meta_connection"
    __table_args__ = (
        ForeignKeyConstraint(
            ["venue_id", "platform"], ["social_link.venue_id", "social_link.platform"], ondelete="CASCADE"
        ),
    )

    venue_id: Mapped[UUID] = mapped_column(primary_key=True)
    platform: Mapped[SocialPlatform] = mapped_column(default=SocialPlatform.META)
    page_id: Mapped[str]
    page_name: Mapped[str]

    sync_state: Mapped[SyncState]
    sync_requested_at: Mapped[datetime] = mapped_column(index=True)
    failure_message: Mapped[str | None]
    needs_reconnect: Mapped[bool] = mapped_column(default=False)

    last_sync_at: Mapped[datetime | None]
    # The latest valid Page value of each field, or NULL before the first successful sync.
    imported_values: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    changed_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    skip_reasons: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)

    link: Mapped[SocialLink] = relationship(lazy="raise")
    grant: Mapped[MetaGrant | None] = relationship(lazy="raise", cascade="all, delete-orphan", passive_deletes=True)

    @property
    def encrypted_page_token(self) -> bytes | None:
        return self.grant.encrypted_page_token if self.grant else None


class MetaLogin(Entity):
    """A Facebook login in progress. It has a state until Meta calls back, and then a connect code and the Pages."""

    __tablename__ = "meta_login"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("venue_member.id", ondelete="CASCADE"), unique=True)
    app_redirect_uri: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    state_hash: Mapped[str | None] = mapped_column(unique=True)
    connect_code_hash: Mapped[str | None]
    meta_user_id: Mapped[str | None] = mapped_column(index=True)
    encrypted_accounts: Mapped[bytes | None]


class MetaDeletion(Base):
    """A completed data-deletion request, kept without the user's ID for its status page."""

    __tablename__ = "meta_deletion"

    confirmation_code: Mapped[str] = mapped_column(primary_key=True)
    completed_at: Mapped[datetime] = mapped_column(index=True)
