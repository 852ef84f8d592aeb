"""Computes the candidate members of a slot, given the fixed calls."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace
from datetime import date
from itertools import chain

from evencall.domain.autofill.inputs import FillInputs
from evencall.domain.call_shares import get_share_percent
from evencall.domain.conflicts import Conflict, ConflictKind
from evencall.domain.dates import DateRange
from evencall.domain.slot_calendar import SlotCalendar
from evencall.domain.slots import Slot
from evencall.domain.snapshot import NEARBY_DAY_OFFSETS

# Blocks of at least this many slots are week blocks. Two adjoin only to avoid an open day.
MIN_WEEK_BLOCK_LENGTH = 5
# Auto-fill minimizes these conflicts. Every other kind is a constraint.
SOFT_CONFLICT_KINDS = {
    ConflictKind.LIMIT_EXCEEDED,
    ConflictKind.SHORT_REST,
    ConflictKind.TIME_OFF_EVE,
    ConflictKind.SPLIT_BLOCK,
}


def list_hard_conflicts(conflicts: Iterable[Conflict]) -> list[Conflict]:
    return [conflict for conflict in conflicts if conflict.kind not in SOFT_CONFLICT_KINDS]


class CandidateFinder:
    """For speed, a member is checked for conflicts only on the dates where they can have one."""

    def __init__(self, inputs: FillInputs) -> None:
        self._snapshot = replace(inputs.snapshot, limits=())
        self._availabilities = {
            member_id: inputs.snapshot.availability_by_member[member_id]
            for member_id in inputs.weekday_ranks
        }
        self._eligible_ids: dict[tuple[str, int], list[str]] = {}
        self._share_dates = {
            share.start_date for item in self._availabilities.values() for share in item.call_shares
        }
        self._possibly_unavailable_ids: dict[date, set[str]] = defaultdict(set)
        years = DateRange(inputs.tally_years[0].start, inputs.tally_years[-1].end)
        for member_id, availability in self._availabilities.items():
            ranges = (period.dates.compute_overlap(years) for period in availability.time_off)
            nearby_dates = (list_nearby_dates(duty.date) for duty in availability.external_duties)
            for day in chain(*ranges, *nearby_dates):
                self._possibly_unavailable_ids[day].add(member_id)

    def list_eligible_ids(self, slot: Slot) -> list[str]:
        """Return the members of the slot's position who have a call share on its date."""
        key = (slot.position_id, sum(day <= slot.date for day in self._share_dates))
        if key not in self._eligible_ids:
            self._eligible_ids[key] = [
                member_id
                for member_id, availability in self._availabilities.items()
                if slot.position_id in availability.position_ids
                and get_share_percent(availability.call_shares, slot.date)
            ]
        return self._eligible_ids[key]

    def list_unavailable_ids(self, slot: Slot) -> list[str]:
        """Return the eligible members who have time off or call in another group."""
        checked_ids = self._possibly_unavailable_ids[slot.date]
        return [
            member_id
            for member_id in filter(checked_ids.__contains__, self.list_eligible_ids(slot))
            if any(self._snapshot.find_availability_conflicts(member_id, slot))
        ]

    def list_candidate_ids(self, slot: Slot, nearby_member_ids: set[str]) -> list[str]:
        """`nearby_member_ids` are those who have a call, in any group, on list_nearby_dates."""
        unavailable_ids = set(self.list_unavailable_ids(slot))
        return [
            member_id
            for member_id in self.list_eligible_ids(slot)
            if member_id not in unavailable_ids
            and not (member_id in nearby_member_ids and self._has_hard_conflict(member_id, slot))
        ]

    def _has_hard_conflict(self, member_id: str, slot: Slot) -> bool:
        conflicts = list_hard_conflicts(self._snapshot.list_conflicts(member_id, slot))
        kinds = {conflict.kind for conflict in conflicts}
        # A week block may adjoin another, so the problem's terms constrain its runs.
        if is_in_week_block(self._snapshot.schedule.calendar, slot):
            kinds.discard(ConflictKind.CONSECUTIVE_LIMIT)
        return bool(kinds)


def is_in_week_block(calendar: SlotCalendar, slot: Slot) -> bool:
    return len(calendar.list_block_slots(slot)) >= MIN_WEEK_BLOCK_LENGTH


def list_nearby_dates(day: date) -> list[date]:
    return [day + offset for offset in NEARBY_DAY_OFFSETS]
