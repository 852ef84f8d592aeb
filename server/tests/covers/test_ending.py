import pytest

from tests.support.covers import DURING_SHIFT, create_cover, list_segments
from tests.support.swaps import read_error


@pytest.fixture
def cover_path(group, holder, colleague):
    return create_cover(group, colleague.id, startTime="13:00")


def test_ended_cover_keeps_the_hours_worked(group, holder, colleague, cover_path, clock):
    clock.set_time(DURING_SHIFT)

    holder.user.fetch_json("POST", f"{cover_path}/end")

    expected = [(holder.id, "07:00"), (colleague.id, "13:00"), (holder.id, "14:00")]
    assert list_segments(group) == expected


def test_cover_cannot_end_before_it_begins(owner, cover_path):
    assert read_error(owner.send("POST", f"{cover_path}/end")) == (409, "cover_action_denied")


def test_holder_removes_a_cover_that_has_not_begun(group, holder, cover_path):
    holder.user.fetch_json("DELETE", cover_path)

    assert list_segments(group) == [(holder.id, "07:00")]


def test_only_an_editor_removes_worked_hours(holder, editor, cover_path, clock):
    clock.set_time(DURING_SHIFT)

    statuses = [member.user.send("DELETE", cover_path).status_code for member in (holder, editor)]

    assert statuses == [409, 204]


def test_covering_member_cannot_remove_the_cover(colleague, cover_path):
    assert read_error(colleague.user.send("DELETE", cover_path)) == (403, "permission_denied")


def test_cover_of_a_locked_shift_cannot_be_removed(group, owner, cover_path):
    group.mark_complete("2028-06")

    assert read_error(owner.send("DELETE", cover_path)) == (403, "month_locked")


@pytest.mark.usefixtures("complete_month")
def test_cover_of_an_open_slot_can_be_removed_in_a_complete_month(group, owner, ben_id):
    owner.fetch_json("DELETE", create_cover(group, ben_id))

    assert list_segments(group) == [(None, "07:00")]


def test_removed_cover_is_not_found(owner, cover_path):
    owner.fetch_json("DELETE", cover_path)

    assert read_error(owner.send("DELETE", cover_path)) == (404, "cover_not_found")
