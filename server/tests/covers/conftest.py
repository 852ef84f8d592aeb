import pytest

from tests.support.covers import DATE
from tests.support.swaps import add_swap_client


@pytest.fixture
def holder(group):
    """A View Only member who holds DATE."""
    member = add_swap_client(group)
    group.assign_days({DATE: member.id})
    return member


@pytest.fixture
def colleague(group):
    return add_swap_client(group)


@pytest.fixture
def editor(group):
    return add_swap_client(group, "schedule_editor")


@pytest.fixture
def complete_month(group):
    group.mark_complete(DATE[:7])
