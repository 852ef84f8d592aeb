"""Amion's assignment report: a preamble, then rows without a header.

The fields are a name, two staff ids, a task, two task ids, a date, a start time and an end time.
The second id of each pair can be blank.
"""

import re

from evencall.features.imports.dates import split_date
from evencall.features.imports.options import ColumnRole
from evencall.features.imports.sheets import Row, Sheet

MAX_PREAMBLE_ROW_COUNT = 100
# A spreadsheet saves 0700 as 700, 700.0 or 7:00.
NUMBER_PATTERN = re.compile(r"\d[\d.,:]*([eE]\+?\d+)?")
# Matches the kinds of a row's non-empty cells, as `_classify_cell` gives them.
# Each group is named for its ColumnRole.
REPORT_ROW_PATTERN = re.compile(
    r"(?P<name>T)N[NT]?(?P<task>T)N[NT]?(?P<date>D)(?P<start_time>N)(?P<end_time>N)"
)


def find_amion_roles(sheet: Sheet) -> dict[int, ColumnRole]:
    """Return an empty result if `sheet` is not an Amion report."""
    for row in sheet.rows[:MAX_PREAMBLE_ROW_COUNT]:
        if match := _match_report_row(row):
            indexes = list(row.cells)
            return {indexes[match.start(name)]: ColumnRole(name) for name in match.groupdict()}
    return {}


def _match_report_row(row: Row) -> re.Match[str] | None:
    return REPORT_ROW_PATTERN.match("".join(map(_classify_cell, row.cells.values())))


def _classify_cell(text: str) -> str:
    """Return D for a date, N for a number and T for other text."""
    if split_date(text):
        return "D"
    return "N" if NUMBER_PATTERN.fullmatch(text) else "T"
