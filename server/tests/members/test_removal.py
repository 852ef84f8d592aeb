import pytest

from tests.support.concurrency import run_concurrently
from tests.support.invites import list_invites, send_invite_email
from tests.support.members import fetch_members, remove_member
from tests.support.notices import list_pending_notices, register_device
from tests.support.public_page import PublicPage
from tests.support.sockets import open_event_socket, receive_events


@pytest.fixture
def member(group, clock):
    """On June 1, a member with call in May, in June, which is complete, and in July."""
    clock.set_time("2027-06-01T12:00-05:00")
    member = group.add_signed_in_member()
    dates = ["2027-05-20", "2027-06-12", "2027-07-03", "2027-07-09"]
    group.assign_days(dict.fromkeys(dates, member.id))
    group.mark_complete("2027-06")
    return member


def test_preview_lists_days_in_draft_and_complete_months(group, owner, member):
    assert owner.fetch_json("GET", f"{group.path}/members/{member.id}/removal") == {
        "openedDates": ["2027-06-12", "2027-07-03", "2027-07-09"],
        "isOnCallNow": False,
        "hasCallInCompleteMonth": True,
    }


def test_removal_ends_access(group, member):
    remove_member(group, member.id)

    assert member.user.send("GET", group.path).status_code == 404


def test_removal_on_june_1_leaves_may_unchanged(group, owner, member):
    group.add_time_off(member.id, "2027-05-28", "2027-06-04")
    path = f"{group.path}/assignments?month=2027-05"
    expected = owner.fetch_json("GET", path)["days"]

    remove_member(group, member.id)

    assert owner.fetch_json("GET", path)["days"] == expected


def test_removal_keeps_display_name(group, member):
    remove_member(group, member.id)

    assert fetch_members(group)[member.id]["displayName"] == member.user.display_name


def test_removal_opens_future_days_in_draft_months(group, member):
    remove_member(group, member.id)

    assert group.get_assignees("2027-07") == {}


def test_removal_opens_future_days_in_complete_months(group, owner, member):
    remove_member(group, member.id)

    assert group.get_assignees("2027-06") == {}


def test_removal_before_hand_off_keeps_shift_in_progress(group, member, clock):
    group.assign_days({"2027-07-04": member.id})
    clock.set_time("2027-07-04T06:59-05:00")

    remove_member(group, member.id)

    assert group.get_assignees("2027-07") == {"2027-07-03": member.id}


def test_public_page_no_longer_names_removed_member_as_on_call(group, member):
    group.assign_days({"2027-06-01": member.id})
    assert PublicPage(group).current_names == [member.user.display_name]

    remove_member(group, member.id)

    assert PublicPage(group).current_names == []


def test_removal_replaces_future_call_shares_with_zero(group, owner, member):
    shares = [{"startDate": None, "percent": 100}, {"startDate": "2027-06-02", "percent": 50}]
    owner.fetch_json("PUT", f"{group.path}/members/{member.id}/call-shares", {"callShares": shares})

    remove_member(group, member.id)

    expected = [shares[0], {"startDate": "2027-06-02", "percent": 0}]
    assert fetch_members(group)[member.id]["callShares"] == expected


def test_removal_ends_eligibility(group, owner, member):
    remove_member(group, member.id)

    position = owner.fetch_json("GET", group.path)["positions"][0]
    assert position["eligibleMemberIds"] == [group.owner_member_id]


def test_removal_hides_future_time_off(group, owner, member):
    group.add_time_off(member.id, "2027-05-28", "2027-08-04")
    group.add_time_off(member.id, "2027-08-10", "2027-08-12")

    remove_member(group, member.id)

    days = owner.fetch_json("GET", f"{group.path}/assignments?month=2027-08")["days"]
    assert member.id not in str(days)


def test_removal_notifies_owner_and_editors(group, member):
    editor = group.add_signed_in_member("schedule_editor")
    group.add_signed_in_member("member_manager")

    remove_member(group, member.id)

    assert group.list_notified_member_ids("cover_needed") == {group.owner_member_id, editor.id}


def test_removal_without_upcoming_call_notifies_nobody(group):
    remove_member(group, group.add_member("Felix Tran"))

    assert group.list_notified_member_ids("cover_needed") == set()


def test_removed_user_receives_events_for_removal_and_none_later(group, member):
    with open_event_socket(member.user) as socket:
        remove_member(group, member.id)
        group.assign_days({"2027-07-03": group.owner_member_id})

        events = receive_events(member.user, socket)

    assert [(event["type"], event["groupId"]) for event in events] == [
        ("group_changed", group.id),
        ("notice_created", None),
    ]


def test_removed_user_receives_no_later_notice(group, owner, member):
    register_device(member.user)
    remove_member(group, member.id)

    owner.fetch_json("POST", f"{group.path}/months/2027-06/unlock")

    assert [notice["kind"] for notice in list_pending_notices(member.user)] == ["member_removed"]


def test_removal_revokes_invite_that_names_member(client, group, mailer):
    member_id = group.add_member("Felix Tran")
    token = send_invite_email(group, mailer, "f.tran@clinic.example", memberId=member_id)

    remove_member(group, member_id)

    assert "This invite was revoked" in client.get(f"/invites/{token}").text


def test_removal_suspends_invites_that_member_sent(group):
    manager = group.add_signed_in_member("member_manager")
    manager.user.fetch_json("POST", f"{group.path}/invites", {"emails": ["x@example.org"]})

    remove_member(group, manager.id)

    assert [invite["status"] for invite in list_invites(group)] == ["suspended"]


@pytest.mark.parametrize("repetition", range(5))
def test_concurrent_removal_and_assignment_leave_day_open(group, member, repetition):
    editor = group.add_signed_in_member("schedule_editor")
    body = {"positionId": group.position_id, "date": "2027-08-05", "memberId": member.id}

    _, response = run_concurrently(
        lambda: remove_member(group, member.id),
        lambda: editor.user.send("PUT", f"{group.path}/assignments", body),
    )

    assert response.status_code in (204, 404)
    assert group.get_assignees("2027-08") == {}


def test_leave_returns_409_with_future_call_in_complete_month(group, member):
    assert member.user.send("POST", f"{group.path}/leave").json()["code"] == "leave_blocked_by_call"


def test_leave_succeeds_after_last_call_in_complete_month(group, member, clock):
    clock.set_time("2027-06-13T07:00-05:00")

    member.user.fetch_json("POST", f"{group.path}/leave")

    assert fetch_members(group)[member.id]["isRemoved"]


def test_leave_returns_409_for_owner(group, owner):
    assert owner.send("POST", f"{group.path}/leave").json()["code"] == "owner_cannot_leave"


def test_member_manager_cannot_bypass_leave_rule_by_removing_themselves(group):
    manager = group.add_signed_in_member("member_manager")

    assert manager.user.send("DELETE", f"{group.path}/members/{manager.id}").status_code == 403
