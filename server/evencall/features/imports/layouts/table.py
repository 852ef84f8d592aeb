"""A table with a date in each row: a list of names, or a column for each position."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from datetime import date
from itertools import dropwhile

from evencall.features.imports import limits
from evencall.features.imports.dates import (
    DateOrder,
    has_date_form,
    parse_date,
    parse_weekday,
    require_weekday,
    split_date,
)
from evencall.features.imports.layouts.entries import ImportedAssignment, is_footer, list_names
from evencall.features.imports.layouts.table_columns import (
    ColumnContents,
    TableColumns,
    classify_columns,
    classify_contents,
    normalize_heading,
)
from evencall.features.imports.sheets import Row, Sheet

DATE_HEADING_PATTERN = re.compile(r"((on )?call |shift |schedule |start )?(date|day)s?( [mdy ]+)?")
WEEK_HEADING_PATTERN = re.compile(r"week(end)?( .*)?")
# Title rows can hold dates too, such as the date of printing.
MAX_TITLE_DATE_COUNT = 2


def read_table(sheet: Sheet, order: DateOrder) -> Iterator[ImportedAssignment]:
    """Yield nothing if `sheet` has no column of dates."""
    date_index = _find_date_column(sheet.rows)
    if date_index is None:
        return
    header, rows = _split_header(sheet.rows, date_index)
    dated_rows = [row for row in rows if _has_date(row, date_index) and not is_footer(row)]
    if not dated_rows:
        return
    contents = classify_contents(dated_rows)
    # Each row is compared with every column.
    limits.CELL_COUNT.check_value(len(rows) * len(contents.non_blank))
    columns = classify_columns(header, contents)
    if header and WEEK_HEADING_PATTERN.fullmatch(normalize_heading(header.get_cell(date_index))):
        raise header.build_error("import_date_range", "rows cover weeks; expected one date per row")
    for row in rows:
        if _is_header(row, date_index) or (header and row.cells == header.cells):
            columns = classify_columns(row, contents)
        elif _is_annotation(row, date_index, is_below_data=row.number > dated_rows[-1].number):
            continue
        elif entries := list(_list_entries(row, columns)):
            day = parse_date(row, row.get_cell(date_index), order)
            _require_same_day(row, day, contents, columns, order)
            yield from (ImportedAssignment(day, task, name) for task, name in entries)


def _has_date(row: Row, date_index: int) -> bool:
    return has_date_form(row.get_cell(date_index))


def _is_date_heading(text: str) -> bool:
    return bool(DATE_HEADING_PATTERN.fullmatch(normalize_heading(text)))


def _is_header(row: Row, date_index: int) -> bool:
    return _is_date_heading(row.get_cell(date_index)) and len(row.list_distinct_values()) > 1


def _find_date_column(rows: Sequence[Row]) -> int | None:
    """Prefer a column with a date heading. Only there is a serial number taken for a date."""
    labeled_indexes: set[int] = set()
    date_counts: Counter[int] = Counter()
    for row in rows:
        for index, text in row.cells.items():
            if has_date_form(text) if index in labeled_indexes else split_date(text):
                date_counts[index] += 1
            elif _is_date_heading(text):
                labeled_indexes.add(index)
    candidates = (labeled_indexes & date_counts.keys()) or date_counts.keys()
    return max(sorted(candidates), key=lambda index: date_counts[index], default=None)


def _split_header(rows: Sequence[Row], date_index: int) -> tuple[Row | None, Sequence[Row]]:
    """Return the header, if any, and the rows below it."""
    dated_indexes = [index for index, row in enumerate(rows) if _has_date(row, date_index)]
    for index in range(dated_indexes[: MAX_TITLE_DATE_COUNT + 1][-1]):
        if _is_header(rows[index], date_index):
            return rows[index], rows[index + 1 :]
    for index in reversed(range(dated_indexes[0])):
        row = rows[index]
        is_mistyped_date = row.get_cell(date_index)[:1].isdigit()
        if len(row.list_distinct_values()) > 1 and not is_mistyped_date and not is_footer(row):
            return row, rows[index + 1 :]
    return None, list(dropwhile(lambda row: len(row.list_distinct_values()) == 1, rows))


def _is_annotation(row: Row, date_index: int, *, is_below_data: bool) -> bool:
    """Return whether `row` is a title, a total or a note, which needs no date."""
    date_text = row.get_cell(date_index)
    if has_date_form(date_text):
        return is_below_data
    is_title = row.list_distinct_values() == [date_text]
    is_trailer = is_below_data and bool(date_text) and not any(map(str.isdigit, date_text))
    return is_title or is_trailer or is_footer(row)


def _list_entries(row: Row, columns: TableColumns) -> Iterator[tuple[str | None, str]]:
    task = "" if columns.task_index is None else row.get_cell(columns.task_index)
    first_name = "" if columns.first_name_index is None else row.get_cell(columns.first_name_index)
    for index, cell in row.cells.items():
        if index in columns.positions:
            position_name = ": ".join(filter(None, [task, columns.positions[index]])) or None
            for name in cell.splitlines() if columns.is_export else list_names(cell):
                yield position_name, f"{first_name} {name}".strip()


def _require_same_day(
    row: Row, day: date, contents: ColumnContents, columns: TableColumns, order: DateOrder
) -> None:
    """A second date may end a range, and no file says whether that last day is included."""
    for index in contents.weekdays.difference(columns.positions):
        require_weekday(row, day, parse_weekday(row.get_cell(index)))
    for index in columns.date_indexes & row.cells.keys():
        if parse_date(row, row.cells[index], order) != day:
            raise row.build_error("import_date_range", "row has two dates; expected one")
