"""The fallback solver: a greedy construction, then moves and exchanges while the score improves."""

from collections.abc import Iterable
from itertools import combinations

from evencall.domain.autofill.contract import SolveRequest, SolveResponse, build_response
from evencall.domain.autofill.marginal_costs import MarginalCosts
from evencall.domain.autofill.masks import Mask
from evencall.domain.autofill.problem import Problem, SlotGroup, expand_solution
from evencall.domain.slots import Assignments


def solve_greedy(request: SolveRequest) -> SolveResponse:
    return build_response(request, find_greedy_assignments(Problem(request)), is_optimal=False)


def find_greedy_assignments(problem: Problem) -> Assignments:
    groups = _list_open_groups(problem, {})
    assignments = _LocalSearch(problem, {}).find_assignments(_sort_by_priority(problem, groups))
    if len(assignments) == len(problem.single_groups):
        return assignments
    # With very few members, filling out of date order leaves days between two full runs.
    return min(assignments, improve_assignments(problem, {}), key=problem.compute_score)


def improve_assignments(problem: Problem, assignments: Assignments) -> Assignments:
    """Fill the open slots of the valid `assignments` in date order, then run the local search."""
    search = _LocalSearch(problem, assignments)
    return search.find_assignments(_list_open_groups(problem, assignments))


def _list_open_groups(problem: Problem, assignments: Assignments) -> list[SlotGroup]:
    """Return open blocks and the other open slots by date, those with fewest members first."""
    groups = [group for group in problem.block_groups if assignments.keys().isdisjoint(group.slots)]
    covered_slots = {slot for group in groups for slot in group.slots}.union(assignments)
    groups += [group for slot, group in problem.single_groups.items() if slot not in covered_slots]
    return sorted(groups, key=lambda group: (group.slots[0].date, len(group.member_ids)))


def _sort_by_priority(problem: Problem, groups: list[SlotGroup]) -> list[SlotGroup]:
    """Return partly fixed blocks first, then holidays, then weekends, then the other days."""
    rules = problem.request.rules
    holiday_dates = {holiday.date for holiday in problem.request.holidays}
    fixed_slots = problem.request.collect_fixed_assignments().keys()

    def get_priority(group: SlotGroup) -> tuple[bool, ...]:
        position_id, first_date = group.slots[0]
        block_dates = rules.find_weekend_block(first_date) or ()
        return (
            any((position_id, day) in fixed_slots for day in block_dates),
            any(slot.date in holiday_dates for slot in group.slots),
            rules.is_weekend_day(first_date),
        )

    return sorted(groups, key=get_priority, reverse=True)


class _LocalSearch:
    def __init__(self, problem: Problem, initial_assignments: Assignments) -> None:
        self._problem = problem
        self._marginal_costs = MarginalCosts(problem)
        self._calls = problem.encode_assignments(initial_assignments)
        self._solution = problem.group_assignments(initial_assignments)

    def find_assignments(self, groups: list[SlotGroup]) -> Assignments:
        open_groups = self._fill_groups(groups)
        while self._apply_moves() + self._apply_exchanges():
            open_groups = self._fill_groups(open_groups)
        return expand_solution(self._solution)

    def _get_cost(self, member_id: str, group: SlotGroup, released_mask: Mask = 0) -> int | None:
        """Return the cost of `member_id` holding `group` without the calls in `released_mask`."""
        calls = self._calls[member_id] & ~(group.mask | released_mask)
        return self._marginal_costs.get_cost(member_id, calls, group)

    def _find_cheapest_member(self, group: SlotGroup, excluded_id: str | None = None) -> str | None:
        """Return the first of the members who can hold `group` at the lowest cost."""
        costs = {
            member_id: cost
            for member_id in group.member_ids
            if member_id != excluded_id and (cost := self._get_cost(member_id, group)) is not None
        }
        return min(costs, key=costs.__getitem__, default=None)

    def _assign_group(self, group: SlotGroup, member_id: str) -> None:
        if previous_id := self._solution.get(group):
            self._calls[previous_id] &= ~group.mask
        self._calls[member_id] |= group.mask
        self._solution[group] = member_id

    def _fill_groups(self, groups: Iterable[SlotGroup]) -> list[SlotGroup]:
        """Assign `groups` in order, splitting a block that nobody can take. Return the rest."""
        open_groups = []
        for group in groups:
            if member_id := self._find_cheapest_member(group) or self._release_member(group):
                self._assign_group(group, member_id)
            elif len(group.slots) > 1:
                single_groups = (self._problem.single_groups[slot] for slot in group.slots)
                open_groups += self._fill_groups(single_groups)
            else:
                open_groups.append(group)
        return open_groups

    def _release_member(self, group: SlotGroup) -> str | None:
        """Reassign a call that keeps its member from `group`, and return that member's id."""
        for held_group, member_id in self._solution.items():
            if self._get_cost(member_id, group, held_group.mask) is None:
                continue
            if substitute_id := self._find_cheapest_member(held_group, excluded_id=member_id):
                self._assign_group(held_group, substitute_id)
                return member_id
        return None

    def _apply_moves(self) -> int:
        """Move each group to a member who holds it at a lower cost. Return the move count."""
        move_count = 0
        for group, member_id in self._solution.items():
            other_id = self._find_cheapest_member(group, excluded_id=member_id)
            if other_id and self._is_cheaper(
                [self._get_cost(other_id, group)], [self._get_cost(member_id, group)]
            ):
                self._assign_group(group, other_id)
                move_count += 1
        return move_count

    def _apply_exchanges(self) -> int:
        """Exchange the members of two groups where that costs less. Return the exchange count."""
        exchange_count = 0
        for first, second in combinations(self._solution, 2):
            first_id, second_id = self._solution[first], self._solution[second]
            first_slot, second_slot = first.slots[0], second.slots[0]
            if first_id == second_id or (
                first_slot.position_id != second_slot.position_id
                and first_slot.date != second_slot.date
            ):
                continue
            if self._is_cheaper(
                [
                    self._get_cost(first_id, second, first.mask),
                    self._get_cost(second_id, first, second.mask),
                ],
                [self._get_cost(first_id, first), self._get_cost(second_id, second)],
            ):
                self._assign_group(first, second_id)
                self._assign_group(second, first_id)
                exchange_count += 1
        return exchange_count

    @staticmethod
    def _is_cheaper(new_costs: list[int | None], old_costs: list[int | None]) -> bool:
        return None not in new_costs and sum(filter(None, new_costs)) < sum(filter(None, old_costs))
