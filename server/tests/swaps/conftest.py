import pytest

from evencall.models.group import SwapApproval
from tests.support.swaps import SwapClient, add_swap_client


@pytest.fixture
def requester(group):
    """A View Only member who holds 2027-06-12, a Saturday."""
    member = add_swap_client(group)
    group.assign_days({"2027-06-12": member.id})
    return member


@pytest.fixture
def recipient(group):
    return add_swap_client(group)


@pytest.fixture
def colleague(group):
    return add_swap_client(group)


@pytest.fixture
def editor(group):
    return add_swap_client(group, "schedule_editor")


@pytest.fixture
def owner_member(group):
    return SwapClient(group, group.owner_member_id, group.owner)


@pytest.fixture
def approval_not_required(group):
    group.set_columns(swap_approval=SwapApproval.NOT_REQUIRED)
