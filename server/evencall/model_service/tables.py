"""A problem and a schedule as flat arrays, which compiled code can read."""

from collections.abc import Collection, Sequence
from itertools import accumulate, chain
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from evencall.domain.autofill.evaluation import BoolArray, Evaluation, FloatArray, IntArray
from evencall.domain.autofill.priorities import RULES, Rule

# These rules have a term for each window of days, so a slot is in dozens of their terms.
IS_WINDOW_RULE = np.isin(RULES, [Rule.CONSTRAINT, Rule.LIMITS, Rule.DAYS_BETWEEN_CALLS])


class RaggedArray(NamedTuple):
    """List i is values[starts[i] : starts[i + 1]]."""

    starts: IntArray
    values: IntArray


class SlotTables(NamedTuple):
    # By slot and member. The last member is the unassigned index.
    is_candidate: BoolArray
    candidates: RaggedArray
    blocks: RaggedArray


class TermTables(NamedTuple):
    indicators_by_slot: RaggedArray
    min_counts: IntArray
    # Each list is in term order.
    terms_by_indicator: RaggedArray
    # One for each of terms_by_indicator.values.
    coefficients: FloatArray
    rule_indexes: IntArray
    is_squared: BoolArray


class State(NamedTuple):
    """The fields of an Evaluation. `rows` has only the terms of the rules so far."""

    member_indexes: IntArray
    # The terms of the window rules and of the others are updated separately.
    window_counts: IntArray
    other_counts: IntArray
    rows: NDArray[np.void]
    # By rule.
    costs: FloatArray


def build_lists(lists: Sequence[Collection[int]]) -> RaggedArray:
    starts = np.fromiter(accumulate(map(len, lists), initial=0), np.int64)
    return RaggedArray(starts, np.fromiter(chain.from_iterable(lists), np.int64))


def build_slot_tables(evaluation: Evaluation) -> SlotTables:
    problem = evaluation.problem
    is_candidate = np.zeros((len(problem.open_slots), problem.member_count + 1), np.bool_)
    for slot_index, slot in enumerate(problem.open_slots):
        is_candidate[slot_index, [*slot.candidate_indexes, problem.unassigned_index]] = True
    block_by_slot = {index: sorted(block) for block in problem.blocks for index in block}
    return SlotTables(
        is_candidate,
        candidates=build_lists([slot.candidate_indexes for slot in problem.open_slots]),
        blocks=build_lists([block for _, block in sorted(block_by_slot.items())]),
    )


def build_term_tables(evaluation: Evaluation, is_rule_included: BoolArray) -> TermTables:
    is_included = is_rule_included[evaluation.rule_indexes].tolist()
    columns = [
        {term: value for term, value in column.items() if is_included[term]}
        for column in evaluation.coefficients_by_indicator
    ]
    indicators_by_slot = [
        [index for index in indexes if columns[index]] for indexes in evaluation.indicators_by_slot
    ]
    return TermTables(
        indicators_by_slot=build_lists(indicators_by_slot),
        min_counts=evaluation.min_counts,
        terms_by_indicator=build_lists(columns),
        coefficients=np.array([value for item in columns for value in item.values()], np.float64),
        rule_indexes=evaluation.rule_indexes,
        is_squared=evaluation.is_squared,
    )


def list_open_slots_by_term(evaluation: Evaluation) -> list[list[int]]:
    problem = evaluation.problem
    open_slots = [
        [index for index in indicator.slot_indexes if index < len(problem.open_slots)]
        for indicator in problem.indicators
    ]
    return [
        [slot_index for index in term.indicator_indexes for slot_index in open_slots[index]]
        for term in evaluation.terms
    ]


def build_state(evaluation: Evaluation, last_rule_index: int) -> State:
    term_count = np.searchsorted(evaluation.rule_indexes, last_rule_index, side="right")
    return State(
        np.array(evaluation.member_indexes, np.int64),
        evaluation.counts.copy(),
        evaluation.counts.copy(),
        evaluation.rows[:, :term_count].copy(),
        np.array(evaluation.compute_score()[: last_rule_index + 1]),
    )
