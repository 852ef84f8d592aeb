"""Counts each member's calls of a tally year from the schedule. No count is stored."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from statistics import median_high

from evencall.domain.call_shares import DatedShare
from evencall.domain.dates import DateRange, format_month, get_month_range, get_tally_year_range
from evencall.domain.fair_shares import (
    TOLERATED_EXCESS,
    Participation,
    Participations,
    compute_fair_shares,
)
from evencall.domain.holidays import HolidayOccurrence
from evencall.domain.schedule import ResolvedCall, Schedule
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import Slot


@dataclass
class Tally:
    """One member's work in the positions of one tally."""

    # The fraction of each shift that the member works.
    fractions: dict[SlotDefinition, float] = field(default_factory=dict)
    # The holiday shifts of which the member works most.
    holiday_count: int = 0
    # In points.
    fair_share: float = 0
    weekend_fair_share: float = 0
    # The years, this one or any other, in which the member has each holiday, by holiday key.
    holiday_years: dict[str, set[int]] = field(default_factory=dict)

    @property
    def call_count(self) -> float:
        return sum(self.fractions.values())

    @property
    def points(self) -> float:
        return sum(item.points * fraction for item, fraction in self.fractions.items())

    @property
    def weekend_count(self) -> float:
        return sum(fraction for item, fraction in self.fractions.items() if item.is_weekend)


@dataclass(frozen=True)
class TallyInputs:
    # Has every call of the loaded years, and those on the holidays of all other years.
    schedule: Schedule
    tally_start_month: int
    holidays: Sequence[HolidayOccurrence]
    # Has an entry for every member, removed ones included, in the group's member order.
    call_shares_by_member: Mapping[str, Sequence[DatedShare]]
    removed_member_ids: Collection[str]
    # Keyed by (position_id, member_id).
    eligible_periods: Mapping[tuple[str, str], Sequence[DateRange]]
    # Keyed by (member_id, holiday_key). Applies to every position.
    prior_holiday_years: Mapping[tuple[str, str], int] = field(default_factory=dict)
    # The dates that imports wrote, by position id.
    imported_periods: Mapping[str, Sequence[DateRange]] = field(default_factory=dict)
    # The first to the last call of all years in those positions, by (position_id, member_id).
    call_spans: Mapping[tuple[str, str], DateRange] = field(default_factory=dict)

    def list_position_ids(self, tally_id: str) -> list[str]:
        positions = self.schedule.calendar.positions.values()
        return [position.id for position in positions if position.tally_id == tally_id]

    def list_calls(self, position_ids: Collection[str], dates: DateRange) -> list[ResolvedCall]:
        schedule, selected_ids = self.schedule, set(position_ids)
        slots = (
            slot
            for slot in schedule.stored_calls
            if slot.position_id in selected_ids and slot.date in dates
        )
        return [call for call in map(schedule.find_call, slots) if call and call.is_staffed]


def count_calls(calls: Sequence[ResolvedCall]) -> defaultdict[str, Tally]:
    """Return what each member works in `calls`, without fair shares or holiday years."""
    tallies: defaultdict[str, Tally] = defaultdict(Tally)
    for call in calls:
        for member_id, fraction in call.compute_fractions().items():
            tallies[member_id].fractions[call.definition] = fraction
        if call.definition.is_holiday and (main_member_id := call.find_main_member_id()):
            tallies[main_member_id].holiday_count += 1
    return tallies


def compute_tallies(inputs: TallyInputs, tally_id: str, year: int) -> dict[str, Tally]:
    """Return the tally of every member, removed ones included, by member id."""
    return compute_combined_tallies(inputs, inputs.list_position_ids(tally_id), year)


def compute_combined_tallies(
    inputs: TallyInputs, position_ids: Collection[str], year: int
) -> dict[str, Tally]:
    """Return each member's tally as if `position_ids` shared one."""
    calls = inputs.list_calls(position_ids, get_tally_year_range(year, inputs.tally_start_month))
    tallies = count_calls(calls)
    worked_slots = {key: [item.slot for item in tally.fractions] for key, tally in tallies.items()}
    participations = build_participations(inputs, position_ids, worked_slots)
    points: dict[Slot, float] = {}
    weekend_days: dict[Slot, float] = {}
    for call in calls:
        worked_fraction = sum(call.compute_fractions().values())
        points[call.slot] = call.definition.points * worked_fraction
        if call.definition.is_weekend:
            weekend_days[call.slot] = worked_fraction
    fair_shares = compute_fair_shares(points, participations)
    weekend_fair_shares = compute_fair_shares(weekend_days, participations)
    holiday_years = collect_holiday_years(inputs, position_ids)
    for member_id in inputs.call_shares_by_member:
        tally = tallies[member_id]
        tally.fair_share = fair_shares[member_id]
        tally.weekend_fair_share = weekend_fair_shares[member_id]
        tally.holiday_years = holiday_years[member_id]
    return {member_id: tallies[member_id] for member_id in inputs.call_shares_by_member}


def compute_tolerated_excess(calls: Sequence[ResolvedCall]) -> float:
    """Return the points of the typical block or single call, which no schedule can divide."""
    points: defaultdict[object, float] = defaultdict(float)
    for call in calls:
        definition = call.definition
        points[call.slot.position_id, definition.block_period or call.slot] += definition.points
    return max(TOLERATED_EXCESS, median_high(points.values() or [0]))


def collect_holiday_years(
    inputs: TallyInputs, position_ids: Collection[str]
) -> defaultdict[str, dict[str, set[int]]]:
    """Return the years in which each member has each holiday in any of `position_ids`."""
    years_by_member: defaultdict[str, dict[str, set[int]]] = defaultdict(dict)
    for (member_id, holiday_key), year in inputs.prior_holiday_years.items():
        years_by_member[member_id][holiday_key] = {year}
    for holiday in inputs.holidays:
        for position_id in position_ids:
            call = inputs.schedule.find_call(Slot(position_id, holiday.date))
            if call and (main_member_id := call.find_main_member_id()):
                years_by_member[main_member_id].setdefault(holiday.key, set()).add(holiday.year)
    return years_by_member


def build_participations(
    inputs: TallyInputs,
    position_ids: Collection[str],
    slots_by_member: Mapping[str, Sequence[Slot]],
) -> Participations:
    """Return the participation of each member who is or was eligible, or whom an import names.

    `slots_by_member` has the slots that each member works in the tally year. A removed member
    without one is left out. The tallies do not list them, so their share would put everyone else
    above fair share with no visible cause.
    """
    participations = {}
    for member_id, call_shares in inputs.call_shares_by_member.items():
        slots = slots_by_member.get(member_id, ())
        if member_id in inputs.removed_member_ids and not slots:
            continue
        for position_id in position_ids:
            key = (position_id, member_id)
            periods, call_span = inputs.eligible_periods.get(key, ()), inputs.call_spans.get(key)
            imported_periods = inputs.imported_periods.get(position_id, ())
            if periods or (call_span and any(map(call_span.compute_overlap, imported_periods))):
                call_months = {
                    format_month(slot.date) for slot in slots if slot.position_id == position_id
                }
                service_period = _compute_service_period(call_span, periods) if call_span else None
                participations[key] = Participation(
                    call_shares, periods, call_months, imported_periods, service_period
                )
    return participations


def _compute_service_period(call_span: DateRange, periods: Sequence[DateRange]) -> DateRange:
    """From the month of the first call, to that of the last or to the end of eligibility."""
    end_dates: list[date] = [get_month_range(format_month(call_span.end)).end]
    end_dates += [period.end for period in periods]
    return DateRange(call_span.start.replace(day=1), max(end_dates))
