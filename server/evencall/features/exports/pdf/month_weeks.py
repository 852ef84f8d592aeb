"""The content of a month's grid: weeks, their rows of positions, and each cell's segments."""

from calendar import SUNDAY, Calendar
from datetime import date
from typing import NamedTuple

from evencall.domain.dates import DateRange
from evencall.domain.person_names import build_short_name
from evencall.domain.schedule import ResolvedCall
from evencall.domain.segment_labels import find_covered_member_id, format_segment_hours
from evencall.features.exports.schedule_table import ScheduleTable


class CellEntry(NamedTuple):
    # None while nobody is assigned.
    member_id: str | None
    # The hours and the covered member. Empty for a holder's whole shift.
    caption: str


class Row(NamedTuple):
    position_name: str
    # Has only the dates on which the position has a slot.
    cells: dict[date, list[CellEntry]]

    @property
    def name_count(self) -> int:
        return max(map(len, self.cells.values()))

    @property
    def caption_count(self) -> int:
        return max(sum(bool(entry.caption) for entry in cell) for cell in self.cells.values())


class Week(NamedTuple):
    # Sunday to Saturday, including the dates outside the month.
    dates: DateRange
    # One for each position that has a slot in the week.
    rows: list[Row]

    @property
    def name_count(self) -> int:
        """A week without a slot keeps the height of one name."""
        return sum(row.name_count for row in self.rows) or 1


def list_weeks(table: ScheduleTable) -> list[Week]:
    weeks, first_date = [], table.dates.start
    for days in Calendar(SUNDAY).monthdatescalendar(first_date.year, first_date.month):
        dates = DateRange(days[0], days[-1])
        rows = {key: Row(position.name, {}) for key, position in table.calendar.positions.items()}
        for call in table.schedule.list_calls(dates.compute_overlap(table.dates)):
            rows[call.slot.position_id].cells[call.slot.date] = _list_entries(table, call)
        weeks.append(Week(dates, [row for row in rows.values() if row.cells]))
    return weeks


def _list_entries(table: ScheduleTable, call: ResolvedCall) -> list[CellEntry]:
    entries = []
    for segment in call.segments:
        parts = []
        if len(call.segments) > 1:
            parts.append(format_segment_hours(table.calendar, call, segment))
        if member_id := find_covered_member_id(call, segment):
            parts.append(f"for {build_short_name(table.member_by_id[member_id].display_name)}")
        entries.append(CellEntry(segment.member_id, " ".join(parts)))
    return entries
