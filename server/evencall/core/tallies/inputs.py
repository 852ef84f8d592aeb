"""Loads what `domain.tallies` counts. Of other years, only the holidays are read."""

from collections import defaultdict
from datetime import date

from sqlalchemy import exists, func, select
from sqlalchemy.orm import aliased

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import list_eligibilities
from evencall.core.roster.members import load_call_shares
from evencall.core.schedule.reader import load_assigned_ranges, load_call_spans, load_schedule
from evencall.domain.dates import DateRange, get_tally_year_range
from evencall.domain.tallies import TallyInputs
from evencall.models.history import AssignmentChange, ChangeKind, ChangeSet
from evencall.models.member import Member
from evencall.models.prior_holiday import PriorHoliday
from evencall.models.schedule import Assignment


def load_tally_inputs(context: GroupContext, first_year: int, last_year: int) -> TallyInputs:
    """`first_year` and `last_year` are tally years."""
    session, group = context.session, context.group
    dates = DateRange(
        get_tally_year_range(first_year, group.tally_start_month).start,
        get_tally_year_range(last_year, group.tally_start_month).end,
    )
    ranges = [dates, *load_assigned_ranges(context).values()]
    holidays = group.calendar.list_holidays(
        DateRange(min(item.start for item in ranges), max(item.end for item in ranges))
    )
    members = session.execute(
        select(Member.id, Member.removed_at)
        .filter_by(group_id=group.id)
        .order_by(Member.sort_order)
    ).all()
    call_shares = load_call_shares(context)
    eligible_periods = defaultdict(list)
    for row in list_eligibilities(context):
        period = DateRange(row.accrual_start_date or date.min, row.accrual_end_date or date.max)
        eligible_periods[row.position_id, row.member_id].append(period)
    prior_holidays = session.scalars(select(PriorHoliday).where(PriorHoliday.group_id == group.id))
    imported_periods = _load_imported_periods(context, dates)

    return TallyInputs(
        schedule=load_schedule(context, {*dates, *(holiday.date for holiday in holidays)}),
        tally_start_month=group.tally_start_month,
        holidays=holidays,
        call_shares_by_member={member.id: call_shares[member.id] for member in members},
        removed_member_ids={member.id for member in members if member.removed_at},
        eligible_periods=dict(eligible_periods),
        prior_holiday_years={(row.member_id, row.holiday_key): row.year for row in prior_holidays},
        imported_periods=imported_periods,
        call_spans=load_call_spans(context, imported_periods),
    )


def _load_imported_periods(context: GroupContext, dates: DateRange) -> dict[str, list[DateRange]]:
    """Return, by position id, the first to the last date of each import that overlaps `dates`.

    An undone import still counts if the undo left some of its assignments.
    """
    is_undone = exists().where(aliased(ChangeSet).undone_change_set_id == ChangeSet.id)
    has_assignment = exists().where(Assignment.change_set_id == ChangeSet.id)
    first_date, last_date = func.min(AssignmentChange.date), func.max(AssignmentChange.date)
    import_ids = select(ChangeSet.id).where(
        ChangeSet.group_id == context.group.id,
        ChangeSet.kind == ChangeKind.IMPORT,
        ~is_undone | has_assignment,
    )
    rows = context.session.execute(
        select(AssignmentChange.position_id, first_date, last_date)
        .where(AssignmentChange.change_set_id.in_(import_ids))
        .group_by(AssignmentChange.change_set_id, AssignmentChange.position_id)
        .having(first_date <= dates.end, last_date >= dates.start)
    )
    periods_by_position = defaultdict(list)
    for position_id, start, end in rows:
        periods_by_position[position_id].append(DateRange(start, end))
    return dict(periods_by_position)
