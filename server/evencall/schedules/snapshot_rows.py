"""Reads the rows of a snapshot as one JSON document.

Every calendar read loads a snapshot, and a statement costs the client more than all of its rows.
"""

from datetime import date, datetime, time
from itertools import chain

from pydantic import BaseModel
from sqlalchemy import ScalarSelect, SelectBase, Text, bindparam, func, literal_column, select
from sqlalchemy.orm import aliased

from evencall.contexts import GroupContext
from evencall.domain.availability import TimeOffType
from evencall.domain.dates import DateRange
from evencall.models.group import Group
from evencall.models.member import CallShare, Member
from evencall.models.position import Eligibility
from evencall.models.schedule import Assignment
from evencall.models.time_off import ApprovalStatus, TimeOff, WeekdayExclusion

# Time zones and shift starts move another group's date by at most this much.
MAX_DATE_OFFSET_DAYS = 3

GROUP_ID = bindparam("group_id", type_=Group.id.type)
OtherMember = aliased(Member)


class SnapshotRows(BaseModel):
    """Each field holds the rows of the query of the same name in QUERY_BY_FIELD."""

    members: list[tuple[str, datetime | None]]
    call_shares: list[tuple[str, date | None, int]]
    eligibilities: list[tuple[str, str]]
    time_off: list[tuple[str, date, date, TimeOffType, ApprovalStatus]]
    weekday_exclusions: list[tuple[str, int, date]]
    external_calls: list[tuple[str, date, time, str]]
    assignments: list[tuple[str, str, date]]


QUERY_BY_FIELD: dict[str, SelectBase] = {
    "members": (
        select(Member.id, Member.removed_at)
        .where(Member.group_id == GROUP_ID)
        .order_by(Member.sort_order)
    ),
    "call_shares": (
        select(CallShare.member_id, CallShare.start_date, CallShare.percent)
        .where(CallShare.group_id == GROUP_ID)
        .order_by(CallShare.start_date.nulls_first())
    ),
    "eligibilities": select(Eligibility.member_id, Eligibility.position_id).where(
        Eligibility.group_id == GROUP_ID, Eligibility.accrual_end_date.is_(None)
    ),
    "time_off": (
        select(
            TimeOff.member_id, TimeOff.start_date, TimeOff.end_date, TimeOff.type, TimeOff.status
        )
        .where(
            TimeOff.group_id == GROUP_ID,
            TimeOff.end_date >= bindparam("start"),
            TimeOff.start_date <= bindparam("end"),
            TimeOff.status != ApprovalStatus.DECLINED,
        )
        .order_by(TimeOff.start_date, TimeOff.id)
    ),
    "weekday_exclusions": select(
        WeekdayExclusion.member_id, WeekdayExclusion.weekday, WeekdayExclusion.start_date
    ).where(
        WeekdayExclusion.group_id == GROUP_ID, WeekdayExclusion.status != ApprovalStatus.DECLINED
    ),
    "external_calls": (
        select(Member.id, Assignment.date, Group.shift_start, Group.time_zone)
        .join(OtherMember, (OtherMember.user_id == Member.user_id) & (OtherMember.id != Member.id))
        .join(Assignment, Assignment.member_id == OtherMember.id)
        .join(Group, Group.id == OtherMember.group_id)
        .where(
            Member.group_id == GROUP_ID,
            Assignment.date.between(bindparam("external_start"), bindparam("external_end")),
        )
    ),
    "assignments": (
        select(Assignment.member_id, Assignment.position_id, Assignment.date)
        .where(
            Assignment.group_id == GROUP_ID,
            Assignment.date.between(bindparam("start"), bindparam("end")),
            Assignment.member_id.is_not(None),
        )
        .order_by(Assignment.date, Assignment.position_id)
    ),
}


def _aggregate_rows(query: SelectBase) -> ScalarSelect[object]:
    """Return the rows of `query`, in its order, as a JSON array of arrays."""
    rows = func.json_agg(func.json_build_array(*query.subquery().columns))
    return select(func.coalesce(rows, func.json_build_array())).scalar_subquery()


DOCUMENT_ENTRIES = [
    (literal_column(f"'{name}'", Text), _aggregate_rows(query))
    for name, query in QUERY_BY_FIELD.items()
]
DOCUMENT_QUERY = select(func.json_build_object(*chain(*DOCUMENT_ENTRIES)).cast(Text))


def load_snapshot_rows(context: GroupContext, dates: DateRange) -> SnapshotRows:
    external_dates = dates.add_margin(MAX_DATE_OFFSET_DAYS)
    parameters = {
        "group_id": context.group.id,
        "start": dates.start,
        "end": dates.end,
        "external_start": external_dates.start,
        "external_end": external_dates.end,
    }
    document = context.session.execute(DOCUMENT_QUERY, parameters).scalar_one()
    return SnapshotRows.model_validate_json(document)
