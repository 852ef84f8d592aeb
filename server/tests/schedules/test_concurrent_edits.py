from datetime import date
from functools import partial

import pytest
from sqlalchemy import select

from evencall.core.contexts import MemberContext, lock_group
from evencall.core.schedule.writer import write_assignments
from evencall.domain.slots import Slot
from evencall.models.history import ChangeKind, ChangeSet
from evencall.models.member import Member
from tests.support.concurrency import run_concurrently, send_during_write
from tests.support.schedules import send_assignment, send_month_action

DATE = "2027-03-13"


def list_overwrite_events(event_bus):
    return [event for event in event_bus.events if event.type == "assignment_overwritten"]


def send_delayed_save(group, clock, member_id, user):
    """Send a save whose arrival time is before that of the previous request."""
    clock.advance_time(seconds=-1)
    return send_assignment(group, DATE, member_id, user)


def test_later_save_replaces_the_earlier_one(group, editor, ben_id, clock):
    send_assignment(group, DATE, editor.id, editor.user)
    clock.advance_time(seconds=1)

    send_assignment(group, DATE, ben_id)

    assert group.get_assignees("2027-03") == {DATE: ben_id}


def test_overwritten_editor_receives_an_event_with_the_change(group, editor, ben_id, event_bus):
    send_assignment(group, DATE, editor.id, editor.user)

    send_assignment(group, DATE, ben_id)

    [event] = list_overwrite_events(event_bus)
    assert event.recipient_user_ids == [editor.user.user_id]
    assert event.data == {
        "date": DATE,
        "positionId": group.position_id,
        "memberId": ben_id,
        "actorMemberId": group.owner_member_id,
    }


@pytest.mark.usefixtures("weekend_blocks")
def test_overwritten_block_publishes_one_event(group, editor, ben_id, event_bus):
    send_assignment(group, DATE, editor.id, editor.user, includesBlock=True)

    send_assignment(group, DATE, ben_id, includesBlock=True)

    assert len(list_overwrite_events(event_bus)) == 1


def test_replacing_own_save_publishes_no_overwrite_event(group, ben_id, event_bus):
    send_assignment(group, DATE, group.owner_member_id)

    send_assignment(group, DATE, ben_id)

    assert list_overwrite_events(event_bus) == []


def test_replacing_autofill_publishes_no_overwrite_event(group, editor, ben_id, event_bus):
    with group.open_context() as context:
        actor = context.session.get_one(Member, editor.id)
        write_assignments(
            MemberContext(context.transaction, context.group, actor),
            {Slot(group.position_id, date.fromisoformat(DATE)): editor.id},
            ChangeKind.AUTOFILL,
        )

    send_assignment(group, DATE, ben_id)

    assert list_overwrite_events(event_bus) == []


def test_delayed_save_does_not_replace_a_later_one(group, editor, ben_id, clock):
    send_assignment(group, DATE, ben_id)

    send_delayed_save(group, clock, editor.id, editor.user)

    assert group.get_assignees("2027-03") == {DATE: ben_id}


def test_delayed_save_returns_409_with_the_later_change(group, editor, ben_id, clock):
    send_assignment(group, DATE, ben_id)

    response = send_delayed_save(group, clock, editor.id, editor.user)

    assert (response.status_code, response.json()["code"]) == (409, "later_save_won")
    assert response.json()["parameters"]["memberId"] == ben_id
    assert response.json()["parameters"]["actorMemberId"] == group.owner_member_id


def test_delayed_save_does_not_fill_a_day_that_was_opened_later(group, editor, ben_id, clock):
    send_assignment(group, DATE, ben_id)
    send_assignment(group, DATE, None)

    assert send_delayed_save(group, clock, editor.id, editor.user).status_code == 409


def test_delayed_save_is_refused_after_a_later_save_that_changed_nothing(
    group, editor, ben_id, clock
):
    group.assign_days({DATE: ben_id})
    clock.advance_time(minutes=1)
    send_assignment(group, DATE, ben_id)

    response = send_delayed_save(group, clock, editor.id, editor.user)

    assert response.status_code == 409
    assert response.json()["parameters"]["actorMemberId"] == group.owner_member_id


def test_delayed_save_does_not_fill_a_day_that_was_left_open_later(group, editor, clock):
    send_assignment(group, DATE, None)

    assert send_delayed_save(group, clock, editor.id, editor.user).status_code == 409


def test_delayed_save_of_the_same_member_keeps_the_later_save_time(group, editor, ben_id, clock):
    send_assignment(group, DATE, ben_id)
    send_delayed_save(group, clock, ben_id, editor.user)

    assert send_assignment(group, DATE, editor.id, editor.user).status_code == 409


def test_delayed_save_of_the_same_member_succeeds(group, editor, ben_id, clock):
    send_assignment(group, DATE, ben_id)

    assert send_delayed_save(group, clock, ben_id, editor.user).status_code == 204


@pytest.mark.parametrize("month", [f"2027-{number:02}" for number in range(2, 8)])
def test_edit_racing_with_complete_is_written_before_the_lock_or_refused(group, editor, month):
    edit_response, _ = run_concurrently(
        partial(send_assignment, group, f"{month}-10", editor.id, editor.user),
        partial(send_month_action, group, month, "complete"),
    )

    with group.open_context() as context:
        history = list(context.session.scalars(select(ChangeSet.kind).order_by(ChangeSet.id)))
    assert (edit_response.status_code, len(group.get_assignees(month)), history) in [
        (204, 1, ["manual", "lock"]),
        (403, 0, ["lock"]),
    ]


def test_save_is_refused_if_editor_is_demoted_while_it_waits_for_the_lock(runtime, group, editor):
    def demote_editor(transaction):
        lock_group(transaction, group.id)
        transaction.session.get_one(Member, editor.id).role = "view_only"

    response = send_during_write(
        runtime, demote_editor, partial(send_assignment, group, DATE, editor.id, editor.user)
    )

    assert response.json()["code"] == "permission_denied"
