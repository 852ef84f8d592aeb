"""Amion's assignment report: a preamble, then rows without a header.

The fields are a name, two staff ids, a task, two task ids, a date, a start time and an end time.
The second id of each pair can be blank.
"""

import re
from collections.abc import Iterator
from typing import NamedTuple

from evencall.features.imports.dates import DateOrder, parse_date, split_date
from evencall.features.imports.layouts.entries import ImportedAssignment, is_footer, list_names
from evencall.features.imports.sheets import Sheet

MAX_PREAMBLE_ROW_COUNT = 100
# A spreadsheet saves 0700 as 700, 700.0 or 7:00.
NUMBER_PATTERN = re.compile(r"\d[\d.,:]*([eE]\+?\d+)?")
# Matches the kinds of a row's non-empty cells, as `_classify_cell` gives them.
REPORT_ROW_PATTERN = re.compile(r"(?P<name>T)N[NT]?(?P<task>T)N[NT]?(?P<date>D)NN")


class AmionColumns(NamedTuple):
    name_index: int
    task_index: int
    date_index: int


def find_amion_columns(sheet: Sheet) -> AmionColumns | None:
    """Return None if `sheet` is not an Amion report."""
    for row in sheet.rows[:MAX_PREAMBLE_ROW_COUNT]:
        if match := REPORT_ROW_PATTERN.match("".join(map(_classify_cell, row.cells.values()))):
            indexes = list(row.cells)
            return AmionColumns(*(indexes[match.start(name)] for name in ("name", "task", "date")))
    return None


def read_amion_report(
    sheet: Sheet, columns: AmionColumns, order: DateOrder
) -> Iterator[ImportedAssignment]:
    for row in sheet.rows:
        name_cell, task, date_text = map(row.get_cell, columns)
        has_number = any(map(NUMBER_PATTERN.fullmatch, row.cells.values()))
        if ((task and has_number) or split_date(date_text)) and not is_footer(row):
            for name in list_names(name_cell):
                yield ImportedAssignment(parse_date(row, date_text, order), task or None, name)


def _classify_cell(text: str) -> str:
    """Return D for a date, N for a number and T for other text."""
    if split_date(text):
        return "D"
    return "N" if NUMBER_PATTERN.fullmatch(text) else "T"
