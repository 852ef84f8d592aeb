import datetime as dt
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import ID_TYPE, Base, define_reference, require_same_group


class MonthStatus(StrEnum):
    DRAFT = "draft"
    COMPLETE = "complete"


class AssignmentSource(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"


class MonthSchedule(Base):
    """The status of a month. A month without a row is a draft."""

    __tablename__ = "month_schedules"
    __table_args__ = (require_same_group("locked_by_member_id", "members"),)

    group_id: Mapped[str] = define_reference("groups", primary_key=True)
    month: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[MonthStatus]
    locked_by_member_id: Mapped[str | None] = mapped_column(ID_TYPE)
    locked_at: Mapped[dt.datetime | None]


class Assignment(Base):
    """Who holds a position on a date. Only `core.schedule.writer` writes this table."""

    __tablename__ = "assignments"
    __table_args__ = (
        require_same_group("member_id", "members"),
        require_same_group("position_id", "positions"),
        Index(None, "group_id", "date"),
        Index(None, "member_id", "date"),
    )

    position_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    group_id: Mapped[str] = mapped_column(ID_TYPE)
    # Null for an open day.
    member_id: Mapped[str | None] = mapped_column(ID_TYPE)
    source: Mapped[AssignmentSource]
    # The latest change, which records who made it and how. Null if the slot never had a member.
    change_set_id: Mapped[int | None] = mapped_column(
        BigInteger, ForeignKey("change_sets.id", ondelete="CASCADE"), index=True
    )
    # Increases by 1 with each change.
    revision: Mapped[int]
    # The latest write, which can be a manual save that changed nothing.
    updated_at: Mapped[dt.datetime]
    updated_by_member_id: Mapped[str | None] = mapped_column(ID_TYPE)
