"""Prices one assignment from only the terms that it touches."""

from collections.abc import Iterable
from functools import cache

from evencall.domain.autofill.masks import Mask
from evencall.domain.autofill.problem import Problem, SlotGroup
from evencall.domain.autofill.terms import CONSTRAINTS, Rule, Term

# The request limits keep any rule's cost far below 2**48, so that sums weighted this way
# compare as Scores do.
RULE_WEIGHTS = [2 ** (48 * (max(Rule) - rule)) for rule in Rule]


def _filter_terms(terms: Iterable[Term], group: SlotGroup) -> list[Term]:
    return [term for term in terms if term.mask & group.mask]


class MarginalCosts:
    def __init__(self, problem: Problem) -> None:
        self._list_shared_terms = cache(lambda group: _filter_terms(problem.shared_terms, group))
        self._members = problem.members
        self._terms: dict[tuple[str, SlotGroup], list[Term]] = {}
        self._costs: dict[tuple[str, Mask, SlotGroup], int | None] = {}

    def get_cost(self, member_id: str, calls: Mask, group: SlotGroup) -> int | None:
        """Return the weighted cost of adding `group` to `calls`; None if that is not allowed."""
        key = (member_id, calls, group)
        if key not in self._costs:
            self._costs[key] = self._compute_cost(member_id, calls, group)
        return self._costs[key]

    def _compute_cost(self, member_id: str, calls: Mask, group: SlotGroup) -> int | None:
        if member_id not in group.member_ids:
            return None
        new_calls = calls | group.mask
        cost = 0
        for term in self._list_terms(member_id, group):
            if increase := term.compute_cost(new_calls) - term.compute_cost(calls):
                if term.rule in CONSTRAINTS:
                    return None
                cost += increase * RULE_WEIGHTS[term.rule]
        return cost

    def _list_terms(self, member_id: str, group: SlotGroup) -> list[Term]:
        key = (member_id, group)
        if key not in self._terms:
            own_terms = _filter_terms(self._members[member_id].terms, group)
            self._terms[key] = self._list_shared_terms(group) + own_terms
        return self._terms[key]
