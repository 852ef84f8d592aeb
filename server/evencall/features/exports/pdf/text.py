"""Fonts and text measurement. Lengths are in points."""

import re
import unicodedata
from importlib.resources import files
from itertools import groupby
from typing import NamedTuple

import uharfbuzz
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from evencall.features.exports.pdf.fallback_fonts import FallbackRun, find_fallback_font

REGULAR_FONT = "Roboto-Regular"
MEDIUM_FONT = "Roboto-Medium"
BOLD_FONT = "Roboto-Bold"
FOREGROUND_COLOR = "#0A0A0A"
MUTED_COLOR = "#55555A"
LINE_HEIGHT_RATIO = 1.15
REPLACEMENT_CHARACTER = "\ufffd"
# A line can break after a space or a hyphen.
LINE_BREAK_PATTERN = re.compile(r"(?<=[ -])")
# Hebrew and Arabic, without the Arabic digits, which run from left to right.
RIGHT_TO_LEFT_LETTER = "[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]"
# A bracket or digit ends a run, so that a footnote number stays beside its own name.
RIGHT_TO_LEFT_RUN_PATTERN = re.compile(
    f"({RIGHT_TO_LEFT_LETTER}(?:[ .,'’\"…\u200c\u200d-]*{RIGHT_TO_LEFT_LETTER})*)"
)


def _register_font(name: str) -> set[int]:
    """Return the code points for which the font has a glyph."""
    font = TTFont(name, str(files("font_roboto") / "files" / f"{name}.ttf"))
    pdfmetrics.registerFont(font)
    return {code_point for code_point, glyph in font.face.charToGlyph.items() if glyph}


MAIN_FONT_CODE_POINTS = set.intersection(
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
        return sum(map(self.measure_run_width, split_runs(text)))

    def measure_run_width(self, run: str | FallbackRun) -> float:
        if isinstance(run, str):
            return pdfmetrics.stringWidth(run, self.font, self.size)
        return run.measure_width() * self.size


def split_runs(text: str) -> list[str | FallbackRun]:
    """Return the parts of `text` from left to right. A string is a part in the main font."""
    if text.isascii():
        return [text]
    runs: list[str | FallbackRun] = []
    for index, part in enumerate(RIGHT_TO_LEFT_RUN_PATTERN.split(text)):
        if index % 2 and (font := find_fallback_font(part[0])):
            runs.append(FallbackRun(part, font, is_right_to_left=True))
            continue
        for font, characters in groupby(part, _select_fallback_font):
            run = "".join(characters)
            runs.append(FallbackRun(run, font, is_right_to_left=False) if font else run)
    return runs


def _select_fallback_font(character: str) -> uharfbuzz.Font | None:
    return None if ord(character) in MAIN_FONT_CODE_POINTS else find_fallback_font(character)


def replace_missing_glyphs(text: str) -> str:
    """Return `text` with REPLACEMENT_CHARACTER for each character that would print as a blank."""
    return "".join(
        character
        if ord(character) in MAIN_FONT_CODE_POINTS or find_fallback_font(character)
        else REPLACEMENT_CHARACTER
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
