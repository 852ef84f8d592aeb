"""A user's current and future calls in all of their groups."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import pairwise

from sqlalchemy import bindparam, select

from evencall.core.contexts import UserContext
from evencall.core.schedule.queries import (
    HAS_OTHER_POSITION,
    HORIZON,
    IS_MONTH_COMPLETE,
    group_holiday_labels,
)
from evencall.core.schedule.shift_schema import build_shift_response
from evencall.core.swaps.queries import list_slots_with_open_requests
from evencall.domain.dates import DateRange
from evencall.domain.slots import Slot
from evencall.features.schedules.schemas import MyCallResponse, MyScheduleResponse
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.position import Position
from evencall.models.schedule import Assignment

# The date of a shift in progress is at most this long before the UTC date.
LOOKBACK = timedelta(days=2)

MEMBERSHIPS_QUERY = (
    select(Member.id, Member.is_covering, Group)
    .join(Group, Group.id == Member.group_id)
    .where(Member.user_id == bindparam("user_id"))
)
CALLS_QUERY = (
    select(
        Assignment.member_id,
        Assignment.position_id,
        Assignment.date,
        Position.name.label("position_name"),
        HAS_OTHER_POSITION.label("has_other_position"),
        IS_MONTH_COMPLETE.label("is_month_complete"),
    )
    .join(Position, Position.id == Assignment.position_id)
    .where(
        Assignment.member_id.in_(bindparam("member_ids")),
        Assignment.date.between(bindparam("start"), bindparam("end")),
    )
    .order_by(Position.sort_order, Position.id)
)


def build_my_schedule(context: UserContext) -> MyScheduleResponse:
    calls = [call for call in _list_calls(context) if call.shift.ends_at > context.now]
    calls.sort(key=lambda call: call.shift.starts_at)
    _flag_overlaps(calls)
    return MyScheduleResponse(calls=calls)


def _list_calls(context: UserContext) -> list[MyCallResponse]:
    session, today = context.session, context.now.date()
    dates = DateRange(today - LOOKBACK, today + HORIZON)
    memberships = {
        row.id: row for row in session.execute(MEMBERSHIPS_QUERY, {"user_id": context.user.id})
    }
    member_ids = list(memberships)
    holiday_labels = {
        row.Group.id: group_holiday_labels(row.Group, dates) for row in memberships.values()
    }
    requested_slots = list_slots_with_open_requests(session, member_ids, context.now)
    parameters = {"member_ids": member_ids, "start": dates.start, "end": dates.end}
    calls = []
    for row in session.execute(CALLS_QUERY, parameters):
        _, is_covering, group = memberships[row.member_id]
        calls.append(
            MyCallResponse(
                group_id=group.id,
                group_name=group.name,
                site=group.site,
                time_zone=group.time_zone,
                is_covering=is_covering,
                position_id=row.position_id,
                position_name=row.position_name if row.has_other_position else None,
                date=row.date,
                shift=build_shift_response(row.date, group.shift_start, group.time_zone),
                holiday_labels=holiday_labels[group.id][row.date],
                is_draft=not row.is_month_complete,
                has_overlap=False,
                has_swap_request=Slot(row.position_id, row.date) in requested_slots,
            )
        )
    return calls


def _flag_overlaps(calls: Sequence[MyCallResponse]) -> None:
    """`calls` is in start order. Shifts last about a day, so any overlap includes a neighbor."""
    for earlier, later in pairwise(calls):
        if later.shift.starts_at < earlier.shift.ends_at:
            earlier.has_overlap = later.has_overlap = True
