"""The solvers' terms and the Day Sheet's warnings agree on every schedule."""

from hypothesis import given, settings
from hypothesis import strategies as st

from evencall.domain.autofill.candidates import is_in_week_block, list_hard_conflicts
from evencall.domain.autofill.evaluation import Evaluation
from evencall.domain.autofill.priorities import RULES, Rule
from evencall.domain.autofill.problems import build_problem, decode_assignments
from evencall.domain.conflicts import ConflictKind
from tests.support.fill import parametrize_solver
from tests.support.fill_strategies import build_calls, generate_groups

DAY_COUNT = 8
RULE_BY_KIND = {
    ConflictKind.LIMIT_EXCEEDED: Rule.LIMITS,
    ConflictKind.SHORT_REST: Rule.DAYS_BETWEEN_CALLS,
    ConflictKind.TIME_OFF_EVE: Rule.TIME_OFF_EVE,
    ConflictKind.SPLIT_BLOCK: Rule.WHOLE_BLOCKS,
}

groups = st.integers(1, 2).flatmap(lambda count: generate_groups(DAY_COUNT, count))


def list_conflicts(calls, member_indexes):
    """Return the conflicts of the new calls, except the runs of week blocks."""
    assignments = decode_assignments(calls, member_indexes)
    snapshot = calls.inputs.snapshot.apply_updates(assignments)
    return [
        conflict
        for slot, member_id in assignments.items()
        for conflict in snapshot.list_conflicts(member_id, slot)
        if conflict.kind is not ConflictKind.CONSECUTIVE_LIMIT
        or not is_in_week_block(calls.inputs.calendar, slot)
    ]


def draw_schedule(data, group):
    """Return the calls, a schedule that leaves many slots open, and its cost by rule."""
    calls = build_calls(group, DAY_COUNT)
    evaluation = Evaluation(build_problem(calls))
    problem = evaluation.problem
    member_indexes = [
        data.draw(st.just(problem.unassigned_index) | st.sampled_from(slot.candidate_indexes))
        for slot in problem.open_slots
    ]
    evaluation.assign_all(member_indexes)
    return calls, member_indexes, dict(zip(RULES, evaluation.compute_score(), strict=True))


@settings(max_examples=150)
@given(groups, st.data())
def test_schedule_with_a_warning_has_a_cost_in_its_rule(group, data):
    calls, member_indexes, costs = draw_schedule(data, group)

    conflicts = list_conflicts(calls, member_indexes)

    assert all(costs[RULE_BY_KIND.get(item.kind, Rule.CONSTRAINT)] for item in conflicts)


@settings(max_examples=150)
@given(groups, st.data())
def test_schedule_without_a_hard_conflict_is_valid(group, data):
    calls, member_indexes, costs = draw_schedule(data, group)
    assignments = decode_assignments(calls, member_indexes)
    snapshot = calls.inputs.snapshot.apply_updates(assignments)

    conflicts = (
        snapshot.list_conflicts(member_id, slot) for slot, member_id in assignments.items()
    )

    assert not costs[Rule.CONSTRAINT] or any(map(list_hard_conflicts, conflicts))


@parametrize_solver
@settings(max_examples=25)
@given(groups)
def test_solver_causes_no_hard_conflict(solve, group):
    calls = build_calls(group, DAY_COUNT)

    member_indexes = solve(build_problem(calls))

    assert list_hard_conflicts(list_conflicts(calls, member_indexes)) == []
