"""Builds the tables of tally years, for the Tallies screen and the workbook export."""

from collections.abc import Mapping, Sequence
from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.roster.time_off import load_time_off_periods
from evencall.core.tallies.inputs import load_tally_inputs
from evencall.core.tallies.schemas import (
    HolidayTallyResponse,
    PositionTalliesResponse,
    TalliesResponse,
    TallyRowResponse,
)
from evencall.domain.availability import TimeOffPeriod, TimeOffType
from evencall.domain.dates import DateRange, get_tally_year_range
from evencall.domain.fair_shares import (
    FAIR_SHARE_DECIMAL_COUNT,
    compute_excess,
    is_above_fair_share,
)
from evencall.domain.out_days import count_out_days
from evencall.domain.patterns import DAYS_PER_WEEK
from evencall.domain.tallies import (
    Tally,
    TallyInputs,
    compute_combined_tallies,
    compute_tolerated_excess,
)

# A total is flagged if it exceeds its fair share by this ratio, and by twice a tally's tolerance.
TOLERATED_TOTAL_RATIO = 0.1


def build_tallies_tables(context: GroupContext, years: Sequence[int]) -> list[TalliesResponse]:
    """`years` are consecutive tally years. The number of SQL statements does not depend on them."""
    inputs = load_tally_inputs(context, years[0], years[-1])
    first, last = (
        get_tally_year_range(year, inputs.tally_start_month) for year in (years[0], years[-1])
    )
    periods = load_time_off_periods(
        context.session, [context.group.id], DateRange(first.start, last.end)
    )
    return [_build_table(inputs, periods, year) for year in years]


def _build_table(
    inputs: TallyInputs, periods: Mapping[str, Sequence[TimeOffPeriod]], year: int
) -> TalliesResponse:
    """Retired positions and removed members are included only if they have a call in `year`."""
    calendar, dates = inputs.schedule.calendar, get_tally_year_range(year, inputs.tally_start_month)
    out_days = {
        key: count_out_days(periods.get(key, ()), dates) for key in inputs.call_shares_by_member
    }
    definitions = calendar.group.list_holiday_definitions(dates)
    # The year of the last occurrence that the table counts. An observed date, an offset or a tally
    # year that starts after January can put an adjacent year's occurrence into `dates`.
    max_holiday_years = {definition.key: year for definition in definitions}
    max_holiday_years |= {item.key: item.year for item in inputs.holidays if item.date in dates}

    def is_listed(position_ids: Sequence[str], member_id: str) -> bool:
        keys = ((position_id, member_id) for position_id in position_ids)
        end_dates = (item.end for key in keys for item in inputs.eligible_periods.get(key, ()))
        is_eligible = len(calendar.positions) == 1 or any(end >= dates.start for end in end_dates)
        return is_eligible and member_id not in inputs.removed_member_ids

    def build_rows(
        position_ids: Sequence[str], tolerated_excess: float, tolerated_ratio: float = 0
    ) -> list[TallyRowResponse]:
        return [
            _build_row(
                member_id,
                tally,
                max(tolerated_excess, tolerated_ratio * tally.fair_share),
                _build_holiday_tallies(inputs, member_id, tally, max_holiday_years),
                out_days[member_id],
            )
            for member_id, tally in compute_combined_tallies(inputs, position_ids, year).items()
            if tally.fractions or tally.fair_share or is_listed(position_ids, member_id)
        ]

    tables = []
    for tally_id in dict.fromkeys(position.tally_id for position in calendar.positions.values()):
        position_ids = inputs.list_position_ids(tally_id)
        calls = inputs.list_calls(position_ids, dates)
        if calls or any(
            calendar.positions[key].active_dates.end == date.max for key in position_ids
        ):
            tolerated_excess = compute_tolerated_excess(calls)
            tables.append(
                PositionTalliesResponse(
                    position_id=tally_id,
                    position_ids=position_ids,
                    tolerated_excess=tolerated_excess,
                    rows=build_rows(position_ids, tolerated_excess),
                )
            )
    totals = []
    if len(tables) > 1:
        totals = build_rows(
            [position_id for table in tables for position_id in table.position_ids],
            2 * max(table.tolerated_excess for table in tables),
            TOLERATED_TOTAL_RATIO,
        )
    return TalliesResponse(
        year=year,
        start_date=dates.start,
        end_date=dates.end,
        holidays=definitions,
        positions=tables,
        totals=totals,
    )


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
    tolerated_excess: float,
    holidays: dict[str, HolidayTallyResponse],
    out_day_counts: dict[TimeOffType, int],
) -> TallyRowResponse:
    weekday_counts = [0.0] * DAYS_PER_WEEK
    for definition, fraction in tally.fractions.items():
        weekday_counts[definition.slot.date.weekday()] += fraction
    return TallyRowResponse(
        member_id=member_id,
        call_count=_round_amount(tally.call_count),
        points=_round_amount(tally.points),
        fair_share=_round_amount(tally.fair_share),
        excess=compute_excess(tally.points, tally.fair_share),
        is_above_fair_share=is_above_fair_share(tally.points, tally.fair_share, tolerated_excess),
        weekend_count=_round_amount(tally.weekend_count),
        weekend_fair_share=_round_amount(tally.weekend_fair_share),
        holiday_count=tally.holiday_count,
        weekday_counts=list(map(_round_amount, weekday_counts)),
        holidays=holidays,
        out_day_count=sum(out_day_counts.values()),
        out_day_counts_by_type=out_day_counts,
    )


def _round_amount(amount: float) -> float:
    return round(amount, FAIR_SHARE_DECIMAL_COUNT)
