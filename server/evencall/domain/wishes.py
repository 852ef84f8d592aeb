"""A wish: one run of dates of a Would like call or Rather not entry."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from itertools import groupby

from evencall.domain.availability import TimeOffPeriod, TimeOffType
from evencall.domain.dates import DateRange
from evencall.domain.schedule import Schedule
from evencall.domain.slots import Slot
from evencall.domain.snapshot import ScheduleSnapshot


class RefusalReason(StrEnum):
    """The reason why auto-fill did not grant a wish on one date."""

    # The date was assigned, pinned or past, so auto-fill did not choose its member.
    ALREADY_SET = "already_set"
    # Time off, call at another site, or a call that was already assigned excludes the member.
    UNAVAILABLE = "unavailable"
    # The colleague who has the call also asked for it.
    COLLEAGUE_WISH = "colleague_wish"
    # The next reasons name the first rule whose cost would rise if only that call were moved.
    NOBODY_ELSE = "nobody_else"
    REST_RULES = "rest_rules"
    BLOCKS = "blocks"
    LIMIT = "limit"
    EVEN_TOTALS = "even_totals"
    HOLIDAYS = "holidays"
    WEEKENDS = "weekends"
    OTHER_WISHES = "other_wishes"
    # No earlier rule prevents it, but the search did not find a schedule that grants it.
    NOT_FOUND = "not_found"


@dataclass(frozen=True)
class Wish:
    member_id: str
    period: TimeOffPeriod
    dates: DateRange
    # The slots that the entry names, in the positions that the member takes. Never empty.
    slots: tuple[Slot, ...]

    @property
    def is_for_call(self) -> bool:
        return self.period.type is TimeOffType.PREFER_ON

    def is_scheduled(self, schedule: Schedule) -> bool:
        """Return whether somebody is on call, in a slot of the wish, on each of its dates."""
        staffed_dates = {slot.date for slot in self.slots if slot in schedule.staffed_calls}
        return all(slot.date in staffed_dates for slot in self.slots)

    def list_unmet_dates(self, schedule: Schedule) -> list[date]:
        """Return the dates on which the member has no call as wished, or has one against the wish.

        The wish is granted if there is none.
        """
        calls = filter(None, map(schedule.staffed_calls.get, self.slots))
        call_dates = {
            call.slot.date for call in calls if self.member_id in call.compute_fractions()
        }
        dates = dict.fromkeys(slot.date for slot in self.slots)
        return [day for day in dates if (day in call_dates) != self.is_for_call]


def generate_wishes(snapshot: ScheduleSnapshot, member_id: str, dates: DateRange) -> Iterator[Wish]:
    """Yield the member's wishes, cut to `dates`. A repeating entry is one wish each time."""
    availability, calendar = snapshot.availability_by_member[member_id], snapshot.schedule.calendar
    for period in availability.wishes:
        for is_included, run in groupby(period.dates.compute_overlap(dates), period.includes_date):
            days = list(run)
            run_dates = DateRange(days[0], days[-1])
            slots = tuple(
                definition.slot
                for definition in (calendar.list_slots(run_dates) if is_included else ())
                if definition.slot.position_id in availability.position_ids
                and period.includes_slot(definition.slot)
            )
            if slots:
                yield Wish(member_id, period, run_dates, slots)
