"""The columns and rows of an integer program, kept as arrays between the solver's stages."""

from collections.abc import Iterable
from itertools import chain

import numpy as np
from numpy.typing import NDArray

# The integer coefficient of each column index.
Expression = dict[int, int]
Vector = NDArray[np.float64]
Indices = NDArray[np.intp]

# The column that is fixed at 1. Its coefficient is an expression's constant.
CONSTANT_COLUMN = 0
TOLERANCE = 1e-5


def combine_expressions(
    added: Iterable[Expression], subtracted: Iterable[Expression] = ()
) -> Expression:
    total: Expression = {}
    for sign, expressions in ((1, added), (-1, subtracted)):
        for expression in expressions:
            for column, coefficient in expression.items():
                total[column] = total.get(column, 0) + sign * coefficient
    return total


class Program:
    """Columns are non-negative integers. A row is `expression <= limit`, or an equality.

    Additions are buffered, and reach the arrays in update_arrays.
    """

    def __init__(self) -> None:
        self.lower_bounds: Vector = np.ones(1)
        self.upper_bounds: Vector = np.ones(1)
        self.row_limits: Vector = np.zeros(0)
        self.is_equality = np.zeros(0, bool)
        # A lazy row is left out of the LP relaxation until a solution violates it.
        self.is_lazy = np.zeros(0, bool)
        # The matrix in coordinate format, ordered by row.
        self._entry_rows: Indices = np.zeros(0, np.intp)
        self._entry_columns: Indices = np.zeros(0, np.intp)
        self._coefficients: Vector = np.zeros(0)
        self._new_upper_bounds: list[int] = []
        self._new_rows: list[tuple[Expression, int, bool, bool]] = []

    def add_columns(self, column_count: int, upper_bound: int = 1) -> range:
        start = len(self.upper_bounds) + len(self._new_upper_bounds)
        self._new_upper_bounds += [upper_bound] * column_count
        return range(start, start + column_count)

    def add_row(
        self, row: Expression, limit: int, *, is_equality: bool = False, is_lazy: bool = False
    ) -> None:
        self._new_rows.append((row, limit, is_equality, is_lazy))

    def update_arrays(self) -> None:
        """Append the buffered additions, and drop the entries of the columns fixed at 0."""
        self.lower_bounds = np.append(self.lower_bounds, np.zeros(len(self._new_upper_bounds)))
        self.upper_bounds = np.append(self.upper_bounds, self._new_upper_bounds)
        if self._new_rows:
            self._append_new_rows()
        self._new_upper_bounds, self._new_rows = [], []
        is_kept = (self.upper_bounds[self._entry_columns] > 0) & (self._coefficients != 0)
        self._entry_rows = self._entry_rows[is_kept]
        self._entry_columns = self._entry_columns[is_kept]
        self._coefficients = self._coefficients[is_kept]

    def build_vector(self, expression: Expression) -> Vector:
        vector = np.zeros(len(self.upper_bounds))
        vector[list(expression)] = list(expression.values())
        return vector

    def fix_columns(self, columns: Indices | list[int], values: Vector | int) -> None:
        self.lower_bounds[columns] = self.upper_bounds[columns] = values

    def list_binding_rows(self) -> Indices:
        """Return the rows that the column bounds do not already imply."""
        max_products = self._coefficients.clip(min=0) * self.upper_bounds[self._entry_columns]
        return np.flatnonzero(self.is_equality | self._check_limits_exceeded(max_products))

    def list_violated_rows(self, values: Vector) -> Indices:
        """Return the lazy rows that the column `values` violate."""
        products = self._coefficients * values[self._entry_columns]
        return np.flatnonzero(self.is_lazy & self._check_limits_exceeded(products))

    def extract_rows(self, rows: Indices) -> tuple[Indices, Indices, Vector]:
        """Return the starts, columns and coefficients of the ascending `rows`, in CSR format."""
        is_selected = np.zeros(len(self.row_limits), bool)
        is_selected[rows] = True
        entries = np.flatnonzero(is_selected[self._entry_rows])
        starts = np.searchsorted(self._entry_rows[entries], rows)
        return starts, self._entry_columns[entries], self._coefficients[entries]

    def _check_limits_exceeded(self, entry_products: Vector) -> NDArray[np.bool_]:
        row_sums = np.bincount(self._entry_rows, entry_products, len(self.row_limits))
        return row_sums > self.row_limits + TOLERANCE

    def _append_new_rows(self) -> None:
        rows, limits, is_equality, is_lazy = zip(*self._new_rows, strict=True)
        row_indices = np.repeat(len(self.row_limits) + np.arange(len(rows)), list(map(len, rows)))
        columns = np.fromiter(chain.from_iterable(rows), np.intp)
        coefficients = np.fromiter(chain.from_iterable(map(dict.values, rows)), float)
        self._entry_rows = np.append(self._entry_rows, row_indices)
        self._entry_columns = np.append(self._entry_columns, columns)
        self._coefficients = np.append(self._coefficients, coefficients)
        self.row_limits = np.append(self.row_limits, limits)
        self.is_equality = np.append(self.is_equality, is_equality)
        self.is_lazy = np.append(self.is_lazy, is_lazy)
