"""One entry in several of its member's groups."""

from contextlib import contextmanager

import pytest

from evencall.domain.notices import NoticeKind
from tests.support.factories import GroupFixture, UserClient


@pytest.fixture
def other_group(client, requester):
    other_group = GroupFixture(UserClient(client), name="Lakeside")
    other_group.add_signed_in_member(user=requester.user)
    return other_group


@pytest.fixture
def list_other_entries(other_group):
    return lambda: other_group.owner.fetch_json("GET", f"{other_group.path}/time-off")["entries"]


@pytest.fixture
def shared_path(group, other_group, requester, add_entry):
    return f"{group.path}/time-off/{add_entry(requester.user)['id']}"


def test_absence_goes_to_all_groups_by_default(group, other_group, requester, add_entry):
    entry = add_entry(requester.user)

    assert entry["groupIds"] == sorted([group.id, other_group.id])
    notified_ids = other_group.list_notified_member_ids(NoticeKind.TIME_OFF_REQUESTED)
    assert notified_ids == {other_group.owner_member_id}


def test_unticked_group_gets_no_copy(group, requester, add_entry, list_other_entries):
    add_entry(requester.user, groupIds=[group.id])

    assert list_other_entries() == []


@pytest.mark.parametrize("time_off_type", ["no_call", "prefer_on"])
def test_other_type_stays_in_its_group(requester, add_entry, list_other_entries, time_off_type):
    add_entry(requester.user, type=time_off_type)

    assert list_other_entries() == []


def test_entry_added_by_editor_stays_in_its_group(owner, requester, add_entry, list_other_entries):
    add_entry(owner, memberId=requester.id)

    assert list_other_entries() == []


def test_editor_cannot_name_another_group_of_member(group, other_group, requester, vacation_body):
    body = {**vacation_body, "memberId": requester.id, "groupIds": [other_group.id]}

    assert group.owner.send("POST", f"{group.path}/time-off", body).status_code == 404


def test_status_of_copy_follows_role_in_its_group(
    owner, other_group, add_entry, list_other_entries
):
    other_group.add_signed_in_member(user=owner)

    entry = add_entry(owner)

    assert (entry["status"], list_other_entries()[0]["status"]) == ("approved", "pending")


def test_decision_applies_to_one_copy(owner, shared_path, vacation_body, list_other_entries):
    owner.fetch_json("POST", f"{shared_path}/decision", {**vacation_body, "status": "declined"})

    assert list_other_entries()[0]["status"] == "pending"


@pytest.mark.usefixtures("shared_path")
def test_editor_sees_no_group_ids(list_other_entries):
    assert list_other_entries()[0]["groupIds"] is None


def test_edit_by_member_applies_to_all(requester, shared_path, vacation_body, list_other_entries):
    requester.user.fetch_json("PUT", shared_path, {**vacation_body, "endDate": "2027-03-20"})

    assert list_other_entries()[0]["endDate"] == "2027-03-20"


def test_deletion_by_member_applies_to_all(requester, shared_path, list_other_entries):
    requester.user.fetch_json("DELETE", shared_path)

    assert list_other_entries() == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_change_by_editor_leaves_other_copy(
    owner, shared_path, vacation_body, list_other_entries, method
):
    expected = list_other_entries()

    owner.fetch_json(method, shared_path, {**vacation_body, "endDate": "2027-03-11"})

    assert list_other_entries() == expected


def test_edit_of_note_keeps_dates_that_other_editor_shortened(
    other_group, requester, shared_path, vacation_body, list_other_entries
):
    other_path = f"{other_group.path}/time-off/{list_other_entries()[0]['id']}"
    other_group.owner.fetch_json("PUT", other_path, {**vacation_body, "endDate": "2027-03-11"})

    requester.user.fetch_json("PUT", shared_path, {**vacation_body, "note": "Reunion"})

    [entry] = list_other_entries()
    assert (entry["endDate"], entry["note"]) == ("2027-03-11", "Reunion")


def test_edit_removes_copy_of_unticked_group(
    group, requester, shared_path, vacation_body, list_other_entries
):
    requester.user.fetch_json("PUT", shared_path, {**vacation_body, "groupIds": [group.id]})

    assert list_other_entries() == []


def test_edit_adds_copy_and_keeps_approval(
    group, other_group, requester, add_entry, vacation_body, list_other_entries
):
    path = f"{group.path}/time-off/{add_entry(group.owner, memberId=requester.id)['id']}"

    entry = requester.user.fetch_json("PUT", path, {**vacation_body, "groupIds": [other_group.id]})

    assert (entry["status"], list_other_entries()[0]["status"]) == ("approved", "pending")


def test_only_upcoming_missing_absences_are_copyable(group, other_group, requester, add_entry):
    add_entry(requester.user, startDate="2027-05-01", endDate="2027-05-02")
    add_entry(requester.user, type="no_call")
    group.add_time_off(requester.id, "2027-01-04", "2027-01-05")
    group.add_time_off(requester.id, "2027-06-01", "2027-06-02", status="declined")
    expected_id = add_entry(requester.user, groupIds=[])["id"]

    absences = requester.user.fetch_json("GET", f"{other_group.path}/time-off/copyable")

    assert [absence["id"] for absence in absences] == [expected_id]


def test_copied_absence_is_linked_once(group, other_group, requester, add_entry, list_entries):
    body = {"timeOffIds": [add_entry(requester.user, groupIds=[])["id"]]}
    path = f"{other_group.path}/time-off/copies"

    counts = [requester.user.fetch_json("POST", path, body)["entryCount"] for _ in range(2)]

    assert counts == [1, 0]
    assert list_entries(requester.user)[0]["groupIds"] == sorted([group.id, other_group.id])


def test_absence_of_colleague_is_not_copied(owner, other_group, requester, add_entry):
    body = {"timeOffIds": [add_entry(owner)["id"]]}

    response = requester.user.fetch_json("POST", f"{other_group.path}/time-off/copies", body)

    assert response == {"entryCount": 0}


@pytest.fixture
def delete_other_group(other_group):
    """The block of the returned context manager runs between a deletion and a restore."""

    @contextmanager
    def delete_and_restore():
        other_group.owner.fetch_json("DELETE", other_group.path)
        yield
        other_group.owner.fetch_json("POST", f"/deleted-groups/{other_group.id}/restore")

    return delete_and_restore


def test_restored_group_has_edit_made_while_deleted(
    group, requester, shared_path, vacation_body, delete_other_group, list_other_entries
):
    body = {**vacation_body, "endDate": "2027-03-20", "groupIds": [group.id]}

    with delete_other_group():
        entry = requester.user.fetch_json("PUT", shared_path, body)

    assert entry["groupIds"] == [group.id]
    assert [item["endDate"] for item in list_other_entries()] == ["2027-03-20"]


def test_restored_group_lacks_entry_deleted_meanwhile(
    requester, shared_path, delete_other_group, list_other_entries
):
    with delete_other_group():
        requester.user.fetch_json("DELETE", shared_path)

    assert list_other_entries() == []


def test_restored_group_has_absence_added_while_deleted(
    group, requester, add_entry, delete_other_group, list_other_entries
):
    with delete_other_group():
        add_entry(requester.user, groupIds=[group.id])

    assert [item["status"] for item in list_other_entries()] == ["pending"]
