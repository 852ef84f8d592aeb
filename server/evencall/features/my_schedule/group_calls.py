"""Turns one group's schedule into the items of My schedule."""

from collections.abc import Collection, Iterator, Mapping
from dataclasses import dataclass
from datetime import date

from evencall.core.contexts import MemberContext
from evencall.core.schedule.cover_hours import build_hours_response
from evencall.domain.covers import Interval, get_shift_interval, list_member_intervals
from evencall.domain.dates import format_month
from evencall.domain.schedule import Schedule
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import Slot
from evencall.features.my_schedule.schemas import MyCallResponse


@dataclass(frozen=True)
class GroupCalls:
    membership: MemberContext
    # Has only the slots that the member holds or covers.
    schedule: Schedule
    complete_months: Collection[str]
    holiday_labels: Mapping[date, list[str]]
    # By member id, for everyone who covers or is covered.
    names: Mapping[str, str]

    def generate_worked_calls(self) -> Iterator[MyCallResponse]:
        member_id, started_keys = self.membership.actor.id, set()
        for call, segment in self.schedule.list_member_segments(member_id):
            item = self._build_call(call.definition, Interval(segment.starts_at, segment.ends_at))
            if call.member_id != member_id:
                item.is_cover, item.block_start_date = True, None
                item.covering_for_name = call.member_id and self.names[call.member_id]
            key = (item.position_id, item.block_start_date or item.date)
            item.is_continuation = key in started_keys
            started_keys.add(key)
            yield item

    def generate_covered_calls(self) -> Iterator[MyCallResponse]:
        for call in self.schedule.staffed_calls.values():
            if call.member_id != self.membership.actor.id:
                continue
            for member_id, starts_at, ends_at, cover_id in call.segments:
                if member_id and cover_id:
                    item = self._build_call(call.definition, Interval(starts_at, ends_at))
                    item.covered_by_name = self.names[member_id]
                    yield item

    def generate_lost_calls(self, known_slots: Collection[Slot]) -> Iterator[MyCallResponse]:
        """A slot that no longer exists has the hours of the group's day."""
        calendar, member_id = self.schedule.calendar, self.membership.actor.id
        for slot in known_slots:
            if slot.position_id not in calendar.positions:
                continue
            call = self.schedule.find_call(slot)
            if call is None:
                interval = Interval(*calendar.group.compute_shift_interval(slot.date))
                yield self._build_item(slot, interval, None)
            elif call.member_id != member_id and not list_member_intervals(call, member_id):
                yield self._build_call(call.definition, get_shift_interval(call.definition))

    def _build_call(self, definition: SlotDefinition, interval: Interval) -> MyCallResponse:
        period = definition.block_period
        return self._build_item(definition.slot, interval, period.start if period else None)

    def _build_item(
        self, slot: Slot, interval: Interval, block_start_date: date | None
    ) -> MyCallResponse:
        group, calendar = self.membership.group, self.schedule.calendar
        zone = calendar.group.get_zone(slot.date)
        return MyCallResponse(
            group_id=group.id,
            group_name=group.name,
            site=group.site,
            time_zone=zone.key,
            is_covering=self.membership.actor.is_covering,
            position_id=slot.position_id,
            position_name=calendar.find_position_label(slot),
            date=slot.date,
            shift=build_hours_response(interval, zone),
            block_start_date=block_start_date,
            holiday_labels=self.holiday_labels.get(slot.date, []),
            is_draft=format_month(slot.date) not in self.complete_months,
        )
