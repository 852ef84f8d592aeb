"""Shapes text in the scripts that the main font lacks, and draws its glyphs as outlines.

ReportLab cannot embed a CFF font such as Noto Sans CJK, and a font that is not embedded prints
blank in a viewer that lacks it. Lengths are in em.
"""

from functools import cache
from pathlib import Path
from typing import NamedTuple

import pymupdf_fonts
import uharfbuzz
from reportlab.pdfgen.canvas import Canvas
from reportlab.pdfgen.pathobject import PDFPathObject

# The contours of a glyph can overlap, which the default even-odd rule would leave unfilled.
NON_ZERO_FILL_MODE = 1
SYSTEM_FONT_DIRECTORY = Path("/usr/share/fonts")
CJK_FONT_FILE_NAME = "NotoSansCJK-Regular.ttc"


class FallbackRun(NamedTuple):
    """Text of one font and one direction, in logical order."""

    text: str
    font: uharfbuzz.Font
    is_right_to_left: bool

    def measure_width(self) -> float:
        advance: int = sum(position.x_advance for position in self._shape_text().glyph_positions)
        return advance / int(self.font.face.upem)

    def draw_outlines(self, canvas: Canvas, left: float, baseline: float, size: float) -> None:
        buffer, scale = self._shape_text(), size / self.font.face.upem
        for glyph, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
            path = canvas.beginPath()
            self.font.draw_glyph(glyph.codepoint, _build_draw_functions(), path)
            x, y = left + position.x_offset * scale, baseline + position.y_offset * scale
            canvas.saveState()
            canvas.transform(scale, 0, 0, scale, x, y)
            canvas.drawPath(path, stroke=0, fill=1, fillMode=NON_ZERO_FILL_MODE)
            canvas.restoreState()
            left += position.x_advance * scale

    def _shape_text(self) -> uharfbuzz.Buffer:
        buffer = uharfbuzz.Buffer()
        buffer.add_str(self.text)
        buffer.direction = "rtl" if self.is_right_to_left else "ltr"
        buffer.guess_segment_properties()
        uharfbuzz.shape(self.font, buffer)
        return buffer


def find_fallback_font(character: str) -> uharfbuzz.Font | None:
    return next((font for font in _load_fonts() if font.get_nominal_glyph(ord(character))), None)


def find_cjk_font_path() -> Path | None:
    """Return None unless the system has Noto Sans CJK, as from Debian's fonts-noto-cjk."""
    return next(SYSTEM_FONT_DIRECTORY.rglob(CJK_FONT_FILE_NAME), None)


@cache
def _load_fonts() -> list[uharfbuzz.Font]:
    """FiraGO has Arabic, Hebrew, Devanagari, Thai and Georgian."""
    blobs = [uharfbuzz.Blob(pymupdf_fonts.myfont("figo"))]
    if cjk_path := find_cjk_font_path():
        blobs.append(uharfbuzz.Blob.from_file_path(str(cjk_path)))
    return [uharfbuzz.Font(uharfbuzz.Face(blob)) for blob in blobs]


@cache
def _build_draw_functions() -> uharfbuzz.DrawFuncs:
    """HarfBuzz passes the path last, and converts quadratic curves to cubic ones."""

    def draw_curve(
        x1: float, y1: float, x2: float, y2: float, x3: float, y3: float, path: PDFPathObject
    ) -> None:
        path.curveTo(x1, y1, x2, y2, x3, y3)

    functions = uharfbuzz.DrawFuncs()
    functions.set_move_to_func(lambda x, y, path: path.moveTo(x, y))
    functions.set_line_to_func(lambda x, y, path: path.lineTo(x, y))
    functions.set_cubic_to_func(draw_curve)
    functions.set_close_path_func(lambda path: path.close())
    return functions
