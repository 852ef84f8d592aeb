import pytest

from tests.support.imports import fetch_preview, upload_rows


def list_conflict_kinds(preview):
    return [conflict["kind"] for item in preview["conflicts"] for conflict in item["conflicts"]]


@pytest.mark.parametrize("day", ["2020-02-03", "2027-02-01"])
def test_person_in_two_positions_at_once_is_conflict(group, day):
    group.add_position("Backup")
    path = upload_rows(group, [(day, "Okafor", "Okafor")], ("Date", "Primary", "Backup"))

    assert list_conflict_kinds(fetch_preview(group, path)) == ["other_position"] * 2


def test_call_during_stored_time_off_is_conflict(group):
    group.add_time_off(group.owner_member_id, "2027-02-01", "2027-02-05")

    preview = fetch_preview(group, upload_rows(group, [("2027-02-03", "Okafor")]))

    assert (list_conflict_kinds(preview), preview["canApply"]) == (["time_off"], True)


def test_imported_time_off_during_stored_call_is_conflict(group):
    group.assign_days({"2027-02-03": group.owner_member_id})
    path = upload_rows(group, [("2027-02-03", "Okafor", "CME")], ("Date", "Name", "Task"))

    assert list_conflict_kinds(fetch_preview(group, path)) == ["time_off"]


def test_new_member_has_no_conflict(group):
    path = upload_rows(group, [("2027-02-03", "Jane Doe")])

    preview = fetch_preview(group, path, names=[{"nameIndex": 0, "action": "add_member"}])

    assert preview["conflicts"] == []
