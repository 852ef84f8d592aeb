import pytest

from tests.support.fill import MemoryGroup, parametrize_solver

pytestmark = parametrize_solver


@pytest.mark.parametrize(
    "fixed_dates",
    [("2027-02-27", "2027-02-28"), ("2027-02-28", "2027-03-02"), ("2027-03-02", "2027-03-03")],
)
def test_run_includes_fixed_assignments_outside_range(solve, fixed_dates):
    group = MemoryGroup("a")
    for fixed_date in fixed_dates:
        group.assign_days("a", fixed_date)

    group.fill_dates("2027-03-01", solve=solve)

    assert group.list_members("2027-03-01") == "-"


def test_run_includes_other_positions(solve):
    group = MemoryGroup("a")
    group.set_position("backup")
    group.assign_days("a", "2027-03-01", "2027-03-02", position_id="backup")

    group.fill_dates("2027-03-01", "2027-03-04", solve)

    assert group.list_members("2027-03-01", "2027-03-04") == "---a"


def test_fixed_run_above_max_consecutive_is_kept_and_not_extended(solve):
    group = MemoryGroup("a")
    group.assign_days("a", "2027-03-01", "2027-03-03")

    group.fill_dates("2027-03-01", "2027-03-05", solve)

    assert group.list_members("2027-03-01", "2027-03-05") == "aaa-a"


def test_block_does_not_extend_fixed_run_above_max_consecutive(solve):
    group = MemoryGroup("ab")
    group.set_position("primary", blocks=[{"days": ["sat", "sun"]}])
    group.assign_days("a", "2027-03-05")

    group.fill_dates("2027-03-06", "2027-03-07", solve)

    assert group.list_members("2027-03-05", "2027-03-07") == "abb"


def test_run_includes_external_calls_on_both_sides(solve):
    group = MemoryGroup("a")
    group.add_external_call("a", "2027-02-28")
    group.add_external_call("a", "2027-03-02")

    group.fill_dates("2027-03-01", solve=solve)

    assert group.list_members("2027-03-01") == "-"


def test_run_does_not_exceed_max_consecutive_across_year_end(solve):
    group = MemoryGroup("a")

    group.fill_dates("2027-12-30", "2028-01-03", solve)

    assert group.list_members("2027-12-30", "2028-01-03") == "aa-aa"
