import pytest

from evencall.features.swaps.jobs import close_started_swaps
from evencall.features.users.jobs import erase_due_accounts
from tests.support.swaps import read_error

SHIFT_START = "2027-06-12T07:00-05:00"


def test_accept_is_refused_after_the_day_is_reassigned(group, requester, recipient, colleague):
    swap_id = requester.create_swap("2027-06-12")
    body = {"positionId": group.position_id, "date": "2027-06-12", "memberId": colleague.id}
    group.owner.fetch_json("PUT", f"{group.path}/assignments", body)

    response = recipient.send_action(swap_id, "accept")

    assert read_error(response) == (409, "swap_closed")
    assert requester.list_statuses() == ["reassigned"]
    assert group.get_assignees("2027-06") == {"2027-06-12": colleague.id}


def test_trade_closes_when_the_return_day_is_reassigned(group, requester, recipient):
    group.assign_days({"2027-06-20": recipient.id})
    requester.create_swap("2027-06-12", recipient.id, "2027-06-20")

    group.assign_days({"2027-06-20": None})

    assert requester.list_statuses() == ["reassigned"]


def test_request_stays_open_when_another_position_is_reassigned(group, requester, recipient):
    requester.create_swap("2027-06-12")

    group.assign_days({"2027-06-12": recipient.id}, group.add_position("Backup"))

    assert requester.list_statuses() == ["pending"]


@pytest.mark.usefixtures("approval_not_required")
def test_applied_swap_closes_other_requests_for_its_days(group, requester, recipient, colleague):
    group.assign_days({"2027-06-20": colleague.id})
    colleague.create_swap("2027-06-20", requester.id, "2027-06-12")

    recipient.send_action(requester.create_swap("2027-06-12", recipient.id), "accept")

    assert colleague.list_statuses() == ["reassigned"]


def test_started_request_reads_as_closed_before_the_job_runs(requester, recipient, clock):
    requester.create_swap("2027-06-12")

    clock.set_time(SHIFT_START)

    assert (requester.list_statuses(), recipient.list_statuses()) == (["shift_started"], [])


def test_started_request_cannot_be_accepted_before_the_job_runs(requester, recipient, clock):
    swap_id = requester.create_swap("2027-06-12")
    clock.set_time(SHIFT_START)

    assert read_error(recipient.send_action(swap_id, "accept")) == (409, "swap_closed")


def test_started_request_cannot_be_approved(requester, recipient, owner_member, clock):
    swap_id = requester.create_swap("2027-06-12")
    recipient.send_action(swap_id, "accept")
    clock.set_time(SHIFT_START)

    assert read_error(owner_member.send_action(swap_id, "approve")) == (409, "swap_closed")


def test_job_closes_a_trade_at_its_earlier_shift(group, requester, recipient, clock, runtime):
    group.assign_days({"2027-06-01": recipient.id})
    requester.create_swap("2027-06-12", recipient.id, "2027-06-01")
    clock.set_time("2027-06-01T07:00-05:00")

    close_started_swaps(runtime)

    assert group.list_notified_member_ids("swap_closed") == {requester.id, recipient.id}


def test_job_leaves_a_request_open_until_its_shift_starts(requester, clock, runtime):
    requester.create_swap("2027-06-12")
    clock.set_time("2027-06-12T06:59-05:00")

    close_started_swaps(runtime)

    assert requester.list_statuses() == ["pending"]


def test_request_closes_when_its_recipient_is_removed(group, requester, recipient):
    requester.create_swap("2027-06-12", recipient.id)

    group.owner.fetch_json("DELETE", f"{group.path}/members/{recipient.id}")

    assert requester.list_statuses() == ["member_removed"]


def test_request_closes_when_its_recipients_account_is_deleted(
    requester, recipient, clock, runtime
):
    requester.create_swap("2027-06-12", recipient.id)
    recipient.user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=15)

    erase_due_accounts(runtime)

    assert requester.list_statuses() == ["member_removed"]
