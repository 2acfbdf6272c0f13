"""Create the provider cache and the daily call counts."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "provider_cache_entry",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("value_json", sa.Text, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "provider_call_count",
        sa.Column("day", sa.Date, primary_key=True),
        sa.Column("provider", sa.Text, primary_key=True),
        sa.Column("scope", sa.Text, primary_key=True),
        sa.Column("call_count", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("provider_call_count")
    op.drop_table("provider_cache_entry")
