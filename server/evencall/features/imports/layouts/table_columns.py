"""Detects what each column of a table holds, from its cells and its heading."""

import re
from collections.abc import Callable, Mapping, Sequence
from itertools import groupby

from evencall.features.imports.date_reader import DAY_NUMBER_PATTERN
from evencall.features.imports.dates import (
    find_year,
    has_date_form,
    is_weekday_prefix,
    is_written_date,
    parse_weekday,
)
from evencall.features.imports.layouts.cells import has_name, is_placeholder
from evencall.features.imports.layouts.table_header import is_date_heading, is_date_value
from evencall.features.imports.options import ColumnRole, KnownNames
from evencall.features.imports.sheets import Row, normalize_heading
from evencall.features.imports.times import parse_time

DATE_ROLES = (ColumnRole.DATE, ColumnRole.WEEK_START, ColumnRole.WEEKEND_START)
IGNORED_HEADING_PATTERN = re.compile(
    r"(.* )?(notes?|comments?|remarks?|e ?mail)|(last |date )?(created|modified|updated|exported).*"
    r"|(cell |mobile |office |home |work )?phone( number)?|pager( number)?"
    r"|holidays?( name)?|month|year|total|status"
)
END_HEADING_PATTERN = re.compile(r"((\w+ )?(end|stop|last day)|to|through|thru|until)( .*)?")
START_HEADING_PATTERN = re.compile(r"(\w+ )?(start|begin|from)( .*)?")
WEEKDAY_HEADING_PATTERN = re.compile(r"|day|week ?day|dow|day of (the )?week")
TASK_HEADING_PATTERN = re.compile(
    r"(call |leave )?(position|task|role|shift|assignment|service|duty|type|reason)( name| type)?"
)
FIRST_NAME_HEADING_PATTERN = re.compile(r"(.* )?(first|given) ?name")
LAST_NAME_HEADING_PATTERN = re.compile(r"(.* )?(last ?|family ?|sur)name")


def detect_roles(
    header: Row | None, rows: Sequence[Row], date_index: int, known_names: KnownNames
) -> dict[int, ColumnRole]:
    """`rows` are those with a date in the column `date_index`."""
    labels = header.cells if header else {}
    # Each value counts once, so that a frequent surname such as Sun makes no weekday column.
    values_by_index: dict[int, set[str]] = {index: set() for index in labels}
    for row in rows:
        for index, text in row.cells.items():
            values = values_by_index.setdefault(index, set())
            if not is_placeholder(text) or known_names.is_member(text):
                values.add(text)
    date_label = labels.get(date_index)
    roles = {}
    for index, values in sorted(values_by_index.items()):
        label = labels.get(index, "")
        is_date_column = index == date_index or (
            label and label == date_label and _is_majority(values, is_date_value)
        )
        roles[index] = _detect_role(label, values, known_names, is_date_column=bool(is_date_column))
    if has_day_numbers(rows, date_index):
        month_indexes = (
            key for key in labels if _is_month_column(labels[key], values_by_index[key])
        )
        roles |= dict.fromkeys(month_indexes, ColumnRole.MONTH)
    _resolve_adjacent_dates(roles, date_index, has_header=bool(header))
    _resolve_name_columns(roles, labels, values_by_index)
    return roles


def has_day_numbers(rows: Sequence[Row], date_index: int) -> bool:
    texts = {row.get_cell(date_index).lower() for row in rows}
    return _is_majority(texts, DAY_NUMBER_PATTERN.fullmatch)


