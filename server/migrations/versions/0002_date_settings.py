"""Date the settings, and add shifts, blocks, covers, limits and repeating requests."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"

ID_TYPE = sa.Uuid(as_uuid=False)

# Each timeline starts with one version that holds the stored settings for every date.
COPY_CALENDAR_SETTINGS = """
UPDATE groups SET calendar_settings = jsonb_build_object('versions', jsonb_build_array(
    jsonb_build_object('effective_date', '0001-01-01', 'value', jsonb_build_object(
        'time_zone', time_zone,
        'shift_start', shift_start,
        'holidays', holidays,
        'uses_observed_holidays', uses_observed_holidays
    ))
))
"""
COPY_WEEKEND_BLOCKS = """
UPDATE positions SET patterns = jsonb_build_object('versions', jsonb_build_array(
    jsonb_build_object('effective_date', '0001-01-01', 'value', jsonb_build_object(
        'blocks', CASE groups.weekend_block
            WHEN 'saturday_to_sunday' THEN '[{"days": ["sat", "sun"]}]'
            WHEN 'friday_to_sunday' THEN '[{"days": ["fri", "sat", "sun"]}]'
            ELSE '[]'
        END::jsonb
    ))
))
FROM groups WHERE groups.id = positions.group_id
"""
RESTORE_LATEST_SETTINGS = """
UPDATE groups SET
    time_zone = calendar_settings #>> '{versions,-1,value,time_zone}',
    shift_start = (calendar_settings #>> '{versions,-1,value,shift_start}')::time,
    holidays = calendar_settings #> '{versions,-1,value,holidays}',
    uses_observed_holidays =
        (calendar_settings #>> '{versions,-1,value,uses_observed_holidays}')::boolean,
    weekend_block = (
        SELECT CASE patterns #> '{versions,-1,value,blocks,0,days}'
            WHEN '["sat", "sun"]' THEN 'saturday_to_sunday'
            WHEN '["fri", "sat", "sun"]' THEN 'friday_to_sunday'
            ELSE 'off'
        END
        FROM positions WHERE positions.group_id = groups.id ORDER BY sort_order LIMIT 1
    )
"""
UNDATED_GROUP_COLUMNS: dict[str, sa.types.TypeEngine[Any]] = {
    "time_zone": sa.Text(),
    "shift_start": sa.Time(),
    "holidays": JSONB(),
    "uses_observed_holidays": sa.Boolean(),
    "weekend_block": sa.String(32),
}


def list_new_columns() -> list[tuple[str, sa.Column[Any]]]:
    def define_column(
        name: str, column_type: sa.types.TypeEngine[Any], default: str
    ) -> sa.Column[Any]:
        return sa.Column(name, column_type, nullable=False, server_default=default)

    return [
        ("groups", sa.Column("calendar_settings", JSONB())),
        ("groups", define_column("min_rest_hours", sa.Integer(), "8")),
        ("groups", define_column("tally_start_month", sa.Integer(), "1")),
        ("groups", define_column("balance_period", sa.String(32), "month")),
        ("positions", sa.Column("patterns", JSONB())),
        ("positions", sa.Column("tally_position_id", ID_TYPE)),
        ("positions", define_column("call_in_line", sa.Text(), "")),
        ("change_sets", sa.Column("setting_names", sa.ARRAY(sa.Text()))),
        ("change_sets", sa.Column("effective_date", sa.Date())),
        ("change_sets", sa.Column("position_id", ID_TYPE)),
        ("assignment_changes", define_column("previous_covers", JSONB(), "[]")),
        ("assignment_changes", define_column("new_covers", JSONB(), "[]")),
        ("time_off", define_column("position_ids", sa.ARRAY(ID_TYPE), "{}")),
        ("time_off", define_column("days", sa.ARRAY(sa.Text()), "{}")),
        ("time_off", define_column("weeks_of_month", sa.ARRAY(sa.SmallInteger()), "{}")),
    ]


def require_same_group(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    targets = [f"{table_name}.id", f"{table_name}.group_id"]
    return sa.ForeignKeyConstraint([column_name, "group_id"], targets, ondelete="CASCADE")


def upgrade() -> None:
    for table_name, column in list_new_columns():
        op.add_column(table_name, column)
    op.execute(COPY_CALENDAR_SETTINGS)
    op.execute(COPY_WEEKEND_BLOCKS)
    op.alter_column("groups", "calendar_settings", nullable=False)
    op.alter_column("positions", "patterns", nullable=False)
    for column_name in UNDATED_GROUP_COLUMNS:
        op.drop_column("groups", column_name)
    op.create_foreign_key(
        None,
        "positions",
        "positions",
        ["tally_position_id", "group_id"],
        ["id", "group_id"],
        ondelete="CASCADE",
    )
    op.alter_column("time_off", "end_date", nullable=True)
    create_covers_table()
    create_limits_table()
    # Its rows follow from the imports' change sets and from the assignments.
    op.drop_table("imported_accruals")


def create_covers_table() -> None:
    op.create_table(
        "covers",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("group_id", ID_TYPE, nullable=False),
        sa.Column("position_id", ID_TYPE, nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("member_id", ID_TYPE, nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True)),
        sa.Column("ends_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("starts_at < ends_at", name="time_order"),
        require_same_group("member_id", "members"),
        require_same_group("position_id", "positions"),
        sa.ForeignKeyConstraint(
            ["position_id", "date"],
            ["assignments.position_id", "assignments.date"],
            ondelete="CASCADE",
        ),
        sa.Index(None, "position_id", "date"),
        sa.Index(None, "member_id", "date"),
    )


def create_limits_table() -> None:
    op.create_table(
        "call_limits",
        sa.Column("id", ID_TYPE, primary_key=True),
        sa.Column(
            "group_id",
            ID_TYPE,
            sa.ForeignKey("groups.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("max_count", sa.Double(), nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("period", sa.String(32), nullable=False),
        sa.Column("period_length", sa.Integer()),
        sa.Column("member_ids", sa.ARRAY(ID_TYPE), nullable=False),
        sa.Column("position_ids", sa.ARRAY(ID_TYPE), nullable=False),
        sa.Column("days", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    """Keeps the latest settings. Covers, limits, shifts, points and repeating requests are lost."""
    create_imported_accruals_table()
    op.drop_table("call_limits")
    op.drop_table("covers")
    op.execute(
        "DELETE FROM time_off WHERE type IN ('prefer_on', 'prefer_off') OR end_date IS NULL"
        " OR position_ids <> '{}' OR days <> '{}' OR weeks_of_month <> '{}'"
    )
    op.alter_column("time_off", "end_date", nullable=False)
    op.execute(
        "UPDATE change_sets SET kind = 'manual' WHERE kind IN ('retirement', 'settings', 'cover')"
    )
    for column_name, column_type in UNDATED_GROUP_COLUMNS.items():
        op.add_column("groups", sa.Column(column_name, column_type))
    op.execute(RESTORE_LATEST_SETTINGS)
    for column_name in UNDATED_GROUP_COLUMNS:
        op.alter_column("groups", column_name, nullable=False)
    for table_name, column in list_new_columns():
        op.drop_column(table_name, column.name)


def create_imported_accruals_table() -> None:
    op.create_table(
        "imported_accruals",
        sa.Column(
            "change_set_id",
            sa.BigInteger(),
            sa.ForeignKey("change_sets.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("position_id", ID_TYPE, primary_key=True),
        sa.Column("member_id", ID_TYPE, primary_key=True),
        sa.Column(
            "group_id",
            ID_TYPE,
            sa.ForeignKey("groups.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("import_start_date", sa.Date(), nullable=False),
        sa.Column("import_end_date", sa.Date(), nullable=False),
        sa.Column("accrual_start_date", sa.Date(), nullable=False),
        sa.Column("accrual_end_date", sa.Date()),
        require_same_group("member_id", "members"),
        require_same_group("position_id", "positions"),
    )
