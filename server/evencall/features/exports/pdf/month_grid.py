"""Draws the weeks of a month. Names are black on a light tint, so they survive gray printing."""

from datetime import date

from reportlab.lib.colors import HexColor, linearlyInterpolatedColor, white
from reportlab.pdfgen.canvas import Canvas

from evencall.domain.slots import Slot
from evencall.features.exports.pdf.drawing import Box, draw_lines, fill_box, outline_box
from evencall.features.exports.pdf.month_layout import (
    CONTENT_BOX,
    DATE_ROW_HEIGHT,
    NAME_INSET,
    POSITION_INSET,
    POSITION_STYLE,
    WEEKDAY_BOX,
    MonthLayout,
    Week,
)
from evencall.features.exports.pdf.name_labels import NameLabel
from evencall.features.exports.pdf.text import (
    BOLD_FONT,
    MUTED_COLOR,
    REGULAR_FONT,
    TextStyle,
    truncate_middle,
)
from evencall.features.exports.schedule_table import ScheduleTable
from evencall.models.position import Position

BORDER_COLOR = "#8E8E93"
EMPTY_CELL_COLOR = "#F2F2F7"
HOLIDAY_COLOR = "#FEF3C7"
TINT_RATIO = 0.14
COLOR_BAR_WIDTH = 2.5
DAY_NUMBER_WIDTH = 14
WEEKDAY_STYLE = TextStyle(BOLD_FONT, 9, MUTED_COLOR)
DAY_NUMBER_STYLE = TextStyle(BOLD_FONT, 9.5)
HOLIDAY_STYLE = TextStyle(BOLD_FONT, 6.5, "#92400E")
OPEN_DAY_STYLE = TextStyle(REGULAR_FONT, 7.5, "#B91C1C")


def draw_grid(canvas: Canvas, table: ScheduleTable, layout: MonthLayout) -> None:
    for column_index, day in enumerate(layout.weeks[0].dates):
        box = layout.compute_day_box(column_index, WEEKDAY_BOX.top, WEEKDAY_BOX.height)
        draw_lines(canvas, [f"{day:%A}"], WEEKDAY_STYLE, box, "center")
    top = WEEKDAY_BOX.bottom
    for week in layout.weeks:
        height = DATE_ROW_HEIGHT + max(len(week.positions), 1) * layout.row_height
        if layout.position_column_width:
            box = Box(CONTENT_BOX.left, top, layout.position_column_width, height)
            for position, row in _list_rows(layout, week, box.apply_inset(POSITION_INSET)):
                draw_lines(canvas, [position.name], POSITION_STYLE, row)
            outline_box(canvas, box, BORDER_COLOR)
        for column_index, day in enumerate(week.dates):
            box = layout.compute_day_box(column_index, top, height)
            if day in table.dates:
                _draw_date_row(canvas, day, table.holiday_labels[day], box)
                _draw_calls(canvas, table, layout, day, _list_rows(layout, week, box))
            else:
                fill_box(canvas, box, EMPTY_CELL_COLOR)
            outline_box(canvas, box, BORDER_COLOR)
        top -= height


def _list_rows(layout: MonthLayout, week: Week, cell: Box) -> list[tuple[Position, Box]]:
    top, height = cell.top - DATE_ROW_HEIGHT, layout.row_height
    return [
        (position, cell._replace(top=top - index * height, height=height))
        for index, position in enumerate(week.positions)
    ]


def _draw_date_row(canvas: Canvas, day: date, holiday_labels: list[str], cell: Box) -> None:
    row = cell._replace(height=DATE_ROW_HEIGHT)
    text_box = row.apply_inset(3)
    if holiday_labels:
        fill_box(canvas, row, HOLIDAY_COLOR)
        label_width = text_box.width - DAY_NUMBER_WIDTH
        label = truncate_middle(", ".join(holiday_labels), HOLIDAY_STYLE, label_width)
        draw_lines(canvas, [label], HOLIDAY_STYLE, text_box, "right")
    draw_lines(canvas, [str(day.day)], DAY_NUMBER_STYLE, text_box)


def _draw_calls(
    canvas: Canvas,
    table: ScheduleTable,
    layout: MonthLayout,
    day: date,
    rows: list[tuple[Position, Box]],
) -> None:
    for position, row in rows:
        if member := table.find_assignee(position, day):
            _draw_name(canvas, layout.label_by_member[member.id], member.color, row)
        elif table.schedule.find_call(Slot(position.id, day)):
            draw_lines(canvas, ["Not assigned"], OPEN_DAY_STYLE, row.apply_inset(*NAME_INSET))


def _draw_name(canvas: Canvas, label: NameLabel, color: str, row: Box) -> None:
    chip = row.apply_inset(1.5, min(row.height * 0.05, 1.5))
    fill_box(canvas, chip, linearlyInterpolatedColor(white, HexColor(color), 0, 1, TINT_RATIO))
    fill_box(canvas, chip._replace(width=COLOR_BAR_WIDTH), color)
    text_box = row.apply_inset(*NAME_INSET)
    draw_lines(canvas, label.lines, label.style, text_box._replace(left=text_box.left + 1.5))
