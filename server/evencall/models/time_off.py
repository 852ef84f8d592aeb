from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, CheckConstraint, Index, Row, SmallInteger, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.availability import TimeOffPeriod, TimeOffType
from evencall.domain.dates import DateRange
from evencall.domain.patterns import DayType
from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import ID_TYPE, Entity, require_same_group


class ApprovalStatus(StrEnum):
    """Scheduling respects an entry unless it is declined. A wish is always approved."""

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
    # Equal among the copies of one entry in a user's groups. Never sent to a client.
    link_id: Mapped[str] = mapped_column(
        ID_TYPE, server_default=text("gen_random_uuid()"), index=True
    )
    start_date: Mapped[date]
    # Null for an entry that repeats without an end.
    end_date: Mapped[date | None]
    # Set while the member is removed: the last date on which the entry applies.
    cutoff_date: Mapped[date | None]
    # With Member.merged_user_id: the note came from that account.
    has_merged_note: Mapped[bool] = mapped_column(server_default="false")
    # An empty list selects every position, weekday or week of the month.
    position_ids: Mapped[list[str]] = mapped_column(ARRAY(ID_TYPE), server_default="{}")
    days: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    weeks_of_month: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), server_default="{}")
    type: Mapped[TimeOffType]
    note: Mapped[str | None] = mapped_column(EncryptedText)
    status: Mapped[ApprovalStatus]
    created_at: Mapped[datetime]
    # When an edit last made the entry ask for more than before.
    extended_at: Mapped[datetime | None]

    @property
    def period(self) -> TimeOffPeriod:
        return build_time_off_period(self)


def build_time_off_period(entry: TimeOff | Row[*tuple[Any, ...]]) -> TimeOffPeriod:
    """Also accepts a row of the table, which loads faster than an ORM object."""
    return TimeOffPeriod(
        dates=DateRange(entry.start_date, entry.end_date or date.max),
        type=entry.type,
        is_pending=entry.status is ApprovalStatus.PENDING,
        id=entry.id,
        position_ids=tuple(entry.position_ids),
        days=tuple(map(DayType, entry.days)),
        weeks_of_month=tuple(entry.weeks_of_month),
    )
