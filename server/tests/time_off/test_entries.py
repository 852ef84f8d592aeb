import pytest

from evencall.infrastructure.events import EventType
from tests.support.factories import GroupFixture


def test_editor_records_approved_entry_for_another_member(group, owner, vacation_body):
    member_id = group.add_member("Felix Tran")

    entry = owner.fetch_json(
        "POST", f"{group.path}/time-off", {**vacation_body, "memberId": member_id}
    )

    assert (entry["memberId"], entry["status"]) == (member_id, "approved")


def test_create_returns_403_for_non_editor_naming_another_member(group, requester, vacation_body):
    body = {**vacation_body, "memberId": group.owner_member_id}

    assert requester.user.send("POST", f"{group.path}/time-off", body).status_code == 403


def test_create_returns_404_for_member_of_another_group(group, owner, vacation_body):
    body = {**vacation_body, "memberId": GroupFixture(owner).owner_member_id}

    assert owner.send("POST", f"{group.path}/time-off", body).status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"endDate": "2027-03-10"}, 201),
        ({"endDate": "2027-03-09"}, 422),
        ({"endDate": "2028-03-09"}, 201),
        ({"endDate": "2028-03-10"}, 422),
        ({"startDate": "9999-12-31", "endDate": "9999-12-31"}, 422),
        ({"note": "n" * 200}, 201),
        ({"note": "n" * 201}, 422),
        ({"note": "a\x00b"}, 422),
        ({"type": "sabbatical"}, 422),
    ],
)
def test_create_enforces_input_limits(group, owner, vacation_body, fields, expected_status):
    response = owner.send("POST", f"{group.path}/time-off", {**vacation_body, **fields})

    assert response.status_code == expected_status


def test_update_stores_new_values(requester, entry_path, list_entries):
    body = {"startDate": "2027-04-01", "endDate": "2027-04-02", "type": "cme", "note": "ACC"}

    requester.user.fetch_json("PUT", entry_path, body)

    assert body.items() <= list_entries(requester.user)[0].items()


def test_delete_removes_entry(requester, entry_path, list_entries):
    requester.user.fetch_json("DELETE", entry_path)

    assert list_entries(requester.user) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_write_returns_403_for_other_non_editor(group, entry_path, vacation_body, method):
    colleague = group.add_signed_in_member("member_manager")

    assert colleague.user.send(method, entry_path, vacation_body).status_code == 403


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_write_returns_404_for_entry_of_another_group(owner, pending_entry, vacation_body, method):
    path = f"{GroupFixture(owner).path}/time-off/{pending_entry['id']}"

    assert owner.send(method, path, vacation_body).json()["code"] == "time_off_not_found"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_write_publishes_schedule_change(requester, entry_path, vacation_body, event_bus, method):
    event_bus.events.clear()

    requester.user.fetch_json(method, entry_path, {**vacation_body, "type": "out"})

    assert [event.type for event in event_bus.events] == [EventType.SCHEDULE_CHANGED]
