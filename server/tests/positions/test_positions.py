import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import GroupFixture


def send_creation(group, name="Backup", **fields):
    return group.owner.send("POST", f"{group.path}/positions", {"name": name, **fields})


def send_update(group, position_id, name="Primary", **fields):
    return group.owner.send(
        "PUT", f"{group.path}/positions/{position_id}", {"name": name, **fields}
    )


def send_order(group, position_ids):
    return group.owner.send("PUT", f"{group.path}/position-order", {"positionIds": position_ids})


def fetch_positions(group):
    return group.owner.fetch_json("GET", group.path)["positions"]


def test_every_member_is_eligible_by_default(group):
    ben_id = group.add_member("Ben Lindqvist")

    send_creation(group)

    assert set(fetch_positions(group)[-1]["eligibleMemberIds"]) == {group.owner_member_id, ben_id}


@pytest.mark.parametrize(
    ("assigned_dates", "expected_start_date"),
    [([], None), (["2026-12-31"], "2027-01-15"), (["2027-01-02", "2027-02-28"], "2027-03-01")],
)
def test_new_position_starts_after_past_and_scheduled_days(
    group, assigned_dates, expected_start_date
):
    group.assign_days(dict.fromkeys(assigned_dates, group.owner_member_id))
    defaults = group.owner.fetch_json("GET", f"{group.path}/position-defaults")

    send_creation(group)

    assert fetch_positions(group)[-1]["startDate"] == defaults["startDate"] == expected_start_date


def test_explicit_start_date_overrides_default(group):
    group.assign_days({"2027-06-30": group.owner_member_id})

    send_creation(group, startDate="2027-02-01")

    assert fetch_positions(group)[-1]["startDate"] == "2027-02-01"


def test_start_date_after_first_call_returns_409(group):
    group.assign_days({"2027-01-20": group.owner_member_id})

    response = send_update(group, group.position_id, startDate="2027-01-21")

    assert response.json()["code"] == "position_start_too_late"


def test_concurrent_requests_cannot_exceed_twelve_positions(group):
    for name in "ABCDGHIJKL":
        group.add_position(name)

    responses = run_concurrently(
        lambda: send_creation(group, "E"), lambda: send_creation(group, "F")
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_create_rejects_duplicate_name_in_any_case(group):
    assert send_creation(group, " PRIMARY ").json()["code"] == "position_name_taken"


def test_rename_rejects_name_of_other_position(group):
    assert send_update(group, group.add_position("Backup")).json()["code"] == "position_name_taken"


def test_rename_keeps_eligible_members(group):
    send_update(group, group.position_id, "STEMI")

    position = fetch_positions(group)[0]
    assert (position["name"], position["eligibleMemberIds"]) == ("STEMI", [group.owner_member_id])


def test_reorder_changes_display_order(group):
    send_order(group, [group.add_position("Backup"), group.position_id])

    assert [position["name"] for position in fetch_positions(group)] == ["Backup", "Primary"]


def test_reorder_requires_each_active_position_once(group):
    backup_id = group.add_position("Backup")

    assert send_order(group, [backup_id, backup_id]).json()["code"] == "position_order_stale"


def test_position_of_other_group_returns_404(group):
    assert send_update(group, GroupFixture(group.owner).position_id).status_code == 404


def test_member_of_other_group_returns_404_and_writes_nothing(group):
    response = send_creation(group, eligibleMemberIds=[GroupFixture(group.owner).owner_member_id])

    assert response.status_code == 404
    assert len(fetch_positions(group)) == 1


def test_start_date_after_cover_without_holder_returns_409(group):
    backup_id = group.add_position("Backup")
    group.add_cover("2027-01-10", group.owner_member_id, position_id=backup_id)

    response = send_update(group, backup_id, "Backup", startDate="2027-01-21")

    assert response.json()["code"] == "position_start_too_late"


def test_later_start_date_cannot_leave_days_without_position(group):
    successor_id = send_creation(group, startDate="2027-03-01").json()["positions"][-1]["id"]
    group.owner.fetch_json("POST", f"{group.path}/positions/{group.position_id}/retirement")

    response = send_update(group, successor_id, "Backup", startDate="2027-03-02")

    assert response.json()["code"] == "position_start_leaves_gap"


def test_start_date_moves_later_while_other_position_runs(group):
    response = send_update(group, group.add_position("Backup"), "Backup", startDate="2027-03-02")

    assert response.json()["positions"][-1]["startDate"] == "2027-03-02"


def test_outdated_form_does_not_drop_new_member(group):
    seen = {"eligibleMemberIds": [group.owner_member_id]}
    ben_id = group.add_member("Ben Lindqvist")

    response = send_update(group, group.position_id, **seen, seen=seen)

    assert ben_id in response.json()["currentValues"]["eligibleMemberIds"]


def test_history_records_earlier_start_date_once(group):
    position_id = send_creation(group, startDate="2027-02-01").json()["positions"][-1]["id"]

    for _ in range(2):
        send_update(group, position_id, "Backup", startDate="2027-01-01")

    [entry] = group.owner.fetch_json("GET", f"{group.path}/history")["changeSets"]
    assert (entry["kind"], entry["settingNames"]) == ("settings", ["start_date"])
    assert (entry["positionId"], entry["effectiveDate"]) == (position_id, "2027-01-01")
