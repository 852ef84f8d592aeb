"""The hours that members work in their other groups."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session, aliased

from evencall.domain.group_calendar import GroupCalendar
from evencall.domain.rules import Duty
from evencall.domain.schedule import Schedule
from evencall.domain.slot_calendar import PositionDefinition, SlotCalendar
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.position import Position, build_position_definition

# Time zones and hand-offs move another group's date by at most this much.
MAX_DATE_OFFSET_DAYS = 3

OtherMember = aliased(Member)
LINKS = (
    select(Member.id, OtherMember.id.label("other_id"), OtherMember.group_id)
    .join(OtherMember, (OtherMember.user_id == Member.user_id) & (OtherMember.id != Member.id))
    .where(Member.group_id.in_(bindparam("group_ids")))
    .cte()
)
RELATED_GROUP_IDS = select(LINKS.c.group_id).union(
    select(Group.id).where(Group.id.in_(bindparam("group_ids")))
)
# One row for each position. The two arrays pair a member with their member in that row's group.
RELATED_POSITIONS_QUERY = (
    select(
        Position.__table__,
        Group.calendar_settings,
        func.array_agg(LINKS.c.id).filter(LINKS.c.id.is_not(None)).label("member_ids"),
        func.array_agg(LINKS.c.other_id).filter(LINKS.c.id.is_not(None)).label("other_ids"),
    )
    .join(Group, Group.id == Position.group_id)
    .outerjoin(LINKS, LINKS.c.group_id == Group.id)
    .where(Group.id.in_(RELATED_GROUP_IDS))
    .group_by(Group.id, Position.id)
    .order_by(Position.sort_order, Position.id)
)


class OtherMembership(NamedTuple):
    group_id: str
    member_id: str


@dataclass
class RelatedGroups:
    """Some groups, and every group that shares a user with one of them."""

    calendars: dict[str, SlotCalendar] = field(default_factory=dict)
    # Keyed by the id of a member of the requested groups.
    memberships: dict[str, set[OtherMembership]] = field(default_factory=dict)


def load_related_groups(session: Session, groups: Sequence[Group]) -> RelatedGroups:
    related = RelatedGroups()
    positions_by_group: dict[str, dict[str, PositionDefinition]] = {}
    parameters = {"group_ids": [group.id for group in groups]}
    session.flush()
    for row in session.connection().execute(RELATED_POSITIONS_QUERY, parameters).all():
        positions = positions_by_group.setdefault(row.group_id, {})
        positions[row.id] = build_position_definition(row)
        calendar = GroupCalendar(row.calendar_settings)
        related.calendars[row.group_id] = SlotCalendar(calendar, positions)
        for member_id, other_id in zip(row.member_ids or (), row.other_ids or (), strict=True):
            membership = OtherMembership(row.group_id, other_id)
            related.memberships.setdefault(member_id, set()).add(membership)
    return related


def list_external_duties(
    calendar: GroupCalendar, memberships: set[OtherMembership], schedules: Mapping[str, Schedule]
) -> list[Duty]:
    """A duty counts on the date of `calendar`, the member's own, that contains its midpoint."""
    duties = []
    for group_id, member_id in sorted(memberships):
        for call, segment in schedules[group_id].list_member_segments(member_id):
            midpoint = segment.starts_at + (segment.ends_at - segment.starts_at) / 2
            day = calendar.compute_shift_date(midpoint)
            duties.append(
                Duty(day, segment.starts_at, segment.ends_at, call.definition.is_full_day)
            )
    return duties
