"""Recognizes dates, ranges, weekdays and month titles in text.

dateutil's parser is unsuitable: it fills in a missing year, and swaps day and month per value.
"""

import re
from collections import Counter
from collections.abc import Iterable
from datetime import date, timedelta
from enum import StrEnum
from typing import NamedTuple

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
# A day ends this many different lists far more rarely than a year ends this many dates.
MIN_DATE_COUNT_FOR_YEAR = 3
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
DAY_LIST_PATTERN = re.compile(r"\d(?:st|nd|rd|th)? ?, ?(\d{1,2})(?!\d)")
SERIAL_DATE_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
RANGE_SEPARATOR_PATTERN = re.compile(r" ?[-–—] ?| (?:to|through|thru|until) ")
DAY_NUMBER = r"\d{1,2}(?:st|nd|rd|th)?"
MONTH_FIRST_RANGE_PATTERN = re.compile(
    rf"(?P<prefix>{MONTH_NAME}\.? |\d{{1,2}}/)(?P<first>{DAY_NUMBER})"
    rf"(?:{RANGE_SEPARATOR_PATTERN.pattern})(?P<last>{DAY_NUMBER}(?:,? \d{{4}})?)"
)
DAY_FIRST_RANGE_PATTERN = re.compile(
    rf"(?P<first>{DAY_NUMBER})(?:{RANGE_SEPARATOR_PATTERN.pattern})(?P<last>{DAY_NUMBER})"
    rf"(?P<suffix> {MONTH_NAME}(?:,? \d{{4}})?)"
)
SHORT_MONTH_TITLE_PATTERNS = (
    re.compile(rf"{MONTH_NAME}(?:-| ?['’])(?P<year>\d\d)"),
    re.compile(r"(?P<year>20\d\d)[-/](?P<month>0?[1-9]|1[0-2])"),
    re.compile(r"(?P<month>0?[1-9]|1[0-2])[-/](?P<year>20\d\d)"),
)
MONTH_WORD_PATTERN = re.compile(rf"\b{MONTH_NAME}(?![a-z])")
DAY_OF_MONTH_PATTERN = re.compile(
    rf"\b{MONTH_NAME}{SEPARATOR}{DAY_NUMBER}\b|\b{DAY_NUMBER}[- ](?:{'|'.join(MONTH_PREFIXES)})"
)
EMBEDDED_DATE_PATTERN = re.compile(r"\d[-/.]\d{1,2}[-/.]\d")
FULL_YEAR_PATTERN = re.compile(r"(?<![\d/-])20\d\d(?!\d)")
YEAR_SPAN_PATTERN = re.compile(r"\b20(\d\d) ?[-–—/] ?(?:20)?(\d\d)\b")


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
    # True for `Nov 2, 16`, whose `year` can be a second day instead.
    may_be_day_list: bool = False


class MonthTitle(NamedTuple):
    month: int
    year: int | None


def split_date(text: str) -> DateParts | None:
    """Return the parts of text that has the form of a date, whether or not that date exists."""
    if len(text) > MAX_DATE_LENGTH or not any(map(str.isdigit, text)):
        return None
    if DECIMAL_PATTERN.fullmatch(text):
        return None
    text = WEEKDAY_PATTERN.sub("", text.lower().replace("\n", " "))
    text = TIME_PATTERN.sub("", text.strip(" ,.-'"))
    day_list = DAY_LIST_PATTERN.search(text)
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            if day_list and day_list.span(1) != match.span("year"):
                return None
            month, day = _parse_month(match["month"]), int(match["day"])
            depends_on_order = pattern is NUMERIC_DATE_PATTERN
            return DateParts(match["year"] or "", month, day, depends_on_order, bool(day_list))
    return None


def collect_evident_years(dates: Iterable[DateParts]) -> set[int]:
    """Return the years that many of the dates like `Nov 2, 26` end in, and the adjacent years."""
    counts = Counter(parse_year(parts.year) for parts in set(dates) if parts.may_be_day_list)
    years = [year for year, count in counts.items() if count >= MIN_DATE_COUNT_FOR_YEAR]
    return {year + step for year in years for step in (-1, 0, 1)}


