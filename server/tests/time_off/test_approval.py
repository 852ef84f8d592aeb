import pytest

from evencall.domain.notices import NoticeKind


def fetch_pending_count(group):
    return group.owner.fetch_json("GET", f"{group.path}/time-off/pending-count")["requestCount"]


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("schedule_editor", "approved"), ("member_manager", "pending"), ("view_only", "pending")],
)
def test_initial_status_depends_on_role(group, vacation_body, role, expected_status):
    user = group.add_signed_in_member(role).user

    entry = user.fetch_json("POST", f"{group.path}/time-off", vacation_body)

    assert entry["status"] == expected_status


def test_request_notifies_editors(group, requester, vacation_body):
    editor = group.add_signed_in_member("schedule_editor")

    requester.user.fetch_json("POST", f"{group.path}/time-off", vacation_body)

    notified_ids = group.list_notified_member_ids(NoticeKind.TIME_OFF_REQUESTED)
    assert notified_ids == {group.owner_member_id, editor.id}


def test_entry_of_editor_sends_no_request_notice(group, owner, vacation_body):
    owner.fetch_json("POST", f"{group.path}/time-off", vacation_body)

    assert group.list_notified_member_ids(NoticeKind.TIME_OFF_REQUESTED) == set()


@pytest.mark.parametrize("status", ["approved", "declined"])
def test_decision_sets_status(owner, send_decision, list_entries, status):
    send_decision(owner, status)

    assert list_entries(owner)[0]["status"] == status


@pytest.mark.parametrize(
    ("status", "notice_kind"),
    [("approved", NoticeKind.TIME_OFF_APPROVED), ("declined", NoticeKind.TIME_OFF_DECLINED)],
)
def test_decision_notifies_requester(group, requester, send_decision, status, notice_kind):
    send_decision(group.owner, status)

    assert group.list_notified_member_ids(notice_kind) == {requester.id}


def test_decision_returns_403_for_requester(requester, send_decision):
    assert send_decision(requester.user, "approved").status_code == 403


def test_decision_returns_409_after_dates_changed(
    owner, requester, entry_path, vacation_body, send_decision
):
    requester.user.fetch_json("PUT", entry_path, {**vacation_body, "endDate": "2027-03-31"})

    response = send_decision(owner, "approved")

    assert (response.status_code, response.json()["code"]) == (409, "time_off_changed")


@pytest.mark.parametrize("status", ["approved", "declined"])
def test_edit_by_non_editor_resets_status_to_pending(
    owner, requester, entry_path, vacation_body, send_decision, status
):
    send_decision(owner, status)

    entry = requester.user.fetch_json("PUT", entry_path, {**vacation_body, "endDate": "2027-03-20"})

    assert entry["status"] == "pending"


def test_update_without_changes_keeps_approval(
    owner, requester, entry_path, vacation_body, send_decision
):
    send_decision(owner, "approved")

    assert requester.user.fetch_json("PUT", entry_path, vacation_body)["status"] == "approved"


def test_edit_by_editor_keeps_approval(owner, entry_path, vacation_body, send_decision):
    send_decision(owner, "approved")

    entry = owner.fetch_json("PUT", entry_path, {**vacation_body, "endDate": "2027-03-20"})

    assert entry["status"] == "approved"


@pytest.mark.usefixtures("pending_entry")
def test_pending_count_omits_decided_entries(group, requester):
    group.add_time_off(requester.id, "2027-05-01", "2027-05-02", status="approved")

    assert fetch_pending_count(group) == 1


@pytest.mark.usefixtures("pending_entry")
def test_pending_count_omits_removed_members(group, owner, requester):
    group.add_time_off(requester.id, "2027-01-04", "2027-01-05", status="pending")

    owner.fetch_json("DELETE", f"{group.path}/members/{requester.id}")

    assert fetch_pending_count(group) == 0


@pytest.mark.parametrize(
    ("method", "fields", "is_notified"),
    [
        ("DELETE", {}, True),
        ("PUT", {"endDate": "2027-03-11"}, True),
        ("PUT", {"type": "cme"}, True),
        ("PUT", {}, False),
    ],
)
def test_change_by_editor_notifies_member(
    group, requester, entry_path, vacation_body, method, fields, is_notified
):
    group.owner.fetch_json(method, entry_path, {**vacation_body, **fields})

    notified_ids = group.list_notified_member_ids(NoticeKind.TIME_OFF_CHANGED)
    assert notified_ids == ({requester.id} if is_notified else set())


def test_entry_added_by_editor_notifies_member(group, requester, add_entry):
    add_entry(group.owner, memberId=requester.id)

    assert group.list_notified_member_ids(NoticeKind.TIME_OFF_CHANGED) == {requester.id}


def test_deletion_by_member_sends_no_change_notice(group, requester, entry_path):
    requester.user.fetch_json("DELETE", entry_path)

    assert group.list_notified_member_ids(NoticeKind.TIME_OFF_CHANGED) == set()


def test_decision_is_emailed(owner, requester, send_decision, mailer):
    send_decision(owner, "declined")

    assert [message["To"] for message in mailer.messages] == [requester.user.email]


def test_stale_form_keeps_dates_that_editor_shortened(owner, requester, entry_path, vacation_body):
    owner.fetch_json("PUT", entry_path, {**vacation_body, "endDate": "2027-03-11"})

    body = {**vacation_body, "note": "Reunion", "seen": vacation_body}
    response = requester.user.send("PUT", entry_path, body)

    assert response.json()["currentValues"] == {"endDate": "2027-03-11"}
