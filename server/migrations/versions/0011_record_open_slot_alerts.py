"""Record the open slots of which schedulers have been notified."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "open_slot_alerts",
        sa.Column("position_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["position_id", "group_id"],
            ["positions.id", "positions.group_id"],
            name=op.f("fk_open_slot_alerts_position_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("position_id", "date", name=op.f("pk_open_slot_alerts")),
    )
    op.create_index(op.f("ix_open_slot_alerts_group_id"), "open_slot_alerts", ["group_id"])


def downgrade() -> None:
    op.drop_table("open_slot_alerts")
