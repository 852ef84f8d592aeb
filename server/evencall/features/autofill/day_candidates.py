"""The members whom the Day Sheet offers for a slot or a block, best fit first."""

from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import get_position
from evencall.core.schedule.selection import SlotSelection, list_editable_slots
from evencall.domain.autofill.calls import CallSet
from evencall.domain.autofill.evaluation import Evaluation
from evencall.domain.autofill.holiday_history import HolidayHistory
from evencall.domain.autofill.inputs import FillInputs
from evencall.domain.autofill.problems import build_problem
from evencall.domain.dates import DateRange, format_month, get_month_range
from evencall.domain.slots import Slot
from evencall.domain.tallies import count_calls
from evencall.features.autofill.day_candidate_schemas import (
    CandidateHolidayResponse,
    DayCandidateResponse,
    DayCandidatesResponse,
)
from evencall.features.autofill.inputs import load_fill_inputs
from evencall.models.history import ChangeSet
from evencall.models.schedule import Assignment


def build_candidates_response(
    context: GroupContext, selection: SlotSelection
) -> DayCandidatesResponse:
    position = get_position(context, selection.position_id)
    slot, month = Slot(position.id, selection.date), get_month_range(format_month(selection.date))
    block_slots = list_editable_slots(context, [slot])
    slots = block_slots if selection.includes_block else [slot]
    dates = DateRange(slots[0].date, slots[-1].date)
    inputs = load_fill_inputs(
        context, DateRange(min(month.start, dates.start), max(month.end, dates.end))
    )
    position_ids = inputs.tally_inputs.list_position_ids(position.definition.tally_id)

    member_ids = (
        _rank_members(inputs, position_ids, slots) if inputs.calendar.find_slot(slot) else []
    )
    assignee_id = inputs.snapshot.schedule.find_holder_id(slot)
    if assignee_id and assignee_id not in member_ids:
        member_ids.append(assignee_id)
    year = next(year for year in inputs.tally_years if slot.date in year)
    tallies = count_calls(inputs.tally_inputs.list_calls(position_ids, year))
    history, holidays = (
        HolidayHistory(inputs.tally_inputs),
        inputs.calendar.group.list_holidays(dates),
    )
    candidates = [
        DayCandidateResponse(
            member_id=member_id,
            call_count=tallies[member_id].call_count,
            weekend_count=tallies[member_id].weekend_count,
            month_call_count=sum(item.slot.date in month for item in tallies[member_id].fractions),
            holidays=[
                CandidateHolidayResponse(
                    label=item.label, last_year=history.find_last_year(member_id, item)
                )
                for item in holidays
            ],
            conflicts=inputs.snapshot.list_combined_conflicts(member_id, slots),
        )
        for member_id in member_ids
    ]
    return DayCandidatesResponse(
        block_dates=[block_slot.date for block_slot in block_slots],
        latest_change=_find_latest_change(context, slot),
        candidates=sorted(candidates, key=lambda candidate: bool(candidate.conflicts)),
    )


def _rank_members(inputs: FillInputs, position_ids: list[str], slots: Sequence[Slot]) -> list[str]:
    """Order the position's members by how much auto-fill's score rises if they take `slots`.

    The targets are those of a run that fills the tally's other open slots of the month too.
    """
    inputs = inputs.apply_updates(dict.fromkeys(slots))
    open_slots = [
        definition
        for definition in inputs.calendar.list_slots(inputs.dates)
        if definition.slot.position_id in position_ids
        and definition.slot not in inputs.snapshot.assignments
    ]
    calls = CallSet(replace(inputs, open_slots=open_slots))
    position_slots = (Slot(slots[0].position_id, day) for day in inputs.dates)
    eligible_ids = {key for slot in position_slots for key in calls.finder.list_eligible_ids(slot)}
    member_ids = [member_id for member_id in calls.member_ids if member_id in eligible_ids]
    slot_indexes = tuple(
        index for index, call in enumerate(calls.open_calls) if call.definition.slot in slots
    )
    if not slot_indexes:
        return member_ids
    member_indexes = [calls.member_indexes[member_id] for member_id in member_ids]
    costs = Evaluation(build_problem(calls)).compute_transfer_costs(slot_indexes, member_indexes)
    return sorted(member_ids, key=dict(zip(member_ids, costs.tolist(), strict=True)).__getitem__)


def _find_latest_change(context: GroupContext, slot: Slot) -> ChangeSet | None:
    return context.session.scalar(
        select(ChangeSet)
        .join(Assignment, Assignment.change_set_id == ChangeSet.id)
        .where(Assignment.position_id == slot.position_id, Assignment.date == slot.date)
    )
