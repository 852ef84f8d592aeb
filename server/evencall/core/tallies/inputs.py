"""Loads what `domain.tallies` counts. Of other years, only the holidays are read."""

from collections import defaultdict
from datetime import date

from sqlalchemy import ARRAY, Date, any_, func, literal, select

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import list_eligibilities
from evencall.core.roster.members import load_call_shares
from evencall.core.schedule.queries import load_assignments, load_assignments_where
from evencall.core.tallies.accruals import apply_imported_accruals
from evencall.domain.dates import DateRange
from evencall.domain.holidays import HolidayOccurrence
from evencall.domain.tallies import TallyInputs
from evencall.models.member import Member
from evencall.models.prior_holiday import PriorHoliday
from evencall.models.schedule import Assignment


def load_tally_inputs(context: GroupContext, first_year: int, last_year: int) -> TallyInputs:
    session, group = context.session, context.group
    date_range = DateRange(date(first_year, 1, 1), date(last_year, 12, 31))
    holidays = _list_holidays_of_all_years(context, date_range)
    other_dates = [holiday.date for holiday in holidays if holiday.date not in date_range]
    is_other_holiday = Assignment.date == any_(literal(other_dates, ARRAY(Date)))
    assignments = load_assignments(context, date_range)
    assignments.update(load_assignments_where(context, is_other_holiday))

    members = session.execute(
        select(Member.id, Member.removed_at)
        .filter_by(group_id=group.id)
        .order_by(Member.sort_order)
    ).all()
    call_shares = load_call_shares(context)
    accrual_periods = defaultdict(list)
    for row in list_eligibilities(context):
        period = DateRange(row.accrual_start_date or date.min, row.accrual_end_date or date.max)
        accrual_periods[row.position_id, row.member_id].append(period)
    prior_holidays = session.scalars(select(PriorHoliday).where(PriorHoliday.group_id == group.id))

    return TallyInputs(
        rules=group.call_rules,
        assignments=assignments,
        holidays=holidays,
        call_shares_by_member={member.id: call_shares[member.id] for member in members},
        removed_member_ids={member.id for member in members if member.removed_at},
        accrual_periods=apply_imported_accruals(context, accrual_periods),
        prior_holiday_years={(row.member_id, row.holiday_key): row.year for row in prior_holidays},
    )


def _list_holidays_of_all_years(
    context: GroupContext, date_range: DateRange
) -> list[HolidayOccurrence]:
    """Return the holidays in the span that covers `date_range` and every stored assignment."""
    first_date, last_date = context.session.execute(
        select(
            func.least(func.min(Assignment.date), date_range.start),
            func.greatest(func.max(Assignment.date), date_range.end),
        ).where(Assignment.group_id == context.group.id)
    ).one()
    return context.group.list_holiday_occurrences(DateRange(first_date, last_date))
