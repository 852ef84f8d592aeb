"""Renders the XLSX workbooks of the schedule and of the call report."""

import re
from collections.abc import Sequence
from datetime import date
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.properties import PageSetupProperties
from openpyxl.worksheet.worksheet import Worksheet

from evencall.core.tallies.schemas import TalliesResponse
from evencall.domain.formatting import format_full_date
from evencall.features.exports.position_hours import describe_time_zones
from evencall.features.exports.report import list_report_entries
from evencall.features.exports.report_rows import build_entry_rows, build_member_rows
from evencall.features.exports.rows import (
    CellValue,
    Rows,
    build_hours_rows,
    build_schedule_rows,
    build_tally_rows,
)
from evencall.features.exports.schedule_table import ScheduleTable

HEADER_ROW_NUMBER = 2
# In characters; leaves space for the header's filter button.
COLUMN_PADDING = 4
TITLE_FONT = Font(name="Calibri", size=13, bold=True)
HEADER_FONT = Font(name="Calibri", size=11, bold=True)
DRAFT_FONT = Font(name="Calibri", size=11, italic=True)
HEADER_FILL = PatternFill("solid", fgColor="E5E5EA")
# Valid in a name, but not in XML.
NONCHARACTER_PATTERN = re.compile("[\ufffe\uffff]")


def render_schedule_workbook(
    table: ScheduleTable, yearly_tallies: Sequence[TalliesResponse]
) -> bytes:
    workbook = _create_workbook()
    _add_schedule_sheet(workbook, table)
    period = _format_period(yearly_tallies[0].start_date, yearly_tallies[-1].end_date)
    title = f"Tallies for whole years, {period}: {table.group.name}"
    _add_sheet(workbook, "Tallies", title, build_tally_rows(table, yearly_tallies))
    title = describe_time_zones(table.calendar, table.dates)
    _add_sheet(workbook, "Hours", title, build_hours_rows(table))
    return _save_workbook(workbook)


def render_report_workbook(table: ScheduleTable) -> bytes:
    workbook, entries = _create_workbook(), list_report_entries(table)
    period = _format_period(table.dates.start, table.dates.end)
    title = f"Call report, {period}: {table.group.name}"
    if any(entry.month not in table.complete_months for entry in entries):
        title += " (includes draft months)"
    sheet = _add_sheet(workbook, "By member", title, build_member_rows(table, entries))
    for cell in sheet[sheet.max_row]:
        cell.font = HEADER_FONT
    # Sorting would move the total among the members.
    sheet.auto_filter.ref = None
    _add_sheet(workbook, "By month and position", title, build_entry_rows(table, entries))
    return _save_workbook(workbook)


def _create_workbook() -> Workbook:
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    workbook.properties.creator = "Evencall"
    return workbook


def _save_workbook(workbook: Workbook) -> bytes:
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _format_period(start_date: date, end_date: date) -> str:
    return f"{format_full_date(start_date)} to {format_full_date(end_date)}"


def _add_schedule_sheet(workbook: Workbook, table: ScheduleTable) -> None:
    title = f"Call schedule: {table.group.name}"
    if any(map(table.is_draft, table.dates)):
        title += " (draft days are in italics)"
    sheet = _add_sheet(workbook, "Schedule", title, build_schedule_rows(table))
    for day, cells in zip(table.dates, sheet.iter_rows(HEADER_ROW_NUMBER + 1), strict=True):
        if table.is_draft(day):
            for cell in cells:
                cell.font = DRAFT_FONT


def _add_sheet(workbook: Workbook, name: str, title: str, rows: Rows) -> Worksheet:
    sheet: Worksheet = workbook.create_sheet(name)
    sheet.append([_create_cell(sheet, title)])
    for row in rows:
        sheet.append([_create_cell(sheet, value) for value in row])
    sheet["A1"].font = TITLE_FONT
    for cell in sheet[HEADER_ROW_NUMBER]:
        cell.font, cell.fill = HEADER_FONT, HEADER_FILL
    for column_number, values in enumerate(zip(*rows, strict=True), start=1):
        text_length = max(len(line) for value in values for line in str(value).split("\n"))
        dimension = sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = text_length + COLUMN_PADDING
    last_cell = sheet.cell(sheet.max_row, sheet.max_column)
    sheet.auto_filter.ref = f"A{HEADER_ROW_NUMBER}:{last_cell.coordinate}"
    sheet.freeze_panes = f"B{HEADER_ROW_NUMBER + 1}"
    sheet.print_title_rows = f"1:{HEADER_ROW_NUMBER}"
    sheet.sheet_properties.pageSetUpPr = PageSetupProperties(fitToPage=True)
    sheet.page_setup.fitToHeight = 0
    return sheet


def _create_cell(sheet: Worksheet, value: CellValue) -> Cell | float | date | None:
    if not isinstance(value, str):
        return value
    cell = WriteOnlyCell(sheet, NONCHARACTER_PATTERN.sub("\ufffd", value))
    # openpyxl infers a formula from a leading "=", and an error from text such as "#N/A".
    cell.data_type = "s"
    # Keeps the cell text after a user edits it in Excel.
    cell.quotePrefix = True
    if "\n" in value:
        cell.alignment = Alignment(wrap_text=True)
    return cell
