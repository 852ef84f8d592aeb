"""Finds the columns that belong to each day of a calendar."""

import re
from collections.abc import Mapping, Sequence
from itertools import pairwise
from typing import NamedTuple

from evencall.features.imports.dates import WEEKDAY_NAMES, is_weekday_prefix, split_date
from evencall.features.imports.errors import ScheduleFileError
from evencall.features.imports.sheets import Row

MIN_DAY_COUNT = 5
MIN_MONTH_LENGTH = 28
MAX_COLUMNS_PER_DAY = 4
DAY_PATTERN = re.compile(r"[0-9]{1,2}")


class DayColumns(NamedTuple):
    indexes: range
    # None in a calendar without a weekday header.
    weekday: int | None

    def find_first_index(self, row: Row) -> int | None:
        return next((index for index in self.indexes if index in row.cells), None)


def parse_weekday_header(row: Row) -> list[DayColumns]:
    """Return an empty list unless `row` names consecutive weekdays, in full or abbreviated."""
    if not (prefixes := find_weekday_cells(row)):
        return []
    for first_weekday in range(7):
        weekdays = [(first_weekday + offset) % 7 for offset in range(len(prefixes))]
        pairs = zip(weekdays, prefixes.values(), strict=True)
        if all(WEEKDAY_NAMES[weekday].startswith(prefix) for weekday, prefix in pairs):
            return list(map(DayColumns, _build_ranges(list(prefixes)), weekdays))
    if len({text for text in prefixes.values() if len(text) > 2}) >= MIN_DAY_COUNT:
        raise build_header_error(row)
    return []


def find_weekday_cells(row: Row) -> dict[int, str]:
    """Return the lower-case cells that begin a weekday's name, if there are enough for a week."""
    if len(row.cells) < MIN_DAY_COUNT:
        return {}
    prefixes = {
        index: text.lower().rstrip(".")
        for index, text in _drop_repeats(row.cells).items()
        if is_weekday_prefix(text)
    }
    return prefixes if len(prefixes) >= MIN_DAY_COUNT else {}


def build_header_error(row: Row) -> ScheduleFileError:
    cause = "expected a weekday heading above each day, in the order of the week"
    return row.build_error("import_weekday_header_invalid", cause)


def parse_date_header(row: Row, min_day_count: int = MIN_DAY_COUNT) -> list[DayColumns]:
    """Return an empty list unless `row` has `min_day_count` dates, or a month's day numbers."""
    if len(row.cells) < min_day_count:
        return []
    cells = _drop_repeats(row.cells)
    indexes = [index for index, text in cells.items() if split_date(text.partition("\n")[0])]
    numbers = {index: int(text) for index, text in cells.items() if DAY_PATTERN.fullmatch(text)}
    if list(numbers.values())[:MIN_MONTH_LENGTH] == list(range(1, MIN_MONTH_LENGTH + 1)):
        indexes = list(numbers)
    if len(indexes) < min_day_count:
        return []
    return [DayColumns(index_range, None) for index_range in _build_ranges(indexes)]


def _drop_repeats(cells: Mapping[int, str]) -> dict[int, str]:
    """Keep the first column of each merged cell. `S`, `S` is Saturday and Sunday, not a merge."""
    return {
        index: text
        for index, text in cells.items()
        if len(text) == 1 or text != cells.get(index - 1)
    }


def _build_ranges(start_indexes: Sequence[int]) -> list[range]:
    width = min(max(end - start for start, end in pairwise(start_indexes)), MAX_COLUMNS_PER_DAY)
    bounds = pairwise([*start_indexes, start_indexes[-1] + width])
    return [range(start, min(end, start + width)) for start, end in bounds]
