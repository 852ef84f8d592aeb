"""Turns an uploaded file into assignments, or raises ScheduleFileError with the cause."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import PurePath

from evencall.features.imports import limits
from evencall.features.imports.dates import MONTH_NAME, DateOrder, split_date
from evencall.features.imports.errors import ScheduleFileError, UnreadableFileError
from evencall.features.imports.files.delimited import read_delimited_text
from evencall.features.imports.files.workbook import read_workbook
from evencall.features.imports.layouts.amion import find_amion_columns, read_amion_report
from evencall.features.imports.layouts.entries import ImportedAssignment
from evencall.features.imports.layouts.qgenda import is_qgenda_export, read_qgenda_export
from evencall.features.imports.layouts.table import read_table
from evencall.features.imports.layouts.wall_calendar import read_wall_calendar
from evencall.features.imports.layouts.weeks import split_weeks
from evencall.features.imports.sheets import Sheet

ZIP_SIGNATURE = b"PK\x03\x04"
UNSUPPORTED_SUFFIXES = {".docx", ".htm", ".html", ".ics", ".numbers", ".ods", ".pdf"}
# A file with more two-digit years than this probably has year-first dates such as 26-11-01.
MAX_TWO_DIGIT_YEAR_COUNT = 20
PERIOD_SHEET_NAME_PATTERN = re.compile(rf"\d|\b{MONTH_NAME}\b", re.IGNORECASE)

AssignmentsBySheet = dict[str, list[ImportedAssignment]]


@dataclass(frozen=True)
class ParsedSchedule:
    assignments: list[ImportedAssignment]
    date_order: DateOrder
    # True if the other order is valid too and gives different dates.
    is_date_order_ambiguous: bool
    skipped_sheet_names: list[str]


def parse_schedule_file(filename: str, content: bytes) -> list[ImportedAssignment]:
    """Two names for one position and date are both returned; an exact repeat is returned once."""
    return parse_schedule(filename, content, DateOrder.MONTH_FIRST).assignments


def parse_schedule(filename: str, content: bytes, preferred_order: DateOrder) -> ParsedSchedule:
    """Read every date in one order: `preferred_order` if the file is valid in both."""
    sheets = _read_sheets(filename, content)
    results: dict[DateOrder, AssignmentsBySheet] = {}
    errors = []
    for order in _list_date_orders(sheets, preferred_order):
        try:
            results[order] = _read_assignments(sheets, order)
        except ScheduleFileError as error:
            errors.append(error)
    if not results:
        raise errors[0]
    order, result = next(iter(results.items()))
    assignments = list(dict.fromkeys(_merge_sheets(result)))
    if not assignments:
        raise ScheduleFileError("import_no_schedule", "file has no row with a date and a name")
    return ParsedSchedule(
        assignments=assignments,
        date_order=order,
        is_date_order_ambiguous=any(other != result for other in results.values()),
        skipped_sheet_names=[item.name for item in sheets if item.rows and not result[item.name]],
    )


def _read_sheets(filename: str, content: bytes) -> list[Sheet]:
    """The content decides the format, since report tools save text under workbook suffixes."""
    limits.FILE_SIZE.check_value(len(content))
    if (suffix := PurePath(filename).suffix.lower()) in UNSUPPORTED_SUFFIXES:
        raise UnreadableFileError(f"filename has suffix={suffix}")
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content)
    return [read_delimited_text(content)]


def _list_date_orders(sheets: Sequence[Sheet], preferred_order: DateOrder) -> list[DateOrder]:
    """Put the order that more dates fit first, so that its error names the mistyped date."""
    cells = (text for sheet in sheets for row in sheet.rows for text in row.cells.values())
    dates = [parts for parts in map(split_date, set(cells)) if parts and parts.depends_on_order]
    if not dates:
        return [preferred_order]
    year_count = len({parts.year for parts in dates if len(parts.year) == 2})
    if year_count > MAX_TWO_DIGIT_YEAR_COUNT:
        detail = f"dates end in {year_count} different two-digit years; expected four-digit years"
        raise ScheduleFileError("import_year_ambiguous", detail)
    misfit_counts = {
        DateOrder.MONTH_FIRST: sum(parts.month > 12 for parts in dates if parts.year),
        DateOrder.DAY_FIRST: sum(parts.day > 12 for parts in dates if parts.year),
    }
    return sorted(DateOrder, key=lambda order: (misfit_counts[order], order != preferred_order))


def _read_assignments(sheets: Sequence[Sheet], order: DateOrder) -> AssignmentsBySheet:
    result: AssignmentsBySheet = {sheet.name: [] for sheet in sheets}
    entries = ((sheet, assignment) for sheet in sheets for assignment in _read_sheet(sheet, order))
    for assignment_count, (sheet, assignment) in enumerate(entries, 1):
        limits.ASSIGNMENT_COUNT.check_value(assignment_count)
        result[sheet.name].append(assignment)
    return result


def _read_sheet(sheet: Sheet, order: DateOrder) -> Iterator[ImportedAssignment]:
    if amion_columns := find_amion_columns(sheet):
        return read_amion_report(sheet, amion_columns, order)
    if weeks := split_weeks(sheet, order):
        return read_qgenda_export(weeks) if is_qgenda_export(weeks) else read_wall_calendar(weeks)
    return read_table(sheet, order)


def _merge_sheets(result: AssignmentsBySheet) -> Iterator[ImportedAssignment]:
    """Sheets such as `Nov` and `Dec` continue one task. `Call` and `Vacation` are two tasks."""
    sheet_counts = Counter(
        task for items in result.values() for task in {item.position_name for item in items}
    )
    for sheet_name, assignments in result.items():
        is_period = PERIOD_SHEET_NAME_PATTERN.search(sheet_name)
        for item in assignments:
            if is_period or sheet_counts[item.position_name] == 1:
                yield item
            else:
                task = ": ".join(filter(None, [sheet_name, item.position_name]))
                yield item._replace(position_name=task)
