"""A wall calendar, whose cells hold `name` or `task: name`."""

from collections.abc import Iterator, Sequence

from evencall.features.imports.layouts.entries import ImportedAssignment, is_name
from evencall.features.imports.layouts.weeks import Week


def read_wall_calendar(weeks: Sequence[Week]) -> Iterator[ImportedAssignment]:
    for week in weeks:
        for row in week.rows:
            label = row.get_cell(week.label_index).rstrip(":")
            row_task = label if is_name(label) else None
            for index, cell in row.cells.items():
                if index not in week.date_by_column:
                    continue
                for line in cell.splitlines():
                    task, _, name = map(str.strip, line.rpartition(":"))
                    if is_name(name):
                        yield ImportedAssignment(week.date_by_column[index], task or row_task, name)
