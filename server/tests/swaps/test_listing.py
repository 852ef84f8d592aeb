from tests.support.factories import GroupFixture
from tests.support.swaps import add_swap_client


def fetch_action_counts(member):
    counts = member.user.fetch_json("GET", "/me/swap-counts")
    return {count["groupName"]: count["actionCount"] for count in counts}


def test_pending_give_is_visible_only_to_its_parties(requester, recipient, editor):
    requester.create_swap("2027-06-12", recipient.id)

    assert [swap["actions"] for swap in requester.list_swaps()] == [["withdraw"]]
    assert [swap["actions"] for swap in recipient.list_swaps()] == [["decline", "accept"]]
    assert editor.list_swaps() == []


def test_swap_awaiting_the_owner_is_read_only_for_an_editor(group, requester, recipient, editor):
    group.mark_complete("2027-06")

    recipient.send_action(requester.create_swap("2027-06-12"), "accept")

    assert [swap["actions"] for swap in editor.list_swaps()] == [[]]


def test_offer_names_no_approver_to_a_member_who_can_approve(requester, recipient, editor):
    requester.create_swap("2027-06-12")

    assert recipient.list_swaps()[0]["approver"] == "editor"
    assert editor.list_swaps()[0]["approver"] is None


def test_resolved_request_is_not_listed_after_30_days(requester, clock):
    requester.send_action(requester.create_swap("2027-06-12"), "withdraw")

    clock.advance_time(days=31)

    assert requester.list_swaps() == []


def test_pending_give_counts_only_for_its_recipient(requester, recipient, editor):
    requester.create_swap("2027-06-12", recipient.id)

    counts = [fetch_action_counts(member) for member in (requester, recipient, editor)]
    assert counts == [{}, {"Cardiology": 1}, {}]


def test_accepted_give_counts_only_for_approvers(requester, recipient, editor):
    recipient.send_action(requester.create_swap("2027-06-12", recipient.id), "accept")

    counts = [fetch_action_counts(member) for member in (requester, recipient, editor)]
    assert counts == [{}, {}, {"Cardiology": 1}]


def test_action_counts_cover_every_group_of_the_user(owner, requester, recipient):
    other_group = GroupFixture(owner, name="Heart Center")
    other_group.add_signed_in_member(user=recipient.user, is_covering=True)
    other_requester = add_swap_client(other_group)
    other_group.assign_days({"2027-06-20": other_requester.id})

    requester.create_swap("2027-06-12")
    other_requester.create_swap("2027-06-20")

    assert fetch_action_counts(recipient) == {"Cardiology": 1, "Heart Center": 1}


def test_started_request_is_not_counted(requester, recipient, clock):
    requester.create_swap("2027-06-12")

    clock.set_time("2027-06-12T07:00-05:00")

    assert fetch_action_counts(recipient) == {}


def test_offer_is_flagged_only_in_the_requesters_schedule(group, requester, colleague):
    group.add_cover("2027-06-12", colleague.id, "2027-06-12T13:00-05:00")
    requester.create_swap("2027-06-12")

    [own_call] = requester.user.fetch_json("GET", "/me/schedule")["calls"]
    [cover] = colleague.user.fetch_json("GET", "/me/schedule")["calls"]

    assert (own_call["hasSwapRequest"], cover["hasSwapRequest"]) == (True, False)
