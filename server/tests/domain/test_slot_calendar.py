from dataclasses import replace
from datetime import date, time, timedelta
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from evencall.domain.dates import DateRange
from evencall.domain.group_calendar import GroupCalendar
from evencall.domain.segments import CoverPeriod, compute_segments
from evencall.domain.slots import Slot
from tests.support.calendars import (
    EVERY_DAY,
    WORKDAYS,
    build_date,
    build_group_calendar,
    build_shift,
    build_slot,
    build_slot_calendar,
)

# Each zone with a date on which, or on the night after which, its clocks change.
CLOCK_CHANGES = [
    ("America/Chicago", date(2027, 3, 13)),
    ("America/Chicago", date(2027, 11, 6)),
    ("Europe/London", date(2027, 10, 30)),
    ("Australia/Lord_Howe", date(2027, 4, 3)),
    ("America/Santiago", date(2027, 9, 4)),
    ("America/Havana", date(2027, 11, 6)),
]

local_times = st.builds(time, st.integers(0, 23), st.sampled_from([0, 15, 30]))
cover_minutes = st.tuples(st.sampled_from("BCD"), st.integers(-60, 1500), st.integers(1, 1500))


def list_block_days(calendar, day):
    return [slot.date.day for slot in calendar.list_block_slots(build_slot(day))]


def test_weekend_and_holiday_position_has_slot_on_july_4_2028_only():
    shifts = [build_shift(["sat", "sun", "holiday"], "07:00", "07:00")]
    calendar = build_slot_calendar(build_group_calendar("07-04"), shifts=shifts)

    days = [day for day in range(3, 8) if calendar.find_slot(Slot("primary", date(2028, 7, day)))]

    assert days == [4]


def test_position_that_skips_holidays_has_no_slot_on_one():
    calendar = build_slot_calendar(build_group_calendar("03-10"), skipsHolidays=True)

    assert calendar.find_slot(build_slot(10)) is None


@pytest.mark.parametrize(("day", "expected"), [(9, 1), (10, 2), (13, 1.5)])
def test_holiday_points_override_the_weekday(day, expected):
    calendar = build_slot_calendar(
        build_group_calendar("03-10"), points={"wed": 0, "sat": 1.5, "holiday": 2}
    )

    assert calendar.find_slot(build_slot(day)).points == expected


@pytest.mark.parametrize(
    ("block", "expected"),
    [
        ({"days": ["fri", "sun"]}, [12, 14]),
        ({"days": ["fri", "sat", "sun"], "includesAdjacentHoliday": True}, [11, 12, 13, 14, 15]),
        ({"days": EVERY_DAY[4:] + EVERY_DAY[:4]}, [12, 13, 14, 15, 16, 17, 18]),
        (
            {"days": WORKDAYS, "weekCount": 2, "firstDate": "2027-02-17"},
            [1, 2, 3, 4, 5, 8, 9, 10, 11, 12],
        ),
    ],
)
def test_block_of_friday_has_expected_days(block, expected):
    calendar = build_slot_calendar(build_group_calendar("03-11", "03-15"), blocks=[block])

    assert list_block_days(calendar, 12) == expected


@pytest.mark.parametrize(
    ("blocks", "expected"),
    [([], False), ([{"days": ["fri", "sun"]}], True), ([{"days": WORKDAYS}], False)],
)
def test_friday_is_weekend_day_only_in_block_within_friday_to_sunday(blocks, expected):
    assert build_slot_calendar(blocks=blocks).find_slot(build_slot(12)).is_weekend == expected


@given(local_times, local_times, st.sampled_from(["America/Chicago", "America/Los_Angeles"]))
def test_shifts_adjoin_across_change_of_hand_off_and_zone(old_time, new_time, time_zone):
    settings = build_group_calendar(shift_start=old_time).settings.apply_change(
        build_date(14), lambda item: replace(item, shift_start=new_time, time_zone=time_zone)
    )
    calendar = build_slot_calendar(GroupCalendar(settings))

    shifts = list(filter(None, (calendar.find_slot(build_slot(day)) for day in range(12, 17))))

    assert all(first.ends_at == second.starts_at for first, second in pairwise(shifts))


@given(
    st.sampled_from(CLOCK_CHANGES), local_times, local_times, st.lists(cover_minutes, max_size=4)
)
def test_segments_tile_shift_across_clock_change(clock_change, start_time, end_time, cover_values):
    time_zone, day = clock_change
    shifts = [build_shift(EVERY_DAY, f"{start_time:%H:%M}", f"{end_time:%H:%M}")]
    calendar = build_slot_calendar(build_group_calendar(time_zone=time_zone), shifts=shifts)

    for definition in calendar.list_slots(DateRange(day, day + timedelta(1))):
        covers = []
        for cover_id, (member_id, offset, duration) in enumerate(cover_values, 1):
            starts_at = definition.starts_at + timedelta(minutes=offset)
            covers.append(
                CoverPeriod(member_id, starts_at, starts_at + timedelta(minutes=duration), cover_id)
            )
        segments = compute_segments(
            definition, "A", covers, {"D": definition.starts_at + timedelta(hours=5)}
        )

        assert (segments[0].starts_at, segments[-1].ends_at) == (
            definition.starts_at,
            definition.ends_at,
        )
        assert all(segment.starts_at < segment.ends_at for segment in segments)
        assert all(first.ends_at == second.starts_at for first, second in pairwise(segments))


def test_later_cover_overrides_earlier_one():
    definition = build_slot_calendar().find_slot(build_slot(1))
    first, second, third = (definition.starts_at + timedelta(hours=hours) for hours in (2, 4, 6))
    covers = [CoverPeriod("B", first, None, 1), CoverPeriod("C", second, third, 2)]

    segments = compute_segments(definition, "A", covers, {})

    assert [segment.member_id for segment in segments] == ["A", "B", "C", "B"]
