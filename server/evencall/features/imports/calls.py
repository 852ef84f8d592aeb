"""Turns the people that a file names for one slot into its holder and its covers."""

from collections.abc import Iterable, Sequence
from datetime import datetime, time
from typing import NamedTuple

from evencall.domain.dates import ONE_DAY
from evencall.domain.group_calendar import GroupCalendar
from evencall.domain.schedule import StoredCall
from evencall.domain.segments import CoverPeriod, Segment, build_cover, compute_segments
from evencall.domain.slot_calendar import SlotDefinition


class TimedMember(NamedTuple):
    member_id: str
    # Local times. None is the shift's own start or end.
    start_time: time | None
    end_time: time | None


def build_covers(
    calendar: GroupCalendar, definition: SlotDefinition, members: Sequence[TimedMember]
) -> tuple[CoverPeriod, ...] | None:
    """Return None if a time lies outside the shift."""

    def list_instants(local_time: time | None, default: datetime) -> list[datetime]:
        if local_time is None:
            return [default]
        days = (definition.slot.date, definition.slot.date + ONE_DAY)
        return [calendar.compute_instant(day, local_time) for day in days]

    covers = []
    for member_id, start_time, end_time in members:
        intervals = [
            (starts_at, ends_at)
            for starts_at in list_instants(start_time, definition.starts_at)
            for ends_at in list_instants(end_time, definition.ends_at)
            if definition.starts_at <= starts_at < ends_at <= definition.ends_at
        ]
        if not intervals:
            return None
        covers.append(build_cover(definition, member_id, *intervals[0]))
    return tuple(covers)


def build_call_without_holder(
    definition: SlotDefinition, covers: tuple[CoverPeriod, ...], stored_member_id: str | None
) -> StoredCall:
    """Where the covers fill the shift, as `until noon` and `from noon` do, the first holds it."""
    segments = compute_segments(definition, None, covers, {})
    if any(segment.member_id is None for segment in segments):
        return StoredCall(stored_member_id, covers)
    holder_id = segments[0].member_id
    other_covers = tuple(
        build_cover(definition, member_id, starts_at, ends_at)
        for member_id, starts_at, ends_at, _ in segments
        if member_id and member_id != holder_id
    )
    return StoredCall(holder_id, other_covers)


def list_hand_offs(segments: Iterable[Segment]) -> list[tuple[datetime, str | None]]:
    """Return when the member on call changes, and to whom."""
    hand_offs: list[tuple[datetime, str | None]] = []
    for segment in segments:
        if not hand_offs or hand_offs[-1][1] != segment.member_id:
            hand_offs.append((segment.starts_at, segment.member_id))
    return hand_offs
