"""Loads everything that the scheduling rules read."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from evencall.contexts import GroupContext
from evencall.domain.availability import Availability, TimeOffPeriod
from evencall.domain.call_shares import DatedShare
from evencall.domain.conflicts import ScheduleSnapshot
from evencall.domain.dates import DateRange
from evencall.domain.shifts import compute_shift_interval
from evencall.domain.slots import Slot
from evencall.models.group import Group
from evencall.models.time_off import ApprovalStatus
from evencall.schedules.snapshot_rows import (
    QUERY_BY_FIELD,
    SnapshotRows,
    build_document_query,
    build_snapshot_parameters,
)

SNAPSHOT_QUERY = build_document_query(QUERY_BY_FIELD)


def load_snapshot(context: GroupContext, date_range: DateRange) -> ScheduleSnapshot:
    parameters = build_snapshot_parameters(context.group.id, date_range)
    document = context.session.execute(SNAPSHOT_QUERY, parameters).scalar_one()
    return build_snapshot(context.group, SnapshotRows.model_validate_json(document))


def build_snapshot(group: Group, rows: SnapshotRows) -> ScheduleSnapshot:
    assignments = {
        Slot(position_id, day): member_id for member_id, position_id, day in rows.assignments
    }
    return ScheduleSnapshot(group.call_rules, assignments, _build_availabilities(group, rows))


def _build_availabilities(group: Group, rows: SnapshotRows) -> dict[str, Availability]:
    availabilities = {}
    for member_id, removed_at in rows.members:
        removal_date = group.compute_shift_date(removed_at) if removed_at else None
        availabilities[member_id] = Availability(removal_date=removal_date)
    for member_id, start_date, percent in rows.call_shares:
        availabilities[member_id].call_shares.append(DatedShare(start_date or date.min, percent))
    for member_id, position_id in rows.eligibilities:
        availabilities[member_id].position_ids.add(position_id)
    for member_id, start_date, end_date, time_off_type, status in rows.time_off:
        is_pending = status is ApprovalStatus.PENDING
        period = TimeOffPeriod(DateRange(start_date, end_date), time_off_type, is_pending)
        availabilities[member_id].time_off.append(period)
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
