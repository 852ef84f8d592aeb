"""A merge gives back the time off and the leaves that a removal suspended."""

import pytest

from evencall.features.users.jobs import erase_due_accounts
from tests.support.database import read_all_rows
from tests.support.factories import GroupFixture
from tests.support.members import fetch_members, remove_member


@pytest.fixture
def member(group):
    return group.add_signed_in_member()


def merge_into(group, kept_id, merged_id):
    group.owner.fetch_json("POST", f"{group.path}/members/{kept_id}/merges/{merged_id}", {})


def list_stored_dates(runtime, group):
    rows = [row for row in read_all_rows(runtime.engine)["time_off"] if row.group_id == group.id]
    return sorted((str(row.start_date), str(row.end_date), row.cutoff_date) for row in rows)


def test_restored_call_inside_restored_vacation_has_conflict(group, owner, member):
    group.assign_days({"2027-03-02": member.id})
    group.add_time_off(member.id, "2027-03-01", "2027-03-05")
    remove_member(group, member.id)

    merge_into(group, group.add_member("Felix Tran"), member.id)

    day = owner.fetch_json("GET", f"{group.path}/assignments?month=2027-03")["days"][1]
    assert [item["kind"] for item in day["assignments"][0]["conflicts"]] == ["time_off"]


def test_repeating_entry_returns_without_an_end(group, owner, member):
    body = {"memberId": member.id, "type": "no_call", "startDate": "2027-01-01", "days": ["wed"]}
    owner.fetch_json("POST", f"{group.path}/time-off", body)
    remove_member(group, member.id)
    kept_id = group.add_member("Felix Tran")

    merge_into(group, kept_id, member.id)

    [entry] = owner.fetch_json("GET", f"{group.path}/time-off")["entries"]
    assert (entry["memberId"], entry["endDate"], entry["days"]) == (kept_id, None, ["wed"])


def test_days_between_removal_and_merge_do_not_return(runtime, group, clock, member):
    group.add_time_off(member.id, "2027-01-10", "2027-01-20")
    group.add_time_off(member.id, "2027-02-01", "2027-02-05")
    remove_member(group, member.id)
    clock.set_time("2027-06-01T12:00-05:00")

    merge_into(group, group.add_member("Felix Tran"), member.id)

    assert list_stored_dates(runtime, group) == [("2027-01-10", "2027-01-15", None)]


def test_entry_that_was_entered_again_is_not_duplicated(runtime, group, member):
    group.add_time_off(member.id, "2027-03-01", "2027-03-05")
    remove_member(group, member.id)
    kept_id = group.add_member("Felix Tran")
    group.add_time_off(kept_id, "2027-03-01", "2027-03-05")

    merge_into(group, kept_id, member.id)

    assert list_stored_dates(runtime, group) == [("2027-03-01", "2027-03-05", None)]


def test_newer_linked_copy_replaces_suspended_entry(runtime, group, member):
    other_path = f"{GroupFixture(member.user, name='Lakeside').path}/time-off"
    body = {"type": "vacation", "startDate": "2027-03-01", "endDate": "2027-03-05"}
    entry = member.user.fetch_json("POST", other_path, body)
    remove_member(group, member.id)
    kept = group.add_signed_in_member(user=member.user)
    body |= {"endDate": "2027-03-09", "groupIds": [group.id]}
    member.user.fetch_json("PUT", f"{other_path}/{entry['id']}", body)

    merge_into(group, kept.id, member.id)

    assert list_stored_dates(runtime, group) == [("2027-03-01", "2027-03-09", None)]


def test_preview_lists_call_of_kept_entry_inside_suspended_vacation(group, owner, member):
    group.add_time_off(member.id, "2027-03-01", "2027-03-05")
    remove_member(group, member.id)
    kept_id = group.add_member("Felix Tran")
    group.assign_days({"2027-03-02": kept_id})

    plan = owner.fetch_json("GET", f"{group.path}/members/{kept_id}/merges/{member.id}")

    assert plan["clashes"] == [{"date": "2027-03-02", "kind": "time_off"}]


def test_upcoming_leave_returns(group, owner, member):
    leaves = [{"startDate": "2027-08-01", "endDate": "2027-08-31"}]
    body = {"callShares": [{"startDate": None, "percent": 100}], "leaves": leaves}
    owner.fetch_json("PUT", f"{group.path}/members/{member.id}/call-shares", body)
    remove_member(group, member.id)
    kept_id = group.add_member("Felix Tran")

    merge_into(group, kept_id, member.id)

    shares = fetch_members(group)[kept_id]["callShares"]
    expected = [(None, 100), ("2027-08-01", 0), ("2027-09-01", 100)]
    assert [tuple(share.values()) for share in shares] == expected


def test_account_erasure_deletes_suspended_time_off(runtime, group, clock, member):
    group.add_time_off(member.id, "2027-03-01", "2027-03-05")
    remove_member(group, member.id)
    member.user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=14)

    erase_due_accounts(runtime)

    assert list_stored_dates(runtime, group) == []


def test_entry_that_its_member_deleted_after_the_removal_does_not_return(runtime, group, member):
    other_path = f"{GroupFixture(member.user, name='Lakeside').path}/time-off"
    body = {"type": "vacation", "startDate": "2027-03-01", "endDate": "2027-03-05"}
    entry = member.user.fetch_json("POST", other_path, body)
    remove_member(group, member.id)
    member.user.fetch_json("DELETE", f"{other_path}/{entry['id']}")

    merge_into(group, group.add_member("Felix Tran"), member.id)

    assert list_stored_dates(runtime, group) == []


def test_entry_that_its_member_moved_after_the_removal_does_not_return(runtime, group, member):
    other_path = f"{GroupFixture(member.user, name='Lakeside').path}/time-off"
    body = {"type": "vacation", "startDate": "2027-03-01", "endDate": "2027-03-05"}
    entry = member.user.fetch_json("POST", other_path, body)
    remove_member(group, member.id)
    dates = {"startDate": "2027-04-01", "endDate": "2027-04-05"}
    member.user.fetch_json("PUT", f"{other_path}/{entry['id']}", body | dates)

    merge_into(group, group.add_member("Felix Tran"), member.id)

    assert list_stored_dates(runtime, group) == []
