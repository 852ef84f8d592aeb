"""Decides what each column of a table holds, from its cells and its heading."""

import re
from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field

from evencall.features.imports.dates import parse_weekday, split_date
from evencall.features.imports.layouts.entries import is_open_day_marker, list_names
from evencall.features.imports.sheets import Row

# Every later column of an Evencall export is a position, whatever its name.
EXPORT_HEADINGS = ["date", "day", "holiday"]
ANNOTATION_HEADING_PATTERN = re.compile(
    r"(.* )?(notes?|comments?|remarks?|id)|(last |date )?(created|modified|updated|exported)( .*)?"
)
NON_NAME_HEADING_PATTERN = re.compile(
    r"(cell |mobile |office |home |work )?phone( number)?|pager( number)?|(.* )?e ?mail"
    r"|(start |end )?time|start|end|holidays?( name)?|week(day)?|month|year|total|status"
)
TASK_HEADING_PATTERN = re.compile(
    r"(call )?(position|task|role|shift|assignment|service|duty|type)( name| type)?"
)
FIRST_NAME_HEADING_PATTERN = re.compile(r"(.* )?(first|given) ?name")
LAST_NAME_HEADING_PATTERN = re.compile(r"(.* )?(last ?|family ?|sur)name")


@dataclass
class ColumnContents:
    """The column indexes of a table's dated rows, by what their cells hold."""

    dates: set[int] = field(default_factory=set)
    weekdays: set[int] = field(default_factory=set)
    names: set[int] = field(default_factory=set)
    # Excludes a column that holds only markers of open days.
    non_blank: set[int] = field(default_factory=set)


@dataclass(frozen=True)
class TableColumns:
    # The position name of each column of names.
    positions: dict[int, str | None]
    date_indexes: set[int]
    task_index: int | None = None
    first_name_index: int | None = None
    # In an export each cell is a display name, even one that reads `007` or `Open`.
    is_export: bool = False


def normalize_heading(text: str) -> str:
    return " ".join(re.findall(r"[^\W_]+", text.lower()))


def classify_contents(dated_rows: Sequence[Row]) -> ColumnContents:
    cells_by_column = defaultdict(list)
    for row in dated_rows:
        for index, text in row.cells.items():
            cells_by_column[index].append(text)
    contents = ColumnContents()
    for index, cells in cells_by_column.items():
        # Each value counts once, so that a frequent surname such as Sun makes no weekday column.
        values = set(cells)
        if not all(map(is_open_day_marker, values)):
            contents.non_blank.add(index)
        if _is_majority(values, _is_whole_date):
            contents.dates.add(index)
        elif _is_majority(values, lambda text: parse_weekday(text) is not None):
            contents.weekdays.add(index)
        elif any(map(list_names, values)):
            contents.names.add(index)
    return contents


def classify_columns(header: Row | None, contents: ColumnContents) -> TableColumns:
    labels = (
        {index: " ".join(text.split()) for index, text in header.cells.items()} if header else {}
    )
    headings = {index: normalize_heading(text) for index, text in labels.items()}
    if list(headings.values())[: len(EXPORT_HEADINGS)] == EXPORT_HEADINGS:
        return _classify_export_columns(labels)

    def find_indexes(pattern: re.Pattern[str]) -> set[int]:
        return {index for index, heading in headings.items() if pattern.fullmatch(heading)}

    ignored_indexes = find_indexes(ANNOTATION_HEADING_PATTERN) | find_indexes(
        NON_NAME_HEADING_PATTERN
    )
    name_indexes = contents.names - ignored_indexes
    task_index = first_name_index = None
    task_indexes = find_indexes(TASK_HEADING_PATTERN)
    if name_indexes - task_indexes:
        task_index = min(task_indexes, default=None)
        name_indexes -= task_indexes
    if name_indexes & find_indexes(LAST_NAME_HEADING_PATTERN):
        first_name_index = min(find_indexes(FIRST_NAME_HEADING_PATTERN), default=None)
        name_indexes = {min(find_indexes(LAST_NAME_HEADING_PATTERN))}

    positions: dict[int, str | None] = {
        index: labels.get(index, f"Column {index + 1}") for index in name_indexes
    }
    # A position whose column is blank still distinguishes the other positions.
    blank_indexes = labels.keys() - contents.non_blank - ignored_indexes - task_indexes
    labeled_indexes = (name_indexes & labels.keys()) or name_indexes
    if len(labeled_indexes) == 1 and not blank_indexes:
        positions[min(labeled_indexes)] = None
    date_indexes = contents.dates - find_indexes(ANNOTATION_HEADING_PATTERN)
    return TableColumns(positions, date_indexes, task_index, first_name_index)


def _classify_export_columns(labels: dict[int, str]) -> TableColumns:
    indexes = list(labels)[len(EXPORT_HEADINGS) :]
    positions = {index: labels[index] if len(indexes) > 1 else None for index in indexes}
    return TableColumns(positions, date_indexes=set(), is_export=True)


def _is_whole_date(text: str) -> bool:
    parts = split_date(text)
    return bool(parts and parts.year)


def _is_majority(values: set[str], predicate: Callable[[str], bool]) -> bool:
    return 2 * sum(map(predicate, values)) > len(values)
