import pytest

from evencall.domain.dates import DateRange
from evencall.domain.rules import CallRules, build_duty, find_run
from tests.support.calendars import (
    EVERY_DAY,
    build_date,
    build_shift,
    build_slot,
    build_slot_calendar,
)

RULES = CallRules(max_consecutive=2)
NIGHTS = [build_shift(EVERY_DAY, "19:00", "07:00")]


def build_duties(calendar, *slots):
    return [build_duty(calendar.find_slot(slot)) for slot in slots]


@pytest.mark.parametrize(
    ("days", "expected"),
    [([4, 5], True), ([5, 6, 7], True), ([4, 5, 6], False), ([5, 6, 7, 8], False)],
)
def test_run_exceeds_max_consecutive_only_within_block(days, expected):
    calendar = build_slot_calendar(blocks=[{"days": ["fri", "sat", "sun"]}])

    assert RULES.is_run_allowed(build_duties(calendar, *map(build_slot, days))) == expected


@pytest.mark.parametrize(
    ("call_days", "expected"), [([8], 1), ([13], 2), ([6, 14], None), ([8, 9], None)]
)
def test_find_short_rest_returns_free_days_to_separate_run(call_days, expected):
    rules = CallRules(max_consecutive=3, min_days_between_calls=3)
    duty, *others = build_duties(build_slot_calendar(), *map(build_slot, [10, *call_days]))

    assert rules.find_short_rest({other.date: [other] for other in others}, duty) == expected


def test_free_day_inside_a_block_is_no_short_rest():
    rules = CallRules(max_consecutive=2, min_days_between_calls=3)
    calendar = build_slot_calendar(blocks=[{"days": ["fri", "sun"]}])
    friday, sunday = build_duties(calendar, build_slot(5), build_slot(7))

    assert rules.find_short_rest({friday.date: [friday]}, sunday) is None


def test_find_run_joins_calls_on_both_sides():
    run = find_run(set(map(build_date, [4, 6, 8])), build_date(5))

    assert run == DateRange(build_date(4), build_date(6))


def test_24_hour_shifts_may_adjoin_across_a_23_hour_day():
    assert RULES.are_compatible(
        *build_duties(build_slot_calendar(), build_slot(13), build_slot(14))
    )


@pytest.mark.parametrize(("start_time", "expected"), [("14:59", False), ("15:00", True)])
def test_shift_after_a_night_needs_the_rest_hours(start_time, expected):
    backup_fields = {"shifts": [build_shift(EVERY_DAY, start_time, "18:00")]}
    calendar = build_slot_calendar(shifts=NIGHTS, backup_fields=backup_fields)

    duties = build_duties(calendar, build_slot(1), build_slot(2, "backup"))

    assert RULES.are_compatible(*duties) == expected


def test_shifts_of_one_block_need_no_rest_hours():
    calendar = build_slot_calendar(shifts=NIGHTS, blocks=[{"days": EVERY_DAY}])

    duties = build_duties(calendar, build_slot(1), build_slot(2))

    assert CallRules(max_consecutive=2, min_rest_hours=24).are_compatible(*duties)
