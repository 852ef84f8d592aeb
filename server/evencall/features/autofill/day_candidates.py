"""The members whom the Day Sheet offers for a slot or a weekend block, best fit first."""

from collections.abc import Sequence

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import get_position
from evencall.core.schedule.selection import SlotSelection, list_block_slots
from evencall.domain.autofill.problem import Problem
from evencall.domain.autofill.terms import Rule, Score
from evencall.domain.dates import DateRange, format_month
from evencall.domain.slots import Slot
from evencall.domain.tallies import Tally, compute_tallies
from evencall.features.autofill.day_candidate_schemas import (
    CandidateHolidayResponse,
    DayCandidateResponse,
    DayCandidatesResponse,
)
from evencall.features.autofill.inputs import AutofillInputs, load_autofill_inputs
from evencall.features.autofill.schemas import AutofillOptions
from evencall.features.autofill.solve_requests import build_solve_request
from evencall.models.history import ChangeSet
from evencall.models.schedule import Assignment


def build_candidates_response(
    context: GroupContext, selection: SlotSelection
) -> DayCandidatesResponse:
    position = get_position(context, selection.position_id)
    slot, month = Slot(position.id, selection.date), format_month(selection.date)
    block_slots = list_block_slots(context, slot)
    slots = block_slots if selection.includes_block else [slot]
    inputs = load_autofill_inputs(context, AutofillOptions(month=month, fills_past_days=True))

    member_ids = _rank_members(inputs, month, slots) if position.is_active_on(slot.date) else []
    assignee_id = inputs.snapshot.assignments.get(slot)
    if assignee_id and assignee_id not in member_ids:
        member_ids.append(assignee_id)
    tallies = compute_tallies(inputs.tally_inputs, position.definition.tally_id, slot.date.year)
    candidates = [
        _build_candidate(inputs, month, slots, member_id, tallies[member_id])
        for member_id in member_ids
    ]
    return DayCandidatesResponse(
        block_dates=[block_slot.date for block_slot in block_slots],
        latest_change=_find_latest_change(context, slot),
        candidates=sorted(candidates, key=lambda candidate: bool(candidate.conflicts)),
    )


def _rank_members(inputs: AutofillInputs, month: str, slots: Sequence[Slot]) -> list[str]:
    """Order the position's candidates by how much auto-fill's score rises if they take `slots`."""
    request = build_solve_request(inputs.apply_updates(dict.fromkeys(slots)), month)
    problem = Problem(request)
    added_calls = problem.layout.encode_calls(slots)

    def compute_score_increase(member_id: str) -> Score:
        calls = problem.members[member_id].fixed_calls
        costs = [0] * len(Rule)
        for term in problem.iterate_terms(member_id):
            if term.mask & added_calls:
                new_cost = term.compute_cost(calls | added_calls)
                costs[term.rule] += new_cost - term.compute_cost(calls)
        return tuple(costs)

    member_ids = [
        candidate.member_id
        for position in request.positions
        if position.id == slots[0].position_id
        for candidate in position.candidates
    ]
    return sorted(member_ids, key=compute_score_increase)


def _build_candidate(
    inputs: AutofillInputs, month: str, slots: Sequence[Slot], member_id: str, tally: Tally
) -> DayCandidateResponse:
    holidays = [
        CandidateHolidayResponse(
            label=holiday.label,
            last_year=max(
                (year for year in tally.holiday_years.get(holiday.key, ()) if year < holiday.year),
                default=None,
            ),
        )
        for holiday in inputs.list_holidays(DateRange(slots[0].date, slots[-1].date))
    ]
    return DayCandidateResponse(
        member_id=member_id,
        call_count=tally.call_count,
        weekend_count=tally.weekend_count,
        month_call_count=sum(format_month(item.slot.date) == month for item in tally.fractions),
        holidays=holidays,
        conflicts=inputs.snapshot.list_combined_conflicts(member_id, slots),
    )


def _find_latest_change(context: GroupContext, slot: Slot) -> ChangeSet | None:
    return context.session.scalar(
        select(ChangeSet)
        .join(Assignment, Assignment.change_set_id == ChangeSet.id)
        .where(Assignment.position_id == slot.position_id, Assignment.date == slot.date)
    )
