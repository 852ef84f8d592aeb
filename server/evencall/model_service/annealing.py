"""Simulated annealing over the whole range, in one stage for each rule, in order of priority."""

from collections.abc import Iterator
from itertools import count
from time import monotonic

import numpy as np

from evencall.domain.autofill.contract import Problem, Solution, SolveUpdate
from evencall.domain.autofill.evaluation import (
    BoolArray,
    Evaluation,
    FloatArray,
    IntArray,
    compute_costs,
)
from evencall.domain.autofill.greedy import GreedySolver
from evencall.domain.autofill.priorities import RULES, Rule
from evencall.model_service import tables
from evencall.model_service.moves import COST_TOLERANCE, Round, run_round

# The work is counted in moves, so equal problems give equal schedules unless this limit is reached.
TIME_LIMIT_SECONDS = 22
MOVES_PER_BLOCK = 600
MIN_STAGE_MOVE_COUNT, MAX_STAGE_MOVE_COUNT = 10_000, 400_000
# A move also changes blocks that the rule ignores, so each of its own counts this many times.
RELATED_BLOCK_COUNT = 4
# One for each round, in cost units. The initial low temperatures suffice for most rules.
TEMPERATURES = (*[0.1] * 15, *np.geomspace(0.5, 0.1, 85))
# The weight of an earlier rule rises after a round that ends in violating it, and otherwise falls.
START_WEIGHT, MIN_WEIGHT, MAX_WEIGHT = 1.0, 0.2, 10_000.0
WEIGHT_INCREASE, WEIGHT_DECREASE = 1.6, 0.95
# After this many consecutive such rounds, the search restores the best schedule.
MAX_VIOLATED_ROUND_COUNT = 6
# A pass that still improves in its second half is repeated, except for low-priority rules.
MAX_PASS_COUNT, LAST_REPEATED_RULE = 3, Rule.WISHES
SPLIT_PROBABILITY = 0.3
SAMPLE_BLOCK_COUNT = 20


