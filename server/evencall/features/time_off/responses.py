"""Builds what the caller may see of time off and weekday exclusions."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, extract, select

from evencall.core.contexts import MemberContext
from evencall.core.roster.time_off import build_overlap_filter
from evencall.domain.dates import get_year_range
from evencall.features.time_off import approval
from evencall.features.time_off.schemas import (
    TimeOffListResponse,
    TimeOffResponse,
    WeekdayExclusionResponse,
)
from evencall.models.schedule import Assignment
from evencall.models.time_off import ApprovalStatus, TimeOff, WeekdayExclusion


def build_time_off_list(context: MemberContext, year: int | None) -> TimeOffListResponse:
    exclusions = _list_visible_exclusions(context) if year is None else []
    return TimeOffListResponse(
        entries=build_time_off_responses(context, _list_visible_entries(context, year)),
        weekday_exclusions=build_exclusion_responses(context, exclusions),
    )


def _list_visible_exclusions(context: MemberContext) -> list[WeekdayExclusion]:
    exclusions = context.session.scalars(
        select(WeekdayExclusion)
        .where(approval.build_active_member_filter(context, WeekdayExclusion))
        .order_by(WeekdayExclusion.member_id, WeekdayExclusion.weekday)
    )
    return [item for item in exclusions if approval.can_edit_availability(context, item.member_id)]


def _list_visible_entries(context: MemberContext, year: int | None) -> list[TimeOff]:
    is_in_period: ColumnElement[bool]
    if year is None:
        is_pending = TimeOff.status == ApprovalStatus.PENDING
        is_in_period = is_pending | (build_overlap_filter(context.current_shift_date, date.max))
    else:
        dates = get_year_range(year)
        is_in_period = build_overlap_filter(dates.start, dates.end)
    entries = context.session.scalars(
        select(TimeOff)
        .where(approval.build_active_member_filter(context, TimeOff), is_in_period)
        .order_by(TimeOff.start_date, TimeOff.end_date, TimeOff.id)
    )
    return [
        entry
        for entry in entries
        if entry.status is not ApprovalStatus.DECLINED
        or approval.can_edit_availability(context, entry.member_id)
    ]


def build_time_off_responses(
    context: MemberContext, entries: Sequence[TimeOff]
) -> list[TimeOffResponse]:
    is_covered = Assignment.date.between(TimeOff.start_date, TimeOff.end_date)
    assigned_dates = _load_assigned_dates(context, TimeOff, entries, is_covered)
    return [
        TimeOffResponse(
            id=entry.id,
            member_id=entry.member_id,
            status=entry.status,
            assigned_dates=assigned_dates[entry.id],
            can_decide=approval.is_editor(context),
            start_date=entry.start_date,
            end_date=entry.end_date,
            type=entry.type,
            can_edit=(can_edit := approval.can_edit_availability(context, entry.member_id)),
            note=entry.note if can_edit else None,
        )
        for entry in entries
    ]


def build_exclusion_responses(
    context: MemberContext, exclusions: Sequence[WeekdayExclusion]
) -> list[WeekdayExclusionResponse]:
    is_on_weekday = extract("isodow", Assignment.date) == WeekdayExclusion.weekday + 1
    is_covered = is_on_weekday & (Assignment.date >= context.current_shift_date)
    assigned_dates = _load_assigned_dates(context, WeekdayExclusion, exclusions, is_covered)
    return [
        WeekdayExclusionResponse(
            id=exclusion.id,
            member_id=exclusion.member_id,
            status=exclusion.status,
            assigned_dates=assigned_dates[exclusion.id],
            can_decide=approval.is_editor(context),
            weekday=exclusion.weekday,
        )
        for exclusion in exclusions
    ]


def _load_assigned_dates(
    context: MemberContext,
    model: type[approval.ApprovalSubject],
    subjects: Sequence[approval.ApprovalSubject],
    is_covered: ColumnElement[bool],
) -> defaultdict[str, list[date]]:
    """Return, by subject id, the dates of its member's calls that match `is_covered`."""
    rows = context.session.execute(
        select(model.id, Assignment.date)
        .distinct()
        .join(Assignment, (Assignment.member_id == model.member_id) & is_covered)
        .where(
            model.id.in_([subject.id for subject in subjects]),
            model.status != ApprovalStatus.DECLINED,
        )
        .order_by(Assignment.date)
    )
    dates_by_subject = defaultdict(list)
    for subject_id, day in rows:
        dates_by_subject[subject_id].append(day)
    return dates_by_subject
