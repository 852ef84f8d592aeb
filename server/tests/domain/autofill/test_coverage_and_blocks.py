"""March 2027 starts on a Monday."""

from itertools import groupby

import pytest

from tests.support.calendars import EVERY_DAY, WORKDAYS, build_shift
from tests.support.fill import MemoryGroup, parametrize_solver

pytestmark = parametrize_solver

LONG_WEEKEND = {"days": ["fri", "sat", "sun"], "includesAdjacentHoliday": True}


def list_run_lengths(members):
    return [len(list(run)) for _, run in groupby(members)]


def test_only_available_member_takes_the_earlier_position(solve):
    group = MemoryGroup("ab")
    group.set_position("backup")
    group.add_request("b", "2027-03-10")

    group.fill_dates("2027-03-10", solve=solve)

    assert [group.list_members("2027-03-10", position_id=key) for key in group.positions] == [
        "a",
        "-",
    ]


def test_consecutive_limit_leaves_a_day_open(solve):
    group = MemoryGroup("a")

    group.fill_dates("2027-03-01", "2027-03-05", solve)

    assert group.list_members("2027-03-01", "2027-03-05") == "aa-aa"


def test_call_at_another_site_counts_toward_the_run(solve):
    group = MemoryGroup("a")
    group.add_external_call("a", "2027-03-01")

    group.fill_dates("2027-03-01", "2027-03-04", solve)

    assert group.list_members("2027-03-01", "2027-03-04").count("a") == 2


@pytest.mark.parametrize(("rest_hours", "expected_count"), [(8, 2), (10, 1)])
def test_two_shifts_of_one_day_need_the_rest_hours(solve, rest_hours, expected_count):
    group = MemoryGroup("a", min_rest_hours=rest_hours)
    group.set_position("primary", shifts=[build_shift(EVERY_DAY, "07:00", "10:00")])
    group.set_position("backup", shifts=[build_shift(EVERY_DAY, "19:00", "22:00")])

    group.fill_dates("2027-03-01", solve=solve)

    assert group.count_calls("2027-03-01")["a"] == expected_count


def test_long_weekend_includes_an_adjacent_holiday_and_free_days_around_it(solve):
    group = MemoryGroup("abcd")
    group.set_position("primary", blocks=[LONG_WEEKEND])

    group.fill_dates("2027-09", solve=solve)

    assert list_run_lengths(group.list_members("2027-09-02", "2027-09-07")) == [1, 4, 1]


def test_block_that_began_last_month_continues_with_its_member(solve):
    group = MemoryGroup("abcd")
    group.set_position("primary", blocks=[LONG_WEEKEND])
    group.assign_days("c", "2027-04-30")

    group.fill_dates("2027-05", solve=solve)

    assert group.list_members("2027-05-01", "2027-05-02") == "cc"


def test_block_that_ends_next_month_goes_to_a_member_who_can_finish_it(solve):
    group = MemoryGroup("abcd")
    group.set_position("primary", blocks=[LONG_WEEKEND])
    for member_id in "abd":
        group.add_request(member_id, "2027-05-02")

    group.fill_dates("2027-04", solve=solve)

    assert group.list_members("2027-04-30") == "c"


@pytest.fixture
def weekly_group():
    group = MemoryGroup("ab")
    group.set_position("primary", blocks=[{"days": EVERY_DAY}])
    group.assign_days("a", "2027-02-22", "2027-02-28")
    return group


def test_two_members_alternate_weeks(solve, weekly_group):
    weekly_group.fill_dates("2027-03-01", "2027-03-28", solve)

    assert weekly_group.list_members("2027-03-01", "2027-03-28") == ("b" * 7 + "a" * 7) * 2


def test_week_adjoins_an_assigned_week_to_avoid_an_open_day(solve, weekly_group):
    weekly_group.add_request("b", "2027-03-01", "2027-03-07")

    weekly_group.fill_dates("2027-03-01", "2027-03-07", solve)

    assert weekly_group.list_members("2027-03-01", "2027-03-07") == "a" * 7


def test_week_that_nobody_can_take_whole_is_split_once(solve, weekly_group):
    weekly_group.add_request("a", "2027-03-01", "2027-03-03")
    weekly_group.add_request("b", "2027-03-04", "2027-03-07")

    weekly_group.fill_dates("2027-03-01", "2027-03-07", solve)

    assert weekly_group.list_members("2027-03-01", "2027-03-07") == "bbbaaaa"


def test_two_week_service_block_has_one_member_and_no_weekend_slot(solve):
    group = MemoryGroup("abc")
    block = {"days": WORKDAYS, "weekCount": 2, "firstDate": "2027-03-01"}
    group.set_position("primary", shifts=[build_shift(WORKDAYS, "08:00", "17:00")], blocks=[block])

    group.fill_dates("2027-03", solve=solve)

    members = group.list_members("2027-03-01", "2027-03-14")
    assert members == (members[0] * 5 + "--") * 2
