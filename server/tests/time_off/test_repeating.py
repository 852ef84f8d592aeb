"""Wishes, and entries that repeat or name positions."""

import pytest

from evencall.domain.notices import NoticeKind
from tests.support.factories import GroupFixture

WEDNESDAYS = {"type": "no_call", "startDate": "2027-03-01", "endDate": None, "days": ["wed"]}


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({}, 201),
        ({"endDate": "2031-03-01"}, 201),
        ({"type": "prefer_on", "days": [], "weeksOfMonth": [1]}, 201),
        ({"endDate": "2027-02-28"}, 422),
        ({"days": []}, 422),
        ({"days": ["holiday"]}, 422),
        ({"weeksOfMonth": [6]}, 422),
        ({"type": "vacation"}, 422),
    ],
)
def test_create_validates_repetition(group, owner, fields, expected_status):
    response = owner.send("POST", f"{group.path}/time-off", {**WEDNESDAYS, **fields})

    assert response.status_code == expected_status


def test_create_returns_404_for_position_of_another_group(group, owner):
    body = {**WEDNESDAYS, "positionIds": [GroupFixture(owner).position_id]}

    assert owner.send("POST", f"{group.path}/time-off", body).json()["code"] == "position_not_found"


def test_entry_covers_only_its_position_weekday_and_weeks(group, requester, add_entry):
    group.assign_days(dict.fromkeys(["2027-03-03", "2027-03-10", "2027-03-11"], requester.id))
    group.assign_days({"2027-03-24": requester.id}, group.add_position("Backup"))

    entry = add_entry(
        requester.user, **WEDNESDAYS, weeksOfMonth=[2, 4], positionIds=[group.position_id]
    )

    assert entry["assignedDates"] == ["2027-03-10"]


def test_entry_applies_from_its_start_date(group, requester, add_entry):
    group.assign_days(dict.fromkeys(["2027-02-24", "2027-03-03"], requester.id))

    assert add_entry(requester.user, **WEDNESDAYS)["assignedDates"] == ["2027-03-03"]


def test_repeating_entry_is_hidden_from_other_non_editors(
    owner, requester, add_entry, list_entries
):
    add_entry(owner, **WEDNESDAYS)

    assert list_entries(requester.user) == []


def test_conflict_of_repeating_entry_has_no_end_date(group, owner, add_entry):
    group.assign_days({"2027-03-03": group.owner_member_id})
    add_entry(owner, **WEDNESDAYS | {"endDate": "2027-12-31"})

    month = owner.fetch_json("GET", f"{group.path}/assignments?month=2027-03")

    [conflict] = month["days"][2]["assignments"][0]["conflicts"]
    assert (conflict["kind"], conflict["endDate"]) == ("time_off", None)


def test_decision_returns_409_after_weekdays_changed(group, owner, requester, add_entry):
    path = f"{group.path}/time-off/{add_entry(requester.user, **WEDNESDAYS)['id']}"
    requester.user.fetch_json("PUT", path, {**WEDNESDAYS, "days": ["sat", "sun"]})

    response = owner.send("POST", f"{path}/decision", {**WEDNESDAYS, "status": "approved"})

    assert response.json()["code"] == "time_off_changed"


@pytest.mark.parametrize("wish_type", ["prefer_on", "prefer_off"])
def test_wish_needs_no_approval(group, requester, add_entry, wish_type):
    entry = add_entry(requester.user, type=wish_type)

    assert entry["status"] == "approved"
    assert group.list_notified_member_ids(NoticeKind.TIME_OFF_REQUESTED) == set()


def test_wish_causes_no_conflict(group, owner, add_entry):
    group.assign_days({"2027-03-10": group.owner_member_id})
    entry = add_entry(owner, type="prefer_off")

    month = owner.fetch_json("GET", f"{group.path}/assignments?month=2027-03")

    assert (entry["assignedDates"], month["days"][9]["assignments"][0]["conflicts"]) == ([], [])


def test_wish_cannot_be_declined(group, owner, requester, add_entry):
    entry = add_entry(requester.user, type="prefer_on")
    path = f"{group.path}/time-off/{entry['id']}/decision"

    assert owner.send("POST", path, {**entry, "status": "declined"}).status_code == 409


def test_wish_changed_to_vacation_needs_approval(group, requester, add_entry, vacation_body):
    entry = add_entry(requester.user, type="prefer_off")

    entry = requester.user.fetch_json("PUT", f"{group.path}/time-off/{entry['id']}", vacation_body)

    assert entry["status"] == "pending"


def test_declined_entry_changed_to_wish_is_active(owner, entry_path, send_decision, vacation_body):
    send_decision(owner, "declined")

    entry = owner.fetch_json("PUT", entry_path, {**vacation_body, "type": "prefer_off"})

    assert entry["status"] == "approved"


def test_wish_is_hidden_from_other_non_editors(owner, requester, add_entry, list_entries):
    add_entry(owner, type="prefer_off")

    assert list_entries(requester.user) == []


def test_conflict_omits_dates_of_repeating_entry(group, owner, requester):
    owner.fetch_json("POST", f"{group.path}/time-off", WEDNESDAYS)
    group.assign_days({"2027-03-10": group.owner_member_id})

    month = requester.user.fetch_json("GET", f"{group.path}/assignments?month=2027-03")

    [conflict] = month["days"][9]["assignments"][0]["conflicts"]
    assert (conflict["startDate"], conflict["endDate"]) == (None, None)
