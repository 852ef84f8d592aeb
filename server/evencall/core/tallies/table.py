"""Builds a year's tallies table, for the Tallies screen and the workbook export."""

from collections import Counter
from collections.abc import Mapping

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import list_positions
from evencall.core.roster.members import list_members
from evencall.core.roster.time_off import load_time_off_periods
from evencall.core.tallies.inputs import load_tally_inputs
from evencall.core.tallies.schemas import (
    HolidayTallyResponse,
    PositionTalliesResponse,
    TalliesResponse,
    TallyRowResponse,
)
from evencall.domain.availability import TimeOffType
from evencall.domain.dates import get_year_range
from evencall.domain.fair_shares import (
    FAIR_SHARE_DECIMAL_COUNT,
    compute_excess,
    is_above_fair_share,
)
from evencall.domain.out_days import count_out_days
from evencall.domain.tallies import Tally, TallyInputs, compute_tallies


def build_tallies_table(context: GroupContext, year: int) -> TalliesResponse:
    """Retired positions and removed members are included only if they have a call in `year`."""
    year_range = get_year_range(year)
    inputs = load_tally_inputs(context, year, year)
    members = list_members(context)
    positions = list_positions(context)
    periods = load_time_off_periods(context, year_range)
    out_days = {member.id: count_out_days(periods[member.id], year_range) for member in members}
    max_holiday_years = _compute_max_holiday_years(context, year)

    def is_position_member(position_id: str, member_id: str) -> bool:
        accrual_periods = inputs.accrual_periods.get((position_id, member_id), ())
        return len(positions) == 1 or any(item.end >= year_range.start for item in accrual_periods)

    tables = []
    for position in positions:
        tallies = compute_tallies(inputs, position.id, year)
        rows = []
        for member in members:
            tally = tallies[member.id]
            is_listed = not member.removed_at and is_position_member(position.id, member.id)
            if is_listed or tally.call_count:
                holidays = _build_holiday_tallies(inputs, member.id, tally, max_holiday_years)
                rows.append(_build_row(member.id, tally, holidays, out_days[member.id]))
        if position.end_date is None or any(row.call_count for row in rows):
            tables.append(PositionTalliesResponse(position_id=position.id, rows=rows))
    return TalliesResponse(year=year, holidays=context.group.holidays, positions=tables)


def _compute_max_holiday_years(context: GroupContext, year: int) -> dict[str, int]:
    """Return, by holiday key, the year of the last occurrence that the table of `year` counts."""
    max_years = {holiday["key"]: year for holiday in context.group.holidays}
    # An observed date or an offset can put an adjacent year's occurrence last in `year`.
    for occurrence in context.group.list_holiday_occurrences(get_year_range(year)):
        max_years[occurrence.key] = occurrence.year
    return max_years


def _build_holiday_tallies(
    inputs: TallyInputs, member_id: str, tally: Tally, max_years: Mapping[str, int]
) -> dict[str, HolidayTallyResponse]:
    holidays = {}
    for key, max_year in max_years.items():
        years = [year for year in tally.holiday_years.get(key, ()) if year <= max_year]
        holidays[key] = HolidayTallyResponse(
            count=len(years),
            last_year=max(years, default=None),
            prior_year=inputs.prior_holiday_years.get((member_id, key)),
        )
    return holidays


def _build_row(
    member_id: str,
    tally: Tally,
    holidays: dict[str, HolidayTallyResponse],
    out_day_counts: dict[TimeOffType, int],
) -> TallyRowResponse:
    weekday_counts = Counter(day.weekday() for day in tally.call_dates)
    return TallyRowResponse(
        member_id=member_id,
        call_count=tally.call_count,
        fair_share=round(tally.fair_share, FAIR_SHARE_DECIMAL_COUNT),
        excess=compute_excess(tally.call_count, tally.fair_share),
        is_above_fair_share=is_above_fair_share(tally.call_count, tally.fair_share),
        weekend_count=tally.weekend_count,
        weekend_fair_share=round(tally.weekend_fair_share, FAIR_SHARE_DECIMAL_COUNT),
        holiday_count=tally.holiday_count,
        weekday_counts=[weekday_counts[weekday] for weekday in range(7)],
        holidays=holidays,
        out_day_count=sum(out_day_counts.values()),
        out_day_counts_by_type=out_day_counts,
    )
