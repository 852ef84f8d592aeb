"""Describes how a file was read, so that the editor can check and correct it."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import islice

from evencall.features.imports import upload_schemas as schemas
from evencall.features.imports.options import MAX_LISTED_COLUMN_COUNT
from evencall.features.imports.parser import ParsedSchedule
from evencall.features.imports.reading import SheetReading, UnusedCell, UnusedReason
from evencall.features.imports.sheets import Row

MAX_LISTED_PROBLEM_COUNT = 5
MAX_LISTED_UNUSED_CELL_COUNT = 1000
MAX_TEXT_LENGTH = 80
FIRST_ROW_COUNT = 6
# How many of the first rows lie above the first row with an entry.
LEADING_ROW_COUNT = 3
MAX_CELLS_PER_ROW = 9
MAX_ENTRIES_PER_ROW = 3
SAMPLE_COUNT = 3
SAMPLED_ROW_COUNT = 50


def build_file_summary(schedule: ParsedSchedule) -> schemas.ImportFileSummary:
    readings = {index: item for index, item in enumerate(schedule.readings) if item.sheet.rows}
    dates = [entry.date for entry in schedule.entries if not entry.is_hand_off]
    years = (item.dates.first_assumed_year for item in readings.values())
    return schemas.ImportFileSummary(
        start_date=min(dates, default=None),
        end_date=max(dates, default=None),
        row_count=len(dates),
        date_order=schedule.date_order,
        is_date_order_ambiguous=schedule.is_date_order_ambiguous,
        skipped_sheet_names=[
            item.sheet.name for item in readings.values() if item.sheet.name and not item.entries
        ],
        needs_year=any(item.dates.needs_year for item in readings.values()),
        year=next(filter(None, years), None),
        sheets=[_build_sheet(index, reading) for index, reading in readings.items()],
        problems=[
            schemas.ImportProblemResponse.model_validate(problem)
            for problem in schedule.problems[:MAX_LISTED_PROBLEM_COUNT]
        ],
        problem_count=len(schedule.problems),
        unused=_group_unused_cells(schedule.readings),
    )


def _build_sheet(sheet_index: int, reading: SheetReading) -> schemas.ImportSheetResponse:
    rows = reading.sheet.rows
    first_number = min((entry.row_number for entry in reading.entries), default=0)
    leading_count = sum(row.number < first_number for row in rows)
    rows = rows[max(leading_count - LEADING_ROW_COUNT, 0) :]
    return schemas.ImportSheetResponse(
        sheet_index=sheet_index,
        name=reading.sheet.name,
        layout=reading.layout,
        entry_count=len(reading.entries),
        needs_month=reading.dates.needs_month,
        columns=[
            schemas.ImportColumnResponse(
                column_index=index,
                letter=reading.sheet.column_letters[index],
                samples=_list_samples(rows, index),
                role=role,
            )
            for index, role in reading.roles.items()
            if index < MAX_LISTED_COLUMN_COUNT
        ],
        first_rows=[_build_row(reading, row) for row in rows[:FIRST_ROW_COUNT]],
    )


def _list_samples(rows: Sequence[Row], index: int) -> list[str]:
    texts = (
        row.cells[index][:MAX_TEXT_LENGTH]
        for row in rows[:SAMPLED_ROW_COUNT]
        if index in row.cells and len(row.list_distinct_values()) > 1
    )
    return list(dict.fromkeys(texts))[:SAMPLE_COUNT]


def _build_row(reading: SheetReading, row: Row) -> schemas.ImportRowResponse:
    entries = [entry for entry in reading.entries if entry.row_number == row.number]
    return schemas.ImportRowResponse(
        row_number=row.number,
        cells=[
            schemas.ImportCellResponse(
                text=text[:MAX_TEXT_LENGTH], use=reading.uses.get((row.number, index))
            )
            for index, text in islice(row.cells.items(), MAX_CELLS_PER_ROW)
        ],
        entries=[
            schemas.ImportEntryResponse(
                date=day, task=task[:MAX_TEXT_LENGTH], name=name[:MAX_TEXT_LENGTH]
            )
            for day, task, name, *_ in entries[:MAX_ENTRIES_PER_ROW]
        ],
        entry_count=len(entries),
    )


def _group_unused_cells(
    readings: Sequence[SheetReading],
) -> list[schemas.ImportUnusedGroupResponse]:
    cells_by_reason: dict[UnusedReason, list[UnusedCell]] = defaultdict(list)
    for reading in readings:
        for cell in reading.list_unused_cells():
            cells_by_reason[cell.reason].append(cell)
    return [
        schemas.ImportUnusedGroupResponse(
            reason=reason,
            cells=[
                schemas.ImportUnusedCellResponse.model_validate(
                    cell._replace(text=cell.text[:MAX_TEXT_LENGTH])
                )
                for cell in cells[:MAX_LISTED_UNUSED_CELL_COUNT]
            ],
            cell_count=len(cells),
        )
        for reason in UnusedReason
        if (cells := cells_by_reason[reason])
    ]
