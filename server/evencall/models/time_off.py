from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ARRAY, CheckConstraint, Index, SmallInteger, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.availability import TimeOffType
from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import ID_TYPE, Entity, define_reference, require_same_group


class ApprovalStatus(StrEnum):
    """Scheduling respects an entry unless it is declined."""

    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class TimeOff(Entity):
    __tablename__ = "time_off"
    __table_args__ = (
        require_same_group("member_id", "members"),
        CheckConstraint("start_date <= end_date", name="date_order"),
        Index(None, "group_id", "end_date"),
        Index("ix_time_off_pending", "group_id", postgresql_where=text("status = 'pending'")),
    )

    group_id: Mapped[str] = mapped_column(ID_TYPE)
    member_id: Mapped[str] = mapped_column(ID_TYPE)
    start_date: Mapped[date]
    # Null for an entry that repeats without an end.
    end_date: Mapped[date | None]
    # An empty list selects every position, weekday or week of the month.
    position_ids: Mapped[list[str]] = mapped_column(ARRAY(ID_TYPE), server_default="{}")
    days: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    weeks_of_month: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), server_default="{}")
    type: Mapped[TimeOffType]
    note: Mapped[str] = mapped_column(EncryptedText)
    status: Mapped[ApprovalStatus]
    created_at: Mapped[datetime]


class WeekdayExclusion(Entity):
    """A weekday on which a member never takes call."""

    __tablename__ = "weekday_exclusions"
    __table_args__ = (
        require_same_group("member_id", "members"),
        UniqueConstraint("member_id", "weekday"),
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
    )

    group_id: Mapped[str] = define_reference("groups")
    member_id: Mapped[str] = mapped_column(ID_TYPE)
    # Monday is 0.
    weekday: Mapped[int]
    # The rule does not apply to earlier dates, which were scheduled without it.
    start_date: Mapped[date]
    status: Mapped[ApprovalStatus]
