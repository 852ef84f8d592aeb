"""Text measurement for sizing a public page or a board so that all of it fits a 16:9 display.

The pages have no script, so heights are estimated from the text. Lengths are in rem and mirror
the style sheets; the screenshot tests check the result in a browser.
"""

from collections.abc import Callable, Sequence
from math import ceil
from typing import NamedTuple
from unicodedata import east_asian_width

from evencall.features.public.on_call_card import CurrentTurn, NextTurn

ASPECT_RATIO = 16 / 9
SCALE_STEP = 1.04
LINE_HEIGHT, NAME_LINE_HEIGHT = 1.4, 1.2
# In em, for a wide system font.
CHARACTER_WIDTH, BOLD_CHARACTER_WIDTH = 0.54, 0.66
# The part of a line that wrapped text fills.
WRAPPED_FILL_RATIO = 0.8
OPEN_LABEL = "Not assigned"


class Screen(NamedTuple):
    width: float
    height: float


def find_smallest_screen(
    min_short_side: float, is_landscape: bool, has_room: Callable[[Screen], bool]
) -> Screen:
    """The fewer rem a display measures, the larger its type."""
    short_side = min_short_side
    while True:
        sides = (short_side * ASPECT_RATIO, short_side)
        screen = Screen(*sides) if is_landscape else Screen(*reversed(sides))
        if has_room(screen):
            return screen
        short_side *= SCALE_STEP


def count_lines(text: str | None, size: float, width: float, is_bold: bool = False) -> int:
    if not text:
        return 0
    length = len(text)
    if not text.isascii():
        length += sum(east_asian_width(character) == "W" for character in text)
    ratio = length * size * (BOLD_CHARACTER_WIDTH if is_bold else CHARACTER_WIDTH) / width
    return 1 if ratio <= 1 else ceil(ratio / WRAPPED_FILL_RATIO)


def estimate_text_height(texts: Sequence[str | None], size: float, width: float) -> float:
    return sum(count_lines(text, size, width) for text in texts) * size * LINE_HEIGHT


def estimate_name_height(name: str | None, size: float, width: float) -> float:
    return count_lines(name or OPEN_LABEL, size, width, is_bold=True) * size * NAME_LINE_HEIGHT


def list_detail_texts(turn: CurrentTurn) -> list[str | None]:
    """Return the end of `turn` and its successor."""
    return [turn.end_label, turn.successor and format_next_turn(turn.successor)]


def format_next_turn(turn: NextTurn) -> str:
    """Return text of about the length that the template renders."""
    return ", from ".join(filter(None, (f"Next: {turn.name or OPEN_LABEL}", *turn[1:])))
