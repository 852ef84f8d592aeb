"""Minimizes one objective over a Program. This is the only module that calls HiGHS."""

from time import monotonic

import highspy
import numpy as np
from numpy.typing import NDArray

from evencall.model_service.program import TOLERANCE, Expression, Indices, Program, Vector

Options = dict[str, bool | int | float | str]

LP_OPTIONS: Options = {"output_flag": False, "threads": 1, "presolve": "off"}
# At these sizes, restarts, sub-MIP heuristics and strong branching cost more than they save.
MIP_OPTIONS: Options = {
    "presolve": "on",
    "mip_rel_gap": 0.0,
    "mip_allow_restart": False,
    "mip_detect_symmetry": False,
    "mip_heuristic_run_feasibility_jump": False,
    "mip_heuristic_run_rens": False,
    "mip_heuristic_run_rins": False,
    "mip_heuristic_run_root_reduced_cost": False,
    "mip_pscost_minreliable": 0,
}


class Stage:
    """Call solve_relaxation first and restrict_program last. `deadline` is a monotonic time."""

    def __init__(self, program: Program, objective: Expression, deadline: float) -> None:
        program.update_arrays()
        self._program = program
        self._objective = objective
        self._deadline = deadline
        # The Program's index of each column and row in HiGHS.
        self._columns = np.flatnonzero(program.upper_bounds)
        self._rows: Indices = np.zeros(0, np.intp)
        self._highs = highspy.Highs()  # type: ignore[no-untyped-call]
        self._set_options(LP_OPTIONS)
        self._load_columns()
        self._load_rows(np.flatnonzero(~program.is_lazy))

    def solve_relaxation(self) -> float:
        """Return the optimum of the LP relaxation, which is a lower bound of the objective."""
        if not self._run_simplex():
            raise RuntimeError(f"LP status={self._highs.getModelStatus().name}; expected kOptimal")
        self._relaxation = self._highs.getSolution()
        self._bound = self._highs.getObjectiveValue()
        return self._bound

    def list_fractional_columns(self, columns: Indices) -> Indices:
        values = self.values[columns]
        fractional_columns: Indices = columns[np.abs(values - values.round()) > TOLERANCE]
        return fractional_columns

    def run_dive(self, binary_columns: Indices, max_cost: int) -> bool:
        """Round `binary_columns` one at a time. Return whether that kept within `max_cost`."""
        while len(fractional_columns := self.list_fractional_columns(binary_columns)):
            column = fractional_columns[self.values[fractional_columns].argmax()]
            if not any(self._fix_column(column, value, max_cost) for value in (1, 0)):
                return False
        return True

    def run_branch_and_bound(
        self, binary_columns: Indices, start: Vector, time_share: float
    ) -> bool:
        """Improve on `start` for `time_share` of the remaining time. Return whether optimal."""
        self._highs.clearModel()
        self._load_columns()
        self._add_rows(np.arange(len(self._program.row_limits)))
        indices = self._get_indices(self._columns)
        self._highs.changeColsIntegrality(len(indices), indices, np.ones(len(indices), np.uint8))
        self._highs.setSolution(
            len(binary_columns), self._get_indices(binary_columns), start[binary_columns]
        )
        self._set_options(MIP_OPTIONS | {"time_limit": time_share * self._get_remaining_seconds()})
        self._highs.run()
        self.values = self._read_values() if self._highs.getSolution().value_valid else start
        return self._is_optimal()

    def restrict_program(self, cost: int) -> None:
        """Restrict the Program to the solutions whose objective is at most `cost`.

        Moving an integer column or row off its bound costs at least its dual value, so those whose
        dual value exceeds the gap are fixed. Without a gap, that alone fixes the objective.
        """
        program, relaxation = self._program, self._relaxation
        gap = cost - self._bound
        is_fixed = np.abs(relaxation.col_dual) > gap + TOLERANCE
        columns, values = self._columns[is_fixed], np.round(relaxation.col_value)[is_fixed]
        program.lower_bounds[columns] = program.upper_bounds[columns] = values
        tight_rows = np.flatnonzero(np.abs(relaxation.row_dual) > gap + TOLERANCE)
        program.is_equality[self._rows[tight_rows]] = True
        if gap > TOLERANCE:
            program.add_row(self._objective, cost)

    def _fix_column(self, column: Indices, value: int, max_cost: int) -> bool:
        self._highs.changeColBounds(int(self._get_indices(column)), value, value)
        return self._run_simplex() and self._highs.getObjectiveValue() <= max_cost + TOLERANCE

    def _run_simplex(self) -> bool:
        """Solve the LP, loading lazy rows until none is violated. Return whether it is optimal."""
        while True:
            # For an LP, HiGHS applies the limit to the total time of all runs.
            time_limit = self._highs.getRunTime() + self._get_remaining_seconds()
            self._set_options({"time_limit": time_limit})
            self._highs.run()
            if not self._is_optimal():
                return False
            self.values = self._read_values()
            violated_rows = self._program.find_violated_rows(self.values)
            if not len(violated_rows):
                return True
            self._load_rows(violated_rows)

    def _load_columns(self) -> None:
        program, columns = self._program, self._columns
        costs = np.zeros(len(program.upper_bounds))
        costs[list(self._objective)] = list(self._objective.values())
        self._highs.addVars(
            len(columns), program.lower_bounds[columns], program.upper_bounds[columns]
        )
        self._highs.changeColsCost(len(columns), self._get_indices(columns), costs[columns])

    def _load_rows(self, rows: Indices) -> None:
        self._add_rows(rows)
        self._rows = np.append(self._rows, rows)
        self._program.is_lazy[rows] = False

    def _add_rows(self, rows: Indices) -> None:
        starts, columns, coefficients = self._program.extract_rows(rows)
        upper = self._program.row_limits[rows]
        lower = np.where(self._program.is_equality[rows], upper, -np.inf)
        indices = self._get_indices(columns)
        self._highs.addRows(
            len(rows), lower, upper, len(indices), starts.astype(np.int32), indices, coefficients
        )

    def _get_indices(self, columns: Indices) -> NDArray[np.int32]:
        return np.searchsorted(self._columns, columns).astype(np.int32)

    def _read_values(self) -> Vector:
        values = np.zeros(len(self._program.upper_bounds))
        values[self._columns] = self._highs.getSolution().col_value
        return values

    def _is_optimal(self) -> bool:
        return self._highs.getModelStatus() == highspy.HighsModelStatus.kOptimal

    def _get_remaining_seconds(self) -> float:
        return max(self._deadline - monotonic(), 0.0)

    def _set_options(self, options: Options) -> None:
        for name, value in options.items():
            self._highs.setOptionValue(name, value)
