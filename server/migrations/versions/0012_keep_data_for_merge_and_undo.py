"""Keep what a merge or an undo restores, and allow several undos of one change set."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("time_off", sa.Column("cutoff_date", sa.Date(), nullable=True))
    op.add_column(
        "members",
        sa.Column("suspended_leaves", postgresql.JSONB(), server_default="[]", nullable=False),
    )
    op.add_column("members", sa.Column("merged_user_id", sa.Uuid(as_uuid=False), nullable=True))
    op.create_index(op.f("ix_members_merged_user_id"), "members", ["merged_user_id"])
    op.create_foreign_key(
        op.f("fk_members_merged_user_id"),
        "members",
        "users",
        ["merged_user_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.drop_constraint(op.f("uq_change_sets_undone_change_set_id"), "change_sets")
    op.create_index(
        op.f("ix_change_sets_undone_change_set_id"), "change_sets", ["undone_change_set_id"]
    )
    references = {"position_id": "positions", "group_id": "groups", "change_set_id": "change_sets"}
    op.create_table(
        "imported_positions",
        sa.Column("position_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("change_set_id", sa.BigInteger(), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("previous_start_date", sa.Date(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        *(
            sa.ForeignKeyConstraint(
                [column],
                [f"{table}.id"],
                name=op.f(f"fk_imported_positions_{column}"),
                ondelete="CASCADE",
            )
            for column, table in references.items()
        ),
        sa.PrimaryKeyConstraint("change_set_id", "position_id", name=op.f("pk_imported_positions")),
    )
    for column in ("group_id", "position_id"):
        op.create_index(op.f(f"ix_imported_positions_{column}"), "imported_positions", [column])


def downgrade() -> None:
    op.drop_table("imported_positions")
    # Revision 0011 holds one undo of a change set, so the later ones become manual edits.
    op.execute("""
        UPDATE change_sets SET kind = 'manual', undone_change_set_id = NULL
        WHERE id > (
            SELECT min(id) FROM change_sets AS undo
            WHERE undo.undone_change_set_id = change_sets.undone_change_set_id
        )
    """)
    op.drop_index(op.f("ix_change_sets_undone_change_set_id"), "change_sets")
    op.create_unique_constraint(
        op.f("uq_change_sets_undone_change_set_id"), "change_sets", ["undone_change_set_id"]
    )
    # Revision 0011 cannot tell whose private data a member holds.
    holder_ids = "SELECT id FROM members WHERE merged_user_id IS NOT NULL"
    op.execute(f"DELETE FROM messages WHERE sender_member_id IN ({holder_ids})")
    op.execute(f"UPDATE time_off SET note = NULL WHERE member_id IN ({holder_ids})")
    op.execute("UPDATE members SET phone_number = NULL WHERE merged_user_id IS NOT NULL")
    op.drop_column("members", "merged_user_id")
    op.drop_column("members", "suspended_leaves")
    op.execute("DELETE FROM time_off WHERE start_date > cutoff_date")
    op.execute("UPDATE time_off SET end_date = cutoff_date WHERE cutoff_date IS NOT NULL")
    op.drop_column("time_off", "cutoff_date")
