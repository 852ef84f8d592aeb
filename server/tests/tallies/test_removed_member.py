import pytest

from tests.support.members import remove_member

PAST_DATES = ["2027-01-04", "2027-01-06", "2027-01-08", "2027-01-10"]


@pytest.fixture
def fetch_owner_fair_share(group, fetch_tables):
    return lambda: fetch_tables()[group.position_id][group.owner_member_id]["fairShare"]


def test_removed_member_keeps_fair_share_of_past_days(group, member_id, fetch_owner_fair_share):
    group.assign_days(dict.fromkeys(PAST_DATES, member_id))

    remove_member(group, member_id)

    assert fetch_owner_fair_share() == 2


def test_removed_member_without_a_call_has_no_fair_share(group, member_id, fetch_owner_fair_share):
    group.assign_days(dict.fromkeys(PAST_DATES, group.owner_member_id))

    remove_member(group, member_id)

    assert fetch_owner_fair_share() == len(PAST_DATES)


@pytest.mark.parametrize("future_dates", [[], ["2027-02-01"]])
def test_member_removed_before_past_days_are_filled_has_no_share_of_them(
    group, member_id, fetch_owner_fair_share, future_dates
):
    group.assign_days(dict.fromkeys(future_dates, group.owner_member_id))
    remove_member(group, member_id)

    group.assign_days(dict.fromkeys(PAST_DATES, group.owner_member_id))

    assert fetch_owner_fair_share() == len(PAST_DATES + future_dates)


def test_removed_member_has_out_days_only_until_removal(group, member_id, fetch_row):
    group.assign_days({"2027-01-04": member_id})
    group.add_time_off(member_id, "2027-01-14", "2027-01-20")
    group.add_time_off(member_id, "2027-03-01", "2027-03-05")

    remove_member(group, member_id)

    assert fetch_row()["outDayCount"] == 2
