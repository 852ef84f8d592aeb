"""Assembles the solved months of a run into its proposal."""

from collections.abc import Iterator

from evencall.domain.slots import Slot
from evencall.domain.tallies import compute_tallies
from evencall.features.autofill.candidates import has_call_share
from evencall.features.autofill.inputs import AutofillInputs
from evencall.features.autofill.position_proposals import build_position_proposal
from evencall.features.autofill.proposal_schemas import (
    AutofillProposal,
    CallCounts,
    ExcludedMember,
    ExclusionReason,
    MonthProposal,
    PendingTimeOff,
    PendingWeekday,
    ProposalHoliday,
    ProposalTally,
)
from evencall.features.autofill.solved_months import SolvedMonth


def build_proposal(inputs: AutofillInputs, solved_months: list[SolvedMonth]) -> AutofillProposal:
    months = [_build_month_proposal(solved) for solved in solved_months]
    tally_keys = dict.fromkeys(
        (solved.dates.start.year, position.id)
        for solved in solved_months
        for position in inputs.list_active_positions(solved.dates)
    )
    tallies = [
        tally
        for year, position_id in tally_keys
        for tally in _generate_tallies(inputs, solved_months[-1].inputs, year, position_id)
    ]
    return AutofillProposal(months=months, tallies=tallies)


def _build_month_proposal(solved: SolvedMonth) -> MonthProposal:
    inputs, dates = solved.inputs, solved.dates
    positions = inputs.list_active_positions(dates)
    past_open_dates = {
        day
        for day in dates
        for position in positions
        if day < inputs.current_shift_date
        and position.is_active_on(day)
        and not solved.is_kept(Slot(position.id, day))
    }
    return MonthProposal(
        month=solved.month,
        is_complete=solved.is_complete,
        holidays=list(map(ProposalHoliday.model_validate, inputs.list_holidays(dates))),
        positions=[build_position_proposal(solved, position) for position in positions],
        past_open_dates=[] if solved.is_complete else sorted(past_open_dates),
        excluded_members=[
            ExcludedMember(member_id=member_id, reason=reason)
            for member_id in inputs.weekday_rank_by_member
            if not solved.is_complete and (reason := _find_exclusion_reason(solved, member_id))
        ],
        pending_time_off=list(_generate_pending_time_off(solved)),
        pending_weekdays=[
            PendingWeekday.model_validate(exclusion)
            for exclusion in inputs.pending_exclusions
            if exclusion.member_id in solved.members and exclusion.start_date <= dates.end
        ],
    )


def _find_exclusion_reason(solved: SolvedMonth, member_id: str) -> ExclusionReason | None:
    if not has_call_share(solved.inputs.snapshot.availability_by_member[member_id], solved.dates):
        return ExclusionReason.NO_CALL_SHARE
    if member_id not in solved.members:
        return ExclusionReason.NO_POSITION
    return None if solved.has_available_day(member_id) else ExclusionReason.UNAVAILABLE


def _generate_pending_time_off(solved: SolvedMonth) -> Iterator[PendingTimeOff]:
    for member_id in solved.members:
        for period in solved.inputs.snapshot.availability_by_member[member_id].time_off:
            if period.is_pending and period.dates.compute_overlap(solved.dates):
                yield PendingTimeOff(
                    member_id=member_id, start_date=period.dates.start, end_date=period.dates.end
                )


def _generate_tallies(
    initial_inputs: AutofillInputs, final_inputs: AutofillInputs, year: int, position_id: str
) -> Iterator[ProposalTally]:
    """Yield a row for each current member who has a call or a fair share after the proposal."""
    kept_tallies = compute_tallies(initial_inputs.tally_inputs, position_id, year)
    final_tallies = compute_tallies(final_inputs.tally_inputs, position_id, year)
    for member_id in initial_inputs.weekday_rank_by_member:
        kept, final = kept_tallies[member_id], final_tallies[member_id]
        if final.call_count or final.fair_share:
            yield ProposalTally(
                year=year,
                position_id=position_id,
                member_id=member_id,
                kept=CallCounts.model_validate(kept),
                proposed=CallCounts(
                    call_count=final.call_count - kept.call_count,
                    weekend_count=final.weekend_count - kept.weekend_count,
                    holiday_count=final.holiday_count - kept.holiday_count,
                ),
            )
