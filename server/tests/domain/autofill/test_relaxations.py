from evencall.domain.autofill.call_rules import WeekendBlock
from evencall.domain.autofill.relaxations import Relaxation, RelaxationKind, list_relaxations
from tests.support.solve_requests import build_holiday, build_request, list_dates, parse_schedule


def build_relaxation(kind, member_id, *day_numbers):
    return Relaxation(kind, member_id, "primary", tuple(list_dates(*day_numbers)))


def list_schedule_relaxations(request, schedule):
    return list_relaxations(request, parse_schedule(request, schedule))


def test_split_block_lists_part_of_each_member():
    request = build_request("ab", 5, 7, weekend_block=WeekendBlock.FRIDAY_TO_SUNDAY)

    assert list_schedule_relaxations(request, "aab") == [
        build_relaxation(RelaxationKind.SPLIT_BLOCK, "a", 5, 6),
        build_relaxation(RelaxationKind.SPLIT_BLOCK, "b", 7),
    ]


def test_short_rest_lists_calls_on_both_sides():
    request = build_request("ab", 1, 4, min_days_between_calls=2)

    assert list_schedule_relaxations(request, "aaba") == [
        build_relaxation(RelaxationKind.SHORT_REST, "a", 2, 4)
    ]


def test_short_rest_before_external_call_is_listed():
    members = {"a": {"external_call_dates": list_dates(3)}}
    request = build_request("a", 1, 1, members=members, min_days_between_calls=2)

    assert list_schedule_relaxations(request, "a") == [
        build_relaxation(RelaxationKind.SHORT_REST, "a", 1, 3)
    ]


def test_short_rest_between_fixed_assignments_is_not_listed():
    request = build_request("ab", 1, 3, fixed={1: "a", 3: "a"}, min_days_between_calls=2)

    assert list_schedule_relaxations(request, "aba") == []


def test_only_holidays_above_allowance_are_listed():
    holidays = [build_holiday(day_number, f"custom_{day_number}") for day_number in (1, 2, 3)]
    candidates = {key: {"holiday_allowance": 1} for key in "ab"}
    request = build_request("ab", 1, 3, holidays=holidays, candidates=candidates)

    assert list_schedule_relaxations(request, "aba") == [
        build_relaxation(RelaxationKind.HOLIDAY_ABOVE_CAP, "a", 1, 3)
    ]


def test_call_on_time_off_eve_is_listed():
    request = build_request("ab", 1, 2, members={"a": {"time_off_eve_dates": list_dates(1, 2)}})

    assert list_schedule_relaxations(request, "ba") == [
        build_relaxation(RelaxationKind.TIME_OFF_EVE, "a", 2)
    ]
