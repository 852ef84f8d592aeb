import pytest

from evencall.models.member import Member
from tests.support.factories import GroupFixture
from tests.support.schedules import assign_owner, update_row


def fetch_values(user, field_name):
    """Return one field of each call in the user's schedule."""
    return [call[field_name] for call in user.fetch_json("GET", "/me/schedule")["calls"]]


def test_user_without_groups_has_no_calls(owner):
    assert fetch_values(owner, "date") == []


def test_calls_of_other_members_are_omitted(group, owner, ben_id):
    group.assign_days({"2027-03-09": ben_id, "2027-03-10": group.owner_member_id})

    assert fetch_values(owner, "date") == ["2027-03-10"]


@pytest.mark.parametrize(("time", "expected"), [("06:59", ["2027-03-01"]), ("07:00", [])])
def test_call_is_listed_until_its_hand_off(group, owner, clock, time, expected):
    assign_owner(group, "2027-03-01")
    clock.set_time(f"2027-03-02T{time}-06:00")

    assert fetch_values(owner, "date") == expected


def test_calls_are_ordered_by_start_instant_across_time_zones(group, owner):
    auckland_group = GroupFixture(owner, timeZone="Pacific/Auckland", shiftStart="00:00")
    assign_owner(group, "2027-03-09")
    assign_owner(auckland_group, "2027-03-10")

    assert fetch_values(owner, "groupId") == [auckland_group.id, group.id]


def test_overlapping_calls_in_two_groups_are_flagged(group, owner):
    evening_group = GroupFixture(owner, shiftStart="19:00")
    assign_owner(evening_group, "2027-03-09")
    assign_owner(group, "2027-03-10", "2027-03-11")

    assert fetch_values(owner, "hasOverlap") == [True, True, False]


def test_call_is_a_draft_until_its_month_is_complete(group, owner):
    assign_owner(group, "2027-03-31", "2027-04-01")
    group.mark_complete("2027-03")

    assert fetch_values(owner, "isDraft") == [False, True]


def test_call_of_a_covering_provider_is_flagged(group):
    locum = group.add_signed_in_member(is_covering=True)
    group.assign_days({"2027-03-10": locum.id})

    assert fetch_values(locum.user, "isCovering") == [True]


def test_call_on_a_holiday_has_its_label(group, owner):
    assign_owner(group, "2027-11-25")

    assert fetch_values(owner, "holidayLabels") == [["Thanksgiving"]]


def test_position_name_is_null_with_one_position(group, owner):
    assign_owner(group, "2027-03-10")

    assert fetch_values(owner, "positionName") == [None]


def test_position_name_is_set_with_two_positions(group, owner):
    assign_owner(group, "2027-03-10", position_id=group.add_position("Backup"))

    assert fetch_values(owner, "positionName") == ["Backup"]


def test_call_with_an_open_swap_request_is_flagged(group, owner):
    group.add_signed_in_member()
    assign_owner(group, "2027-03-10", "2027-03-17")
    call = {"positionId": group.position_id, "startDate": "2027-03-10", "endDate": "2027-03-10"}
    owner.fetch_json("POST", f"{group.path}/swaps", {"call": call})

    assert fetch_values(owner, "hasSwapRequest") == [True, False]


def test_calls_in_a_group_that_removed_the_user_are_omitted(group, clock):
    member = group.add_signed_in_member()
    group.assign_days({"2027-03-10": member.id})
    update_row(group, Member, member.id, user_id=None, removed_at=clock.now)

    assert fetch_values(member.user, "date") == []


@pytest.mark.parametrize(
    ("columns", "expected"),
    [({}, "vacation"), ({"status": "declined"}, None), ({"type": "prefer_off"}, None)],
)
def test_call_inside_an_absence_in_another_group_is_flagged(group, owner, columns, expected):
    other_group = GroupFixture(owner)
    other_group.add_time_off(other_group.owner_member_id, "2027-03-08", "2027-03-10", **columns)
    assign_owner(group, "2027-03-10", "2027-03-11")

    assert fetch_values(owner, "absenceType") == [expected, None]


def test_days_of_a_block_share_its_start_date(group, owner):
    group.set_block("fri", "sat", "sun")
    assign_owner(group, "2027-03-12", "2027-03-13", "2027-03-15")

    assert fetch_values(owner, "blockStartDate") == ["2027-03-12", "2027-03-12", None]


def test_remaining_days_of_a_block_are_a_continuation(group, owner, clock):
    group.set_block("mon", "fri")
    assign_owner(group, "2027-03-08", "2027-03-12", "2027-03-15")
    clock.set_time("2027-03-12T01:00-06:00")

    assert fetch_values(owner, "isContinuation") == [True, False]
