"""Fits a public page on a wall display. Lengths are in rem and mirror its style sheet."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial

from evencall.features.public.day_list import DayLine
from evencall.features.public.on_call_card import CurrentTurn, OnCallCard
from evencall.features.public.wall_layout import (
    LINE_HEIGHT,
    Screen,
    estimate_name_height,
    estimate_text_height,
    find_smallest_screen,
    format_next_turn,
    list_detail_texts,
)

SIDE_PADDING = 2
# The page's padding and gaps, the date, and the heading of the list of days.
FIXED_HEIGHT = 6.25
MIN_DAY_WIDTH = 21
NOTE_SIZE = 0.8125
LONG_NAME_LENGTH = 24
# In em of the "On call now" card.
BUTTON_HEIGHT, TURN_GAP = 3.2, 1.5


@dataclass(frozen=True)
class PageStyle:
    # The short side of the display at the preferred type size.
    landscape_short_side: float
    portrait_short_side: float
    now_size: float
    # In em of the "On call now" card.
    name_size: float
    turn_width: float
    day_size: float


SINGLE_POSITION_STYLE = PageStyle(43.5, 38.8, 1.3, 2.6, turn_width=15, day_size=1)
FEW_POSITIONS_STYLE = PageStyle(58.8, 48.9, 1.3, 1.8, turn_width=15, day_size=0.85)
MANY_POSITIONS_STYLE = PageStyle(76.9, 66.2, 1.35, 1.8, turn_width=13.5, day_size=1)


class PageLayout:
    def __init__(
        self, card: OnCallCard, days: Sequence[Sequence[DayLine]], position_count: int
    ) -> None:
        self._card, self._is_single = card, position_count <= 1
        self.style = FEW_POSITIONS_STYLE if position_count < 4 else MANY_POSITIONS_STYLE
        if self._is_single:
            self.style = SINGLE_POSITION_STYLE
        # A name on call now is never cut; a long one gets smaller type.
        has_long_name = any(len(turn.name or "") > LONG_NAME_LENGTH for turn in card.running)
        self.name_size = round(self.style.name_size * (0.7 if has_long_name else 1), 2)
        self._day_heights = list(map(self._compute_day_height, days))
        self.landscape = find_smallest_screen(self.style.landscape_short_side, True, self._has_room)
        self.portrait = find_smallest_screen(self.style.portrait_short_side, False, self._has_room)

    def count_day_columns(self, screen: Screen) -> int:
        if self._is_single:
            return 1
        min_count = 5 if screen.width > screen.height else 3
        return max(min_count, int(screen.width / MIN_DAY_WIDTH))

    def _compute_day_height(self, lines: Sequence[DayLine]) -> float:
        """A line of the list is never wrapped."""
        if self._is_single:
            return max(len(lines), 1) * (LINE_HEIGHT + 0.05) + 0.75
        line_count = 1 + len(lines) + NOTE_SIZE * sum(bool(line.note) for line in lines)
        return line_count * (LINE_HEIGHT + 0.03) * self.style.day_size + 1.5

    def _has_room(self, screen: Screen) -> bool:
        width, count = screen.width - 2 * SIDE_PADDING, self.count_day_columns(screen)
        heights = self._day_heights
        days_height = sum(
            max(heights[index : index + count]) for index in range(0, len(heights), count)
        )
        free_height = (
            screen.height
            - FIXED_HEIGHT
            - estimate_name_height(self._card.group_name, 1.625, width * 0.55)
            - estimate_text_height([self._card.site], 1.125, width * 0.55)
        )
        if self._is_single and screen.width > screen.height:
            return max(self._estimate_now_height(width * 0.58), days_height) <= free_height
        return self._estimate_now_height(width) + days_height <= free_height

    def _estimate_now_height(self, card_width: float) -> float:
        card, size = self._card, self.style.now_size
        padding = 2 if self._is_single else 1.125
        width = (card_width - 2 * padding) / size
        if card.running:
            count = int((width + TURN_GAP) / (self.style.turn_width + TURN_GAP))
            count = max(min(count, len(card.running)), 1)
            estimate = partial(
                self._estimate_turn_height, width=(width + TURN_GAP) / count - TURN_GAP
            )
            heights = list(map(estimate, card.running))
            rows = (heights[index : index + count] for index in range(0, len(heights), count))
            height = 1 + sum(max(row) + 0.75 for row in rows)
        else:
            height = estimate_name_height("Nobody is on call now", self.name_size, width)
            height += estimate_text_height(list(map(format_next_turn, card.upcoming)), 1, width)
        return (height + BUTTON_HEIGHT * bool(card.phone_link)) * size + 2 * padding

    def _estimate_turn_height(self, turn: CurrentTurn, width: float) -> float:
        texts = [
            turn.position_name,
            turn.covered_name and f"Covering for {turn.covered_name}",
            *list_detail_texts(turn),
        ]
        height = estimate_name_height(turn.name, self.name_size, width)
        if turn.phone_link:
            label = f"Call {turn.position_name}: {turn.phone_link.label}"
            height += estimate_text_height([label], 1.2, width - 2) + TURN_GAP
        return height + estimate_text_height(texts, 1, width)
