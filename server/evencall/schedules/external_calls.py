"""Call that a group's members hold in their other groups."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from evencall.contexts import GroupContext
from evencall.domain.dates import DateRange
from evencall.domain.shifts import compute_shift_interval
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.schedule import Assignment

# Time zones and shift starts move another group's date by at most this much.
MAX_DATE_OFFSET_DAYS = 3

OtherMember = aliased(Member)
EXTERNAL_CALLS_QUERY = (
    select(Member.id, Assignment.date, Group.shift_start, Group.time_zone)
    .join(OtherMember, (OtherMember.user_id == Member.user_id) & (OtherMember.id != Member.id))
    .join(Assignment, Assignment.member_id == OtherMember.id)
    .join(Group, Group.id == OtherMember.group_id)
    .where(
        Member.group_id == bindparam("group_id"),
        Assignment.date.between(bindparam("start"), bindparam("end")),
    )
)


@dataclass(frozen=True)
class ExternalCall:
    member_id: str
    # This group's dates whose shift overlaps the call, and the one that overlaps it most.
    overlap_dates: DateRange
    nearest_date: date


def list_external_calls(context: GroupContext, date_range: DateRange) -> Iterator[ExternalCall]:
    group = context.group
    search_range = date_range.add_margin(MAX_DATE_OFFSET_DAYS)
    rows = context.session.execute(
        EXTERNAL_CALLS_QUERY,
        {"group_id": group.id, "start": search_range.start, "end": search_range.end},
    )
    for member_id, day, shift_start, time_zone in rows:
        starts_at, ends_at = compute_shift_interval(day, shift_start, ZoneInfo(time_zone))
        last_date = group.compute_shift_date(ends_at - timedelta.resolution)
        yield ExternalCall(
            member_id,
            overlap_dates=DateRange(group.compute_shift_date(starts_at), last_date),
            nearest_date=group.compute_shift_date(starts_at + (ends_at - starts_at) / 2),
        )
