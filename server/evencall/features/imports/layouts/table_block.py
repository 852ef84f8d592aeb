"""Reads the rows of a table's date column and of the columns that belong to it."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import replace
from datetime import timedelta
from typing import NamedTuple

from evencall.domain.dates import DateRange
from evencall.domain.position_labels import number_repeated_labels
from evencall.features.imports import limits
from evencall.features.imports.date_reader import require_weekday
from evencall.features.imports.dates import parse_weekday, split_date_range
from evencall.features.imports.errors import ScheduleFileError
from evencall.features.imports.layouts import cells
from evencall.features.imports.layouts.cells import CellName
from evencall.features.imports.layouts.lines import MIN_STACKED_DAY_SHARE, LineKey, label_lines
from evencall.features.imports.layouts.table_columns import DATE_ROLES
from evencall.features.imports.layouts.table_header import is_date_value, is_header
from evencall.features.imports.options import ColumnRole, Layout
from evencall.features.imports.reading import CellUse, Entry, SheetReading
from evencall.features.imports.sheets import Row
from evencall.features.imports.times import TimeRange, find_time_in_date, parse_time

SUNDAY = 6


class RowName(NamedTuple):
    person: CellName
    row_number: int
    dates: DateRange
    hours: TimeRange | None
    line_key: LineKey


class BlockReader:
    def __init__(
        self,
        reading: SheetReading,
        roles: Mapping[int, ColumnRole],
        default_task: str,
        *,
        has_one_task: bool,
    ) -> None:
        self._reading, self._roles = reading, roles
        self._default_task, self._has_one_task = default_task, has_one_task
        self._indexes = {
            role: [index for index in roles if roles[index] is role] for role in ColumnRole
        }
        self._date_index = next(index for index, role in roles.items() if role in DATE_ROLES)
        self._labels: dict[int, str] = {}
        self._names: list[RowName] = []
        self._day_count = 0

    def read_rows(self, titles: Sequence[Row], header: Row | None, rows: Sequence[Row]) -> None:
        for row in titles:
            self._read_title(self._select_cells(row))
        self._read_header(header)
        rows = [item for item in map(self._select_cells, rows) if item.cells]
        dated_numbers = [row.number for row in rows if is_date_value(self._get_date_text(row))]
        undated_count = sum(not self._get_date_text(row) for row in rows)
        # Where many rows have no date, each continues the row above it.
        is_stacked = undated_count > max(MIN_STACKED_DAY_SHARE * len(dated_numbers), 2)
        previous_row, line_index = None, 0
        for row in rows:
            date_text = self._get_date_text(row)
            if is_header(row, self._date_index):
                self._reading.mark_cells(row, row.cells, CellUse.HEADING)
                self._read_header(row)
            elif row.list_distinct_values() == [date_text] and not is_date_value(date_text):
                self._read_title(row)
            elif not self._is_annotation(row, max(dated_numbers[-1:], default=0)):
                line_index = 0 if date_text else line_index + 1
                previous_row = self._fill_row(row, previous_row, is_stacked=is_stacked)
                self._read_row(previous_row, line_index)
        for entry in label_lines(list(self._expand_ranges())):
            self._reading.add_entry(entry)

    def _select_cells(self, row: Row) -> Row:
        if len(self._roles) == len(self._reading.roles):
            return row
        return replace(row, cells={key: row.cells[key] for key in self._roles if key in row.cells})

    def _get_date_text(self, row: Row) -> str:
        return row.get_cell(self._date_index)

    def _get_text(self, row: Row, role: ColumnRole) -> str:
        return cells.join_task_parts(*map(row.get_cell, self._indexes[role]))

    def _read_title(self, row: Row) -> None:
        """A position's name above a table is the task of the rows that name none."""
        texts = row.list_distinct_values()
        if len(texts) == 1 and self._reading.known_names.is_position(texts[0]):
            self._default_task = texts[0]
            self._reading.mark_cells(row, row.cells, CellUse.TASK)
        elif not cells.is_footer(row):
            self._reading.read_title(row)

    def _read_header(self, header: Row | None) -> None:
        indexes = self._indexes[ColumnRole.NAME]
        texts = [" ".join(header.get_cell(index).split()) if header else "" for index in indexes]
        is_plain = self._has_one_task and self._reading.layout is Layout.LIST
        labels = [
            "" if is_plain and (text or not any(texts)) else text or self._name_column(index)
            for index, text in zip(indexes, texts, strict=True)
        ]
        self._labels = dict(zip(indexes, number_repeated_labels(labels), strict=True))
        if header and not is_plain:
            self._reading.mark_cells(header, indexes, CellUse.HEADING)

    def _name_column(self, index: int) -> str:
        return f"Column {self._reading.sheet.column_letters[index]}"

    def _is_annotation(self, row: Row, last_dated_number: int) -> bool:
        """Return whether `row` is a total or a note, which needs no date."""
        date_text = self._get_date_text(row)
        is_trailer = row.number > last_dated_number and not any(map(str.isdigit, date_text))
        return (is_trailer and bool(date_text)) or (
            cells.is_footer(row) and not (self._date_index in row.cells and len(row.cells) > 2)
        )

    def _fill_row(self, row: Row, previous_row: Row | None, *, is_stacked: bool) -> Row:
        """Replace each ditto mark, and a stacked row's blank date, with the cell above it."""
        if previous_row is None:
            return row
        indexes = [index for index, text in row.cells.items() if cells.is_ditto(text)]
        if is_stacked and self._date_index not in row.cells:
            indexes += [self._date_index, *self._indexes[ColumnRole.END_DATE]]
        copies = {key: previous_row.cells[key] for key in indexes if key in previous_row.cells}
        return replace(row, cells=row.cells | copies) if copies else row

    def _read_row(self, row: Row, line_index: int) -> None:
        people = {index: self._read_people(row, index) for index in self._labels}
        month_indexes = [key for key in self._indexes[ColumnRole.MONTH] if key in row.cells]
        try:
            for index in month_indexes:
                self._reading.dates.read_month_cell(row, row.cells[index])
            dates = self._parse_dates(row)
        except ScheduleFileError as error:
            if any(people.values()):
                self._reading.problems.append(error.serialize_arguments())
                self._reading.undated_row_numbers.add(row.number)
            return
        date_indexes = [*self._indexes[ColumnRole.END_DATE], *self._indexes[ColumnRole.WEEKDAY]]
        self._reading.mark_cells(
            row, [self._date_index, *date_indexes, *month_indexes], CellUse.DATE
        )
        hours = self._parse_hours(row)
        is_grid = self._reading.layout is Layout.STAFF_COLUMNS
        for index, names in people.items():
            for name_index, person in enumerate(names):
                line_key = (line_index, name_index)
                self._names.append(RowName(person, row.number, dates, hours, line_key))
                self._day_count += len(dates)
                self._reading.mark_cells(row, [index], CellUse.TASK if is_grid else CellUse.NAME)
        limits.ASSIGNMENT_COUNT.check_value(self._day_count)
        if any(people.values()) and not is_grid:
            self._reading.mark_cells(row, self._indexes[ColumnRole.TASK], CellUse.TASK)
            self._reading.mark_cells(row, self._indexes[ColumnRole.FIRST_NAME], CellUse.NAME)

    def _read_people(self, row: Row, index: int) -> list[CellName]:
        text, label = row.get_cell(index), self._labels[index]
        if not text:
            return []
        if self._reading.layout is Layout.STAFF_COLUMNS:
            tasks = cells.read_tasks(self._reading, row, index, text)
            return [CellName(task, label) for task in tasks]
        row_task = self._get_text(row, ColumnRole.TASK)
        first_name = self._get_text(row, ColumnRole.FIRST_NAME)
        return [
            CellName(
                cells.join_task_parts(row_task, label, task) or self._default_task,
                f"{first_name} {name}".strip(),
                cover,
            )
            for task, name, cover in cells.read_names(self._reading, row, index, text)
        ]

    def _parse_dates(self, row: Row) -> DateRange:
        text, end_text = self._get_date_text(row), self._get_text(row, ColumnRole.END_DATE)
        dates = self._reading.dates.parse_range(row, text, end_text)
        weekday = parse_weekday(self._get_text(row, ColumnRole.WEEKDAY))
        require_weekday(row, dates.start, weekday)
        role = self._roles[self._date_index]
        if role is ColumnRole.DATE or end_text or split_date_range(text):
            return dates
        last_offset = 6 if role is ColumnRole.WEEK_START else SUNDAY - dates.start.weekday()
        return DateRange(dates.start, dates.start + timedelta(last_offset))

    def _parse_hours(self, row: Row) -> TimeRange | None:
        start = parse_time(self._get_text(row, ColumnRole.START_TIME))
        end = parse_time(self._get_text(row, ColumnRole.END_TIME))
        if start and end:
            indexes = [*self._indexes[ColumnRole.START_TIME], *self._indexes[ColumnRole.END_TIME]]
            self._reading.mark_cells(row, indexes, CellUse.DATE)
        elif end_text := self._get_text(row, ColumnRole.END_DATE):
            start, end = find_time_in_date(self._get_date_text(row)), find_time_in_date(end_text)
        return TimeRange(start, end) if start and end else None

    def _expand_ranges(self) -> Iterator[tuple[Entry, LineKey]]:
        """A range's last day is a call, unless another starts on it or the hours end by then."""
        starts = {(item.person.task, item.dates.start) for item in self._names}
        for (task, name, cover), row_number, dates, hours, line_key in self._names:
            is_overnight = bool(hours and hours.start and hours.end and hours.end <= hours.start)
            has_hand_off = dates.start < dates.end and (is_overnight or (task, dates.end) in starts)
            for day in dates:
                is_hand_off = has_hand_off and day == dates.end
                yield Entry(day, task, name, row_number, cover, hours, is_hand_off), line_key
