"""The LP relaxation of one objective: a lower bound, often a schedule, and a smaller Program."""

from time import monotonic

import numpy as np

from evencall.model_service.choices import Choices
from evencall.model_service.highs_model import HighsModel
from evencall.model_service.program import TOLERANCE, Expression, Program

# Beyond this, the branch and bound of HiGHS is faster than a longer dive.
MAX_BACKTRACK_COUNT = 15
# Most costs tie, which stalls the simplex method. Each gets a seeded perturbation up to this size.
MAX_PERTURBATION = 0.01


class UnsolvedLpError(Exception):
    """HiGHS stopped without an optimum, normally at the deadline."""


def get_remaining_seconds(deadline: float) -> float:
    return max(deadline - monotonic(), 0.0)


class LpRelaxation:
    def __init__(self, program: Program, objective: Expression, deadline: float) -> None:
        """Solve the relaxation. `deadline` is a value of time.monotonic."""
        self._program = program
        self._objective = objective
        self._deadline = deadline
        self._backtrack_count = 0
        self._costs = costs = program.build_vector(objective)
        perturbations = np.random.default_rng(seed=0).uniform(0, MAX_PERTURBATION, len(costs))
        rows = program.list_binding_rows()
        self._model = HighsModel(program, costs + perturbations, rows[~program.is_lazy[rows]])
        self._solve_with_lazy_rows()
        # The bound and the duals need the exact costs. From this basis that takes few iterations.
        self._model.set_costs(costs)
        if not self._solve_with_lazy_rows():
            raise UnsolvedLpError(f"status={self._model.get_status_name()}; expected kOptimal")
        self.lower_bound = self._compute_cost()
        self._optimal_values = self.values
        self._column_duals, self._row_duals = self._model.read_duals()
        self._model.set_costs(costs + perturbations)

    def run_dive(self, choices: Choices, max_cost: int) -> bool:
        """Round `values` depth first. Return whether they became a schedule within `max_cost`."""
        column = choices.find_fractional_column(self.values)
        if column is None:
            return True
        for value in (1, 0):
            self._model.set_bounds(column, value, value)
            if (
                self._solve_with_lazy_rows()
                and self._compute_cost() <= max_cost + TOLERANCE
                and self.run_dive(choices, max_cost)
            ):
                return True
            self._backtrack_count += 1
            if self._backtrack_count > MAX_BACKTRACK_COUNT:
                break
        self._model.set_bounds(column, 0, 1)
        return False

    def restrict_program(self, max_cost: int) -> None:
        """Restrict the Program to the schedules whose objective is at most `max_cost`.

        Moving an integer column or row off its bound costs at least its dual value, so those whose
        dual value exceeds the gap stay there. Without a gap, that alone holds the objective.
        """
        program = self._program
        gap = max_cost - self.lower_bound
        columns = np.flatnonzero(np.abs(self._column_duals) > gap + TOLERANCE)
        program.fix_columns(columns, self._optimal_values[columns].round())
        program.is_equality |= np.abs(self._row_duals) > gap + TOLERANCE
        if gap > TOLERANCE:
            program.add_row(self._objective, max_cost)

    def _compute_cost(self) -> float:
        return float((self._costs * self.values).sum())

    def _solve_with_lazy_rows(self) -> bool:
        """Set `values`, loading lazy rows until none is violated. Return whether optimal."""
        while self._model.solve_lp(get_remaining_seconds(self._deadline)):
            self.values = self._model.read_values()
            violated_rows = self._program.list_violated_rows(self.values)
            if not len(violated_rows):
                return True
            self._program.is_lazy[violated_rows] = False
            self._model.add_rows(violated_rows)
        return False
