"""Reads a workbook from standard input, and pickles its visible sheets to standard output."""

import datetime as dt
import io
import pickle
import resource
import sys
from collections.abc import Sequence
from contextlib import suppress

from python_calamine import (
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from evencall.features.imports import limits
from evencall.features.imports.errors import ScheduleFileError, SerializedError, UnreadableFileError
from evencall.features.imports.sheets import Sheet, SizeCounter, build_sheet, normalize_cells

RESOURCE_LIMITS = {
    resource.RLIMIT_AS: limits.WORKBOOK_MEMORY_SIZE.maximum,
    resource.RLIMIT_CPU: limits.WORKBOOK_CPU_SECONDS.maximum,
    # A core dump would write the workbook to disk.
    resource.RLIMIT_CORE: 0,
}


def main() -> None:
    for resource_id, maximum in RESOURCE_LIMITS.items():
        # macOS rejects RLIMIT_AS, and no system lets a process raise a lower limit.
        with suppress(ValueError):
            resource.setrlimit(resource_id, (maximum, maximum))
    result: list[Sheet] | SerializedError
    try:
        result = _read_sheets(sys.stdin.buffer.read())
    except ScheduleFileError as error:
        result = error.serialize_arguments()
    except BaseException as error:
        # A Rust panic on a damaged file does not derive from Exception.
        result = UnreadableFileError(
            f"workbook raised {type(error).__name__}"
        ).serialize_arguments()
    pickle.dump(result, sys.stdout.buffer)


def _read_sheets(content: bytes) -> list[Sheet]:
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    limits.SHEET_COUNT.check_value(len(workbook.sheet_names))
    counter = SizeCounter()
    return [
        _read_sheet(workbook.get_sheet_by_index(index, load_merged_cells=True), counter)
        for index, metadata in enumerate(workbook.sheets_metadata)
        if (metadata.typ, metadata.visible) == (SheetTypeEnum.WorkSheet, SheetVisibleEnum.Visible)
    ]


def _read_sheet(sheet: CalamineSheet, counter: SizeCounter) -> Sheet:
    last_row_index, last_column_index = sheet.end or (0, 0)
    limits.ROW_COUNT.check_value(last_row_index + 1)
    limits.CELL_COUNT.check_value((last_row_index + 1) * (last_column_index + 1))
    cells_by_row = {}
    rows: Sequence[Sequence[object]] = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    for number, values in enumerate(rows, 1):
        texts = [_format_value(value) for value in values]
        counter.add_row(texts)
        if cells := normalize_cells(texts):
            cells_by_row[number] = cells
    # A name that is merged across several days applies to each of them.
    for (top, left), (bottom, right) in sheet.merged_cell_ranges:
        if text := cells_by_row.get(top + 1, {}).get(left):
            numbers, indexes = range(top + 1, bottom + 2), range(left, right + 1)
            cell_count = len(numbers) * len(indexes)
            counter.add_cells(cell_count, cell_count * len(text))
            for number in numbers:
                cells_by_row.setdefault(number, {}).update(dict.fromkeys(indexes, text))
    return build_sheet(sheet.name, cells_by_row)


def _format_value(value: object) -> str:
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, dt.datetime):
        return value.isoformat(" ", "minutes").removesuffix(" 00:00")
    if isinstance(value, dt.time):
        return value.isoformat("minutes")
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value)


if __name__ == "__main__":
    main()
