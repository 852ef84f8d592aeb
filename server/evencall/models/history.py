import datetime as dt
from enum import StrEnum

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.segments import CoverPeriod
from evencall.models.base import ID_TYPE, Base, define_serial_id, require_same_group
from evencall.models.value_column import JsonValueColumn

COVERS_TYPE = JsonValueColumn(tuple[CoverPeriod, ...])


class ChangeKind(StrEnum):
    AUTOFILL = "autofill"
    MANUAL = "manual"
    SWAP = "swap"
    IMPORT = "import"
    REMOVAL = "removal"
    MERGE = "merge"
    RETIREMENT = "retirement"
    SETTINGS = "settings"
    COVER = "cover"
    UNDO = "undo"
    LOCK = "lock"
    UNLOCK = "unlock"


class ChangeSet(Base):
    """One action in a group's history. Append-only."""

    __tablename__ = "change_sets"
    __table_args__ = (
        require_same_group("actor_member_id", "members"),
        Index(None, "group_id", "id"),
        Index(None, "group_id", "month", postgresql_where=text("month IS NOT NULL")),
    )

    id: Mapped[int] = define_serial_id()
    group_id: Mapped[str] = mapped_column(ID_TYPE, ForeignKey("groups.id", ondelete="CASCADE"))
    kind: Mapped[ChangeKind]
    # Null when a scheduled job made the change.
    actor_member_id: Mapped[str | None] = mapped_column(ID_TYPE)
    # Set for kind=lock and kind=unlock.
    month: Mapped[str | None]
    # Set for kind=undo. A further undo of the same change set restores what this one skipped.
    undone_change_set_id: Mapped[int | None] = mapped_column(
        BigInteger, ForeignKey("change_sets.id", ondelete="CASCADE"), index=True
    )
    # Set for kind=settings.
    setting_names: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    # The first date of kind=settings or kind=retirement. Null is every date.
    effective_date: Mapped[dt.date | None]
    # Set for kind=retirement, and for kind=settings if they are a position's.
    position_id: Mapped[str | None] = mapped_column(ID_TYPE)
    # The number of AssignmentChange rows, stored so that listing the history does not count them.
    change_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[dt.datetime]


class AssignmentChange(Base):
    """One slot's change within a change set. Append-only."""

    __tablename__ = "assignment_changes"

    change_set_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("change_sets.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    position_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    previous_member_id: Mapped[str | None] = mapped_column(ID_TYPE)
    new_member_id: Mapped[str | None] = mapped_column(ID_TYPE)
    previous_covers: Mapped[tuple[CoverPeriod, ...]] = mapped_column(
        COVERS_TYPE, server_default="[]"
    )
    new_covers: Mapped[tuple[CoverPeriod, ...]] = mapped_column(COVERS_TYPE, server_default="[]")
