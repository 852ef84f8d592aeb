"""Undoes an auto-fill or an import."""

from hashlib import sha256

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.schedule.change_sets import record_change_set
from evencall.core.schedule.conflict_schema import build_call_conflicts
from evencall.core.schedule.snapshot import load_snapshot
from evencall.core.schedule.writer import write_assignments
from evencall.domain.dates import DateRange
from evencall.features.history.schemas import (
    PositionStartResponse,
    RestoredConflictResponse,
    UndoResponse,
    UndoSkipReason,
    UndoSkipResponse,
)
from evencall.features.history.undo_plan import UndoPlan, plan_undo
from evencall.infrastructure.errors import ConflictError
from evencall.models.history import ChangeKind
from evencall.workflows.import_undo import (
    ImportAdditions,
    find_removable_additions,
    remove_additions,
)

MAX_LISTED_CONFLICT_COUNT = 20


def preview_undo(context: MemberContext, change_set_id: int) -> UndoResponse:
    plan = plan_undo(context, change_set_id)
    additions = find_removable_additions(context, change_set_id, plan.updates)
    return _build_response(context, plan, additions)


def undo_change_set(
    context: MemberContext, change_set_id: int, plan_hash: str | None
) -> UndoResponse:
    plan = plan_undo(context, change_set_id)
    additions = find_removable_additions(context, change_set_id, plan.updates)
    response = _build_response(context, plan, additions)
    if plan_hash and plan_hash != response.plan_hash:
        detail = f"plan_hash={plan_hash} differs from the current {response.plan_hash}"
        raise ConflictError("undo_stale", detail)
    if not plan.updates and additions.is_empty:
        detail = f"change_set_id={change_set_id} has no restorable slot"
        raise ConflictError("nothing_to_undo", detail)
    details = {"undone_change_set_id": change_set_id}
    if not write_assignments(context, plan.updates, ChangeKind.UNDO, plan.covers, **details):
        record_change_set(context, ChangeKind.UNDO, **details)
    remove_additions(context, change_set_id, additions)
    return response


def _list_restored_conflicts(
    context: GroupContext, plan: UndoPlan
) -> list[RestoredConflictResponse]:
    slots = [item.slot for item in plan.unfinished_slots]
    if not slots:
        return []
    snapshot = load_snapshot(context, DateRange(slots[0].date, slots[-1].date))
    snapshot = snapshot.apply_updates(plan.updates, plan.covers)
    return [
        RestoredConflictResponse(**call.slot._asdict(), conflicts=conflicts)
        for call in filter(None, map(snapshot.schedule.find_call, slots))
        if (conflicts := build_call_conflicts(snapshot, call, context.now))
    ]


def _build_response(
    context: GroupContext, plan: UndoPlan, additions: ImportAdditions
) -> UndoResponse:
    conflicts = _list_restored_conflicts(context, plan)
    changes_current_shift = any(item.starts_at <= context.now for item in plan.unfinished_slots)
    removed_ids = sorted([*additions.member_ids, *additions.time_off_ids])
    effects = (
        plan.updates,
        plan.covers,
        removed_ids,
        additions.positions,
        conflicts,
        changes_current_shift,
    )
    return UndoResponse(
        plan_hash=sha256(repr(effects).encode()).hexdigest(),
        restored_slot_count=len(plan.updates),
        removed_member_count=len(additions.member_ids),
        removed_time_off_count=len(additions.time_off_ids),
        removed_position_count=len(additions.positions.removed_ids),
        position_starts=[
            PositionStartResponse(position_id=position_id, start_date=start_date)
            for position_id, start_date in additions.positions.start_dates.items()
        ],
        skips=[
            UndoSkipResponse(reason=reason, slot_count=plan.skip_counts[reason])
            for reason in UndoSkipReason
            if plan.skip_counts[reason]
        ],
        changes_current_shift=changes_current_shift,
        conflicting_slot_count=len(conflicts),
        first_conflicts=conflicts[:MAX_LISTED_CONFLICT_COUNT],
    )
