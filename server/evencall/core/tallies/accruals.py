"""Who accrues fair share of imported days.

An import leaves the Eligibility rows unchanged. Its own rows take precedence within the imported
dates for as long as it is in effect, so an undo restores the earlier fair shares exactly.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date

from sqlalchemy import exists, func, select

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import list_current_eligibilities
from evencall.domain.dates import ONE_DAY, DateRange, format_month, get_month_range
from evencall.models.history import ChangeSet
from evencall.models.schedule import Assignment
from evencall.models.schedule_import import ImportedAccrual

# Keyed by (position_id, member_id).
AccrualPeriods = Mapping[tuple[str, str], Sequence[DateRange]]
EMPTY_PERIOD = DateRange(date.max, date.min)


def record_imported_accruals(
    context: GroupContext, change_set_id: int, range_by_position: Mapping[str, DateRange]
) -> None:
    """Call after the assignments are written. Calls from before the import count too."""
    eligible_keys = {
        (row.position_id, row.member_id) for row in list_current_eligibilities(context)
    }
    key_columns = (Assignment.position_id, Assignment.member_id)
    call_ranges = context.session.execute(
        select(*key_columns, func.min(Assignment.date), func.max(Assignment.date))
        .where(Assignment.position_id.in_(range_by_position), Assignment.member_id.is_not(None))
        .group_by(*key_columns)
    )
    for position_id, member_id, first_date, last_date in call_ranges.all():
        is_eligible = (position_id, member_id) in eligible_keys
        last_month = get_month_range(format_month(last_date))
        context.session.add(
            ImportedAccrual(
                change_set_id=change_set_id,
                position_id=position_id,
                member_id=member_id,
                group_id=context.group.id,
                import_start_date=range_by_position[position_id].start,
                import_end_date=range_by_position[position_id].end,
                accrual_start_date=first_date.replace(day=1),
                accrual_end_date=None if is_eligible else last_month.end,
            )
        )


def apply_imported_accruals(context: GroupContext, periods: AccrualPeriods) -> AccrualPeriods:
    """Return `periods`, replaced within the imported dates by what the imports recorded."""
    imported_ranges: dict[str, set[DateRange]] = defaultdict(set)
    accruals: dict[tuple[str, str], DateRange] = {}
    for row in _list_effective_accruals(context):
        imported_ranges[row.position_id].add(DateRange(row.import_start_date, row.import_end_date))
        key = (row.position_id, row.member_id)
        eligibility_end = max((item.end for item in periods.get(key, ())), default=date.min)
        accrual = DateRange(row.accrual_start_date, row.accrual_end_date or eligibility_end)
        other = accruals.get(key, accrual)
        accruals[key] = DateRange(min(accrual.start, other.start), max(accrual.end, other.end))

    merged_ranges = {key: _merge_ranges(ranges) for key, ranges in imported_ranges.items()}
    result = {}
    for key in periods.keys() | accruals.keys():
        member_periods = list(periods.get(key, ()))
        for imported_range in merged_ranges.get(key[0], ()):
            member_periods = _subtract_range(member_periods, imported_range)
            if key in accruals and (overlap := accruals[key].compute_overlap(imported_range)):
                member_periods.append(overlap)
        # A member without any period would not accrue even in the months of their own calls.
        result[key] = member_periods or [EMPTY_PERIOD]
    return result


def _list_effective_accruals(context: GroupContext) -> Sequence[ImportedAccrual]:
    """An undone import stays in effect if the undo left some of its assignments."""
    is_undone = exists().where(ChangeSet.undone_change_set_id == ImportedAccrual.change_set_id)
    has_assignment = exists().where(Assignment.change_set_id == ImportedAccrual.change_set_id)
    return context.session.scalars(
        select(ImportedAccrual).where(
            ImportedAccrual.group_id == context.group.id, ~is_undone | has_assignment
        )
    ).all()


def _merge_ranges(ranges: Iterable[DateRange]) -> list[DateRange]:
    merged: list[DateRange] = []
    for item in sorted(ranges, key=lambda item: item.start):
        if merged and item.start <= merged[-1].end + ONE_DAY:
            merged[-1] = DateRange(merged[-1].start, max(merged[-1].end, item.end))
        else:
            merged.append(item)
    return merged


def _subtract_range(periods: Iterable[DateRange], removed: DateRange) -> list[DateRange]:
    before = DateRange(date.min, removed.start - ONE_DAY)
    after = DateRange(removed.end + ONE_DAY, date.max)
    parts = (period.compute_overlap(side) for period in periods for side in (before, after))
    return [part for part in parts if len(part) > 0]
