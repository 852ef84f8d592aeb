"""Parses dates, weekdays and month titles.

dateutil's parser is unsuitable: it fills in a missing year, and swaps day and month per value.
"""

import re
from datetime import date, timedelta
from enum import StrEnum
from typing import NamedTuple

from evencall.domain.schemas import MAX_YEAR, MIN_YEAR
from evencall.features.imports.sheets import Row

MONTH_PREFIXES = (
    "jan",
    "feb",
    "mar",
    "apr",
    "may",
    "jun",
    "jul",
    "aug",
    "sep",
    "oct",
    "nov",
    "dec",
)
WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
MAX_DATE_LENGTH = 60
EXCEL_EPOCH = date(1899, 12, 30)

MONTH_NAME = (
    r"(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
YEAR = r"['’]?(?P<year>\d{4}|\d{2})"
SEPARATOR = r"[-–/., ]{1,3}"
WEEKDAY_PATTERN = re.compile(r"\(?\b(mon|tue|wed|thu|fri|sat|sun)(?:s|r|rs|nes|ur)?(?:day)?\b\)?")
TIME_PATTERN = re.compile(
    r"(?:t|,? (?:at )?)\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?| ?[ap]m)"
    r" ?(?:z|utc|[+-]\d\d(?::?\d\d)?)?$"
)
NUMERIC_DATE_PATTERN = re.compile(rf"(?P<month>\d{{1,2}}){SEPARATOR}{DAY}(?:{SEPARATOR}{YEAR})?")
DATE_PATTERNS = (
    re.compile(rf"(?P<year>\d{{4}}){SEPARATOR}(?P<month>\d{{1,2}}){SEPARATOR}{DAY}"),
    NUMERIC_DATE_PATTERN,
    re.compile(rf"{MONTH_NAME}{SEPARATOR}{DAY}(?:{SEPARATOR}{YEAR})?"),
    re.compile(rf"{DAY}(?: of |{SEPARATOR})?{MONTH_NAME}(?:(?:{SEPARATOR})?{YEAR})?"),
    re.compile(rf"(?P<year>\d{{4}}){SEPARATOR}{MONTH_NAME}{SEPARATOR}{DAY}"),
    re.compile(r"(?P<year>20\d\d)(?P<month>[01]\d)(?P<day>[0-3]\d)"),
)
DECIMAL_PATTERN = re.compile(r"-?\d+[.,]\d+")
SERIAL_DATE_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
MONTH_TITLE_PATTERNS = (
    re.compile(rf"(?<!\d[- ])\b{MONTH_NAME}(?:{SEPARATOR})?(?P<year>20\d\d)\b"),
    re.compile(rf"^{MONTH_NAME}(?:-| ?['’])(?P<year>\d\d)$"),
    re.compile(rf"^(?P<year>20\d\d){SEPARATOR}{MONTH_NAME}$"),
    re.compile(r"^(?P<year>20\d\d)[-/](?P<month>0?[1-9]|1[0-2])$"),
    re.compile(r"^(?P<month>0?[1-9]|1[0-2])[-/](?P<year>20\d\d)$"),
)


class DateOrder(StrEnum):
    MONTH_FIRST = "month_first"
    DAY_FIRST = "day_first"


class DateParts(NamedTuple):
    # As written: empty, or 2 or 4 digits.
    year: str
    month: int
    day: int
    # True if DAY_FIRST swaps `month` and `day`.
    depends_on_order: bool


def split_date(text: str) -> DateParts | None:
    """Return the parts of text that has the form of a date, whether or not that date exists."""
    if len(text) > MAX_DATE_LENGTH or not any(map(str.isdigit, text)):
        return None
    if DECIMAL_PATTERN.fullmatch(text):
        return None
    text = WEEKDAY_PATTERN.sub("", text.lower().replace("\n", " "))
    text = TIME_PATTERN.sub("", text.strip(" ,.-'"))
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            month, day = _parse_month(match["month"]), int(match["day"])
            return DateParts(match["year"] or "", month, day, pattern is NUMERIC_DATE_PATTERN)
    return None


def has_date_form(text: str) -> bool:
    """Unlike `split_date`, accept a serial number; for cells in which a date is expected."""
    return bool(split_date(text) or _split_serial_date(text))


def parse_date(row: Row, text: str, order: DateOrder) -> date:
    """Return the date in `text`, a cell of `row` that is required to hold one."""
    if not text:
        raise row.build_error("import_date_missing", "name has no date")
    parts = split_date(text) or _split_serial_date(text)
    if parts and not parts.year:
        raise row.build_error("import_year_missing", "dates have no year; value={value}", text)
    day = _build_date(parts, order) if parts else None
    if day is None:
        raise row.build_error("import_date_invalid", "{value} is not a date", text)
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        cause = f"{{value}} is outside the years {MIN_YEAR} to {MAX_YEAR}"
        raise row.build_error("import_date_out_of_range", cause, text)
    if weekday_match := WEEKDAY_PATTERN.search(text.lower()):
        require_weekday(row, day, parse_weekday(weekday_match[1]))
    return day


def parse_weekday(text: str) -> int | None:
    """Return 0 for Monday to 6 for Sunday, given at least the first two letters."""
    prefix = text.lower().rstrip(".")
    indexes = (index for index, name in enumerate(WEEKDAY_NAMES) if name.startswith(prefix))
    return next(indexes, None) if len(prefix) > 1 else None


def require_weekday(row: Row, day: date, weekday: int | None) -> None:
    """A weekday that contradicts its date reveals a wrong year or a wrong date order."""
    if weekday is not None and weekday != day.weekday():
        cause = f"{{value}} is not a {WEEKDAY_NAMES[weekday].title()}"
        raise row.build_error("import_weekday_mismatch", cause, day.isoformat())


def parse_month_title(text: str) -> date | None:
    """Return the first day of the month in a title such as `Call schedule, November 2026`."""
    for pattern in MONTH_TITLE_PATTERNS:
        if match := pattern.search(text.lower()):
            return date(_parse_year(match["year"]), _parse_month(match["month"]), 1)
    return None


def _build_date(parts: DateParts, order: DateOrder) -> date | None:
    is_swapped = parts.depends_on_order and order is DateOrder.DAY_FIRST
    month, day = (parts.day, parts.month) if is_swapped else (parts.month, parts.day)
    try:
        return date(_parse_year(parts.year), month, day)
    except ValueError:
        return None


def _split_serial_date(text: str) -> DateParts | None:
    """A date cell that lost its number format holds the days since EXCEL_EPOCH."""
    if match := SERIAL_DATE_PATTERN.fullmatch(text):
        day = EXCEL_EPOCH + timedelta(days=int(match[1]))
        return DateParts(str(day.year), day.month, day.day, depends_on_order=False)
    return None


def _parse_month(text: str) -> int:
    return int(text) if text.isdigit() else MONTH_PREFIXES.index(text[:3]) + 1


def _parse_year(text: str) -> int:
    return int(text) + (2000 if len(text) == 2 else 0)
