"""Create the tables for accounts, synced preferences and visibility reports."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("first_name", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", "key_hash"),
    )
    op.create_table(
        "sign_in_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_sign_in_request_email"), "sign_in_request", ["email"], unique=False)
    op.create_table(
        "device_write",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("document", sa.String(), nullable=False),
        sa.Column("device_id", sa.String(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("written_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("member_id", "document", "device_id"),
    )
    op.create_table(
        "hidden_author",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["member.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("member_id", "author_id"),
    )
    op.create_index(op.f("ix_hidden_author_author_id"), "hidden_author", ["author_id"], unique=False)
    op.create_table(
        "member_limits",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("max_wave_ft", sa.Float(), nullable=False),
        sa.Column("max_wind_mph", sa.Float(), nullable=False),
        sa.Column("max_gust_mph", sa.Float(), nullable=False),
        sa.Column("avoid_onshore", sa.Boolean(), nullable=False),
        sa.Column("avoid_offshore", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("member_id"),
    )
    op.create_table(
        "member_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_member_session_expires_at"), "member_session", ["expires_at"], unique=False)
    op.create_index(op.f("ix_member_session_member_id"), "member_session", ["member_id"], unique=False)
    op.create_table(
        "member_unit_settings",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("temperature_unit", sa.String(), nullable=False),
        sa.Column("length_unit", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("member_id"),
    )
    op.create_table(
        "saved_beach",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("beach_id", sa.String(), nullable=False),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.Column("alert_enabled", sa.Boolean(), nullable=False),
        sa.Column("alert_local_time", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("member_id", "beach_id"),
    )
    op.create_table(
        "visibility_report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("beach_id", sa.String(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("visibility_ft", sa.Float(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_visibility_report_beach_id"), "visibility_report", ["beach_id"], unique=False)
    op.create_index(op.f("ix_visibility_report_member_id"), "visibility_report", ["member_id"], unique=False)
    op.create_table(
        "visibility_flag",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["report_id"], ["visibility_report.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("report_id", "member_id"),
    )
    op.create_index(op.f("ix_visibility_flag_member_id"), "visibility_flag", ["member_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_visibility_flag_member_id"), table_name="visibility_flag")
    op.drop_table("visibility_flag")
    op.drop_index(op.f("ix_visibility_report_member_id"), table_name="visibility_report")
    op.drop_index(op.f("ix_visibility_report_beach_id"), table_name="visibility_report")
    op.drop_table("visibility_report")
    op.drop_table("saved_beach")
    op.drop_table("member_unit_settings")
    op.drop_index(op.f("ix_member_session_member_id"), table_name="member_session")
    op.drop_index(op.f("ix_member_session_expires_at"), table_name="member_session")
    op.drop_table("member_session")
    op.drop_table("member_limits")
    op.drop_index(op.f("ix_hidden_author_author_id"), table_name="hidden_author")
    op.drop_table("hidden_author")
    op.drop_table("device_write")
    op.drop_index(op.f("ix_sign_in_request_email"), table_name="sign_in_request")
    op.drop_table("sign_in_request")
    op.drop_table("rate_limit_counter")
    op.drop_table("member")
