"""The binary columns that each give one slot group to one member."""

from collections import defaultdict

import numpy as np

from evencall.domain.autofill.masks import Mask, merge_masks
from evencall.domain.autofill.problem import Problem, SlotGroup, Solution
from evencall.domain.slots import Assignments, Slot
from evencall.model_service.program import TOLERANCE, Expression, Indices, Program, Vector


class Choices:
    def __init__(self, problem: Problem, program: Program) -> None:
        self._program = program
        self._groups = [*problem.block_groups, *problem.single_groups.values()]
        self._block_mask = merge_masks(group.mask for group in problem.block_groups)
        self._overlaps: dict[Mask, list[tuple[SlotGroup, int]]] = {}
        self._choices: dict[int, tuple[SlotGroup, str]] = {}
        self._columns_by_member: dict[str, dict[SlotGroup, int]] = defaultdict(dict)
        slot_rows: dict[Slot, Expression] = defaultdict(dict)
        for group in self._groups:
            columns = program.add_columns(len(group.member_ids))
            for column, member_id in zip(columns, group.member_ids, strict=True):
                self._choices[column] = (group, member_id)
                self._columns_by_member[member_id][group] = column
            for slot in group.slots:
                slot_rows[slot] |= dict.fromkeys(columns, 1)
        for row in slot_rows.values():
            program.add_row(row, 1)
        # The columns that no stage has fixed at 0.
        self.columns: Indices = np.fromiter(self._choices, np.intp)

    def count_calls(self, member_id: str, mask: Mask) -> Expression:
        """Return the member's count of new calls in `mask`."""
        if mask not in self._overlaps:
            self._overlaps[mask] = [
                (group, call_count)
                for group in self._groups
                if (call_count := (group.mask & mask).bit_count())
            ]
        columns = self._columns_by_member[member_id]
        return {
            columns[group]: call_count
            for group, call_count in self._overlaps[mask]
            if group in columns
        }

    def exclude_split_blocks(self) -> None:
        """Fix at 0 the columns of the single slots that are part of a block."""
        columns = [
            column
            for column, (group, _) in self._choices.items()
            if len(group.slots) == 1 and group.mask & self._block_mask
        ]
        self._program.fix_columns(columns, 0)

    def remove_zero_columns(self) -> None:
        """Forget the columns fixed at 0, which makes the rows of later rules fewer and tighter."""
        is_zero = self._program.upper_bounds[self.columns] == 0
        for column in self.columns[is_zero].tolist():
            group, member_id = self._choices[column]
            del self._columns_by_member[member_id][group]
        self.columns = self.columns[~is_zero]

    def find_fractional_column(self, values: Vector) -> int | None:
        """Return the column to round next: a block before a single slot, then the nearest to 1."""
        is_fractional = np.abs(values[self.columns] - 0.5) < 0.5 - TOLERANCE
        columns: list[int] = self.columns[is_fractional].tolist()
        return max(
            columns,
            key=lambda column: (len(self._choices[column][0].slots), values[column]),
            default=None,
        )

    def encode_solution(self, solution: Solution) -> Vector:
        columns = [column for column, choice in self._choices.items() if choice in solution.items()]
        return self._program.build_vector(dict.fromkeys(columns, 1))

    def decode_assignments(self, values: Vector) -> Assignments:
        chosen = [self._choices[column] for column in self.columns[values[self.columns] > 0.5]]
        return {slot: member_id for group, member_id in chosen for slot in group.slots}
