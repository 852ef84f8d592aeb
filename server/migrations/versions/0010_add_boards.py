"""Add boards, and all-day events as an option of a feed."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column(
        "feeds", sa.Column("is_all_day", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("feeds", sa.Column("revision", sa.Integer(), server_default="0", nullable=False))
    op.create_table(
        "boards",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_boards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_boards")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_boards_token_hash")),
    )
    op.create_index(op.f("ix_boards_user_id"), "boards", ["user_id"])
    op.create_table(
        "board_entries",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("board_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("public_token_hash", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("group_name", sa.Text(), nullable=False),
        sa.Column("site", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["board_id"], ["boards.id"], name=op.f("fk_board_entries_board_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_board_entries_group_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_board_entries")),
        sa.UniqueConstraint(
            "group_id", "board_id", name=op.f("uq_board_entries_group_id_board_id")
        ),
    )
    op.create_index(op.f("ix_board_entries_board_id"), "board_entries", ["board_id"])


def downgrade() -> None:
    op.drop_table("board_entries")
    op.drop_table("boards")
    op.drop_column("feeds", "revision")
    op.drop_column("feeds", "is_all_day")
