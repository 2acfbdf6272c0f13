"""Create the tables for morning alerts, and give each enabled alert a due time."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("saved_beach", sa.Column("alert_due_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index("ix_saved_beach_alert_due_at", "saved_beach", ["alert_due_at"])
    # The job moves an alert that is due outside its morning to its next alert time.
    op.execute("UPDATE saved_beach SET alert_due_at = now() WHERE alert_enabled")

    op.create_table(
        "push_token",
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.String(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["session_id"], ["member_session.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token"),
        sa.UniqueConstraint("session_id"),
    )
    op.create_index("ix_push_token_member_id", "push_token", ["member_id"])

    op.create_table(
        "alert_claim",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("beach_id", sa.String(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("member_id", "beach_id", "local_date"),
    )
    op.create_index("ix_alert_claim_expires_at", "alert_claim", ["expires_at"])
    op.create_index(
        "ix_alert_claim_sending",
        "alert_claim",
        ["claimed_at"],
        postgresql_where=sa.text("status = 'sending'"),
    )

    op.create_table(
        "alert_send",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("beach_id", sa.String(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["member.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("member_id", "beach_id", "local_date"),
    )
    op.create_index("ix_alert_send_expires_at", "alert_send", ["expires_at"])


def downgrade() -> None:
    op.drop_table("alert_send")
    op.drop_table("alert_claim")
    op.drop_table("push_token")
    op.drop_column("saved_beach", "alert_due_at")
