"""Loads the schedule that the PDF and the spreadsheets show."""

from dataclasses import dataclass
from datetime import date, datetime

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import list_positions
from evencall.core.roster.members import list_members
from evencall.core.schedule.months import (
    find_complete_months,
)
from evencall.core.schedule.reader import load_schedule
from evencall.domain.dates import DateRange, format_month
from evencall.domain.schedule import Schedule
from evencall.domain.slots import Slot
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.position import Position


@dataclass(frozen=True)
class ScheduleTable:
    group: Group
    dates: DateRange
    loaded_at: datetime
    # These two include retired positions and removed members, in display order.
    position_by_id: dict[str, Position]
    member_by_id: dict[str, Member]
    schedule: Schedule
    holiday_labels: dict[date, list[str]]
    complete_months: set[str]

    def list_positions(self, dates: DateRange) -> list[Position]:
        """Return the positions that are active on any of `dates`."""
        positions = self.position_by_id.values()
        return [position for position in positions if any(map(position.is_active_on, dates))]

    def find_assignee(self, position: Position, day: date) -> Member | None:
        call = self.schedule.find_call(Slot(position.id, day))
        member_id = call.segments[-1].member_id if call else None
        return self.member_by_id[member_id] if member_id else None

    def is_draft(self, day: date) -> bool:
        return format_month(day) not in self.complete_months


def load_schedule_table(context: GroupContext, dates: DateRange) -> ScheduleTable:
    group, members = context.group, list_members(context)
    position_by_id = {position.id: position for position in list_positions(context)}
    return ScheduleTable(
        group=group,
        dates=dates,
        loaded_at=context.now,
        position_by_id=position_by_id,
        member_by_id={member.id: member for member in members},
        schedule=load_schedule(context, dates),
        holiday_labels=group.calendar.group_holiday_labels(dates),
        complete_months=find_complete_months(context, map(format_month, dates)),
    )
