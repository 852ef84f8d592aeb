"""Add members' phone numbers and link times, suspended invites and restorable groups."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

OWNER_CONSTRAINT_NAME = "ck_members_owner_has_account"


def upgrade() -> None:
    op.add_column("members", sa.Column("phone_number", sa.Text(), nullable=True))
    op.add_column("members", sa.Column("linked_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "members", sa.Column("erasure_warned_at", sa.DateTime(timezone=True), nullable=True)
    )
    # The link time was not stored. It is no earlier than the entry, the account or the invite.
    op.execute("""
        UPDATE members SET linked_at = greatest(joined_at, users.created_at, (
            SELECT max(queued_at) FROM invites WHERE member_id = members.id AND status = 'accepted'
        ))
        FROM users WHERE users.id = members.user_id
    """)
    op.execute("""
        UPDATE invites SET status = 'suspended' FROM members
        WHERE status = 'pending' AND members.id = inviter_member_id
            AND members.role NOT IN ('owner', 'member_manager')
    """)
    _replace_owner_constraint("COALESCE(user_id, former_user_id)")
    op.create_table(
        "group_deletions",
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_group_deletions_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("group_id", name=op.f("pk_group_deletions")),
    )
    op.create_index(op.f("ix_group_deletions_deleted_at"), "group_deletions", ["deleted_at"])


def downgrade() -> None:
    op.execute("DELETE FROM groups WHERE id IN (SELECT group_id FROM group_deletions)")
    op.drop_table("group_deletions")
    _replace_owner_constraint("user_id")
    op.execute("UPDATE invites SET status = 'revoked' WHERE status = 'suspended'")
    op.execute("UPDATE change_sets SET kind = 'manual' WHERE kind = 'merge'")
    op.execute("DELETE FROM disabled_notice_switches WHERE switch IN ('my_calls', 'membership')")
    op.execute("""
        DELETE FROM notices WHERE kind NOT IN (
            'month_completed', 'month_unlocked', 'cover_needed', 'message_created',
            'time_off_requested', 'time_off_approved', 'time_off_declined',
            'swap_requested', 'swap_awaiting_approval', 'swap_applied', 'swap_closed'
        )
    """)
    for column_name in ("erasure_warned_at", "linked_at", "phone_number"):
        op.drop_column("members", column_name)


def _replace_owner_constraint(account_expression: str) -> None:
    op.drop_constraint(op.f(OWNER_CONSTRAINT_NAME), "members", type_="check")
    op.create_check_constraint(
        op.f(OWNER_CONSTRAINT_NAME),
        "members",
        f"role <> 'owner' OR {account_expression} IS NOT NULL",
    )
