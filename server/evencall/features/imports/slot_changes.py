"""Compares each slot that a file names with the stored schedule."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from datetime import date, datetime

from evencall.domain.dates import format_month
from evencall.domain.schedule import Schedule, StoredCall
from evencall.domain.segments import compute_segments
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import Slot
from evencall.features.imports.calls import (
    TimedMember,
    build_call_without_holder,
    build_covers,
    list_hand_offs,
)
from evencall.features.imports.schemas import ImportChoices, ImportSkipReason


@dataclass
class SlotPeople:
    """Whom the file names for a slot, without the names that the editor skipped."""

    holder_ids: list[str] = field(default_factory=list)
    timed_members: list[TimedMember] = field(default_factory=list)


@dataclass
class SlotChanges:
    """Each collection is in the order of the slots that were compared."""

    writes: dict[Slot, StoredCall] = field(default_factory=dict)
    # The slots in which someone else is on call. They are in `writes` only if the editor asked.
    overwrites: dict[Slot, StoredCall] = field(default_factory=dict)
    # The file's people and the editor's choice among them.
    duplicates: dict[Slot, tuple[list[str], str | None]] = field(default_factory=dict)
    unchanged_count: int = 0
    skips: defaultdict[ImportSkipReason, list[Slot]] = field(
        default_factory=lambda: defaultdict(list)
    )


class SlotComparer:
    def __init__(
        self,
        schedule: Schedule,
        complete_months: Collection[str],
        removal_times: Mapping[str, datetime],
        choices: ImportChoices,
    ) -> None:
        self.changes = SlotChanges()
        self._schedule, self._complete_months = schedule, complete_months
        self._removal_times = removal_times
        self._overwrites_assigned = choices.overwrites_assigned
        self._chosen_ids = {
            Slot(item.position_id, item.date): item.member_id for item in choices.duplicates
        }

    def add_slot(self, slot: Slot, people: SlotPeople) -> None:
        if reason := self._compare_slot(slot, people):
            self.changes.skips[reason].append(slot)

    def _compare_slot(self, slot: Slot, people: SlotPeople) -> ImportSkipReason | None:
        calendar = self._schedule.calendar
        definition = calendar.find_slot(slot)
        if definition is None:
            is_retired = slot.date > calendar.positions[slot.position_id].active_dates.end
            return ImportSkipReason.POSITION_RETIRED if is_retired else ImportSkipReason.NO_SLOT
        if not people.holder_ids and not people.timed_members:
            return ImportSkipReason.NAME_SKIPPED
        covers = build_covers(calendar.group, definition, people.timed_members)
        if covers is None:
            return ImportSkipReason.COVER_OUTSIDE_SHIFT
        holder_ids = list(dict.fromkeys(people.holder_ids))
        if len(holder_ids) > 1:
            if self._is_locked(slot.date):
                return ImportSkipReason.MONTH_COMPLETE
            chosen_id = self._chosen_ids.get(slot)
            chosen_id = chosen_id if chosen_id in holder_ids else None
            self.changes.duplicates[slot] = (holder_ids, chosen_id)
            return self._add_call(definition, StoredCall(chosen_id, covers)) if chosen_id else None
        if holder_ids:
            return self._add_call(definition, StoredCall(holder_ids[0], covers))
        stored_id = self._schedule.assignments.get(slot)
        return self._add_call(definition, build_call_without_holder(definition, covers, stored_id))

    def _add_call(self, definition: SlotDefinition, call: StoredCall) -> ImportSkipReason | None:
        slot = definition.slot
        stored = self._schedule.staffed_calls.get(slot)
        segments = compute_segments(definition, call.member_id, call.covers, self._removal_times)
        # A file that names only the holder leaves that holder's covers unchanged.
        has_same_holder = stored and not call.covers and stored.member_id == call.member_id
        if has_same_holder or (
            stored and list_hand_offs(stored.segments) == list_hand_offs(segments)
        ):
            self.changes.unchanged_count += 1
            return None
        if self._is_locked(slot.date):
            return ImportSkipReason.MONTH_COMPLETE
        if segments != compute_segments(definition, call.member_id, call.covers, {}):
            return ImportSkipReason.MEMBER_REMOVED
        if stored:
            self.changes.overwrites[slot] = call
        if not stored or self._overwrites_assigned:
            self.changes.writes[slot] = call
        return None

    def _is_locked(self, day: date) -> bool:
        return format_month(day) in self._complete_months
