"""Loads what the public page may show."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import bindparam, select

from evencall.core.contexts import GroupContext
from evencall.core.schedule.reader import load_schedule
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.schedule import ResolvedCall, Schedule
from evencall.domain.slot_calendar import PositionDefinition
from evencall.infrastructure.encryption import hash_token
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.member import Member

UPCOMING_DAY_COUNT = 14

GROUP_QUERY = select(Group).where(Group.public_token_hash == bindparam("token_hash"))
NAMES_QUERY = select(Member.id, Member.display_name).where(Member.group_id == bindparam("group_id"))


class PublicCall(NamedTuple):
    position_name: str
    # None while nobody is on call.
    display_name: str | None


@dataclass(frozen=True)
class PublicSchedule:
    group: Group
    now: datetime
    # The group's current day, which is yesterday before the hand-off.
    shift_date: date
    # The group's calendar date and the UPCOMING_DAY_COUNT days after it.
    listed_dates: DateRange
    # The public positions that are active on shift_date or on a listed date.
    positions: dict[str, PositionDefinition]
    schedule: Schedule
    name_by_member: dict[str, str]

    def list_current_calls(self) -> list[PublicCall]:
        calls = self._list_public_calls(DateRange(self.shift_date, self.shift_date).add_margin(1))
        segments = ((call, call.find_segment(self.now)) for call in calls)
        return [self._build_call(call, item.member_id) for call, item in segments if item]

    def list_calls(self, day: date) -> list[PublicCall]:
        calls = self._list_public_calls(DateRange(day, day))
        return [self._build_call(call, call.segments[-1].member_id) for call in calls]

    def _list_public_calls(self, dates: DateRange) -> list[ResolvedCall]:
        return [
            call
            for call in self.schedule.list_calls(dates)
            if call.slot.position_id in self.positions
        ]

    def _build_call(self, call: ResolvedCall, member_id: str | None) -> PublicCall:
        display_name = self.name_by_member[member_id] if member_id else None
        return PublicCall(self.positions[call.slot.position_id].name, display_name)


def load_public_schedule(transaction: Transaction, token: str) -> PublicSchedule | None:
    """Return None if no group has `token`."""
    session, now = transaction.session, transaction.now
    group = session.scalar(GROUP_QUERY, {"token_hash": hash_token(token)})
    if group is None:
        return None
    today, shift_date = (
        group.calendar.compute_local_time(now).date(),
        group.calendar.compute_shift_date(now),
    )
    listed_dates = DateRange(today, today + UPCOMING_DAY_COUNT * ONE_DAY)
    shown_dates = DateRange(min(today, shift_date), listed_dates.end)
    schedule = load_schedule(GroupContext(transaction, group), shown_dates.add_margin(1))
    positions = {
        position.id: position
        for position in schedule.calendar.positions.values()
        if position.is_public and position.active_dates.compute_overlap(shown_dates)
    }
    names = {
        row.id: row.display_name for row in session.execute(NAMES_QUERY, {"group_id": group.id})
    }
    return PublicSchedule(group, now, shift_date, listed_dates, positions, schedule, names)
