import pytest

from tests.support.swaps import add_swap_client


@pytest.fixture
def requester(group):
    """Has asked the Owner to take a weekend block."""
    client = add_swap_client(group)
    group.set_block("sat", "sun")
    group.assign_days(dict.fromkeys(["2027-06-12", "2027-06-13"], client.id))
    client.create_swap(("2027-06-12", "2027-06-13"), group.owner_member_id)
    return client


def test_change_of_blocks_closes_swap_of_old_block(requester, update_position):
    update_position(blocks=[])

    assert requester.list_statuses() == ["settings_changed"]


def test_loss_of_eligibility_closes_swap(requester, update_position):
    update_position(eligibleMemberIds=[requester.id])

    assert requester.list_statuses() == ["settings_changed"]


def test_new_hand_off_keeps_swap_open(requester, update_details):
    update_details(shiftStart="08:00")

    assert requester.list_statuses() == ["pending"]
