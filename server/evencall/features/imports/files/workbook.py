"""Reads the visible sheets of an XLSX workbook."""

import re
from collections.abc import Iterable, Sequence
from datetime import datetime

from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.cell_range import CellRange

from evencall.features.imports import limits
from evencall.features.imports.errors import ScheduleFileError, UnreadableFileError
from evencall.features.imports.files.archive import unpack_archive
from evencall.features.imports.sheets import Row, Sheet, SizeCounter, normalize_cells

# openpyxl omits merged ranges in read-only mode, and otherwise allocates every cell of each one.
MERGED_RANGE_PATTERN = re.compile(rb"""<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+\d+:[A-Z]+\d+)""")

CellsByRowNumber = dict[int, dict[int, str]]


def read_workbook(content: bytes) -> list[Sheet]:
    try:
        return _read_sheets(content)
    except ScheduleFileError:
        raise
    except Exception as error:
        # For a damaged file, zipfile, zlib and openpyxl raise errors with no common base class.
        raise UnreadableFileError(f"workbook raised {type(error).__name__}") from error


def _read_sheets(content: bytes) -> list[Sheet]:
    reader = ExcelReader(unpack_archive(content), read_only=True, data_only=True, keep_links=False)
    path_by_title = _find_sheet_paths(reader)
    reader.read()
    counter = SizeCounter()
    sheets = []
    for worksheet in reader.wb.worksheets:
        if worksheet.sheet_state != "visible":
            continue
        title = worksheet.title
        # The declared dimensions can be smaller or far larger than the data.
        worksheet.reset_dimensions()
        cells_by_row = _read_cells(worksheet.iter_rows(values_only=True), counter)
        for reference in MERGED_RANGE_PATTERN.findall(reader.archive.read(path_by_title[title])):
            _fill_merged_range(cells_by_row, CellRange(reference.decode()), counter)
        rows = [
            Row(title, number, dict(sorted(cells.items())))
            for number, cells in sorted(cells_by_row.items())
        ]
        sheets.append(Sheet(title, rows))
    return sheets


def _find_sheet_paths(reader: ExcelReader) -> dict[str, str]:
    reader.read_manifest()
    reader.read_workbook()
    sheets = list(reader.parser.find_sheets())
    limits.SHEET_COUNT.check_value(len(sheets))
    path_by_title = {sheet.name: relationship.target for sheet, relationship in sheets}
    if len(set(path_by_title.values())) < len(sheets):
        raise UnreadableFileError("two sheets have the same title or archive entry")
    return path_by_title


def _read_cells(rows: Iterable[Sequence[object]], counter: SizeCounter) -> CellsByRowNumber:
    cells_by_row = {}
    for number, values in enumerate(rows, 1):
        texts = [_format_value(value) for value in values]
        counter.add_row(texts)
        if cells := normalize_cells(texts):
            cells_by_row[number] = cells
    return cells_by_row


def _format_value(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value)


def _fill_merged_range(
    cells_by_row: CellsByRowNumber, merged: CellRange, counter: SizeCounter
) -> None:
    """A name that is merged across several days applies to each of them."""
    row_numbers = range(merged.min_row, merged.max_row + 1)
    column_indexes = range(merged.min_col - 1, merged.max_col)
    if text := cells_by_row.get(row_numbers[0], {}).get(column_indexes[0]):
        cell_count = len(row_numbers) * len(column_indexes)
        counter.add_cells(cell_count, cell_count * len(text))
        for number in row_numbers:
            cells_by_row.setdefault(number, {}).update(dict.fromkeys(column_indexes, text))
