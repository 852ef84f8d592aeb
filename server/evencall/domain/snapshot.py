"""Checks a member's calls against every rule."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import date, timedelta

from evencall.domain.availability import Availability
from evencall.domain.call_shares import get_share_percent
from evencall.domain.conflicts import Conflict, ConflictKind
from evencall.domain.dates import DateRange
from evencall.domain.limits import Limit
from evencall.domain.rules import CallRules, Duty, build_duty, find_run
from evencall.domain.schedule import CoverUpdates, Schedule
from evencall.domain.segments import Segment
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import Assignments, AssignmentUpdates, Slot

# A shift and its rest hours reach no further than this from its date.
NEARBY_DAY_OFFSETS = [timedelta(day_count) for day_count in range(-2, 3)]
AMOUNT_DECIMAL_COUNT = 2


@dataclass(frozen=True)
class ScheduleSnapshot:
    """A group's schedule and availability on some dates, and as far around them as rules reach."""

    rules: CallRules
    schedule: Schedule
    # Has an entry for every member, removed ones included, in the group's member order.
    availability_by_member: Mapping[str, Availability]
    limits: Sequence[Limit] = ()
    _duties_by_member: dict[str, dict[date, list[Duty]]] = field(
        default_factory=dict, init=False, compare=False
    )
    _fractions_by_member_and_limit: dict[tuple[str, str], dict[SlotDefinition, float]] = field(
        default_factory=dict, init=False, compare=False
    )

    @property
    def assignments(self) -> Assignments:
        return self.schedule.assignments

    def apply_updates(
        self, updates: AssignmentUpdates, covers: CoverUpdates | None = None
    ) -> "ScheduleSnapshot":
        """Return the snapshot as it would be after `updates`."""
        return replace(self, schedule=self.schedule.apply_updates(updates, covers))

    def preview_updates(
        self,
        member_ids: Collection[str],
        updates: AssignmentUpdates,
        covers: CoverUpdates | None = None,
    ) -> "ScheduleSnapshot":
        """Like apply_updates, but the result can check only `member_ids` in the updated slots.

        It omits the calls that cannot conflict, so its cost does not grow with the schedule.
        """
        schedule = self.schedule
        slots = [slot for member_id in member_ids for slot in schedule.list_member_slots(member_id)]
        for slot in (*updates, *(covers or ())):
            slots += schedule.calendar.list_block_slots(slot)
        selection = schedule.select_slots(sorted(slots))
        return replace(self, schedule=selection.apply_updates(updates, covers))

    def list_conflicts(
        self, member_id: str, slot: Slot, segment: Segment | None = None
    ) -> list[Conflict]:
        """Return the conflicts of `member_id` working `slot`, or only `segment` of it; worst first.

        Whoever works it now is ignored. A date on which the position has no slot has no conflict.
        """
        definition = self.schedule.calendar.find_slot(slot)
        if definition is None:
            return []
        duty = _build_segment_duty(definition, segment)
        conflicts = [
            *self._find_availability_conflicts(member_id, slot, duty),
            *self._find_pattern_conflicts(member_id, slot, duty),
            *self._find_limit_conflicts(member_id, definition, duty),
        ]
        if not (segment and segment.cover_id) and self._is_block_split(member_id, definition):
            conflicts.append(Conflict(ConflictKind.SPLIT_BLOCK))
        return conflicts

    def list_combined_conflicts(self, member_id: str, slots: Sequence[Slot]) -> list[Conflict]:
        """Return the distinct conflicts of `member_id` holding all of `slots`."""
        updates: AssignmentUpdates = dict.fromkeys(slots, member_id)
        snapshot = self.preview_updates([member_id], updates) if len(slots) > 1 else self
        conflicts = (item for slot in slots for item in snapshot.list_conflicts(member_id, slot))
        return list(dict.fromkeys(conflicts))

    def find_availability_conflicts(
        self, member_id: str, slot: Slot, segment: Segment | None = None
    ) -> Iterator[Conflict]:
        """Yield the conflicts that no other assignment of this group can cause or resolve."""
        if definition := self.schedule.calendar.find_slot(slot):
            duty = _build_segment_duty(definition, segment)
            yield from self._find_availability_conflicts(member_id, slot, duty)

    def _find_availability_conflicts(
        self, member_id: str, slot: Slot, duty: Duty
    ) -> Iterator[Conflict]:
        availability = self.availability_by_member[member_id]
        if availability.is_removed_at(duty.ends_at - timedelta.resolution):
            yield Conflict(ConflictKind.MEMBER_REMOVED)
            return
        if slot.position_id not in availability.position_ids:
            yield Conflict(ConflictKind.NOT_ELIGIBLE)
        if get_share_percent(availability.call_shares, slot.date) == 0:
            yield Conflict(ConflictKind.NO_CALL_SHARE)
        if period := availability.find_time_off(slot):
            yield Conflict(
                ConflictKind.TIME_OFF,
                time_off_type=period.type,
                start_date=None if period.is_repeating else period.dates.start,
                end_date=None if period.is_repeating else period.dates.end,
            )
        if availability.external_duties:
            conflicts = self._find_duty_conflicts(duty, availability.external_duties)
            yield from dict.fromkeys(conflicts)

    def _find_duty_conflicts(self, duty: Duty, others: Sequence[Duty]) -> Iterator[Conflict]:
        for other in others:
            position_id = other.definition.slot.position_id if other.definition else None
            if duty.has_overlap(other):
                kind = ConflictKind.OTHER_POSITION if position_id else ConflictKind.EXTERNAL_CALL
                yield Conflict(kind, position_id=position_id)
            elif not self.rules.are_compatible(duty, other):
                hour_count = duty.compute_gap(other) / timedelta(hours=1)
                yield Conflict(
                    ConflictKind.REST_HOURS,
                    limit=self.rules.min_rest_hours,
                    position_id=position_id,
                    amount=round(hour_count, AMOUNT_DECIMAL_COUNT),
                )

    def _find_pattern_conflicts(self, member_id: str, slot: Slot, duty: Duty) -> Iterator[Conflict]:
        rules, duties_by_date = self.rules, self._group_duties(member_id)

        others = [
            other
            for offset in NEARBY_DAY_OFFSETS
            for other in duties_by_date.get(slot.date + offset, ())
            if other.definition and other.definition.slot != slot
        ]
        yield from self._find_duty_conflicts(duty, others)
        run = find_run(duties_by_date, slot.date)
        if len(run) > rules.max_consecutive:
            run_duties = (other for day in run for other in duties_by_date.get(day, ()))
            if not rules.is_run_allowed([duty, *run_duties]):
                yield Conflict(ConflictKind.CONSECUTIVE_LIMIT, len(run), rules.max_consecutive)
        if free_day_count := rules.find_short_rest(duties_by_date, duty):
            yield Conflict(ConflictKind.SHORT_REST, free_day_count, rules.min_days_between_calls)
        availability = self.availability_by_member[member_id]
        if rules.avoids_time_off_eve and availability.is_time_off_eve(slot.date):
            yield Conflict(ConflictKind.TIME_OFF_EVE)

    def _find_limit_conflicts(
        self, member_id: str, definition: SlotDefinition, duty: Duty
    ) -> Iterator[Conflict]:
        for limit in self.limits:
            if not (limit.applies_to_member(member_id) and limit.counts_slot(definition)):
                continue
            fraction = (duty.ends_at - duty.starts_at) / (definition.ends_at - definition.starts_at)
            windows = limit.list_windows(definition.slot.date, self.rules.tally_start_month)
            span = DateRange(windows[0].start, windows[-1].end)
            fractions = {
                other: worked_fraction
                for other, worked_fraction in self._collect_fractions(member_id, limit).items()
                if other.slot.date in span
            } | {definition: fraction}
            amount = max(
                limit.compute_amount(
                    item for item in fractions.items() if item[0].slot.date in dates
                )
                for dates in windows
            )
            if (amount := round(amount, AMOUNT_DECIMAL_COUNT)) > limit.max_count:
                yield Conflict(ConflictKind.LIMIT_EXCEEDED, limit_id=limit.id, amount=amount)

    def _collect_fractions(self, member_id: str, limit: Limit) -> dict[SlotDefinition, float]:
        """Return the part that the member works of each slot that `limit` counts."""
        key = (member_id, limit.id)
        if key not in self._fractions_by_member_and_limit:
            self._fractions_by_member_and_limit[key] = {
                call.definition: call.compute_fractions()[member_id]
                for call, _ in self.schedule.list_member_segments(member_id)
                if limit.counts_slot(call.definition)
            }
        return self._fractions_by_member_and_limit[key]

    def _is_block_split(self, member_id: str, definition: SlotDefinition) -> bool:
        """Return whether a member other than `member_id` holds another slot of the block."""
        return definition.block_period is not None and any(
            self.schedule.find_holder_id(slot) not in (None, member_id)
            for slot in self.schedule.calendar.list_block_slots(definition.slot)
            if slot != definition.slot
        )

    def _group_duties(self, member_id: str) -> dict[date, list[Duty]]:
        """Return the member's duties in this group and in others, by date."""
        if member_id not in self._duties_by_member:
            segments = self.schedule.list_member_segments(member_id)
            duties = [_build_segment_duty(call.definition, segment) for call, segment in segments]
            duties_by_date: dict[date, list[Duty]] = {}
            for duty in duties + self.availability_by_member[member_id].external_duties:
                duties_by_date.setdefault(duty.date, []).append(duty)
            self._duties_by_member[member_id] = duties_by_date
        return self._duties_by_member[member_id]


def _build_segment_duty(definition: SlotDefinition, segment: Segment | None) -> Duty:
    """A segment keeps its shift's is_full_day, so that a cover adds no rest rule to the holder."""
    if segment is None:
        return build_duty(definition)
    day = definition.slot.date
    return Duty(day, segment.starts_at, segment.ends_at, definition.is_full_day, definition)
