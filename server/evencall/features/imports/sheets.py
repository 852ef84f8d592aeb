"""The form that every file format is converted to: sheets of text cells."""

import re
import unicodedata
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from string import ascii_uppercase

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
    # By column index. Blank columns are omitted too, so letters can be missing.
    column_letters: list[str]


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


def build_sheet(name: str, cells_by_row_number: Mapping[int, Mapping[int, str]]) -> Sheet:
    used_indexes = sorted({index for cells in cells_by_row_number.values() for index in cells})
    limits.COLUMN_COUNT.check_value(len(used_indexes))
    # The layout readers compare each row with every column.
    limits.CELL_COUNT.check_value(len(cells_by_row_number) * len(used_indexes))
    new_indexes = {index: new_index for new_index, index in enumerate(used_indexes)}
    rows = [
        Row(name, number, {new_indexes[index]: cells[index] for index in sorted(cells)})
        for number, cells in sorted(cells_by_row_number.items())
    ]
    return Sheet(name, rows, list(map(_format_column_letter, used_indexes)))


def _format_column_letter(index: int) -> str:
    quotient, remainder = divmod(index, len(ascii_uppercase))
    return (_format_column_letter(quotient - 1) if quotient else "") + ascii_uppercase[remainder]


def normalize_heading(text: str) -> str:
    return " ".join(re.findall(r"[^\W_]+", text.lower()))


def normalize_cells(values: Sequence[str]) -> dict[int, str]:
    texts = ((index, _normalize_text(value)) for index, value in enumerate(values) if value)
    return {index: text for index, text in texts if text}


def _normalize_text(value: str) -> str:
    """Collapse spaces but keep line breaks, which separate the entries of one cell."""
    text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", value[:MAX_CELL_LENGTH]))
    lines = (" ".join(line.split()) for line in text.splitlines())
    return "\n".join(filter(None, lines))
