"""Runs both auto-fill engines on a group that needs no database. Dates and months are strings."""

from collections import Counter
from dataclasses import replace
from datetime import date, time

import pytest

from evencall.domain.autofill.calls import CallSet
from evencall.domain.autofill.evaluation import Evaluation
from evencall.domain.autofill.greedy import GreedySolver
from evencall.domain.autofill.inputs import FillInputs
from evencall.domain.autofill.problems import build_problem, decode_assignments
from evencall.domain.availability import Availability, TimeOffPeriod, TimeOffType
from evencall.domain.call_shares import DatedShare
from evencall.domain.dates import ONE_DAY, DateRange, get_month_range, get_week_start
from evencall.domain.holiday_catalog import DEFAULT_HOLIDAYS
from evencall.domain.holidays import HolidayDefinition
from evencall.domain.limits import Limit, LimitPeriod, LimitUnit
from evencall.domain.rules import CallRules, Duty
from evencall.domain.schedule import Schedule, StoredCall
from evencall.domain.slot_calendar import SlotCalendar
from evencall.domain.slots import Slot
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.domain.tallies import TallyInputs
from evencall.model_service.annealing import solve_problem
from tests.support.calendars import build_group_calendar, build_position

HOLIDAYS = tuple(HolidayDefinition(item.key, item.label, item.rule) for item in DEFAULT_HOLIDAYS)
HOLIDAY_DATES = DateRange(date(2025, 1, 1), date(2029, 12, 31))


def solve_with_model(problem):
    return list(solve_problem(problem))[-1].solution.member_indexes


def solve_with_fallback(problem):
    evaluation = Evaluation(problem)
    solver = GreedySolver(evaluation)
    solver.fill_blocks()
    list(solver.improve_schedule())
    return evaluation.member_indexes


parametrize_solver = pytest.mark.parametrize("solve", [solve_with_model, solve_with_fallback])


def parse_dates(start, end=None):
    """Each of `start` and `end` is a date or a month."""
    ranges = [
        get_month_range(text) if len(text) == 7 else DateRange(*[date.fromisoformat(text)] * 2)
        for text in (start, end or start)
    ]
    return DateRange(ranges[0].start, ranges[1].end)


class MemoryGroup:
    """Each letter of `member_ids` is a member. The group starts with the position "primary"."""

    def __init__(self, member_ids, max_consecutive=2, **rule_fields):
        self.rules = CallRules(max_consecutive, **rule_fields)
        self.group_calendar = build_group_calendar(holidays=HOLIDAYS)
        self.members = {key: Availability([DatedShare(date.min, 100)]) for key in member_ids}
        self.weekday_ranks = dict.fromkeys(member_ids)
        self.has_holiday_cap = True
        # The date from which a member accrues fair share, by member id.
        self.accrual_starts = {}
        self.positions, self.stored_calls, self.limits = {}, {}, []
        self.set_position("primary")

    def set_position(self, position_id, member_ids=None, tally_id=None, **pattern_fields):
        position = build_position(position_id, **pattern_fields)
        self.positions[position_id] = replace(position, tally_id=tally_id or position_id)
        for member_id, availability in self.members.items():
            availability.position_ids.discard(position_id)
            if member_id in (member_ids or self.members):
                availability.position_ids.add(position_id)

    def set_share(self, member_id, percent):
        self.members[member_id].call_shares = [DatedShare(date.min, percent)]

    def add_request(self, member_id, start, end=None, request_type="vacation", **fields):
        period = TimeOffPeriod(parse_dates(start, end), TimeOffType(request_type), **fields)
        availability = self.members[member_id]
        (availability.wishes if period.is_wish else availability.time_off).append(period)

    def add_limit(self, max_count, unit, period, period_length=None, **fields):
        limit_id = f"limit{len(self.limits)}"
        unit, period = LimitUnit(unit), LimitPeriod(period)
        self.limits.append(Limit(limit_id, max_count, unit, period, period_length, **fields))

    def add_external_call(self, member_id, day):
        day = date.fromisoformat(day)
        instants = (self.group_calendar.compute_instant(d, time(7)) for d in (day, day + ONE_DAY))
        self.members[member_id].external_duties.append(Duty(day, *instants, is_full_day=True))

    def assign_days(self, member_id, start, end=None, position_id="primary", covers=()):
        for day in parse_dates(start, end):
            self.stored_calls[Slot(position_id, day)] = StoredCall(member_id, covers)

    def build_snapshot(self):
        calendar = SlotCalendar(self.group_calendar, self.positions)
        schedule = Schedule(calendar, dict(self.stored_calls), {})
        return ScheduleSnapshot(self.rules, schedule, self.members, self.limits)

    def build_calls(self, start, end=None):
        dates, snapshot = parse_dates(start, end), self.build_snapshot()
        tally_inputs = TallyInputs(
            snapshot.schedule,
            self.rules.tally_start_month,
            self.group_calendar.list_holidays(HOLIDAY_DATES),
            {member_id: item.call_shares for member_id, item in self.members.items()},
            removed_member_ids=(),
            eligible_periods={
                (position_id, member_id): [
                    DateRange(self.accrual_starts.get(member_id, date.min), date.max)
                ]
                for member_id, item in self.members.items()
                for position_id in item.position_ids
            },
        )
        calls = snapshot.schedule.list_calls(dates)
        open_slots = [call.definition for call in calls if call.member_id is None]
        fields = (open_slots, snapshot, tally_inputs, self.weekday_ranks, self.has_holiday_cap)
        return CallSet(FillInputs(dates, *fields))

    def store_solution(self, calls, member_indexes):
        assignments = decode_assignments(calls, member_indexes)
        self.stored_calls = dict(
            calls.inputs.snapshot.schedule.apply_updates(assignments).stored_calls
        )

    def fill_dates(self, start, end=None, solve=solve_with_model):
        calls = self.build_calls(start, end)
        self.store_solution(calls, solve(build_problem(calls)))

    def list_members(self, start, end=None, position_id="primary"):
        """Return one letter for each date, with "-" where the position has no member."""
        calls = (self.stored_calls.get(Slot(position_id, day)) for day in parse_dates(start, end))
        return "".join((call and call.member_id) or "-" for call in calls)

    def count_calls(self, start, end=None, weekdays=range(7)):
        """Return each member's calls in all positions."""
        dates = parse_dates(start, end)
        return Counter(
            call.member_id
            for slot, call in self.stored_calls.items()
            if slot.date in dates and slot.date.weekday() in weekdays
        )

    def count_consecutive_weekends(self):
        weekends = {
            (call.member_id, get_week_start(slot.date))
            for slot, call in self.stored_calls.items()
            if slot.date.weekday() >= 5
        }
        return sum((member_id, start + 7 * ONE_DAY) in weekends for member_id, start in weekends)
