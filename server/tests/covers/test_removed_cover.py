"""The hours of a covering member who is removed can be filled like any other open hours."""

import pytest

from tests.support.autofill import apply_autofill
from tests.support.covers import DATE, create_cover, list_segments
from tests.support.members import remove_member
from tests.support.schedules import send_assignment


@pytest.fixture
def carmen_id(group):
    return group.add_member("Carmen Ruiz")


def test_autofill_fills_shift_that_removed_member_covered_entirely(group, holder, ben_id):
    create_cover(group, ben_id)
    remove_member(group, ben_id)

    apply_autofill(group, DATE[:7])

    [(member_id, _)] = list_segments(group)
    assert member_id in (holder.id, group.owner_member_id)


def test_holder_can_be_assigned_shift_that_removed_member_covered_entirely(group, holder, ben_id):
    create_cover(group, ben_id)
    remove_member(group, ben_id)

    send_assignment(group, DATE, holder.id)

    assert list_segments(group) == [(holder.id, "07:00")]


def test_new_holder_receives_hours_of_removed_cover(group, holder, ben_id, carmen_id):
    create_cover(group, ben_id, startTime="13:00")
    remove_member(group, ben_id)

    send_assignment(group, DATE, carmen_id)

    assert list_segments(group) == [(carmen_id, "07:00")]


def test_hours_of_removed_cover_do_not_return_to_earlier_cover(group, holder, ben_id, carmen_id):
    create_cover(group, carmen_id, startTime="13:00")
    create_cover(group, ben_id, startTime="19:00")
    remove_member(group, ben_id)

    send_assignment(group, DATE, group.owner_member_id)

    owner_id = group.owner_member_id
    assert list_segments(group) == [(owner_id, "07:00"), (carmen_id, "13:00"), (owner_id, "19:00")]
