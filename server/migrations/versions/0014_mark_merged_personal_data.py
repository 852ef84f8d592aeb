"""Tell the phone number and notes that a merge moved to an entry from the entry's own."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

COLUMN_BY_TABLE = {"members": "has_merged_phone_number", "time_off": "has_merged_note"}


def upgrade() -> None:
    for table, name in COLUMN_BY_TABLE.items():
        op.add_column(table, sa.Column(name, sa.Boolean(), server_default="false", nullable=False))
    holder_ids = "SELECT id FROM members WHERE merged_user_id IS NOT NULL"
    op.execute(f"UPDATE members SET has_merged_phone_number = true WHERE id IN ({holder_ids})")
    op.execute(f"UPDATE time_off SET has_merged_note = true WHERE member_id IN ({holder_ids})")


def downgrade() -> None:
    for table, name in COLUMN_BY_TABLE.items():
        op.drop_column(table, name)
