import pytest

from tests.support.factories import GroupFixture
from tests.support.imports import fetch_preview, read_sample, upload_file, upload_rows


def upload_names(group, *names):
    return upload_rows(group, [(f"2026-11-{day:02}", name) for day, name in enumerate(names, 1)])


def get_name_field(preview, field):
    return {name["name"]: name[field] for name in preview["names"]}


def test_abbreviated_tasks_match_positions(group):
    backup_id = group.add_position("Backup")

    preview = fetch_preview(group, upload_file(group, read_sample("month-grid-stacked.xlsx")))

    assert [task["positionId"] for task in preview["tasks"]] == [group.position_id, backup_id]


def test_names_of_unmatched_task_are_not_listed(group):
    path = upload_rows(group, [("2026-11-03", "Okafor", "Doe")], ("Date", "Primary call", "Clinic"))

    assert get_name_field(fetch_preview(group, path), "action") == {"Okafor": "match"}


def test_ambiguous_name_prevents_apply(group):
    member_ids = {group.add_member("Jane Doe"), group.add_member("John Doe")}

    preview = fetch_preview(group, upload_names(group, "Doe", "Okafor"))

    assert set(get_name_field(preview, "candidateMemberIds")["Doe"]) == member_ids
    assert not preview["canApply"]


def test_surname_shared_with_unknown_name_is_not_matched(group):
    preview = fetch_preview(group, upload_names(group, "Okafor", "Chidi Okafor", "Amara Okafor"))

    expected = {"Okafor": None, "Chidi Okafor": None, "Amara Okafor": "match"}
    assert get_name_field(preview, "action") == expected


def test_only_fullest_spelling_of_new_person_is_unknown(group):
    path = upload_names(group, "JD", "Doe, Jane", "Jane Doe", "J. Doe", "Dr. Doe")

    names = fetch_preview(group, path)["names"]

    assert [name["name"] for name in names if name["isUnknown"]] == ["Doe, Jane"]


def test_other_spellings_match_added_member(group):
    path = upload_names(group, "Doe, Jane", "J. Doe", "Dr. Doe", "JD")

    preview = fetch_preview(group, path, names=[{"nameIndex": 0, "action": "add_member"}])

    [new_member] = preview["newMembers"]
    assert set(get_name_field(preview, "memberId").values()) == {new_member["id"]}


def test_name_of_active_member_cannot_be_added_again(group):
    path = upload_names(group, "Okafor, Amara")

    preview = fetch_preview(group, path, names=[{"nameIndex": 0, "action": "add_member"}])

    assert preview["newMembers"] == []


def test_schedule_editor_can_add_past_members_only(group):
    editor = group.add_signed_in_member("schedule_editor").user
    path = f"{upload_names(group, 'Jane Doe')}/preview"

    statuses = [
        editor.send("POST", path, {"names": [{"nameIndex": 0, "action": action}]}).status_code
        for action in ("add_past_member", "add_member")
    ]

    assert statuses == [200, 403]


def test_member_of_another_group_returns_404(group):
    member_id = GroupFixture(group.owner).owner_member_id
    body = {"names": [{"nameIndex": 0, "action": "match", "memberId": member_id}]}

    assert (
        group.owner.send("POST", f"{upload_names(group, 'Doe')}/preview", body).status_code == 404
    )


def test_two_spellings_of_one_member_are_no_duplicate(group):
    path = upload_rows(group, [("2026-11-03", "Okafor"), ("2026-11-03", "AO")])

    preview = fetch_preview(group, path)

    assert (preview["duplicateCount"], preview["writeCount"]) == (0, 1)


def test_preview_flags_change_to_current_shift(group):
    path = upload_rows(group, [("2027-01-15", "Okafor")])

    assert fetch_preview(group, path)["changesCurrentShift"]


@pytest.mark.parametrize("name", ["Carl Diaz*", "Carl Diaz (swap)", "Diaz, Carl (Diaz, C)"])
def test_annotated_name_matches_member(group, name):
    member_id = group.add_member("Carl Diaz")

    preview = fetch_preview(group, upload_names(group, name))

    assert get_name_field(preview, "memberId") == {name: member_id}


def test_member_named_like_open_day_marker_is_name(group):
    member_id = group.add_member("Open")

    preview = fetch_preview(group, upload_names(group, "Open", "TBD"))

    assert get_name_field(preview, "memberId") == {"Open": member_id}
