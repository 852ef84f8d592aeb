"""March 2027 starts on a Monday."""

from tests.support.fill import MemoryGroup, parametrize_solver

pytestmark = parametrize_solver


def test_day_stays_open_when_only_candidate_has_time_off(solve):
    group = MemoryGroup("a")
    group.add_request("a", "2027-03-02")

    group.fill_dates("2027-03-01", "2027-03-02", solve)

    assert group.list_members("2027-03-01", "2027-03-02") == "a-"


def test_day_stays_open_when_only_candidate_has_external_call(solve):
    group = MemoryGroup("a")
    group.add_external_call("a", "2027-03-02")

    group.fill_dates("2027-03-01", "2027-03-02", solve)

    assert group.list_members("2027-03-01", "2027-03-02") == "a-"


def test_only_candidate_of_later_position_is_not_used_in_earlier_one(solve):
    group = MemoryGroup("ab")
    group.set_position("backup", "a")

    group.fill_dates("2027-03-01", solve=solve)

    assert group.list_members("2027-03-01") == "b"
    assert group.list_members("2027-03-01", position_id="backup") == "a"


def test_fixed_assignment_of_unlisted_member_is_kept(solve):
    group = MemoryGroup("a")
    group.assign_days("x", "2027-03-01")

    group.fill_dates("2027-03-01", "2027-03-02", solve)

    assert group.list_members("2027-03-01", "2027-03-02") == "xa"
