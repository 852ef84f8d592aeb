"""Recognizes Evencall's own export, whose cells are display names even if they read `007`."""

import re
from dataclasses import replace
from datetime import date

from evencall.features.imports.layouts.table_columns import IGNORED_HEADING_PATTERN
from evencall.features.imports.options import KnownNames
from evencall.features.imports.sheets import Row, Sheet, normalize_heading

EXPORT_HEADINGS = ["Date", "Day", "Holiday"]
# A workbook has a title above its header.
MAX_HEADER_INDEX = 1
LETTERLESS_NAME_PATTERN = re.compile(r"\W*\d[\W\d]*")


def add_exported_names(sheet: Sheet, known_names: KnownNames) -> KnownNames:
    """Return `known_names` unchanged for a list that merely has the same first headings."""
    for index, header in enumerate(sheet.rows[: MAX_HEADER_INDEX + 1]):
        headings, rows = list(header.cells.values()), sheet.rows[index + 1 :]
        labels = map(normalize_heading, headings[len(EXPORT_HEADINGS) :])
        if (
            headings[: len(EXPORT_HEADINGS)] == EXPORT_HEADINGS
            and not any(map(IGNORED_HEADING_PATTERN.fullmatch, labels))
            and all(map(_has_exported_date, rows))
        ):
            names = {
                text
                for row in rows
                for column_index, text in row.cells.items()
                if column_index >= len(EXPORT_HEADINGS) and LETTERLESS_NAME_PATTERN.fullmatch(text)
            }
            return replace(known_names, members=known_names.members | names)
    return known_names


def _has_exported_date(row: Row) -> bool:
    try:
        return f"{date.fromisoformat(row.get_cell(0)):%A}" == row.get_cell(1)
    except ValueError:
        return False
