"""Translates terms to rows and linear costs. It knows the four forms of a term, and no rule.

A cut is a row that no schedule violates. It only tightens the LP relaxation.
"""

from collections.abc import Callable, Sequence
from itertools import groupby, pairwise

from evencall.domain.autofill.masks import Mask
from evencall.domain.autofill.terms import (
    CONSTRAINTS,
    DeviationTerm,
    ExcessTerm,
    PatternTerm,
    RunCountTerm,
    Term,
)
from evencall.model_service.count_indicators import CountIndicators
from evencall.model_service.program import CONSTANT_COLUMN, Expression, Program, combine_expressions


class MemberModel:
    """One member's part of the Program. `count_calls` gives their count of new calls in a mask."""

    def __init__(
        self, program: Program, fixed_calls: Mask, count_calls: Callable[[Mask], Expression]
    ) -> None:
        self._program = program
        self._fixed_calls = fixed_calls
        self._count_calls = count_calls
        self._count_indicators = CountIndicators(program, count_calls)
        # By the mask of two consecutive days: an expression that can be 1 only with calls on both.
        self._links: dict[Mask, Expression] = {}

    def add_term(self, term: Term) -> Expression:
        """Add the rows of `term`. Return its cost minus its cost for the fixed calls alone."""
        match term:
            case ExcessTerm():
                return self._add_excess(term)
            case DeviationTerm():
                return self._add_deviation(term)
            case PatternTerm():
                return self._add_pattern(term)
            case RunCountTerm():
                return self._add_run_count(term)

    def _add_excess(self, term: ExcessTerm) -> Expression:
        calls = self._count_calls(term.mask)
        limit = max(term.limit - (self._fixed_calls & term.mask).bit_count(), 0)
        # The part of a column's own calls that is above the limit needs no row.
        cost = {
            column: (size - limit) * term.weight for column, size in calls.items() if size > limit
        }
        if limit > 0 and len(calls) > 1:
            cost |= self._add_limit(term, calls | dict.fromkeys(cost, limit), limit, term.weight)
        links = [link for mask, link in self._links.items() if mask & term.mask == mask]
        if links and cost and term.limit == term.weight == 1:
            # Cut: each link in the mask is a call beyond the first.
            row = combine_expressions(links, [cost])
            self._program.add_row(row, term.compute_cost(self._fixed_calls), is_lazy=True)
        return cost

    def _add_deviation(self, term: DeviationTerm) -> Expression:
        fixed_count = (self._fixed_calls & term.mask).bit_count()
        fixed_cost = term.compute_count_cost(fixed_count)
        return {
            column: term.compute_count_cost(fixed_count + call_count) - fixed_cost
            for column, call_count in self._count_indicators.get_indicators(term.mask).items()
        }

    def _add_pattern(self, term: PatternTerm) -> Expression:
        if term.weight < 0:
            # Only a whole block has a negative cost, and a block has a column of its own.
            calls, block_size = self._count_calls(term.mask), len(term.required_masks)
            return {column: term.weight for column, size in calls.items() if size == block_size}
        conditions = list(map(self._build_call_indicator, term.required_masks))
        if not all(conditions) or term.compute_cost(self._fixed_calls):
            return {}
        if self._links and term.rule in CONSTRAINTS:
            # Cut: no run reaches both ends, so each run has at most one link per inner day.
            row = combine_expressions(self._add_links(term.required_masks), conditions[1:-1])
            self._program.add_row(row, 0, is_lazy=True)
        # The days of a block that cannot be split are one condition.
        conditions = [condition for condition, _ in groupby(conditions)]
        row = combine_expressions(conditions)
        return self._add_limit(term, row, len(conditions) - 1, term.weight)

    def _add_run_count(self, term: RunCountTerm) -> Expression:
        call_days = map(self._build_call_indicator, term.day_masks)
        run_count = combine_expressions(call_days, self._add_links(term.day_masks))
        fixed_cost = term.compute_cost(self._fixed_calls)
        return self._add_limit(term, run_count, limit=1, weight=1) | {CONSTANT_COLUMN: -fixed_cost}

    def _add_limit(self, term: Term, row: Expression, limit: int, weight: int) -> Expression:
        """Keep `row` within `limit` for a constraint. Otherwise return the cost of its excess."""
        max_excess = sum(coefficient for coefficient in row.values() if coefficient > 0) - limit
        if max_excess <= 0:
            return {}
        if term.rule in CONSTRAINTS:
            self._program.add_row(row, limit, is_lazy=True)
            return {}
        [excess_column] = self._program.add_columns(1, max_excess)
        self._program.add_row(row | {excess_column: -1}, limit, is_lazy=True)
        return {excess_column: weight}

    def _add_links(self, day_masks: Sequence[Mask]) -> list[Expression]:
        for first_mask, second_mask in pairwise(day_masks):
            if first_mask | second_mask not in self._links:
                self._links[first_mask | second_mask] = self._add_link(first_mask, second_mask)
        return [self._links[first | second] for first, second in pairwise(day_masks)]

    def _add_link(self, first_mask: Mask, second_mask: Mask) -> Expression:
        first, second = map(self._build_call_indicator, (first_mask, second_mask))
        if not first or not second:
            return {}
        if first == second:
            return first
        link = dict.fromkeys(self._program.add_columns(1), 1)
        for day in (first, second):
            self._program.add_row(combine_expressions([link], [day]), 0, is_lazy=True)
        return link

    def _build_call_indicator(self, mask: Mask) -> Expression:
        """Return an expression that is 1 with a call in `mask`, which lies within one day."""
        return {CONSTANT_COLUMN: 1} if self._fixed_calls & mask else self._count_calls(mask)
