"""The layouts with dates across a row: wall calendars, QGenda's export, and grids of staff."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date

from evencall.features.imports.layouts import cells
from evencall.features.imports.layouts.lines import LineKey, label_lines
from evencall.features.imports.layouts.margins import Margins
from evencall.features.imports.layouts.side_by_side import split_side_by_side
from evencall.features.imports.layouts.table_header import is_date_heading
from evencall.features.imports.layouts.weekday_header import (
    MIN_DAY_COUNT,
    find_weekday_cells,
    parse_date_header,
)
from evencall.features.imports.layouts.weeks import Week, split_weeks
from evencall.features.imports.options import Layout
from evencall.features.imports.reading import CellUse, Entry, SheetReading, UnusedReason
from evencall.features.imports.sheets import Row, Sheet
from evencall.features.imports.times import CLOCK_TIME_PATTERN

# Fewer than MIN_DAY_COUNT dates make a header only if the editor has chosen the layout.
MIN_DECLARED_DAY_COUNT = 2


def has_day_header(sheet: Sheet) -> bool:
    """Months side by side in a list also have many dates in a row, but each under a heading."""
    for row in sheet.rows:
        if find_weekday_cells(row) or parse_date_header(row):
            return True
        if sum(map(is_date_heading, row.cells.values())) >= MIN_DAY_COUNT:
            return False
    return False


def read_calendar(reading: SheetReading) -> None:
    numbered_entries: list[tuple[Entry, LineKey]] = []
    reading.layout = reading.correction.layout or Layout.CALENDAR
    min_day_count = MIN_DAY_COUNT if has_day_header(reading.sheet) else MIN_DECLARED_DAY_COUNT
    for rows in split_side_by_side(reading.sheet.rows):
        if not (weeks := split_weeks(reading, rows, min_day_count)):
            continue
        margins = Margins(reading, rows, weeks)
        reading.layout = reading.correction.layout or _detect_layout(weeks, margins)
        margins.record_roles()
        weeks = _drop_day_notes(reading, weeks)
        if reading.layout is Layout.CALENDAR:
            for week in weeks:
                numbered_entries.extend(_read_names(reading, week, margins.label_index))
        elif reading.layout is Layout.STAFF_ROWS:
            _read_staff_rows(reading, weeks, margins)
        else:
            _read_pairs(reading, weeks)
    for entry in label_lines(numbered_entries):
        reading.add_entry(entry)


def _detect_layout(weeks: Sequence[Week], margins: Margins) -> Layout:
    day_cells = [texts for _, _, texts in _list_day_cells(weeks)]
    if 2 * sum(len(set(texts.values())) > 1 for texts in day_cells) > len(day_cells):
        return Layout.PAIRED_CALENDAR
    return Layout.STAFF_ROWS if margins.names_people(margins.label_index) else Layout.CALENDAR


def _list_rows(week: Week) -> Iterator[Row]:
    """Replace each ditto mark or arrow with the cell of the day before."""
    for row in [week.date_row, *week.rows]:
        texts = dict(row.cells)
        for index, text in row.cells.items():
            if cells.is_ditto(text) and index - 1 in week.date_by_column:
                texts[index] = texts.get(index - 1, text)
        yield replace(row, cells=texts)


def _list_day_cells(weeks: Sequence[Week]) -> Iterator[tuple[Row, date, dict[int, str]]]:
    for week in weeks:
        for row in _list_rows(week):
            texts_by_date: dict[date, dict[int, str]] = defaultdict(dict)
            for index, text in row.cells.items():
                if index in week.date_by_column:
                    texts_by_date[week.date_by_column[index]][index] = text.strip("\n")
            yield from ((row, day, texts) for day, texts in texts_by_date.items())


def _drop_day_notes(reading: SheetReading, weeks: Sequence[Week]) -> list[Week]:
    """Text on the line of a day number is a note, unless most days have their name there."""
    inline_dates, other_dates = set(), set()
    for week in weeks:
        for row in [week.date_row, *week.rows]:
            for index in row.cells.keys() & week.date_by_column.keys():
                is_inline = row is week.date_row and not row.cells[index].startswith("\n")
                if is_inline:
                    inline_dates.add(week.date_by_column[index])
                if not is_inline or "\n" in row.cells[index]:
                    other_dates.add(week.date_by_column[index])
    if not other_dates or len(inline_dates) > max(len(inline_dates | other_dates) / 2, 2):
        return list(weeks)
    result = []
    for week in weeks:
        texts = dict(week.date_row.cells)
        for index in texts.keys() & week.date_by_column.keys():
            note, _, texts[index] = texts[index].partition("\n")
            if note:
                reading.reject_text(week.date_row, index, note, UnusedReason.NOTE)
        date_row = replace(week.date_row, cells={key: text for key, text in texts.items() if text})
        result.append(replace(week, date_row=date_row))
    return result


def _read_names(
    reading: SheetReading, week: Week, label_index: int
) -> Iterator[tuple[Entry, LineKey]]:
    note_row_count = 0
    for row in _list_rows(week):
        label = row.get_cell(label_index).rstrip(":")
        is_task = cells.has_name(label, reading.known_names) or CLOCK_TIME_PATTERN.match(label)
        row_task = label if is_task else ""
        texts = {key: text for key, text in row.cells.items() if key in week.date_by_column}
        names = {
            index: cells.read_names(reading, row, index, text.strip("\n"))
            for index, text in texts.items()
        }
        row_offset = row.number - week.date_row.number - note_row_count
        for index, items in names.items():
            line_index = -1
            for task, name, cover in items:
                line_index += not cover
                entry = Entry(week.date_by_column[index], task or row_task, name, row.number, cover)
                reading.mark_cells(row, [index], CellUse.NAME)
                if row_task and not task:
                    reading.mark_cells(row, [label_index], CellUse.TASK)
                yield entry, (row_offset, max(line_index, 0))
        is_open = any(map(cells.is_placeholder, texts.values()))
        note_row_count += row.number > week.date_row.number and not (is_open or any(names.values()))


def _read_staff_rows(reading: SheetReading, weeks: Sequence[Week], margins: Margins) -> None:
    label_index, first_name_index = margins.label_index, margins.first_name_index
    for row, day, texts in _list_day_cells(weeks):
        people = cells.read_names(reading, row, label_index, row.get_cell(label_index))
        for index, text in texts.items() if people else ():
            for task in cells.read_tasks(reading, row, index, text):
                reading.mark_cells(row, [label_index, first_name_index], CellUse.NAME)
                reading.mark_cells(row, [index], CellUse.TASK)
                for person in people:
                    name = f"{row.get_cell(first_name_index)} {person.name}".strip()
                    reading.add_entry(Entry(day, task, name, row.number))


def _read_pairs(reading: SheetReading, weeks: Sequence[Week]) -> None:
    for week in weeks:
        name_indexes = {day: index for index, day in sorted(week.date_by_column.items())[::-1]}
        for row, day, texts in _list_day_cells([week]):
            name_index = name_indexes[day]
            name_text = texts.pop(name_index, "")
            task = cells.join_task_parts(*texts.values())
            for _, name, cover in cells.read_names(reading, row, name_index, name_text):
                reading.add_entry(Entry(day, task, name, row.number, cover))
                reading.mark_cells(row, [name_index], CellUse.NAME)
                reading.mark_cells(row, texts, CellUse.TASK)
