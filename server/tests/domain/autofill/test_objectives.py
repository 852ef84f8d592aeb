"""March 2027 starts on a Monday."""

import pytest

from evencall.domain.holidays import HolidayDefinition
from tests.support.calendars import build_group_calendar
from tests.support.fill import MemoryGroup, parametrize_solver

pytestmark = parametrize_solver

PREFERS_MONDAY = (1, 2, 3, 4, 5, 6, 7)
PREFERS_THURSDAY = (4, 5, 2, 1, 3, 6, 7)
PREFERS_FRIDAY = (5, 4, 3, 2, 1, 6, 7)


def set_holidays(group, **rule_by_key):
    holidays = tuple(HolidayDefinition(key, key, rule) for key, rule in rule_by_key.items())
    group.group_calendar = build_group_calendar(holidays=holidays)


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


def test_two_holidays_on_one_date_both_count_for_rotation(solve):
    group = MemoryGroup("abc")
    set_holidays(group, fixed="11-25", floating="11-THU-4")
    group.assign_days("a", "2026-11-25")
    group.assign_days("b", "2026-11-26")
    group.assign_days("c", "2027-01-04", "2027-01-05")

    group.fill_dates("2027-11-25", solve=solve)

    assert group.list_members("2027-11-25") == "c"


def test_two_holidays_on_one_date_both_count_for_balance(solve):
    group = MemoryGroup("ab")
    set_holidays(group, first="03-01", second="03-01", third="03-02", fourth="03-03")

    group.fill_dates("2027-03-01", "2027-03-04", solve)

    assert group.list_members("2027-03-01", "2027-03-04") in ("abba", "baab")


def test_weekend_balance_overrides_year_balance(solve):
    group = MemoryGroup("ab")
    group.assign_days("a", "2027-01-09")
    group.assign_days("b", "2027-01-11", "2027-01-14")

    group.fill_dates("2027-03-06", solve=solve)

    assert group.list_members("2027-03-06") == "b"


@pytest.mark.parametrize("fixed_date", ["2027-01-12", "2027-09-14"])
def test_year_balance_overrides_weekday_rank(solve, fixed_date):
    group = MemoryGroup("ab")
    group.weekday_ranks["a"] = PREFERS_MONDAY
    group.assign_days("a", fixed_date)

    group.fill_dates("2027-03-01", solve=solve)

    assert group.list_members("2027-03-01") == "b"


@pytest.mark.parametrize(("ranks", "expected_id"), [(PREFERS_THURSDAY, "b"), (PREFERS_FRIDAY, "a")])
def test_friday_above_share_goes_only_to_member_who_prefers_it(solve, ranks, expected_id):
    group = MemoryGroup("ab")
    group.weekday_ranks["a"] = ranks
    group.assign_days("a", "2027-01-08")
    group.assign_days("b", "2027-01-12")

    group.fill_dates("2027-03-05", solve=solve)

    assert group.list_members("2027-03-05") == expected_id


def test_day_goes_to_member_with_lower_weekday_rank(solve):
    group = MemoryGroup("ab")
    group.weekday_ranks |= {"a": PREFERS_FRIDAY, "b": PREFERS_MONDAY}

    group.fill_dates("2027-03-01", solve=solve)

    assert group.list_members("2027-03-01") == "b"


@pytest.mark.parametrize(("avoids_eve", "expected_id"), [(True, "b"), (False, "a")])
def test_time_off_eve_overrides_weekday_rank_if_group_avoids_it(solve, avoids_eve, expected_id):
    group = MemoryGroup("ab", avoids_time_off_eve=avoids_eve)
    group.weekday_ranks |= {"a": PREFERS_MONDAY, "b": PREFERS_FRIDAY}
    group.add_request("a", "2027-03-02")

    group.fill_dates("2027-03-01", solve=solve)

    assert group.list_members("2027-03-01") == expected_id


def test_tie_goes_to_member_without_nearby_call(solve):
    group = MemoryGroup("ab")
    group.assign_days("a", "2027-03-15")
    group.assign_days("b", "2027-03-01")

    group.fill_dates("2027-03-17", solve=solve)

    assert group.list_members("2027-03-17") == "b"


@pytest.mark.parametrize(("min_day_count", "expected_id"), [(2, "a"), (3, "b")])
def test_minimum_rest_overrides_month_balance(solve, min_day_count, expected_id):
    group = MemoryGroup("ab", min_days_between_calls=min_day_count)
    group.assign_days("a", "2027-03-01")
    group.assign_days("b", "2027-03-15", "2027-03-16")

    group.fill_dates("2027-03-04", solve=solve)

    assert group.list_members("2027-03-04") == expected_id


def test_coverage_overrides_minimum_rest(solve):
    group = MemoryGroup("a", min_days_between_calls=3)
    group.assign_days("a", "2027-03-01")

    group.fill_dates("2027-03-03", solve=solve)

    assert group.list_members("2027-03-03") == "a"
