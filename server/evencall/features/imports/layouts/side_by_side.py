"""Separates the months of a calendar that stand side by side."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from evencall.features.imports.dates import parse_month_title, split_date
from evencall.features.imports.layouts.weekday_header import MIN_DAY_COUNT, find_weekday_cells
from evencall.features.imports.sheets import Row


def split_side_by_side(rows: Sequence[Row]) -> list[Sequence[Row]]:
    """Return the rows of each month's columns. The titles above the weekdays give their count."""
    month_count = 1
    for row in rows:
        if indexes := list(find_weekday_cells(row)):
            day_count, remainder = divmod(len(indexes), month_count)
            if month_count == 1 or remainder or not MIN_DAY_COUNT <= day_count <= 7:
                break
            day_width = indexes[1] - indexes[0]
            ends = [index + day_width for index in indexes[day_count - 1 :: day_count]]
            last_end = max(max(item.cells) for item in rows) + 1
            bounds = pairwise([0, *ends[:-1], last_end])
            return [_select_columns(rows, range(start, end)) for start, end in bounds]
        values = row.list_distinct_values()
        title_count = sum(bool(parse_month_title(text) or split_date(text)) for text in values)
        month_count = max(month_count, title_count)
    return [rows]


def _select_columns(rows: Sequence[Row], indexes: range) -> list[Row]:
    return [
        replace(row, cells=cells)
        for row in rows
        if (cells := {index: text for index, text in row.cells.items() if index in indexes})
    ]
