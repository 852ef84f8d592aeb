"""Splits a calendar into weeks: a row of dates or day numbers, and the rows below it."""

import re
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import date, timedelta
from itertools import zip_longest

from evencall.features.imports.date_reader import require_weekday
from evencall.features.imports.dates import (
    MonthTitle,
    has_date_form,
    parse_month_title,
    split_date,
)
from evencall.features.imports.errors import ScheduleFileError
from evencall.features.imports.layouts.cells import is_footer
from evencall.features.imports.layouts.weekday_header import (
    DayColumns,
    build_header_error,
    find_weekday_cells,
    parse_date_header,
    parse_weekday_header,
)
from evencall.features.imports.reading import CellUse, SheetReading
from evencall.features.imports.sheets import Row

DAY_PREFIX_PATTERN = re.compile(r"(\d{1,2})(?:(?:st|nd|rd|th|\.0?)?(?=$|\n)| (?:[-–] )?)")
MAX_WEEKS_PER_MONTH = 6
# Below a finished month, a row with fewer day numbers is a total, not a week.
MIN_UNTITLED_DAY_COUNT = 4


@dataclass
class Week:
    date_by_column: dict[int, date]
    # The row of the dates, with each of them cut from the start of its cell.
    date_row: Row
    rows: list[Row] = field(default_factory=list)
    # False once another week follows without a title in between.
    is_last: bool = True


def split_weeks(reading: SheetReading, rows: Sequence[Row], min_day_count: int) -> list[Week]:
    splitter = WeekSplitter(reading, min_day_count)
    for row, next_row in zip_longest(rows, rows[1:]):
        splitter.add_row(row, next_row)
    weeks = splitter.weeks
    max_row_count = max((len(week.rows) for week in weeks if not week.is_last), default=len(rows))
    for week in weeks:
        if week.is_last:
            _drop_trailer(week, max_row_count)
    return weeks


