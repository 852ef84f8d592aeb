from datetime import date

import pytest

from evencall.domain.dates import DateRange, get_month_range
from evencall.domain.holidays import list_holiday_occurrences, resolve_holiday_date


def define_holidays(*rules):
    return [{"key": rule, "label": rule, "rule": rule} for rule in rules]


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

    occurrences = list_holiday_occurrences(define_holidays("01-01"), date_range, True)

    assert [(item.date, item.year) for item in occurrences] == [(date(2027, 12, 31), 2028)]


def test_observed_christmas_2027_shares_date_with_christmas_eve():
    holidays = define_holidays("12-24", "12-25")

    occurrences = list_holiday_occurrences(holidays, get_month_range("2027-12"), True)

    assert [item.date for item in occurrences] == [date(2027, 12, 24)] * 2


def test_observed_dates_leave_easter_on_sunday():
    holidays = define_holidays("EASTER")

    occurrences = list_holiday_occurrences(holidays, get_month_range("2027-03"), True)

    assert [item.date for item in occurrences] == [date(2027, 3, 28)]
