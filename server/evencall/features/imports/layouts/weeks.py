"""Splits a calendar into weeks: a row of dates or day numbers, and the rows below it."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field, replace
from datetime import date, timedelta
from itertools import zip_longest

from evencall.features.imports import limits
from evencall.features.imports.dates import (
    DateOrder,
    has_date_form,
    parse_date,
    parse_month_title,
    require_weekday,
    split_date,
)
from evencall.features.imports.layouts.entries import is_footer
from evencall.features.imports.layouts.weekday_header import (
    DayColumns,
    build_header_error,
    parse_date_header,
    parse_weekday_header,
)
from evencall.features.imports.sheets import Row, Sheet

DAY_NUMBER_PATTERN = re.compile(r"(\d{1,2})(?:(?:st|nd|rd|th|\.0?)?(?:$|\n)| (?:[-–] )?)")
MAX_WEEKS_PER_MONTH = 6
# Below a finished month, a row with fewer day numbers is a total, not a week.
MIN_UNTITLED_DAY_COUNT = 4


@dataclass
class Week:
    date_by_column: dict[int, date]
    # The column to the left of the days, which may name the task of each row.
    label_index: int
    rows: list[Row] = field(default_factory=list)
    # False once another week follows without a title in between.
    is_last: bool = True


def split_weeks(sheet: Sheet, order: DateOrder) -> list[Week]:
    """Return an empty list if `sheet` is not a calendar."""
    if not any(parse_weekday_header(row) or parse_date_header(row) for row in sheet.rows):
        return []
    splitter = WeekSplitter(order, parse_month_title(sheet.name))
    rows = _drop_blank_columns(sheet.rows)
    for row, next_row in zip_longest(rows, rows[1:]):
        splitter.add_row(row, next_row)
    weeks = splitter.weeks
    max_row_count = max((len(week.rows) for week in weeks if not week.is_last), default=len(rows))
    for week in weeks:
        if week.is_last:
            _drop_trailer(week.rows, max_row_count)
    return weeks


class WeekSplitter:
    def __init__(self, order: DateOrder, month_start: date | None) -> None:
        self.weeks: list[Week] = []
        self._order = order
        self._days: list[DayColumns] = []
        self._is_in_week = False
        self._start_month(month_start)

    def add_row(self, row: Row, next_row: Row | None) -> None:
        if weekday_header := parse_weekday_header(row):
            self._days = weekday_header
        elif month_start := self._parse_title(row, next_row):
            self._start_month(month_start)
        elif week := self._parse_dated_week(row) or self._parse_numbered_week(row):
            if self._is_in_week:
                self.weeks[-1].is_last = False
            self.weeks.append(week)
            self._is_in_week = True
        elif self._is_in_week:
            self.weeks[-1].rows.append(row)

    def _start_month(self, month_start: date | None) -> None:
        self._month_start = month_start
        self._last_week_start = date.min
        self._has_full_dates = False
        self._is_in_week = False

    def _parse_title(self, row: Row, next_row: Row | None) -> date | None:
        values = row.list_distinct_values()
        is_above_header = bool(next_row and parse_weekday_header(next_row))
        if is_footer(row) or (self._is_in_week and len(values) > 1 and not is_above_header):
            return None
        # A spreadsheet stores a typed `November 2026` as the date of its first day.
        if is_above_header and len(values) == 1 and (parts := split_date(values[0])) and parts.year:
            day = parse_date(row, values[0], self._order)
            return day if day.day == 1 else None
        return parse_month_title(" ".join(values))

    def _find_first_cells(self, row: Row) -> dict[DayColumns, int]:
        indexes = {day: day.find_first_index(row) for day in self._days}
        return {day: index for day, index in indexes.items() if index is not None}

    def _build_week(self, dates: Mapping[DayColumns, date]) -> Week:
        date_by_column = {index: value for day, value in dates.items() for index in day.indexes}
        return Week(date_by_column, label_index=self._days[0].indexes[0] - 1)

    def _parse_dated_week(self, row: Row) -> Week | None:
        if not any(map(has_date_form, row.cells.values())) or is_footer(row):
            return None
        if not self._days or self._days[0].weekday is None:
            self._days = parse_date_header(row) or self._days
        texts = {day: row.cells[index] for day, index in self._find_first_cells(row).items()}
        if not any(map(has_date_form, texts.values())):
            return None
        dates = {day: parse_date(row, text, self._order) for day, text in texts.items()}
        for day, value in dates.items():
            require_weekday(row, value, day.weekday)
        self._require_no_adjacent_day(row, has_date_form)
        self._has_full_dates = True
        return self._build_week(dates)

    def _parse_numbered_week(self, row: Row) -> Week | None:
        numbers, remaining_cells = {}, dict(row.cells)
        for offset, day in enumerate(self._days):
            index = day.find_first_index(row)
            if index is not None and (match := DAY_NUMBER_PATTERN.match(row.cells[index])):
                numbers[offset] = int(match[1])
                remaining_cells[index] = row.cells[index][match.end() :]
        is_partial = len(numbers) < MIN_UNTITLED_DAY_COUNT
        if not numbers or self._days[0].weekday is None or (is_partial and self._has_full_dates):
            return None
        if is_partial and self._is_month_finished():
            self._is_in_week = False
            return None
        if self._month_start is None:
            cause = "dates have no year; expected a title with a month and a year above this row"
            raise row.build_error("import_month_missing", cause)
        week_start = self._find_week_start(row, self._month_start, self._days[0].weekday, numbers)
        adjacent_dates = (week_start + timedelta(offset) for offset in (-1, len(self._days)))
        adjacent_numbers = {str(item.day) for item in adjacent_dates}
        self._require_no_adjacent_day(row, lambda text: text in adjacent_numbers)
        self._last_week_start = week_start
        dates = {}
        for offset, day in enumerate(self._days):
            value = week_start + timedelta(offset)
            if offset in numbers or value.month == self._month_start.month:
                dates[day] = value
        week = self._build_week(dates)
        week.rows.append(replace(row, cells=remaining_cells))
        return week

    def _require_no_adjacent_day(self, row: Row, is_day: Callable[[str], bool]) -> None:
        """A day whose weekday heading is missing or mistyped would otherwise be omitted."""
        day_indexes = {index for day in self._days for index in day.indexes}
        other_cells = (text for index, text in row.cells.items() if index not in day_indexes)
        if len(self._days) < 7 and any(map(is_day, other_cells)):
            raise build_header_error(row)

    def _is_month_finished(self) -> bool:
        next_week_start = self._last_week_start + timedelta(weeks=1)
        return bool(self._month_start and next_week_start.replace(day=1) > self._month_start)

    def _find_week_start(
        self, row: Row, month_start: date, first_weekday: int, numbers: Mapping[int, int]
    ) -> date:
        """Return the start of the month's next week that has `numbers` at their day offsets."""
        first_start = month_start - timedelta((month_start.weekday() - first_weekday) % 7)
        for week_index in range(MAX_WEEKS_PER_MONTH):
            start = first_start + timedelta(weeks=week_index)
            expected = {offset: (start + timedelta(offset)).day for offset in numbers}
            if start > self._last_week_start and numbers == expected:
                return start
        cause = "day numbers do not match the weekdays of month={value}"
        raise row.build_error("import_calendar_mismatch", cause, f"{month_start:%Y-%m}")


def _drop_blank_columns(rows: list[Row]) -> list[Row]:
    used_indexes = sorted({index for row in rows for index in row.cells})
    # Each row is compared with every day's columns.
    limits.CELL_COUNT.check_value(len(rows) * len(used_indexes))
    new_indexes = {index: new_index for new_index, index in enumerate(used_indexes)}
    return [
        replace(row, cells={new_indexes[index]: text for index, text in row.cells.items()})
        for row in rows
    ]


def _drop_trailer(rows: list[Row], max_row_count: int) -> None:
    """End a calendar's last week at a footer, or at a blank row after `max_row_count` rows."""
    for index, row in enumerate(rows):
        follows_blank_row = index > 0 and row.number > rows[index - 1].number + 1
        if is_footer(row) or (follows_blank_row and index >= max_row_count):
            del rows[index:]
            return
