"""What every layout reader returns, and how a cell becomes names."""

import datetime as dt
import re
from typing import NamedTuple

from evencall.features.imports.dates import split_date
from evencall.features.imports.sheets import Row

OPEN_DAY_MARKERS = {"n/a", "none", "not assigned", "null", "open", "tba", "tbd", "unassigned"}
FOOTER_PATTERN = re.compile(
    r"(phone numbers|notes?|legend|(grand |sub)?totals?)$"
    r"|(notes?|legend|key|source|totals?):"
    r"|(printed|generated|exported|prepared|(last )?updated|revised)\b",
    re.IGNORECASE,
)


class ImportedAssignment(NamedTuple):
    date: dt.date
    # None where the file names no position or task.
    position_name: str | None
    member_name: str


def is_open_day_marker(text: str) -> bool:
    return text.lower() in OPEN_DAY_MARKERS or not any(map(str.isalnum, text))


def is_name(text: str) -> bool:
    has_letter = any(map(str.isalpha, text))
    return has_letter and not is_open_day_marker(text) and not split_date(text)


def list_names(cell: str) -> list[str]:
    return list(filter(is_name, cell.splitlines()))


def is_footer(row: Row) -> bool:
    return bool(FOOTER_PATTERN.match(next(iter(row.cells.values()), "")))
