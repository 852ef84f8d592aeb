"""Who is on call: the one form in which every feature reads the schedule."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field, replace
from datetime import datetime
from functools import cached_property
from typing import NamedTuple

from evencall.domain.dates import DateRange
from evencall.domain.segments import CoverPeriod, Segment, compute_segments
from evencall.domain.slot_calendar import SlotCalendar, SlotDefinition
from evencall.domain.slots import Assignments, AssignmentUpdates, Slot

# The complete new list of covers of each slot to change, oldest first.
CoverUpdates = Mapping[Slot, tuple[CoverPeriod, ...]]


class StoredCall(NamedTuple):
    """A slot's rows, before the calendar and removals are applied."""

    member_id: str | None = None
    # Oldest first.
    covers: tuple[CoverPeriod, ...] = ()
    revision: int = 0


class ResolvedCall(NamedTuple):
    definition: SlotDefinition
    # The holder. None if there is none, or if they were removed before the shift began.
    member_id: str | None
    segments: tuple[Segment, ...]
    covers: tuple[CoverPeriod, ...]
    # Increases with each change of the holder or of a cover.
    revision: int

    @property
    def slot(self) -> Slot:
        return self.definition.slot

    @property
    def is_staffed(self) -> bool:
        """Whether the slot has a holder or a cover."""
        return bool(self.member_id or self.covers)

    def is_open_after(self, instant: datetime) -> bool:
        """Return whether nobody is on call for some part of the shift after `instant`."""
        return any(item.member_id is None and item.ends_at > instant for item in self.segments)

    def find_segment(self, instant: datetime) -> Segment | None:
        return next(
            (item for item in self.segments if item.starts_at <= instant < item.ends_at), None
        )

    def compute_fractions(self) -> dict[str, float]:
        """Return each member's part of the shift, from 0 to 1, in order of their first segment."""
        if len(self.segments) == 1:
            member_id = self.segments[0].member_id
            return {member_id: 1.0} if member_id else {}
        duration = self.definition.ends_at - self.definition.starts_at
        fractions: dict[str, float] = {}
        for member_id, starts_at, ends_at, _ in self.segments:
            if member_id:
                fractions[member_id] = (
                    fractions.get(member_id, 0) + (ends_at - starts_at) / duration
                )
        return fractions

    def find_main_member_id(self) -> str | None:
        """Return who works most of the shift; of two with equal parts, who works first."""
        fractions = self.compute_fractions()
        return max(fractions, key=fractions.__getitem__, default=None)


@dataclass(frozen=True)
class Schedule:
    """A group's calls on the dates that were loaded. Other dates read as open.

    A call is resolved on first use. `staffed_calls` and `assignments` resolve every one.
    """

    calendar: SlotCalendar
    stored_calls: Mapping[Slot, StoredCall]
    # Has an entry for each removed member whom stored_calls names.
    removal_times: Mapping[str, datetime]
    _resolved_calls: dict[Slot, ResolvedCall | None] = field(
        default_factory=dict, init=False, compare=False
    )

    @cached_property
    def staffed_calls(self) -> dict[Slot, ResolvedCall]:
        """The calls that have a holder or a cover, in the order of stored_calls."""
        calls = zip(self.stored_calls, map(self.find_call, self.stored_calls), strict=True)
        return {slot: call for slot, call in calls if call and call.is_staffed}

    @cached_property
    def assignments(self) -> Assignments:
        """The holder of each slot that has one."""
        return {slot: call.member_id for slot, call in self.staffed_calls.items() if call.member_id}

    def find_call(self, slot: Slot) -> ResolvedCall | None:
        """Return None if the position has no slot on that date."""
        if slot not in self._resolved_calls:
            definition = self.calendar.find_slot(slot)
            self._resolved_calls[slot] = self._resolve_call(definition) if definition else None
        return self._resolved_calls[slot]

    def find_holder_id(self, slot: Slot) -> str | None:
        call = self.find_call(slot)
        return call.member_id if call else None

    def list_calls(self, dates: DateRange) -> list[ResolvedCall]:
        """Return a call for each slot of `dates`, open ones included, by date and position."""
        slots = (definition.slot for definition in self.calendar.list_slots(dates))
        return list(filter(None, map(self.find_call, slots)))

    def list_staffed_calls(self) -> list[ResolvedCall]:
        """Return the calls that have a holder or a cover, by date and position."""
        indexes = {position_id: index for index, position_id in enumerate(self.calendar.positions)}
        return sorted(
            self.staffed_calls.values(),
            key=lambda call: (call.slot.date, indexes[call.slot.position_id]),
        )

    def list_member_segments(self, member_id: str) -> list[tuple[ResolvedCall, Segment]]:
        """Return the hours that `member_id` works, as holder or as cover."""
        calls = filter(None, map(self.find_call, self.list_member_slots(member_id)))
        return [
            (call, item) for call in calls for item in call.segments if item.member_id == member_id
        ]

    def list_member_slots(self, member_id: str) -> list[Slot]:
        """Return the slots whose stored holder or covers name `member_id`."""
        return self._slots_by_member.get(member_id, [])

    def select_slots(self, slots: Iterable[Slot]) -> "Schedule":
        """Return a schedule in which every other slot is open."""
        calls = {slot: self.stored_calls[slot] for slot in slots if slot in self.stored_calls}
        return self._replace_calls(calls)

    def apply_updates(
        self, updates: AssignmentUpdates, covers: CoverUpdates | None = None
    ) -> "Schedule":
        """Return the schedule as it would be after `updates` and `covers`."""
        calls = dict(self.stored_calls)
        for slot, member_id in updates.items():
            calls[slot] = calls.get(slot, StoredCall())._replace(member_id=member_id)
        for slot, slot_covers in (covers or {}).items():
            calls[slot] = calls.get(slot, StoredCall())._replace(covers=slot_covers)
        return self._replace_calls(calls)

    def _replace_calls(self, stored_calls: Mapping[Slot, StoredCall]) -> "Schedule":
        """The result shares the resolved form of each call that is unchanged."""
        schedule = replace(self, stored_calls=stored_calls)
        schedule._resolved_calls.update(
            (slot, self._resolved_calls[slot])
            for slot, call in stored_calls.items()
            if slot in self._resolved_calls and call is self.stored_calls.get(slot)
        )
        return schedule

    @cached_property
    def _slots_by_member(self) -> dict[str | None, list[Slot]]:
        slots_by_member = defaultdict(list)
        for slot, (holder_id, covers, _) in self.stored_calls.items():
            slots_by_member[holder_id].append(slot)
            if covers:
                for member_id in {cover.member_id for cover in covers} - {holder_id}:
                    slots_by_member[member_id].append(slot)
        return slots_by_member

    def _resolve_call(self, definition: SlotDefinition) -> ResolvedCall:
        member_id, covers, revision = self.stored_calls.get(definition.slot) or StoredCall()
        if (
            member_id
            and member_id in self.removal_times
            and self.removal_times[member_id] <= definition.starts_at
        ):
            member_id = None
        segments = compute_segments(definition, member_id, covers, self.removal_times)
        return ResolvedCall(definition, member_id, segments, covers, revision)
