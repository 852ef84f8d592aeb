import pytest

from tests.support.swaps import read_error


@pytest.fixture
def swap_id(requester, recipient, colleague):
    """An offer that the recipient has accepted, and that awaits approval."""
    offer_id = requester.create_swap("2027-06-12")
    recipient.send_action(offer_id, "accept")
    return offer_id


def test_offer_reopens_when_its_acceptor_declines(swap_id, requester, recipient, colleague):
    recipient.send_action(swap_id, "decline")

    assert (requester.list_statuses(), recipient.list_statuses()) == (["pending"], [])
    assert colleague.list_swaps()[0]["actions"] == ["decline", "accept"]


def test_reopening_notifies_the_requester_and_the_remaining_colleagues(
    group, swap_id, requester, recipient, colleague
):
    recipient.send_action(swap_id, "decline")

    expected = {requester.id, colleague.id, group.owner_member_id}
    assert group.list_notified_member_ids("swap_reopened") == expected


def test_offer_reopens_when_its_acceptor_is_removed(group, owner, swap_id, requester, recipient):
    owner.fetch_json("DELETE", f"{group.path}/members/{recipient.id}")

    assert requester.list_statuses() == ["pending"]


def test_offer_closes_when_nobody_else_can_take_it(group, swap_id, requester, recipient, colleague):
    for member_id in (colleague.id, group.owner_member_id):
        group.add_time_off(member_id, "2027-06-12", "2027-06-12")

    recipient.send_action(swap_id, "decline")

    assert requester.list_statuses() == ["declined"]


def test_approval_of_an_earlier_acceptor_is_refused(swap_id, recipient, colleague, owner_member):
    recipient.send_action(swap_id, "decline")
    colleague.send_action(swap_id, "accept")

    response = owner_member.send_action(swap_id, f"approve?recipientMemberId={recipient.id}")

    assert read_error(response) == (409, "swap_recipient_changed")
