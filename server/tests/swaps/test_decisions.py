import pytest

from evencall.infrastructure.events import EventType
from tests.support.concurrency import run_concurrently
from tests.support.factories import GroupFixture
from tests.support.history import list_change_sets
from tests.support.swaps import read_error

pytestmark = pytest.mark.usefixtures("approval_not_required")


def test_accepted_give_moves_the_call(group, requester, recipient):
    recipient.send_action(requester.create_swap("2027-06-12", recipient.id), "accept")

    assert group.get_assignees("2027-06") == {"2027-06-12": recipient.id}


def test_accepted_trade_moves_both_calls(group, requester, recipient):
    group.assign_days({"2027-06-20": recipient.id})

    recipient.send_action(requester.create_swap("2027-06-12", recipient.id, "2027-06-20"), "accept")

    expected = {"2027-06-12": recipient.id, "2027-06-20": requester.id}
    assert group.get_assignees("2027-06") == expected


def test_trade_is_one_change_set(group, requester, recipient):
    group.assign_days({"2027-06-20": recipient.id})

    recipient.send_action(requester.create_swap("2027-06-12", recipient.id, "2027-06-20"), "accept")

    change_set = list_change_sets(group)[0]
    assert (change_set["kind"], change_set["changeCount"]) == ("swap", 2)


def test_trade_exchanges_two_positions_on_one_date(group, requester, recipient):
    backup_id = group.add_position("Backup")
    group.assign_days({"2027-06-12": recipient.id}, backup_id)
    swap_id = requester.create_swap("2027-06-12", recipient.id, "2027-06-12", backup_id)

    recipient.send_action(swap_id, "accept")

    assert group.get_assignees("2027-06") == {"2027-06-12": recipient.id}
    assert group.get_assignees("2027-06", backup_id) == {"2027-06-12": requester.id}


def test_applied_swap_notifies_both_parties(group, requester, recipient):
    recipient.send_action(requester.create_swap("2027-06-12"), "accept")

    assert group.list_notified_member_ids("swap_applied") == {requester.id, recipient.id}
    assert group.list_notified_member_ids("swap_closed") == set()


def test_applied_swap_publishes_schedule_changed(requester, recipient, event_bus):
    swap_id = requester.create_swap("2027-06-12")
    event_bus.events.clear()

    recipient.send_action(swap_id, "accept")

    assert EventType.SCHEDULE_CHANGED in {event.type for event in event_bus.events}


def test_exactly_one_of_two_concurrent_accepts_succeeds(group, requester, recipient, colleague):
    swap_id = requester.create_swap("2027-06-12")

    responses = run_concurrently(
        lambda: recipient.send_action(swap_id, "accept"),
        lambda: colleague.send_action(swap_id, "accept"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    expected_member_id = recipient.id if responses[0].is_success else colleague.id
    assert group.get_assignees("2027-06") == {"2027-06-12": expected_member_id}


@pytest.mark.parametrize("action", ["accept", "decline", "withdraw", "approve", "reject"])
def test_owner_cannot_act_on_a_pending_give_of_others(requester, recipient, owner_member, action):
    swap_id = requester.create_swap("2027-06-12", recipient.id)

    assert read_error(owner_member.send_action(swap_id, action)) == (403, "swap_action_denied")


def test_requester_cannot_accept_their_own_trade(group, requester, recipient):
    group.assign_days({"2027-06-20": recipient.id})
    swap_id = requester.create_swap("2027-06-12", recipient.id, "2027-06-20")

    assert requester.send_action(swap_id, "accept").status_code == 403


def test_member_on_time_off_cannot_accept_an_offer(group, requester, recipient):
    group.add_time_off(recipient.id, "2027-06-12", "2027-06-12")

    assert recipient.send_action(requester.create_swap("2027-06-12"), "accept").status_code == 403


def test_member_on_time_off_can_accept_a_give(group, requester, recipient):
    group.add_time_off(recipient.id, "2027-06-12", "2027-06-12")

    response = recipient.send_action(requester.create_swap("2027-06-12", recipient.id), "accept")

    assert response.json()["status"] == "applied"


def test_decline_notifies_the_requester(group, requester, recipient):
    recipient.send_action(requester.create_swap("2027-06-12", recipient.id), "decline")

    assert requester.list_statuses() == ["declined"]
    assert group.list_notified_member_ids("swap_closed") == {requester.id}


def test_declined_offer_stays_open_for_other_members(requester, recipient, colleague):
    recipient.send_action(requester.create_swap("2027-06-12"), "decline")

    assert (recipient.list_statuses(), colleague.list_statuses()) == ([], ["pending"])


def test_offer_closes_when_every_recipient_declines(requester, recipient, owner_member):
    swap_id = requester.create_swap("2027-06-12")

    recipient.send_action(swap_id, "decline")
    owner_member.send_action(swap_id, "decline")

    assert requester.list_statuses() == ["declined"]


def test_accept_of_a_withdrawn_request_returns_409(requester, recipient):
    swap_id = requester.create_swap("2027-06-12", recipient.id)
    requester.send_action(swap_id, "withdraw")

    response = recipient.send_action(swap_id, "accept")

    assert read_error(response) == (409, "swap_closed")
    assert response.json()["parameters"] == {"status": "withdrawn"}


def test_swap_id_of_another_group_returns_404(owner, requester):
    swap_id = requester.create_swap("2027-06-12")

    response = owner.send("POST", f"{GroupFixture(owner).path}/swaps/{swap_id}/accept")

    assert read_error(response) == (404, "swap_not_found")
