"""Distinguishes the names of one day that the file lists one below another, without labels."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Iterator, Sequence

from evencall.features.imports.reading import Entry

# With fewer such days, a second name is an exception for the editor to decide.
MIN_STACKED_DAY_SHARE = 1 / 3

# The offset of a name's row from its date, and the index of the name within its cell.
LineKey = tuple[int, int]


def label_lines(entries: Sequence[tuple[Entry, LineKey]]) -> Iterator[Entry]:
    """Give the second unlabelled line the task `Line 2`, and so on. A cover stays on its line."""
    keys_by_date = defaultdict(set)
    for entry, key in entries:
        if not entry.task and not entry.cover:
            keys_by_date[entry.date].add(key)
    stacked_count = sum(len(keys) > 1 for keys in keys_by_date.values())
    is_stacked = stacked_count > max(MIN_STACKED_DAY_SHARE * len(keys_by_date), 1)
    line_keys = sorted(set().union(*keys_by_date.values())) if is_stacked else []
    for entry, key in entries:
        line_number = bisect_right(line_keys, key)
        is_labeled = entry.task or line_number < 2
        yield entry if is_labeled else entry._replace(task=f"Line {line_number}")
