"""Invariants that hold after any sequence of requests, checked across a year end."""

from datetime import date
from random import Random

import pytest

from evencall.core.group.positions import list_positions
from evencall.core.schedule.reader import load_schedule
from evencall.core.swaps.queries import list_open_swaps
from evencall.domain.dates import DateRange
from tests.support.database import read_all_rows
from tests.support.members import fetch_members
from tests.support.public_page import PublicPage
from tests.support.random_actions import RandomActions
from tests.support.schedules import fetch_day

ACTION_COUNT = 60


def assert_history_replays_to_schedule(group):
    rows = read_all_rows(group.owner.runtime.engine)
    replayed = {}
    for change in rows["assignment_changes"]:
        assert replayed.pop((change.position_id, change.date), None) == change.previous_member_id
        if change.new_member_id:
            replayed[change.position_id, change.date] = change.new_member_id
    assigned_rows = (row for row in rows["assignments"] if row.member_id)
    assert replayed == {(row.position_id, row.date): row.member_id for row in assigned_rows}


def assert_calls_are_in_active_positions(group):
    with group.open_context() as context:
        positions = {position.id: position for position in list_positions(context)}
        for slot in load_schedule(context, DateRange(date.min, date.max)).assignments:
            assert positions[slot.position_id].is_active_on(slot.date)


def assert_active_parties_hold_calls_of_open_swaps(group):
    members = fetch_members(group)
    with group.open_context() as context:
        assignments = load_schedule(context, DateRange(date.min, date.max)).assignments
        for swap in list_open_swaps(context):
            assert {assignments.get(slot) for slot in swap.slots} <= swap.party_ids
            assert not any(members[member_id]["isRemoved"] for member_id in swap.party_ids)


def assert_public_page_names_current_assignees(group):
    with group.open_context() as context:
        shift_date = str(context.current_shift_date)
    assignee_ids = {item["memberId"] for item in fetch_day(group, shift_date)["assignments"]}
    current_names = PublicPage(group).current_names
    for member_id, member in fetch_members(group).items():
        is_on_call = member_id in assignee_ids and not member["isRemoved"]
        assert (member["displayName"] in current_names) == is_on_call


def assert_listed_fair_shares_sum_to_calls(group):
    for year in (2027, 2028):
        tallies = group.owner.fetch_json("GET", f"{group.path}/tallies?year={year}")
        for position in tallies["positions"]:
            assert sum(row["excess"] for row in position["rows"]) == pytest.approx(0, abs=0.001)


@pytest.mark.parametrize("seed", range(2))
def test_invariants_hold_after_random_requests(group, clock, model_transport, seed):
    model_transport.is_failing = True
    clock.set_time("2027-12-20T12:00-06:00")
    actions = RandomActions(group, clock, Random(seed))

    for _ in range(ACTION_COUNT):
        actions.run_action()

        assert_calls_are_in_active_positions(group)
        assert_active_parties_hold_calls_of_open_swaps(group)
        assert_public_page_names_current_assignees(group)
    assert_history_replays_to_schedule(group)
    assert_listed_fair_shares_sum_to_calls(group)
