"""Computes which wishes a proposal grants, and the refusal reason of the others."""

from datetime import date

from evencall.domain.autofill.calls import GroupCall, group_by
from evencall.domain.autofill.priorities import RULES, Rule
from evencall.domain.availability import TimeOffType
from evencall.domain.slots import Slot
from evencall.domain.wishes import RefusalReason, Wish, generate_wishes
from evencall.features.autofill.position_schemas import DayOrigin
from evencall.features.autofill.results import RunResult
from evencall.features.autofill.wish_outcomes import build_wish_outcome
from evencall.features.autofill.wish_schemas import WishOutcome

REASON_BY_RULE = {
    Rule.CONSTRAINT: RefusalReason.REST_RULES,
    Rule.COVERAGE: RefusalReason.NOBODY_ELSE,
    Rule.WHOLE_BLOCKS: RefusalReason.BLOCKS,
    Rule.ADJOINING_BLOCKS: RefusalReason.BLOCKS,
    Rule.BLOCK_CONTINUATION: RefusalReason.BLOCKS,
    Rule.LIMITS: RefusalReason.LIMIT,
    Rule.DAYS_BETWEEN_CALLS: RefusalReason.REST_RULES,
    Rule.MONTH_CEILING: RefusalReason.EVEN_TOTALS,
    Rule.MONTH_BALANCE: RefusalReason.EVEN_TOTALS,
    Rule.HOLIDAY_CAP: RefusalReason.HOLIDAYS,
    Rule.HOLIDAY_PAIRS: RefusalReason.HOLIDAYS,
    Rule.HOLIDAY_ROTATION: RefusalReason.HOLIDAYS,
    Rule.HOLIDAY_BALANCE: RefusalReason.HOLIDAYS,
    Rule.WEEKEND_BALANCE: RefusalReason.WEEKENDS,
    Rule.YEAR_BALANCE: RefusalReason.EVEN_TOTALS,
    Rule.CONSECUTIVE_WEEKENDS: RefusalReason.WEEKENDS,
    Rule.WISHES: RefusalReason.OTHER_WISHES,
}


class WishExplainer:
    def __init__(self, result: RunResult) -> None:
        self._result = result
        calls = result.calls.open_calls
        self._indexes = {call.definition.slot: index for index, call in enumerate(calls)}
        self._blocks = group_by(calls, lambda call: call.block_key)

    def list_outcomes(self) -> list[WishOutcome]:
        """Return the wishes of the run's months, except those for days that it skips."""
        result, outcomes = self._result, []
        for member_id in result.calls.member_ids:
            for wish in generate_wishes(result.snapshot, member_id, result.final.dates):
                if any(result.get_origin(slot) is not DayOrigin.SKIPPED for slot in wish.slots):
                    unmet_dates = wish.list_unmet_dates(result.snapshot.schedule)
                    reason = self._find_reason(wish, unmet_dates[0]) if unmet_dates else None
                    outcomes.append(build_wish_outcome(wish, unmet_dates, reason))
        return outcomes

    def _find_reason(self, wish: Wish, day: date) -> RefusalReason:
        result = self._result
        slots = [slot for slot in wish.slots if slot.date == day]
        if not wish.is_for_call:
            slots = [slot for slot in slots if result.assignments.get(slot) == wish.member_id]
        slots = [slot for slot in slots if slot in result.proposed_slots]
        if not slots:
            return RefusalReason.ALREADY_SET
        calls = [result.calls.open_calls[self._indexes[s]] for s in slots if s in self._indexes]
        calls = [call for call in calls if wish.member_id in call.candidate_ids]
        if not calls:
            return RefusalReason.UNAVAILABLE
        if wish.is_for_call and all(
            self._has_holder_wished(call.definition.slot) for call in calls
        ):
            return RefusalReason.COLLEAGUE_WISH
        changes = [self._compute_change(wish, call) for call in calls]
        costs = min(filter(None, changes), default=None)
        if costs is None:
            return RefusalReason.BLOCKS
        for rule, cost in zip(RULES, costs, strict=True):
            if cost:
                return (
                    REASON_BY_RULE[rule]
                    if cost > 0 and rule in REASON_BY_RULE
                    else RefusalReason.NOT_FOUND
                )
        return RefusalReason.NOT_FOUND

    def _has_holder_wished(self, slot: Slot) -> bool:
        holder_id = self._result.assignments.get(slot)
        wishes = self._result.snapshot.availability_by_member[holder_id].wishes if holder_id else []
        return any(
            wish.type is TimeOffType.PREFER_ON and wish.includes_slot(slot) for wish in wishes
        )

    def _compute_change(self, wish: Wish, call: GroupCall) -> list[float] | None:
        """Return the change in each rule's cost if the call's block moves to grant the wish.

        It goes to the wish's member, or else to the lowest-cost other member. None means that the
        member cannot take the whole block.
        """
        evaluation, calls = self._result.evaluation, self._result.calls
        holder_id = self._result.assignments.get(call.definition.slot)
        block = [
            other
            for other in self._blocks[call.block_key]
            if self._result.assignments.get(other.definition.slot) == holder_id
        ]
        member_ids = [
            member_id
            for member_id in call.candidate_ids
            if (member_id == wish.member_id) == wish.is_for_call
            and all(member_id in other.candidate_ids for other in block)
        ]
        receivers = [calls.member_indexes[member_id] for member_id in member_ids]
        if not wish.is_for_call:
            receivers.append(evaluation.problem.unassigned_index)
        slots = tuple(self._indexes[other.definition.slot] for other in block)
        return min(evaluation.compute_transfer_costs(slots, receivers).tolist(), default=None)
