"""Loads what a public page or a board may show: the calls of public positions, and their names."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime

from sqlalchemy.orm import Session

from evencall.core.schedule.reader import load_calls, load_slot_calendars
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.schedule import ResolvedCall
from evencall.domain.slot_calendar import SlotCalendar
from evencall.features.public.turns import OnCall, resolve_on_call
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group

UPCOMING_DAY_COUNT = 14


@dataclass(frozen=True)
class PublicCalendar:
    group: Group
    now: datetime
    # The group's calendar date.
    today: date
    # Has every position.
    slots: SlotCalendar
    # Those that are public, and active on a date that the page reads. In display order.
    position_ids: list[str]

    @property
    def last_date(self) -> date:
        return self.today + UPCOMING_DAY_COUNT * ONE_DAY

    def compute_dates(self, upcoming_day_count: int) -> DateRange:
        """Start at yesterday, whose shifts can still be running."""
        return DateRange(self.today - ONE_DAY, self.today + upcoming_day_count * ONE_DAY)


@dataclass(frozen=True)
class PublicSchedule:
    calendar: PublicCalendar
    # By date and position.
    calls: list[ResolvedCall]
    on_call: OnCall

    def list_hand_offs(self) -> list[datetime]:
        """Return the later instants at which a segment begins or ends."""
        segments = (segment for call in self.calls for segment in call.segments)
        instants = (instant for item in segments for instant in (item.starts_at, item.ends_at))
        return [instant for instant in instants if instant > self.calendar.now]


def load_public_calendars(
    transaction: Transaction, groups: Sequence[Group]
) -> list[PublicCalendar]:
    slot_calendars = load_slot_calendars(transaction.session, groups)
    return [_build_calendar(group, slot_calendars[group.id], transaction.now) for group in groups]


def load_public_schedules(
    session: Session, calendars: Sequence[PublicCalendar], upcoming_day_count: int
) -> list[PublicSchedule]:
    """Use one SQL statement, or none if `calendars` is empty."""
    if not calendars:
        return []
    ranges = [calendar.compute_dates(upcoming_day_count) for calendar in calendars]
    all_dates = DateRange(min(item.start for item in ranges), max(item.end for item in ranges))
    schedules = load_calls(session, {item.group.id: item.slots for item in calendars}, all_dates)
    results = []
    for calendar, dates in zip(calendars, ranges, strict=True):
        position_ids = calendar.position_ids
        all_calls = schedules[calendar.group.id].list_calls(dates)
        calls = [call for call in all_calls if call.slot.position_id in position_ids]
        on_call = resolve_on_call(calls, position_ids, calendar.now)
        results.append(PublicSchedule(calendar, calls, on_call))
    return results


def _build_calendar(group: Group, slots: SlotCalendar, now: datetime) -> PublicCalendar:
    calendar = PublicCalendar(group, now, slots.group.compute_local_time(now).date(), slots, [])
    dates = calendar.compute_dates(UPCOMING_DAY_COUNT)
    position_ids = [
        position.id
        for position in slots.positions.values()
        if position.is_public and position.active_dates.compute_overlap(dates)
    ]
    return replace(calendar, position_ids=position_ids)
