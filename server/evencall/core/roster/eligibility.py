"""Starts and ends a member's eligibility for a position."""

from collections.abc import Collection

from sqlalchemy import delete, func, update

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import list_current_eligibilities
from evencall.core.roster.members import list_members
from evencall.core.schedule.reader import load_assigned_ranges
from evencall.domain.dates import ONE_DAY
from evencall.infrastructure.errors import NotFoundError
from evencall.models.position import Eligibility


def grant_eligibility(
    context: GroupContext, position_ids: Collection[str], member_ids: Collection[str]
) -> None:
    """Make each member eligible for each position, with no fair share of assigned days."""
    ranges = load_assigned_ranges(context)
    start_dates = {position_id: dates.end + ONE_DAY for position_id, dates in ranges.items()}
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
        for row in list_current_eligibilities(context)
        if row.position_id == position_id
    }
    granted_ids = active_ids.intersection(member_ids).difference(period_by_member)
    revoked_ids = active_ids.intersection(period_by_member).difference(member_ids)
    grant_eligibility(context, [position_id], granted_ids)
    _end_periods(context, [period_by_member[key] for key in revoked_ids])


def end_member_eligibility(context: GroupContext, member_id: str) -> None:
    periods = [row for row in list_current_eligibilities(context) if row.member_id == member_id]
    _end_periods(context, periods)


def _end_periods(context: GroupContext, periods: list[Eligibility]) -> None:
    """Limit each period to the dates scheduled so far, and to the current shift.

    The member can get none of the days that are filled later, so they accrue no share of them.
    They still accrue in the months in which they hold a call.
    """
    ranges = load_assigned_ranges(context)
    is_ending = Eligibility.id.in_([period.id for period in periods])
    context.session.execute(
        delete(Eligibility).where(is_ending, Eligibility.position_id.not_in(ranges))
    )
    for position_id in {period.position_id for period in periods}.intersection(ranges):
        dates = ranges[position_id]
        context.session.execute(
            update(Eligibility)
            .where(is_ending, Eligibility.position_id == position_id)
            .values(
                accrual_start_date=func.greatest(Eligibility.accrual_start_date, dates.start),
                accrual_end_date=min(dates.end, context.current_shift_date),
            )
        )
