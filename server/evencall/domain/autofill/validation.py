"""Checks and scores a proposal, whichever solver made it."""

from collections import Counter
from collections.abc import Iterator

from evencall.domain.autofill.contract import SolveRequest, SolveResponse, collect_new_assignments
from evencall.domain.autofill.problem import Problem, group_slots_by_member
from evencall.domain.autofill.terms import CONSTRAINTS, Score
from evencall.domain.slots import Assignments, Slot


def list_violations(request: SolveRequest, response: SolveResponse) -> list[str]:
    """Return why `response` is not a valid answer to `request`; empty if it is valid."""
    problem = Problem(request)
    new_assignments = collect_new_assignments(request, response)
    # Each check relies on the ones before it.
    return (
        list(_find_row_violations(request, response))
        or list(_find_candidate_violations(problem, new_assignments))
        or list(find_constraint_violations(problem, new_assignments))
    )


def score_proposal(request: SolveRequest, response: SolveResponse) -> Score:
    """Return the score of a `response` that has no violations. Lower is better."""
    return Problem(request).compute_score(collect_new_assignments(request, response))


def _format_slot(slot: Slot) -> str:
    return f"positionId={slot.position_id} date={slot.date}"


def _find_row_violations(request: SolveRequest, response: SolveResponse) -> Iterator[str]:
    rows = [(Slot(row.position_id, row.date), row.member_id) for row in response.assignments]
    row_counts = Counter(slot for slot, _ in rows)
    expected_counts = Counter(request.list_slots())
    for slot in expected_counts | row_counts:
        if (row_count := row_counts[slot]) != expected_counts[slot]:
            yield f"{_format_slot(slot)} has {row_count} rows; expected {expected_counts[slot]}"
    fixed_assignments = request.collect_fixed_assignments()
    for slot, member_id in rows:
        if (fixed_id := fixed_assignments.get(slot, member_id)) != member_id:
            yield f"{_format_slot(slot)} has memberId={member_id}; expected fixed {fixed_id}"


def _find_candidate_violations(problem: Problem, new_assignments: Assignments) -> Iterator[str]:
    for slot, member_id in new_assignments.items():
        group = problem.single_groups.get(slot)
        if group is None:
            yield f"{_format_slot(slot)} has memberId={member_id}; expected null"
        elif member_id not in group.member_ids:
            yield f"{_format_slot(slot)} has memberId={member_id}; expected an available candidate"


def find_constraint_violations(problem: Problem, new_assignments: Assignments) -> Iterator[str]:
    calls_by_member = problem.encode_assignments(new_assignments)
    for member_id, slots in group_slots_by_member(new_assignments).items():
        calls, fixed_calls = calls_by_member[member_id], problem.members[member_id].fixed_calls
        constraints = (
            term for term in problem.iterate_terms(member_id) if term.rule in CONSTRAINTS
        )
        for term in constraints:
            if term.compute_cost(calls) > term.compute_cost(fixed_calls):
                slot = next(slot for slot in slots if problem.single_groups[slot].mask & term.mask)
                yield f"{_format_slot(slot)} with memberId={member_id} violates {term.rule.name}"
