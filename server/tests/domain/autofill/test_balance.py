"""Totals, weekends and holidays. March 2027 starts on a Monday, and 2028 on a Saturday."""

from calendar import FRIDAY
from datetime import UTC, date, datetime
from random import Random

import pytest

from evencall.domain.rules import BalancePeriod
from evencall.domain.segments import CoverPeriod
from tests.support.fill import MemoryGroup, parametrize_solver

WEEKEND = (5, 6)
MONTHS = [f"2028-{number:02}" for number in range(1, 13)]


def compute_spread(counts):
    return max(counts.values()) - min(counts.values())


def create_ranking_group(member_ids):
    group, random = MemoryGroup(member_ids), Random(1)
    for member_id in member_ids:
        group.weekday_ranks[member_id] = random.sample([1, 2, 3, 4], 4) + random.sample(
            [5, 6, 7], 3
        )
    return group


@pytest.mark.parametrize("member_ids", ["abcde", "abcdefg", "abcdefgh"])
def test_no_member_has_consecutive_weekends(member_ids):
    group = create_ranking_group(member_ids)

    group.fill_dates("2028-01", "2028-12")

    assert group.count_consecutive_weekends() == 0


def test_year_is_even_in_each_month_in_total_and_in_weekend_days():
    group = create_ranking_group("abcdefg")

    group.fill_dates("2028-01", "2028-12")

    assert max(compute_spread(group.count_calls(month)) for month in MONTHS) == 1
    assert compute_spread(group.count_calls("2028-01", "2028-12")) == 1
    assert compute_spread(group.count_calls("2028-01", "2028-12", WEEKEND)) == 1


@parametrize_solver
def test_member_after_three_week_absence_gets_4_of_the_last_10_nights(solve):
    group = MemoryGroup("abcd")
    group.add_request("a", "2027-03-01", "2027-03-21")

    group.fill_dates("2027-03", solve=solve)

    assert group.count_calls("2027-03") == {"a": 4, "b": 9, "c": 9, "d": 9}


@pytest.mark.parametrize("ranges", [[(MONTHS[0], MONTHS[-1])], [(month,) for month in MONTHS]])
def test_member_who_is_out_all_october_ends_the_year_even(ranges):
    group = MemoryGroup("abcdefg")
    group.add_request("a", "2028-10")

    for dates in ranges:
        group.fill_dates(*dates)

    assert compute_spread(group.count_calls("2028-01", "2028-12")) == 1


def test_member_who_never_takes_monday_to_thursday_gets_an_even_share_of_weekends():
    group = MemoryGroup("abcde")
    group.add_request("a", "2028-01", "2028-12", "no_call", days=["mon", "tue", "wed", "thu"])

    group.fill_dates("2028-01", "2028-12")

    assert compute_spread(group.count_calls("2028-01", "2028-12", WEEKEND)) == 1
    assert group.count_consecutive_weekends() == 0


@parametrize_solver
def test_totals_follow_call_shares(solve):
    group = MemoryGroup("abc")
    group.set_share("c", 50)

    group.fill_dates("2027-04", solve=solve)

    assert group.count_calls("2027-04") == {"a": 12, "b": 12, "c": 6}


@parametrize_solver
def test_shared_tally_gives_equal_totals_to_members_with_one_or_two_positions(solve):
    group = MemoryGroup("abcdefghijkl")
    group.set_position("primary", "abcdefghi")
    group.set_position("backup", "defghijkl", tally_id="primary")

    group.fill_dates("2027-04", solve=solve)

    assert set(group.count_calls("2027-04").values()) == {5}


@parametrize_solver
def test_newcomer_to_second_position_of_shared_tally_gets_share_of_refilled_month(solve):
    group = MemoryGroup("abcdef")
    group.set_position("primary", "abcde")
    group.set_position("backup", tally_id="primary")
    group.accrual_starts["f"] = date(2027, 5, 1)

    group.fill_dates("2027-04", solve=solve)

    assert group.count_calls("2027-04") == dict.fromkeys("abcdef", 10)


def test_shared_tally_balances_the_mix_of_positions():
    group = MemoryGroup("abcde")
    group.set_position("backup", tally_id="primary")

    group.fill_dates("2027-04")

    assert {group.list_members("2027-04").count(member_id) for member_id in "abcde"} == {6}


