from datetime import time

import pytest

from tests.support.covers import send_cover

# More than 14 days after the fake clock's start, so a change to it sends no notice.
DRAFT_DATE = "2027-03-10"
NEAR_DATE = "2027-01-20"


@pytest.fixture
def member(group):
    return group.add_signed_in_member()


def fetch_schedule(member):
    return member.user.fetch_json("GET", "/me/schedule")


def mark_seen(member, schedule=None):
    body = {"lastChangeId": (schedule or fetch_schedule(member))["lastChangeId"]}
    member.user.fetch_json("POST", "/me/schedule/seen", body)


def list_marks(member):
    return [call["change"] for call in fetch_schedule(member)["calls"]]


def list_lost_dates(member):
    return [call["date"] for call in fetch_schedule(member)["lostCalls"]]


def test_gained_call_is_new_until_seen(group, member):
    group.assign_days({DRAFT_DATE: member.id})
    assert list_marks(member) == ["new"]

    mark_seen(member)

    assert list_marks(member) == [None]


def test_change_after_last_seen_id_stays_marked(group, member):
    group.assign_days({NEAR_DATE: member.id})
    schedule = fetch_schedule(member)
    group.assign_days({DRAFT_DATE: member.id})

    mark_seen(member, schedule)

    assert list_marks(member) == [None, "new"]


def test_seen_marker_of_one_user_keeps_the_marks_of_another(group, member):
    colleague = group.add_signed_in_member()
    group.assign_days({NEAR_DATE: colleague.id, DRAFT_DATE: member.id})

    mark_seen(member)

    assert list_marks(colleague) == ["new"]


def test_call_that_gets_a_cover_is_changed(group, member, ben_id):
    group.assign_days({DRAFT_DATE: member.id})
    mark_seen(member)

    send_cover(group, ben_id, day=DRAFT_DATE, startTime="13:00")

    assert list_marks(member) == ["changed"]


def test_lost_call_is_listed_until_seen(group, member, ben_id):
    group.assign_days({DRAFT_DATE: member.id})
    mark_seen(member)
    group.assign_days({DRAFT_DATE: ben_id})
    assert list_lost_dates(member) == [DRAFT_DATE]

    mark_seen(member)

    assert list_lost_dates(member) == []


@pytest.mark.parametrize(("day", "expected"), [(DRAFT_DATE, []), (NEAR_DATE, [NEAR_DATE])])
def test_call_gained_and_lost_unseen_is_listed_only_if_announced(group, member, day, expected):
    group.assign_days({day: member.id})

    group.assign_days({day: None})

    assert list_lost_dates(member) == expected


def test_call_whose_slot_was_removed_is_lost(group, member):
    group.assign_days({NEAR_DATE: member.id})

    group.set_pattern(shifts=[{"days": ["mon"], "startTime": "09:00", "endTime": "19:00"}])

    assert list_lost_dates(member) == [NEAR_DATE]


def test_call_whose_hours_move_is_changed(group, member):
    group.assign_days({DRAFT_DATE: member.id})
    mark_seen(member)

    group.set_calendar(shift_start=time(17, 30))

    assert list_marks(member) == ["changed"]


def test_call_from_merged_entry_is_new(group, member, ben_id):
    group.assign_days({DRAFT_DATE: ben_id})

    group.owner.fetch_json("POST", f"{group.path}/members/{member.id}/merges/{ben_id}", {})

    assert list_marks(member) == ["new"]
