"""Turns the dates of one sheet into days, with the year and month that they leave out."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date

from evencall.domain.dates import DateRange
from evencall.domain.schemas import MAX_YEAR, MIN_YEAR
from evencall.features.imports.dates import (
    WEEKDAY_NAMES,
    WEEKDAY_PATTERN,
    DateOrder,
    MonthTitle,
    find_year,
    has_year_span,
    is_title_text,
    parse_month_title,
    parse_weekday,
    parse_year,
    split_date,
    split_date_range,
    split_serial_date,
)
from evencall.features.imports.sheets import Row

DAY_NUMBER_PATTERN = re.compile(r"([1-9]|0[1-9]|[12]\d|3[01])(?:st|nd|rd|th|\.0?)?")
MONTH_NUMBER_PATTERN = re.compile(r"0?[1-9]|1[0-2]")
# Months further apart than this, as December and January are, belong to adjacent years.
MAX_MONTH_STEP = 9
MAX_RANGE_DAY_COUNT = 366
# Under a title such as `2026-27`, an earlier month can be in either year.
ACADEMIC_YEAR_FIRST_MONTH = 7


@dataclass
class DateReader:
    order: DateOrder
    # The years in which a text such as `Nov 2, 26` is a date, and not a list of two days.
    evident_years: Collection[int]
    # The year of the previous date without one, or of the title.
    year: int | None = None
    # True if the editor chose `year`.
    is_year_fixed: bool = False
    # The month of day numbers.
    title: MonthTitle | None = None
    previous_month: int | None = None
    # True if the title names `year` and the next one.
    is_year_span: bool = False
    # True if dates without a year precede the title.
    has_earlier_dates: bool = False
    # What the sheet left out, so that the editor is offered to set it.
    needs_year: bool = False
    needs_month: bool = False
    first_assumed_year: int | None = None

    def read_title(self, text: str) -> None:
        self.title = parse_month_title(text) or self.title
        if (year := find_year(text)) and not self.is_year_fixed:
            self.is_year_span = has_year_span(text)
            self.has_earlier_dates |= self.previous_month is not None
            self.year, self.previous_month = year, None

    def read_month_cell(self, row: Row, text: str) -> None:
        """`text` is a month's name or number, a year, or both."""
        if MONTH_NUMBER_PATTERN.fullmatch(text):
            self.title = MonthTitle(int(text), None)
        elif is_title_text(text):
            self.read_title(text)
        else:
            # The rows below must not take the month above.
            self.title = None
            raise row.build_error("import_date_invalid", "{value} is not a month or a year", text)

    def resolve_month(self, row: Row) -> date:
        """Return the first day of the month to which the day numbers in `row` belong."""
        if self.title is None:
            self.needs_month = True
            cause = "dates have no year; expected a title with a month and a year above this row"
            raise row.build_error("import_month_missing", cause)
        month, year = self.title
        return date(year or self._assume_year(row, str(month), month), month, 1)

    def parse_date(self, row: Row, text: str, default_year: int | None = None) -> date:
        """Return the date in `text`, a cell of `row` that is required to hold one."""
        if not text:
            raise row.build_error("import_date_missing", "name has no date")
        year, month, day_number = self._split_date(row, text)
        try:
            day = date(
                year or default_year or self._assume_year(row, text, month), month, day_number
            )
        except ValueError as error:
            raise row.build_error("import_date_invalid", "{value} is not a date", text) from error
        if not MIN_YEAR <= day.year <= MAX_YEAR:
            cause = f"{{value}} is outside the years {MIN_YEAR} to {MAX_YEAR}"
            raise row.build_error("import_date_out_of_range", cause, text)
        if weekday_match := WEEKDAY_PATTERN.search(text.lower()):
            require_weekday(row, day, parse_weekday(weekday_match[1]))
        return day

    def parse_range(self, row: Row, text: str, last_text: str = "") -> DateRange:
        """`text` is a date or a range. An end without a year takes it from the other end."""
        first_text, last_text = split_date_range(text) or (text, last_text)
        if not (first_text and last_text):
            day = self.parse_date(row, first_text)
            return DateRange(day, day)
        _, first_month, _ = self._split_date(row, first_text)
        last_year, last_month, _ = self._split_date(row, last_text)
        year_step = int(last_month < first_month)
        first = self.parse_date(row, first_text, last_year and last_year - year_step)
        last = self.parse_date(row, last_text, first.year + year_step)
        if not 0 <= (last - first).days < MAX_RANGE_DAY_COUNT:
            cause = f"range from {{value}} is reversed or exceeds {MAX_RANGE_DAY_COUNT} days"
            raise row.build_error("import_date_range", cause, text)
        return DateRange(first, last)

    def _split_date(self, row: Row, text: str) -> tuple[int | None, int, int]:
        """Return the year, the month and the day."""
        if match := DAY_NUMBER_PATTERN.fullmatch(text.lower()):
            month_start = self.resolve_month(row)
            return month_start.year, month_start.month, int(match[1])
        parts = split_date(text) or split_serial_date(text)
        if parts is None:
            raise row.build_error("import_date_invalid", "{value} is not a date", text)
        year = parse_year(parts.year) if parts.year else None
        if parts.may_be_day_list and year not in self.evident_years:
            raise row.build_error("import_date_invalid", "{value} can be a list of days", text)
        if parts.depends_on_order and self.order is DateOrder.DAY_FIRST:
            return year, parts.day, parts.month
        return year, parts.month, parts.day

    def _assume_year(self, row: Row, text: str, month: int) -> int:
        self.needs_year = True
        is_first_in_span = self.is_year_span and self.previous_month is None
        if self.year and is_first_in_span and month < ACADEMIC_YEAR_FIRST_MONTH:
            self.year = self.year + 1 if self.has_earlier_dates else None
        if self.year is None:
            raise row.build_error("import_year_missing", "dates have no year; value={value}", text)
        if month <= 12:
            step = month - (self.previous_month or month)
            self.year += (step < -MAX_MONTH_STEP) - (step > MAX_MONTH_STEP)
            self.previous_month = month
        self.first_assumed_year = self.first_assumed_year or self.year
        return self.year


def require_weekday(row: Row, day: date, weekday: int | None) -> None:
    """A weekday that contradicts its date reveals a wrong year or a wrong date order."""
    if weekday is not None and weekday != day.weekday():
        cause = f"{{value}} is not a {WEEKDAY_NAMES[weekday].title()}"
        raise row.build_error("import_weekday_mismatch", cause, day.isoformat())
