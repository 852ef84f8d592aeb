"""Weekend blocks, and the terms that keep each one with one member."""

from collections.abc import Iterator, Set
from dataclasses import dataclass
from datetime import date

from evencall.domain.autofill.call_rules import CallRules, find_run
from evencall.domain.autofill.contract import SolveRequest
from evencall.domain.autofill.masks import MaskLayout
from evencall.domain.autofill.terms import PatternTerm, Rule
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.slots import Slot

SPLIT_COST = 2
# For a block that is whole in this range, but that its member cannot finish in the next.
FUTURE_SPLIT_COST = 1


@dataclass(frozen=True)
class Block:
    """One position's weekend block that has at least one slot to fill."""

    position_id: str
    open_dates: list[date]
    # The dates after end_date that the auto-fill of the next range will fill.
    future_dates: list[date]
    fixed_member_ids: set[str]


def generate_blocks(request: SolveRequest, fillable_slots: Set[Slot]) -> Iterator[Block]:
    weekends = dict.fromkeys(filter(None, map(request.rules.find_weekend_block, request.dates)))
    for position in request.positions:
        fixed_ids = {row.date: row.member_id for row in position.fixed_assignments}
        closed_dates = position.collect_closed_dates()
        for weekend in weekends:
            if open_dates := [day for day in weekend if Slot(position.id, day) in fillable_slots]:
                later_dates = DateRange(request.end_date + ONE_DAY, weekend.end)
                yield Block(
                    position.id,
                    open_dates,
                    future_dates=[day for day in later_dates if day not in closed_dates],
                    fixed_member_ids={fixed_ids[day] for day in weekend if day in fixed_ids},
                )


def build_whole_block_term(block: Block, layout: MaskLayout) -> PatternTerm:
    """Every block starts at SPLIT_COST. This term cancels it for a member who takes it whole."""
    slot_masks = tuple(layout.select_slots(block.position_id, [day]) for day in block.open_dates)
    return PatternTerm(Rule.SPLIT_BLOCK, slot_masks, weight=-SPLIT_COST)


def build_future_split_term(
    block: Block,
    layout: MaskLayout,
    rules: CallRules,
    fixed_call_dates: Set[date],
    unavailable_dates: Set[date],
) -> PatternTerm:
    """Return the pattern in which a member takes `block` but cannot take its future_dates."""
    required_masks = build_whole_block_term(block, layout).required_masks
    if unavailable_dates.isdisjoint(block.future_dates):
        # Then only calls just before the block prevent it, by making the run too long.
        call_dates = {*fixed_call_dates, *block.open_dates, *block.future_dates}
        run = find_run(call_dates, block.future_dates[-1])
        while rules.is_run_allowed(run):
            run = DateRange(run.start - ONE_DAY, run.end)
        required_masks += layout.select_each_date(day for day in run if day not in call_dates)
    return PatternTerm(Rule.SPLIT_BLOCK, required_masks, weight=FUTURE_SPLIT_COST)
