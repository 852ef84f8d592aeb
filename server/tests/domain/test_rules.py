import pytest

from evencall.domain.dates import DateRange
from evencall.domain.rules import CallRules, WeekendBlock, find_run
from evencall.domain.slots import Slot
from tests.support.solve_requests import get_date, list_dates

THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY = list_dates(4, 5, 6, 7, 8)
BLOCK_RULES = CallRules(max_consecutive=2, weekend_block=WeekendBlock.FRIDAY_TO_SUNDAY)


@pytest.mark.parametrize(
    ("weekend_block", "expected"),
    [
        (WeekendBlock.OFF, None),
        (WeekendBlock.SATURDAY_TO_SUNDAY, DateRange(SATURDAY, SUNDAY)),
        (WeekendBlock.FRIDAY_TO_SUNDAY, DateRange(FRIDAY, SUNDAY)),
    ],
)
def test_find_weekend_block_returns_dates_of_setting(weekend_block, expected):
    assert CallRules(2, weekend_block).find_weekend_block(SATURDAY) == expected


@pytest.mark.parametrize("weekend_block", WeekendBlock)
def test_friday_is_weekend_day_only_in_friday_block(weekend_block):
    expected = weekend_block is WeekendBlock.FRIDAY_TO_SUNDAY

    assert CallRules(2, weekend_block).is_weekend_day(FRIDAY) == expected


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        (THURSDAY, FRIDAY, True),
        (FRIDAY, SUNDAY, True),
        (THURSDAY, SATURDAY, False),
        (FRIDAY, MONDAY, False),
    ],
)
def test_run_exceeds_max_consecutive_only_within_block(start, end, expected):
    assert BLOCK_RULES.is_run_allowed(DateRange(start, end)) == expected


@pytest.mark.parametrize(
    ("call_days", "expected"), [([8], 1), ([13], 2), ([6, 14], None), ([8, 9], None)]
)
def test_find_short_rest_returns_free_days_to_separate_run(call_days, expected):
    rules = CallRules(max_consecutive=3, min_days_between_calls=3)

    assert rules.find_short_rest(list_dates(*call_days), get_date(10)) == expected


@pytest.mark.parametrize(
    ("other_slot", "expected"),
    [
        (Slot("primary", SUNDAY), True),
        (Slot("primary", FRIDAY), False),
        (Slot("primary", MONDAY), False),
        (Slot("backup", SUNDAY), False),
    ],
)
def test_block_is_split_by_other_member_on_another_of_its_days(other_slot, expected):
    assert BLOCK_RULES.is_block_split({other_slot: "b"}, "a", Slot("primary", FRIDAY)) == expected


def test_find_run_joins_calls_on_both_sides():
    assert find_run({THURSDAY, SATURDAY, MONDAY}, FRIDAY) == DateRange(THURSDAY, SATURDAY)
