"""The agreed swaps and the covers that a save in the Day Sheet can affect."""

from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.schedule.reader import load_schedule, load_slot_calendar
from evencall.core.schedule.selection import list_editable_slots
from evencall.core.swaps.queries import list_agreed_swaps
from evencall.domain.dates import DateRange
from evencall.features.schedules.schemas import CommitmentResponse


def list_commitments(context: GroupContext, day: date) -> list[CommitmentResponse]:
    """Check each slot of `day` and the editable slots of its block."""
    calendar = load_slot_calendar(context)
    selected_slots = [item.slot for item in calendar.list_slots(DateRange(day, day))]
    slots = list_editable_slots(context, selected_slots)
    schedule = load_schedule(context, {slot.date for slot in slots})
    party_ids_by_slot = {
        slot: sorted(swap.party_ids)
        for swap in list_agreed_swaps(context, slots)
        for slot in swap.slots
    }
    commitments = (
        CommitmentResponse(
            **call.slot._asdict(),
            member_id=call.member_id,
            swap_member_ids=party_ids_by_slot.get(call.slot, []),
            cover_member_ids=sorted(
                {item.member_id for item in call.segments if item.member_id and item.cover_id}
            ),
        )
        for call in filter(None, map(schedule.find_call, slots))
    )
    return [item for item in commitments if item.swap_member_ids or item.cover_member_ids]
