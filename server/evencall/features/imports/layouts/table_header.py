"""Finds a table's column of dates and its header."""

import re
from collections import Counter
from collections.abc import Sequence

from evencall.features.imports.date_reader import DAY_NUMBER_PATTERN
from evencall.features.imports.dates import has_date_form, is_written_date
from evencall.features.imports.layouts.cells import is_footer
from evencall.features.imports.sheets import Row, normalize_heading

DATE_HEADING_PATTERN = re.compile(
    r"((on )?call |shift |schedule |start |first )?(date|day)s?( [mdy ]+)?|start|from"
)
# Title rows can hold dates too, such as the date of printing.
MAX_TITLE_DATE_COUNT = 2


def is_date_heading(text: str) -> bool:
    return bool(DATE_HEADING_PATTERN.fullmatch(normalize_heading(text)))


def is_header(row: Row, date_index: int) -> bool:
    return is_date_heading(row.get_cell(date_index)) and len(row.list_distinct_values()) > 1


def is_date_value(text: str) -> bool:
    """A serial number or a day number is a date only in a column that is known to hold dates."""
    return has_date_form(text) or bool(DAY_NUMBER_PATTERN.fullmatch(text.lower()))


def find_date_column(rows: Sequence[Row]) -> int | None:
    """Prefer a column with a date heading, and whole dates to day numbers."""
    labeled_indexes: set[int] = set()
    date_counts: Counter[int] = Counter()
    day_number_counts: Counter[int] = Counter()
    for row in rows:
        for index, text in row.cells.items():
            if has_date_form(text) if index in labeled_indexes else is_written_date(text):
                date_counts[index] += 1
            elif index in labeled_indexes:
                day_number_counts[index] += is_date_value(text)
            elif is_date_heading(text):
                labeled_indexes.add(index)
    is_numbered = date_counts.total() <= MAX_TITLE_DATE_COUNT < day_number_counts.total()
    counts = day_number_counts if is_numbered else date_counts
    candidates = (labeled_indexes & counts.keys()) or counts.keys()
    return max(sorted(candidates), key=lambda index: counts[index], default=None)


def find_header_index(rows: Sequence[Row], date_index: int) -> int | None:
    dated_indexes = [
        index for index, row in enumerate(rows) if is_date_value(row.get_cell(date_index))
    ] or [len(rows)]
    for index in range(dated_indexes[: MAX_TITLE_DATE_COUNT + 1][-1]):
        if is_header(rows[index], date_index):
            return index
    for index in reversed(range(dated_indexes[0])):
        row = rows[index]
        is_mistyped_date = any(map(str.isdigit, row.get_cell(date_index)))
        if len(row.list_distinct_values()) > 1 and not is_mistyped_date and not is_footer(row):
            return index
    return None
