"""Solves the months of a run in order. Each month sees the proposals before it."""

from collections.abc import Iterator
from dataclasses import dataclass, field

from evencall.domain.autofill.contract import Candidate, SolveMember, collect_new_assignments
from evencall.domain.autofill.relaxations import Relaxation, list_relaxations
from evencall.domain.dates import DateRange, get_month_range
from evencall.domain.slots import Assignments, Slot
from evencall.features.autofill.inputs import AutofillInputs
from evencall.features.autofill.solve_requests import build_solve_request
from evencall.features.autofill.solver import RunSolver


@dataclass(frozen=True)
class SolvedMonth:
    """A month's result. For a complete month, every collection is empty."""

    month: str
    # Includes new_assignments and those of the earlier months.
    inputs: AutofillInputs
    new_assignments: Assignments = field(default_factory=dict)
    # The candidates of any position, by member id.
    members: dict[str, SolveMember] = field(default_factory=dict)
    candidates_by_position: dict[str, list[Candidate]] = field(default_factory=dict)
    relaxations: list[Relaxation] = field(default_factory=list)

    @property
    def dates(self) -> DateRange:
        return get_month_range(self.month)

    @property
    def is_complete(self) -> bool:
        return self.month not in self.inputs.draft_months

    def is_kept(self, slot: Slot) -> bool:
        return slot in self.inputs.snapshot.assignments and slot not in self.new_assignments

    def has_available_day(self, member_id: str) -> bool:
        return not set(self.members[member_id].unavailable_dates).issuperset(self.dates)


def solve_months(inputs: AutofillInputs, solver: RunSolver) -> Iterator[SolvedMonth]:
    for month in inputs.options.list_months():
        if month not in inputs.draft_months:
            yield SolvedMonth(month, inputs)
            continue
        request = build_solve_request(inputs, month)
        response = solver.solve_month(request)
        new_assignments = collect_new_assignments(request, response)
        inputs = inputs.apply_updates(new_assignments)
        yield SolvedMonth(
            month,
            inputs,
            new_assignments,
            members={member.id: member for member in request.members},
            candidates_by_position={item.id: item.candidates for item in request.positions},
            relaxations=list_relaxations(request, response),
        )
