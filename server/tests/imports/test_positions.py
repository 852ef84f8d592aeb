"""The positions that an import adds or starts earlier, and their undo."""

import pytest

from tests.support.history import list_change_sets
from tests.support.imports import apply_import, fetch_preview, undo_import, upload_rows

NEW_POSITION_CHOICES = {
    "tasks": [{"taskIndex": 0, "positionId": "new-0"}],
    "newPositions": [{"id": "new-0", "name": "Night"}],
}


@pytest.fixture
def upload_path(group):
    rows = [(day, "Amara Okafor", "Night") for day in ("2027-02-01", "2027-03-01")]
    return upload_rows(group, rows, ("Date", "Name", "Task"))


def list_positions(group):
    return group.owner.fetch_json("GET", group.path)["positions"]


def get_start_dates(group):
    return {position["name"]: position["startDate"] for position in list_positions(group)}


def add_night_position(group):
    body = {"name": "Night", "startDate": "2027-06-01"}
    return group.owner.fetch_json("POST", f"{group.path}/positions", body)["positions"][1]["id"]


def test_preview_lists_new_position_without_storing_it(group, upload_path):
    preview = fetch_preview(group, upload_path, **NEW_POSITION_CHOICES)

    assert preview["newPositions"] == [{"id": "new-0", "name": "Night", "startDate": "2027-02-01"}]
    assert (preview["writeCount"], preview["conflicts"]) == (2, [])
    assert get_start_dates(group) == {"Primary": None}


def test_apply_adds_position_with_its_calls_and_every_member(group, ben_id, upload_path):
    apply_import(group, upload_path, **NEW_POSITION_CHOICES)

    night = list_positions(group)[1]
    assert set(night["eligibleMemberIds"]) == {group.owner_member_id, ben_id}
    assert group.get_assignees("2027-02", night["id"]) == {"2027-02-01": group.owner_member_id}


def test_new_position_skips_dates_without_a_shift(group, upload_path):
    shifts = [{"days": ["tue"], "startTime": "19:00", "endTime": "07:00"}]
    positions = [{"id": "new-0", "name": "Night", "shifts": shifts}]

    preview = fetch_preview(
        group, upload_path, **NEW_POSITION_CHOICES | {"newPositions": positions}
    )

    assert [(skip["reason"], skip["slotCount"]) for skip in preview["skips"]] == [("no_slot", 2)]


def test_new_position_returns_403_for_schedule_editor(group, upload_path):
    editor = group.add_signed_in_member("schedule_editor").user

    assert editor.send("POST", f"{upload_path}/preview", NEW_POSITION_CHOICES).status_code == 403


def test_undo_removes_new_position(group, upload_path):
    undo = undo_import(group, apply_import(group, upload_path, **NEW_POSITION_CHOICES))

    assert (undo["removedPositionCount"], get_start_dates(group)) == (1, {"Primary": None})


def test_history_lists_changes_of_removed_position(group, upload_path):
    undo_import(group, apply_import(group, upload_path, **NEW_POSITION_CHOICES))

    assert [len(item["firstChanges"]) for item in list_change_sets(group)] == [2, 2]


def test_new_position_with_later_call_stays(group, upload_path):
    result = apply_import(group, upload_path, **NEW_POSITION_CHOICES)
    night_id = list_positions(group)[1]["id"]
    group.assign_days({"2027-04-01": group.owner_member_id}, night_id)

    undo_import(group, result)

    assert get_start_dates(group)["Night"] == "2027-04-01"


def test_new_position_that_a_limit_names_stays(group, upload_path):
    result = apply_import(group, upload_path, **NEW_POSITION_CHOICES)
    position_ids = [list_positions(group)[1]["id"]]
    limit = {"maxCount": 1, "unit": "calls", "period": "month", "positionIds": position_ids}
    group.owner.fetch_json("POST", f"{group.path}/limits", limit)

    undo_import(group, result)

    assert "Night" in get_start_dates(group)


def test_undo_restores_first_day(group, upload_path):
    add_night_position(group)

    undo_import(group, apply_import(group, upload_path))

    assert get_start_dates(group)["Night"] == "2027-06-01"


def test_each_partial_undo_moves_first_day_to_first_remaining_call(group, upload_path):
    add_night_position(group)
    result = apply_import(group, upload_path)
    group.mark_complete("2027-03")

    undo_import(group, result)
    first_start_date = get_start_dates(group)["Night"]
    group.owner.fetch_json("POST", f"{group.path}/months/2027-03/unlock")
    undo_import(group, result)

    assert (first_start_date, get_start_dates(group)["Night"]) == ("2027-03-01", "2027-06-01")


def test_undo_keeps_first_day_that_was_edited(group, upload_path):
    night_id = add_night_position(group)
    result = apply_import(group, upload_path)
    body = {"name": "Night", "startDate": "2027-01-20"}
    group.owner.fetch_json("PUT", f"{group.path}/positions/{night_id}", body)

    undo_import(group, result)

    assert get_start_dates(group)["Night"] == "2027-01-20"


def test_undo_leaves_no_date_without_a_position(group, upload_path):
    result = apply_import(group, upload_path, **NEW_POSITION_CHOICES)
    group.owner.fetch_json("POST", f"{group.path}/positions/{group.position_id}/retirement", {})

    undo_import(group, result)

    assert get_start_dates(group)["Night"] == "2027-02-01"
