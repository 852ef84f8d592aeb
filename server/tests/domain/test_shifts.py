from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from evencall.domain.dates import ONE_DAY, get_year_range
from evencall.domain.shifts import compute_shift_date, compute_shift_interval

CHICAGO = ZoneInfo("America/Chicago")
ZONE_NAMES = [
    "America/Chicago",
    "America/Havana",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Europe/London",
    "Pacific/Auckland",
]


@pytest.mark.parametrize(
    ("shift_date", "expected_start", "expected_end"),
    [
        (date(2027, 11, 6), "2027-11-06T12:00Z", "2027-11-07T13:00Z"),
        (date(2027, 3, 13), "2027-03-13T13:00Z", "2027-03-14T12:00Z"),
    ],
)
def test_shift_interval_follows_daylight_saving_change(shift_date, expected_start, expected_end):
    expected = (datetime.fromisoformat(expected_start), datetime.fromisoformat(expected_end))

    assert compute_shift_interval(shift_date, time(7), CHICAGO) == expected


@pytest.mark.parametrize(
    ("local_time", "expected_date"), [(time(6, 59), date(2027, 3, 1)), (time(7), date(2027, 3, 2))]
)
def test_shift_date_changes_at_shift_start(local_time, expected_date):
    instant = datetime.combine(date(2027, 3, 2), local_time, CHICAGO)

    assert compute_shift_date(instant, time(7), CHICAGO) == expected_date


@pytest.mark.parametrize("zone_name", ZONE_NAMES)
@settings(max_examples=8)
@given(shift_start=st.builds(time, st.integers(0, 23), st.integers(0, 59)))
@example(shift_start=time(0, 30))
@example(shift_start=time(1, 30))
@example(shift_start=time(2, 15))
@example(shift_start=time(23, 30))
def test_shifts_partition_the_year(zone_name, shift_start):
    zone = ZoneInfo(zone_name)
    for day in get_year_range(2027):
        start, end = compute_shift_interval(day, shift_start, zone)

        assert end == compute_shift_interval(day + ONE_DAY, shift_start, zone)[0]
        assert compute_shift_date(start, shift_start, zone) == day
        assert compute_shift_date(end - timedelta.resolution, shift_start, zone) == day