@parametrize_solver
def test_points_are_balanced_instead_of_calls(solve):
    group = MemoryGroup("ab", max_consecutive=7)
    group.set_position("primary", points={"mon": 3})

    group.fill_dates("2027-03-01", "2027-03-04", solve)

    assert group.list_members("2027-03-01", "2027-03-04") in ("abbb", "baaa")


def test_slots_without_points_are_balanced_by_count():
    group = create_ranking_group("abcde")
    group.set_position("primary", points=dict.fromkeys(["mon", "tue", "wed", "thu", "fri"], 0))

    group.fill_dates("2027-04")

    assert set(group.count_calls("2027-04").values()) == {6}


@pytest.mark.parametrize(("period", "expected_count"), [("month", 7), ("year", 4)])
def test_only_year_balance_offsets_an_earlier_month_at_once(period, expected_count):
    group = MemoryGroup("abcd", balance_period=BalancePeriod(period))
    group.assign_days("a", "2027-01-04", "2027-01-07")

    group.fill_dates("2027-02")

    assert group.count_calls("2027-02")["a"] == expected_count


@pytest.mark.parametrize(("start_month", "expected_count"), [(1, 4), (2, 7)])
def test_balance_restarts_with_the_tally_year(start_month, expected_count):
    group = MemoryGroup("abcd", balance_period=BalancePeriod.YEAR, tally_start_month=start_month)
    group.assign_days("a", "2027-01-04", "2027-01-07")

    group.fill_dates("2027-02")

    assert group.count_calls("2027-02")["a"] == expected_count


def test_cover_counts_for_the_member_who_works_it():
    group = MemoryGroup("ab")
    cover = CoverPeriod("b", datetime(2027, 3, 1, 13, tzinfo=UTC), id=1)
    group.assign_days("a", "2027-03-01", covers=(cover,))

    group.fill_dates("2027-03-10")

    assert group.list_members("2027-03-10") == "a"


def test_fridays_are_shared_before_weekday_rank():
    group = MemoryGroup("abcd")
    group.weekday_ranks |= dict.fromkeys("bcd", (1, 2, 3, 4, 7, 5, 6)) | {
        "a": (4, 5, 6, 7, 3, 1, 2)
    }

    group.fill_dates("2027-02")

    assert set(group.count_calls("2027-02", weekdays=[FRIDAY]).values()) == {1}


@parametrize_solver
def test_holiday_rotation_counts_every_position(solve):
    group = MemoryGroup("abcd")
    group.set_position("backup")
    group.assign_days("a", "2026-09-07")
    group.assign_days("b", "2026-09-07", position_id="backup")

    group.fill_dates("2027-09", solve=solve)

    assert group.count_calls("2027-09-06").keys() == {"c", "d"}


@parametrize_solver
def test_no_member_gets_christmas_and_the_next_new_years_day(solve):
    group = MemoryGroup("abc")
    group.assign_days("b", "2026-01-01")
    group.assign_days("c", "2027-01-01")
    group.assign_days("a", "2027-12-25")

    group.fill_dates("2028-01", solve=solve)

    assert group.list_members("2028-01-01") == "b"


def test_holidays_of_a_year_go_to_different_members():
    group = MemoryGroup("abcdef")

    group.fill_dates("2027-07", "2028-06")

    holidays = ["2027-07-04", "2027-09-06", "2027-11-25", "2027-12-25", "2028-01-01", "2028-05-29"]
    assert sorted(map(group.list_members, holidays)) == list("abcdef")


@pytest.mark.parametrize(("has_cap", "expected_member_id"), [(True, "b"), (False, "a")])
def test_holiday_cap_overrides_rotation(has_cap, expected_member_id):
    group = MemoryGroup("ab")
    group.has_holiday_cap = has_cap
    group.assign_days("b", "2026-11-26")
    for day in ("2027-01-01", "2027-05-31", "2027-07-04", "2027-09-06"):
        group.assign_days("a", day)

    group.fill_dates("2027-11")

    assert group.list_members("2027-11-25") == expected_member_id
