"""Undoes an auto-fill or an import."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy import case, func, select

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.roster.members import load_removal_dates
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import load_slot_calendar
from evencall.core.schedule.writer import write_assignments
from evencall.domain.dates import format_month
from evencall.domain.schedule import StoredCall
from evencall.domain.segments import CoverPeriod
from evencall.domain.slots import AssignmentUpdates, Slot
from evencall.features.history.schemas import UndoResponse, UndoSkipReason, UndoSkipResponse
from evencall.features.history.service import IS_UNDONE, UNDOABLE_KINDS, get_change_set
from evencall.infrastructure.errors import ConflictError
from evencall.models.history import AssignmentChange, ChangeKind, ChangeSet


@dataclass
class UndoPlan:
    updates: AssignmentUpdates = field(default_factory=dict)
    covers: dict[Slot, tuple[CoverPeriod, ...]] = field(default_factory=dict)
    skip_counts: Counter[UndoSkipReason] = field(default_factory=Counter)


def preview_undo(context: MemberContext, change_set_id: int) -> UndoResponse:
    return _build_response(context, _plan_undo(context, change_set_id))


def undo_change_set(context: MemberContext, change_set_id: int) -> UndoResponse:
    plan = _plan_undo(context, change_set_id)
    if not plan.updates:
        detail = f"change_set_id={change_set_id} has no restorable slot"
        raise ConflictError("nothing_to_undo", detail)
    write_assignments(
        context, plan.updates, ChangeKind.UNDO, plan.covers, undone_change_set_id=change_set_id
    )
    return _build_response(context, plan)


def _get_undoable_change_set(context: GroupContext, change_set_id: int) -> ChangeSet:
    change_set = get_change_set(context, change_set_id)
    if change_set.kind not in UNDOABLE_KINDS:
        detail = f"change set has kind={change_set.kind}; expected autofill or import"
        raise ConflictError("change_not_undoable", detail)
    if context.session.scalar(select(ChangeSet.id).where(ChangeSet.id == change_set_id, IS_UNDONE)):
        raise ConflictError("already_undone", f"change_set_id={change_set_id} is already undone")
    return change_set


def _plan_undo(context: GroupContext, change_set_id: int) -> UndoPlan:
    change_set = _get_undoable_change_set(context, change_set_id)
    previous_calls = _load_previous_calls(context, change_set)
    dates = [slot.date for slot in previous_calls]
    changed_slots = _find_slots_changed_since(context, change_set, dates)
    complete_months = find_complete_months(context, map(format_month, dates))
    calendar = load_slot_calendar(context)
    removal_dates = load_removal_dates(context)
    change_date = context.group.calendar.compute_shift_date(change_set.created_at)
    today = context.current_shift_date

    plan = UndoPlan()
    for slot, (member_id, covers, _) in previous_calls.items():
        if slot in changed_slots:
            plan.skip_counts[UndoSkipReason.CHANGED_SINCE] += 1
        elif _was_shift_worked(slot.date, change_date, today):
            plan.skip_counts[UndoSkipReason.SHIFT_STARTED] += 1
        elif format_month(slot.date) in complete_months:
            plan.skip_counts[UndoSkipReason.MONTH_COMPLETE] += 1
        elif member_id and slot.date >= removal_dates[member_id]:
            plan.skip_counts[UndoSkipReason.MEMBER_REMOVED] += 1
        elif member_id and not calendar.find_slot(slot):
            plan.skip_counts[UndoSkipReason.POSITION_RETIRED] += 1
        else:
            plan.updates[slot], plan.covers[slot] = member_id, covers
    return plan


def _was_shift_worked(shift_date: date, change_date: date, current_shift_date: date) -> bool:
    """Return whether a member took call on `shift_date` because of a change on `change_date`.

    Nobody did on earlier dates, and until the next hand-off a change can be undone whole.
    """
    return change_date < current_shift_date and change_date <= shift_date <= current_shift_date


def _load_previous_calls(context: GroupContext, change_set: ChangeSet) -> dict[Slot, StoredCall]:
    changes = context.session.scalars(
        select(AssignmentChange).filter_by(change_set_id=change_set.id)
    )
    return {
        Slot(item.position_id, item.date): StoredCall(item.previous_member_id, item.previous_covers)
        for item in changes
    }


def _find_slots_changed_since(
    context: GroupContext, change_set: ChangeSet, dates: Sequence[date]
) -> set[Slot]:
    """A later change and its undo cancel out, so several change sets can be undone in turn."""
    net_change_count = func.sum(case((ChangeSet.kind == ChangeKind.UNDO, -1), else_=1))
    rows = context.session.execute(
        select(AssignmentChange.position_id, AssignmentChange.date)
        .join(ChangeSet, ChangeSet.id == AssignmentChange.change_set_id)
        .where(
            ChangeSet.group_id == context.group.id,
            ChangeSet.id > change_set.id,
            AssignmentChange.date.between(min(dates), max(dates)),
        )
        .group_by(AssignmentChange.position_id, AssignmentChange.date)
        .having(net_change_count > 0)
    )
    return {Slot(position_id, day) for position_id, day in rows}


def _build_response(context: GroupContext, plan: UndoPlan) -> UndoResponse:
    today = context.current_shift_date
    return UndoResponse(
        restored_slot_count=len(plan.updates),
        skips=[
            UndoSkipResponse(reason=reason, slot_count=plan.skip_counts[reason])
            for reason in UndoSkipReason
            if plan.skip_counts[reason]
        ],
        changes_current_shift=any(slot.date == today for slot in plan.updates),
    )
