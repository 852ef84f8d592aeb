"""Link time off across groups, turn weekday exclusions into time off, and add request rounds."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

ID_TYPE = sa.Uuid(as_uuid=False)
DAY_NAMES = "ARRAY['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']"

# A member's weekdays with the same start date and status become one entry.
CONVERT_EXCLUSIONS = f"""
INSERT INTO time_off (id, group_id, member_id, start_date, days, type, status, created_at)
SELECT gen_random_uuid(), group_id, member_id, start_date,
    array_agg(({DAY_NAMES})[weekday + 1] ORDER BY weekday), 'no_call', status, start_date
FROM weekday_exclusions
GROUP BY group_id, member_id, start_date, status
"""
IS_EXCLUSION = (
    "type = 'no_call' AND end_date IS NULL AND position_ids = '{}' AND weeks_of_month = '{}'"
)
RESTORE_EXCLUSIONS = f"""
INSERT INTO weekday_exclusions (id, group_id, member_id, weekday, start_date, status)
SELECT gen_random_uuid(), group_id, member_id, array_position({DAY_NAMES}, day) - 1,
    start_date, status
FROM time_off, unnest(days) AS day
WHERE {IS_EXCLUSION}
ORDER BY status = 'declined', start_date
ON CONFLICT DO NOTHING
"""


def define_group_reference() -> sa.Column[str]:
    foreign_key = sa.ForeignKey("groups.id", ondelete="CASCADE")
    return sa.Column("group_id", ID_TYPE, foreign_key, nullable=False, index=True)


def upgrade() -> None:
    random_id = sa.text("gen_random_uuid()")
    op.add_column(
        "time_off",
        sa.Column("link_id", ID_TYPE, server_default=random_id, nullable=False, index=True),
    )
    op.add_column("time_off", sa.Column("extended_at", sa.DateTime(timezone=True)))
    # A migration has no encryption key, so the converted rows cannot hold an empty note.
    op.alter_column("time_off", "note", nullable=True)
    op.execute(CONVERT_EXCLUSIONS)
    op.drop_table("weekday_exclusions")
    op.create_table(
        "request_rounds",
        sa.Column("id", ID_TYPE, primary_key=True),
        define_group_reference(),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("deadline", sa.Date(), nullable=False),
        sa.Column("reminder_date", sa.Date(), index=True),
        sa.Column("answered_member_ids", sa.ARRAY(ID_TYPE), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("request_rounds")
    op.create_table(
        "weekday_exclusions",
        sa.Column("id", ID_TYPE, primary_key=True),
        define_group_reference(),
        sa.Column("member_id", ID_TYPE, nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_weekday_exclusions_weekday")),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"], ["members.id", "members.group_id"], ondelete="CASCADE"
        ),
        sa.UniqueConstraint("member_id", "weekday"),
    )
    op.execute(RESTORE_EXCLUSIONS)
    op.execute(f"DELETE FROM time_off WHERE note IS NULL OR ({IS_EXCLUSION})")
    op.alter_column("time_off", "note", nullable=False)
    op.drop_column("time_off", "extended_at")
    op.drop_column("time_off", "link_id")
