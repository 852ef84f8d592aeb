from dataclasses import replace
from datetime import date

import pytest

from evencall.domain.dates import DateRange, get_month_range
from evencall.domain.group_calendar import GroupCalendar
from evencall.domain.holidays import resolve_holiday_date
from tests.support.calendars import build_group_calendar


def list_observed_holidays(rules, dates):
    return build_group_calendar(*rules, uses_observed_holidays=True).list_holidays(dates)


@pytest.mark.parametrize(
    ("rule", "expected_date"),
    [
        ("12-25", date(2027, 12, 25)),
        ("05-MON-LAST", date(2027, 5, 31)),
        ("11-THU-4", date(2029, 11, 22)),
        ("11-THU-4+1", date(2030, 11, 29)),
        ("EASTER", date(2027, 3, 28)),
        ("EASTER-2", date(2027, 3, 26)),
    ],
)
def test_resolve_holiday_date_returns_date_of_rule(rule, expected_date):
    assert resolve_holiday_date(rule, expected_date.year) == expected_date


@pytest.mark.parametrize("rule", ["", "13-01", "02-30", "11-THU-5", "11-THR-4", "12-25\n"])
def test_resolve_holiday_date_rejects_invalid_rule(rule):
    with pytest.raises(ValueError):
        resolve_holiday_date(rule, 2027)


def test_observed_new_years_day_2028_occurs_once_in_december_2027():
    date_range = DateRange(date(2027, 12, 1), date(2028, 1, 31))

    occurrences = list_observed_holidays(["01-01"], date_range)

    assert [(item.date, item.year) for item in occurrences] == [(date(2027, 12, 31), 2028)]


def test_observed_christmas_2027_shares_date_with_christmas_eve():
    holidays = ["12-24", "12-25"]

    occurrences = list_observed_holidays(holidays, get_month_range("2027-12"))

    assert [item.date for item in occurrences] == [date(2027, 12, 24)] * 2


def test_observed_dates_leave_easter_on_sunday():
    holidays = ["EASTER"]

    occurrences = list_observed_holidays(holidays, get_month_range("2027-03"))

    assert [item.date for item in occurrences] == [date(2027, 3, 28)]


@pytest.mark.parametrize("uses_observed_dates", [True, False])
def test_change_between_actual_and_observed_date_keeps_one_occurrence(uses_observed_dates):
    calendar = build_group_calendar("07-04", uses_observed_holidays=not uses_observed_dates)
    settings = calendar.settings.apply_change(
        date(2026, 7, 4), lambda item: replace(item, uses_observed_holidays=uses_observed_dates)
    )
    july = get_month_range("2026-07")

    assert GroupCalendar(settings).list_holidays(july) == calendar.list_holidays(july)
