import pytest

from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit
from tests.support.concurrency import run_concurrently
from tests.support.factories import GroupFixture
from tests.support.swaps import add_swap_client, read_error


def test_offering_a_day_twice_leaves_one_open_request(requester):
    swap_ids = {requester.create_swap("2027-06-12") for _ in range(2)}

    assert [swap["id"] for swap in requester.list_swaps()] == list(swap_ids)


def test_concurrent_offers_of_a_day_leave_one_open_request(requester):
    run_concurrently(*[lambda: requester.create_swap("2027-06-12")] * 2)

    assert requester.list_statuses() == ["pending"]


def test_different_request_for_a_requested_day_returns_409(requester, recipient):
    requester.create_swap("2027-06-12")

    response = requester.send_swap("2027-06-12", recipient.id)

    assert read_error(response) == (409, "swap_already_requested")


def test_withdrawn_day_can_be_requested_again(requester):
    requester.send_action(requester.create_swap("2027-06-12"), "withdraw")

    requester.create_swap("2027-06-12")

    assert requester.list_statuses() == ["pending", "withdrawn"]


def test_request_leaves_the_call_with_its_holder(group, requester, recipient):
    requester.create_swap("2027-06-12", recipient.id)

    assert group.get_assignees("2027-06") == {"2027-06-12": requester.id}


@pytest.mark.usefixtures("colleague")
def test_give_notifies_only_the_recipient(group, requester, recipient):
    requester.create_swap("2027-06-12", recipient.id)

    assert group.list_notified_member_ids("swap_requested") == {recipient.id}


def test_offer_notifies_only_available_members(group, requester, recipient, colleague):
    group.add_time_off(colleague.id, "2027-06-10", "2027-06-14")
    add_swap_client(group, call_share_percent=0)
    add_swap_client(group, position_ids=[])
    group.add_member("Felix Tran")

    requester.create_swap("2027-06-12")

    assert group.list_notified_member_ids("swap_requested") == {group.owner_member_id, recipient.id}


def test_offer_without_an_available_member_returns_409(group, requester):
    group.add_time_off(group.owner_member_id, "2027-06-12", "2027-06-12")

    assert read_error(requester.send_swap("2027-06-12")) == (409, "swap_no_recipients")


@pytest.mark.usefixtures("requester")
def test_request_for_another_members_call_returns_409(owner_member):
    assert read_error(owner_member.send_swap("2027-06-12")) == (409, "swap_call_reassigned")


def test_trade_for_a_third_members_call_returns_409(group, requester, recipient, colleague):
    group.assign_days({"2027-06-20": colleague.id})

    response = requester.send_swap("2027-06-12", recipient.id, "2027-06-20")

    assert read_error(response) == (409, "swap_call_reassigned")


@pytest.mark.parametrize(
    ("local_time", "expected"), [("06:59", (201, None)), ("07:00", (409, "swap_shift_started"))]
)
def test_request_is_possible_until_the_shift_starts(requester, clock, local_time, expected):
    clock.set_time(f"2027-06-12T{local_time}-05:00")

    assert read_error(requester.send_swap("2027-06-12")) == expected


@pytest.mark.parametrize("options", [{"call_share_percent": 0}, {"position_ids": []}])
def test_give_to_an_ineligible_member_returns_409(group, requester, options):
    response = requester.send_swap("2027-06-12", add_swap_client(group, **options).id)

    assert read_error(response) == (409, "swap_member_not_eligible")


def test_give_to_a_member_without_an_account_returns_409(group, requester):
    response = requester.send_swap("2027-06-12", group.add_member("Felix Tran"))

    assert read_error(response) == (409, "swap_member_without_account")


def test_give_to_the_requester_returns_422(requester):
    assert requester.send_swap("2027-06-12", requester.id).status_code == 422


def test_give_to_a_member_of_another_group_returns_404(owner, requester):
    response = requester.send_swap("2027-06-12", GroupFixture(owner).owner_member_id)

    assert read_error(response) == (404, "member_not_found")


def test_trade_for_a_position_of_another_group_returns_404(owner, requester, recipient):
    other_position_id = GroupFixture(owner).position_id

    response = requester.send_swap("2027-06-12", recipient.id, "2027-06-20", other_position_id)

    assert read_error(response) == (404, "position_not_found")


def test_return_call_without_a_recipient_returns_422(requester):
    assert requester.send_swap("2027-06-12", None, "2027-06-20").status_code == 422


@pytest.mark.parametrize("end_date", ["2027-06-11", "2027-06-13", "2099-12-31"])
def test_date_range_other_than_a_block_returns_422(group, requester, end_date):
    group.assign_days({"2027-06-13": requester.id})

    assert requester.send_swap(("2027-06-12", end_date)).status_code == 422


def test_request_121_within_an_hour_returns_429(runtime, requester):
    enforce_rate_limit(runtime, RateLimit.SWAPS_PER_MEMBER, requester.id, cost=119)
    requester.send_action(requester.create_swap("2027-06-12"), "withdraw")

    assert read_error(requester.send_swap("2027-06-12")) == (429, "rate_limited")
