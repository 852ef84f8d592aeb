"""Builds the month that the calendar shows."""

from collections import defaultdict
from datetime import date

from sqlalchemy import bindparam, select

from evencall.core.contexts import GroupContext
from evencall.core.schedule.queries import group_holiday_labels
from evencall.core.schedule.shift_schema import build_shift_response
from evencall.core.schedule.snapshot import build_snapshot
from evencall.core.schedule.snapshot_rows import (
    GROUP_ID,
    QUERY_BY_FIELD,
    SnapshotRows,
    build_date_parameters,
    select_documents,
)
from evencall.domain.conflicts import UNDATED_CONFLICT_KINDS, ScheduleSnapshot
from evencall.domain.dates import DateRange, get_month_range
from evencall.domain.slots import Slot
from evencall.features.schedules.schemas import DayAssignmentResponse, DayResponse, MonthResponse
from evencall.models.position import Position
from evencall.models.schedule import MonthSchedule, MonthStatus


class MonthRows(SnapshotRows):
    positions: list[tuple[str, date | None, date | None]]
    # Empty for a month that was never completed.
    statuses: list[tuple[MonthStatus]]


MONTH_QUERY = select_documents(
    {
        **QUERY_BY_FIELD,
        "positions": (
            select(Position.id, Position.start_date, Position.end_date)
            .where(Position.group_id == GROUP_ID)
            .order_by(Position.sort_order)
        ),
        "statuses": select(MonthSchedule.status).where(
            MonthSchedule.group_id == GROUP_ID, MonthSchedule.month == bindparam("month")
        ),
    }
).where(bindparam("group_id") == GROUP_ID)


def build_month_response(context: GroupContext, month: str) -> MonthResponse:
    group = context.group
    dates = get_month_range(month)
    parameters = {"group_id": group.id, "month": month, **build_date_parameters(dates)}
    _, document = context.session.execute(MONTH_QUERY, parameters).one()
    rows = MonthRows.model_validate_json(document)
    snapshot = build_snapshot(group, rows)
    active_dates_by_position = {
        position_id: DateRange(start_date or date.min, end_date or date.max)
        for position_id, start_date, end_date in rows.positions
    }
    holiday_labels = group_holiday_labels(group, dates)
    out_member_ids = _group_out_member_ids(snapshot, dates)
    current_shift_date = context.current_shift_date
    days = [
        DayResponse(
            date=day,
            shift=build_shift_response(day, group.shift_start, group.time_zone),
            holiday_labels=holiday_labels[day],
            out_member_ids=out_member_ids[day],
            assignments=[
                _build_assignment(snapshot, slot, has_ended=day < current_shift_date)
                for position_id, active_dates in active_dates_by_position.items()
                if (slot := Slot(position_id, day)) in snapshot.assignments or day in active_dates
            ],
        )
        for day in dates
    ]
    status = rows.statuses[0][0] if rows.statuses else MonthStatus.DRAFT
    return MonthResponse(month=month, status=status, days=days)


def _group_out_member_ids(
    snapshot: ScheduleSnapshot, dates: DateRange
) -> defaultdict[date, list[str]]:
    member_ids_by_date = defaultdict(list)
    for member_id, availability in snapshot.availability_by_member.items():
        for day in availability.collect_out_dates(dates):
            if not availability.is_removed_on(day):
                member_ids_by_date[day].append(member_id)
    return member_ids_by_date


def _build_assignment(
    snapshot: ScheduleSnapshot, slot: Slot, *, has_ended: bool
) -> DayAssignmentResponse:
    member_id = snapshot.assignments.get(slot)
    conflicts = snapshot.list_conflicts(member_id, slot) if member_id else []
    if has_ended:
        conflicts = [item for item in conflicts if item.kind not in UNDATED_CONFLICT_KINDS]
    return DayAssignmentResponse(
        position_id=slot.position_id, member_id=member_id, conflicts=conflicts
    )
