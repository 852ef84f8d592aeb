"""Changes the dated settings of a group or of one position. Worked shifts keep theirs."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import date
from typing import Any

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import list_active_members
from evencall.core.schedule.change_sets import publish_to_other_groups, record_change_set
from evencall.core.schedule.reader import (
    load_assigned_ranges,
    load_schedule,
    load_slot_calendar,
)
from evencall.core.schedule.writer import write_assignments
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.effective_dates import changes_slots_or_blocks, find_first_unstarted_date
from evencall.domain.group_calendar import GroupCalendar
from evencall.domain.schedule import Schedule
from evencall.domain.slot_calendar import SlotCalendar
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import InvalidInputError
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind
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

    @property
    def removed_slots(self) -> list[Slot]:
        """The assigned slots that no longer exist."""
        return [slot for slot in self.before.staffed_calls if slot not in self.after.staffed_calls]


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
    effective_date = effective_date or _compute_default_date(context, calendar, change)
    changed_calendar = change.apply_to_calendar(calendar, effective_date)
    if changed_calendar == calendar:
        return None
    _require_increasing_hand_offs(changed_calendar.group)
    first_date = effective_date - ONE_DAY if effective_date > date.min else date.min
    before = load_schedule(context, DateRange(first_date, date.max))
    return SettingsPlan(change, effective_date, before, replace(before, calendar=changed_calendar))


def apply_settings_change(
    context: GroupContext, change: SettingsChange, effective_date: date | None
) -> None:
    plan = plan_settings_change(context, change, effective_date)
    if plan is None:
        return
    slots = plan.removed_slots
    details: dict[str, Any] = {
        "setting_names": sorted(plan.change.values),
        "effective_date": plan.effective_date if plan.effective_date > date.min else None,
        "position_id": change.position.id if change.position else None,
    }
    if not write_assignments(
        context, dict.fromkeys(slots), ChangeKind.SETTINGS, dict.fromkeys(slots, ()), **details
    ):
        record_change_set(context, ChangeKind.SETTINGS, **details)
    if change.position:
        change.position.patterns = plan.after.calendar.positions[change.position.id].patterns
    else:
        context.group.calendar_settings = plan.after.calendar.group.settings
    context.group.revision += 1
    context.publish_change(EventType.GROUP_CHANGED)
    publish_to_other_groups(context, [member.id for member in list_active_members(context)])


def _compute_default_date(
    context: GroupContext, calendar: SlotCalendar, change: SettingsChange
) -> date:
    assigned_ranges = load_assigned_ranges(context)
    first_slots = (
        calendar.find_slot(Slot(key, dates.start)) for key, dates in assigned_ranges.items()
    )
    if not any(item.starts_at <= context.now for item in first_slots if item):
        return date.min

    def apply_change(effective_date: date) -> SlotCalendar:
        return change.apply_to_calendar(calendar, effective_date)

    day = find_first_unstarted_date(calendar, apply_change, context.now)
    assigned_dates = assigned_ranges.get(change.position.id) if change.position else None
    if assigned_dates and changes_slots_or_blocks(calendar, apply_change(day), day):
        return max(day, assigned_dates.end + ONE_DAY)
    return day


def _require_increasing_hand_offs(calendar: GroupCalendar) -> None:
    for version in calendar.settings.versions[1:]:
        starts_at, ends_at = calendar.compute_shift_interval(version.effective_date - ONE_DAY)
        if ends_at <= starts_at:
            detail = f"the hand-off on date={version.effective_date} is not after the one before it"
            raise InvalidInputError("hand_off_change_too_large", detail)
