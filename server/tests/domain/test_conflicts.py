"""Days are numbers in March 2027, whose 1st is a Monday."""

from datetime import date

import pytest

from evencall.domain.availability import Availability, TimeOffPeriod, TimeOffType
from evencall.domain.call_shares import DatedShare
from evencall.domain.conflicts import Conflict, ConflictKind
from evencall.domain.dates import DateRange
from evencall.domain.limits import Limit, LimitPeriod, LimitUnit
from evencall.domain.rules import CallRules, Duty
from evencall.domain.schedule import Schedule, StoredCall
from evencall.domain.snapshot import ScheduleSnapshot
from tests.support.calendars import (
    EVERY_DAY,
    build_date,
    build_shift,
    build_slot,
    build_slot_calendar,
)

DEFAULT_RULES = CallRules(max_consecutive=2)
BLOCK_CALENDAR = build_slot_calendar(blocks=[{"days": ["fri", "sat", "sun"]}])


def compute_start(day):
    return build_slot_calendar().find_slot(build_slot(day)).starts_at


def build_external_duty(day):
    return Duty(build_date(day), compute_start(day), compute_start(day + 1), is_full_day=True)


def build_time_off(first_day, last_day, time_off_type=TimeOffType.VACATION, **fields):
    dates = DateRange(build_date(first_day), build_date(last_day))
    return TimeOffPeriod(dates, time_off_type, **fields)


def build_snapshot(
    call_days=(), rules=DEFAULT_RULES, calendar=None, limits=(), **availability_fields
):
    """Return a snapshot in which Amara holds `call_days` and has `availability_fields`."""
    defaults = {"call_shares": [DatedShare(date.min, 100)], "position_ids": {"primary", "backup"}}
    return ScheduleSnapshot(
        rules,
        Schedule(
            calendar or build_slot_calendar(),
            {build_slot(day): StoredCall("amara") for day in call_days},
            {},
        ),
        {"amara": Availability(**defaults | availability_fields), "ben": Availability(**defaults)},
        limits,
    )


def list_kinds(snapshot, day, member_id="amara"):
    return [conflict.kind for conflict in snapshot.list_conflicts(member_id, build_slot(day))]


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [
        ({"removed_at": compute_start(10), "position_ids": set()}, "member_removed"),
        ({"position_ids": {"backup"}}, "not_eligible"),
        ({"call_shares": [DatedShare(build_date(11), 100)]}, "no_call_share"),
        ({"time_off": [build_time_off(8, 10)]}, "time_off"),
        ({"time_off": [build_time_off(10, 12, TimeOffType.NO_CALL)]}, "time_off"),
        ({"time_off": [build_time_off(1, 31, TimeOffType.NO_CALL, days=["wed"])]}, "time_off"),
        ({"external_duties": [build_external_duty(10)]}, "external_call"),
    ],
)
def test_unavailable_member_has_one_conflict(fields, expected_kind):
    assert list_kinds(build_snapshot(**fields), 10) == [expected_kind]


@pytest.mark.parametrize(
    "fields",
    [
        {"removed_at": compute_start(11)},
        {"time_off": [build_time_off(8, 9), build_time_off(11, 12)]},
        {"time_off": [build_time_off(1, 31, TimeOffType.NO_CALL, days=["thu"])]},
    ],
)
def test_unavailability_on_other_dates_is_no_conflict(fields):
    assert list_kinds(build_snapshot(**fields), 10) == []


def test_run_at_the_limit_is_no_conflict():
    assert list_kinds(build_snapshot([9, 10]), 10) == []


def test_day_that_joins_two_runs_reports_their_total_length():
    conflicts = build_snapshot([8, 9, 11]).list_conflicts("amara", build_slot(10))

    assert conflicts == [Conflict(ConflictKind.CONSECUTIVE_LIMIT, day_count=4, limit=2)]


def test_external_calls_count_toward_the_consecutive_limit():
    snapshot = build_snapshot([9], external_duties=[build_external_duty(8)])

    assert list_kinds(snapshot, 10) == ["consecutive_limit"]


