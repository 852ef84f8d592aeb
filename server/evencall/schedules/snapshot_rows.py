"""Reads the rows of a snapshot as one JSON document.

Every calendar read loads a snapshot, and a statement costs the client more than all of its rows.
"""

from collections.abc import Mapping
from datetime import date, datetime, time
from itertools import chain

from pydantic import BaseModel
from sqlalchemy import (
    ScalarSelect,
    Select,
    SelectBase,
    Text,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import aliased

from evencall.domain.availability import TimeOffType
from evencall.domain.dates import DateRange
from evencall.domain.rules import RULE_MARGIN_DAYS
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
            # Without an upper bound PostgreSQL expects a third of the group's history to match,
            # rejects the prepared plan, and plans the whole statement on every execution.
            TimeOff.end_date.between(bindparam("start"), date.max),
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


def build_document_query(query_by_field: Mapping[str, SelectBase]) -> Select[str]:
    entries = [
        (literal_column(f"'{name}'", Text), _aggregate_rows(query))
        for name, query in query_by_field.items()
    ]
    return select(func.json_build_object(*chain(*entries)).cast(Text))


def build_snapshot_parameters(group_id: str, date_range: DateRange) -> dict[str, object]:
    dates = date_range.add_margin(RULE_MARGIN_DAYS)
    external_dates = dates.add_margin(MAX_DATE_OFFSET_DAYS)
    return {
        "group_id": group_id,
        "start": dates.start,
        "end": dates.end,
        "external_start": external_dates.start,
        "external_end": external_dates.end,
    }
