from evencall.models.group import SwapApproval
from tests.support.swaps import add_swap_client


def fetch_commitments(group, day):
    return group.owner.fetch_json("GET", f"{group.path}/commitments?date={day}")


def request_swap(group, day):
    requester, recipient = add_swap_client(group), add_swap_client(group)
    group.assign_days({day: requester.id})
    return requester, recipient, requester.create_swap(day, recipient.id)


def test_applied_swap_is_listed_with_both_parties(group):
    group.set_columns(swap_approval=SwapApproval.NOT_REQUIRED)
    requester, recipient, swap_id = request_swap(group, "2027-06-12")
    recipient.send_action(swap_id, "accept")

    [commitment] = fetch_commitments(group, "2027-06-12")

    assert set(commitment["swapMemberIds"]) == {requester.id, recipient.id}


def test_unanswered_swap_request_is_not_listed(group):
    request_swap(group, "2027-06-12")

    assert fetch_commitments(group, "2027-06-12") == []


def test_cover_on_another_day_of_the_block_is_listed(group, ben_id):
    group.set_block("fri", "sat", "sun")
    group.add_cover("2027-06-13", ben_id)

    [commitment] = fetch_commitments(group, "2027-06-12")

    assert (commitment["date"], commitment["coverMemberIds"]) == ("2027-06-13", [ben_id])
