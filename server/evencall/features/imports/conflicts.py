"""Finds the conflicts that an import would bring."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace
from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.schedule.reader import HORIZON
from evencall.core.schedule.snapshot import load_snapshot
from evencall.domain.availability import Availability, TimeOffPeriod
from evencall.domain.call_shares import FULL_SHARE_PERCENT, DatedShare
from evencall.domain.conflicts import Conflict, ConflictKind
from evencall.domain.dates import DateRange
from evencall.domain.schedule import Schedule
from evencall.domain.segments import Segment
from evencall.domain.slots import Slot
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.features.imports.plan import ImportPlan

# A slot, a member who works in it, and one of that member's conflicts.
MemberConflict = tuple[Slot, str, Conflict]


def find_conflicts(
    context: GroupContext, plan: ImportPlan, schedule: Schedule
) -> dict[tuple[Slot, str], list[Conflict]]:
    """Check every imported call for overlaps, and the calls still to be worked against every rule.

    `schedule` is the result of the import. The keys are in date order.
    """
    found = [*_find_overlaps(plan, schedule), *_find_upcoming_conflicts(context, plan)]
    conflicts = defaultdict(list)
    for slot, member_id, conflict in sorted(dict.fromkeys(found), key=lambda item: item[0].date):
        conflicts[slot, member_id].append(conflict)
    return conflicts


def _find_overlaps(plan: ImportPlan, schedule: Schedule) -> Iterator[MemberConflict]:
    for member_id in {name.member_id for name in plan.names if name.member_id}:
        segments = schedule.list_member_segments(member_id)
        running: list[tuple[Slot, Segment]] = []
        for call, segment in sorted(segments, key=lambda item: item[1].starts_at):
            running = [item for item in running if item[1].ends_at > segment.starts_at]
            for other_slot, _ in running:
                for slot, other in ((call.slot, other_slot), (other_slot, call.slot)):
                    if slot in plan.changes.writes:
                        kind = ConflictKind.OTHER_POSITION
                        yield slot, member_id, Conflict(kind, position_id=other.position_id)
            running.append((call.slot, segment))


def _find_upcoming_conflicts(context: GroupContext, plan: ImportPlan) -> Iterator[MemberConflict]:
    today = context.current_shift_date
    last_date = max([plan.dates.end, *(entry.end_date for entry in plan.time_off)])
    first_date = min([plan.dates.start, *(entry.start_date for entry in plan.time_off)])
    dates = DateRange(max(first_date, today), min(last_date, today + HORIZON))
    if not dates:
        return
    snapshot = _apply_plan(load_snapshot(context, dates), plan)
    days_off = {
        (entry.member_id, day)
        for entry in plan.time_off
        for day in DateRange(entry.start_date, entry.end_date).compute_overlap(dates)
    }
    for call in snapshot.schedule.list_calls(dates):
        for segment in call.segments:
            member_id, slot = segment.member_id, call.slot
            if member_id and (slot in plan.changes.writes or (member_id, slot.date) in days_off):
                conflicts = snapshot.list_conflicts(member_id, slot, segment)
                yield from ((slot, member_id, conflict) for conflict in conflicts)


def _apply_plan(snapshot: ScheduleSnapshot, plan: ImportPlan) -> ScheduleSnapshot:
    position_ids = set(plan.schedule.calendar.positions)
    availabilities = dict(snapshot.availability_by_member) | {
        member.id: Availability([DatedShare(date.min, FULL_SHARE_PERCENT)], position_ids)
        for member in plan.new_members
    }
    for availability in availabilities.values():
        availability.position_ids = {
            *availability.position_ids,
            *(item.id for item in plan.new_positions),
        }
    for member_id, time_off_type, start_date, end_date in plan.time_off:
        period = TimeOffPeriod(DateRange(start_date, end_date), time_off_type)
        availabilities[member_id].time_off.append(period)
    return replace(
        snapshot,
        schedule=plan.apply_writes(snapshot.schedule),
        availability_by_member=availabilities,
    )
