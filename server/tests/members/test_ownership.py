from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import GroupFixture
from tests.support.members import fetch_members, list_owner_ids, remove_member, start_transfer


@pytest.fixture
def member(group):
    return group.add_signed_in_member()


def test_starting_transfer_keeps_owner(group, member):
    start_transfer(group, member.id)

    assert list_owner_ids(group) == [group.owner_member_id]


def test_confirming_transfer_makes_previous_owner_member_manager(group, owner, member):
    owner.fetch_json("POST", start_transfer(group, member.id))

    roles = {member_id: entry["role"] for member_id, entry in fetch_members(group).items()}
    assert roles == {group.owner_member_id: "member_manager", member.id: "owner"}


def test_recipient_cannot_confirm_transfer(group, member):
    assert member.user.send("POST", start_transfer(group, member.id)).status_code == 403


def test_start_returns_403_for_member_without_account(group, owner):
    body = {"memberId": group.add_member("Felix Tran")}

    assert owner.send("POST", f"{group.path}/ownership-transfers", body).status_code == 403


def test_confirm_returns_404_after_10_minutes(group, owner, member, clock):
    path = start_transfer(group, member.id)
    clock.advance_time(minutes=10)

    assert owner.send("POST", path).json()["code"] == "transfer_not_found"


def test_confirm_returns_404_for_replaced_transfer(group, owner, member):
    path = start_transfer(group, member.id)
    start_transfer(group, group.add_signed_in_member().id)

    assert owner.send("POST", path).json()["code"] == "transfer_not_found"


def test_confirm_returns_404_for_transfer_of_another_group(group, owner, member):
    path = start_transfer(group, member.id).replace(group.id, GroupFixture(owner).id)

    assert owner.send("POST", path).json()["code"] == "transfer_not_found"


def test_confirm_returns_404_after_recipient_is_removed(group, owner, member):
    path = start_transfer(group, member.id)
    remove_member(group, member.id)

    assert owner.send("POST", path).json()["code"] == "member_not_found"


@pytest.mark.parametrize("repetition", range(5))
def test_exactly_one_of_two_concurrent_transfers_succeeds(group, owner, member, repetition):
    def transfer_ownership(member_id):
        path = f"{group.path}/ownership-transfers"
        response = owner.send("POST", path, {"memberId": member_id})
        if response.is_success:
            response = owner.send("POST", f"{path}/{response.json()['id']}/confirm")
        return member_id if response.is_success else None

    results = run_concurrently(
        partial(transfer_ownership, member.id),
        partial(transfer_ownership, group.add_signed_in_member().id),
    )

    assert list_owner_ids(group) == list(filter(None, results))
