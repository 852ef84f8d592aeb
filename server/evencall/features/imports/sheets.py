"""The form that every file format is converted to: sheets of text cells."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from evencall.features.imports import limits
from evencall.features.imports.errors import ScheduleFileError

MAX_CELL_LENGTH = 1000
MAX_QUOTED_VALUE_LENGTH = 40
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u2060\ufeff]")


@dataclass(frozen=True)
class Row:
    # Empty in a text file.
    sheet_name: str
    # Counted from 1, as a spreadsheet shows it.
    number: int
    # The non-empty cells by column index, in column order.
    cells: dict[int, str]

    def get_cell(self, column_index: int) -> str:
        return self.cells.get(column_index, "")

    def list_distinct_values(self) -> list[str]:
        """A merged cell repeats its value in each column, and appears once here."""
        return list(dict.fromkeys(self.cells.values()))

    def build_error(self, code: str, cause: str, value: str = "") -> ScheduleFileError:
        """`cause` may contain `{value}`."""
        value = value[:MAX_QUOTED_VALUE_LENGTH]
        prefix = f"sheet {self.sheet_name}, " if self.sheet_name else ""
        detail = f"{prefix}row {self.number}: {cause.format(value=value)}"
        return ScheduleFileError(
            code, detail, {"sheet": self.sheet_name, "row": self.number, "value": value}
        )


@dataclass(frozen=True)
class Sheet:
    name: str
    # Blank rows are omitted.
    rows: list[Row]


@dataclass
class SizeCounter:
    """Enforces the size limits across all sheets while a file is read."""

    row_count: int = 0
    cell_count: int = 0
    character_count: int = 0

    def add_cells(self, cell_count: int, character_count: int) -> None:
        self.cell_count += cell_count
        self.character_count += character_count
        limits.CELL_COUNT.check_value(self.cell_count)
        limits.CHARACTER_COUNT.check_value(self.character_count)

    def add_row(self, values: Sequence[str]) -> None:
        self.row_count += 1
        limits.ROW_COUNT.check_value(self.row_count)
        self.add_cells(len(values), sum(map(len, values)))


def normalize_cells(values: Sequence[str]) -> dict[int, str]:
    texts = ((index, _normalize_text(value)) for index, value in enumerate(values) if value)
    return {index: text for index, text in texts if text}


def _normalize_text(value: str) -> str:
    """Collapse spaces but keep line breaks, which separate the entries of one cell."""
    text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", value[:MAX_CELL_LENGTH]))
    lines = (" ".join(line.split()) for line in text.splitlines())
    return "\n".join(filter(None, lines))