def solve_problem(
    problem: Problem, time_limit_seconds: float = TIME_LIMIT_SECONDS
) -> Iterator[SolveUpdate]:
    """Yield the progress before each stage, and then the solution."""
    deadline = monotonic() + time_limit_seconds
    evaluation = Evaluation(problem)
    greedy_solver = GreedySolver(evaluation)
    greedy_solver.fill_blocks()
    search = _Search(evaluation, deadline)
    rule_indexes = np.unique(evaluation.rule_indexes).tolist()
    for stage_index, rule_index in enumerate(rule_indexes):
        yield SolveUpdate(progress_percent=100 * stage_index // len(rule_indexes))
        search.run_stage(rule_index)
    greedy_solver.fill_open_slots()
    solution = Solution(member_indexes=evaluation.member_indexes, is_cut_short=search.is_cut_short)
    yield SolveUpdate(progress_percent=100, solution=solution)


class _Search:
    """Between two stages, `evaluation` holds the best schedule so far."""

    def __init__(self, evaluation: Evaluation, deadline: float) -> None:
        self.is_cut_short = False
        self._evaluation = evaluation
        self._deadline = deadline
        self._slots = tables.build_slot_tables(evaluation)
        self._window_terms = tables.build_term_tables(evaluation, tables.IS_WINDOW_RULE)
        self._other_terms = tables.build_term_tables(evaluation, ~tables.IS_WINDOW_RULE)
        self._open_slots_by_term = tables.list_open_slots_by_term(evaluation)
        self._slots_by_term = tables.build_lists(self._open_slots_by_term)
        self._has_open_slot = np.diff(self._slots_by_term.starts) > 0
        self._seeds = count()
        self._cost_units = np.ones(len(RULES))

    def run_stage(self, rule_index: int) -> None:
        """Lower the cost of one rule. The cost of an earlier one can rise only temporarily."""
        blocks = self._list_blocks(rule_index)
        if not blocks:
            return
        self._cost_units[rule_index] = self._estimate_cost_unit(rule_index, blocks)
        pass_count = MAX_PASS_COUNT if rule_index <= RULES.index(LAST_REPEATED_RULE) else 1
        for _ in range(pass_count):
            last_round_index = self._run_pass(rule_index, self._count_moves(blocks))
            if last_round_index < len(TEMPERATURES) // 2:
                break

    def _run_pass(self, rule_index: int, move_count: int) -> int:
        """Return the index of the last round that found a better schedule."""
        state = tables.build_state(self._evaluation, rule_index)
        best_member_indexes, best_costs = state.member_indexes.copy(), state.costs.copy()
        weights = np.full(rule_index + 1, START_WEIGHT)
        violated_round_counts, last_round_index = np.zeros(rule_index + 1), 0
        for round_index, temperature in enumerate(TEMPERATURES):
            if best_costs[rule_index] < COST_TOLERANCE:
                break
            if monotonic() > self._deadline:
                self.is_cut_short = True
                break
            is_violated = state.costs > best_costs + COST_TOLERANCE
            weights *= np.where(is_violated, WEIGHT_INCREASE, WEIGHT_DECREASE)
            weights = weights.clip(MIN_WEIGHT, MAX_WEIGHT)
            violated_round_counts = (violated_round_counts + 1) * is_violated
            if MAX_VIOLATED_ROUND_COUNT in violated_round_counts[:rule_index]:
                self._evaluation.assign_all(best_member_indexes.tolist())
                state = tables.build_state(self._evaluation, rule_index)
                violated_round_counts[:] = 0
            weights[rule_index], is_violated[rule_index] = 1, True
            options = Round(
                seed=next(self._seeds),
                move_count=move_count // len(TEMPERATURES),
                penalties=weights / self._cost_units[: rule_index + 1] / temperature,
                split_probability=SPLIT_PROBABILITY if _may_split_blocks(best_costs) else 0.0,
                focus_rows=self._find_rows_with_cost(state, is_violated),
                slots_by_term=self._slots_by_term,
            )
            problem_tables = (self._slots, self._window_terms, self._other_terms)
            if run_round(*problem_tables, state, options, best_member_indexes, best_costs):
                last_round_index = round_index
        self._evaluation.assign_all(best_member_indexes.tolist())
        return last_round_index

    def _list_blocks(self, rule_index: int) -> list[list[int]]:
        """Return the blocks whose member affects the rule's cost."""
        term_indexes = np.flatnonzero(self._evaluation.rule_indexes == rule_index)
        slots = {slot for index in term_indexes for slot in self._open_slots_by_term[index]}
        return [block for block in self._evaluation.problem.blocks if not slots.isdisjoint(block)]

    def _count_moves(self, blocks: list[list[int]]) -> int:
        block_count = min(RELATED_BLOCK_COUNT * len(blocks), len(self._evaluation.problem.blocks))
        return min(max(MOVES_PER_BLOCK * block_count, MIN_STAGE_MOVE_COUNT), MAX_STAGE_MOVE_COUNT)

    def _estimate_cost_unit(self, rule_index: int, blocks: list[list[int]]) -> float:
        """Return the median cost, before weights, of being one block outside a term's interval."""
        evaluation, costs = self._evaluation, []
        for block in blocks[:: len(blocks) // SAMPLE_BLOCK_COUNT + 1]:
            effect = evaluation.get_effect(tuple(block))
            is_held = effect.slot_counts >= evaluation.min_counts[effect.indicator_indexes]
            distances = np.abs(is_held @ effect.coefficients)
            block_costs = distances ** (1 + evaluation.is_squared[effect.term_indexes])
            is_of_rule = evaluation.rule_indexes[effect.term_indexes] == rule_index
            costs += block_costs[is_of_rule & (distances > 0)].tolist()
        return float(np.median(costs)) if costs else 1

    def _find_rows_with_cost(self, state: tables.State, is_rule_included: BoolArray) -> IntArray:
        """Return the pairs of a member and a term of the included rules that have a cost."""
        evaluation, term_count = self._evaluation, state.rows.shape[1]
        is_included = is_rule_included[evaluation.rule_indexes[:term_count]]
        terms = np.flatnonzero(is_included & self._has_open_slot[:term_count])
        rows = state.rows[:, terms]
        costs = compute_costs(rows, rows["total"], evaluation.is_squared[terms])
        members, columns = np.nonzero(costs > COST_TOLERANCE)
        return np.column_stack((members, terms[columns]))


def _may_split_blocks(best_costs: FloatArray) -> bool:
    """After the stage of Rule.WHOLE_BLOCKS, a split helps only where one could not be avoided."""
    index = RULES.index(Rule.WHOLE_BLOCKS)
    return len(best_costs) <= index or bool(best_costs[index] > COST_TOLERANCE)
