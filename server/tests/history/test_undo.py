from datetime import date

import pytest

from evencall.core.group.positions import get_position
from tests.support.concurrency import run_concurrently
from tests.support.factories import GroupFixture
from tests.support.history import list_change_sets, write_change_set


def fill_days(group, *dates, kind="autofill"):
    """Assign `dates` to the Owner; return the path of the undo route."""
    return write_change_set(group, kind, dict.fromkeys(dates, group.owner_member_id)) + "/undo"


def get_skip_counts(undo):
    return {skip["reason"]: skip["slotCount"] for skip in undo["skips"]}


@pytest.mark.parametrize("kind", ["autofill", "import"])
def test_undo_restores_open_and_assigned_days(owner, group, ben_id, kind):
    group.assign_days({"2027-06-01": ben_id})

    owner.fetch_json("POST", fill_days(group, "2027-06-01", "2027-06-02", kind=kind))

    assert group.get_assignees("2027-06") == {"2027-06-01": ben_id}


def test_undo_keeps_a_day_changed_since(owner, group, ben_id):
    undo_path = fill_days(group, "2027-06-01", "2027-06-02")
    group.assign_days({"2027-06-02": ben_id})

    undo = owner.fetch_json("POST", undo_path)

    assert group.get_assignees("2027-06") == {"2027-06-02": ben_id}
    assert get_skip_counts(undo) == {"changed_since": 1}


def test_undo_keeps_a_day_changed_and_manually_changed_back(owner, group, ben_id):
    undo_path = fill_days(group, "2027-06-01", "2027-06-02")
    group.assign_days({"2027-06-02": ben_id})
    group.assign_days({"2027-06-02": group.owner_member_id})

    owner.fetch_json("POST", undo_path)

    assert list(group.get_assignees("2027-06")) == ["2027-06-02"]


def test_two_autofills_can_be_undone_in_reverse_order(owner, group, ben_id):
    first_path = write_change_set(group, "autofill", {"2027-06-01": ben_id})
    owner.fetch_json("POST", fill_days(group, "2027-06-01"))

    owner.fetch_json("POST", f"{first_path}/undo")

    assert group.get_assignees("2027-06") == {}


def test_undo_keeps_complete_months(owner, group):
    undo_path = fill_days(group, "2027-06-30", "2027-07-01")
    group.mark_complete("2027-06")

    undo = owner.fetch_json("POST", undo_path)

    assert (len(group.get_assignees("2027-06")), len(group.get_assignees("2027-07"))) == (1, 0)
    assert get_skip_counts(undo) == {"month_complete": 1}


def test_second_undo_restores_a_month_that_was_unlocked(owner, group, ben_id):
    undo_path = fill_days(group, "2027-06-30", "2027-07-01")
    group.mark_complete("2027-06")
    owner.fetch_json("POST", undo_path)
    group.assign_days({"2027-07-01": ben_id})
    owner.fetch_json("POST", f"{group.path}/months/2027-06/unlock")

    undo = owner.fetch_json("POST", undo_path)

    assert group.get_assignees("2027-06") | group.get_assignees("2027-07") == {"2027-07-01": ben_id}
    assert (undo["restoredSlotCount"], undo["skips"]) == (1, [])
    assert not list_change_sets(group)[-1]["canUndo"]


def test_history_offers_the_rest_of_a_partial_undo(owner, group):
    undo_path = fill_days(group, "2027-06-30", "2027-07-01")
    group.mark_complete("2027-06")

    owner.fetch_json("POST", undo_path)

    autofill = list_change_sets(group)[-1]
    assert (autofill["isPartlyUndone"], autofill["canUndo"]) == (True, True)


def test_undo_keeps_shifts_worked_since_the_change(owner, group, clock):
    undo_path = fill_days(group, *(f"2027-01-{day}" for day in range(14, 19)))
    clock.set_time("2027-01-17T07:00-06:00")

    undo = owner.fetch_json("POST", undo_path)

    assert list(group.get_assignees("2027-01")) == ["2027-01-15", "2027-01-16", "2027-01-17"]
    assert get_skip_counts(undo) == {"shift_started": 3}


def test_undo_before_the_next_hand_off_restores_the_current_shift(owner, group, clock):
    undo_path = fill_days(group, "2027-01-15", "2027-01-16")
    clock.set_time("2027-01-16T06:59-06:00")

    undo = owner.fetch_json("POST", undo_path)

    assert (undo["restoredSlotCount"], undo["changesCurrentShift"]) == (2, True)


def test_undo_restores_a_night_shift_that_has_not_begun_today(owner, group, clock):
    group.set_pattern(shifts=[{"days": ["sat"], "startTime": "19:00", "endTime": "07:00"}])
    undo_path = fill_days(group, "2027-01-16")
    clock.set_time("2027-01-16T12:00-06:00")

    undo = owner.fetch_json("POST", undo_path)

    assert (undo["restoredSlotCount"], undo["changesCurrentShift"]) == (1, False)


def send_previewed_undo(owner, undo_path, preview):
    return owner.send("POST", undo_path, {"planHash": preview["planHash"]})


