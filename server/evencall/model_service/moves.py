"""The inner loop of the search, which Numba compiles: draw a move, then keep it or undo it."""

from math import log
from random import random, seed
from typing import NamedTuple

import numpy as np
from numba import config, njit

from evencall.domain.autofill.evaluation import FloatArray, IntArray
from evencall.model_service.compilation_cache import build_cache_directory
from evencall.model_service.tables import IS_WINDOW_RULE, RaggedArray, SlotTables, State, TermTables

config.CACHE_DIR = build_cache_directory(config.CACHE_DIR)  # type: ignore[attr-defined]

COST_TOLERANCE = 1e-6
FOCUS_PROBABILITY = 0.5
RANGE_EXCHANGE_PROBABILITY = 0.12
SINGLE_TRANSFER_PROBABILITY = 0.17
MAX_DRAW_COUNT = 60
MIN_RADIUS = 8
NOT_FOUND = -1
# The columns of a move, which has one row for each slot that it changes.
SLOT, NEW_MEMBER, OLD_MEMBER = range(3)


class Round(NamedTuple):
    seed: int
    move_count: int
    # A move that adds 1 to the costs times `penalties` is kept with a probability of 1 / e.
    penalties: FloatArray
    split_probability: float
    # The pairs of a member and a term that have a cost to remove.
    focus_rows: IntArray
    slots_by_term: RaggedArray


@njit(forceinline=True)
def _draw_index(count: int) -> int:
    return int(random() * count)


@njit(forceinline=True)
def _draw_item(lists: RaggedArray, index: int) -> int:
    start = lists.starts[index]
    return int(lists.values[start + _draw_index(lists.starts[index + 1] - start)])


@njit(forceinline=True)
def _compute_cost_change(row: np.void, old_total: float, is_squared: bool) -> float:
    old = max(old_total - row["upper"], row["lower"] - old_total, 0.0)
    new = max(row["total"] - row["upper"], row["lower"] - row["total"], 0.0)
    return float(row["weight"] * (new * new - old * old if is_squared else new - old))


@njit(forceinline=True)
def _update_totals(
    terms: TermTables, counts: IntArray, state: State, move: IntArray, is_undo: bool
) -> None:
    """Apply `move` to the totals and costs of `terms`. An undo restores the totals only."""
    indicators, term_lists = terms.indicators_by_slot, terms.terms_by_indicator
    sign = -1 if is_undo else 1
    for move_index in range(len(move)):
        slot = move[move_index, SLOT]
        for column, step in ((OLD_MEMBER, -sign), (NEW_MEMBER, sign)):
            member = move[move_index, column]
            for index in range(indicators.starts[slot], indicators.starts[slot + 1]):
                indicator = indicators.values[index]
                old_count = counts[member, indicator]
                counts[member, indicator] += step
                if max(old_count, old_count + step) != terms.min_counts[indicator]:
                    continue
                for entry in range(term_lists.starts[indicator], term_lists.starts[indicator + 1]):
                    term = term_lists.values[entry]
                    if term >= state.rows.shape[1]:
                        break
                    row = state.rows[member, term]
                    old_total = row["total"]
                    row["total"] += step * terms.coefficients[entry]
                    if not is_undo:
                        change = _compute_cost_change(row, old_total, terms.is_squared[term])
                        state.costs[terms.rule_indexes[term]] += change


@njit(forceinline=True)
def _append_block(
    slots: SlotTables,
    members: IntArray,
    move: IntArray,
    size: int,
    slot: int,
    receiver: int,
    is_split: bool,
) -> int:
    """Add to `move` the slots of `slot`'s block that have its member, and return the new size.

    A split takes `slot` alone, or with the slots before or after it, whoever holds them.
    """
    direction = _draw_index(3) - 1 if is_split else 0
    new_size = size
    for index in range(slots.blocks.starts[slot], slots.blocks.starts[slot + 1]):
        other = slots.blocks.values[index]
        is_on_side = other == slot or (other - slot) * direction > 0
        if is_on_side if is_split else members[other] == members[slot]:
            if not slots.is_candidate[other, receiver]:
                return size
            move[new_size, SLOT], move[new_size, NEW_MEMBER] = other, receiver
            new_size += 1
    return new_size


@njit(forceinline=True)
def _draw_range_exchange(
    slots: SlotTables, members: IntArray, move: IntArray, slot: int, receiver: int
) -> int:
    """Two members exchange all their blocks in a range of dates around `slot`."""
    length = 1 + int(len(members) ** random())
    start, giver, size = max(slot - _draw_index(length), 0), members[slot], 0
    for other in range(start, min(start + length, len(members))):
        is_block_start = slots.blocks.values[slots.blocks.starts[other]] == other
        if is_block_start and members[other] in (giver, receiver):
            partner = giver + receiver - members[other]
            size = _append_block(slots, members, move, size, other, partner, False)
    return size


