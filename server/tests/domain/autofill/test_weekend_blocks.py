"""March 2027 starts on a Monday."""

import pytest

from tests.support.fill import MemoryGroup, parametrize_solver
from tests.support.shift_inputs import build_shift

pytestmark = parametrize_solver

THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY = (f"2027-03-{day:02}" for day in range(4, 9))


@pytest.fixture
def block_group():
    """Friday to Sunday is a block. Member b had one in January, so balance favors member a."""
    group = MemoryGroup("ab")
    group.set_position("primary", blocks=[{"days": ["fri", "sat", "sun"]}])
    group.assign_days("b", "2027-01-08", "2027-01-10")
    return group


@pytest.mark.parametrize("days", [["fri", "sat", "sun"], ["sat", "sun"]])
def test_each_of_four_members_takes_one_whole_block(solve, days):
    group = MemoryGroup("abcd")
    group.set_position("primary", blocks=[{"days": days}])

    group.fill_dates("2027-02", solve=solve)

    members = group.list_members("2027-02")
    blocks = sorted(members[end - len(days) : end] for end in (7, 14, 21, 28))
    assert blocks == [member_id * len(days) for member_id in "abcd"]


def test_block_above_max_consecutive_has_no_adjacent_call(solve, block_group):
    block_group.fill_dates(THURSDAY, MONDAY, solve)

    assert block_group.list_members(THURSDAY, MONDAY) == "baaab"


def test_block_is_split_rather_than_extend_fixed_run_above_max_consecutive(solve, block_group):
    block_group.assign_days("a", THURSDAY, SATURDAY)

    block_group.fill_dates(SUNDAY, solve=solve)

    assert block_group.list_members(SUNDAY) == "b"


def test_block_at_range_end_avoids_member_with_external_call_after_it(solve, block_group):
    block_group.add_external_call("a", MONDAY)

    block_group.fill_dates(FRIDAY, solve=solve)

    assert block_group.list_members(FRIDAY) == "b"


def test_block_at_range_end_avoids_member_with_overlapping_later_call(solve):
    group = MemoryGroup("ab", max_consecutive=3)
    group.set_position("primary", blocks=[{"days": ["fri", "sat", "sun"]}])
    group.set_position("backup", shifts=[build_shift("09:00", "17:00", ["sun"])])
    group.assign_days("b", "2027-01-08", "2027-01-10")
    group.assign_days("a", SUNDAY, position_id="backup")

    group.fill_dates(FRIDAY, solve=solve)

    assert group.list_members(FRIDAY) == "b"


def test_block_above_max_consecutive_avoids_member_with_other_call_on_later_date(
    solve, block_group
):
    nights = build_shift("22:00", "02:00", ["fri", "sat", "sun"])
    block_group.set_position("primary", shifts=[nights], blocks=[{"days": ["fri", "sat", "sun"]}])
    block_group.set_position("clinic", shifts=[build_shift("11:00", "13:00", ["sun"])])
    block_group.assign_days("a", SUNDAY, position_id="clinic")

    block_group.fill_dates(FRIDAY, solve=solve)

    assert block_group.list_members(FRIDAY) == "b"


def test_block_at_range_end_has_no_call_on_preceding_day(solve, block_group):
    block_group.add_request("b", SUNDAY)
    block_group.assign_days("b", "2027-03-01", "2027-03-02")

    block_group.fill_dates(THURSDAY, FRIDAY, solve)

    assert block_group.list_members(THURSDAY, FRIDAY) == "ba"


def test_block_at_range_end_stays_together_when_nobody_can_finish_it(solve, block_group):
    for member_id in "ab":
        block_group.add_request(member_id, SUNDAY)

    block_group.fill_dates(FRIDAY, SATURDAY, solve)

    assert block_group.list_members(FRIDAY, SATURDAY) in ("aa", "bb")


def test_whole_block_overrides_holiday_rotation(solve, block_group):
    block_group.assign_days("b", "2026-11-26")
    block_group.add_request("b", "2027-11-28")

    block_group.fill_dates("2027-11-25", "2027-11-28", solve)

    assert block_group.list_members("2027-11-25", "2027-11-28") == "baaa"


def test_member_with_month_share_below_block_length_gets_block(solve, block_group):
    block_group.set_share("a", 50)
    block_group.assign_days("b", "2027-01-22", "2027-01-24")

    block_group.fill_dates(FRIDAY, SUNDAY, solve)

    assert block_group.list_members(FRIDAY, SUNDAY) == "aaa"
