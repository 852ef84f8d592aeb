"""A table with a date or a range of dates in each row."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import replace

from evencall.features.imports.dates import parse_month_title
from evencall.features.imports.layouts.amion import find_amion_roles
from evencall.features.imports.layouts.cells import (
    has_more_task_words,
    is_footer,
    is_time_off_title,
)
from evencall.features.imports.layouts.table_block import BlockReader
from evencall.features.imports.layouts.table_columns import (
    DATE_ROLES,
    detect_roles,
    has_day_numbers,
)
from evencall.features.imports.layouts.table_header import (
    find_date_column,
    find_header_index,
    is_date_value,
    is_header,
)
from evencall.features.imports.options import ColumnRole, Layout
from evencall.features.imports.reading import CellUse, SheetReading
from evencall.features.imports.sheets import Row

# The task of a list of name, first day and last day, which can be call or time off.
UNLABELED_RANGE_TASK = "Dates by person"

Roles = dict[int, ColumnRole]


def read_table(reading: SheetReading) -> None:
    sheet = reading.sheet
    corrected_roles = reading.get_corrected_roles()
    amion_roles = find_amion_roles(sheet)
    date_index = _find_role(corrected_roles, *DATE_ROLES)
    if date_index is None:
        date_index = _find_role(amion_roles, ColumnRole.DATE) or find_date_column(sheet.rows)
    roles = dict.fromkeys(range(len(sheet.column_letters)), ColumnRole.IGNORE)
    if date_index is None:
        reading.layout = reading.correction.layout or Layout.SKIP
        reading.roles = roles | corrected_roles
        return

    titles, header, rows = _split_rows(sheet.rows, date_index, has_header=not amion_roles)
    dated_rows = [
        row for row in rows if is_date_value(row.get_cell(date_index)) and not is_footer(row)
    ]
    roles |= amion_roles or detect_roles(header, dated_rows, date_index, reading.known_names)
    reading.roles = roles | corrected_roles
    reading.layout = reading.correction.layout or _detect_layout(reading, header, dated_rows)
    if header and is_header(header, date_index):
        reading.mark_cells(header, header.cells, CellUse.HEADING)
    if header and has_day_numbers(dated_rows, date_index) and _has_month_columns(reading, header):
        _read_month_columns(reading, titles, header, rows, date_index)
        return
    blocks = _split_blocks(reading.roles)
    has_one_task = _has_one_task(reading, header, blocks)
    for block in blocks:
        default_task = _find_default_task(titles, block)
        reader = BlockReader(reading, block, default_task, has_one_task=has_one_task)
        reader.read_rows(titles, header, rows)


def _list_name_indexes(roles: Roles) -> list[int]:
    return [index for index, role in roles.items() if role is ColumnRole.NAME]


def _has_month_columns(reading: SheetReading, header: Row) -> bool:
    labels = [header.get_cell(index) for index in _list_name_indexes(reading.roles)]
    has_one_date = sum(role in DATE_ROLES for role in reading.roles.values()) == 1
    is_list = has_one_date and reading.layout is Layout.LIST
    return is_list and len(labels) > 1 and all(map(parse_month_title, labels))


def _read_month_columns(
    reading: SheetReading, titles: Sequence[Row], header: Row, rows: Sequence[Row], date_index: int
) -> None:
    """Read a year on one page: `Day, Jan, Feb, ...` above a day number and a name a month."""
    for row in titles:
        if not is_footer(row):
            reading.read_title(row)
    for index in _list_name_indexes(reading.roles):
        reading.read_title(replace(header, cells={index: header.cells[index]}))
        roles = {date_index: ColumnRole.DATE, index: ColumnRole.NAME}
        BlockReader(reading, roles, "", has_one_task=True).read_rows([], None, rows)


def _find_role(roles: Mapping[int, ColumnRole], *expected_roles: ColumnRole) -> int | None:
    return min((index for index, role in roles.items() if role in expected_roles), default=None)


def _split_rows(
    rows: Sequence[Row], date_index: int, *, has_header: bool
) -> tuple[Sequence[Row], Row | None, Sequence[Row]]:
    """Return the title rows, the header, and the rows below it."""
    header_index = find_header_index(rows, date_index) if has_header else None
    if header_index is not None:
        return rows[:header_index], rows[header_index], rows[header_index + 1 :]
    is_data = (len(row.list_distinct_values()) > 1 and not is_footer(row) for row in rows)
    title_count = next((index for index, value in enumerate(is_data) if value), 0)
    return rows[:title_count], None, rows[title_count:]


def _split_blocks(roles: Roles) -> list[Roles]:
    """Months side by side have a date column each, and repeat the order of the first's columns."""
    date_indexes = [index for index, role in roles.items() if role in DATE_ROLES]
    if not date_indexes:
        return []
    leading_count = sum(
        role is not ColumnRole.IGNORE for index, role in roles.items() if index < date_indexes[0]
    )
    starts = [0, *(index - leading_count for index in date_indexes[1:])]
    blocks = [
        {index: role for index, role in roles.items() if start <= index < end}
        for start, end in zip(starts, [*starts[1:], len(roles)], strict=True)
    ]
    is_valid = all(sum(role in DATE_ROLES for role in block.values()) == 1 for block in blocks)
    if is_valid and ColumnRole.NAME in blocks[0].values():
        return blocks
    later_dates = dict.fromkeys(date_indexes[1:], ColumnRole.IGNORE)
    return [roles | later_dates]


def _detect_layout(reading: SheetReading, header: Row | None, rows: Sequence[Row]) -> Layout:
    indexes = _list_name_indexes(reading.roles)
    if header is None or len(indexes) < 2:
        return Layout.LIST
    cells = (row.cells[index] for row in rows for index in indexes if index in row.cells)
    labels = [header.get_cell(index) for index in indexes]
    member_count = sum(map(reading.known_names.is_member, labels))
    is_grid = 2 * member_count > len(labels) or has_more_task_words(cells, labels)
    return Layout.STAFF_COLUMNS if is_grid else Layout.LIST


def _has_one_task(reading: SheetReading, header: Row | None, blocks: Sequence[Roles]) -> bool:
    """Return whether the heading above the names is merely a word such as `Name`."""
    labels: Counter[str] = Counter()
    for block in blocks:
        indexes = _list_name_indexes(block)
        block_labels = [header.get_cell(index) if header else "" for index in indexes]
        labels |= Counter(list(filter(None, block_labels)) or block_labels)
    return labels.total() == 1 and not any(map(reading.known_names.is_position, labels))


def _find_default_task(titles: Sequence[Row], block: Roles) -> str:
    """A list of absences must not become calls merely because it names no task."""
    if ColumnRole.TASK in block.values():
        return ""
    texts = " ".join(text for row in titles for text in row.list_distinct_values())
    if is_time_off_title(texts):
        return texts
    is_name_first = _find_role(block, ColumnRole.NAME, *DATE_ROLES) == _find_role(
        block, ColumnRole.NAME
    )
    return UNLABELED_RANGE_TASK if is_name_first and ColumnRole.END_DATE in block.values() else ""
