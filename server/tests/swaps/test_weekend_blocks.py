import pytest

from tests.support.swaps import read_error

BLOCK = ("2027-06-11", "2027-06-13")
BLOCK_DATES = ["2027-06-11", "2027-06-12", "2027-06-13"]
NEXT_BLOCK = ("2027-06-18", "2027-06-20")
NEXT_BLOCK_DATES = ["2027-06-18", "2027-06-19", "2027-06-20"]


@pytest.fixture(autouse=True)
def assigned_blocks(group, requester, recipient, approval_not_required):
    group.set_block("fri", "sat", "sun")
    group.assign_days(dict.fromkeys(BLOCK_DATES, requester.id))
    group.assign_days(dict.fromkeys(NEXT_BLOCK_DATES, recipient.id))


def get_dates(call):
    return call["startDate"], call["endDate"]


def test_choices_are_the_block_and_the_day(requester):
    choices = requester.fetch_options("2027-06-12")["choices"]

    assert [get_dates(item["call"]) for item in choices] == [BLOCK, ("2027-06-12", "2027-06-12")]


def test_only_the_day_choice_splits_the_block(requester):
    choices = requester.fetch_options("2027-06-12")["choices"]

    kinds = [[item["kind"] for item in choice["colleagues"][0]["conflicts"]] for choice in choices]
    assert kinds == [[], ["split_block"]]


def test_trade_options_list_a_block_once_before_its_days(requester, recipient):
    options = requester.list_trade_options("2027-06-12", recipient.id)

    expected = [NEXT_BLOCK, *((day, day) for day in NEXT_BLOCK_DATES)]
    assert [get_dates(option["returnCall"]) for option in options] == expected


def test_trade_options_for_a_block_are_whole_blocks(requester, recipient):
    options = requester.list_trade_options(BLOCK, recipient.id)

    assert [get_dates(option["returnCall"]) for option in options] == [NEXT_BLOCK]


def test_trade_moves_both_blocks_whole(group, requester, recipient):
    recipient.send_action(requester.create_swap(BLOCK, recipient.id, NEXT_BLOCK), "accept")

    assert group.get_assignees("2027-06") == {
        **dict.fromkeys(BLOCK_DATES, recipient.id),
        **dict.fromkeys(NEXT_BLOCK_DATES, requester.id),
    }


def test_request_for_a_day_of_a_requested_block_returns_409(requester):
    requester.create_swap(BLOCK)

    assert read_error(requester.send_swap("2027-06-13")) == (409, "swap_already_requested")


def test_block_request_closes_when_one_day_is_reassigned(group, requester):
    requester.create_swap(BLOCK)

    group.assign_days({"2027-06-13": group.owner_member_id})

    assert requester.list_statuses() == ["reassigned"]


def test_remainder_of_a_started_block_can_be_requested(requester, clock):
    requester.create_swap(BLOCK)
    clock.set_time("2027-06-11T08:00-05:00")

    requester.create_swap(("2027-06-12", "2027-06-13"))

    assert requester.list_statuses() == ["pending", "shift_started"]
