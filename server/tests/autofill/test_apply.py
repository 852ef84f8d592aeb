import pytest
from sqlalchemy import select

from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeSet
from evencall.models.schedule import Assignment
from tests.support.autofill import (
    apply_autofill,
    get_previewed_assignees,
    preview_autofill,
    send_apply,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import GroupFixture

pytestmark = pytest.mark.usefixtures("member_ids")


def add_external_call(group):
    other_group = GroupFixture(group.owner)
    other_group.assign_days({"2027-04-10": other_group.owner_member_id})


def remove_last_member(group):
    member = group.owner.fetch_json("GET", group.path)["members"][-1]
    group.owner.fetch_json("DELETE", f"{group.path}/members/{member['id']}")


def rank_weekdays(group):
    path = f"{group.path}/members/{group.owner_member_id}/preferences"
    group.owner.fetch_json("PATCH", path, {"weekdayRank": [1, 2, 3, 4, 5, 6, 7]})


INPUT_CHANGES = {
    "assignment": lambda group: group.assign_days({"2027-04-10": group.owner_member_id}),
    "year_tally": lambda group: group.assign_days({"2027-09-10": group.owner_member_id}),
    "time_off": lambda group: group.add_time_off(group.owner_member_id, "2027-04-10", "2027-04-10"),
    "new_member": lambda group: group.add_member("Hana Sato"),
    "removed_member": remove_last_member,
    "new_position": lambda group: group.add_position("Backup"),
    "rule": lambda group: group.set_columns(max_consecutive=1),
    "complete_month": lambda group: group.mark_complete("2027-04"),
    "external_call": add_external_call,
    "preference": rank_weekdays,
}


def test_apply_writes_the_previewed_assignments_of_every_month(group):
    run = apply_autofill(group, "2027-03", monthCount=2)

    assert group.get_assignees("2027-03") == get_previewed_assignees(run, 0)
    assert group.get_assignees("2027-04") == get_previewed_assignees(run, 1)


def test_apply_returns_the_id_of_one_autofill_change_set(group):
    response = send_apply(group, preview_autofill(group, "2027-03", monthCount=2))

    with group.open_context() as context:
        change_sets = context.session.execute(select(ChangeSet.id, ChangeSet.kind)).all()
    assert change_sets == [(response.json()["changeSetId"], "autofill")]


def test_applied_assignments_have_source_auto(group):
    apply_autofill(group, "2027-03")

    with group.open_context() as context:
        assert set(context.session.scalars(select(Assignment.source))) == {"auto"}


def test_apply_publishes_schedule_changed(group, event_bus):
    apply_autofill(group, "2027-03")

    assert event_bus.events[-1].type is EventType.SCHEDULE_CHANGED


def test_apply_without_changes_returns_no_change_set(group):
    apply_autofill(group, "2027-03")

    assert send_apply(group, preview_autofill(group, "2027-03")).json() == {"changeSetId": None}


@pytest.mark.parametrize("replaces_all", [False, True])
@pytest.mark.parametrize("change_name", INPUT_CHANGES)
def test_apply_returns_409_and_writes_nothing_after_input_change(group, change_name, replaces_all):
    run = preview_autofill(group, "2027-03", monthCount=2, replacesAll=replaces_all)
    INPUT_CHANGES[change_name](group)

    response = send_apply(group, run)

    assert (response.status_code, response.json()["code"]) == (409, "proposal_stale")
    assert group.get_assignees("2027-03") == {}


def test_apply_succeeds_after_unrelated_change(group):
    run = preview_autofill(group, "2027-03")
    group.add_time_off(group.owner_member_id, "2027-08-10", "2027-08-14")

    assert send_apply(group, run).status_code == 200


def test_apply_returns_409_if_a_replaced_shift_began_after_the_preview(group, clock):
    apply_autofill(group, "2027-01")
    run = preview_autofill(group, "2027-01", replacesAll=True)
    clock.set_time("2027-01-16T07:00-06:00")

    assert send_apply(group, run).json()["code"] == "proposal_stale"


def test_apply_returns_409_for_pending_run(group, job_queue):
    job_queue.is_failing = True

    response = send_apply(group, preview_autofill(group, "2027-03"))

    assert (response.status_code, response.json()["code"]) == (409, "run_not_proposed")


def test_repeated_apply_does_not_overwrite_a_later_edit(group):
    run = apply_autofill(group, "2027-03")
    group.assign_days({"2027-03-10": None})

    send_apply(group, run)

    assert "2027-03-10" not in group.get_assignees("2027-03")


def test_concurrent_applies_of_one_run_return_the_same_change_set(group):
    run = preview_autofill(group, "2027-03")

    first, second = run_concurrently(*[lambda: send_apply(group, run)] * 2)

    assert (first.status_code, second.status_code) == (200, 200)
    assert first.json() == second.json()


def test_concurrent_applies_of_two_runs_write_exactly_one(group):
    runs = [preview_autofill(group, "2027-03"), preview_autofill(group, "2027-02", monthCount=2)]

    responses = run_concurrently(*[lambda run=run: send_apply(group, run) for run in runs])

    status_codes = [response.status_code for response in responses]
    assert sorted(status_codes) == [200, 409]
    applied_run = runs[status_codes.index(200)]
    assert group.get_assignees("2027-03") == get_previewed_assignees(applied_run, -1)