class WeekSplitter:
    def __init__(self, reading: SheetReading, min_day_count: int) -> None:
        self._min_day_count = min_day_count
        self.weeks: list[Week] = []
        self._reading, self._dates = reading, reading.dates
        self._days: list[DayColumns] = []
        self._start_month()

    def add_row(self, row: Row, next_row: Row | None) -> None:
        try:
            self._read_row(row, next_row)
        except ScheduleFileError as error:
            self._reading.problems.append(error.serialize_arguments())
            self._is_in_week, self._has_failed = False, True
        if self._has_failed:
            self._reading.undated_row_numbers.add(row.number)

    def _read_row(self, row: Row, next_row: Row | None) -> None:
        if weekday_header := parse_weekday_header(row):
            self._days = weekday_header
            indexes = (index for day in self._days for index in day.indexes)
            self._reading.mark_cells(row, indexes, CellUse.HEADING)
        elif self._read_title(row, next_row):
            self._start_month()
        elif week := self._parse_week(row):
            if self._is_in_week:
                self.weeks[-1].is_last = False
            self.weeks.append(week)
            self._is_in_week, self._has_failed = True, False
        elif self._is_in_week:
            self.weeks[-1].rows.append(row)

    def _start_month(self) -> None:
        self._last_week_start = date.min
        self._has_full_dates = self._is_in_week = self._has_failed = False

    def _read_title(self, row: Row, next_row: Row | None) -> bool:
        values = row.list_distinct_values()
        is_above_header = bool(next_row and find_weekday_cells(next_row))
        is_within_week = self._is_in_week and not is_above_header
        if is_footer(row) or len(values) > (1 if is_within_week else 3):
            return False
        # A spreadsheet stores a typed `November 2026` as the date of its first day.
        if is_above_header and len(values) == 1 and (parts := split_date(values[0])) and parts.year:
            day = self._dates.parse_date(row, values[0])
            if day.day == 1:
                self._dates.title = MonthTitle(day.month, day.year)
                self._reading.mark_cells(row, row.cells, CellUse.HEADING)
            return day.day == 1
        title = parse_month_title(values[0])
        # Within a week, `May` is a name.
        is_name = is_within_week and not (title and title.year)
        return not is_name and self._reading.read_title(row)

    def _parse_week(self, row: Row) -> Week | None:
        if is_footer(row):
            return None
        if not self._days or self._days[0].weekday is None:
            self._days = parse_date_header(row, self._min_day_count) or self._days
        indexes = {day: day.find_first_index(row) for day in self._days}
        first_indexes = {day: index for day, index in indexes.items() if index is not None}
        texts = {day: row.cells[index] for day, index in first_indexes.items()}
        if any(has_date_form(text.partition("\n")[0]) for text in texts.values()):
            return self._parse_dated_week(row, texts)
        return self._parse_numbered_week(row, texts) or self._parse_week_by_start(row)

    def _build_week(
        self, row: Row, dates: Mapping[DayColumns, date], prefix_lengths: Mapping[DayColumns, int]
    ) -> Week:
        """A cell with more than its date is marked only once the rest of it has been read."""
        cells = dict(row.cells)
        for day, length in prefix_lengths.items():
            text = row.get_cell(day.find_first_index(row) or day.indexes[0])
            for index in day.indexes:
                if cells.get(index) == text:
                    cells[index] = text[length:]
        emptied_indexes = [index for index, text in cells.items() if not text]
        self._reading.mark_cells(row, emptied_indexes, CellUse.DATE)
        date_by_column = {index: value for day, value in dates.items() for index in day.indexes}
        return Week(date_by_column, replace(row, cells={k: v for k, v in cells.items() if v}))

    def _parse_dated_week(self, row: Row, texts: Mapping[DayColumns, str]) -> Week:
        prefixes = {
            day: text if has_date_form(text) else text.partition("\n")[0]
            for day, text in texts.items()
        }
        dates = {day: self._dates.parse_date(row, text) for day, text in prefixes.items()}
        for day, value in dates.items():
            require_weekday(row, value, day.weekday)
        self._require_no_adjacent_day(row, has_date_form)
        self._has_full_dates = True
        return self._build_week(row, dates, {day: len(text) for day, text in prefixes.items()})

    def _parse_week_by_start(self, row: Row) -> Week | None:
        """Read a row such as `11/2/26, Doe, Roe, ...` below `Week of, Mon, Tue, ...`."""
        index = self._days[0].indexes[0] - 1 if self._days else -1
        if not has_date_form(row.get_cell(index)) or self._days[0].weekday is None:
            return None
        start = self._dates.parse_range(row, row.cells[index]).start
        require_weekday(row, start, self._days[0].weekday)
        self._reading.mark_cells(row, [index], CellUse.DATE)
        self._has_full_dates = True
        dates = {day: start + timedelta(offset) for offset, day in enumerate(self._days)}
        return self._build_week(row, dates, {})

    def _parse_numbered_week(self, row: Row, texts: Mapping[DayColumns, str]) -> Week | None:
        matches = {
            day: match for day, text in texts.items() if (match := DAY_PREFIX_PATTERN.match(text))
        }
        numbers = {
            offset: int(matches[day][1]) for offset, day in enumerate(self._days) if day in matches
        }
        is_partial = len(numbers) < MIN_UNTITLED_DAY_COUNT
        if not numbers or (is_partial and self._has_full_dates):
            return None
        month_start = self._dates.resolve_month(row)
        next_week_start = self._last_week_start + timedelta(weeks=1)
        if is_partial and next_week_start.replace(day=1) > month_start:
            self._is_in_week = False
            return None
        week_start = self._find_week_start(row, month_start, numbers)
        adjacent_dates = (week_start + timedelta(offset) for offset in (-1, len(self._days)))
        adjacent_numbers = {str(item.day) for item in adjacent_dates}
        self._require_no_adjacent_day(row, lambda text: text in adjacent_numbers)
        self._last_week_start = week_start
        dates = {
            day: value
            for offset, day in enumerate(self._days)
            if (value := week_start + timedelta(offset)).month == month_start.month
            or offset in numbers
        }
        return self._build_week(row, dates, {day: match.end() for day, match in matches.items()})

    def _require_no_adjacent_day(self, row: Row, is_day: Callable[[str], bool]) -> None:
        """A day whose weekday heading is missing or mistyped would otherwise be omitted."""
        day_indexes = {index for day in self._days for index in day.indexes}
        other_cells = (text for index, text in row.cells.items() if index not in day_indexes)
        if len(self._days) < 7 and any(map(is_day, other_cells)):
            raise build_header_error(row)

    def _find_week_start(self, row: Row, month_start: date, numbers: Mapping[int, int]) -> date:
        """Return the start of the month's next week that has `numbers` at their day offsets."""
        for start in _list_week_starts(month_start, self._days[0].weekday):
            expected = {offset: (start + timedelta(offset)).day for offset in numbers}
            if start > self._last_week_start and numbers == expected:
                return start
        cause = "day numbers do not match the weekdays of month={value}"
        raise row.build_error("import_calendar_mismatch", cause, f"{month_start:%Y-%m}")


def _list_week_starts(month_start: date, first_weekday: int | None) -> Iterable[date]:
    """Without weekday headings, one row holds the whole month."""
    if first_weekday is None:
        return [month_start]
    first_start = month_start - timedelta((month_start.weekday() - first_weekday) % 7)
    return (first_start + timedelta(weeks=index) for index in range(MAX_WEEKS_PER_MONTH))


def _drop_trailer(week: Week, max_row_count: int) -> None:
    """End a calendar's last week at a footer, or at a blank row after `max_row_count` rows."""
    previous_number = week.date_row.number
    for index, row in enumerate(week.rows):
        follows_blank_row = row.number > previous_number + 1
        if is_footer(row) or (follows_blank_row and index >= max_row_count):
            del week.rows[index:]
            return
        previous_number = row.number
