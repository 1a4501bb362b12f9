"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

import fernfork.core.column_types

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "app_user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("home_postcode", sa.Text(), nullable=True),
        sa.Column("is_reviewer", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_user")),
        sa.UniqueConstraint("email", name=op.f("uq_app_user_email")),
    )
    op.create_table(
        "meta_deletion",
        sa.Column("confirmation_code", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("confirmation_code", name=op.f("pk_meta_deletion")),
    )
    op.create_index(op.f("ix_meta_deletion_completed_at"), "meta_deletion", ["completed_at"], unique=False)
    op.create_table(
        "outcode",
        sa.Column("label", sa.String(length=4, collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("label", name=op.f("pk_outcode")),
    )
    op.create_table(
        "pending_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_mail")),
    )
    op.create_index(op.f("ix_pending_mail_recipient"), "pending_mail", ["recipient"], unique=False)
    op.create_index(op.f("ix_pending_mail_retry_at"), "pending_mail", ["retry_at"], unique=False)
    op.create_table(
        "postcode",
        sa.Column("label", sa.String(length=8, collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("label", name=op.f("pk_postcode")),
    )
    op.create_table(
        "rate_limit_hit",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hit")),
    )
    op.create_index(op.f("ix_rate_limit_hit_expires_at"), "rate_limit_hit", ["expires_at"], unique=False)
    op.create_index(op.f("ix_rate_limit_hit_key_expires_at"), "rate_limit_hit", ["key", "expires_at"], unique=False)
    op.create_table(
        "sign_in_attempt",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("authorization_query", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("wrong_guess_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_attempt")),
    )
    op.create_index(op.f("ix_sign_in_attempt_email"), "sign_in_attempt", ["email"], unique=False)
    op.create_index(op.f("ix_sign_in_attempt_expires_at"), "sign_in_attempt", ["expires_at"], unique=False)
    op.create_table(
        "article",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "sourcing",
                "waste",
                "energy",
                "packaging",
                "plant_based",
                "allergens",
                "green_claims",
                name="articletopic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("reading_minutes", sa.Integer(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["app_user.id"], name=op.f("fk_article_author_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_article")),
        sa.UniqueConstraint("slug", name=op.f("uq_article_slug")),
    )
    op.create_index(op.f("ix_article_author_id"), "article", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_article_search_vector"), "article", ["search_vector"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "authorization_code",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_authorization_code_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_authorization_code")),
    )
    op.create_index(op.f("ix_authorization_code_expires_at"), "authorization_code", ["expires_at"], unique=False)
    op.create_index(op.f("ix_authorization_code_user_id"), "authorization_code", ["user_id"], unique=False)
    op.create_table(
        "photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("venue", "profile", "evidence", name="photopurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("blurhash", sa.Text(), nullable=False),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["app_user.id"], name=op.f("fk_photo_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo")),
    )
    op.create_index(
        op.f("ix_photo_created_at"), "photo", ["created_at"], unique=False, postgresql_where=sa.text("NOT is_attached")
    )
    op.create_index(op.f("ix_photo_uploader_id"), "photo", ["uploader_id"], unique=False)
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_user_session_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_session")),
    )
    op.create_index(op.f("ix_user_session_last_used_at"), "user_session", ["last_used_at"], unique=False)
    op.create_index(op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "venue",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("restaurant", "cafe", "bar", "takeaway", "other", name="venuetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("features", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("feature_note", sa.Text(), nullable=True),
        sa.Column("address_line", sa.Text(), nullable=True),
        sa.Column("postcode", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "unit_vector",
            fernfork.core.column_types.Cube(),
            sa.Computed(
                "CASE WHEN lat IS NOT NULL THEN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("opening_boundaries", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("cover_blurhash", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("draft", "published", "hidden", name="venuestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reviewer_hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_hidden_reason", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_available",
            sa.Boolean(),
            sa.Computed("status = 'published' AND reviewer_hidden_at IS NULL AND deleted_at IS NULL", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "stored_verification_state",
            sa.Enum(
                "none",
                "submitted",
                "under_review",
                "verified",
                "rejected",
                "expired",
                name="verificationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("verified_until", sa.Date(), nullable=True),
        sa.Column("rating", sa.Double(), nullable=True),
        sa.Column("category_scores", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("status <> 'published' OR lat IS NOT NULL", name=op.f("ck_venue_published_has_position")),
        sa.ForeignKeyConstraint(
            ["cover_photo_id"], ["photo.id"], name=op.f("fk_venue_cover_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue")),
    )
    op.create_index(op.f("ix_venue_cover_photo_id"), "venue", ["cover_photo_id"], unique=False)
    op.create_index(
        "ix_venue_position",
        "venue",
        ["unit_vector"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("is_available"),
    )
    op.create_index(
        op.f("ix_venue_reviewer_hidden_at"),
        "venue",
        ["reviewer_hidden_at"],
        unique=False,
        postgresql_where=sa.text("reviewer_hidden_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_venue_search_name"),
        "venue",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_venue_verified_position",
        "venue",
        ["unit_vector"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("is_available AND verified_until IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_venue_verified_until"),
        "venue",
        ["verified_until"],
        unique=False,
        postgresql_where=sa.text("verified_until IS NOT NULL"),
    )
    op.create_table(
        "expiry_reminder",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("verified_until", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venue.id"], name=op.f("fk_expiry_reminder_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("venue_id", name=op.f("pk_expiry_reminder")),
    )
    op.create_table(
        "favourite",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_favourite_user_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_favourite_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "venue_id", name=op.f("pk_favourite")),
    )
    op.create_index(op.f("ix_favourite_venue_id"), "favourite", ["venue_id"], unique=False)
    op.create_table(
        "menu",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_menu_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu")),
    )
    op.create_index(op.f("ix_menu_venue_id"), "menu", ["venue_id"], unique=False)
    op.create_table(
        "social_link",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("meta", "instagram", "tiktok", "x", "other", name="socialplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("url", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_social_link_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("venue_id", "platform", name=op.f("pk_social_link")),
    )
    op.create_table(
        "stamp_card",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("collecting", "reward_ready", "redeemed", name="stampcardstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("stamps", sa.Integer(), nullable=False),
        sa.Column("stamps_required", sa.Integer(), nullable=False),
        sa.Column("reward_text", sa.Text(), nullable=False),
        sa.Column("reward_code", sa.Text(), nullable=True),
        sa.Column("last_stamped_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("redemption_request_id", sa.Text(), nullable=True),
        sa.CheckConstraint("stamps BETWEEN 0 AND stamps_required", name=op.f("ck_stamp_card_stamps_in_range")),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_stamp_card_user_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_stamp_card_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stamp_card")),
        sa.UniqueConstraint("reward_code", name=op.f("uq_stamp_card_reward_code")),
    )
    op.create_index(
        op.f("ix_stamp_card_user_id_venue_id_last_stamped_at"),
        "stamp_card",
        ["user_id", "venue_id", "last_stamped_at"],
        unique=False,
    )
    op.create_index(op.f("ix_stamp_card_venue_id_state"), "stamp_card", ["venue_id", "state"], unique=False)
    op.create_index(
        "uq_stamp_card_collecting",
        "stamp_card",
        ["user_id", "venue_id"],
        unique=True,
        postgresql_where=sa.text("state = 'collecting'"),
    )
    op.create_table(
        "stamp_card_template",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("stamps_required", sa.Integer(), nullable=False),
        sa.Column("reward_text", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venue.id"], name=op.f("fk_stamp_card_template_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("venue_id", name=op.f("pk_stamp_card_template")),
    )
    op.create_table(
        "venue_code",
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_venue_code_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("nonce", name=op.f("pk_venue_code")),
    )
    op.create_index(op.f("ix_venue_code_expires_at"), "venue_code", ["expires_at"], unique=False)
    op.create_index(op.f("ix_venue_code_venue_id_expires_at"), "venue_code", ["venue_id", "expires_at"], unique=False)
    op.create_table(
        "venue_member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("owner", "staff", name="memberrole", native_enum=False, length=40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_venue_member_user_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_venue_member_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_member")),
    )
    op.create_index(op.f("ix_venue_member_user_id"), "venue_member", ["user_id"], unique=False)
    op.create_index(op.f("ix_venue_member_venue_id_user_id"), "venue_member", ["venue_id", "user_id"], unique=True)
    op.create_table(
        "venue_photo",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["photo_id"], ["photo.id"], name=op.f("fk_venue_photo_photo_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_venue_photo_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("photo_id", name=op.f("pk_venue_photo")),
    )
    op.create_index(op.f("ix_venue_photo_venue_id"), "venue_photo", ["venue_id"], unique=False)
    op.create_table(
        "venue_report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "misleading_claims",
                "closed",
                "wrong_details",
                "inappropriate",
                "other",
                "identity_changed",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("previous_name", sa.Text(), nullable=True),
        sa.Column("previous_postcode", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "action",
            sa.Enum("dismiss", "hide", "revoke", name="reportaction", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("action_reason", sa.Text(), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["app_user.id"], name=op.f("fk_venue_report_reporter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["app_user.id"], name=op.f("fk_venue_report_reviewer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_venue_report_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_report")),
    )
    op.create_index(
        op.f("ix_venue_report_created_at_id"),
        "venue_report",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_venue_report_reporter_id"), "venue_report", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_venue_report_reviewer_id"), "venue_report", ["reviewer_id"], unique=False)
    op.create_index(op.f("ix_venue_report_venue_id"), "venue_report", ["venue_id"], unique=False)
    op.create_table(
        "verification_application",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("notes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("draft_version", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "decision",
            sa.Enum("pending", "approved", "rejected", name="applicationdecision", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("scores", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("rating", sa.Double(), nullable=True),
        sa.Column("verified_until", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "(submitted_at IS NULL) = (decision IS NULL)",
            name=op.f("ck_verification_application_submitted_has_decision"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["app_user.id"], name=op.f("fk_verification_application_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["app_user.id"], name=op.f("fk_verification_application_reviewer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venue.id"], name=op.f("fk_verification_application_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_application")),
    )
    op.create_index(
        op.f("ix_verification_application_author_id"), "verification_application", ["author_id"], unique=False
    )
    op.create_index(
        "ix_verification_application_open",
        "verification_application",
        ["venue_id"],
        unique=True,
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.create_index(
        op.f("ix_verification_application_reviewer_id"), "verification_application", ["reviewer_id"], unique=False
    )
    op.create_index(
        op.f("ix_verification_application_submitted_at_id"),
        "verification_application",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("decision = 'pending'"),
    )
    op.create_index(
        op.f("ix_verification_application_venue_id_submitted_at"),
        "verification_application",
        ["venue_id", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "verification_revocation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["app_user.id"], name=op.f("fk_verification_revocation_reviewer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venue.id"], name=op.f("fk_verification_revocation_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_revocation")),
    )
    op.create_index(
        op.f("ix_verification_revocation_reviewer_id"), "verification_revocation", ["reviewer_id"], unique=False
    )
    op.create_index(op.f("ix_verification_revocation_venue_id"), "verification_revocation", ["venue_id"], unique=False)
    op.create_table(
        "dish",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("menu_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("price_pence", sa.Integer(), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("allergens", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["menu_id"], ["menu.id"], name=op.f("fk_dish_menu_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dish")),
    )
    op.create_index(op.f("ix_dish_menu_id"), "dish", ["menu_id"], unique=False)
    op.create_table(
        "evidence_photo",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "sourcing",
                "waste",
                "energy",
                "packaging",
                "plant_based",
                name="sustainabilitycategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["verification_application.id"],
            name=op.f("fk_evidence_photo_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photo.id"], name=op.f("fk_evidence_photo_photo_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("photo_id", name=op.f("pk_evidence_photo")),
    )
    op.create_index(op.f("ix_evidence_photo_application_id"), "evidence_photo", ["application_id"], unique=False)
    op.create_table(
        "meta_connection",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("meta", "instagram", "tiktok", "x", "other", name="socialplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("page_id", sa.Text(), nullable=False),
        sa.Column("page_name", sa.Text(), nullable=False),
        sa.Column(
            "sync_state",
            sa.Enum("ok", "failed", "pending", name="syncstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("sync_requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_message", sa.Text(), nullable=True),
        sa.Column("needs_reconnect", sa.Boolean(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("imported_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("changed_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("skip_reasons", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["venue_id", "platform"],
            ["social_link.venue_id", "social_link.platform"],
            name=op.f("fk_meta_connection_venue_id_platform"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("venue_id", name=op.f("pk_meta_connection")),
    )
    op.create_index(
        op.f("ix_meta_connection_sync_requested_at"), "meta_connection", ["sync_requested_at"], unique=False
    )
    op.create_table(
        "meta_login",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("app_redirect_uri", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state_hash", sa.Text(), nullable=True),
        sa.Column("connect_code_hash", sa.Text(), nullable=True),
        sa.Column("meta_user_id", sa.Text(), nullable=True),
        sa.Column("encrypted_accounts", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["venue_member.id"], name=op.f("fk_meta_login_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meta_login")),
        sa.UniqueConstraint("member_id", name=op.f("uq_meta_login_member_id")),
        sa.UniqueConstraint("state_hash", name=op.f("uq_meta_login_state_hash")),
    )
    op.create_index(op.f("ix_meta_login_expires_at"), "meta_login", ["expires_at"], unique=False)
    op.create_index(op.f("ix_meta_login_meta_user_id"), "meta_login", ["meta_user_id"], unique=False)
    op.create_table(
        "stamp_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=False),
        sa.Column(
            "issued_by", sa.Enum("qr", "manual", name="stampsource", native_enum=False, length=40), nullable=False
        ),
        sa.Column("is_return_visit", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["card_id"], ["stamp_card.id"], name=op.f("fk_stamp_event_card_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_stamp_event_user_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_stamp_event_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stamp_event")),
    )
    op.create_index(op.f("ix_stamp_event_card_id"), "stamp_event", ["card_id"], unique=False)
    op.create_index(op.f("ix_stamp_event_user_id_request_id"), "stamp_event", ["user_id", "request_id"], unique=True)
    op.create_index(op.f("ix_stamp_event_venue_id_created_at"), "stamp_event", ["venue_id", "created_at"], unique=False)
    op.create_table(
        "venue_invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("owner", "staff", name="memberrole", native_enum=False, length=40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["venue_member.id"], name=op.f("fk_venue_invite_inviter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venue.id"], name=op.f("fk_venue_invite_venue_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_invite")),
        sa.UniqueConstraint("code", name=op.f("uq_venue_invite_code")),
    )
    op.create_index(op.f("ix_venue_invite_expires_at"), "venue_invite", ["expires_at"], unique=False)
    op.create_index(op.f("ix_venue_invite_inviter_id"), "venue_invite", ["inviter_id"], unique=False)
    op.create_index(op.f("ix_venue_invite_venue_id"), "venue_invite", ["venue_id"], unique=False)
    op.create_table(
        "meta_grant",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("meta_user_id", sa.Text(), nullable=False),
        sa.Column("encrypted_page_token", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["venue_member.id"], name=op.f("fk_meta_grant_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["meta_connection.venue_id"], name=op.f("fk_meta_grant_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("venue_id", name=op.f("pk_meta_grant")),
    )
    op.create_index(op.f("ix_meta_grant_member_id"), "meta_grant", ["member_id"], unique=False)
    op.create_index(op.f("ix_meta_grant_meta_user_id"), "meta_grant", ["meta_user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_meta_grant_meta_user_id"), table_name="meta_grant")
    op.drop_index(op.f("ix_meta_grant_member_id"), table_name="meta_grant")
    op.drop_table("meta_grant")
    op.drop_index(op.f("ix_venue_invite_venue_id"), table_name="venue_invite")
    op.drop_index(op.f("ix_venue_invite_inviter_id"), table_name="venue_invite")
    op.drop_index(op.f("ix_venue_invite_expires_at"), table_name="venue_invite")
    op.drop_table("venue_invite")
    op.drop_index(op.f("ix_stamp_event_venue_id_created_at"), table_name="stamp_event")
    op.drop_index(op.f("ix_stamp_event_user_id_request_id"), table_name="stamp_event")
    op.drop_index(op.f("ix_stamp_event_card_id"), table_name="stamp_event")
    op.drop_table("stamp_event")
    op.drop_index(op.f("ix_meta_login_meta_user_id"), table_name="meta_login")
    op.drop_index(op.f("ix_meta_login_expires_at"), table_name="meta_login")
    op.drop_table("meta_login")
    op.drop_index(op.f("ix_meta_connection_sync_requested_at"), table_name="meta_connection")
    op.drop_table("meta_connection")
    op.drop_index(op.f("ix_evidence_photo_application_id"), table_name="evidence_photo")
    op.drop_table("evidence_photo")
    op.drop_index(op.f("ix_dish_menu_id"), table_name="dish")
    op.drop_table("dish")
    op.drop_index(op.f("ix_verification_revocation_venue_id"), table_name="verification_revocation")
    op.drop_index(op.f("ix_verification_revocation_reviewer_id"), table_name="verification_revocation")
    op.drop_table("verification_revocation")
    op.drop_index(op.f("ix_verification_application_venue_id_submitted_at"), table_name="verification_application")
    op.drop_index(
        op.f("ix_verification_application_submitted_at_id"),
        table_name="verification_application",
        postgresql_where=sa.text("decision = 'pending'"),
    )
    op.drop_index(op.f("ix_verification_application_reviewer_id"), table_name="verification_application")
    op.drop_index(
        "ix_verification_application_open",
        table_name="verification_application",
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.drop_index(op.f("ix_verification_application_author_id"), table_name="verification_application")
    op.drop_table("verification_application")
    op.drop_index(op.f("ix_venue_report_venue_id"), table_name="venue_report")
    op.drop_index(op.f("ix_venue_report_reviewer_id"), table_name="venue_report")
    op.drop_index(op.f("ix_venue_report_reporter_id"), table_name="venue_report")
    op.drop_index(
        op.f("ix_venue_report_created_at_id"),
        table_name="venue_report",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_table("venue_report")
    op.drop_index(op.f("ix_venue_photo_venue_id"), table_name="venue_photo")
    op.drop_table("venue_photo")
    op.drop_index(op.f("ix_venue_member_venue_id_user_id"), table_name="venue_member")
    op.drop_index(op.f("ix_venue_member_user_id"), table_name="venue_member")
    op.drop_table("venue_member")
    op.drop_index(op.f("ix_venue_code_venue_id_expires_at"), table_name="venue_code")
    op.drop_index(op.f("ix_venue_code_expires_at"), table_name="venue_code")
    op.drop_table("venue_code")
    op.drop_table("stamp_card_template")
    op.drop_index("uq_stamp_card_collecting", table_name="stamp_card", postgresql_where=sa.text("state = 'collecting'"))
    op.drop_index(op.f("ix_stamp_card_venue_id_state"), table_name="stamp_card")
    op.drop_index(op.f("ix_stamp_card_user_id_venue_id_last_stamped_at"), table_name="stamp_card")
    op.drop_table("stamp_card")
    op.drop_table("social_link")
    op.drop_index(op.f("ix_menu_venue_id"), table_name="menu")
    op.drop_table("menu")
    op.drop_index(op.f("ix_favourite_venue_id"), table_name="favourite")
    op.drop_table("favourite")
    op.drop_table("expiry_reminder")
    op.drop_index(
        op.f("ix_venue_verified_until"), table_name="venue", postgresql_where=sa.text("verified_until IS NOT NULL")
    )
    op.drop_index(
        "ix_venue_verified_position",
        table_name="venue",
        postgresql_using="gist",
        postgresql_where=sa.text("is_available AND verified_until IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_venue_search_name"),
        table_name="venue",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(
        op.f("ix_venue_reviewer_hidden_at"),
        table_name="venue",
        postgresql_where=sa.text("reviewer_hidden_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_venue_position", table_name="venue", postgresql_using="gist", postgresql_where=sa.text("is_available")
    )
    op.drop_index(op.f("ix_venue_cover_photo_id"), table_name="venue")
    op.drop_table("venue")
    op.drop_index(op.f("ix_user_session_user_id"), table_name="user_session")
    op.drop_index(op.f("ix_user_session_last_used_at"), table_name="user_session")
    op.drop_table("user_session")
    op.drop_index(op.f("ix_photo_uploader_id"), table_name="photo")
    op.drop_index(op.f("ix_photo_created_at"), table_name="photo", postgresql_where=sa.text("NOT is_attached"))
    op.drop_table("photo")
    op.drop_index(op.f("ix_authorization_code_user_id"), table_name="authorization_code")
    op.drop_index(op.f("ix_authorization_code_expires_at"), table_name="authorization_code")
    op.drop_table("authorization_code")
    op.drop_index(op.f("ix_article_search_vector"), table_name="article", postgresql_using="gin")
    op.drop_index(op.f("ix_article_author_id"), table_name="article")
    op.drop_table("article")
    op.drop_index(op.f("ix_sign_in_attempt_expires_at"), table_name="sign_in_attempt")
    op.drop_index(op.f("ix_sign_in_attempt_email"), table_name="sign_in_attempt")
    op.drop_table("sign_in_attempt")
    op.drop_index(op.f("ix_rate_limit_hit_key_expires_at"), table_name="rate_limit_hit")
    op.drop_index(op.f("ix_rate_limit_hit_expires_at"), table_name="rate_limit_hit")
    op.drop_table("rate_limit_hit")
    op.drop_table("postcode")
    op.drop_index(op.f("ix_pending_mail_retry_at"), table_name="pending_mail")
    op.drop_index(op.f("ix_pending_mail_recipient"), table_name="pending_mail")
    op.drop_table("pending_mail")
    op.drop_table("outcode")
    op.drop_index(op.f("ix_meta_deletion_completed_at"), table_name="meta_deletion")
    op.drop_table("meta_deletion")
    op.drop_table("app_user")
