"""Store refresh tokens with login sessions, and count recent SMTP connections."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("sign_in_codes", sa.Column("refresh_token", sa.Text()))
    op.add_column("login_sessions", sa.Column("refresh_token", sa.Text()))
    op.add_column("login_sessions", sa.Column("recheck_at", sa.DateTime(timezone=True)))
    op.create_index("ix_login_sessions_recheck_at", "login_sessions", ["recheck_at"])
    # Existing sessions have no refresh token, so their accounts can never be rechecked.
    op.execute(
        "UPDATE login_sessions SET expires_at = least(expires_at, now() + interval '7 days')"
    )
    op.create_table(
        "mail_attempts",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("job_name", sa.String(32), nullable=False),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_mail_attempts"),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name="fk_mail_attempts_group_id", ondelete="CASCADE"
        ),
    )
    op.create_index("ix_mail_attempts_group_id", "mail_attempts", ["group_id"])


def downgrade() -> None:
    op.drop_table("mail_attempts")
    op.drop_column("login_sessions", "recheck_at")
    op.drop_column("login_sessions", "refresh_token")
    op.drop_column("sign_in_codes", "refresh_token")