def _detect_role(
    label: str, values: set[str], known_names: KnownNames, *, is_date_column: bool
) -> ColumnRole:
    heading = normalize_heading(label)
    is_end = END_HEADING_PATTERN.fullmatch(heading)
    has_ignored_heading = IGNORED_HEADING_PATTERN.fullmatch(heading)
    is_date = has_date_form if is_end or is_date_heading(label) else is_written_date
    if is_date_column:
        return _detect_date_role(heading)
    if _is_majority(values, is_date) and not has_ignored_heading:
        return ColumnRole.END_DATE if is_end else _detect_date_role(heading)
    if _is_weekday_column(heading, values):
        return ColumnRole.WEEKDAY
    if known_names.is_position(label):
        return ColumnRole.NAME
    if (is_end or START_HEADING_PATTERN.fullmatch(heading)) and _is_majority(values, parse_time):
        return ColumnRole.END_TIME if is_end else ColumnRole.START_TIME
    is_id = heading.endswith("id") and _is_majority(values, re.compile(r"\d").search)
    if has_ignored_heading or is_id:
        return ColumnRole.IGNORE
    if TASK_HEADING_PATTERN.fullmatch(heading):
        return ColumnRole.TASK
    if FIRST_NAME_HEADING_PATTERN.fullmatch(heading):
        return ColumnRole.FIRST_NAME
    # A position whose column is blank still distinguishes the other positions.
    if any(has_name(text, known_names) for text in values) or (label and not values):
        return ColumnRole.NAME
    return ColumnRole.IGNORE


def _detect_date_role(heading: str) -> ColumnRole:
    if re.fullmatch(r"weekend( of)?", heading):
        return ColumnRole.WEEKEND_START
    is_week = re.fullmatch(r"week( of| start(ing)?| beginning| commencing)?", heading)
    return ColumnRole.WEEK_START if is_week else ColumnRole.DATE


def _is_month_column(label: str, values: set[str]) -> bool:
    """A resident's year of training is not a date."""
    heading = normalize_heading(label)
    return heading == "month" or (heading == "year" and _is_majority(values, find_year))


def _is_weekday_column(heading: str, values: set[str]) -> bool:
    """Under another heading, such as Backup, `MO` and `TH` are initials."""
    if WEEKDAY_HEADING_PATTERN.fullmatch(heading):
        return _is_majority(values, is_weekday_prefix)
    return len(values) > 1 and _is_majority(
        values, lambda text: len(text) > 2 and parse_weekday(text) is not None
    )


def _resolve_adjacent_dates(
    roles: dict[int, ColumnRole], date_index: int, *, has_header: bool
) -> None:
    """Keep one of the date columns that no names separate. Without a header, two are a range."""
    indexes = [index for index in roles if roles[index] in (*DATE_ROLES, ColumnRole.NAME)]
    for is_date, run in groupby(indexes, lambda index: roles[index] in DATE_ROLES):
        first_index, *other_indexes = sorted(run, key=lambda index: index != date_index)
        for index in other_indexes if is_date else ():
            is_end = not has_header and index > first_index
            roles[index] = ColumnRole.END_DATE if is_end else ColumnRole.IGNORE


def _resolve_name_columns(
    roles: dict[int, ColumnRole], labels: Mapping[int, str], values_by_index: Mapping[int, set[str]]
) -> None:
    def find_indexes(role: ColumnRole) -> list[int]:
        return [index for index in roles if roles[index] is role and values_by_index[index]]

    name_indexes = find_indexes(ColumnRole.NAME)
    last_name_indexes = [
        index
        for index in name_indexes
        if LAST_NAME_HEADING_PATTERN.fullmatch(normalize_heading(labels.get(index, "")))
    ]
    if last_name_indexes:
        roles.update(dict.fromkeys(set(name_indexes) - {last_name_indexes[0]}, ColumnRole.IGNORE))
    else:
        roles.update(dict.fromkeys(find_indexes(ColumnRole.FIRST_NAME), ColumnRole.NAME))
    # In a table without another column of names, a heading such as Duty is a position.
    if not find_indexes(ColumnRole.NAME):
        roles.update(dict.fromkeys(find_indexes(ColumnRole.TASK), ColumnRole.NAME))


def _is_majority(values: set[str], predicate: Callable[[str], object]) -> bool:
    return 2 * sum(bool(predicate(text)) for text in values) > len(values)
