"""Starts and ends a member's eligibility for a position."""

from collections.abc import Collection
from datetime import date

from sqlalchemy import func, select

from evencall.contexts import GroupContext
from evencall.domain.dates import ONE_DAY
from evencall.errors import NotFoundError
from evencall.members.queries import list_members
from evencall.models.position import Eligibility
from evencall.models.schedule import Assignment
from evencall.positions.queries import list_eligibilities


def load_last_assigned_dates(
    context: GroupContext, position_ids: Collection[str]
) -> dict[str, date]:
    """Return the last assigned date of each of `position_ids` that has one."""
    rows = context.session.execute(
        select(Assignment.position_id, func.max(Assignment.date))
        .where(Assignment.position_id.in_(position_ids), Assignment.member_id.is_not(None))
        .group_by(Assignment.position_id)
    )
    return dict(rows.all())


def grant_eligibility(
    context: GroupContext, position_ids: Collection[str], member_ids: Collection[str]
) -> None:
    """Make each member eligible for each position, owing nothing for days already assigned."""
    last_dates = load_last_assigned_dates(context, position_ids)
    start_dates = {position_id: day + ONE_DAY for position_id, day in last_dates.items()}
    context.session.add_all(
        Eligibility(
            group_id=context.group.id,
            position_id=position_id,
            member_id=member_id,
            accrual_start_date=start_dates.get(position_id),
        )
        for position_id in position_ids
        for member_id in member_ids
    )


def set_eligible_members(
    context: GroupContext, position_id: str, member_ids: Collection[str]
) -> None:
    """Make exactly `member_ids` eligible among the active members. Removed members are ignored."""
    members = list_members(context)
    if unknown_ids := set(member_ids) - {member.id for member in members}:
        raise NotFoundError("member_not_found", f"group has no member_id={min(unknown_ids)}")
    active_ids = {member.id for member in members if not member.removed_at}
    period_by_member = {
        row.member_id: row
        for row in list_eligibilities(context)
        if row.position_id == position_id and row.accrual_end_date is None
    }
    granted_ids = active_ids.intersection(member_ids).difference(period_by_member)
    revoked_ids = active_ids.intersection(period_by_member).difference(member_ids)
    grant_eligibility(context, [position_id], granted_ids)
    _end_periods(context, position_id, [period_by_member[key] for key in revoked_ids])


def _end_periods(context: GroupContext, position_id: str, periods: list[Eligibility]) -> None:
    """After the end date, a member accrues only in the months in which they still hold a call."""
    last_assigned_date = load_last_assigned_dates(context, [position_id]).get(position_id)
    for period in periods:
        if last_assigned_date is None:
            context.session.delete(period)
        else:
            period.accrual_end_date = min(last_assigned_date, context.current_shift_date)
