"""Binary columns that stand for a member's count of calls, so that any cost of it is linear."""

from collections.abc import Callable

from evencall.domain.autofill.masks import Mask
from evencall.model_service.program import Expression, Program, combine_expressions


def _list_subset_sums(sizes: list[int], max_sum: int) -> list[int]:
    """Return the totals from 1 to `max_sum` that some of `sizes` add up to."""
    sum_bits = 1
    for size in sizes:
        sum_bits |= sum_bits << size
    return [total for total in range(1, max_sum + 1) if sum_bits >> total & 1]


class CountIndicators:
    def __init__(self, program: Program, count_calls: Callable[[Mask], Expression]) -> None:
        self._program = program
        self._count_calls = count_calls
        self._indicators_by_mask: dict[Mask, Expression] = {}

    def get_indicators(self, mask: Mask) -> Expression:
        """Return the count of new calls in `mask` that each column stands for. At most one is 1."""
        if mask not in self._indicators_by_mask:
            self._indicators_by_mask[mask] = self._add_indicators(mask)
        return self._indicators_by_mask[mask]

    def _add_indicators(self, mask: Mask) -> Expression:
        calls = self._count_calls(mask)
        sizes = list(calls.values())
        if len(calls) <= 1 or (max_count := self._find_max_count(mask)) < 2 * min(sizes):
            # At most one of the columns can be chosen, so they are the indicators.
            return calls
        totals = _list_subset_sums(sizes, max_count)
        indicators = dict(zip(self._program.add_columns(len(totals)), totals, strict=True))
        self._program.add_row(dict.fromkeys(indicators, 1), 1)
        self._program.add_row(combine_expressions([calls], [indicators]), 0, is_equality=True)
        if min(sizes) < max(sizes):
            self._add_remainder_cuts(calls, indicators, max(sizes))
        return indicators

    def _add_remainder_cuts(self, calls: Expression, indicators: Expression, divisor: int) -> None:
        """Keep the relaxation from counting a third of a three-day block as one call.

        The remainder of a sum is at most the sum of the remainders, after scaling by any factor.
        """
        for factor in range(1, divisor):
            row = {column: factor * total % divisor for column, total in indicators.items()}
            row |= {column: -(factor * size % divisor) for column, size in calls.items()}
            self._program.add_row(row, 0)

    def _find_max_count(self, mask: Mask) -> int:
        """Return the most new calls in `mask` that the earlier stages allow."""
        upper_bounds = self._program.upper_bounds
        for outer_mask, indicators in self._indicators_by_mask.items():
            if mask & outer_mask == mask:
                totals = (total for column, total in indicators.items() if upper_bounds[column])
                return max(totals, default=0)
        return mask.bit_count()
