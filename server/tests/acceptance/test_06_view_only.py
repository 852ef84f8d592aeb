import pytest

from tests.support.schedules import fetch_month, send_assignment, send_month_action


@pytest.fixture
def viewer(group):
    return group.add_signed_in_member("view_only").user


def test_view_only_member_reads_the_month(group, viewer):
    group.assign_days({"2027-03-01": group.owner_member_id})

    [assignment] = fetch_month(group, "2027-03", viewer)["days"][0]["assignments"]

    assert assignment["memberId"] == group.owner_member_id


def test_view_only_member_receives_no_editing_permission(group, viewer):
    assert viewer.fetch_json("GET", group.path)["permissions"] == ["participate"]


def test_edit_returns_403(group, viewer):
    assert send_assignment(group, "2027-03-10", None, viewer).status_code == 403


def test_autofill_returns_403(group, viewer):
    assert viewer.send("POST", f"{group.path}/autofill", {"month": "2027-03"}).status_code == 403


@pytest.mark.parametrize("action", ["complete", "unlock"])
def test_month_action_returns_403(group, viewer, action):
    assert send_month_action(group, "2027-03", action, viewer).status_code == 403
