import pytest

from tests.support.autofill import preview_autofill
from tests.support.history import list_change_sets
from tests.support.public_page import PublicPage

CALL_DATES = ["2027-01-10", "2027-01-15", "2027-01-16", "2027-02-10", "2027-03-10"]


@pytest.fixture
def backup_id(group):
    position_id = group.add_position("Backup")
    group.assign_days(dict.fromkeys(CALL_DATES, group.owner_member_id), position_id)
    return position_id


def send_retirement(group, position_id, method="POST"):
    return group.owner.send(method, f"{group.path}/positions/{position_id}/retirement")


def list_call_dates(group, position_id):
    months = ["2027-01", "2027-02", "2027-03"]
    return [day for month in months for day in group.get_assignees(month, position_id)]


def test_retirement_removes_only_calls_after_current_shift(group, backup_id):
    send_retirement(group, backup_id)

    assert list_call_dates(group, backup_id) == ["2027-01-10", "2027-01-15"]


def test_retirement_keeps_calls_through_last_complete_month(group, backup_id):
    group.mark_complete("2027-02")

    send_retirement(group, backup_id)

    assert list_call_dates(group, backup_id) == CALL_DATES[:-1]


def test_preview_counts_kept_and_removed_calls(group, backup_id):
    group.mark_complete("2027-02")

    preview = send_retirement(group, backup_id, "GET").json()

    assert preview == {"endDate": "2027-02-10", "keptCallCount": 2, "removedCallCount": 1}


def test_public_page_lists_retired_position_through_end_date(group, backup_id):
    send_retirement(group, backup_id)

    assert ["Backup" in text for text in PublicPage(group).days[:2]] == [True, False]


def test_last_active_position_cannot_be_retired(group, backup_id):
    send_retirement(group, backup_id)

    assert send_retirement(group, group.position_id).json()["code"] == "last_position"


def test_second_retirement_returns_404(group, backup_id):
    send_retirement(group, backup_id)

    assert send_retirement(group, backup_id).status_code == 404


def test_name_of_retired_position_can_be_reused(group, backup_id):
    send_retirement(group, backup_id)

    response = group.owner.send("POST", f"{group.path}/positions", {"name": "Backup"})

    assert response.status_code == 201


def test_autofill_accepts_retired_position_beside_six_active_ones(group, backup_id):
    group.mark_complete("2027-02")
    send_retirement(group, backup_id)
    for name in "ABCDE":
        group.add_position(name)

    assert preview_autofill(group, "2027-01")["status"] == "proposed"


def test_retired_position_runs_until_its_successor_starts(group):
    body = {"name": "Backup", "startDate": "2027-03-01"}
    group.owner.fetch_json("POST", f"{group.path}/positions", body)

    send_retirement(group, group.position_id)

    assert group.owner.fetch_json("GET", group.path)["positions"][0]["endDate"] == "2027-02-28"


def test_history_records_retirement(group, backup_id):
    send_retirement(group, backup_id)

    assert list_change_sets(group)[0]["kind"] == "retirement"


def test_retirement_refuses_outdated_preview(group, backup_id):
    preview = send_retirement(group, backup_id, "GET").json()
    group.assign_days({"2027-03-11": group.owner_member_id}, backup_id)

    path = f"{group.path}/positions/{backup_id}/retirement"
    response = group.owner.send("POST", path, {"seen": preview})

    assert response.json()["currentValues"] == {"removedCallCount": 4}
