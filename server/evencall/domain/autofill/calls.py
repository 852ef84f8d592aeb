"""The calls that the rules count: the slots to fill, and the fixed calls."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from typing import TypeVar

import numpy as np

from evencall.domain.autofill.candidates import CandidateFinder, list_nearby_dates
from evencall.domain.autofill.evaluation import FloatArray
from evencall.domain.autofill.inputs import FillInputs
from evencall.domain.dates import DateRange
from evencall.domain.rules import build_duty
from evencall.domain.slot_calendar import SlotDefinition

Item = TypeVar("Item")
Key = TypeVar("Key", bound=Hashable)


@dataclass(eq=False)
class Call:
    """Instantiated directly for a call in another group."""

    date: date
    # None for a call to fill.
    member_id: str | None

    @property
    def block_key(self) -> Hashable:
        """Equal for the calls of one block."""
        return self


@dataclass(eq=False)
class GroupCall(Call):
    """One member's part of a slot of this group."""

    definition: SlotDefinition
    fraction: float
    # Whether this is the largest part, to which a holiday is credited.
    is_main_part: bool = True
    # The candidates of a call to fill, in the group's member order.
    candidate_ids: tuple[str, ...] = ()

    @property
    def position_id(self) -> str:
        return self.definition.slot.position_id

    @property
    def block_key(self) -> Hashable:
        return self.position_id, self.definition.block_period or self.date


def group_by(items: Iterable[Item], get_key: Callable[[Item], Key]) -> dict[Key, list[Item]]:
    groups: dict[Key, list[Item]] = {}
    for item in items:
        groups.setdefault(get_key(item), []).append(item)
    return groups


def has_open_call(calls: Iterable[Call]) -> bool:
    return any(call.member_id is None for call in calls)


class CallSet:
    def __init__(self, inputs: FillInputs) -> None:
        self.inputs = inputs
        self.rules = inputs.snapshot.rules
        self.member_ids = list(inputs.weekday_ranks)
        self.member_indexes = {member_id: index for index, member_id in enumerate(self.member_ids)}
        self.finder = CandidateFinder(inputs)
        self._calls_by_date: dict[date, list[Call]] = defaultdict(list)
        for call in self._generate_fixed_calls():
            self._calls_by_date[call.date].append(call)
        # Excludes the slots without a candidate.
        self.open_calls = [call for call in self._generate_open_calls() if call.candidate_ids]
        for call in self.open_calls:
            self._calls_by_date[call.date].append(call)

    def get_calls(self, day: date) -> list[Call]:
        """Return the calls on `day` in this group and in others."""
        return self._calls_by_date[day]

    def list_group_calls(self, dates: Iterable[date]) -> list[GroupCall]:
        calls = (call for day in dates for call in self._calls_by_date[day])
        return [call for call in calls if isinstance(call, GroupCall)]

    def list_windows(self, day_count: int) -> list[DateRange]:
        """Return every range of `day_count` days that has a call to fill."""
        span = timedelta(days=day_count - 1)
        open_dates = {call.date for call in self.open_calls}
        starts = {start for day in open_dates for start in DateRange(day - span, day)}
        return [DateRange(start, start + span) for start in sorted(starts)]

    def compute_by_member(self, get_value: Callable[[str], float]) -> FloatArray:
        return np.array([get_value(member_id) for member_id in self.member_ids], np.float64)

    def may_hold_both(self, first: GroupCall, second: GroupCall) -> bool:
        """Return whether the two shifts neither overlap nor lack the rest hours."""
        return self.rules.are_compatible(*(build_duty(call.definition) for call in (first, second)))

    def _generate_fixed_calls(self) -> Iterator[Call]:
        snapshot = self.inputs.snapshot
        for slot, call in snapshot.schedule.staffed_calls.items():
            main_member_id = call.find_main_member_id()
            for member_id, fraction in call.compute_fractions().items():
                is_main_part = member_id == main_member_id
                yield GroupCall(slot.date, member_id, call.definition, fraction, is_main_part)
        for member_id in self.member_ids:
            for duty in snapshot.availability_by_member[member_id].external_duties:
                yield Call(duty.date, member_id)

    def _generate_open_calls(self) -> Iterator[GroupCall]:
        for definition in self.inputs.open_slots:
            slot = definition.slot
            nearby_calls = (c for day in list_nearby_dates(slot.date) for c in self.get_calls(day))
            nearby_member_ids = {call.member_id for call in nearby_calls if call.member_id}
            candidate_ids = tuple(self.finder.list_candidate_ids(slot, nearby_member_ids))
            # An open slot can have covers, and its holder then works the remaining hours.
            covered = self.inputs.snapshot.schedule.staffed_calls.get(slot)
            fraction = 1 - sum(covered.compute_fractions().values()) if covered else 1
            yield GroupCall(slot.date, None, definition, fraction, fraction > 0.5, candidate_ids)
