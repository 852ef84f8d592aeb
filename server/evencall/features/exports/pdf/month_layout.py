"""Divides landscape pages among a month's weeks, positions and notes."""

from dataclasses import dataclass
from math import ceil

from reportlab.lib.pagesizes import LETTER, landscape

from evencall.features.exports.pdf.drawing import Box
from evencall.features.exports.pdf.month_weeks import Row, Week, list_weeks
from evencall.features.exports.pdf.name_labels import MIN_LABEL_HEIGHT, NameLabel, build_name_labels
from evencall.features.exports.pdf.text import (
    MEDIUM_FONT,
    REGULAR_FONT,
    TextStyle,
    wrap_segments,
    wrap_text,
)
from evencall.features.exports.position_hours import describe_hours
from evencall.features.exports.schedule_table import ScheduleTable
from evencall.infrastructure.errors import InvalidInputError

PAGE_SIZE = landscape(LETTER)
CONTENT_BOX = Box(0, PAGE_SIZE[1], *PAGE_SIZE).apply_inset(24, 19)
TITLE_BOX = CONTENT_BOX._replace(height=24)
SUBTITLE_BOX = CONTENT_BOX._replace(top=TITLE_BOX.bottom, height=16)
WEEKDAY_BOX = CONTENT_BOX._replace(top=SUBTITLE_BOX.bottom - 2, height=16)
FOOTER_BOX = CONTENT_BOX._replace(top=CONTENT_BOX.bottom + 10, height=10)
# Shared by the grid, and the hours and footnotes below it.
BODY_HEIGHT = WEEKDAY_BOX.bottom - FOOTER_BOX.top - 6
DATE_ROW_HEIGHT = 12
# Six weeks of six positions. More names in a column continue on another page.
MAX_COLUMN_NAME_COUNT = 36
NAME_INSET = (5.5, 0.5)
POSITION_INSET = 3
POSITION_STYLE = TextStyle(MEDIUM_FONT, 7)
CAPTION_STYLE = TextStyle(REGULAR_FONT, 6.5)
HOURS_STYLE = TextStyle(REGULAR_FONT, 8)
FOOTNOTE_STYLE = TextStyle(REGULAR_FONT, 6.5)
FOOTNOTE_SEPARATOR = " " * 4


@dataclass(frozen=True)
class PageLayout:
    weeks: list[Week]
    # 0 if the month has one position.
    position_column_width: float
    day_column_width: float
    # The least height that a name has, without its caption.
    name_height: float
    label_by_member: dict[str, NameLabel]
    hours_lines: list[str]
    footnote_lines: list[str]

    def compute_day_box(self, column_index: int, top: float, height: float) -> Box:
        left = CONTENT_BOX.left + self.position_column_width + column_index * self.day_column_width
        return Box(left, top, self.day_column_width, height)

    def compute_row_height(self, row: Row) -> float:
        return row.name_count * self.name_height + row.caption_count * CAPTION_STYLE.line_height

    def compute_week_height(self, week: Week) -> float:
        return DATE_ROW_HEIGHT + (sum(map(self.compute_row_height, week.rows)) or self.name_height)


def compute_page_layouts(table: ScheduleTable) -> list[PageLayout]:
    """Return the fewest pages on which every name is legible. A week is never divided."""
    weeks, hours_lines = list_weeks(table), _wrap_hours(table)
    for page_count in range(1, len(weeks) + 1):
        size = ceil(len(weeks) / page_count)
        layouts = [
            _fit_page(table, weeks[index : index + size], hours_lines)
            for index in range(0, len(weeks), size)
        ]
        if all(layouts):
            return list(filter(None, layouts))
    detail = f"name_count={max(week.name_count for week in weeks)} of one week exceeds one page"
    raise InvalidInputError("month_exceeds_page", detail)


def _fit_page(table: ScheduleTable, weeks: list[Week], hours_lines: list[str]) -> PageLayout | None:
    name_count = sum(week.name_count for week in weeks)
    if name_count > MAX_COLUMN_NAME_COUNT and len(weeks) > 1:
        return None
    position_width = _measure_position_column(table)
    day_width = (CONTENT_BOX.width - position_width) / 7
    rows = [row for week in weeks for row in week.rows]
    entries = (entry for row in rows for cell in row.cells.values() for entry in cell)
    member_ids = filter(None, (entry.member_id for entry in entries))
    names = {member_id: table.member_by_id[member_id].display_name for member_id in member_ids}
    fixed_height = (
        len(weeks) * DATE_ROW_HEIGHT
        + sum(row.caption_count for row in rows) * CAPTION_STYLE.line_height
        + len(hours_lines) * HOURS_STYLE.line_height
    )

    # Footnotes reduce the height of the names, which can give more of them a footnote.
    footnote_line_count = 0
    while True:
        footnote_height = footnote_line_count * FOOTNOTE_STYLE.line_height
        name_height = (BODY_HEIGHT - fixed_height - footnote_height) / name_count
        name_box = Box(0, 0, day_width, name_height).apply_inset(*NAME_INSET)
        if name_box.height < MIN_LABEL_HEIGHT:
            return None
        labels = build_name_labels(names, name_box.width, name_box.height)
        lines = _wrap_footnotes(labels)
        if len(lines) <= footnote_line_count:
            return PageLayout(
                weeks, position_width, day_width, name_height, labels, hours_lines, lines
            )
        footnote_line_count = len(lines)


def _measure_position_column(table: ScheduleTable) -> float:
    positions = table.list_positions()
    if len(positions) <= 1:
        return 0
    name_width = max(POSITION_STYLE.measure_width(position.name) for position in positions)
    return name_width + 2 * POSITION_INSET


def _wrap_hours(table: ScheduleTable) -> list[str]:
    """Positions that have the same hours share a sentence."""
    names_by_hours: dict[str, list[str]] = {}
    for position in table.list_positions():
        hours = describe_hours(table.calendar, position, table.dates)
        names_by_hours.setdefault(hours, []).append(position.name)
    sentences = [
        f"{', '.join(names)}: {hours}." if len(names_by_hours) > 1 else f"Call runs {hours}."
        for hours, names in names_by_hours.items()
    ]
    return [line for text in sentences for line in wrap_text(text, HOURS_STYLE, CONTENT_BOX.width)]


def _wrap_footnotes(labels: dict[str, NameLabel]) -> list[str]:
    segments = [label.footnote + FOOTNOTE_SEPARATOR for label in labels.values() if label.footnote]
    return wrap_segments(segments, FOOTNOTE_STYLE, CONTENT_BOX.width)
