"""Finds the dates on which too few members are available, whatever the assignments are."""

from collections.abc import Mapping, Sequence
from datetime import date
from itertools import islice

from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import Slot
from evencall.domain.snapshot import ScheduleSnapshot

# The members who are available for each slot.
Candidates = Mapping[SlotDefinition, Sequence[str]]


def find_understaffed_dates(snapshot: ScheduleSnapshot, dates: DateRange) -> set[date]:
    """A date is understaffed if its slots cannot each have a member of their own, or if it lies in
    a run of dates that the available members can cover only by exceeding the consecutive limit.
    """
    max_consecutive = snapshot.rules.max_consecutive
    candidates = {day: _list_candidates(snapshot, day) for day in dates.add_margin(max_consecutive)}
    understaffed_dates = {day for day in dates if not _can_staff_slots(candidates[day])}
    for start in DateRange(dates.start - max_consecutive * ONE_DAY, dates.end):
        run = DateRange(start, start + max_consecutive * ONE_DAY)
        if _is_run_understaffed([candidates[day] for day in run], max_consecutive):
            understaffed_dates.update(run.compute_overlap(dates))
    return understaffed_dates


def _list_candidates(snapshot: ScheduleSnapshot, day: date) -> Candidates:
    calendar = snapshot.schedule.calendar
    # Two members for each position satisfy both conditions, so further ones are not checked.
    max_count = 2 * len(calendar.positions)

    def list_available_ids(slot: Slot) -> list[str]:
        member_ids = (
            member_id
            for member_id in snapshot.availability_by_member
            if not any(snapshot.find_availability_conflicts(member_id, slot))
        )
        return list(islice(member_ids, max_count))

    definitions = calendar.list_slots(DateRange(day, day))
    return {definition: list_available_ids(definition.slot) for definition in definitions}


def _can_staff_slots(candidates: Candidates) -> bool:
    """Bipartite matching by augmenting paths."""
    slot_by_member: dict[str, SlotDefinition] = {}

    def assign_slot(definition: SlotDefinition, visited_ids: set[str]) -> bool:
        for member_id in candidates[definition]:
            if member_id not in visited_ids:
                visited_ids.add(member_id)
                previous = slot_by_member.get(member_id)
                if previous is None or assign_slot(previous, visited_ids):
                    slot_by_member[member_id] = definition
                    return True
        return False

    return all(assign_slot(definition, set()) for definition in candidates)


def _is_run_understaffed(run: Sequence[Candidates], max_consecutive: int) -> bool:
    """Blocks may exceed the limit, and a slot that nobody can take is reported on its own date."""
    member_ids_by_slot = [
        member_ids
        for candidates in run
        for definition, member_ids in candidates.items()
        if member_ids and definition.block_period is None
    ]
    member_count = len(set().union(*member_ids_by_slot))
    return member_count * max_consecutive < len(member_ids_by_slot)
