"""Loads each member's call shares, eligibility and requests."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from evencall.core.roster.time_off import load_time_off_periods
from evencall.domain.availability import Availability
from evencall.domain.call_shares import DatedShare
from evencall.domain.dates import DateRange
from evencall.models.group import Group
from evencall.models.member import CallShare, Member
from evencall.models.position import Eligibility

POSITION_IDS = select(func.array_agg(Eligibility.position_id)).where(
    Eligibility.member_id == Member.id, Eligibility.accrual_end_date.is_(None)
)
# One row for each call share of a member.
MEMBERS_QUERY = (
    select(
        Member.id,
        Member.group_id,
        Member.removed_at,
        POSITION_IDS.scalar_subquery().label("position_ids"),
        CallShare.start_date,
        CallShare.percent,
    )
    .join(CallShare, CallShare.member_id == Member.id)
    .where(Member.group_id.in_(bindparam("group_ids")))
    .order_by(Member.sort_order, CallShare.start_date.nulls_first())
)


def load_availabilities(
    session: Session, groups: Sequence[Group], dates: DateRange
) -> dict[str, dict[str, Availability]]:
    """Return every member's availability on `dates`, by group id and then by member id.

    `external_duties` stays empty; a snapshot has them.
    """
    group_ids = [group.id for group in groups]
    parameters = {"group_ids": group_ids}
    availabilities_by_group: dict[str, dict[str, Availability]] = {key: {} for key in group_ids}
    availabilities: dict[str, Availability] = {}
    session.flush()
    for row in session.connection().execute(MEMBERS_QUERY, parameters).all():
        member_id, group_id, removed_at, position_ids, start_date, percent = row
        if member_id not in availabilities:
            availability = Availability(position_ids=set(position_ids or ()), removed_at=removed_at)
            availabilities[member_id] = availabilities_by_group[group_id][member_id] = availability
        availabilities[member_id].call_shares.append(DatedShare(start_date or date.min, percent))
    for member_id, periods in load_time_off_periods(session, group_ids, dates).items():
        availabilities[member_id].time_off = [item for item in periods if not item.is_wish]
        availabilities[member_id].wishes = [item for item in periods if item.is_wish]
    return availabilities_by_group
