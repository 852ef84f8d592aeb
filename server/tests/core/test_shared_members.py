"""Two groups that share their doctors."""

from functools import partial

import pytest

from evencall.core.contexts import lock_group, lock_single_group
from tests.support.autofill import preview_autofill, send_apply
from tests.support.concurrency import run_concurrently, send_during_write
from tests.support.factories import GroupFixture, UserClient
from tests.support.schedules import send_assignment, send_month_action


@pytest.fixture
def groups(client):
    """Each has its own Owner, who takes no call."""
    doctors = [UserClient(client) for _ in range(3)]
    groups = [GroupFixture(UserClient(client), callSharePercent=0) for _ in range(2)]
    for group in groups:
        group.doctor_ids = [group.add_signed_in_member(user=doctor).id for doctor in doctors]
    return groups


def test_second_of_two_concurrent_applies_is_stale(groups):
    applies = [partial(send_apply, group, preview_autofill(group, "2027-03")) for group in groups]

    responses = run_concurrently(*applies)

    assert sorted(response.json().get("code", "") for response in responses) == [
        "",
        "proposal_stale",
    ]


def test_concurrent_manual_saves_do_not_deadlock(groups):
    def assign_days(group):
        days = (f"2027-03-{day:02}" for day in range(1, 11))
        return {send_assignment(group, day, group.doctor_ids[0]).status_code for day in days}

    assert run_concurrently(*(partial(assign_days, group) for group in groups)) == [{204}, {204}]


def test_concurrent_month_completions_do_not_deadlock(groups):
    def complete_months(group):
        months = (f"2027-{number:02}" for number in range(1, 11))
        return {send_month_action(group, month, "complete").status_code for month in months}

    writes = (partial(complete_months, group) for group in groups)

    assert run_concurrently(*writes) == [{204}, {204}]


def test_call_of_shared_doctor_sends_event_to_other_group(groups, event_bus):
    event_bus.events.clear()

    send_assignment(groups[0], "2027-03-01", groups[0].doctor_ids[0])

    assert ("schedule_changed", groups[1].id) in [
        (item.type, item.group_id) for item in event_bus.events
    ]


def test_call_of_unshared_member_sends_no_event_to_other_group(groups, event_bus):
    event_bus.events.clear()

    send_assignment(groups[0], "2027-03-01", groups[0].owner_member_id)

    assert groups[1].id not in [event.group_id for event in event_bus.events]


def test_message_does_not_wait_for_lock_of_other_group(groups, runtime):
    body = {"idempotencyKey": groups[0].id, "body": "Running late"}

    with runtime.begin_transaction() as transaction:
        lock_single_group(transaction, groups[1].id)
        response = groups[0].owner.send("POST", f"{groups[0].path}/messages", body)

    assert response.is_success


def test_manual_save_does_not_wait_for_single_lock_of_other_group(groups, runtime):
    with runtime.begin_transaction() as transaction:
        lock_single_group(transaction, groups[1].id)
        response = send_assignment(groups[0], "2027-03-01", groups[0].doctor_ids[0])

    assert response.is_success


def test_manual_save_waits_for_write_of_other_group_that_reads_its_calls(groups, runtime):
    response = send_during_write(
        runtime,
        partial(lock_group, group_id=groups[1].id),
        partial(send_assignment, groups[0], "2027-03-01", groups[0].doctor_ids[0]),
    )

    assert response.is_success