def test_undo_returns_409_if_a_month_was_unlocked_after_the_preview(owner, group):
    undo_path = fill_days(group, "2027-06-30", "2027-07-01")
    group.mark_complete("2027-06")
    preview = owner.fetch_json("GET", undo_path)
    owner.fetch_json("POST", f"{group.path}/months/2027-06/unlock")

    response = send_previewed_undo(owner, undo_path, preview)

    assert response.json()["code"] == "undo_stale"
    assert len(group.get_assignees("2027-06") | group.get_assignees("2027-07")) == 2


def test_undo_returns_409_if_a_conflict_arose_after_the_preview(owner, group, ben_id):
    group.assign_days({"2027-06-01": ben_id})
    undo_path = fill_days(group, "2027-06-01")
    preview = owner.fetch_json("GET", undo_path)
    group.add_time_off(ben_id, "2027-06-01", "2027-06-05")

    assert send_previewed_undo(owner, undo_path, preview).json()["code"] == "undo_stale"


def test_preview_names_a_call_that_would_return_inside_a_vacation(owner, group, ben_id):
    group.assign_days({"2027-06-01": ben_id, "2027-06-10": ben_id})
    undo_path = fill_days(group, "2027-06-01", "2027-06-10")
    group.add_time_off(ben_id, "2027-06-01", "2027-06-05")

    [call] = owner.fetch_json("GET", undo_path)["firstConflicts"]

    [conflict] = call["conflicts"]
    assert (call["date"], conflict["memberId"], conflict["kind"]) == (
        "2027-06-01",
        ben_id,
        "time_off",
    )


def test_undo_restores_only_past_days_to_a_removed_member(owner, group, ben_id):
    group.assign_days({"2027-01-05": ben_id, "2027-01-25": ben_id})
    undo_path = fill_days(group, "2027-01-05", "2027-01-25", kind="import")
    owner.fetch_json("DELETE", f"{group.path}/members/{ben_id}")

    owner.fetch_json("POST", undo_path)

    expected = {"2027-01-05": ben_id, "2027-01-25": group.owner_member_id}
    assert group.get_assignees("2027-01") == expected


def test_undo_assigns_nobody_to_a_retired_position(owner, group, ben_id):
    group.assign_days({"2027-06-01": ben_id})
    path = write_change_set(group, "autofill", {"2027-06-01": None})
    with group.open_context() as context:
        get_position(context, group.position_id).end_date = date(2027, 5, 31)

    assert get_skip_counts(owner.fetch_json("GET", f"{path}/undo")) == {"position_retired": 1}


def test_undo_assigns_nobody_before_the_start_of_a_position(owner, group, ben_id):
    group.assign_days({"2027-06-01": ben_id})
    path = write_change_set(group, "autofill", {"2027-06-01": None})
    group.add_position("Backup")
    body = {"name": "Primary", "startDate": "2027-06-02"}
    owner.fetch_json("PUT", f"{group.path}/positions/{group.position_id}", body)

    assert owner.fetch_json("GET", f"{path}/undo")["restoredSlotCount"] == 0


def test_preview_equals_the_result_of_the_undo(owner, group, ben_id):
    undo_path = fill_days(group, "2027-06-01", "2027-06-02", "2027-06-03")
    group.assign_days({"2027-06-02": ben_id})

    preview = owner.fetch_json("GET", undo_path)

    assert preview["restoredSlotCount"] == 2
    assert send_previewed_undo(owner, undo_path, preview).json() == preview


def test_undo_is_recorded_in_the_history(owner, group):
    owner.fetch_json("POST", fill_days(group, "2027-06-01"))

    undo, autofill = list_change_sets(group)

    assert (undo["kind"], undo["undoneKind"], undo["canUndo"]) == ("undo", "autofill", False)
    assert (autofill["isUndone"], autofill["canUndo"]) == (True, False)


def test_only_editors_are_offered_undo(group):
    fill_days(group, "2027-06-01")

    assert list_change_sets(group)[0]["canUndo"]
    assert not list_change_sets(group, group.add_signed_in_member().user)[0]["canUndo"]


def test_undo_returns_403_for_view_only(group):
    response = group.add_signed_in_member().user.send("POST", fill_days(group, "2027-06-01"))

    assert response.status_code == 403


def test_exactly_one_of_two_concurrent_undos_succeeds(owner, group):
    undo_path = fill_days(group, "2027-06-01")

    responses = run_concurrently(*[lambda: owner.send("POST", undo_path)] * 2)

    assert {response.json().get("code") for response in responses} == {None, "already_undone"}


def test_undo_without_a_restorable_day_returns_409(owner, group):
    undo_path = fill_days(group, "2027-06-01")
    group.mark_complete("2027-06")

    assert owner.send("POST", undo_path).json()["code"] == "nothing_to_undo"


def test_undo_of_a_swap_returns_409(owner, group):
    response = owner.send("POST", fill_days(group, "2027-06-01", kind="swap"))

    assert response.json()["code"] == "change_not_undoable"


def test_undo_in_another_group_returns_404(owner, group):
    undo_path = fill_days(group, "2027-06-01").replace(group.id, GroupFixture(owner).id)

    assert owner.send("POST", undo_path).status_code == 404
