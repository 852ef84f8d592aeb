"""Loads everything that the scheduling rules read."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import group_call_shares
from evencall.core.roster.time_off import group_time_off_periods
from evencall.core.schedule.snapshot_rows import (
    GROUP_ID,
    QUERY_BY_FIELD,
    SnapshotRows,
    build_date_parameters,
    select_documents,
)
from evencall.domain.availability import Availability
from evencall.domain.conflicts import ScheduleSnapshot
from evencall.domain.dates import DateRange
from evencall.domain.shifts import compute_shift_interval
from evencall.domain.slots import Slot
from evencall.models.group import Group

SNAPSHOTS_QUERY = select_documents(QUERY_BY_FIELD).where(GROUP_ID.in_(bindparam("group_ids")))


def load_snapshot(context: GroupContext, date_range: DateRange) -> ScheduleSnapshot:
    return load_snapshots(context.session, [context.group], date_range)[context.group.id]


def load_snapshots(
    session: Session, groups: Sequence[Group], date_range: DateRange
) -> dict[str, ScheduleSnapshot]:
    """Return the snapshots by group id, using one SQL statement."""
    parameters = {"group_ids": [group.id for group in groups], **build_date_parameters(date_range)}
    rows_by_group = {
        group_id: SnapshotRows.model_validate_json(document)
        for group_id, document in session.execute(SNAPSHOTS_QUERY, parameters)
    }
    return {group.id: build_snapshot(group, rows_by_group[group.id]) for group in groups}


def build_snapshot(group: Group, rows: SnapshotRows) -> ScheduleSnapshot:
    assignments = {
        Slot(position_id, day): member_id for member_id, position_id, day in rows.assignments
    }
    return ScheduleSnapshot(group.call_rules, assignments, _build_availabilities(group, rows))


def _build_availabilities(group: Group, rows: SnapshotRows) -> dict[str, Availability]:
    call_shares = group_call_shares(rows.call_shares)
    time_off = group_time_off_periods(rows.time_off)
    availabilities = {}
    for member_id, removed_at in rows.members:
        availabilities[member_id] = Availability(
            call_shares=call_shares[member_id],
            time_off=time_off[member_id],
            removal_date=group.compute_removal_date(removed_at),
        )
    for member_id, position_id in rows.eligibilities:
        availabilities[member_id].position_ids.add(position_id)
    for member_id, weekday, start_date in rows.weekday_exclusions:
        availabilities[member_id].exclusion_start_by_weekday[weekday] = start_date
    for member_id, day, shift_start, time_zone in rows.external_calls:
        starts_at, ends_at = compute_shift_interval(day, shift_start, ZoneInfo(time_zone))
        _add_external_call(availabilities[member_id], group, starts_at, ends_at)
    return availabilities


def _add_external_call(
    availability: Availability, group: Group, starts_at: datetime, ends_at: datetime
) -> None:
    """Record a shift in another group under the dates of `group` whose shifts it overlaps."""
    first_date = group.compute_shift_date(starts_at)
    last_date = group.compute_shift_date(ends_at - timedelta.resolution)
    midpoint_date = group.compute_shift_date(starts_at + (ends_at - starts_at) / 2)
    availability.external_overlap_dates.update(DateRange(first_date, last_date))
    availability.external_call_dates.add(midpoint_date)
