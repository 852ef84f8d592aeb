"""March 2027 starts on a Monday."""

import re

import pytest

from evencall.domain.dates import get_week_start
from tests.support.fill import MemoryGroup, parametrize_solver

pytestmark = parametrize_solver


def test_member_limit_overrides_month_balance(solve):
    group = MemoryGroup("abc")
    group.add_limit(7, "calls", "month", member_ids=["a"])

    group.fill_dates("2027-03", solve=solve)

    assert group.count_calls("2027-03") == {"a": 7, "b": 12, "c": 12}


def test_lowest_of_a_members_limits_applies(solve):
    group = MemoryGroup("abc")
    group.add_limit(13, "calls", "month")
    group.add_limit(5, "calls", "month", member_ids=["b"])

    group.fill_dates("2027-03", solve=solve)

    assert group.count_calls("2027-03") == {"a": 13, "b": 5, "c": 13}


def test_limit_is_exceeded_only_to_avoid_an_open_day(solve):
    group = MemoryGroup("ab")
    group.add_limit(0, "calls", "month", member_ids=["a"])

    group.fill_dates("2027-03-01", "2027-03-05", solve)

    assert group.list_members("2027-03-01", "2027-03-05") == "bbabb"


def test_rolling_limit_counts_the_calls_of_the_month_before(solve):
    group = MemoryGroup("abcdef")
    group.add_limit(3, "calls", "days", 14)
    for day in ("2027-02-24", "2027-02-26", "2027-02-28"):
        group.assign_days("a", day)

    group.fill_dates("2027-03", solve=solve)

    assert "a" not in group.list_members("2027-03-01", "2027-03-09")


def test_weekend_limit_counts_saturday_and_sunday_once(solve):
    group = MemoryGroup("abcd")
    group.add_limit(1, "weekends", "month")

    group.fill_dates("2027-03", solve=solve)

    calls = group.stored_calls.items()
    weekends = {
        (call.member_id, get_week_start(s.date)) for s, call in calls if s.date.weekday() > 4
    }
    assert len(weekends) == 4


def test_yearly_points_limit_counts_calls_outside_the_range(solve):
    group = MemoryGroup("abc")
    group.set_position("primary", points={"sat": 3})
    group.add_limit(3, "points", "year", member_ids=["a"])
    group.assign_days("a", "2027-10-02")

    group.fill_dates("2027-03", solve=solve)

    assert "a" not in group.list_members("2027-03")


def test_days_between_calls_are_kept(solve):
    group = MemoryGroup("abcde", min_days_between_calls=3)

    group.fill_dates("2027-03", solve=solve)

    assert re.findall(r"(.)(?:(?!\1).){1,2}\1", group.list_members("2027-03")) == []


def test_eve_of_time_off_is_avoided(solve):
    group = MemoryGroup("ab", avoids_time_off_eve=True)
    group.add_request("a", "2027-03-11")

    group.fill_dates("2027-03-10", solve=solve)

    assert group.list_members("2027-03-10") == "b"


def test_wishes_are_granted_before_weekday_rank(solve):
    group = MemoryGroup("abcd")
    group.weekday_ranks["a"] = [1, 7, 6, 5, 4, 3, 2]
    group.add_request("a", "2027-03-09", request_type="prefer_on")
    group.add_request("a", "2027-03", request_type="prefer_off", days=["mon"], weeks_of_month=[3])

    group.fill_dates("2027-03", solve=solve)

    assert (group.list_members("2027-03-09"), group.list_members("2027-03-15") == "a") == (
        "a",
        False,
    )


@pytest.mark.parametrize(("granted_id", "expected_id"), ["ab", "ba"])
def test_day_that_two_wish_for_goes_to_member_with_fewest_granted_wishes(
    solve, granted_id, expected_id
):
    group = MemoryGroup("abcd")
    group.add_request(granted_id, "2027-01-12", request_type="prefer_on")
    group.assign_days(granted_id, "2027-01-12")
    for member_id in "ab":
        group.add_request(member_id, "2027-03-10", request_type="prefer_on")

    group.fill_dates("2027-03", solve=solve)

    assert group.list_members("2027-03-10") == expected_id


def test_wish_that_cannot_be_granted_whole_gets_as_many_days_as_possible(solve):
    group = MemoryGroup("abcd")
    group.add_request("a", "2027-03-01", "2027-03-05", "prefer_on")

    group.fill_dates("2027-03", solve=solve)

    assert group.list_members("2027-03-01", "2027-03-05").count("a") == 4


def test_wish_does_not_make_totals_uneven(solve):
    group = MemoryGroup("abcd")
    group.add_request("a", "2027-02", request_type="prefer_off")

    group.fill_dates("2027-02", solve=solve)

    assert group.count_calls("2027-02")["a"] == 7
