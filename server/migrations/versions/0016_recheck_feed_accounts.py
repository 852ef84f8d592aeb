"""Store a refresh token with each feed, so that an account without a session is rechecked."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("feeds", sa.Column("refresh_token", sa.Text()))
    op.add_column("feeds", sa.Column("recheck_at", sa.DateTime(timezone=True)))
    op.create_index("ix_feeds_recheck_at", "feeds", ["recheck_at"])
    op.execute("""
        UPDATE feeds SET (refresh_token, recheck_at) = (
            SELECT refresh_token, recheck_at FROM login_sessions
            WHERE user_id = feeds.user_id AND refresh_token IS NOT NULL
            ORDER BY expires_at DESC LIMIT 1
        )
    """)


def downgrade() -> None:
    op.drop_column("feeds", "recheck_at")
    op.drop_column("feeds", "refresh_token")
