"""Renders a one-page poster with the QR code of a group's public page."""

from functools import partial

from reportlab.graphics import renderPDF
from reportlab.graphics.barcode.qr import QrCodeWidget
from reportlab.graphics.shapes import Drawing
from reportlab.lib.pagesizes import LETTER
from reportlab.pdfgen.canvas import Canvas

from evencall.domain.phone_numbers import format_phone_number
from evencall.features.exports.pdf.drawing import Box, draw_lines, fill_box, render_pdf
from evencall.features.exports.pdf.text import (
    BOLD_FONT,
    MEDIUM_FONT,
    MUTED_COLOR,
    REGULAR_FONT,
    TextStyle,
    wrap_text,
)
from evencall.models.group import Group

PAGE_WIDTH = LETTER[0]
MARGIN = 48
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
ACCENT_COLOR = "#0066D6"
# Includes the code's quiet zone.
QR_CODE_SIZE = 380
QR_CODE_BOTTOM = 180


def render_poster_pdf(group: Group, public_url: str) -> bytes:
    title = f"Who is on call? {group.name}"
    return render_pdf(title, LETTER, [partial(_draw_page, group, public_url)])


def _draw_page(group: Group, public_url: str, canvas: Canvas) -> None:
    def draw_text(text: str, style: TextStyle, center_y: float) -> None:
        lines = wrap_text(text, style, CONTENT_WIDTH)
        draw_lines(canvas, lines, style, Box(MARGIN, center_y, CONTENT_WIDTH, 0), "center")

    fill_box(canvas, Box(MARGIN, 750, CONTENT_WIDTH, 6), ACCENT_COLOR)
    draw_text("Who is on call?", TextStyle(BOLD_FONT, 56), 698)
    draw_text(group.name, TextStyle(MEDIUM_FONT, 24), 632)
    draw_text(group.site, TextStyle(REGULAR_FONT, 17, MUTED_COLOR), 583)
    _draw_qr_code(canvas, public_url)
    draw_text("Scan with a phone camera. No app needed.", TextStyle(MEDIUM_FONT, 20), 160)
    if group.call_in_line:
        draw_text(
            f"Call-in line: {format_phone_number(group.call_in_line)}",
            TextStyle(BOLD_FONT, 24),
            114,
        )
    url_box = Box(MARGIN, 76, CONTENT_WIDTH, 20)
    draw_lines(canvas, [public_url], TextStyle(REGULAR_FONT, 11, MUTED_COLOR), url_box, "center")
    fill_box(canvas, Box(MARGIN, 48, CONTENT_WIDTH, 6), ACCENT_COLOR)


def _draw_qr_code(canvas: Canvas, url: str) -> None:
    drawing = Drawing(QR_CODE_SIZE, QR_CODE_SIZE)
    drawing.add(QrCodeWidget(url, barLevel="Q", barWidth=QR_CODE_SIZE, barHeight=QR_CODE_SIZE))
    renderPDF.draw(drawing, canvas, (PAGE_WIDTH - QR_CODE_SIZE) / 2, QR_CODE_BOTTOM)
