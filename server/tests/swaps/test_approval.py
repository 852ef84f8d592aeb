import pytest
from sqlalchemy import update

from evencall.core.schedule.months import find_complete_months
from evencall.models.group import SwapApproval
from evencall.models.member import CallShare
from tests.support.concurrency import run_concurrently
from tests.support.history import list_change_sets
from tests.support.swaps import add_swap_client, read_error


@pytest.fixture
def accepted_swap_id(requester, recipient):
    swap_id = requester.create_swap("2027-06-12", recipient.id)
    assert recipient.send_action(swap_id, "accept").json()["status"] == "awaiting_approval"
    return swap_id


@pytest.mark.usefixtures("accepted_swap_id")
def test_call_stays_with_its_holder_until_approval(group, requester):
    assert group.get_assignees("2027-06") == {"2027-06-12": requester.id}


def test_editor_approves_in_a_draft_month(group, recipient, editor, accepted_swap_id):
    editor.send_action(accepted_swap_id, "approve")

    assert group.get_assignees("2027-06") == {"2027-06-12": recipient.id}


@pytest.mark.parametrize("role", ["view_only", "member_manager"])
def test_role_without_edit_permission_cannot_approve(group, accepted_swap_id, role):
    assert add_swap_client(group, role).send_action(accepted_swap_id, "approve").status_code == 403


def test_party_without_edit_permission_cannot_approve(recipient, accepted_swap_id):
    assert recipient.send_action(accepted_swap_id, "approve").status_code == 403


def test_editor_cannot_approve_in_a_complete_month(group, editor, accepted_swap_id):
    group.mark_complete("2027-06")

    assert editor.send_action(accepted_swap_id, "approve").status_code == 403


def test_owner_approval_leaves_the_month_complete(group, owner_member, accepted_swap_id):
    group.mark_complete("2027-06")

    response = owner_member.send_action(accepted_swap_id, "approve")

    assert response.json()["status"] == "applied"
    with group.open_context() as context:
        assert find_complete_months(context, ["2027-06"]) == {"2027-06"}


def test_any_editor_setting_covers_a_complete_month(group, editor, accepted_swap_id):
    group.set_columns(swap_approval=SwapApproval.ANY_EDITOR)
    group.mark_complete("2027-06")

    assert editor.send_action(accepted_swap_id, "approve").json()["status"] == "applied"


@pytest.mark.parametrize("complete_month", ["2027-06", "2027-07"])
def test_trade_across_months_needs_the_stricter_approval(
    group, requester, recipient, editor, complete_month
):
    group.assign_days({"2027-07-20": recipient.id})
    group.mark_complete(complete_month)
    swap_id = requester.create_swap("2027-06-12", recipient.id, "2027-07-20")

    assert recipient.send_action(swap_id, "accept").json()["approver"] == "owner"
    assert editor.send_action(swap_id, "approve").status_code == 403


@pytest.mark.usefixtures("editor")
def test_accept_notifies_only_members_who_can_approve(group, requester, recipient):
    group.mark_complete("2027-06")

    recipient.send_action(requester.create_swap("2027-06-12"), "accept")

    assert group.list_notified_member_ids("swap_awaiting_approval") == {group.owner_member_id}


def test_accept_by_an_approver_applies_the_swap(requester, editor):
    response = editor.send_action(requester.create_swap("2027-06-12"), "accept")

    assert response.json()["status"] == "applied"


def test_request_by_an_approver_is_applied_in_their_name(group, editor, recipient):
    group.assign_days({"2027-06-20": editor.id})

    recipient.send_action(editor.create_swap("2027-06-20"), "accept")

    change_set = list_change_sets(group)[0]
    assert (change_set["kind"], change_set["actorMemberId"]) == ("swap", editor.id)


def test_editors_request_needs_the_owner_once_the_month_is_complete(group, editor, recipient):
    group.assign_days({"2027-06-20": editor.id})
    swap_id = editor.create_swap("2027-06-20")
    group.mark_complete("2027-06")

    assert recipient.send_action(swap_id, "accept").json()["status"] == "awaiting_approval"


def test_party_can_apply_after_approval_is_turned_off(group, recipient, accepted_swap_id):
    group.set_columns(swap_approval=SwapApproval.NOT_REQUIRED)

    assert recipient.send_action(accepted_swap_id, "approve").json()["status"] == "applied"


def test_rejection_notifies_both_parties(group, requester, recipient, editor, accepted_swap_id):
    editor.send_action(accepted_swap_id, "reject")

    assert requester.list_statuses() == ["rejected"]
    assert group.list_notified_member_ids("swap_closed") == {requester.id, recipient.id}


def test_recipient_can_decline_before_approval(recipient, accepted_swap_id):
    assert recipient.send_action(accepted_swap_id, "decline").json()["status"] == "declined"


def test_approval_returns_409_if_the_recipient_became_ineligible(
    group, recipient, editor, accepted_swap_id
):
    with group.open_context() as context:
        statement = update(CallShare).where(CallShare.member_id == recipient.id).values(percent=0)
        context.session.execute(statement)

    response = editor.send_action(accepted_swap_id, "approve")

    assert read_error(response) == (409, "swap_member_not_eligible")


def test_one_of_two_concurrent_accepts_awaits_approval(requester, recipient, colleague):
    swap_id = requester.create_swap("2027-06-12")

    responses = run_concurrently(
        lambda: recipient.send_action(swap_id, "accept"),
        lambda: colleague.send_action(swap_id, "accept"),
    )

    assert set(map(read_error, responses)) == {(200, None), (409, "swap_already_accepted")}


def test_concurrent_approval_and_withdrawal_end_consistently(
    group, requester, recipient, editor, accepted_swap_id
):
    run_concurrently(
        lambda: editor.send_action(accepted_swap_id, "approve"),
        lambda: requester.send_action(accepted_swap_id, "withdraw"),
    )

    outcome = (*requester.list_statuses(), group.get_assignees("2027-06")["2027-06-12"])
    assert outcome in {("applied", recipient.id), ("withdrawn", requester.id)}
