"""Assembles a solved run into its proposal."""

from collections import Counter
from collections.abc import Iterator

from evencall.domain.autofill.calls import group_by
from evencall.domain.call_shares import get_share_percent
from evencall.domain.conflicts import ConflictKind
from evencall.domain.dates import DateRange, compute_tally_year, get_month_range
from evencall.features.autofill.pending_requests import (
    list_blocking_requests,
    list_pending_requests,
)
from evencall.features.autofill.position_proposals import build_position_proposal
from evencall.features.autofill.proposal_schemas import (
    AutofillProposal,
    ExcludedMember,
    ExclusionReason,
    ExternalCallCount,
    MonthProposal,
    OverwrittenCounts,
    ProposalHoliday,
)
from evencall.features.autofill.proposal_tallies import build_tallies
from evencall.features.autofill.results import RunResult
from evencall.features.autofill.wish_explanations import WishExplainer
from evencall.models.history import ChangeKind

# Among the conflicts of availability, these come from another group.
EXTERNAL_CONFLICT_KINDS = (ConflictKind.EXTERNAL_CALL, ConflictKind.REST_HOURS)


def build_proposal(result: RunResult, is_cut_short: bool) -> AutofillProposal:
    inputs = result.inputs
    updates = dict.fromkeys(result.proposed_slots) | result.assignments | inputs.pins
    changed_calls = [
        inputs.stored_calls[slot]
        for slot, member_id in updates.items()
        if member_id != inputs.stored_calls[slot].member_id
    ]
    covered_slots = [slot for slot in inputs.replaced_slots if inputs.stored_calls[slot].covers]
    kinds = Counter(inputs.change_kinds.get(call.slot) for call in changed_calls if call.member_id)
    overwritten = OverwrittenCounts(
        autofill_count=kinds.pop(ChangeKind.AUTOFILL, 0),
        swap_count=kinds.pop(ChangeKind.SWAP, 0),
        import_count=kinds.pop(ChangeKind.IMPORT, 0),
        manual_count=kinds.total(),
        cover_count=sum(len(inputs.stored_calls[slot].covers) for slot in covered_slots),
    )
    filled_count = sum(map(bool, updates.values()))
    tallies, totals = build_tallies(result)
    return AutofillProposal(
        months=[_build_month(result, month) for month in inputs.options.list_months()],
        filled_count=filled_count,
        open_count=len(updates) - filled_count,
        changed_count=len({call.slot for call in changed_calls}.union(covered_slots)),
        overwritten=overwritten,
        is_cut_short=is_cut_short,
        tallies=tallies,
        totals=totals,
        wishes=WishExplainer(result).list_outcomes(),
        blocking_requests=list_blocking_requests(result),
    )


def _build_month(result: RunResult, month: str) -> MonthProposal:
    inputs, dates = result.inputs, get_month_range(month)
    is_complete = month in inputs.complete_months
    calls = [inputs.stored_calls[slot] for slot in result.list_slots(dates)]
    slots_by_position = group_by((c.definition for c in calls), lambda item: item.slot.position_id)
    past_open_dates = {
        call.slot.date
        for call in calls
        if call.definition.ends_at <= inputs.now
        and call.member_id is None
        and call.slot not in inputs.pins
        and call.is_open_after(call.definition.starts_at)
    }
    return MonthProposal(
        month=month,
        tally_year=compute_tally_year(dates.start, result.snapshot.rules.tally_start_month),
        is_complete=is_complete,
        holidays=list(map(ProposalHoliday.model_validate, result.list_holidays(dates))),
        positions=[
            build_position_proposal(result, dates, slots_by_position[position_id])
            for position_id in result.final.calendar.positions
            if position_id in slots_by_position
        ],
        past_open_dates=[] if is_complete else sorted(past_open_dates),
        fills_past_days=month in inputs.past_filled_months,
        excluded_members=[] if is_complete else list(_find_excluded_members(result, dates)),
        external_calls=list(_count_external_calls(result, dates)),
        pending_time_off=[] if is_complete else list_pending_requests(result, dates),
    )


def _find_excluded_members(result: RunResult, month: DateRange) -> Iterator[ExcludedMember]:
    slots = result.list_slots(month)
    available_ids = result.collect_available_ids(slots)
    position_ids = {slot.position_id for slot in slots}
    for member_id in result.calls.member_ids:
        if member_id in available_ids:
            continue
        availability = result.snapshot.availability_by_member[member_id]
        if not any(get_share_percent(availability.call_shares, day) for day in month):
            reason = ExclusionReason.NO_CALL_SHARE
        elif position_ids.isdisjoint(availability.position_ids):
            reason = ExclusionReason.NO_POSITION
        else:
            reason = ExclusionReason.UNAVAILABLE
        yield ExcludedMember(member_id=member_id, reason=reason)


def _count_external_calls(result: RunResult, month: DateRange) -> Iterator[ExternalCallCount]:
    slots = [slot for slot in result.list_slots(month) if slot in result.proposed_slots]
    snapshot, finder = result.snapshot, result.calls.finder
    for member_id in result.calls.member_ids:
        if not snapshot.availability_by_member[member_id].external_duties:
            continue
        blocked_dates = {
            slot.date
            for slot in slots
            if member_id in finder.list_eligible_ids(slot)
            for conflict in snapshot.find_availability_conflicts(member_id, slot)
            if conflict.kind in EXTERNAL_CONFLICT_KINDS
        }
        if blocked_dates:
            yield ExternalCallCount(member_id=member_id, day_count=len(blocked_dates))
