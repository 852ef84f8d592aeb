"""Turns an uploaded file into entries, and accounts for every cell that is not part of one."""

import datetime as dt
import re
from collections import Counter
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, replace
from pathlib import PurePath
from typing import NamedTuple

from evencall.features.imports import limits
from evencall.features.imports.date_reader import DateReader
from evencall.features.imports.dates import (
    MONTH_NAME,
    DateOrder,
    DateParts,
    MonthTitle,
    collect_evident_years,
    parse_month_title,
    split_date,
    split_date_range,
)
from evencall.features.imports.errors import ScheduleFileError, SerializedError, UnreadableFileError
from evencall.features.imports.files.delimited import read_delimited_text
from evencall.features.imports.files.workbook import is_workbook, read_workbook
from evencall.features.imports.layouts.calendar import has_day_header, read_calendar
from evencall.features.imports.layouts.cells import is_time_off_title, join_task_parts
from evencall.features.imports.layouts.own_export import add_exported_names
from evencall.features.imports.layouts.table import read_table
from evencall.features.imports.options import KnownNames, Layout, ReadingOptions
from evencall.features.imports.reading import CellUse, Entry, SheetReading
from evencall.features.imports.sheets import Sheet

UNSUPPORTED_SUFFIXES = {".doc", ".docx", ".htm", ".html", ".ics", ".numbers", ".ods", ".pdf"}
# A file with more two-digit years than this probably has year-first dates such as 26-11-01.
MAX_TWO_DIGIT_YEAR_COUNT = 20
# A date order is not tried if it has more invalid dates than the other by this margin.
INVALID_DATE_MARGIN = 10
PERIOD_SHEET_NAME_PATTERN = re.compile(rf"\d|\b{MONTH_NAME}\b", re.IGNORECASE)
TABLE_LAYOUTS = (Layout.LIST, Layout.STAFF_COLUMNS)
FILE_READ_PERCENT = 20


class ImportedAssignment(NamedTuple):
    date: dt.date
    # None where the file names no position or task.
    position_name: str | None
    member_name: str


@dataclass(frozen=True)
class ParsedSchedule:
    readings: list[SheetReading]
    entries: list[Entry]
    problems: list[SerializedError]
    date_order: DateOrder
    # True if the other order fits as well and gives different dates.
    is_date_order_ambiguous: bool


def parse_schedule_file(filename: str, content: bytes) -> list[ImportedAssignment]:
    """Read a file without corrections. A row that needs one raises ScheduleFileError.

    Two names for one position and date are both returned; an exact repeat is returned once.
    """
    check_file(filename, content)
    schedule = parse_schedule(content, ReadingOptions(), KnownNames())
    if schedule.problems:
        raise ScheduleFileError(*schedule.problems[0])
    assignments = [
        ImportedAssignment(entry.date, entry.task or None, entry.name)
        for entry in schedule.entries
        if not entry.is_hand_off
    ]
    if not assignments:
        raise ScheduleFileError("import_no_schedule", "file has no row with a date and a name")
    return list(dict.fromkeys(assignments))


def check_file(filename: str, content: bytes) -> None:
    limits.FILE_SIZE.check_value(len(content))
    if (suffix := PurePath(filename).suffix.lower()) in UNSUPPORTED_SUFFIXES:
        raise UnreadableFileError(f"filename has suffix={suffix}")


