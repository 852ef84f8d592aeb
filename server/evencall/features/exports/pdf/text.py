"""Fonts and text measurement. Lengths are in points."""

import re
import unicodedata
from importlib.resources import files
from typing import NamedTuple

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "Roboto-Regular"
MEDIUM_FONT = "Roboto-Medium"
BOLD_FONT = "Roboto-Bold"
FOREGROUND_COLOR = "#0A0A0A"
MUTED_COLOR = "#55555A"
LINE_HEIGHT_RATIO = 1.15
REPLACEMENT_CHARACTER = "\ufffd"
# A line can break after a space or a hyphen.
LINE_BREAK_PATTERN = re.compile(r"(?<=[ -])")


def _register_font(name: str) -> set[int]:
    """Return the code points for which the font has a glyph."""
    font = TTFont(name, str(files("font_roboto") / "files" / f"{name}.ttf"))
    pdfmetrics.registerFont(font)
    return {code_point for code_point, glyph in font.face.charToGlyph.items() if glyph}


PRINTABLE_CODE_POINTS = set.intersection(
    *map(_register_font, (REGULAR_FONT, MEDIUM_FONT, BOLD_FONT))
)


class TextStyle(NamedTuple):
    font: str
    size: float
    color: str = FOREGROUND_COLOR

    @property
    def line_height(self) -> float:
        return self.size * LINE_HEIGHT_RATIO

    def measure_width(self, text: str) -> float:
        return pdfmetrics.stringWidth(text, self.font, self.size)


def replace_missing_glyphs(text: str) -> str:
    """Return `text` with REPLACEMENT_CHARACTER for each character that would print as a blank."""
    return "".join(
        character if ord(character) in PRINTABLE_CODE_POINTS else REPLACEMENT_CHARACTER
        for character in unicodedata.normalize("NFC", text)
    )


def wrap_segments(segments: list[str], style: TextStyle, width: float) -> list[str]:
    """Join `segments` into lines. A segment wider than `width` overflows its line."""
    lines: list[str] = []
    for segment in segments:
        if lines and style.measure_width((lines[-1] + segment).rstrip()) <= width:
            lines[-1] += segment
        else:
            lines.append(segment)
    return [line.rstrip() for line in lines]


def wrap_text(text: str, style: TextStyle, width: float) -> list[str]:
    return wrap_segments(LINE_BREAK_PATTERN.split(text), style, width)


def truncate_middle(text: str, style: TextStyle, width: float) -> str:
    """Keep both ends of `text`, since either can be the part that identifies a person."""
    truncated, end_length = text, len(text) // 2
    while style.measure_width(truncated) > width and end_length > 1:
        end_length -= 1
        truncated = f"{text[:end_length].rstrip()}…{text[-end_length:].lstrip()}"
    return truncated


def truncate_end(text: str, style: TextStyle, width: float) -> str:
    truncated, length = text, len(text)
    while style.measure_width(truncated) > width and length > 1:
        length -= 1
        truncated = f"{text[:length].rstrip()}…"
    return truncated
