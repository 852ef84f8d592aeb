"""Builds the month that the calendar shows."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time
from functools import lru_cache

from evencall.core.contexts import GroupContext
from evencall.core.schedule.conflict_schema import AssignedConflictResponse, build_call_conflicts
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.shift_schema import (
    build_call_shift_response,
    build_segment_responses,
    build_shift_response,
)
from evencall.core.schedule.snapshot import load_snapshot
from evencall.domain.dates import DateRange, get_month_range
from evencall.domain.group_calendar import GroupCalendar
from evencall.domain.schedule import ResolvedCall
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.features.schedules.schemas import DayAssignmentResponse, DayResponse, MonthResponse
from evencall.models.schedule import MonthStatus

CACHED_MONTH_COUNT = 128
# A shift ends within this many days of its date's midnight in UTC, in any time zone.
SHIFT_MARGIN_DAYS = 3


@dataclass(frozen=True)
class MonthInputs:
    """Everything that the month's response depends on."""

    month: str
    status: MonthStatus
    # In display order, which a comparison of two snapshots ignores.
    position_ids: tuple[str, ...]
    # The result of _clamp_minute. It decides only which conflicts are of past hours.
    minute: datetime
    snapshot: ScheduleSnapshot = field(hash=False)


def render_month_json(context: GroupContext, month: str) -> str:
    """Return a serialized MonthResponse. Its rows are read from the database on every call."""
    snapshot = load_snapshot(context, get_month_range(month), includes_limits=False)
    status = MonthStatus.COMPLETE if find_complete_months(context, [month]) else MonthStatus.DRAFT
    position_ids = tuple(snapshot.schedule.calendar.positions)
    minute = _clamp_minute(context.now, month)
    return _serialize_month(MonthInputs(month, status, position_ids, minute, snapshot))


def _clamp_minute(now: datetime, month: str) -> datetime:
    """Return `now` without its seconds, or a constant while no shift of `month` can end."""
    dates = get_month_range(month).add_margin(SHIFT_MARGIN_DAYS)
    start, end = (datetime.combine(day, time.min, UTC) for day in (dates.start, dates.end))
    return min(max(now.replace(second=0, microsecond=0), start), end)


@lru_cache(CACHED_MONTH_COUNT)
def _serialize_month(inputs: MonthInputs) -> str:
    """After a change, every open app requests the same month; equal rows are then checked once."""
    snapshot, dates = inputs.snapshot, get_month_range(inputs.month)
    calendar = snapshot.schedule.calendar.group
    assignments = defaultdict(list)
    for call in snapshot.schedule.list_calls(dates):
        conflicts = build_call_conflicts(snapshot, call, inputs.minute)
        assignments[call.slot.date].append(build_assignment_response(calendar, call, conflicts))
    holiday_labels = calendar.group_holiday_labels(dates)
    out_member_ids = _group_out_member_ids(snapshot, dates)
    days = [
        DayResponse(
            date=day,
            shift=build_shift_response(
                *calendar.compute_shift_interval(day), calendar.get_zone(day)
            ),
            holiday_labels=holiday_labels[day],
            out_member_ids=out_member_ids[day],
            assignments=assignments[day],
        )
        for day in dates
    ]
    return MonthResponse(month=inputs.month, status=inputs.status, days=days).model_dump_json()


def _group_out_member_ids(
    snapshot: ScheduleSnapshot, dates: DateRange
) -> defaultdict[date, list[str]]:
    calendar, member_ids_by_date = snapshot.schedule.calendar.group, defaultdict(list)
    for member_id, availability in snapshot.availability_by_member.items():
        removed_at = availability.removed_at
        removal_date = calendar.compute_shift_date(removed_at) if removed_at else date.max
        for day in availability.collect_out_dates(dates):
            if day < removal_date:
                member_ids_by_date[day].append(member_id)
    return member_ids_by_date


def build_assignment_response(
    calendar: GroupCalendar, call: ResolvedCall, conflicts: list[AssignedConflictResponse]
) -> DayAssignmentResponse:
    block_period = call.definition.block_period
    return DayAssignmentResponse(
        position_id=call.slot.position_id,
        member_id=call.member_id,
        shift=build_call_shift_response(calendar, call),
        segments=build_segment_responses(calendar, call),
        block_start_date=block_period.start if block_period else None,
        conflicts=conflicts,
    )
