"""Fits a board on a wall display. Lengths are in rem and mirror `public_board.css.jinja`."""

from collections.abc import Sequence
from typing import NamedTuple

from evencall.features.public.on_call_card import OnCallCard
from evencall.features.public.wall_layout import (
    BOLD_CHARACTER_WIDTH,
    CHARACTER_WIDTH,
    LINE_HEIGHT,
    Screen,
    count_lines,
    estimate_name_height,
    estimate_text_height,
    find_smallest_screen,
    format_next_turn,
    list_detail_texts,
)

COLUMN_WIDTH, TEXT_WIDTH, GAP, SIDE_PADDING = 15, 13.25, 0.75, 1.5
HEADER_HEIGHT, TITLE_SIZE = 4.5, 1.625
UNAVAILABLE_CARD_HEIGHT, HIDDEN_SCHEDULE_HEIGHT = 12, 7
DETAIL_SIZE, LINK_MARGIN = 0.875, 0.25
BOLD_FILL_RATIO = CHARACTER_WIDTH / BOLD_CHARACTER_WIDTH
NO_CALL_TEXT = "There is no call in the next two weeks."
MIN_SHORT_SIDE = 34.5
# Beyond this, the type is below 12 pixels on a 1920 by 1080 display.
MAX_DETAILED_SHORT_SIDE = 90


class CardStyle(NamedTuple):
    # The padding and margins of a card.
    spacing: float
    turn_gap: float
    text_size: float
    name_size: float
    shows_details: bool


DETAILED_STYLE = CardStyle(2.5, 0.75, text_size=1, name_size=1.25, shows_details=True)
COMPACT_STYLE = CardStyle(1.25, 0.25, text_size=0.8125, name_size=1, shows_details=False)


class BoardLayout(NamedTuple):
    # Of the display, in either orientation.
    short_side: float
    # Whether a wall display omits the end of each turn and the next member.
    is_compact: bool


def compute_board_layout(
    name: str, cards: Sequence[OnCallCard], has_unavailable: bool
) -> BoardLayout:
    def find_short_side(style: CardStyle) -> float:
        heights: list[float] = [UNAVAILABLE_CARD_HEIGHT] if has_unavailable else []
        heights += (_estimate_card_height(card, cards[0].time_zone_label, style) for card in cards)
        screens = (
            find_smallest_screen(
                MIN_SHORT_SIDE, is_landscape, lambda screen: _has_room(screen, name, heights)
            )
            for is_landscape in (True, False)
        )
        return max(min(screen) for screen in screens)

    short_side = find_short_side(DETAILED_STYLE)
    if short_side <= MAX_DETAILED_SHORT_SIDE:
        return BoardLayout(short_side, is_compact=False)
    return BoardLayout(find_short_side(COMPACT_STYLE), is_compact=True)


def _has_room(screen: Screen, name: str, card_heights: Sequence[float]) -> bool:
    """Cards fill the columns in order, and none is divided."""
    width = screen.width - 2 * SIDE_PADDING
    title_height = estimate_name_height(name, TITLE_SIZE, width * 0.6)
    column_height = screen.height - HEADER_HEIGHT - title_height
    column_count, used_height = 1, 0.0
    for height in card_heights:
        if height > column_height:
            return False
        used_height += height
        if used_height > column_height:
            column_count, used_height = column_count + 1, height
    return column_count * (COLUMN_WIDTH + GAP) - GAP <= width


def _estimate_card_height(card: OnCallCard, time_zone_label: str, style: CardStyle) -> float:
    """A card names its time zone unless it is the board's `time_zone_label`."""
    title = f"{card.group_name} {card.site}"
    title_line_count = count_lines(title, style.text_size, TEXT_WIDTH, is_bold=True)
    height = style.spacing + title_line_count * style.text_size * LINE_HEIGHT
    texts = [card.time_zone_label if card.time_zone_label != time_zone_label else None]
    links = [card.phone_link and f"Call {card.phone_link.label}"]
    details: list[str | None] = []
    for index, turn in enumerate(card.running):
        height += estimate_name_height(turn.name, style.name_size, TEXT_WIDTH)
        height += style.turn_gap if index else 0
        texts += (turn.position_name, turn.covered_name and f"Covering for {turn.covered_name}")
        links.append(turn.phone_link and f"Call {turn.position_name}: {turn.phone_link.label}")
        details += list_detail_texts(turn)
    if not card.has_public_position:
        height += HIDDEN_SCHEDULE_HEIGHT
    elif not card.running:
        height += estimate_name_height("Nobody is on call now", style.name_size, TEXT_WIDTH)
        details += list(map(format_next_turn, card.upcoming)) or [NO_CALL_TEXT]
    height += LINK_MARGIN * sum(map(bool, links))
    height += estimate_text_height(links, style.text_size, TEXT_WIDTH * BOLD_FILL_RATIO)
    height += estimate_text_height(texts, style.text_size, TEXT_WIDTH)
    return height + style.shows_details * estimate_text_height(details, DETAIL_SIZE, TEXT_WIDTH)
