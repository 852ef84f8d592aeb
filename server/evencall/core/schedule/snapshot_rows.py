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

from evencall.core.roster.members import CallShareRow, select_call_shares
from evencall.core.roster.time_off import TimeOffRow, select_time_off_periods
from evencall.domain.dates import DateRange
from evencall.domain.rules import RULE_MARGIN_DAYS
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.position import Eligibility
from evencall.models.schedule import Assignment
from evencall.models.time_off import ApprovalStatus, WeekdayExclusion

# Time zones and shift starts move another group's date by at most this much.
MAX_DATE_OFFSET_DAYS = 3

RequestedGroup = aliased(Group, name="requested_group")
# Literal SQL, because SQLAlchemy would add RequestedGroup to each subquery's own FROM clause.
GROUP_ID = literal_column("requested_group.id", Group.id.type)
OtherMember = aliased(Member)


class SnapshotRows(BaseModel):
    """Each field holds the rows of the query of the same name in QUERY_BY_FIELD."""

    members: list[tuple[str, datetime | None]]
    call_shares: list[CallShareRow]
    eligibilities: list[tuple[str, str]]
    time_off: list[TimeOffRow]
    weekday_exclusions: list[tuple[str, int, date]]
    external_calls: list[tuple[str, date, time, str]]
    assignments: list[tuple[str, str, date]]


QUERY_BY_FIELD: dict[str, SelectBase] = {
    "members": (
        select(Member.id, Member.removed_at)
        .where(Member.group_id == GROUP_ID)
        .order_by(Member.sort_order)
    ),
    "call_shares": select_call_shares(GROUP_ID),
    "eligibilities": select(Eligibility.member_id, Eligibility.position_id).where(
        Eligibility.group_id == GROUP_ID, Eligibility.accrual_end_date.is_(None)
    ),
    "time_off": select_time_off_periods(GROUP_ID, bindparam("start"), bindparam("end")),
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


def select_documents(query_by_field: Mapping[str, SelectBase]) -> Select[str, str]:
    """Select the id and the document of each group. The caller filters on GROUP_ID."""
    entries = [
        (literal_column(f"'{name}'", Text), _aggregate_rows(query))
        for name, query in query_by_field.items()
    ]
    document = func.json_build_object(*chain(*entries)).cast(Text)
    return select(GROUP_ID, document).select_from(RequestedGroup)


def build_date_parameters(date_range: DateRange) -> dict[str, date]:
    dates = date_range.add_margin(RULE_MARGIN_DAYS)
    external_dates = dates.add_margin(MAX_DATE_OFFSET_DAYS)
    return {
        "start": dates.start,
        "end": dates.end,
        "external_start": external_dates.start,
        "external_end": external_dates.end,
    }
