"""Loads the hours that members work in their other groups."""

from collections.abc import Mapping

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session, aliased

from evencall.core.schedule.reader import load_calls
from evencall.domain.dates import DateRange
from evencall.domain.group_calendar import GroupCalendar
from evencall.domain.rules import Duty
from evencall.domain.slot_calendar import PositionDefinition, SlotCalendar
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.position import Position, build_position_definition

# Time zones and hand-offs move another group's date by at most this much.
MAX_DATE_OFFSET_DAYS = 3

OtherMember = aliased(Member)
IS_SAME_USER = (OtherMember.user_id == Member.user_id) & (OtherMember.id != Member.id)
# One row for each position of another group. The two arrays pair a member with their member there.
OTHER_POSITIONS_QUERY = (
    select(
        Position.__table__,
        Group.calendar_settings,
        func.array_agg(Member.id).label("member_ids"),
        func.array_agg(OtherMember.id).label("other_member_ids"),
    )
    .select_from(Member)
    .join(OtherMember, IS_SAME_USER)
    .join(Group, Group.id == OtherMember.group_id)
    .join(Position, Position.group_id == Group.id)
    .where(Member.id.in_(bindparam("member_ids")))
    .group_by(Group.id, Position.id)
)


def load_external_duties(
    session: Session, calendar_by_member: Mapping[str, GroupCalendar], dates: DateRange
) -> dict[str, list[Duty]]:
    """A duty counts on the date of the member's own group that contains its midpoint."""
    positions_by_group: dict[str, dict[str, PositionDefinition]] = {}
    calendars: dict[str, SlotCalendar] = {}
    memberships: set[tuple[str, str, str]] = set()
    parameters = {"member_ids": list(calendar_by_member)}
    for row in session.connection().execute(OTHER_POSITIONS_QUERY, parameters).all():
        positions = positions_by_group.setdefault(row.group_id, {})
        positions[row.id] = build_position_definition(row)
        calendars[row.group_id] = SlotCalendar(GroupCalendar(row.calendar_settings), positions)
        pairs = zip(row.member_ids, row.other_member_ids, strict=True)
        memberships.update((member_id, row.group_id, other_id) for member_id, other_id in pairs)

    other_ids = [other_id for _, _, other_id in memberships]
    schedules = load_calls(session, calendars, dates.add_margin(MAX_DATE_OFFSET_DAYS), other_ids)
    duties_by_member: dict[str, list[Duty]] = {member_id: [] for member_id in calendar_by_member}
    for member_id, group_id, other_id in sorted(memberships):
        for call, segment in schedules[group_id].list_member_segments(other_id):
            midpoint = segment.starts_at + (segment.ends_at - segment.starts_at) / 2
            day = calendar_by_member[member_id].compute_shift_date(midpoint)
            duty = Duty(day, segment.starts_at, segment.ends_at, call.definition.is_full_day)
            duties_by_member[member_id].append(duty)
    return duties_by_member
