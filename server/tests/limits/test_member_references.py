"""A limit names members by id, without a foreign key."""

from tests.support.imports import apply_import, undo_import, upload_rows
from tests.support.members import fetch_members


def create_limit(group, member_ids):
    limit = {"maxCount": 7, "unit": "calls", "period": "month", "memberIds": member_ids}
    group.owner.fetch_json("POST", f"{group.path}/limits", limit)


def fetch_limited_member_ids(group):
    [limit] = group.owner.fetch_json("GET", group.path)["limits"]
    return limit["memberIds"]


def test_limit_names_two_merged_members_once(group, ben_id):
    duplicate_id = group.add_member("Dr. Ben Lindqvist")
    create_limit(group, [duplicate_id, group.owner_member_id, ben_id])

    group.owner.fetch_json("POST", f"{group.path}/members/{ben_id}/merges/{duplicate_id}", {})

    assert fetch_limited_member_ids(group) == [group.owner_member_id, ben_id]


def test_undo_of_import_keeps_added_member_whom_a_limit_names(group):
    path = upload_rows(group, [("2027-02-01", "Jane Doe")])
    result = apply_import(group, path, names=[{"nameIndex": 0, "action": "add_member"}])
    [member_id] = fetch_members(group).keys() - {group.owner_member_id}
    create_limit(group, [member_id])

    undo_import(group, result)

    assert member_id in fetch_members(group)
