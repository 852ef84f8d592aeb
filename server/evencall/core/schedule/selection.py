"""Resolves the slots that the Day Sheet reads and writes."""

from collections.abc import Collection

from evencall.core.contexts import GroupContext
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import load_slot_calendar
from evencall.domain.dates import format_month
from evencall.domain.schemas import MAX_YEAR, ApiModel, CalendarDate, Id
from evencall.domain.slots import Slot


def list_editable_slots(context: GroupContext, slots: Collection[Slot]) -> list[Slot]:
    """Return `slots` and the editable slots of their blocks, by position and date.

    Days in a complete month, and earlier days whose shift has begun, keep their assignee.
    """
    calendar = load_slot_calendar(context)
    block_slots = [
        item.slot
        for slot in slots
        for item in filter(None, map(calendar.find_slot, calendar.list_block_slots(slot)))
        if item.slot >= slot or item.starts_at > context.now
    ]
    complete_months = find_complete_months(
        context, (format_month(item.date) for item in block_slots)
    )
    editable_slots = {
        item
        for item in block_slots
        if item.date.year <= MAX_YEAR and format_month(item.date) not in complete_months
    }
    return sorted(editable_slots.union(slots))


class SlotSelection(ApiModel):
    position_id: Id
    date: CalendarDate
    # Extends the selection to the editable days of the date's block, if it has one.
    includes_block: bool = False
