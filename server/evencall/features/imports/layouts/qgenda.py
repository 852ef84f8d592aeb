"""QGenda's calendar export, in which each day has a name column and a task column."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date

from evencall.features.imports.layouts.entries import ImportedAssignment, list_names
from evencall.features.imports.layouts.weeks import Week


def is_qgenda_export(weeks: Sequence[Week]) -> bool:
    """Return whether most entries are a pair of different cells."""
    is_pair = [len(set(cells) - {""}) > 1 for _, cells in _list_entries(weeks)]
    return 2 * sum(is_pair) > len(is_pair)


def read_qgenda_export(weeks: Sequence[Week]) -> Iterator[ImportedAssignment]:
    for day, (name_cell, *other_cells) in _list_entries(weeks):
        task = ": ".join(dict.fromkeys(filter(None, other_cells))) or None
        for name in list_names(name_cell):
            yield ImportedAssignment(day, task, name)


def _list_entries(weeks: Sequence[Week]) -> Iterator[tuple[date, list[str]]]:
    for week in weeks:
        indexes_by_date = defaultdict(list)
        for index, day in week.date_by_column.items():
            indexes_by_date[day].append(index)
        for row in week.rows:
            for day, indexes in indexes_by_date.items():
                if any(cells := [row.get_cell(index) for index in indexes]):
                    yield day, cells