def test_other_positions_count_toward_the_consecutive_limit():
    snapshot = build_snapshot([8]).apply_updates({build_slot(9, "backup"): "amara"})

    assert list_kinds(snapshot, 10) == ["consecutive_limit"]


def test_second_position_on_one_day_names_the_first():
    conflicts = build_snapshot([10]).list_conflicts("amara", build_slot(10, "backup"))

    assert conflicts == [Conflict(ConflictKind.OTHER_POSITION, position_id="primary")]


@pytest.mark.parametrize(("call_day", "expected"), [(9, []), (8, ["short_rest"]), (7, [])])
def test_short_rest_applies_only_between_separate_calls(call_day, expected):
    rules = CallRules(max_consecutive=2, min_days_between_calls=2)

    assert list_kinds(build_snapshot([call_day], rules), 10) == expected


@pytest.mark.parametrize(
    ("time_off_type", "expected"), [(TimeOffType.CME, ["time_off_eve"]), (TimeOffType.NO_CALL, [])]
)
def test_eve_conflict_requires_an_absence(time_off_type, expected):
    rules = CallRules(max_consecutive=2, avoids_time_off_eve=True)
    snapshot = build_snapshot(rules=rules, time_off=[build_time_off(11, 12, time_off_type)])

    assert list_kinds(snapshot, 10) == expected


def test_weekend_block_may_exceed_the_consecutive_limit():
    assert list_kinds(build_snapshot([12, 13], calendar=BLOCK_CALENDAR), 14) == []


def test_day_of_another_members_block_splits_it():
    assert list_kinds(build_snapshot([12, 13], calendar=BLOCK_CALENDAR), 14, "ben") == [
        "split_block"
    ]


def test_combined_conflicts_count_the_whole_block_and_its_adjacent_call():
    block_slots = [build_slot(day) for day in (12, 13, 14)]

    conflicts = build_snapshot([11], calendar=BLOCK_CALENDAR).list_combined_conflicts(
        "amara", block_slots
    )

    assert conflicts == [Conflict(ConflictKind.CONSECUTIVE_LIMIT, day_count=4, limit=2)]


def test_out_dates_are_limited_to_the_requested_range():
    availability = Availability(time_off=[build_time_off(1, 11)])

    out_dates = availability.collect_out_dates(DateRange(build_date(10), build_date(20)))

    assert out_dates == {build_date(10), build_date(11)}


def test_day_shift_after_a_night_reports_the_hours_of_rest():
    calendar = build_slot_calendar(
        shifts=[build_shift(EVERY_DAY, "19:00", "07:00")],
        backup_fields={"shifts": [build_shift(EVERY_DAY, "09:00", "17:00")]},
    )

    conflicts = build_snapshot([9], calendar=calendar).list_conflicts(
        "amara", build_slot(10, "backup")
    )

    assert conflicts == [
        Conflict(ConflictKind.REST_HOURS, limit=8, position_id="primary", amount=2)
    ]


@pytest.mark.parametrize(
    ("limit_fields", "call_days", "expected_amounts"),
    [
        ((2, LimitUnit.CALLS, LimitPeriod.MONTH), [1, 31], [3]),
        ((2, LimitUnit.CALLS, LimitPeriod.DAYS, 14), [1, 15], []),
        ((2, LimitUnit.CALLS, LimitPeriod.DAYS, 14), [2, 15], [3]),
        ((1, LimitUnit.WEEKENDS, LimitPeriod.MONTH), [14], []),
        ((1, LimitUnit.WEEKENDS, LimitPeriod.WEEKS, 2), [21], [2]),
        ((1, LimitUnit.WEEKENDS, LimitPeriod.WEEKS, 2), [27], []),
    ],
)
def test_limit_is_exceeded_in_the_fullest_window(limit_fields, call_days, expected_amounts):
    snapshot = build_snapshot(call_days, limits=[Limit("limit", *limit_fields)])

    conflicts = snapshot.list_conflicts("amara", build_slot(13))

    assert [conflict.amount for conflict in conflicts] == expected_amounts
