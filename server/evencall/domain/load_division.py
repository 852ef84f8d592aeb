"""Divides one day's load among members who can each take some of its positions."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from functools import lru_cache

import numpy as np
from numpy.typing import NDArray

PositionIds = frozenset[str]


def divide_load(
    amount_by_position: Mapping[str, float], weights: Mapping[tuple[str, str], int]
) -> dict[str, float]:
    """Return loads by member id whose ratios to the members' weights are as even as possible.

    `weights` is keyed by (position_id, member_id): the member's call share, or 0 if they do not
    take that position.
    """
    position_ids_by_member: dict[str, set[str]] = defaultdict(set)
    weight_by_member = {}
    for (position_id, member_id), weight in weights.items():
        if weight and position_id in amount_by_position:
            position_ids_by_member[member_id].add(position_id)
            weight_by_member[member_id] = weight
    # A pool is the members who take the same positions.
    pool_by_member = {key: frozenset(ids) for key, ids in position_ids_by_member.items()}
    pool_weights: Counter[PositionIds] = Counter()
    for member_id, pool in pool_by_member.items():
        pool_weights[pool] += weight_by_member[member_id]
    ratios = _compute_load_ratios(tuple(amount_by_position.items()), tuple(pool_weights.items()))
    return {key: weight_by_member[key] * ratios[pool] for key, pool in pool_by_member.items()}


@lru_cache(maxsize=1024)
def _compute_load_ratios(
    position_amounts: tuple[tuple[str, float], ...],
    pool_weights: tuple[tuple[PositionIds, int], ...],
) -> Mapping[PositionIds, float]:
    """Return each pool's load per unit of weight.

    The set of positions with the most load per unit of eligible weight occupies its pools fully,
    and they take nothing else. The same then applies to the remaining positions and pools.
    """
    amounts, weights = dict(position_amounts), dict(pool_weights)
    ratios = {}
    while weights:
        position_ids, ratio = _find_max_ratio_subset(amounts, weights)
        for pool in [pool for pool in weights if not pool.isdisjoint(position_ids)]:
            ratios[pool] = ratio
            del weights[pool]
    return ratios


def _find_max_ratio_subset(
    amounts: Mapping[str, float], weights: Mapping[PositionIds, int]
) -> tuple[list[str], float]:
    """Return the subset of positions with the most load per unit of eligible weight, and that load.

    12 positions have 4,095 subsets, so each is a bit mask and all are evaluated as one array.
    """
    position_ids = sorted(set().union(*weights))
    bits = {position_id: 1 << index for index, position_id in enumerate(position_ids)}
    # Descending, so that of subsets with equal ratios, argmax returns their union.
    subsets = np.arange(sum(bits.values()), 0, -1)

    def compute_overlaps(ids: Iterable[str]) -> NDArray[np.bool_]:
        return (subsets & sum(bits[position_id] for position_id in ids)).astype(bool)

    subset_amounts = sum(amounts[key] * compute_overlaps([key]) for key in position_ids)
    subset_weights = sum(weight * compute_overlaps(pool) for pool, weight in weights.items())
    ratios = np.divide(subset_amounts, subset_weights)
    index = ratios.argmax()
    return [key for key in position_ids if subsets[index] & bits[key]], float(ratios[index])