def split_date_range(text: str) -> tuple[str, str] | None:
    """Return the texts of the first and the last date of a range such as `Nov 2-6, 2026`."""
    if len(text) > 2 * MAX_DATE_LENGTH:
        return None
    text = text.lower().replace("\n", " ").removeprefix("week of ")
    if match := MONTH_FIRST_RANGE_PATTERN.fullmatch(text):
        return match["prefix"] + match["first"], match["prefix"] + match["last"]
    if match := DAY_FIRST_RANGE_PATTERN.fullmatch(text):
        return match["first"] + match["suffix"], match["last"] + match["suffix"]
    if split_date(text):
        return None
    for match in RANGE_SEPARATOR_PATTERN.finditer(text):
        first, last = text[: match.start()], text[match.end() :]
        if split_date(first) and split_date(last):
            return first, last
    return None


def is_written_date(text: str) -> bool:
    """Return whether `text` has the form of a date or of a range."""
    return bool(split_date(text)) or (
        any(map(str.isdigit, text)) and split_date_range(text) is not None
    )


def has_date_form(text: str) -> bool:
    """Unlike `is_written_date`, accept a serial number; for cells in which a date is expected."""
    return is_written_date(text) or bool(split_serial_date(text))


def is_weekday_prefix(text: str) -> bool:
    """Unlike `parse_weekday`, accept a single letter."""
    prefix = text.lower().rstrip(".")
    return bool(prefix) and any(name.startswith(prefix) for name in WEEKDAY_NAMES)


def parse_weekday(text: str) -> int | None:
    """Return 0 for Monday to 6 for Sunday, given at least the first two letters."""
    prefix = text.lower().rstrip(".")
    indexes = (index for index, name in enumerate(WEEKDAY_NAMES) if name.startswith(prefix))
    return next(indexes, None) if len(prefix) > 1 else None


def parse_month_title(text: str) -> MonthTitle | None:
    """Return the month that a title such as `November Call Schedule 2026` or `Nov` names."""
    text = text.lower()
    for pattern in SHORT_MONTH_TITLE_PATTERNS:
        if match := pattern.fullmatch(text):
            return MonthTitle(_parse_month(match["month"]), parse_year(match["year"]))
    months = {_parse_month(name) for name in MONTH_WORD_PATTERN.findall(text)}
    if len(months) != 1 or DAY_OF_MONTH_PATTERN.search(text):
        return None
    return MonthTitle(months.pop(), None if has_year_span(text) else find_year(text))


def is_title_text(text: str) -> bool:
    return "\n" not in text and bool(parse_month_title(text) or find_year(text))


def find_year(text: str) -> int | None:
    """Return the first year in a title, as 2026 in `Call 2026-27`, but not that of a date."""
    has_date = DAY_OF_MONTH_PATTERN.search(text.lower()) or EMBEDDED_DATE_PATTERN.search(text)
    match = None if has_date else FULL_YEAR_PATTERN.search(text)
    return int(match[0]) if match else None


def has_year_span(text: str) -> bool:
    """Return whether a title names two consecutive years, as `Call 2026-27` does."""
    match = YEAR_SPAN_PATTERN.search(text)
    return match is not None and int(match[2]) == int(match[1]) + 1


def split_serial_date(text: str) -> DateParts | None:
    """A date cell that lost its number format holds the days since EXCEL_EPOCH."""
    if match := SERIAL_DATE_PATTERN.fullmatch(text):
        day = EXCEL_EPOCH + timedelta(days=int(match[1]))
        return DateParts(str(day.year), day.month, day.day, depends_on_order=False)
    return None


def _parse_month(text: str) -> int:
    return int(text) if text.isdigit() else MONTH_PREFIXES.index(text[:3]) + 1


def parse_year(text: str) -> int:
    return int(text) + (2000 if len(text) == 2 else 0)
