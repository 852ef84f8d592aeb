"""Decides which slots of an auto-fill or an import an undo restores."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime

from sqlalchemy import case, func, select

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import list_members
from evencall.core.schedule.change_sets import IS_CHANGE_IN_EFFECT
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import load_slot_calendar
from evencall.domain.dates import format_month
from evencall.domain.schedule import StoredCall
from evencall.domain.segments import CoverPeriod
from evencall.domain.slot_calendar import SlotDefinition
from evencall.domain.slots import AssignmentUpdates, Slot
from evencall.features.history.schemas import (
    UndoSkipReason,
)
from evencall.features.history.service import RESTORED_COUNT, UNDOABLE_KINDS, get_change_set
from evencall.infrastructure.errors import ConflictError
from evencall.models.history import AssignmentChange, ChangeKind, ChangeSet


@dataclass
class UndoPlan:
    updates: AssignmentUpdates = field(default_factory=dict)
    covers: dict[Slot, tuple[CoverPeriod, ...]] = field(default_factory=dict)
    skip_counts: Counter[UndoSkipReason] = field(default_factory=Counter)
    # The restored slots whose shift has not ended.
    unfinished_slots: list[SlotDefinition] = field(default_factory=list)


def _get_undoable_change_set(context: GroupContext, change_set_id: int) -> ChangeSet:
    change_set = get_change_set(context, change_set_id)
    if change_set.kind not in UNDOABLE_KINDS:
        detail = f"change set has kind={change_set.kind}; expected autofill or import"
        raise ConflictError("change_not_undoable", detail)
    query = select(RESTORED_COUNT).select_from(ChangeSet).where(ChangeSet.id == change_set_id)
    if context.session.scalar(query) == change_set.change_count:
        raise ConflictError("already_undone", f"change_set_id={change_set_id} is already undone")
    return change_set


def plan_undo(context: GroupContext, change_set_id: int) -> UndoPlan:
    change_set = _get_undoable_change_set(context, change_set_id)
    previous_calls = _load_previous_calls(context, change_set)
    if not previous_calls:
        return UndoPlan()
    dates = [slot.date for slot in previous_calls]
    changed_slots = _find_slots_changed_since(context, change_set, dates)
    complete_months = find_complete_months(context, map(format_month, dates))
    calendar = load_slot_calendar(context)
    removal_times = {item.id: item.removed_at for item in list_members(context)}

    plan = UndoPlan()
    for slot, (member_id, covers, _) in previous_calls.items():
        definition = calendar.find_slot(slot)
        removed_at = removal_times.get(member_id) if member_id else None
        # The undo of an earlier import can have deleted a member.
        has_deleted_member = any(
            key and key not in removal_times
            for key in (member_id, *(cover.member_id for cover in covers))
        )
        if slot in changed_slots:
            plan.skip_counts[UndoSkipReason.CHANGED_SINCE] += 1
        elif definition and _was_shift_worked(definition, change_set.created_at, context.now):
            plan.skip_counts[UndoSkipReason.SHIFT_STARTED] += 1
        elif format_month(slot.date) in complete_months:
            plan.skip_counts[UndoSkipReason.MONTH_COMPLETE] += 1
        elif member_id and not definition:
            plan.skip_counts[UndoSkipReason.POSITION_RETIRED] += 1
        elif has_deleted_member or (definition and removed_at and removed_at < definition.ends_at):
            plan.skip_counts[UndoSkipReason.MEMBER_REMOVED] += 1
        else:
            plan.updates[slot], plan.covers[slot] = member_id, covers
            if definition and definition.ends_at > context.now:
                plan.unfinished_slots.append(definition)
    return plan


def _was_shift_worked(definition: SlotDefinition, changed_at: datetime, now: datetime) -> bool:
    """Return whether the shift began or ended since the change.

    Nobody worked an earlier shift because of it, and one that still runs can be undone.
    """
    return any(changed_at < item <= now for item in (definition.starts_at, definition.ends_at))


def _load_previous_calls(context: GroupContext, change_set: ChangeSet) -> dict[Slot, StoredCall]:
    """Omit the slots that an earlier undo has restored."""
    changes = context.session.scalars(
        select(AssignmentChange)
        .join(ChangeSet)
        .where(ChangeSet.id == change_set.id, IS_CHANGE_IN_EFFECT)
        .order_by(AssignmentChange.date, AssignmentChange.position_id)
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
