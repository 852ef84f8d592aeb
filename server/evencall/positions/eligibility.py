"""Starts and ends a member's eligibility for a position."""

from collections.abc import Collection

from sqlalchemy import func, select

from evencall.contexts import GroupContext
from evencall.domain.dates import ONE_DAY
from evencall.models.position import Eligibility
from evencall.models.schedule import Assignment


def grant_eligibility(
    context: GroupContext, position_ids: Collection[str], member_ids: Collection[str]
) -> None:
    """Make each member eligible for each position, owing nothing for days already assigned."""
    last_assigned_dates = context.session.execute(
        select(Assignment.position_id, func.max(Assignment.date))
        .where(Assignment.position_id.in_(position_ids), Assignment.member_id.is_not(None))
        .group_by(Assignment.position_id)
    )
    start_dates = {position_id: day + ONE_DAY for position_id, day in last_assigned_dates}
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
