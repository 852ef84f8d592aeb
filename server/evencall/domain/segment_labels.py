"""What pages, feeds and documents say about one segment of a call."""

from collections.abc import Iterable

from evencall.domain.formatting import format_short_time
from evencall.domain.schedule import ResolvedCall
from evencall.domain.segments import Segment
from evencall.domain.slot_calendar import SlotCalendar


def list_named_member_ids(calls: Iterable[ResolvedCall]) -> list[str]:
    """Return the holders and the covers of `calls`, in order of their first appearance."""
    member_ids = (
        member_id
        for call in calls
        for member_id in (call.member_id, *(item.member_id for item in call.segments))
    )
    return list(filter(None, dict.fromkeys(member_ids)))


def find_covered_member_id(call: ResolvedCall, segment: Segment) -> str | None:
    """Return the holder, if another member works `segment`."""
    return call.member_id if segment.member_id not in (None, call.member_id) else None


def is_whole_group_day(calendar: SlotCalendar, call: ResolvedCall) -> bool:
    """Return whether `call` is one segment from the group's hand-off to the next."""
    position_id, day = call.slot
    has_own_shifts = calendar.positions[position_id].patterns.get_value(day).shifts
    return len(call.segments) == 1 and not has_own_shifts


def format_segment_hours(calendar: SlotCalendar, call: ResolvedCall, segment: Segment) -> str:
    """Return `5 PM–7 AM`. A start after the date of the slot also has its weekday."""
    zone = calendar.group.get_zone(call.slot.date)
    start = segment.starts_at.astimezone(zone)
    if call.definition.is_full_day and len(call.segments) == 1:
        return f"24 h from {format_short_time(start)}"
    end = calendar.group.compute_local_time(segment.ends_at)
    weekday = f"{start:%a} " if start.date() > call.slot.date else ""
    return f"{weekday}{format_short_time(start)}–{format_short_time(end)}"
