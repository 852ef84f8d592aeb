"""A merge gives back the upcoming calls that a removal opened."""

from datetime import date

import pytest
from sqlalchemy import select

from evencall.core.schedule.reader import load_schedule
from evencall.models.history import ChangeSet
from tests.support.factories import GroupFixture
from tests.support.members import remove_member

DAYS = ["2027-02-01", "2027-02-03"]


@pytest.fixture
def removed(group):
    member = group.add_signed_in_member()
    group.assign_days(dict.fromkeys(DAYS, member.id))
    group.add_cover("2027-02-05", member.id, "2027-02-05T19:00-06:00")
    group.assign_days({"2027-02-05": group.owner_member_id})
    group.mark_complete("2027-02")
    remove_member(group, member.id)
    return member


@pytest.fixture
def kept_id(group, removed):
    return group.add_signed_in_member(user=removed.user).id


@pytest.fixture
def merge_path(group, removed, kept_id):
    return f"{group.path}/members/{kept_id}/merges/{removed.id}"


def list_held_days(group, member_id):
    return [day for day, item in group.get_assignees("2027-02").items() if item == member_id]


def test_calls_return_with_history_entry(group, owner, kept_id, merge_path):
    owner.fetch_json("POST", merge_path, {})

    assert list_held_days(group, kept_id) == DAYS
    with group.open_context() as context:
        change_set = context.session.scalars(select(ChangeSet).order_by(ChangeSet.id)).all()[-1]
        assert (change_set.kind, change_set.change_count) == ("merge", 2)


def test_cover_returns_and_its_holder_stays(group, owner, kept_id, merge_path):
    owner.fetch_json("POST", merge_path, {})

    with group.open_context() as context:
        [call] = load_schedule(context, [date(2027, 2, 5)]).list_staffed_calls()
    assert (call.member_id, call.compute_fractions()[kept_id]) == (group.owner_member_id, 0.5)


@pytest.mark.parametrize("is_reopened", [False, True])
def test_call_changed_since_removal_does_not_return(group, owner, kept_id, merge_path, is_reopened):
    group.assign_days({DAYS[0]: group.owner_member_id})
    if is_reopened:
        group.assign_days({DAYS[0]: None})

    owner.fetch_json("POST", merge_path, {})

    assert list_held_days(group, kept_id) == DAYS[1:]


def test_call_that_has_begun_does_not_return(group, owner, clock, kept_id, merge_path):
    clock.set_time("2027-02-01T08:00-06:00")

    owner.fetch_json("POST", merge_path, {})

    assert list_held_days(group, kept_id) == DAYS[1:]


def test_call_of_another_removed_member_does_not_return(group, owner, ben_id, merge_path):
    group.assign_days({"2027-02-10": ben_id})
    remove_member(group, ben_id)

    assert owner.fetch_json("GET", merge_path)["restoredDates"] == [*DAYS, "2027-02-05"]


def test_preview_lists_clashes_of_restored_calls(group, owner, removed, kept_id, merge_path):
    group.add_time_off(kept_id, DAYS[0], DAYS[0])
    other_group = GroupFixture(removed.user, name="Lakeside")
    other_group.assign_days({DAYS[1]: other_group.owner_member_id})

    assert owner.fetch_json("GET", merge_path)["clashes"] == [
        {"date": DAYS[0], "kind": "time_off"},
        {"date": DAYS[1], "kind": "overlap"},
    ]
