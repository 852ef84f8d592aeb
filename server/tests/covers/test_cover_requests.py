import pytest

from evencall.features.swaps.jobs import close_started_swaps
from tests.support.covers import (
    DATE,
    DURING_SHIFT,
    URGENT_PERIOD_START,
    create_cover,
    create_cover_request,
    list_segments,
    send_cover_request,
)
from tests.support.swaps import read_error

pytestmark = pytest.mark.usefixtures("complete_month")


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2028-06-13T06:59-05:00", "awaiting_approval"),
        (URGENT_PERIOD_START, "applied"),
        (DURING_SHIFT, "applied"),
    ],
)
def test_acceptance_needs_no_approval_within_24_hours(holder, colleague, clock, now, expected):
    swap_id = create_cover_request(holder, colleague.id)
    clock.set_time(now)

    assert colleague.send_action(swap_id, "accept").json()["status"] == expected


def test_approved_request_adds_the_cover(group, owner, holder, colleague):
    swap_id = create_cover_request(holder, colleague.id, startTime="13:00", endTime="19:00")
    colleague.send_action(swap_id, "accept")

    owner.fetch_json("POST", f"{group.path}/swaps/{swap_id}/approve")

    expected = [(holder.id, "07:00"), (colleague.id, "13:00"), (holder.id, "19:00")]
    assert list_segments(group) == expected


def test_cover_of_a_running_shift_starts_at_acceptance(group, holder, colleague, clock):
    clock.set_time(DURING_SHIFT)
    swap_id = create_cover_request(holder, startsNow=True)
    clock.advance_time(minutes=20)

    colleague.send_action(swap_id, "accept")

    assert list_segments(group) == [(holder.id, "07:00"), (colleague.id, "14:20")]


def test_applied_request_reports_the_hours_from_acceptance(holder, colleague, clock):
    clock.set_time(DURING_SHIFT)
    swap_id = create_cover_request(holder, startsNow=True, endTime="22:00")
    clock.advance_time(minutes=20)

    hours = colleague.send_action(swap_id, "accept").json()["coverHours"]

    assert (hours["startTime"], hours["endTime"]) == ("14:20", "22:00")


def test_editor_sees_a_cover_that_needed_no_approval(holder, colleague, editor, clock):
    clock.set_time(DURING_SHIFT)

    colleague.send_action(create_cover_request(holder, colleague.id), "accept")

    assert editor.list_statuses() == ["applied"]


def test_request_moves_only_the_requesters_hours(group, holder, colleague, ben_id, clock):
    clock.set_time(URGENT_PERIOD_START)
    create_cover(group, ben_id, startTime="13:00", endTime="19:00")

    colleague.send_action(create_cover_request(holder, colleague.id), "accept")

    expected = [(colleague.id, "07:00"), (ben_id, "13:00"), (colleague.id, "19:00")]
    assert list_segments(group) == expected


def test_covering_member_can_ask_for_cover(group, holder, colleague, editor, clock):
    clock.set_time(URGENT_PERIOD_START)
    create_cover(group, colleague.id, startTime="13:00")

    editor.send_action(create_cover_request(colleague, editor.id), "accept")

    assert list_segments(group) == [(holder.id, "07:00"), (editor.id, "13:00")]


def test_member_without_hours_cannot_ask(holder, colleague):
    assert read_error(send_cover_request(colleague, holder.id)) == (409, "cover_no_hours")


def test_second_request_for_a_call_is_refused(holder, colleague):
    holder.create_swap(DATE)

    assert read_error(send_cover_request(holder, colleague.id)) == (409, "swap_already_requested")


def test_request_closes_when_a_scheduler_covers_its_hours(group, holder, colleague, ben_id, clock):
    clock.set_time(DURING_SHIFT)
    create_cover_request(holder, colleague.id)

    create_cover(group, ben_id, startsNow=True)

    assert holder.list_statuses() == ["reassigned"]


def test_request_closes_when_its_remaining_hours_are_covered_later(
    group, holder, colleague, ben_id, clock
):
    create_cover_request(holder, colleague.id)
    clock.set_time(DURING_SHIFT)

    create_cover(group, ben_id, startsNow=True)

    assert holder.list_statuses() == ["reassigned"]


@pytest.mark.parametrize(("time", "expected"), [("18:59", "pending"), ("19:00", "expired")])
def test_request_expires_at_the_end_of_its_hours(holder, colleague, clock, runtime, time, expected):
    create_cover_request(holder, colleague.id, endTime="19:00")
    clock.set_time(f"{DATE}T{time}-05:00")

    close_started_swaps(runtime)

    assert holder.list_statuses() == [expected]


def test_request_is_superseded_when_its_cover_is_removed(group, owner, holder, colleague, clock):
    clock.set_time(URGENT_PERIOD_START)
    colleague.send_action(create_cover_request(holder, colleague.id), "accept")

    owner.fetch_json("DELETE", create_cover(group, colleague.id))

    assert holder.list_statuses() == ["superseded"]
