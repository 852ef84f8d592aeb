"""Plans a change of the dated settings of a group or of one position. Nothing is written."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import date
from functools import cached_property
from typing import Any

from evencall.core.contexts import GroupContext
from evencall.core.schedule.reader import (
    compute_unfinished_dates,
    load_assigned_ranges,
    load_schedule,
    load_slot_calendar,
)
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.effective_dates import changes_slots_or_blocks, find_first_unstarted_date
from evencall.domain.group_calendar import GroupCalendar
from evencall.domain.schedule import Schedule
from evencall.domain.settings_effects import EffectKind, collect_effects
from evencall.domain.slot_calendar import SlotCalendar
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import InvalidInputError
from evencall.models.position import Position


@dataclass(frozen=True)
class SettingsChange:
    # Fields of CalendarSettings, or of PositionPattern if `position` is set.
    values: Mapping[str, Any]
    position: Position | None = None

    def omit_unchanged_values(self, calendar: SlotCalendar) -> "SettingsChange":
        timeline = self.position.patterns if self.position else calendar.group.settings
        values = {
            key: value
            for key, value in self.values.items()
            if value != getattr(timeline.latest, key)
        }
        return replace(self, values=values)

    def apply_to_calendar(self, calendar: SlotCalendar, effective_date: date) -> SlotCalendar:
        if self.position is None:
            settings = calendar.group.settings.apply_change(
                effective_date, lambda item: replace(item, **self.values)
            )
            return SlotCalendar(GroupCalendar(settings), calendar.positions)
        patterns = self.position.patterns.apply_change(
            effective_date, lambda item: replace(item, **self.values)
        )
        definition = replace(self.position.definition, patterns=patterns)
        return SlotCalendar(calendar.group, {**calendar.positions, definition.id: definition})


@dataclass(frozen=True)
class SettingsPlan:
    change: SettingsChange
    # date.min is every date.
    effective_date: date
    # Both have the calls from the day before effective_date.
    before: Schedule
    after: Schedule
    # The dates from effective_date that lie between the group's first and last call.
    scheduled_dates: DateRange

    @cached_property
    def effects(self) -> dict[EffectKind, list[Slot]]:
        return collect_effects(self.before, self.after, self.scheduled_dates)


def plan_settings_change(
    context: GroupContext, change: SettingsChange, effective_date: date | None
) -> SettingsPlan | None:
    """Return None if nothing changes.

    Only values that differ from the latest settings are applied. If none does, `effective_date`
    brings the latest settings forward to that date.
    """
    calendar = load_slot_calendar(context)
    if (difference := change.omit_unchanged_values(calendar)).values or effective_date is None:
        change = difference
    if not change.values:
        return None
    assigned_ranges = load_assigned_ranges(context).values()
    first_call_date = min((dates.start for dates in assigned_ranges), default=date.max)
    last_call_date = max((dates.end for dates in assigned_ranges), default=date.min)
    effective_date = effective_date or _compute_default_date(context, change, first_call_date)
    changed_calendar = change.apply_to_calendar(calendar, effective_date)
    if changed_calendar == calendar:
        return None
    _require_increasing_hand_offs(changed_calendar.group)
    first_date = effective_date - ONE_DAY if effective_date > date.min else date.min
    before = load_schedule(context, DateRange(first_date, date.max))
    after = replace(before, calendar=changed_calendar)
    scheduled_dates = DateRange(max(first_call_date, effective_date), last_call_date)
    return SettingsPlan(change, effective_date, before, after, scheduled_dates)


def _compute_default_date(
    context: GroupContext, change: SettingsChange, first_call_date: date
) -> date:
    dates = compute_unfinished_dates(context.now)
    has_finished_calls = first_call_date < dates.start
    # A past slot can have a cover and no holder, which first_call_date does not reflect.
    schedule = load_schedule(
        context, dates if has_finished_calls else replace(dates, start=date.min)
    )
    calendar, calls = schedule.calendar, schedule.staffed_calls
    if not has_finished_calls and all(
        call.definition.starts_at > context.now for call in calls.values()
    ):
        return date.min

    def apply_change(effective_date: date) -> SlotCalendar:
        return change.apply_to_calendar(calendar, effective_date)

    day = find_first_unstarted_date(calendar, apply_change, context.now)
    changed_calendar = apply_change(day)
    # A change of holidays removes calls of a position that skips them or runs only on them.
    position_ids = {slot.position_id for slot in calls if not changed_calendar.find_slot(slot)}
    if change.position and changes_slots_or_blocks(calendar, changed_calendar, day):
        position_ids.add(change.position.id)
    return max([day, *(slot.date + ONE_DAY for slot in calls if slot.position_id in position_ids)])


def _require_increasing_hand_offs(calendar: GroupCalendar) -> None:
    for version in calendar.settings.versions[1:]:
        starts_at, ends_at = calendar.compute_shift_interval(version.effective_date - ONE_DAY)
        if ends_at <= starts_at:
            detail = f"the hand-off on date={version.effective_date} is not after the one before it"
            raise InvalidInputError("hand_off_change_too_large", detail)
