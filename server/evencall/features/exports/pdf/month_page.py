"""Renders a month's schedule as a PDF, on one page where that is legible."""

from functools import partial

from reportlab.pdfgen.canvas import Canvas

from evencall.domain.formatting import format_full_date, format_time
from evencall.domain.phone_numbers import format_phone_number
from evencall.features.exports.pdf.drawing import draw_lines, fill_box, render_pdf
from evencall.features.exports.pdf.month_grid import draw_grid
from evencall.features.exports.pdf.month_layout import (
    FOOTER_BOX,
    FOOTNOTE_STYLE,
    HOURS_STYLE,
    PAGE_SIZE,
    SUBTITLE_BOX,
    TITLE_BOX,
    PageLayout,
    compute_page_layouts,
)
from evencall.features.exports.pdf.text import (
    BOLD_FONT,
    FOREGROUND_COLOR,
    MEDIUM_FONT,
    MUTED_COLOR,
    REGULAR_FONT,
    TextStyle,
)
from evencall.features.exports.position_hours import describe_time_zones
from evencall.features.exports.schedule_table import ScheduleTable

DRAFT_BADGE_WIDTH = 170
TITLE_STYLE = TextStyle(BOLD_FONT, 22)
SUBTITLE_STYLE = TextStyle(MEDIUM_FONT, 11)
DRAFT_STYLE = TextStyle(BOLD_FONT, 12, "#FFFFFF")
FOOTER_STYLE = TextStyle(REGULAR_FONT, 8, MUTED_COLOR)


def render_month_pdf(table: ScheduleTable) -> bytes:
    """`table.dates` is one whole month."""
    title = f"{table.group.name} call schedule, {table.dates.start:%B %Y}"
    layouts = compute_page_layouts(table)
    page_drawers = [
        partial(
            _draw_page, table, layout, f"Page {number} of {len(layouts)}" if layouts[1:] else ""
        )
        for number, layout in enumerate(layouts, start=1)
    ]
    return render_pdf(title, PAGE_SIZE, page_drawers)


def _draw_page(table: ScheduleTable, layout: PageLayout, page_label: str, canvas: Canvas) -> None:
    _draw_header(canvas, table)
    draw_grid(canvas, table, layout)
    bottom = FOOTER_BOX.top + 1
    for lines, style in (
        (layout.hours_lines, HOURS_STYLE),
        (layout.footnote_lines, FOOTNOTE_STYLE),
    ):
        height = len(lines) * style.line_height
        draw_lines(canvas, lines, style, FOOTER_BOX._replace(top=bottom + height, height=height))
        bottom += height + 1
    _draw_footer(canvas, table, page_label)


def _draw_header(canvas: Canvas, table: ScheduleTable) -> None:
    group = table.group
    draw_lines(canvas, [f"On call: {table.dates.start:%B %Y}"], TITLE_STYLE, TITLE_BOX)
    subtitle = " · ".join(filter(None, (group.name, group.site)))
    draw_lines(canvas, [subtitle], SUBTITLE_STYLE, SUBTITLE_BOX)
    if group.call_in_line:
        call_in_box = TITLE_BOX._replace(
            left=TITLE_BOX.left + TITLE_BOX.width * 2 / 3, width=TITLE_BOX.width / 3
        )
        text = f"Call-in line: {format_phone_number(group.call_in_line)}"
        draw_lines(canvas, [text], SUBTITLE_STYLE, call_in_box, "right")
    if table.is_draft(table.dates.start):
        badge = TITLE_BOX.apply_inset((TITLE_BOX.width - DRAFT_BADGE_WIDTH) / 2, 2)
        fill_box(canvas, badge, FOREGROUND_COLOR)
        draw_lines(canvas, ["DRAFT · may still change"], DRAFT_STYLE, badge, "center")


def _draw_footer(canvas: Canvas, table: ScheduleTable, page_label: str) -> None:
    group = table.group
    draw_lines(canvas, [describe_time_zones(table.calendar, table.dates)], FOOTER_STYLE, FOOTER_BOX)
    draw_lines(canvas, [page_label], FOOTER_STYLE, FOOTER_BOX, "center")
    local_time = group.calendar.compute_local_time(table.loaded_at)
    timestamp = f"{format_full_date(local_time)} at {format_time(local_time)}"
    notice = f"As of {timestamp}. Check Evencall for later changes."
    draw_lines(canvas, [notice], FOOTER_STYLE, FOOTER_BOX, "right")
