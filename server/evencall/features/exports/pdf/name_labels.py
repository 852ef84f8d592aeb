"""Fits members' names into the cells of the month grid.

A name that cannot be printed exactly gets a footnote number, so that no two members look alike.
"""

from typing import NamedTuple

from evencall.features.exports.pdf.text import (
    MEDIUM_FONT,
    REPLACEMENT_CHARACTER,
    TextStyle,
    replace_missing_glyphs,
    truncate_middle,
    wrap_text,
)

FONT_SIZES = (11, 10, 9, 8.5, 8, 7.5, 7, 6.5)
MIN_STYLE = TextStyle(MEDIUM_FONT, FONT_SIZES[-1])
MIN_LABEL_HEIGHT = MIN_STYLE.line_height
MISSING_GLYPH_NOTE = "(some characters can’t be printed; see Evencall for this name)"


class NameLabel(NamedTuple):
    lines: list[str]
    style: TextStyle
    footnote: str | None = None


def build_name_labels(
    name_by_member: dict[str, str], width: float, height: float
) -> dict[str, NameLabel]:
    """Return each member's label for a cell of `width` and `height`."""
    labels, footnote_count = {}, 0
    for member_id, display_name in name_by_member.items():
        name = replace_missing_glyphs(display_name)
        label = None if REPLACEMENT_CHARACTER in name else _fit_full_name(name, width, height)
        if label is None:
            footnote_count += 1
            label = _build_footnoted_label(name, f"[{footnote_count}]", width, height)
        labels[member_id] = label
    return labels


def _fit_full_name(name: str, width: float, height: float) -> NameLabel | None:
    for size in FONT_SIZES:
        style = TextStyle(MEDIUM_FONT, size)
        lines = wrap_text(name, style, width)
        text_width = max(map(style.measure_width, lines))
        if text_width <= width and len(lines) * style.line_height <= height:
            return NameLabel(lines, style)
    return None


def _build_footnoted_label(name: str, marker: str, width: float, height: float) -> NameLabel:
    footnote = f"{marker} {name}"
    if REPLACEMENT_CHARACTER in name:
        footnote += f" {MISSING_GLYPH_NOTE}"
    if label := _fit_full_name(f"{name} {marker}", width, height):
        return label._replace(footnote=footnote)
    short_name = truncate_middle(name, MIN_STYLE, width - MIN_STYLE.measure_width(f" {marker}"))
    return NameLabel([f"{short_name} {marker}"], MIN_STYLE, footnote)
