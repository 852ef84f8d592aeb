"""Keep an uploaded file for the worker to read, and record what an import added.

Previews that are open during the migration expire; the app offers to read the file again.
"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def build_upload_columns() -> list[sa.Column[Any]]:
    status = sa.Enum(
        "pending", "ready", "failed", name="uploadstatus", native_enum=False, length=32
    )
    return [
        sa.Column("file_content", sa.Text(), nullable=False),
        sa.Column("options", sa.Text(), nullable=False),
        sa.Column("status", status, nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("result", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    ]


def create_addition_table(
    name: str, key_name: str, parent_name: str, *columns: sa.Column[Any]
) -> None:
    references = {key_name: parent_name, "group_id": "groups", "change_set_id": "change_sets"}
    op.create_table(
        name,
        sa.Column(key_name, sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("change_set_id", sa.BigInteger(), nullable=False),
        *columns,
        *(
            sa.ForeignKeyConstraint(
                [column], [f"{table}.id"], name=op.f(f"fk_{name}_{column}"), ondelete="CASCADE"
            )
            for column, table in references.items()
        ),
        sa.PrimaryKeyConstraint(key_name, name=op.f(f"pk_{name}")),
    )
    for column in ("group_id", "change_set_id"):
        op.create_index(op.f(f"ix_{name}_{column}"), name, [column])


def upgrade() -> None:
    op.execute("DELETE FROM import_uploads")
    for column in build_upload_columns():
        op.add_column("import_uploads", column)
    op.alter_column("import_uploads", "content", nullable=True)
    create_addition_table("imported_members", "member_id", "members")
    create_addition_table(
        "imported_time_off",
        "time_off_id",
        "time_off",
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("imported_time_off")
    op.drop_table("imported_members")
    op.execute("DELETE FROM import_uploads")
    op.alter_column("import_uploads", "content", nullable=False)
    for column in build_upload_columns():
        op.drop_column("import_uploads", column.name)
