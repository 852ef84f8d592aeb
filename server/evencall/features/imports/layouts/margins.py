"""Finds the columns beside a calendar's days that name each row's task or person."""

import re
from collections.abc import Sequence

from evencall.features.imports.layouts.cells import has_more_task_words
from evencall.features.imports.layouts.weeks import Week
from evencall.features.imports.options import ColumnRole, Layout
from evencall.features.imports.reading import CellUse, SheetReading
from evencall.features.imports.sheets import Row, normalize_heading

PERSON_HEADING_PATTERN = re.compile(
    r"(staff|name|physician|provider|doctor|attending|clinician|resident|person|member|last"
    r"|surname)s?( name)?"
)
FIRST_NAME_HEADING_PATTERN = re.compile(r"(first|given)( name)?")
NO_COLUMN = -1


class Margins:
    def __init__(self, reading: SheetReading, rows: Sequence[Row], weeks: Sequence[Week]) -> None:
        self._reading, self._corrected_roles = reading, reading.get_corrected_roles()
        self._heading_rows = [row for row in rows if row.number <= weeks[0].date_row.number + 1]
        self._body_rows = [row for week in weeks for row in week.rows]
        self._day_indexes = {index for week in weeks for index in week.date_by_column}
        indexes = sorted({index for row in rows for index in row.cells})
        first_day_index, last_day_index = min(self._day_indexes), max(self._day_indexes)
        self._left_indexes = [index for index in indexes if index < first_day_index]
        self._right_indexes = [index for index in indexes if index > last_day_index]
        self.first_name_index = self._find_first_name_column()
        self.label_index = self._find_label_column()

    def names_people(self, index: int) -> bool:
        """Return whether the column's cells are people, and the days' cells their tasks."""
        labels = self._collect_texts(index)
        member_count = sum(map(self._reading.known_names.is_member, labels))
        return bool(labels) and (
            2 * member_count > len(labels)
            or self._has_person_heading(index)
            or self._has_tasks_in_days(index)
        )

    def record_roles(self) -> None:
        reading = self._reading
        reading.roles |= dict.fromkeys(self._left_indexes + self._right_indexes, ColumnRole.IGNORE)
        roles = {self.label_index: ColumnRole.TASK}
        if reading.layout is Layout.STAFF_ROWS:
            roles = {
                self.first_name_index: ColumnRole.FIRST_NAME,
                self.label_index: ColumnRole.NAME,
            }
        for index in roles.keys() - {NO_COLUMN}:
            reading.roles[index] = roles[index]
            for pattern in (PERSON_HEADING_PATTERN, FIRST_NAME_HEADING_PATTERN):
                for row in self._find_headings(index, pattern):
                    reading.mark_cells(row, [index], CellUse.HEADING)

    def _find_first_name_column(self) -> int:
        def is_first_name(index: int) -> bool:
            if index in self._corrected_roles:
                return self._corrected_roles[index] is ColumnRole.FIRST_NAME
            has_last_name = any(map(self._has_person_heading, (index - 1, index + 1)))
            return has_last_name and bool(self._find_headings(index, FIRST_NAME_HEADING_PATTERN))

        return next(filter(is_first_name, self._left_indexes + self._right_indexes), NO_COLUMN)

    def _find_label_column(self) -> int:
        """On the right, a column is more often a list of phone numbers or notes than labels."""
        is_declared_grid = self._reading.correction.layout is Layout.STAFF_ROWS
        right_indexes = [
            index
            for index in reversed(self._right_indexes)
            if is_declared_grid
            or index in self._corrected_roles
            or (self._has_person_heading(index) and self._has_tasks_in_days(index))
        ]
        # Of equal candidates the first is chosen: the one nearest to the days, on the left.
        candidates = [
            index
            for index in reversed(right_indexes + self._left_indexes)
            if index != self.first_name_index
            and self._corrected_roles.get(index) is not ColumnRole.IGNORE
            and self._collect_texts(index)
        ]
        return max(
            candidates,
            key=lambda index: (index in self._corrected_roles, self._has_person_heading(index)),
            default=NO_COLUMN,
        )

    def _collect_texts(self, *indexes: int) -> set[str]:
        return {row.get_cell(index) for row in self._body_rows for index in indexes} - {""}

    def _has_tasks_in_days(self, index: int) -> bool:
        day_texts = self._collect_texts(*self._day_indexes)
        return has_more_task_words(day_texts, self._collect_texts(index))

    def _has_person_heading(self, index: int) -> bool:
        return bool(self._find_headings(index, PERSON_HEADING_PATTERN))

    def _find_headings(self, index: int, pattern: re.Pattern[str]) -> list[Row]:
        rows = self._heading_rows
        return [row for row in rows if pattern.fullmatch(normalize_heading(row.get_cell(index)))]
