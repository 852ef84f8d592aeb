"""The choices of the wall layouts. The screenshot tests check in a browser that pages fit."""

import pytest

from evencall.features.public.board_layout import compute_board_layout
from evencall.features.public.day_list import DayLine
from evencall.features.public.on_call_card import CurrentTurn, NextTurn, OnCallCard
from evencall.features.public.page_layout import PageLayout


def build_card(position_count=1, name="Amara Okafor"):
    successor = NextTurn("Ben Lindqvist", None, None)
    turn = CurrentTurn(None, name, None, "Until tomorrow at 7:00 AM", successor, None)
    return OnCallCard("Cardiology", "", "Central Time", True, [turn] * position_count, [], None)


@pytest.mark.parametrize(("group_count", "is_compact"), [(30, False), (100, True)])
def test_board_omits_details_only_when_crowded(group_count, is_compact):
    layout = compute_board_layout("Riverside", [build_card()] * group_count, False)

    assert layout.is_compact is is_compact


def test_board_of_100_groups_has_type_of_12_pixels_on_1080_lines():
    layout = compute_board_layout("Riverside", [build_card()] * 100, False)

    assert 1080 / layout.short_side >= 12


def test_board_allows_for_wrapped_names():
    short, wrapped = (
        compute_board_layout("Riverside", [build_card(name=name)] * 20, False)
        for name in ("Li", "Fernández-Villalobos y Castellanos")
    )

    assert wrapped.short_side > short.short_side


def test_page_with_12_positions_and_their_hours_lists_days_in_two_rows():
    days = [[DayLine("Night", "Amara Okafor", "7 PM – 7 AM")] * 12] * 15

    layout = PageLayout(build_card(12), days, 12)

    assert 8 <= layout.count_day_columns(layout.landscape) < 15
