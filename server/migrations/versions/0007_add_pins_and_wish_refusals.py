"""Add pins and progress to auto-fill runs, and keep why a wish was not granted.

A run is a preview that expires after a day, and its stored form changes, so the runs are deleted.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"

RUNS = "autofill_runs"


def upgrade() -> None:
    op.execute("DELETE FROM autofill_runs")
    op.alter_column(RUNS, "solved_month_count", new_column_name="progress_percent", nullable=True)
    op.alter_column(RUNS, "enqueue_count", new_column_name="start_count")
    op.alter_column(RUNS, "fills_past_days", nullable=True)
    op.add_column(RUNS, sa.Column("pins", JSONB(), nullable=False))
    op.add_column(RUNS, sa.Column("created_at", sa.DateTime(timezone=True), nullable=False))
    op.add_column(RUNS, sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=False))
    op.create_foreign_key(
        op.f("fk_autofill_runs_member_id"),
        RUNS,
        "members",
        ["member_id"],
        ["id"],
        ondelete="CASCADE",
    )
    op.create_index(op.f("ix_autofill_runs_member_id"), RUNS, ["member_id"])
    op.create_table(
        "wish_refusals",
        sa.Column("time_off_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["time_off_id"],
            ["time_off.id"],
            name=op.f("fk_wish_refusals_time_off_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("time_off_id", "date", name=op.f("pk_wish_refusals")),
    )


def downgrade() -> None:
    op.drop_table("wish_refusals")
    op.execute("DELETE FROM autofill_runs")
    for column_name in ("member_id", "created_at", "pins"):
        op.drop_column(RUNS, column_name)
    op.alter_column(RUNS, "fills_past_days", nullable=False)
    op.alter_column(RUNS, "start_count", new_column_name="enqueue_count")
    op.alter_column(RUNS, "progress_percent", new_column_name="solved_month_count", nullable=False)
