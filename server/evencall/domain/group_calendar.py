"""A group's hand-off, time zone and holidays, each as of a date."""

from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from evencall.domain import shifts
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.holidays import HolidayDefinition, HolidayOccurrence, resolve_occurrence
from evencall.domain.timeline import Timeline


@dataclass(frozen=True)
class CalendarSettings:
    time_zone: str
    shift_start: time
    holidays: tuple[HolidayDefinition, ...]
    uses_observed_holidays: bool = False

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


@dataclass(frozen=True)
class GroupCalendar:
    """The group's day D runs from the hand-off on D to the hand-off on the next date."""

    settings: Timeline[CalendarSettings]

    def get_zone(self, day: date) -> ZoneInfo:
        return self.settings.get_value(day).zone

    def compute_instant(self, day: date, local_time: time) -> datetime:
        return shifts.compute_instant(day, local_time, self.get_zone(day))

    def compute_local_time(self, instant: datetime) -> datetime:
        return instant.astimezone(self.get_zone(self.compute_shift_date(instant)))

    def compute_shift_interval(self, day: date) -> tuple[datetime, datetime]:
        return self._compute_hand_off(day), self._compute_hand_off(day + ONE_DAY)

    def compute_shift_date(self, instant: datetime) -> date:
        """Return the group's day that contains `instant`."""
        settings = self.settings.get_value(instant.date())
        day = shifts.compute_shift_date(instant, settings.shift_start, settings.zone)
        # Near an effective date, other settings than those of the UTC date can apply.
        while instant >= self._compute_hand_off(day + ONE_DAY):
            day += ONE_DAY
        while instant < self._compute_hand_off(day):
            day -= ONE_DAY
        return day

    def list_holidays(self, dates: DateRange) -> list[HolidayOccurrence]:
        """Return the occurrences in `dates`, ordered by date. Two can share a date."""
        # An offset or an observed date can move a holiday into the adjacent year.
        years = range(dates.start.year - 1, dates.end.year + 2)
        occurrences = (item for year in years for item in self._list_holidays_of_year(year))
        return sorted(
            (item for item in occurrences if item.date in dates), key=lambda item: item.date
        )

    def group_holiday_labels(self, dates: DateRange) -> dict[date, list[str]]:
        labels_by_date: dict[date, list[str]] = {day: [] for day in dates}
        for holiday in self.list_holidays(dates):
            labels_by_date[holiday.date].append(holiday.label)
        return labels_by_date

    def list_holiday_definitions(self, dates: DateRange) -> list[HolidayDefinition]:
        """Return the holidays that the group tracks on any of `dates`, one for each key."""
        days = [dates.start]
        days += [
            item.effective_date for item in self.settings.versions if item.effective_date in dates
        ]
        definitions = (item for day in days for item in self.settings.get_value(day).holidays)
        return list({definition.key: definition for definition in definitions}.values())

    def _compute_hand_off(self, day: date) -> datetime:
        return self.compute_instant(day, self.settings.get_value(day).shift_start)

    def _list_holidays_of_year(self, year: int) -> list[HolidayOccurrence]:
        """A version moves a holiday only if both its old and its new date are still ahead.

        A holiday therefore occurs once in `year`, even if settings change between the two dates.
        """
        occurrences: dict[str, HolidayOccurrence] = {}
        for version in self.settings.versions:
            settings, start_date = version.value, version.effective_date
            previous = occurrences
            occurrences = {key: item for key, item in previous.items() if item.date < start_date}
            for definition in settings.holidays:
                occurrence = resolve_occurrence(definition, year, settings.uses_observed_holidays)
                if occurrence.date >= start_date:
                    occurrences.setdefault(definition.key, occurrence)
                elif definition.key in previous:
                    occurrences[definition.key] = previous[definition.key]
        return list(occurrences.values())
