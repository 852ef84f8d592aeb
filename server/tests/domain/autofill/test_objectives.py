"""March 2027 starts on a Monday."""

import pytest

from tests.support.fill import MemoryGroup, parametrize_solver

pytestmark = parametrize_solver

PREFERS_MONDAY = (1, 2, 3, 4, 5, 6, 7)
PREFERS_FRIDAY = (5, 4, 3, 2, 1, 6, 7)


def test_two_members_alternate_to_fill_month_without_consecutive_days(solve):
    group = MemoryGroup("ab", max_consecutive=1)

    group.fill_dates("2027-11", solve=solve)

    assert "-" not in group.list_members("2027-11")


@pytest.mark.parametrize("max_consecutive", [1, 2])
@pytest.mark.parametrize("member_ids", ["ab", "abc", "abcd", "abcdefg"])
def test_month_totals_differ_by_at_most_one(solve, member_ids, max_consecutive):
    group = MemoryGroup(member_ids, max_consecutive=max_consecutive)

    group.fill_dates("2027-03", solve=solve)

    call_counts = group.count_calls("2027-03")
    assert call_counts.keys() == set(member_ids)
    assert max(call_counts.values()) - min(call_counts.values()) <= 1


def test_fixed_assignments_count_toward_month_total(solve):
    group = MemoryGroup("ab")
    group.assign_days("a", "2027-03-01")
    group.assign_days("a", "2027-03-04")

    group.fill_dates("2027-03-01", "2027-03-04", solve)

    assert group.list_members("2027-03-01", "2027-03-04") == "abba"


def test_holiday_goes_to_member_with_oldest_last_year(solve):
    group = MemoryGroup("abc")
    group.assign_days("b", "2024-11-28")
    group.assign_days("a", "2025-11-27")
    group.assign_days("c", "2026-11-26")

    group.fill_dates("2027-11", solve=solve)

    assert group.list_members("2027-11-25") == "b"


def test_holiday_tie_goes_to_member_with_fewest_holidays(solve):
    group = MemoryGroup("ab")
    group.assign_days("a", "2027-05-31")
    group.assign_days("b", "2027-05-24")

    group.fill_dates("2027-11-25", solve=solve)

    assert group.list_members("2027-11-25") == "b"


def test_day_goes_to_member_with_lower_weekday_rank(solve):
    group = MemoryGroup("ab")
    group.weekday_ranks |= {"a": PREFERS_FRIDAY, "b": PREFERS_MONDAY}

    group.fill_dates("2027-03-01", solve=solve)

    assert group.list_members("2027-03-01") == "b"


def test_time_off_eve_overrides_weekday_rank(solve):
    group = MemoryGroup("ab", avoids_time_off_eve=True)
    group.weekday_ranks |= {"a": PREFERS_MONDAY, "b": PREFERS_FRIDAY}
    group.add_request("a", "2027-03-02")

    group.fill_dates("2027-03-01", solve=solve)

    assert group.list_members("2027-03-01") == "b"


def test_tie_goes_to_member_without_nearby_call(solve):
    group = MemoryGroup("ab")
    group.assign_days("a", "2027-03-15")
    group.assign_days("b", "2027-03-01")

    group.fill_dates("2027-03-17", solve=solve)

    assert group.list_members("2027-03-17") == "b"


def test_coverage_overrides_minimum_rest(solve):
    group = MemoryGroup("a", min_days_between_calls=3)
    group.assign_days("a", "2027-03-01")

    group.fill_dates("2027-03-03", solve=solve)

    assert group.list_members("2027-03-03") == "a"
