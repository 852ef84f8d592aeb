"""Amion's assignment report: a preamble, then rows without a header.

The fields are a name, two staff ids, a task, two task ids, a date, a start time and an end time.
"""

import re
from collections.abc import Iterator

from evencall.imports.dates import DateOrder, parse_date, split_date
from evencall.imports.layouts.entries import ImportedAssignment, is_footer, list_names
from evencall.imports.sheets import Row, Sheet

TASK_OFFSET = 3
DATE_OFFSET = 6
# The first id of each pair and the two times. A spreadsheet saves 0700 as 700, 700.0 or 7:00.
NUMBER_OFFSETS = (1, 4, 7, 8)
NUMBER_PATTERN = re.compile(r"\d[\d.,:]*([eE]\+?\d+)?")


def is_amion_report(sheet: Sheet) -> bool:
    return any(map(_is_report_row, sheet.rows))


def read_amion_report(sheet: Sheet, order: DateOrder) -> Iterator[ImportedAssignment]:
    name_index = min(next(filter(_is_report_row, sheet.rows)).cells)
    for row in sheet.rows:
        date_text = row.get_cell(name_index + DATE_OFFSET)
        if (any(_match_numbers(row, name_index)) or split_date(date_text)) and not is_footer(row):
            task = row.get_cell(name_index + TASK_OFFSET) or None
            for name in list_names(row.get_cell(name_index)):
                yield ImportedAssignment(parse_date(row, date_text, order), task, name)


def _match_numbers(row: Row, name_index: int) -> Iterator[re.Match[str] | None]:
    return (NUMBER_PATTERN.fullmatch(row.get_cell(name_index + item)) for item in NUMBER_OFFSETS)


def _is_report_row(row: Row) -> bool:
    name_index = min(row.cells)
    return (
        all(_match_numbers(row, name_index))
        and all(list_names(row.get_cell(name_index + offset)) for offset in (0, TASK_OFFSET))
        and split_date(row.get_cell(name_index + DATE_OFFSET)) is not None
    )
