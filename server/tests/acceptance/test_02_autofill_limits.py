from collections import Counter

import pytest

from tests.support.autofill import (
    add_colleagues,
    apply_autofill,
    find_longest_run,
    parametrize_engine,
)

pytestmark = parametrize_engine


@pytest.fixture
def assignees(group, engine):
    """March after auto-fill, for 4 members with maxConsecutive=2."""
    add_colleagues(group, 3)
    assert apply_autofill(group, "2027-03")["engine"] == engine
    return group.get_assignees("2027-03")


def test_every_day_is_assigned(assignees):
    assert len(assignees) == 31


def test_no_member_has_three_consecutive_days(assignees):
    assert find_longest_run(assignees) <= 2


def test_member_totals_differ_by_at_most_one(assignees):
    assert sorted(Counter(assignees.values()).values()) == [7, 8, 8, 8]
