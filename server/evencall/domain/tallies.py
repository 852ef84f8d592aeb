"""Counts each member's calls of a year from the assignments. No count is stored."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from evencall.domain.call_shares import DatedShare
from evencall.domain.dates import DateRange, format_month
from evencall.domain.fair_shares import Participation, compute_fair_shares
from evencall.domain.holidays import HolidayOccurrence
from evencall.domain.rules import CallRules
from evencall.domain.slots import Assignments, Slot


@dataclass(frozen=True)
class Tally:
    """One member's calls in one position and year."""

    call_dates: list[date]
    weekend_count: int
    # The year's call dates that are a holiday.
    holiday_count: int
    fair_share: float
    weekend_fair_share: float
    # The years, this one or any other, in which the member has each holiday, by holiday key.
    holiday_years: Mapping[str, set[int]]

    @property
    def call_count(self) -> int:
        return len(self.call_dates)


@dataclass(frozen=True)
class TallyInputs:
    rules: CallRules
    # Every assignment of the loaded years, and of the holidays of all other years.
    assignments: Assignments
    holidays: Sequence[HolidayOccurrence]
    # Has an entry for every member, removed ones included, in the group's member order.
    call_shares_by_member: Mapping[str, Sequence[DatedShare]]
    removed_member_ids: Collection[str]
    # Keyed by (position_id, member_id).
    accrual_periods: Mapping[tuple[str, str], Sequence[DateRange]]
    # Keyed by (member_id, holiday_key). Applies to every position.
    prior_holiday_years: Mapping[tuple[str, str], int]


def group_call_dates(inputs: TallyInputs, position_id: str, year: int) -> dict[str, list[date]]:
    """Return every member's call dates in `position_id` and `year`."""
    dates_by_member: dict[str, list[date]] = {key: [] for key in inputs.call_shares_by_member}
    for slot, member_id in inputs.assignments.items():
        if slot.position_id == position_id and slot.date.year == year:
            dates_by_member[member_id].append(slot.date)
    return dates_by_member


def build_participations(
    inputs: TallyInputs, position_id: str, dates_by_member: Mapping[str, Collection[date]]
) -> dict[str, Participation]:
    """Return the participation of each member who is or was eligible for `position_id`.

    A removed member without a call is left out. The tallies do not list them, so their share
    would put everyone else above fair share with no visible cause.
    """
    return {
        member_id: Participation(
            call_shares=inputs.call_shares_by_member[member_id],
            accrual_periods=periods,
            call_months={format_month(day) for day in call_dates},
        )
        for member_id, call_dates in dates_by_member.items()
        if (periods := inputs.accrual_periods.get((position_id, member_id)))
        and (call_dates or member_id not in inputs.removed_member_ids)
    }


def _collect_holiday_years(inputs: TallyInputs, position_id: str) -> dict[str, dict[str, set[int]]]:
    years_by_member: dict[str, dict[str, set[int]]] = defaultdict(dict)
    for (member_id, holiday_key), year in inputs.prior_holiday_years.items():
        years_by_member[member_id][holiday_key] = {year}
    for holiday in inputs.holidays:
        if assignee_id := inputs.assignments.get(Slot(position_id, holiday.date)):
            years_by_member[assignee_id].setdefault(holiday.key, set()).add(holiday.year)
    return years_by_member


def compute_tallies(inputs: TallyInputs, position_id: str, year: int) -> dict[str, Tally]:
    """Return the tally of every member, removed ones included, by member id."""
    is_weekend_day = inputs.rules.is_weekend_day
    dates_by_member = group_call_dates(inputs, position_id, year)
    participations = build_participations(inputs, position_id, dates_by_member)
    assigned_dates = [day for call_dates in dates_by_member.values() for day in call_dates]
    weekend_dates = list(filter(is_weekend_day, assigned_dates))
    fair_shares = compute_fair_shares(assigned_dates, participations)
    weekend_fair_shares = compute_fair_shares(weekend_dates, participations)
    holiday_dates = {holiday.date for holiday in inputs.holidays}
    holiday_years = _collect_holiday_years(inputs, position_id)
    return {
        member_id: Tally(
            call_dates=call_dates,
            weekend_count=sum(map(is_weekend_day, call_dates)),
            holiday_count=len(holiday_dates.intersection(call_dates)),
            fair_share=fair_shares.get(member_id, 0),
            weekend_fair_share=weekend_fair_shares.get(member_id, 0),
            holiday_years=holiday_years[member_id],
        )
        for member_id, call_dates in dates_by_member.items()
    }
