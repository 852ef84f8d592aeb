"""Holiday rules: `12-25`, `11-THU-4`, `05-MON-LAST` or `EASTER`, with an optional day offset."""

import re
from calendar import SATURDAY, SUNDAY
from dataclasses import dataclass
from datetime import date
from functools import lru_cache

from dateutil.easter import easter
from dateutil.relativedelta import relativedelta, weekday

from evencall.domain.dates import ONE_DAY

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


@dataclass(frozen=True)
class HolidayDefinition:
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


@lru_cache(maxsize=8192)
def resolve_occurrence(
    definition: HolidayDefinition, year: int, uses_observed_dates: bool
) -> HolidayOccurrence:
    resolve_date = _resolve_observed_date if uses_observed_dates else resolve_holiday_date
    day = resolve_date(definition.rule, year)
    return HolidayOccurrence(definition.key, definition.label, day, year)
