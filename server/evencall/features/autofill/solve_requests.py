"""Builds one month's problem for the solvers. It holds ids and no names."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from hashlib import sha256

from evencall.domain.autofill.contract import (
    MAX_POSITION_COUNT,
    FixedAssignment,
    SolveHoliday,
    SolveMember,
    SolvePosition,
    SolveRequest,
)
from evencall.domain.dates import DateRange, get_month_range
from evencall.domain.rules import RULE_MARGIN_DAYS
from evencall.domain.slots import Slot
from evencall.features.autofill.candidates import build_candidates
from evencall.features.autofill.inputs import AutofillInputs
from evencall.models.position import Position


def build_solve_request(inputs: AutofillInputs, month: str) -> SolveRequest:
    dates, rules = get_month_range(month), inputs.rules
    positions = [_build_position(inputs, item, dates) for item in _select_positions(inputs, dates)]
    candidate_ids = {row.member_id for position in positions for row in position.candidates}
    omitted_calls = _group_omitted_calls(inputs, {position.id for position in positions})
    return SolveRequest(
        start_date=dates.start,
        end_date=dates.end,
        max_consecutive=rules.max_consecutive,
        weekend_block=rules.weekend_block,
        min_days_between_calls=rules.min_days_between_calls,
        holidays=[SolveHoliday.model_validate(holiday) for holiday in inputs.list_holidays(dates)],
        members=[
            _build_member(inputs, member_id, dates, omitted_calls[member_id])
            for member_id in inputs.weekday_rank_by_member
            if member_id in candidate_ids
        ],
        positions=positions,
    )


def compute_input_hash(inputs: AutofillInputs) -> str:
    """Return a digest of the problems to solve and of the assignments that Apply overwrites."""
    digest = sha256(repr(sorted(inputs.replaced_assignments.items())).encode())
    for month in inputs.draft_months:
        digest.update(build_solve_request(inputs, month).model_dump_json().encode())
    return digest.hexdigest()


def _select_positions(inputs: AutofillInputs, dates: DateRange) -> list[Position]:
    """Positions retired within `dates` can exceed the limit; the earliest retired are omitted."""
    positions = inputs.list_active_positions(dates)
    positions.sort(key=lambda position: position.end_date or date.max, reverse=True)
    return positions[:MAX_POSITION_COUNT]


def _group_omitted_calls(
    inputs: AutofillInputs, position_ids: set[str]
) -> defaultdict[str, list[date]]:
    """Return each member's call dates outside `position_ids`, which still count toward runs."""
    dates_by_member = defaultdict(list)
    for slot, member_id in inputs.snapshot.assignments.items():
        if slot.position_id not in position_ids:
            dates_by_member[member_id].append(slot.date)
    return dates_by_member


def _build_position(inputs: AutofillInputs, position: Position, dates: DateRange) -> SolvePosition:
    rule_dates = dates.add_margin(RULE_MARGIN_DAYS)
    return SolvePosition(
        id=position.id,
        candidates=build_candidates(inputs, position, dates),
        fixed_assignments=[
            FixedAssignment(date=day, member_id=member_id)
            for day in rule_dates
            if (member_id := inputs.snapshot.assignments.get(Slot(position.id, day)))
        ],
        skipped_dates=[day for day in rule_dates if not inputs.is_fillable(position, day)],
    )


def _build_member(
    inputs: AutofillInputs, member_id: str, dates: DateRange, omitted_call_dates: Iterable[date]
) -> SolveMember:
    snapshot, rule_dates = inputs.snapshot, dates.add_margin(RULE_MARGIN_DAYS)
    availability = snapshot.availability_by_member[member_id]
    # Availability is the same in every position that the member is eligible for.
    position_id = min(availability.position_ids)
    external_call_dates = {duty.date for duty in availability.external_duties}.union(
        omitted_call_dates
    )
    eve_dates = filter(availability.is_time_off_eve, dates)
    return SolveMember(
        id=member_id,
        weekday_rank=inputs.weekday_rank_by_member[member_id],
        unavailable_dates=[
            day
            for day in rule_dates
            if any(snapshot.find_availability_conflicts(member_id, Slot(position_id, day)))
        ],
        external_call_dates=[day for day in rule_dates if day in external_call_dates],
        time_off_eve_dates=list(eve_dates) if snapshot.rules.avoids_time_off_eve else [],
    )
