import pytest

from tests.support.autofill import create_run, preview_autofill, send_apply
from tests.support.factories import GroupFixture


def send_create(group, user=None, **body):
    return (user or group.owner).send("POST", f"{group.path}/autofill", {"month": "2027-03"} | body)


def test_create_run_returns_202_with_pending_run(group):
    response = send_create(group, monthCount=2)

    run = response.json()
    assert response.status_code == 202
    assert (run["status"], run["progressPercent"], run["monthCount"]) == ("pending", None, 2)


def test_preview_writes_no_assignment(group, member_ids):
    preview_autofill(group, "2027-03")

    assert group.get_assignees("2027-03") == {}


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("schedule_editor", 202), ("member_manager", 403), ("view_only", 403)],
)
def test_create_run_requires_edit_permission(group, role, expected_status):
    member = group.add_signed_in_member(role)

    assert send_create(group, member.user).status_code == expected_status


@pytest.mark.parametrize(
    "body",
    [
        {"monthCount": 0},
        {"monthCount": 13},
        {"month": "2027-13"},
        {"month": "2099-12", "monthCount": 2},
    ],
)
def test_create_run_returns_422_for_invalid_range(group, body):
    assert send_create(group, **body).status_code == 422


@pytest.mark.parametrize("month", ["2000-01", "2099-12"])
def test_first_and_last_supported_months_can_be_filled(group, member_ids, month):
    send_apply(group, preview_autofill(group, month))

    assert len(group.get_assignees(month)) == 31


def test_create_run_returns_403_if_every_month_is_complete(group):
    group.mark_complete("2027-03")

    response = send_create(group)

    assert (response.status_code, response.json()["code"]) == (403, "month_locked")


def test_create_run_is_rate_limited(group, job_queue):
    job_queue.is_failing = True

    status_codes = [send_create(group).status_code for _ in range(41)]

    assert status_codes == [202] * 40 + [429]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/apply"), ("DELETE", "")])
def test_run_of_another_group_returns_404(group, owner, method, suffix):
    other_run = create_run(GroupFixture(owner), "2027-03")

    response = owner.send(method, f"{group.path}/autofill/{other_run['id']}{suffix}")

    assert (response.status_code, response.json()["code"]) == (404, "run_not_found")


def test_discarded_run_cannot_be_applied(group, owner):
    run = preview_autofill(group, "2027-03")

    owner.fetch_json("DELETE", f"{group.path}/autofill/{run['id']}")

    assert send_apply(group, run).status_code == 404
