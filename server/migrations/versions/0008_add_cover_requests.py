"""Let a request name a block's dates or ask for cover, and record unseen changes to calls."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

DATES = "ARRAY(SELECT {0}start_date + generate_series(0, {0}end_date - {0}start_date))"
RANGE_COLUMNS = ("start_date", "end_date", "return_start_date", "return_end_date")
DATE_LIST_COLUMNS = ("dates", "return_dates")
COVER_TIME_COLUMNS = ("cover_starts_at", "cover_ends_at")


def upgrade() -> None:
    _upgrade_swap_requests()
    _supersede_overwritten_swaps()
    _create_unseen_call_changes()


def _upgrade_swap_requests() -> None:
    for name in DATE_LIST_COLUMNS:
        op.add_column("swap_requests", sa.Column(name, sa.ARRAY(sa.Date())))
    op.execute(
        f"UPDATE swap_requests SET dates = {DATES.format('')},"
        f" return_dates = NULLIF({DATES.format('return_')}, '{{}}')"
    )
    op.alter_column("swap_requests", "dates", nullable=False)
    op.drop_index("uq_swap_requests_open_call", "swap_requests")
    for name in RANGE_COLUMNS:
        op.drop_column("swap_requests", name)
    op.add_column(
        "swap_requests",
        sa.Column("is_cover", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    for name in COVER_TIME_COLUMNS:
        op.add_column("swap_requests", sa.Column(name, sa.DateTime(timezone=True)))


def _supersede_overwritten_swaps() -> None:
    op.execute(
        """
        UPDATE swap_requests AS swap SET status = 'superseded'
        FROM assignments JOIN change_sets ON change_sets.id = assignments.change_set_id
        WHERE swap.status = 'applied' AND change_sets.kind <> 'swap' AND (
            assignments.position_id = swap.position_id
            AND assignments.date = ANY (swap.dates)
            AND assignments.member_id IS DISTINCT FROM swap.recipient_member_id
            OR assignments.position_id = swap.return_position_id
            AND assignments.date = ANY (swap.return_dates)
            AND assignments.member_id IS DISTINCT FROM swap.requester_member_id
        )
        """
    )


def _create_unseen_call_changes() -> None:
    op.create_table(
        "unseen_call_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        *(
            sa.Column(name, sa.Uuid(as_uuid=False), nullable=False)
            for name in ("group_id", "member_id", "position_id")
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("had_call", sa.Boolean(), nullable=False),
        sa.Column("is_notified", sa.Boolean(), nullable=False),
        *(
            sa.ForeignKeyConstraint(
                [f"{name}_id", "group_id"],
                [f"{name}s.id", f"{name}s.group_id"],
                name=op.f(f"fk_unseen_call_changes_{name}_id_group_id"),
                ondelete="CASCADE",
            )
            for name in ("member", "position")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unseen_call_changes")),
    )
    op.create_index(
        op.f("ix_unseen_call_changes_member_id_date"), "unseen_call_changes", ["member_id", "date"]
    )


def downgrade() -> None:
    """Cover requests have no earlier form, and are deleted."""
    op.drop_table("unseen_call_changes")
    op.execute("DELETE FROM swap_requests WHERE is_cover")
    for name in RANGE_COLUMNS:
        op.add_column("swap_requests", sa.Column(name, sa.Date()))
    op.execute(
        """
        UPDATE swap_requests SET
            status = CASE status
                WHEN 'superseded' THEN 'applied' WHEN 'settings_changed' THEN 'reassigned'
                ELSE status END,
            start_date = dates[1],
            end_date = dates[cardinality(dates)],
            return_start_date = return_dates[1],
            return_end_date = return_dates[cardinality(return_dates)]
        """
    )
    for name in ("start_date", "end_date"):
        op.alter_column("swap_requests", name, nullable=False)
    for name in ("is_cover", *DATE_LIST_COLUMNS, *COVER_TIME_COLUMNS):
        op.drop_column("swap_requests", name)
    op.create_index(
        "uq_swap_requests_open_call",
        "swap_requests",
        ["position_id", "start_date"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
