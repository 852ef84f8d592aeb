"""Encodes a set of calls as the bits of an integer, so that counting them is one AND."""

from collections.abc import Iterable
from datetime import date
from functools import reduce
from itertools import count
from operator import or_

from evencall.domain.autofill.call_rules import RULE_MARGIN_DAYS
from evencall.domain.autofill.contract import SolveRequest
from evencall.domain.slots import Slot

Mask = int


def merge_masks(masks: Iterable[Mask]) -> Mask:
    return reduce(or_, masks, 0)


class MaskLayout:
    """Gives a bit to each slot, each date of an external call, and each holiday in a position.

    Holidays have their own bits so that two holidays on one date count twice. Dates more than
    RULE_MARGIN_DAYS outside the range affect no rule and have no bits.
    """

    def __init__(self, request: SolveRequest) -> None:
        bits = (1 << index for index in count())
        dates = list(request.dates.add_margin(RULE_MARGIN_DAYS))
        self._external_bits = {day: next(bits) for day in dates}
        self._slot_bits = {
            position.id: {day: next(bits) for day in dates} for position in request.positions
        }
        self._holiday_masks: dict[str, dict[date, Mask]] = {key: {} for key in self._slot_bits}
        for holiday in request.holidays:
            if holiday.date in request.dates:
                for masks in self._holiday_masks.values():
                    masks[holiday.date] = masks.get(holiday.date, 0) | next(bits)

    def encode_calls(self, slots: Iterable[Slot], external_dates: Iterable[date] = ()) -> Mask:
        """Return the bits that are set for a member who holds `slots` and `external_dates`."""
        calls = merge_masks(self._external_bits.get(day, 0) for day in external_dates)
        for position_id, day in slots:
            calls |= self._slot_bits[position_id].get(day, 0)
            calls |= self._holiday_masks[position_id].get(day, 0)
        return calls

    def select_slots(self, position_id: str, dates: Iterable[date]) -> Mask:
        return merge_masks(self._slot_bits[position_id].get(day, 0) for day in dates)

    def select_holidays(self, position_id: str) -> Mask:
        return merge_masks(self._holiday_masks[position_id].values())

    def select_dates(self, dates: Iterable[date]) -> Mask:
        """Return the mask of any call on `dates`, in any position or in another group."""
        sources = [self._external_bits, *self._slot_bits.values()]
        return merge_masks(bits.get(day, 0) for day in dates for bits in sources)

    def select_each_date(self, dates: Iterable[date]) -> tuple[Mask, ...]:
        return tuple(self.select_dates([day]) for day in dates)
