"""Resolves the slots that the Day Sheet reads and writes."""

from evencall.core.contexts import GroupContext
from evencall.core.schedule.queries import find_complete_months
from evencall.domain.dates import ONE_DAY, format_month
from evencall.domain.schemas import MAX_YEAR, ApiModel, CalendarDate, Id
from evencall.domain.slots import Slot
from evencall.models.position import Position


def list_block_slots(context: GroupContext, position: Position, slot: Slot) -> list[Slot]:
    """Return `slot` and the editable slots of its weekend block, in date order.

    Days in a complete month, and earlier days whose shift has begun, keep their assignee.
    """
    block = context.group.call_rules.find_weekend_block(slot.date)
    if block is None:
        return [slot]
    first_date = min(slot.date, context.current_shift_date + ONE_DAY)
    complete_months = find_complete_months(context, map(format_month, block))
    editable_slots = {
        Slot(position.id, day)
        for day in block
        if day >= first_date
        and day.year <= MAX_YEAR
        and position.is_active_on(day)
        and format_month(day) not in complete_months
    }
    return sorted(editable_slots | {slot})


class SlotSelection(ApiModel):
    position_id: Id
    date: CalendarDate
    # Extends the selection to the editable days of the date's weekend block, if it has one.
    includes_weekend_block: bool = False
