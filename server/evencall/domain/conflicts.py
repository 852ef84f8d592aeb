"""Why a member should not hold a slot."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date
from enum import StrEnum
from functools import cached_property

from evencall.domain.availability import Availability, TimeOffType
from evencall.domain.call_shares import get_share_percent
from evencall.domain.rules import CallRules, find_run
from evencall.domain.slots import Assignments, AssignmentUpdates, Slot, apply_updates


class ConflictKind(StrEnum):
    MEMBER_REMOVED = "member_removed"
    NOT_ELIGIBLE = "not_eligible"
    NO_CALL_SHARE = "no_call_share"
    TIME_OFF = "time_off"
    EXCLUDED_WEEKDAY = "excluded_weekday"
    EXTERNAL_CALL = "external_call"
    OTHER_POSITION = "other_position"
    CONSECUTIVE_LIMIT = "consecutive_limit"
    SHORT_REST = "short_rest"
    TIME_OFF_EVE = "time_off_eve"
    SPLIT_BLOCK = "split_block"


# These come from settings that keep no history, so they cannot be judged for a past shift.
UNDATED_CONFLICT_KINDS = {
    ConflictKind.NOT_ELIGIBLE,
    ConflictKind.CONSECUTIVE_LIMIT,
    ConflictKind.SHORT_REST,
    ConflictKind.TIME_OFF_EVE,
    ConflictKind.SPLIT_BLOCK,
}


@dataclass(frozen=True)
class Conflict:
    kind: ConflictKind
    # The run length for consecutive_limit, or the free days for short_rest, and the group's limit.
    day_count: int | None = None
    limit: int | None = None
    # Set for time_off.
    time_off_type: TimeOffType | None = None
    start_date: date | None = None
    end_date: date | None = None
    # Set for other_position.
    position_id: str | None = None


@dataclass(frozen=True)
class ScheduleSnapshot:
    """A group's assignments and availability in a date range and RULE_MARGIN_DAYS around it."""

    rules: CallRules
    assignments: Assignments
    # Has an entry for every member, removed ones included, in the group's member order.
    availability_by_member: Mapping[str, Availability]

    def apply_updates(self, updates: AssignmentUpdates) -> "ScheduleSnapshot":
        """Return the snapshot as it would be after `updates`."""
        return replace(self, assignments=apply_updates(self.assignments, updates))

    def list_conflicts(self, member_id: str, slot: Slot) -> list[Conflict]:
        """Return the conflicts of `member_id` holding `slot`, whoever holds it now; worst first."""
        return [
            *self.find_availability_conflicts(member_id, slot),
            *self._find_pattern_conflicts(member_id, slot),
        ]

    def list_combined_conflicts(self, member_id: str, slots: Sequence[Slot]) -> list[Conflict]:
        """Return the distinct conflicts of `member_id` holding all of `slots`."""
        snapshot = self.apply_updates(dict.fromkeys(slots, member_id)) if len(slots) > 1 else self
        conflicts = (item for slot in slots for item in snapshot.list_conflicts(member_id, slot))
        return list(dict.fromkeys(conflicts))

    def find_availability_conflicts(self, member_id: str, slot: Slot) -> Iterator[Conflict]:
        """Yield the conflicts that no other assignment of this group can cause or resolve."""
        availability = self.availability_by_member[member_id]
        if availability.is_removed_on(slot.date):
            yield Conflict(ConflictKind.MEMBER_REMOVED)
            return
        if slot.position_id not in availability.position_ids:
            yield Conflict(ConflictKind.NOT_ELIGIBLE)
        if get_share_percent(availability.call_shares, slot.date) == 0:
            yield Conflict(ConflictKind.NO_CALL_SHARE)
        if period := availability.find_time_off(slot.date):
            yield Conflict(
                ConflictKind.TIME_OFF,
                time_off_type=period.type,
                start_date=period.dates.start,
                end_date=period.dates.end,
            )
        if availability.is_weekday_excluded(slot.date):
            yield Conflict(ConflictKind.EXCLUDED_WEEKDAY)
        if slot.date in availability.external_overlap_dates:
            yield Conflict(ConflictKind.EXTERNAL_CALL)

    def _find_pattern_conflicts(self, member_id: str, slot: Slot) -> Iterator[Conflict]:
        rules = self.rules
        availability = self.availability_by_member[member_id]
        call_dates = self._calls_by_member[member_id]
        for position_id in call_dates.get(slot.date, ()):
            if position_id != slot.position_id:
                yield Conflict(ConflictKind.OTHER_POSITION, position_id=position_id)
        run = find_run(call_dates, slot.date)
        if not rules.is_run_allowed(run):
            yield Conflict(ConflictKind.CONSECUTIVE_LIMIT, len(run), rules.max_consecutive)
        if free_day_count := rules.find_short_rest(call_dates, slot.date):
            yield Conflict(ConflictKind.SHORT_REST, free_day_count, rules.min_days_between_calls)
        if rules.avoids_time_off_eve and availability.is_time_off_eve(slot.date):
            yield Conflict(ConflictKind.TIME_OFF_EVE)
        if rules.is_block_split(self.assignments, member_id, slot):
            yield Conflict(ConflictKind.SPLIT_BLOCK)

    @cached_property
    def _calls_by_member(self) -> dict[str, dict[date, list[str]]]:
        """Each member's call dates, with the position ids that they hold in this group on each."""
        calls_by_member: dict[str, dict[date, list[str]]] = {
            member_id: {day: [] for day in availability.external_call_dates}
            for member_id, availability in self.availability_by_member.items()
        }
        for slot, member_id in self.assignments.items():
            calls_by_member[member_id].setdefault(slot.date, []).append(slot.position_id)
        return calls_by_member
