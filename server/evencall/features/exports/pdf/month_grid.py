"""Draws the weeks of a month. Names are black on a light tint, so they are legible in grayscale."""

from datetime import date

from reportlab.lib.colors import HexColor, linearlyInterpolatedColor, white
from reportlab.pdfgen.canvas import Canvas

from evencall.features.exports.pdf.drawing import Box, draw_lines, fill_box, outline_box
from evencall.features.exports.pdf.month_layout import (
    CAPTION_STYLE,
    CONTENT_BOX,
    DATE_ROW_HEIGHT,
    NAME_INSET,
    POSITION_INSET,
    POSITION_STYLE,
    WEEKDAY_BOX,
    PageLayout,
)
from evencall.features.exports.pdf.month_weeks import CellEntry, Row, Week
from evencall.features.exports.pdf.name_labels import NameLabel
from evencall.features.exports.pdf.text import (
    BOLD_FONT,
    MUTED_COLOR,
    REGULAR_FONT,
    TextStyle,
    truncate_end,
    truncate_middle,
)
from evencall.features.exports.schedule_table import ScheduleTable

BORDER_COLOR = "#8E8E93"
EMPTY_CELL_COLOR = "#F2F2F7"
HOLIDAY_COLOR = "#FEF3C7"
TINT_RATIO = 0.14
COLOR_BAR_WIDTH = 2.5
DAY_NUMBER_WIDTH = 14
WEEKDAY_STYLE = TextStyle(BOLD_FONT, 9, MUTED_COLOR)
DAY_NUMBER_STYLE = TextStyle(BOLD_FONT, 9.5)
HOLIDAY_STYLE = TextStyle(BOLD_FONT, 6.5, "#92400E")
OPEN_LABEL = NameLabel(["Not assigned"], TextStyle(REGULAR_FONT, 7.5, "#B91C1C"))


def draw_grid(canvas: Canvas, table: ScheduleTable, layout: PageLayout) -> None:
    for column_index, day in enumerate(layout.weeks[0].dates):
        box = layout.compute_day_box(column_index, WEEKDAY_BOX.top, WEEKDAY_BOX.height)
        draw_lines(canvas, [f"{day:%A}"], WEEKDAY_STYLE, box, "center")
    top = WEEKDAY_BOX.bottom
    for week in layout.weeks:
        height = layout.compute_week_height(week)
        if layout.position_column_width:
            box = Box(CONTENT_BOX.left, top, layout.position_column_width, height)
            for row, row_box in _list_row_boxes(layout, week, box.apply_inset(POSITION_INSET)):
                draw_lines(canvas, [row.position_name], POSITION_STYLE, row_box)
            outline_box(canvas, box, BORDER_COLOR)
        for column_index, day in enumerate(week.dates):
            box = layout.compute_day_box(column_index, top, height)
            if day in table.dates:
                _draw_date_row(canvas, day, table.holiday_labels[day], box)
                for row, row_box in _list_row_boxes(layout, week, box):
                    _draw_entries(canvas, table, layout, row.cells.get(day, []), row_box)
            else:
                fill_box(canvas, box, EMPTY_CELL_COLOR)
            outline_box(canvas, box, BORDER_COLOR)
        top -= height


def _list_row_boxes(layout: PageLayout, week: Week, column: Box) -> list[tuple[Row, Box]]:
    boxes, top = [], column.top - DATE_ROW_HEIGHT
    for row in week.rows:
        height = layout.compute_row_height(row)
        boxes.append((row, column._replace(top=top, height=height)))
        top -= height
    return boxes


def _draw_date_row(canvas: Canvas, day: date, holiday_labels: list[str], cell: Box) -> None:
    row = cell._replace(height=DATE_ROW_HEIGHT)
    text_box = row.apply_inset(3)
    if holiday_labels:
        fill_box(canvas, row, HOLIDAY_COLOR)
        label_width = text_box.width - DAY_NUMBER_WIDTH
        label = truncate_middle(", ".join(holiday_labels), HOLIDAY_STYLE, label_width)
        draw_lines(canvas, [label], HOLIDAY_STYLE, text_box, "right")
    draw_lines(canvas, [str(day.day)], DAY_NUMBER_STYLE, text_box)


def _draw_entries(
    canvas: Canvas, table: ScheduleTable, layout: PageLayout, entries: list[CellEntry], cell: Box
) -> None:
    for index, (member_id, caption) in enumerate(entries):
        height = cell.height / len(entries)
        box = cell._replace(top=cell.top - index * height, height=height)
        if member_id:
            _draw_chip(canvas, table.member_by_id[member_id].color, box)
        label = layout.label_by_member[member_id] if member_id else OPEN_LABEL
        _draw_name(canvas, label, caption, box.apply_inset(*NAME_INSET))


def _draw_chip(canvas: Canvas, color: str, box: Box) -> None:
    chip = box.apply_inset(1.5, min(box.height * 0.05, 1.5))
    fill_box(canvas, chip, linearlyInterpolatedColor(white, HexColor(color), 0, 1, TINT_RATIO))
    fill_box(canvas, chip._replace(width=COLOR_BAR_WIDTH), color)


def _draw_name(canvas: Canvas, label: NameLabel, caption: str, box: Box) -> None:
    """Center the name and its caption together."""
    name_height = len(label.lines) * label.style.line_height
    caption_height = CAPTION_STYLE.line_height if caption else 0
    top = box.top - (box.height - name_height - caption_height) / 2
    name_box = Box(box.left + 1.5, top, box.width, name_height)
    draw_lines(canvas, label.lines, label.style, name_box)
    if caption:
        caption_box = name_box._replace(top=name_box.bottom, height=caption_height)
        line = truncate_end(caption, CAPTION_STYLE, box.width)
        draw_lines(canvas, [line], CAPTION_STYLE, caption_box)
