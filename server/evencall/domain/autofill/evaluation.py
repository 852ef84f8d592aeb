"""Computes the costs of a schedule, and of changes to it, from the terms of a problem."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from evencall.domain.autofill.contract import Problem
from evencall.domain.autofill.priorities import RULES, Rule, Score

FloatArray = NDArray[np.float64]
IntArray = NDArray[np.int64]
BoolArray = NDArray[np.bool_]

# Enough digits to keep any real difference, and few enough to drop floating-point error.
COST_DECIMAL_COUNT = 6
# One member's state and parameters in one term.
ROW_TYPE = np.dtype([(name, np.float64) for name in ("total", "lower", "upper", "weight")])


class Effect(NamedTuple):
    """The indicators and terms that depend on some slots."""

    indicator_indexes: IntArray
    slot_counts: IntArray
    term_indexes: IntArray
    # By indicator and term.
    coefficients: FloatArray


class Evaluation:
    """A schedule with each member's term totals. It starts with every open slot unassigned."""

    def __init__(self, problem: Problem) -> None:
        self.problem = problem
        self.terms = sorted(problem.terms, key=lambda term: RULES.index(term.rule))
        self.rule_indexes = np.array([RULES.index(term.rule) for term in self.terms], np.int64)
        self.is_squared = np.array([term.is_squared for term in self.terms], np.bool_)
        self.min_counts = np.array([item.min_count for item in problem.indicators], np.int64)
        self.indicators_by_slot = self._index_indicators()
        self.coefficients_by_indicator = self._index_coefficients()
        self.rows = self._build_rows()
        # By member and indicator: how many of the indicator's slots the member holds.
        self.counts = np.zeros((len(self.rows), len(problem.indicators)), np.int64)
        self.member_indexes = [problem.unassigned_index] * len(problem.open_slots)
        self._effects: dict[tuple[int, ...], Effect] = {}
        for slot_index, member_index in enumerate(
            self.member_indexes + problem.fixed_member_indexes
        ):
            self._update_totals(slot_index, member_index, 1)
        # Fixed calls may already break a constraint. New calls may not increase the violation.
        constraints = self.rows[:, : sum(term.rule is Rule.CONSTRAINT for term in self.terms)]
        constraints["upper"] = np.maximum(constraints["upper"], constraints["total"])

    def remove_slots(self, slot_indexes: Iterable[int]) -> None:
        """Subtract the slots from every total, until add_slots adds them again."""
        for slot_index in slot_indexes:
            self._update_totals(slot_index, self.member_indexes[slot_index], -1)

    def add_slots(self, slot_indexes: Iterable[int], member_index: int) -> None:
        for slot_index in slot_indexes:
            self._update_totals(slot_index, member_index, 1)
            self.member_indexes[slot_index] = member_index

    def assign_all(self, member_indexes: Iterable[int]) -> None:
        for slot_index, member_index in enumerate(member_indexes):
            if member_index != self.member_indexes[slot_index]:
                self.remove_slots([slot_index])
                self.add_slots([slot_index], member_index)

    def compute_score(self) -> Score:
        term_costs = compute_costs(self.rows, self.rows["total"], self.is_squared).sum(axis=0)
        costs = np.bincount(self.rule_indexes, term_costs, len(RULES))
        return tuple(round_costs(costs.astype(np.float64)).tolist())

    def compute_added_costs(
        self, slot_indexes: tuple[int, ...], member_indexes: Sequence[int]
    ) -> FloatArray:
        """Return by member and rule the cost of adding slots after remove_slots."""
        effect = self.get_effect(slot_indexes)
        members = np.array(member_indexes, np.int64)[:, np.newaxis]
        counts = self.counts[members, effect.indicator_indexes]
        min_counts = self.min_counts[effect.indicator_indexes]
        is_switched = (counts < min_counts) & (counts + effect.slot_counts >= min_counts)
        rows, is_squared = (
            self.rows[members, effect.term_indexes],
            self.is_squared[effect.term_indexes],
        )
        old_costs = compute_costs(rows, rows["total"], is_squared)
        new_costs = compute_costs(
            rows, rows["total"] + is_switched @ effect.coefficients, is_squared
        )
        is_term_of_rule = self.rule_indexes[effect.term_indexes, np.newaxis] == np.arange(
            len(RULES)
        )
        return round_costs((new_costs - old_costs) @ is_term_of_rule)

    def compute_transfer_costs(
        self, slot_indexes: tuple[int, ...], member_indexes: Sequence[int]
    ) -> FloatArray:
        """Return by member and rule the change in cost if they get slots that have one holder."""
        holder_index = self.member_indexes[slot_indexes[0]]
        self.remove_slots(slot_indexes)
        costs = self.compute_added_costs(slot_indexes, [holder_index, *member_indexes])
        self.add_slots(slot_indexes, holder_index)
        return round_costs(costs[1:] - costs[0])

    def _update_totals(self, slot_index: int, member_index: int, step: int) -> None:
        counts, totals = self.counts[member_index], self.rows["total"][member_index]
        for indicator_index in self.indicators_by_slot[slot_index]:
            old_count = counts[indicator_index]
            counts[indicator_index] = old_count + step
            if max(old_count, old_count + step) == self.min_counts[indicator_index]:
                for term_index, value in self.coefficients_by_indicator[indicator_index].items():
                    totals[term_index] += step * value

    def get_effect(self, slot_indexes: tuple[int, ...]) -> Effect:
        if slot_indexes not in self._effects:
            indicators = [index for slot in slot_indexes for index in self.indicators_by_slot[slot]]
            indicator_indexes, slot_counts = np.unique(indicators, return_counts=True)
            columns = [self.coefficients_by_indicator[index] for index in indicator_indexes]
            term_indexes = sorted({index for column in columns for index in column})
            self._effects[slot_indexes] = Effect(
                indicator_indexes.astype(np.int64),
                slot_counts,
                np.array(term_indexes, np.int64),
                np.array([[column.get(index, 0) for index in term_indexes] for column in columns]),
            )
        return self._effects[slot_indexes]

    def _index_indicators(self) -> list[list[int]]:
        slot_count = len(self.problem.open_slots) + len(self.problem.fixed_member_indexes)
        indicators_by_slot: list[list[int]] = [[] for _ in range(slot_count)]
        for indicator_index, indicator in enumerate(self.problem.indicators):
            for slot_index in indicator.slot_indexes:
                indicators_by_slot[slot_index].append(indicator_index)
        return indicators_by_slot

    def _index_coefficients(self) -> list[dict[int, float]]:
        """Return each indicator's coefficients by term index, in term order."""
        columns: list[dict[int, float]] = [{} for _ in self.problem.indicators]
        for term_index, term in enumerate(self.terms):
            for index, value in zip(term.indicator_indexes, term.coefficients, strict=True):
                columns[index][term_index] = value
        return columns

    def _build_rows(self) -> NDArray[np.void]:
        rows = np.zeros((self.problem.member_count + 1, len(self.terms)), ROW_TYPE)
        lowers, uppers, weights = rows["lower"], rows["upper"], rows["weight"]
        for index, term in enumerate(self.terms):
            members = term.member_indexes or slice(self.problem.member_count)
            lowers[members, index] = -np.inf if term.lower is None else term.lower
            uppers[members, index] = np.inf if term.upper is None else term.upper
            weights[members, index] = term.weight
        return rows


def round_costs(costs: FloatArray) -> FloatArray:
    return costs.round(COST_DECIMAL_COUNT)


def compute_costs(rows: NDArray[np.void], totals: FloatArray, is_squared: BoolArray) -> FloatArray:
    distances = np.maximum(np.maximum(totals - rows["upper"], rows["lower"] - totals), 0)
    costs: FloatArray = rows["weight"] * distances * np.where(is_squared, distances, 1)
    return costs
