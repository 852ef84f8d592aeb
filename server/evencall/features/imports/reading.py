"""What a layout reader found in a sheet. A cell that it did not use is listed, by construction."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from enum import StrEnum
from typing import NamedTuple

from evencall.features.imports import limits
from evencall.features.imports.date_reader import DateReader
from evencall.features.imports.dates import is_title_text
from evencall.features.imports.errors import SerializedError
from evencall.features.imports.options import ColumnRole, KnownNames, Layout, SheetCorrection
from evencall.features.imports.sheets import Row, Sheet
from evencall.features.imports.times import TimeRange


class CellUse(StrEnum):
    NAME = "name"
    TASK = "task"
    DATE = "date"
    HEADING = "heading"


class UnusedReason(StrEnum):
    """In the order of how likely the cell is to hold a call."""

    DATE_UNREADABLE = "date_unreadable"
    TIME_UNCLEAR = "time_unclear"
    ERROR_VALUE = "error_value"
    NOT_RECOGNIZED = "not_recognized"
    NOTE = "note"
    OPEN_DAY = "open_day"
    COLUMN_IGNORED = "column_ignored"
    SHEET_SKIPPED = "sheet_skipped"


class Entry(NamedTuple):
    date: dt.date
    # Empty where the file names no position or task.
    task: str
    name: str
    row_number: int
    # Set if the person has only part of the shift.
    cover: TimeRange | None = None
    # The task's hours, in a file with columns for them.
    hours: TimeRange | None = None
    # True on the last day of a range if the next range starts on it: a day out, but not a call.
    is_hand_off: bool = False


class UnusedCell(NamedTuple):
    sheet_name: str
    row_number: int
    column_letter: str
    text: str
    reason: UnusedReason


# A row number and a column index.
CellKey = tuple[int, int]


@dataclass
class SheetReading:
    sheet: Sheet
    correction: SheetCorrection
    known_names: KnownNames
    dates: DateReader
    layout: Layout = Layout.SKIP
    roles: dict[int, ColumnRole] = field(default_factory=dict)
    entries: list[Entry] = field(default_factory=list)
    # The rows that could not be read. Their cells are among the unused ones.
    problems: list[SerializedError] = field(default_factory=list)
    uses: dict[CellKey, CellUse] = field(default_factory=dict)
    # The lines that were left out of a cell, which can have other lines in use.
    rejections: defaultdict[CellKey, dict[str, UnusedReason]] = field(
        default_factory=lambda: defaultdict(dict)
    )
    undated_row_numbers: set[int] = field(default_factory=set)

    def get_corrected_roles(self) -> dict[int, ColumnRole]:
        columns, column_count = self.correction.columns, len(self.sheet.column_letters)
        return {
            item.column_index: item.role for item in columns if item.column_index < column_count
        }

    def read_title(self, row: Row) -> bool:
        """Return whether `row` names a month or a year. Its other cells remain unused."""
        indexes = [key for key, text in row.cells.items() if is_title_text(text)]
        self.mark_cells(row, indexes, CellUse.HEADING)
        self.dates.read_title(" ".join(dict.fromkeys(row.cells[index] for index in indexes)))
        return bool(indexes)

    def add_entry(self, entry: Entry) -> None:
        self.entries.append(entry)
        limits.ASSIGNMENT_COUNT.check_value(len(self.entries))

    def mark_cells(self, row: Row, indexes: Iterable[int], use: CellUse) -> None:
        self.uses.update(((row.number, index), use) for index in indexes)

    def reject_text(self, row: Row, index: int, text: str, reason: UnusedReason) -> None:
        self.rejections[row.number, index][text] = reason

    def list_unused_cells(self) -> Iterator[UnusedCell]:
        for row in self.sheet.rows:
            for index in row.cells:
                letter = self.sheet.column_letters[index]
                for text, reason in self._find_unused_texts(row, index).items():
                    yield UnusedCell(self.sheet.name, row.number, letter, text, reason)

    def _find_unused_texts(self, row: Row, index: int) -> dict[str, UnusedReason]:
        rejections = self.rejections.get((row.number, index), {})
        if (row.number, index) in self.uses:
            return rejections
        if self.layout is Layout.SKIP:
            reason = UnusedReason.SHEET_SKIPPED
        elif self.roles.get(index) is ColumnRole.IGNORE:
            reason = UnusedReason.COLUMN_IGNORED
        elif row.number in self.undated_row_numbers:
            reason = UnusedReason.DATE_UNREADABLE
        else:
            reason = next(iter(rejections.values()), UnusedReason.NOT_RECOGNIZED)
        return {row.cells[index]: reason}
