from functools import partial

import pytest

from evencall.domain.autofill.call_rules import WeekendBlock
from tests.support.solve_requests import build_holiday, build_position, build_request, list_dates

THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY = range(4, 9)
FAVORS_A = {"a": {"weekend_target": 9, "year_target": 9}}

build_block_request = partial(build_request, weekend_block=WeekendBlock.FRIDAY_TO_SUNDAY)


def build_absence(*day_numbers):
    return {"unavailable_dates": list_dates(*day_numbers)}


@pytest.mark.parametrize(
    ("weekend_block", "first_day"),
    [(WeekendBlock.FRIDAY_TO_SUNDAY, FRIDAY), (WeekendBlock.SATURDAY_TO_SUNDAY, SATURDAY)],
)
def test_each_of_four_members_takes_one_whole_block(solve_schedule, weekend_block, first_day):
    schedule = solve_schedule(build_request("abcd", 1, 28, weekend_block=weekend_block))

    blocks = [set(schedule[start + first_day - 1 : start + SUNDAY]) for start in range(0, 28, 7)]

    assert sorted(map("".join, blocks)) == ["a", "b", "c", "d"]


def test_block_above_max_consecutive_has_no_adjacent_call(solve_schedule):
    request = build_block_request("ab", THURSDAY, MONDAY, candidates=FAVORS_A)

    assert solve_schedule(request) == "baaab"


def test_block_does_not_extend_fixed_run_above_max_consecutive(solve_schedule):
    fixed = dict.fromkeys([THURSDAY, FRIDAY, SATURDAY], "a")

    assert solve_schedule(build_block_request("ab", SUNDAY, SUNDAY, fixed=fixed)) == "b"


def test_block_continues_fixed_part_before_range(solve_schedule):
    request = build_block_request("ab", SATURDAY, SUNDAY, fixed={FRIDAY: "b"}, candidates=FAVORS_A)

    assert solve_schedule(request) == "bb"


@pytest.mark.parametrize(
    "member", [build_absence(SUNDAY), {"external_call_dates": list_dates(MONDAY)}]
)
def test_block_at_range_end_goes_to_member_who_can_finish_it(solve_schedule, member):
    request = build_block_request("ab", FRIDAY, FRIDAY, members={"a": member}, candidates=FAVORS_A)

    assert solve_schedule(request) == "b"


def test_block_at_range_end_has_no_call_on_preceding_day(solve_schedule):
    request = build_block_request("ab", THURSDAY, FRIDAY, candidates=FAVORS_A)

    assert solve_schedule(request) == "ba"


def test_block_at_range_end_stays_together_when_nobody_can_finish_it(solve_schedule):
    members = dict.fromkeys("ab", build_absence(SUNDAY))
    request = build_block_request("ab", FRIDAY, SATURDAY, members=members)

    assert solve_schedule(request) in {"aa", "bb"}


def test_block_is_split_when_nobody_can_take_it_whole(solve_schedule):
    members = {"a": build_absence(SUNDAY), "b": build_absence(FRIDAY, SATURDAY)}

    assert solve_schedule(build_block_request("ab", FRIDAY, SUNDAY, members=members)) == "aab"


def test_skipped_date_does_not_split_block(solve_schedule):
    position = build_position("ab", skipped_dates=list_dates(SATURDAY))
    request = build_block_request("ab", FRIDAY, SUNDAY, positions=[position])

    assert solve_schedule(request) in {"a.a", "b.b"}


def test_whole_block_overrides_holiday_recency(solve_schedule):
    request = build_block_request(
        "ab",
        THURSDAY,
        SUNDAY,
        holidays=[build_holiday(THURSDAY)],
        members={"b": build_absence(SUNDAY)},
        candidates={"b": {"holiday_last_year": {"thanksgiving": 2026}}},
    )

    assert solve_schedule(request) == "baaa"


def test_member_with_month_target_below_block_length_gets_block(solve_schedule):
    candidates = {"a": {"month_target": 2.5}, "b": {"month_target": 0.5, "weekend_target": 3}}

    assert solve_schedule(build_block_request("ab", FRIDAY, SUNDAY, candidates=candidates)) == "bbb"
