from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, Double, ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from fernfork.core.column_types import Cube
from fernfork.core.database import Base, Entity
from fernfork.core.search_text import normalize_search_text
from fernfork.venues.enums import MemberRole, VenueStatus, VenueType, VerificationState
from fernfork.venues.opening_hours import OpeningInterval, compute_opening_boundaries

UNIT_VECTOR_SQL = (
    "CASE WHEN lat IS NOT NULL THEN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]) END"
)
IS_AVAILABLE_SQL = "status = 'published' AND reviewer_hidden_at IS NULL AND deleted_at IS NULL"


class Venue(Entity):
    __tablename__ = "venue"
    __table_args__ = (
        CheckConstraint("status <> 'published' OR lat IS NOT NULL", name="published_has_position"),
        Index("ix_venue_position", "unit_vector", postgresql_using="gist", postgresql_where=text("is_available")),
        Index(
            "ix_venue_verified_position",
            "unit_vector",
            postgresql_using="gist",
            postgresql_where=text("is_available AND verified_until IS NOT NULL"),
        ),
        Index(None, "search_name", postgresql_using="gin", postgresql_ops={"search_name": "gin_trgm_ops"}),
        Index(None, "verified_until", postgresql_where=text("verified_until IS NOT NULL")),
        Index(None, "reviewer_hidden_at", postgresql_where=text("reviewer_hidden_at IS NOT NULL")),
    )

    name: Mapped[str]
    search_name: Mapped[str]
    type: Mapped[VenueType] = mapped_column(default=VenueType.RESTAURANT)
    description: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    website: Mapped[str | None]
    features: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    feature_note: Mapped[str | None]

    address_line: Mapped[str | None]
    postcode: Mapped[str | None]
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    # The position on the unit sphere. Chord length rises with haversine distance, so a GiST index gives that order.
    unit_vector: Mapped[object | None] = mapped_column(
        Cube, Computed(UNIT_VECTOR_SQL, persisted=True), deferred=True, deferred_raiseload=True
    )

    hours: Mapped[list[dict[str, int | str]]] = mapped_column(JSONB, default=list)
    opening_boundaries: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)

    # A copy of the first venue_photo row, so that a list of venues needs no join.
    cover_photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photo.id", ondelete="SET NULL"), index=True)
    cover_blurhash: Mapped[str | None]

    status: Mapped[VenueStatus] = mapped_column(default=VenueStatus.DRAFT)
    reviewer_hidden_at: Mapped[datetime | None]
    reviewer_hidden_reason: Mapped[str | None]
    # A deleted venue keeps its ID and name for the favourites and stamp cards that refer to it.
    deleted_at: Mapped[datetime | None]
    is_available: Mapped[bool] = mapped_column(Computed(IS_AVAILABLE_SQL, persisted=True))

    # These outlast the verification, so read them through fernfork.venues.badge.
    stored_verification_state: Mapped[VerificationState] = mapped_column(default=VerificationState.NONE)
    verified_until: Mapped[date | None]
    rating: Mapped[float | None] = mapped_column(Double)
    category_scores: Mapped[dict[str, int] | None] = mapped_column(JSONB(none_as_null=True))

    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    @validates("name")
    def derive_search_name(self, _key: str, name: str) -> str:
        self.search_name = normalize_search_text(name)
        return name

    @validates("hours")
    def derive_opening_boundaries(self, _key: str, hours: list[dict[str, int | str]]) -> list[dict[str, int | str]]:
        self.opening_boundaries = compute_opening_boundaries([OpeningInterval.model_validate(item) for item in hours])
        return hours


class VenuePhoto(Base):
    __tablename__ = "venue_photo"

    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photo.id", ondelete="CASCADE"), primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), index=True)
    sort_order: Mapped[int]


class VenueMember(Entity):
    __tablename__ = "venue_member"
    __table_args__ = (Index(None, "venue_id", "user_id", unique=True),)

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id", ondelete="CASCADE"), index=True)
    role: Mapped[MemberRole]
    created_at: Mapped[datetime]


class VenueInvite(Entity):
    __tablename__ = "venue_invite"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venue.id", ondelete="CASCADE"), index=True)
    # The cascade revokes a member's invites when the membership ends.
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("venue_member.id", ondelete="CASCADE"), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    role: Mapped[MemberRole]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    accepted_at: Mapped[datetime | None]