def parse_schedule(
    content: bytes,
    options: ReadingOptions,
    known_names: KnownNames,
    report_progress: Callable[[int], None] = lambda percent: None,
) -> ParsedSchedule:
    """Raise ScheduleFileError only for what no correction can repair."""
    # The content decides the format, since report tools save text under workbook suffixes.
    sheets = read_workbook(content) if is_workbook(content) else [read_delimited_text(content)]
    if not any(sheet.rows for sheet in sheets):
        raise ScheduleFileError("import_no_schedule", "file has no cell with text")
    written_dates = _list_written_dates(sheets)
    orders = _list_date_orders(written_dates, options.date_order)
    years = collect_evident_years(written_dates)
    results: dict[DateOrder, list[SheetReading]] = {order: [] for order in orders}
    step_count = len(orders) * len(sheets)
    report_progress(FILE_READ_PERCENT)
    for order, readings in results.items():
        for reading in _read_sheets(sheets, order, years, options, known_names):
            readings.append(reading)
            limits.ASSIGNMENT_COUNT.check_value(sum(len(item.entries) for item in readings))
            done_count = sum(map(len, results.values()))
            report_progress(FILE_READ_PERCENT + 70 * done_count // step_count)

    problems = {
        order: [problem for reading in readings for problem in reading.problems]
        for order, readings in results.items()
    }
    min_problem_count = min(map(len, problems.values()))
    best_orders = [order for order in orders if len(problems[order]) == min_problem_count]
    entries, *other_entries = (list(_merge_sheets(results[order])) for order in best_orders)
    return ParsedSchedule(
        readings=results[best_orders[0]],
        entries=entries,
        problems=problems[best_orders[0]],
        date_order=best_orders[0],
        is_date_order_ambiguous=any(other != entries for other in other_entries),
    )


def _list_written_dates(sheets: Sequence[Sheet]) -> list[DateParts]:
    cells = {text for sheet in sheets for row in sheet.rows for text in row.cells.values()}
    lines = {text.partition("\n")[0] for text in cells if any(map(str.isdigit, text))}
    texts = (text for line in lines for text in split_date_range(line) or [line])
    return list(filter(None, map(split_date, texts)))


def _list_date_orders(
    written_dates: Sequence[DateParts], preferred_order: DateOrder
) -> list[DateOrder]:
    dates = [parts for parts in written_dates if parts.depends_on_order]
    year_count = len({parts.year for parts in dates if len(parts.year) == 2})
    if year_count > MAX_TWO_DIGIT_YEAR_COUNT:
        detail = f"dates end in {year_count} different two-digit years; expected four-digit years"
        raise ScheduleFileError("import_year_ambiguous", detail)
    invalid_counts = {
        DateOrder.MONTH_FIRST: sum(parts.month > 12 for parts in dates),
        DateOrder.DAY_FIRST: sum(parts.day > 12 for parts in dates),
    }
    max_invalid_count = min(invalid_counts.values()) + INVALID_DATE_MARGIN
    orders = [order for order in DateOrder if invalid_counts[order] <= max_invalid_count]
    return (
        sorted(orders, key=lambda order: order is not preferred_order)
        if dates
        else [preferred_order]
    )


def _read_sheets(
    sheets: Sequence[Sheet],
    order: DateOrder,
    evident_years: set[int],
    options: ReadingOptions,
    known_names: KnownNames,
) -> Iterator[SheetReading]:
    previous_dates = None
    for index, sheet in enumerate(sheets):
        correction = options.get_correction(index)
        dates = DateReader(order, evident_years, options.year, is_year_fixed=bool(options.year))
        # Sheets named `Dec` and `Jan` continue one sequence of years.
        if previous_dates and parse_month_title(sheet.name):
            dates.year, dates.previous_month = previous_dates.year, previous_dates.previous_month
        dates.read_title(sheet.name)
        if correction.month:
            year, month = map(int, correction.month.split("-"))
            dates.title, dates.needs_month = MonthTitle(month, year), True
        reading = SheetReading(sheet, correction, add_exported_names(sheet, known_names), dates)
        if correction.layout in TABLE_LAYOUTS:
            read_table(reading)
        elif correction.layout is None:
            reading = _read_undeclared_layout(reading)
        elif correction.layout is not Layout.SKIP:
            read_calendar(reading)
        previous_dates = reading.dates
        yield reading


def _read_undeclared_layout(reading: SheetReading) -> SheetReading:
    """A row of a table can resemble a calendar's header, as initials such as `M` and `T` do."""
    if has_day_header(reading.sheet):
        calendar = SheetReading(
            reading.sheet, reading.correction, reading.known_names, replace(reading.dates)
        )
        read_calendar(calendar)
        if calendar.problems or CellUse.DATE in calendar.uses.values() or calendar.entries:
            return calendar
    read_table(reading)
    return reading


def _merge_sheets(readings: Sequence[SheetReading]) -> Iterator[Entry]:
    """Sheets such as `Nov` and `Dec` continue one task. `Call` and `Vacation` are two tasks."""
    sheet_counts = Counter(
        task for reading in readings for task in {entry.task for entry in reading.entries}
    )
    for reading in readings:
        name = reading.sheet.name
        is_period = PERIOD_SHEET_NAME_PATTERN.search(name)
        is_time_off = is_time_off_title(name)
        for entry in reading.entries:
            if is_time_off or (sheet_counts[entry.task] > 1 and not is_period):
                yield entry._replace(task=join_task_parts(name, entry.task))
            else:
                yield entry
