"""Loads the schedule that the PDF, the spreadsheets and the call report show."""

from dataclasses import dataclass
from datetime import date, datetime

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import list_members
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import load_schedule
from evencall.domain.dates import DateRange, format_month
from evencall.domain.schedule import Schedule
from evencall.domain.slot_calendar import PositionDefinition, SlotCalendar
from evencall.models.group import Group
from evencall.models.member import Member


@dataclass(frozen=True)
class ScheduleTable:
    group: Group
    dates: DateRange
    loaded_at: datetime
    # Includes removed members, in display order.
    member_by_id: dict[str, Member]
    schedule: Schedule
    holiday_labels: dict[date, list[str]]
    complete_months: set[str]

    @property
    def calendar(self) -> SlotCalendar:
        return self.schedule.calendar

    def list_positions(self) -> list[PositionDefinition]:
        """Return the positions that are active on any of `dates`."""
        positions = self.calendar.positions.values()
        return [item for item in positions if item.active_dates.compute_overlap(self.dates)]

    def is_draft(self, day: date) -> bool:
        return format_month(day) not in self.complete_months


def load_schedule_table(
    context: GroupContext, dates: DateRange, member_id: str | None = None
) -> ScheduleTable:
    """With `member_id`, only the calls that this member holds or covers are loaded."""
    return ScheduleTable(
        group=context.group,
        dates=dates,
        loaded_at=context.now,
        member_by_id={member.id: member for member in list_members(context)},
        schedule=load_schedule(context, dates, [member_id] if member_id else None),
        holiday_labels=context.group.calendar.group_holiday_labels(dates),
        complete_months=find_complete_months(context, map(format_month, dates)),
    )
