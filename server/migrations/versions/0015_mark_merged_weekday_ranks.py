"""Tell a weekday ranking that a merge moved to an entry from the entry's own."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column(
        "members",
        sa.Column("has_merged_weekday_rank", sa.Boolean(), server_default="false", nullable=False),
    )
    op.execute("UPDATE members SET has_merged_weekday_rank = true WHERE merged_user_id IS NOT NULL")


def downgrade() -> None:
    op.drop_column("members", "has_merged_weekday_rank")
