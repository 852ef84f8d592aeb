"""Drawing operations. Lengths are in points, from the bottom left corner of the page."""

from collections.abc import Callable, Iterable, Sequence
from io import BytesIO
from threading import Lock
from typing import Literal, NamedTuple

from reportlab.lib.colors import Color
from reportlab.pdfgen.canvas import Canvas

from evencall.features.exports.pdf.text import (
    REGULAR_FONT,
    TextStyle,
    replace_missing_glyphs,
    split_runs,
)

CAP_HEIGHT_RATIO = 0.71
OFFSET_RATIO_BY_ALIGNMENT = {"left": 0, "center": 0.5, "right": 1}

# All documents share each registered font, which has one read offset for building subsets.
_font_lock = Lock()


class Box(NamedTuple):
    left: float
    top: float
    width: float
    height: float

    @property
    def bottom(self) -> float:
        return self.top - self.height

    def apply_inset(self, horizontal: float, vertical: float = 0) -> "Box":
        width, height = self.width - 2 * horizontal, self.height - 2 * vertical
        return Box(self.left + horizontal, self.top - vertical, width, height)


def render_pdf(
    title: str, page_size: tuple[float, float], page_drawers: Iterable[Callable[[Canvas], None]]
) -> bytes:
    output = BytesIO()
    with _font_lock:
        canvas = Canvas(output, page_size, initialFontName=REGULAR_FONT, lang="en-US")
        canvas.setTitle(title)
        canvas.setAuthor("Evencall")
        for draw_page in page_drawers:
            draw_page(canvas)
            canvas.showPage()
        canvas.save()
    return output.getvalue()


def fill_box(canvas: Canvas, box: Box, color: Color | str) -> None:
    canvas.setFillColor(color)
    canvas.rect(box.left, box.bottom, box.width, box.height, stroke=0, fill=1)


def outline_box(canvas: Canvas, box: Box, color: str, line_width: float = 0.5) -> None:
    canvas.setStrokeColor(color)
    canvas.setLineWidth(line_width)
    canvas.rect(box.left, box.bottom, box.width, box.height)


def draw_lines(
    canvas: Canvas,
    lines: Sequence[str],
    style: TextStyle,
    box: Box,
    alignment: Literal["left", "center", "right"] = "left",
) -> None:
    """Center `lines` vertically in `box`. A line wider than `box` is scaled down to fit."""
    canvas.setFillColor(style.color)
    first_line_center = box.top - (box.height - (len(lines) - 1) * style.line_height) / 2
    for index, line in enumerate(map(replace_missing_glyphs, lines)):
        width = style.measure_width(line)
        scale = box.width / max(width, box.width)
        left = box.left + (box.width - width * scale) * OFFSET_RATIO_BY_ALIGNMENT[alignment]
        line_center = first_line_center - index * style.line_height
        canvas.setFont(style.font, style.size * scale)
        baseline = line_center - style.size * scale * CAP_HEIGHT_RATIO / 2
        for run in split_runs(line):
            if isinstance(run, str):
                canvas.drawString(left, baseline, run)
            else:
                run.draw_outlines(canvas, left, baseline, style.size * scale)
            left += style.measure_run_width(run) * scale
