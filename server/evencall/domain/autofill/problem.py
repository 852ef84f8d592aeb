"""Compiles a request to the choices and terms that the scorer and both solvers work on."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from itertools import chain

from evencall.domain.autofill import blocks
from evencall.domain.autofill.contract import SolveMember, SolveRequest
from evencall.domain.autofill.fairness_terms import generate_fairness_terms
from evencall.domain.autofill.masks import Mask, MaskLayout
from evencall.domain.autofill.rest_terms import generate_rest_terms
from evencall.domain.autofill.terms import ExcessTerm, Rule, Score, Term
from evencall.domain.slots import Assignments, Slot


@dataclass(frozen=True, eq=False)
class SlotGroup:
    """Slots that a solver assigns to one member at once: one slot, or a block's open slots."""

    slots: tuple[Slot, ...]
    mask: Mask
    # The candidates who are available on every date of `slots`.
    member_ids: tuple[str, ...]


# The member id of each assigned group. The groups do not overlap.
Solution = dict[SlotGroup, str]


@dataclass
class ProblemMember:
    # Fixed assignments and external calls.
    fixed_calls: Mask
    fixed_call_dates: set[date]
    # Includes fixed_call_dates.
    unavailable_dates: set[date]
    terms: list[Term] = field(default_factory=list)


def expand_solution(solution: Solution) -> Assignments:
    return {slot: member_id for group, member_id in solution.items() for slot in group.slots}


def group_slots_by_member(assignments: Assignments) -> defaultdict[str, list[Slot]]:
    slots_by_member = defaultdict(list)
    for slot, member_id in assignments.items():
        slots_by_member[member_id].append(slot)
    return slots_by_member


class Problem:
    """A schedule's score is base_costs plus, for each member, shared_terms and their own terms."""

    def __init__(self, request: SolveRequest) -> None:
        self.request = request
        self.layout = MaskLayout(request)
        self.base_costs = [0] * len(Rule)
        self.shared_terms = list(generate_rest_terms(request, self.layout))
        fixed_slots = group_slots_by_member(request.collect_fixed_assignments())
        self.members = {
            member.id: self._build_member(member, fixed_slots[member.id])
            for member in request.members
        }
        for member_id, term in generate_fairness_terms(request, self.layout):
            self.members[member_id].terms.append(term)
        # Has an entry for each slot that is neither fixed nor skipped and that somebody can take.
        self.single_groups: dict[Slot, SlotGroup] = {}
        self.block_groups: list[SlotGroup] = []
        self._add_open_slots()
        for block in blocks.generate_blocks(request, self.single_groups.keys()):
            self._add_block(block)

    def encode_assignments(self, new_assignments: Assignments) -> dict[str, Mask]:
        """Return every member's calls, fixed and external ones included, by member id."""
        new_slots = group_slots_by_member(new_assignments)
        return {
            member_id: member.fixed_calls | self.layout.encode_calls(new_slots[member_id])
            for member_id, member in self.members.items()
        }

    def group_assignments(self, new_assignments: Assignments) -> Solution:
        """Return `new_assignments` by group, with a block's group wherever one member holds it."""
        remaining = dict(new_assignments)
        solution = {}
        for group in chain(self.block_groups, self.single_groups.values()):
            member_id = remaining.get(group.slots[0])
            if member_id and all(remaining.get(slot) == member_id for slot in group.slots):
                solution[group] = member_id
                for slot in group.slots:
                    del remaining[slot]
        return solution

    def compute_score(self, new_assignments: Assignments) -> Score:
        costs = self.base_costs.copy()
        for member_id, calls in self.encode_assignments(new_assignments).items():
            for term in self.iterate_terms(member_id):
                costs[term.rule] += term.compute_cost(calls)
        return tuple(costs)

    def iterate_terms(self, member_id: str) -> Iterable[Term]:
        return chain(self.shared_terms, self.members[member_id].terms)

    def _build_member(self, member: SolveMember, fixed_slots: list[Slot]) -> ProblemMember:
        call_dates = {slot.date for slot in fixed_slots}.union(member.external_call_dates)
        return ProblemMember(
            fixed_calls=self.layout.encode_calls(fixed_slots, member.external_call_dates),
            fixed_call_dates=call_dates,
            unavailable_dates=call_dates.union(member.unavailable_dates),
        )

    def _build_group(
        self, position_id: str, dates: list[date], candidate_ids: Iterable[str]
    ) -> SlotGroup:
        slots = tuple(Slot(position_id, day) for day in dates)
        member_ids = tuple(
            member_id
            for member_id in candidate_ids
            if self.members[member_id].unavailable_dates.isdisjoint(dates)
        )
        return SlotGroup(slots, self.layout.encode_calls(slots), member_ids)

    def _add_open_slots(self) -> None:
        for position in self.request.positions:
            candidate_ids = [candidate.member_id for candidate in position.candidates]
            closed_dates = position.collect_closed_dates()
            open_dates = [day for day in self.request.dates if day not in closed_dates]
            for day in open_dates:
                group = self._build_group(position.id, [day], candidate_ids)
                if group.member_ids:
                    self.single_groups[group.slots[0]] = group
            # Each open slot starts at a cost of 1, which a call in it cancels.
            self.base_costs[Rule.UNFILLED_DAY] += len(open_dates)
            open_mask = self.layout.select_slots(position.id, open_dates)
            self.shared_terms.append(ExcessTerm(Rule.UNFILLED_DAY, open_mask, weight=-1))

    def _add_block(self, block: blocks.Block) -> None:
        group = self.single_groups[Slot(block.position_id, block.open_dates[0])]
        if len(block.open_dates) > 1:
            group = self._build_group(block.position_id, block.open_dates, group.member_ids)
            self.block_groups.append(group)
        self.base_costs[Rule.SPLIT_BLOCK] += blocks.SPLIT_COST
        whole_block_term = blocks.build_whole_block_term(block, self.layout)
        for member_id in group.member_ids:
            if block.fixed_member_ids - {member_id}:
                continue
            member = self.members[member_id]
            member.terms.append(whole_block_term)
            if block.future_dates:
                future_split_term = blocks.build_future_split_term(
                    block,
                    self.layout,
                    self.request.rules,
                    member.fixed_call_dates,
                    member.unavailable_dates,
                )
                member.terms.append(future_split_term)
