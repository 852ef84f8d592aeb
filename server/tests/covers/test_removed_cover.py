"""The hours of a covering member who is removed can be filled like any other open hours."""

from tests.support.autofill import apply_autofill
from tests.support.covers import DATE, create_cover, list_segments
from tests.support.members import remove_member
from tests.support.schedules import send_assignment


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
