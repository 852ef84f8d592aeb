import pytest

from tests.support.history import list_change_sets
from tests.support.imports import (
    EXPECTED_BY_SAMPLE,
    VALID_SAMPLE_NAMES,
    apply_import,
    fetch_preview,
    read_sample,
    send_import,
    upload_file,
    upload_rows,
)

ROWS = [("2026-11-30", "Okafor"), ("2026-12-01", "Okafor")]
# The samples that do not hold the calls of list.csv in a task that is evidently call.
OTHER_SCHEDULES = {
    "week-rows.csv",
    "labeled-calendar.xlsx",
    "id-column.csv",
    "system-export.csv",
    "ditto.csv",
}


@pytest.mark.parametrize("sample_name", sorted(set(VALID_SAMPLE_NAMES) - OTHER_SCHEDULES))
def test_sample_imports_without_choices(group, sample_name):
    rows = EXPECTED_BY_SAMPLE["list.csv"]
    colleague_names = {name for _, _, name in rows} - {"Amara Okafor"}
    member_ids = {name: group.add_member(name) for name in colleague_names}
    member_ids["Amara Okafor"] = group.owner_member_id

    apply_import(group, upload_file(group, read_sample(sample_name)))

    assignees = group.get_assignees("2026-11") | group.get_assignees("2026-12")
    assert assignees == {day: member_ids[name] for day, _, name in rows}


def test_import_is_one_undoable_change_set(group):
    apply_import(group, upload_rows(group, ROWS))

    [change_set] = list_change_sets(group)
    assert (change_set["kind"], change_set["changeCount"], change_set["canUndo"]) == (
        "import",
        2,
        True,
    )


def test_assigned_day_is_listed_and_kept(group, ben_id):
    group.assign_days({"2026-11-30": ben_id})
    path = upload_rows(group, ROWS)

    [overwrite] = fetch_preview(group, path)["overwrites"]
    apply_import(group, path)

    assert (overwrite["date"], overwrite["previousMemberId"]) == ("2026-11-30", ben_id)
    assert group.get_assignees("2026-11") == {"2026-11-30": ben_id}


def test_assigned_day_is_overwritten_on_request(group, ben_id):
    group.assign_days({"2026-11-30": ben_id})

    apply_import(group, upload_rows(group, ROWS), overwritesAssigned=True)

    assert group.get_assignees("2026-11") == {"2026-11-30": group.owner_member_id}


def test_complete_month_is_not_written(group):
    group.mark_complete("2026-11")

    apply_import(group, upload_rows(group, ROWS), overwritesAssigned=True)

    assert group.get_assignees("2026-11") == {}


def test_day_with_two_names_is_listed_and_not_written(group, ben_id):
    path = upload_rows(group, [*ROWS, ("2026-11-30", "Lindqvist")])

    [duplicate] = fetch_preview(group, path)["duplicates"]
    apply_import(group, path)

    assert set(duplicate["memberIds"]) == {group.owner_member_id, ben_id}
    assert group.get_assignees("2026-11") == {}


def test_day_with_two_names_gets_chosen_member(group, ben_id):
    path = upload_rows(group, [*ROWS, ("2026-11-30", "Lindqvist")])
    choice = {"positionId": group.position_id, "date": "2026-11-30", "memberId": ben_id}

    apply_import(group, path, duplicates=[choice])

    assert group.get_assignees("2026-11") == {"2026-11-30": ben_id}


def test_edit_after_preview_returns_409_and_writes_nothing(group, ben_id):
    path = upload_rows(group, ROWS)
    preview = fetch_preview(group, path, overwritesAssigned=True)
    group.assign_days({"2026-11-30": ben_id})

    response = send_import(group, path, preview, overwritesAssigned=True)

    assert response.json()["code"] == "import_stale"
    assert group.get_assignees("2026-12") == {}


def test_undecided_name_returns_409(group):
    path = upload_rows(group, [*ROWS, ("2026-12-02", "Doe")])

    assert (
        send_import(group, path, fetch_preview(group, path)).json()["code"] == "import_incomplete"
    )


def test_member_limit_rolls_back_whole_import(group):
    path = upload_rows(group, [*ROWS, *(("2026-12-02", f"Doe{index}") for index in range(301))])
    actions = ["add_past_member"] + ["add_member"] * 300
    names = [{"nameIndex": index, "action": action} for index, action in enumerate(actions, 1)]

    response = send_import(group, path, fetch_preview(group, path, names=names), names=names)

    assert response.json()["code"] == "member_limit_reached"
    assert len(group.owner.fetch_json("GET", group.path)["members"]) == 1


def test_past_member_gets_no_current_or_future_shift(group):
    path = upload_rows(group, [(f"2027-01-{day}", "Doe, Jane") for day in (14, 15, 16)])

    apply_import(group, path, names=[{"nameIndex": 0, "action": "add_past_member"}])

    member = group.owner.fetch_json("GET", group.path)["members"][-1]
    assert (member["displayName"], member["isRemoved"]) == ("Jane Doe", True)
    assert group.get_assignees("2027-01") == {"2027-01-14": member["id"]}


def test_position_starts_on_first_imported_date(group):
    position = {"name": "Backup", "startDate": "2027-02-01"}
    group.owner.fetch_json("POST", f"{group.path}/positions", position)

    apply_import(group, upload_rows(group, ROWS, ("Date", "Backup", "Primary")))

    assert group.owner.fetch_json("GET", group.path)["positions"][1]["startDate"] == "2026-11-30"