@njit(forceinline=True)
def _draw_held_slot(members: IntArray, near_slot: int, member: int) -> int:
    """Return a slot of `member`, most often a near one."""
    radius = MIN_RADIUS + int(len(members) * random() ** 3)
    start, end = max(near_slot - radius, 0), min(near_slot + radius + 1, len(members))
    for _ in range(MAX_DRAW_COUNT):
        slot = start + _draw_index(end - start)
        if members[slot] == member:
            return slot
    return NOT_FOUND


@njit(forceinline=True)
def _draw_exchange(
    slots: SlotTables,
    members: IntArray,
    move: IntArray,
    slot: int,
    receiver: int,
    split_probability: float,
) -> int:
    """`receiver` takes the block of `slot`, and most often gives one of their own in return."""
    size = _append_block(slots, members, move, 0, slot, receiver, random() < split_probability)
    if size == 0 or random() < SINGLE_TRANSFER_PROBABILITY:
        return size
    other = _draw_held_slot(members, slot, receiver)
    if other == NOT_FOUND:
        return size
    is_split = random() < split_probability
    return _append_block(slots, members, move, size, other, members[slot], is_split)


@njit(forceinline=True)
def _draw_transfer(slots: SlotTables, state: State, options: Round) -> tuple[int, int]:
    """Return a slot and its next member: at random, or so as to lower a cost in the focus."""
    if len(options.focus_rows) == 0 or random() >= FOCUS_PROBABILITY:
        slot = _draw_index(len(state.member_indexes))
        return slot, _draw_item(slots.candidates, slot)
    focus_index = _draw_index(len(options.focus_rows))
    member, term = options.focus_rows[focus_index, 0], options.focus_rows[focus_index, 1]
    is_above = state.rows[member, term]["total"] > state.rows[member, term]["upper"]
    for _ in range(MAX_DRAW_COUNT):
        slot = _draw_item(options.slots_by_term, term)
        if state.member_indexes[slot] == member:
            return slot, _draw_item(slots.candidates, slot)
        if not is_above and slots.is_candidate[slot, member]:
            return slot, member
    return slot, _draw_item(slots.candidates, slot)


@njit(forceinline=True)
def _compute_penalty(
    penalties: FloatArray, old_costs: FloatArray, costs: FloatArray, best_costs: FloatArray
) -> float:
    """An earlier rule counts only above its best cost, so that none is traded for another."""
    penalty = penalties[-1] * (costs[-1] - old_costs[-1])
    for rule in range(len(costs) - 1):
        bound = best_costs[rule]
        penalty += penalties[rule] * (max(costs[rule], bound) - max(old_costs[rule], bound))
    return float(penalty)


@njit(forceinline=True)
def _is_lower(costs: FloatArray, other_costs: FloatArray) -> bool:
    for index in range(len(costs)):
        if abs(costs[index] - other_costs[index]) > COST_TOLERANCE:
            return bool(costs[index] < other_costs[index])
    return False


@njit(cache=True, nogil=True)
def run_round(
    slots: SlotTables,
    window_terms: TermTables,
    other_terms: TermTables,
    state: State,
    options: Round,
    best_member_indexes: IntArray,
    best_costs: FloatArray,
) -> bool:
    """Try moves on `state`. Return whether one improved on the two `best_` arrays."""
    seed(options.seed)
    is_improved = False
    members, costs, penalties = state.member_indexes, state.costs, options.penalties
    old_costs, min_costs = costs.copy(), costs.copy()
    buffer = np.empty((2 * len(members), 3), np.int64)
    for _ in range(options.move_count):
        slot, receiver = _draw_transfer(slots, state, options)
        if receiver == members[slot]:
            continue
        if random() < RANGE_EXCHANGE_PROBABILITY:
            size = _draw_range_exchange(slots, members, buffer, slot, receiver)
        else:
            size = _draw_exchange(slots, members, buffer, slot, receiver, options.split_probability)
        move, max_penalty = buffer[:size], -log(1 - random())
        old_costs[:] = costs
        for index in range(size):
            move[index, OLD_MEMBER] = members[move[index, SLOT]]
            members[move[index, SLOT]] = move[index, NEW_MEMBER]

        # Most moves are refused even if the window rules cost 0, so their many terms come second.
        _update_totals(other_terms, state.other_counts, state, move, False)
        for rule in range(len(costs)):
            min_costs[rule] = 0 if IS_WINDOW_RULE[rule] else costs[rule]
        if _compute_penalty(penalties, old_costs, min_costs, best_costs) <= max_penalty:
            _update_totals(window_terms, state.window_counts, state, move, False)
            if _compute_penalty(penalties, old_costs, costs, best_costs) <= max_penalty:
                if _is_lower(costs, best_costs):
                    is_improved = True
                    best_costs[:] = costs
                    best_member_indexes[:] = members
                continue
            _update_totals(window_terms, state.window_counts, state, move, True)
        _update_totals(other_terms, state.other_counts, state, move, True)
        costs[:] = old_costs
        for index in range(size - 1, -1, -1):
            members[move[index, SLOT]] = move[index, OLD_MEMBER]
    return is_improved
