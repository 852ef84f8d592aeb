"""Divides one day's load among members who can each take some of its positions."""

from collections import Counter, defaultdict
from collections.abc import Mapping
from functools import lru_cache
from itertools import combinations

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

    def compute_ratio(position_ids: tuple[str, ...]) -> float:
        weight = sum(value for pool, value in weights.items() if not pool.isdisjoint(position_ids))
        return sum(amounts[position_id] for position_id in position_ids) / weight

    ratios = {}
    while weights:
        position_ids = sorted({position_id for pool in weights for position_id in pool})
        sizes = range(len(position_ids), 0, -1)
        subsets = (subset for size in sizes for subset in combinations(position_ids, size))
        max_ratio_ids = max(subsets, key=compute_ratio)
        ratio = compute_ratio(max_ratio_ids)
        for pool in [pool for pool in weights if not pool.isdisjoint(max_ratio_ids)]:
            ratios[pool] = ratio
            del weights[pool]
    return ratios
