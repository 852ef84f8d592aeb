"""Holiday rules: `12-25`, `11-THU-4`, `05-MON-LAST` or `EASTER`, with an optional day offset."""

import re
from calendar import SATURDAY, SUNDAY
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from typing import TypedDict

from dateutil.easter import easter
from dateutil.relativedelta import relativedelta, weekday

from evencall.domain.dates import ONE_DAY, DateRange

WEEKDAY_CODES = ["MON", "TUE", "WED", "THU", "FRI", "SAT", "SUN"]
RULE_PATTERN = re.compile(
    rf"""
    (EASTER
    |(?P<month>0[1-9]|1[0-2])-
        ((?P<day>[0-9]{{2}})|(?P<weekday>{"|".join(WEEKDAY_CODES)})-(?P<ordinal>[1-4]|LAST))
    )
    (?P<offset>[+-][0-9]{{1,2}})?
    """,
    re.VERBOSE,
)
OBSERVED_OFFSET_BY_WEEKDAY: dict[int, int] = {SATURDAY: -1, SUNDAY: 1}


class HolidayDefinition(TypedDict):
    key: str
    label: str
    rule: str


@dataclass(frozen=True)
class HolidayOccurrence:
    key: str
    label: str
    date: date
    # The year of the rule. New Year's Day 2028, observed on 2027-12-31, has year=2028.
    year: int


@lru_cache(maxsize=8192)
def resolve_holiday_date(rule: str, year: int) -> date:
    """Raise ValueError if `rule` is malformed or names no date in `year`."""
    match = RULE_PATTERN.fullmatch(rule)
    if match is None:
        raise ValueError(f"rule={rule!r} is not MM-DD, MM-WWW-N, MM-WWW-LAST or EASTER")
    return _resolve_base_date(match, year) + int(match["offset"] or 0) * ONE_DAY


def _resolve_base_date(match: re.Match[str], year: int) -> date:
    if match["month"] is None:
        return easter(year)
    if match["day"]:
        return date(year, int(match["month"]), int(match["day"]))
    first_day = date(year, int(match["month"]), 1)
    weekday_index = WEEKDAY_CODES.index(match["weekday"])
    if match["ordinal"] == "LAST":
        return first_day + relativedelta(day=31, weekday=weekday(weekday_index, -1))
    return first_day + relativedelta(weekday=weekday(weekday_index, int(match["ordinal"])))


def _resolve_observed_date(rule: str, year: int) -> date:
    """A fixed date on a weekend moves to the nearest weekday. Other rules name their weekday."""
    day = resolve_holiday_date(rule, year)
    is_fixed_date = not any(character.isalpha() for character in rule)
    offset = OBSERVED_OFFSET_BY_WEEKDAY.get(day.weekday(), 0) if is_fixed_date else 0
    return day + offset * ONE_DAY


def list_holiday_occurrences(
    definitions: Iterable[HolidayDefinition], date_range: DateRange, uses_observed_dates: bool
) -> list[HolidayOccurrence]:
    """Return the occurrences in `date_range`, ordered by date. Two can share a date."""
    resolve_date = _resolve_observed_date if uses_observed_dates else resolve_holiday_date
    # An offset or an observed date can move a holiday into the adjacent year.
    years = range(date_range.start.year - 1, date_range.end.year + 2)
    occurrences = [
        HolidayOccurrence(definition["key"], definition["label"], day, year)
        for definition in definitions
        for year in years
        if (day := resolve_date(definition["rule"], year)) in date_range
    ]
    return sorted(occurrences, key=lambda occurrence: occurrence.date)
