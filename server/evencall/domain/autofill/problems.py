"""Builds the problem that both solvers, the validation and the explanations work on."""

from collections import defaultdict
from collections.abc import Iterator, Sequence

import numpy as np

from evencall.domain.autofill.calls import Call, CallSet, GroupCall, group_by, has_open_call
from evencall.domain.autofill.contract import Indicator, OpenSlot, Problem, Term
from evencall.domain.autofill.evaluation import COST_DECIMAL_COUNT, FloatArray
from evencall.domain.autofill.shares import list_tally_shares
from evencall.domain.autofill.terms import balance, blocks, holidays, limits, preferences, rest
from evencall.domain.autofill.terms.specs import Summand, TermSpec
from evencall.domain.slots import Assignments


def build_problem(calls: CallSet) -> Problem:
    builder = _ProblemBuilder(calls)
    for spec in _generate_terms(calls):
        builder.add_term(spec)
    return builder.create_problem()


def decode_assignments(calls: CallSet, member_indexes: Sequence[int]) -> Assignments:
    return {
        call.definition.slot: calls.member_ids[index]
        for call, index in zip(calls.open_calls, member_indexes, strict=True)
        if index < len(calls.member_ids)
    }


def _generate_terms(calls: CallSet) -> Iterator[TermSpec]:
    yield from rest.generate_overlap_terms(calls)
    yield from rest.generate_consecutive_limit_terms(calls)
    yield from blocks.generate_coverage_terms(calls)
    yield from blocks.generate_whole_block_terms(calls)
    yield from blocks.generate_adjoining_block_terms(calls)
    yield from blocks.generate_block_continuation_terms(calls)
    yield from limits.generate_limit_terms(calls)
    yield from rest.generate_days_between_terms(calls)
    tallies = list_tally_shares(calls)
    for tally in tallies:
        if has_open_call(tally.calls):
            yield from balance.generate_balance_terms(calls, tally)
    yield from holidays.generate_holiday_terms(calls, tallies)
    yield from rest.generate_consecutive_weekend_terms(calls)
    yield from preferences.generate_wish_terms(calls)
    yield from preferences.generate_time_off_eve_terms(calls)
    yield from preferences.generate_weekday_rank_terms(calls)
    yield from rest.generate_spacing_terms(calls)


class _ProblemBuilder:
    def __init__(self, calls: CallSet) -> None:
        self._calls = calls
        self._slot_indexes: dict[Call, int] = {c: i for i, c in enumerate(calls.open_calls)}
        self._indicator_indexes: dict[tuple[tuple[Call, ...], int], int] = {}
        self._terms: list[Term] = []

    def add_term(self, spec: TermSpec) -> None:
        """Subtract the fixed calls' totals from the bounds. Omit a term whose cost is constant."""
        summands: list[Summand] = []
        fixed_totals = np.zeros(len(self._calls.member_ids) + 1)
        for summand in spec.summands:
            if has_open_call(summand.calls):
                summands.append(summand)
                continue
            for member_id, held in group_by(summand.calls, lambda call: call.member_id).items():
                if len(held) >= summand.min_count and member_id in self._calls.member_indexes:
                    fixed_totals[self._calls.member_indexes[member_id]] += summand.coefficient
        offsets = (
            fixed_totals[:-1] if spec.member_index is None else fixed_totals[spec.member_index]
        )
        upper = None if spec.upper is None else spec.upper - offsets
        max_total = sum(max(summand.coefficient, 0) for summand in summands)
        is_always_met = spec.lower is None and upper is not None and np.all(max_total <= upper)
        if not summands or is_always_met or not np.any(spec.weight):
            return
        coefficients: dict[int, float] = defaultdict(float)
        for summand in summands:
            coefficients[self._get_indicator_index(summand)] += summand.coefficient
        term = Term(
            rule=spec.rule,
            indicator_indexes=list(coefficients),
            coefficients=list(coefficients.values()),
            member_indexes=None if spec.member_index is None else [spec.member_index],
            lower=None if spec.lower is None else _compress_values(spec.lower - offsets),
            upper=None if upper is None else _compress_values(upper),
            weight=_compress_values(spec.weight),
            is_squared=spec.is_squared,
        )
        self._terms.append(term)

    def create_problem(self) -> Problem:
        calls, member_indexes = self._calls, self._calls.member_indexes
        open_slots = [
            OpenSlot(candidate_indexes=[member_indexes[key] for key in call.candidate_ids])
            for call in calls.open_calls
        ]
        open_blocks = group_by(calls.open_calls, lambda call: call.block_key).values()
        indicators = [
            Indicator(slot_indexes=[self._slot_indexes[call] for call in items], min_count=count)
            for items, count in self._indicator_indexes
        ]
        return Problem(
            member_count=len(calls.member_ids),
            open_slots=open_slots,
            fixed_member_indexes=[
                member_indexes[c.member_id] for c in self._slot_indexes if c.member_id
            ],
            blocks=[
                [self._slot_indexes[call] for call in block]
                for block in sorted(open_blocks, key=_get_fill_priority, reverse=True)
            ],
            indicators=indicators,
            terms=self._terms,
        )

    def _get_indicator_index(self, summand: Summand) -> int:
        """The calls of removed members are left out."""
        members = self._calls.member_indexes
        items = tuple(c for c in summand.calls if c.member_id is None or c.member_id in members)
        for call in items:
            self._slot_indexes.setdefault(call, len(self._slot_indexes))
        key = (items, summand.min_count)
        return self._indicator_indexes.setdefault(key, len(self._indicator_indexes))


def _compress_values(values: float | FloatArray) -> float | list[float]:
    """Return one number if every member has the same."""
    numbers: list[float] = np.round(np.atleast_1d(values), COST_DECIMAL_COUNT).tolist()
    return numbers[0] if len(set(numbers)) == 1 else numbers


def _get_fill_priority(block: list[GroupCall]) -> tuple[bool, bool, bool]:
    """The greedy solver fills blocks, holidays and weekends before the other days."""
    return (
        block[0].definition.block_period is not None,
        any(call.definition.is_holiday for call in block),
        any(call.definition.is_weekend for call in block),
    )
