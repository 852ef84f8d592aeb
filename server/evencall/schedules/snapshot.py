"""Loads everything that the scheduling rules read, in a fixed number of SQL statements."""

from sqlalchemy import select

from evencall.contexts import GroupContext
from evencall.domain.availability import Availability, TimeOffPeriod
from evencall.domain.conflicts import ScheduleSnapshot
from evencall.domain.dates import DateRange
from evencall.domain.rules import RULE_MARGIN_DAYS
from evencall.members.queries import load_call_shares
from evencall.models.member import Member
from evencall.models.position import Eligibility
from evencall.models.time_off import ApprovalStatus, TimeOff, WeekdayExclusion
from evencall.schedules.external_calls import list_external_calls
from evencall.schedules.queries import load_assignments

AvailabilityByMember = dict[str, Availability]


def load_snapshot(context: GroupContext, date_range: DateRange) -> ScheduleSnapshot:
    loaded_range = date_range.add_margin(RULE_MARGIN_DAYS)
    availabilities = _load_members(context)
    _add_time_off(context, loaded_range, availabilities)
    _add_weekday_exclusions(context, availabilities)
    for call in list_external_calls(context, loaded_range):
        availabilities[call.member_id].external_overlap_dates.update(call.overlap_dates)
        availabilities[call.member_id].external_call_dates.add(call.nearest_date)
    assignments = load_assignments(context, loaded_range)
    return ScheduleSnapshot(context.group.call_rules, assignments, availabilities)


def _load_members(context: GroupContext) -> AvailabilityByMember:
    call_shares = load_call_shares(context)
    is_eligible = (Eligibility.member_id == Member.id) & Eligibility.accrual_end_date.is_(None)
    rows = context.session.execute(
        select(Member.id, Member.removed_at, Eligibility.position_id)
        .outerjoin(Eligibility, is_eligible)
        .where(Member.group_id == context.group.id)
        .order_by(Member.sort_order)
    )
    availabilities: AvailabilityByMember = {}
    for member_id, removed_at, position_id in rows:
        if member_id not in availabilities:
            availabilities[member_id] = Availability(
                call_shares=call_shares[member_id],
                removal_date=context.group.compute_shift_date(removed_at) if removed_at else None,
            )
        if position_id:
            availabilities[member_id].position_ids.add(position_id)
    return availabilities


def _add_time_off(
    context: GroupContext, date_range: DateRange, availabilities: AvailabilityByMember
) -> None:
    rows = context.session.execute(
        select(
            TimeOff.member_id, TimeOff.start_date, TimeOff.end_date, TimeOff.type, TimeOff.status
        )
        .where(
            TimeOff.group_id == context.group.id,
            TimeOff.end_date >= date_range.start,
            TimeOff.start_date <= date_range.end,
            TimeOff.status != ApprovalStatus.DECLINED,
        )
        .order_by(TimeOff.start_date, TimeOff.id)
    )
    for member_id, start_date, end_date, time_off_type, status in rows:
        is_pending = status is ApprovalStatus.PENDING
        period = TimeOffPeriod(DateRange(start_date, end_date), time_off_type, is_pending)
        availabilities[member_id].time_off.append(period)


def _add_weekday_exclusions(context: GroupContext, availabilities: AvailabilityByMember) -> None:
    rows = context.session.execute(
        select(
            WeekdayExclusion.member_id, WeekdayExclusion.weekday, WeekdayExclusion.start_date
        ).where(
            WeekdayExclusion.group_id == context.group.id,
            WeekdayExclusion.status != ApprovalStatus.DECLINED,
        )
    )
    for member_id, weekday, start_date in rows:
        availabilities[member_id].exclusion_start_by_weekday[weekday] = start_date
