"""Copies part of a Program into HiGHS. This is the only module that imports highspy."""

import highspy
import numpy as np
from numpy.typing import NDArray

from evencall.model_service.program import Indices, Program, Vector

Options = dict[str, bool | int | float | str]

COMMON_OPTIONS: Options = {"output_flag": False, "threads": 1}
LP_OPTIONS: Options = {
    "presolve": "off",
    # LpRelaxation perturbs the costs itself, and by the same amounts in every solve.
    "dual_simplex_cost_perturbation_multiplier": 0.0,
}
MIP_OPTIONS: Options = {
    "mip_rel_gap": 0.0,
    # The search starts from a good schedule and a tight bound, so these cost more than they save.
    "mip_allow_cut_separation_at_nodes": False,
    "mip_allow_restart": False,
    "mip_detect_symmetry": False,
    "mip_heuristic_run_feasibility_jump": False,
    "mip_heuristic_run_rens": False,
    "mip_heuristic_run_rins": False,
    "mip_heuristic_run_root_reduced_cost": False,
    "mip_pool_soft_limit": 1,
    "mip_pscost_minreliable": 0,
}


class HighsModel:
    """Has the columns that are not fixed at 0. Arguments and results use the Program's indices."""

    def __init__(self, program: Program, costs: Vector, rows: Indices) -> None:
        self._program = program
        self._columns = columns = np.flatnonzero(program.upper_bounds)
        self._rows: Indices = np.zeros(0, np.intp)
        # The index in HiGHS of each of the Program's columns.
        self._indices: NDArray[np.int32] = np.cumsum(program.upper_bounds > 0, dtype=np.int32) - 1
        self._highs = highs = highspy.Highs()  # type: ignore[no-untyped-call]
        self._set_options(COMMON_OPTIONS)
        highs.addVars(len(columns), program.lower_bounds[columns], program.upper_bounds[columns])
        self.set_costs(costs)
        self.add_rows(rows)

    def set_costs(self, costs: Vector) -> None:
        columns = self._columns
        self._highs.changeColsCost(len(columns), self._indices[columns], costs[columns])

    def add_rows(self, rows: Indices) -> None:
        starts, columns, coefficients = self._program.extract_rows(rows)
        upper = self._program.row_limits[rows]
        lower = np.where(self._program.is_equality[rows], upper, -np.inf)
        indices = self._indices[columns]
        self._highs.addRows(
            len(rows), lower, upper, len(indices), starts.astype(np.int32), indices, coefficients
        )
        self._rows = np.append(self._rows, rows)

    def set_bounds(self, column: int, lower: int, upper: int) -> None:
        self._highs.changeColBounds(self._indices[column], lower, upper)

    def solve_lp(self, time_limit_seconds: float) -> bool:
        """Return whether an optimum was found. Starts from the basis of the previous call."""
        # HiGHS applies the limit to the total time of all calls.
        time_limit = self._highs.getRunTime() + time_limit_seconds
        return self._run_solver(LP_OPTIONS | {"time_limit": time_limit})

    def solve_mip(self, columns: Indices, start: Vector, time_limit_seconds: float) -> bool:
        """Return whether an optimum was proven. `start` has feasible values for `columns`."""
        indices = self._indices[self._columns]
        integrality = np.full(len(indices), highspy.HighsVarType.kInteger, np.uint8)
        self._highs.changeColsIntegrality(len(indices), indices, integrality)
        self._highs.setSolution(len(columns), self._indices[columns], start[columns])
        return self._run_solver(MIP_OPTIONS | {"time_limit": time_limit_seconds})

    def has_solution(self) -> bool:
        return self._highs.getInfo().primal_solution_status == highspy.kSolutionStatusFeasible

    def get_status_name(self) -> str:
        return self._highs.getModelStatus().name

    def read_values(self) -> Vector:
        values = np.zeros(len(self._indices))
        values[self._columns] = self._highs.getSolution().col_value
        return values

    def read_duals(self) -> tuple[Vector, Vector]:
        """Return the dual values of the columns and of the rows; 0 for those not loaded."""
        solution = self._highs.getSolution()
        column_duals = np.zeros(len(self._indices))
        column_duals[self._columns] = solution.col_dual
        row_duals = np.zeros(len(self._program.row_limits))
        row_duals[self._rows] = solution.row_dual
        return column_duals, row_duals

    def _run_solver(self, options: Options) -> bool:
        self._set_options(options)
        self._highs.run()
        return self._highs.getModelStatus() == highspy.HighsModelStatus.kOptimal

    def _set_options(self, options: Options) -> None:
        for name, value in options.items():
            self._highs.setOptionValue(name, value)
