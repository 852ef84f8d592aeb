"""Checks a solution that came from the model service."""

from evencall.domain.autofill.evaluation import Evaluation
from evencall.domain.autofill.priorities import RULES


class InvalidSolutionError(Exception):
    pass


def accept_solution(evaluation: Evaluation, member_indexes: list[int]) -> None:
    """Replace the valid schedule of `evaluation`, unless the new one is invalid or scores worse."""
    problem = evaluation.problem
    if len(member_indexes) != len(problem.open_slots):
        detail = f"{len(member_indexes)} memberIndexes; expected {len(problem.open_slots)}"
        raise InvalidSolutionError(detail)
    for slot_index, (slot, index) in enumerate(
        zip(problem.open_slots, member_indexes, strict=True)
    ):
        if index != problem.unassigned_index and index not in slot.candidate_indexes:
            raise InvalidSolutionError(f"member_index={index} is no candidate of slot={slot_index}")
    old_member_indexes, old_score = evaluation.member_indexes.copy(), evaluation.compute_score()
    evaluation.assign_all(member_indexes)
    # Rule.CONSTRAINT comes first and costs 0 in a valid schedule, so this also finds a violation.
    if (score := evaluation.compute_score()) > old_score:
        evaluation.assign_all(old_member_indexes)
        rule, cost, old_cost = next(
            row for row in zip(RULES, score, old_score, strict=True) if row[1] != row[2]
        )
        raise InvalidSolutionError(f"rule={rule} has cost={cost}; expected at most {old_cost}")
