"""Amion's assignment report: a preamble, then rows without a header.

The fields are a name, two staff ids, a task, two task ids, a date, a start time and an end time.
"""

import re
from collections.abc import Iterator

from evencall.imports.dates import DateOrder, parse_date, split_date
from evencall.imports.layouts.entries import ImportedAssignment, list_names
from evencall.imports.sheets import Row, Sheet

TASK_OFFSET = 3
DATE_OFFSET = 6
ID_OFFSETS = (1, 4)
TIME_OFFSETS = (7, 8)
# A spreadsheet saves 0700 as 700.
TIME_PATTERN = re.compile(r"\d{1,4}|\d\d?:\d\d")


def is_amion_report(sheet: Sheet) -> bool:
    return any(map(_is_report_row, sheet.rows))


def read_amion_report(sheet: Sheet, order: DateOrder) -> Iterator[ImportedAssignment]:
    name_index = min(next(filter(_is_report_row, sheet.rows)).cells)
    for row in sheet.rows:
        date_text = row.get_cell(name_index + DATE_OFFSET)
        has_id = any(row.get_cell(name_index + offset).isdigit() for offset in ID_OFFSETS)
        if has_id or date_text[:1].isdigit():
            task = row.get_cell(name_index + TASK_OFFSET) or None
            for name in list_names(row.get_cell(name_index)):
                yield ImportedAssignment(parse_date(row, date_text, order), task, name)


def _is_report_row(row: Row) -> bool:
    name_index = min(row.cells)
    return (
        all(row.get_cell(name_index + offset).isdigit() for offset in ID_OFFSETS)
        and all(TIME_PATTERN.fullmatch(row.get_cell(name_index + item)) for item in TIME_OFFSETS)
        and all(list_names(row.get_cell(name_index + offset)) for offset in (0, TASK_OFFSET))
        and split_date(row.get_cell(name_index + DATE_OFFSET)) is not None
    )
