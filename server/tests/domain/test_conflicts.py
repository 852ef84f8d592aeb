"""Days are numbers in March 2027, whose 1st is a Monday."""

from calendar import WEDNESDAY
from datetime import date

import pytest

from evencall.domain.availability import Availability, TimeOffPeriod, TimeOffType
from evencall.domain.call_shares import DatedShare
from evencall.domain.conflicts import Conflict, ConflictKind, ScheduleSnapshot
from evencall.domain.dates import DateRange
from evencall.domain.rules import CallRules, WeekendBlock
from evencall.domain.slots import Slot

DEFAULT_RULES = CallRules(max_consecutive=2)
BLOCK_RULES = CallRules(max_consecutive=2, weekend_block=WeekendBlock.FRIDAY_TO_SUNDAY)


def build_date(day):
    return date(2027, 3, day)


def build_slot(day, position_id="primary"):
    return Slot(position_id, build_date(day))


def build_time_off(first_day, last_day, time_off_type=TimeOffType.VACATION):
    return TimeOffPeriod(DateRange(build_date(first_day), build_date(last_day)), time_off_type)


def build_snapshot(call_days=(), rules=DEFAULT_RULES, **availability_fields):
    """Return a snapshot in which Amara holds `call_days` and has `availability_fields`."""
    defaults = {"call_shares": [DatedShare(date.min, 100)], "position_ids": {"primary", "backup"}}
    return ScheduleSnapshot(
        rules,
        {build_slot(day): "amara" for day in call_days},
        {"amara": Availability(**defaults | availability_fields), "ben": Availability(**defaults)},
    )


def list_kinds(snapshot, day, member_id="amara"):
    return [conflict.kind for conflict in snapshot.list_conflicts(member_id, build_slot(day))]


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [
        ({"removal_date": build_date(10), "position_ids": set()}, "member_removed"),
        ({"position_ids": {"backup"}}, "not_eligible"),
        ({"call_shares": [DatedShare(build_date(11), 100)]}, "no_call_share"),
        ({"time_off": [build_time_off(8, 10)]}, "time_off"),
        ({"time_off": [build_time_off(10, 12, TimeOffType.NO_CALL)]}, "time_off"),
        ({"exclusion_start_by_weekday": {WEDNESDAY: build_date(10)}}, "excluded_weekday"),
        ({"external_overlap_dates": {build_date(10)}}, "external_call"),
    ],
)
def test_unavailable_member_has_one_conflict(fields, expected_kind):
    assert list_kinds(build_snapshot(**fields), 10) == [expected_kind]


@pytest.mark.parametrize(
    "fields",
    [
        {"removal_date": build_date(11)},
        {"time_off": [build_time_off(8, 9), build_time_off(11, 12)]},
        {"exclusion_start_by_weekday": {WEDNESDAY: build_date(11)}},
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
    snapshot = build_snapshot([9], external_call_dates={build_date(8)})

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
    assert list_kinds(build_snapshot([12, 13], BLOCK_RULES), 14) == []


def test_day_of_another_members_block_splits_it():
    assert list_kinds(build_snapshot([12, 13], BLOCK_RULES), 14, "ben") == ["split_block"]


def test_combined_conflicts_count_the_whole_block_and_its_adjacent_call():
    block_slots = [build_slot(day) for day in (12, 13, 14)]

    conflicts = build_snapshot([11], BLOCK_RULES).list_combined_conflicts("amara", block_slots)

    assert conflicts == [Conflict(ConflictKind.CONSECUTIVE_LIMIT, day_count=4, limit=2)]


def test_out_dates_are_limited_to_the_requested_range():
    availability = Availability(time_off=[build_time_off(1, 11)])

    out_dates = availability.collect_out_dates(DateRange(build_date(10), build_date(20)))

    assert out_dates == {build_date(10), build_date(11)}
