"""Calendar dates, date ranges and months. A month is a `YYYY-MM` string."""

from calendar import monthrange
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class DateRange:
    """The dates from `start` to `end`, both included. Empty if `end` is before `start`."""

    start: date
    end: date

    def __contains__(self, day: date) -> bool:
        return self.start <= day <= self.end

    def __len__(self) -> int:
        return max((self.end - self.start).days + 1, 0)

    def __iter__(self) -> Iterator[date]:
        return map(date.fromordinal, range(self.start.toordinal(), self.end.toordinal() + 1))

    def add_margin(self, day_count: int) -> "DateRange":
        return DateRange(self.start - day_count * ONE_DAY, self.end + day_count * ONE_DAY)

    def compute_overlap(self, other: "DateRange") -> "DateRange":
        return DateRange(max(self.start, other.start), min(self.end, other.end))


def format_month(day: date) -> str:
    return day.isoformat()[:7]


def get_month_range(month: str) -> DateRange:
    start = date.fromisoformat(f"{month}-01")
    return DateRange(start, start.replace(day=monthrange(start.year, start.month)[1]))


def get_year_range(year: int) -> DateRange:
    return DateRange(date(year, 1, 1), date(year, 12, 31))


def get_week_start(day: date) -> date:
    """Weeks run from Monday."""
    return day - day.weekday() * ONE_DAY


def compute_tally_year(day: date, start_month: int) -> int:
    """A tally year is named after the calendar year in which it starts."""
    return day.year if day.month >= start_month else day.year - 1


def get_tally_year_range(year: int, start_month: int) -> DateRange:
    return DateRange(date(year, start_month, 1), date(year + 1, start_month, 1) - ONE_DAY)
