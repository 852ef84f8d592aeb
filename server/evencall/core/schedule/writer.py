"""The one writer of who is on call. History, notices and swap statuses follow from each write.

The caller holds the group's lock and has checked the status of each month.
"""

from collections.abc import Mapping, Sequence
from dataclasses import asdict

from sqlalchemy import Insert, bindparam, delete, func, insert

from evencall.core.contexts import GroupContext
from evencall.core.schedule.call_changes import announce_call_changes
from evencall.core.schedule.change_sets import publish_to_other_groups, record_change_set
from evencall.core.schedule.reader import load_schedule
from evencall.core.swaps.reassignment import (
    list_affected_swaps,
    list_swapped_slots,
    update_swap_statuses,
)
from evencall.domain.covers import release_open_hours, remove_holder_covers
from evencall.domain.schedule import CoverUpdates, Schedule, StoredCall
from evencall.domain.slots import AssignmentUpdates, Slot
from evencall.infrastructure.bulk_insert import build_bulk_insert, build_bulk_parameters
from evencall.models.cover import Cover
from evencall.models.history import AssignmentChange, ChangeKind, ChangeSet
from evencall.models.schedule import Assignment, AssignmentSource

HISTORY_INSERT = build_bulk_insert(
    AssignmentChange,
    ["position_id", "date", "previous_member_id", "new_member_id", "previous_covers", "new_covers"],
    ["change_set_id"],
)
ASSIGNMENTS_INSERT = build_bulk_insert(
    Assignment,
    ["position_id", "date", "member_id"],
    ["group_id", "revision", "source", "change_set_id", "updated_at", "updated_by_member_id"],
)
NEW_ROW = ASSIGNMENTS_INSERT.excluded
ASSIGNMENTS_UPSERT = ASSIGNMENTS_INSERT.on_conflict_do_update(
    index_elements=[Assignment.position_id, Assignment.date],
    set_={
        "member_id": NEW_ROW.member_id,
        "revision": Assignment.revision + 1,
        "source": NEW_ROW.source,
        "change_set_id": NEW_ROW.change_set_id,
        "updated_at": func.greatest(Assignment.updated_at, NEW_ROW.updated_at),
        "updated_by_member_id": NEW_ROW.updated_by_member_id,
    },
)
SAVE_TIME_UPSERT = ASSIGNMENTS_INSERT.on_conflict_do_update(
    index_elements=[Assignment.position_id, Assignment.date],
    set_={"updated_at": NEW_ROW.updated_at, "updated_by_member_id": NEW_ROW.updated_by_member_id},
    where=Assignment.updated_at < NEW_ROW.updated_at,
)


def write_assignments(
    context: GroupContext,
    updates: AssignmentUpdates,
    kind: ChangeKind,
    covers: CoverUpdates | None = None,
    **details: object,
) -> ChangeSet | None:
    """Write the `updates` and `covers` that differ from what is stored; return None if none does.

    A slot that is not in `covers` keeps its covers. `details` are columns of the change set.
    """
    slots = list({**updates, **(covers or {})})
    before = load_schedule(context, {slot.date for slot in slots})
    covers = {**release_open_hours(before, updates, context.now), **(covers or {})}
    after = _merge_holder_covers(before.apply_updates(updates, covers), slots)
    previous = {slot: before.stored_calls.get(slot, StoredCall()) for slot in slots}
    changes = {
        slot: after.stored_calls[slot]
        for slot in slots
        if after.stored_calls[slot] != previous[slot]
    }
    if not changes:
        return None

    change_set = record_change_set(context, kind, change_count=len(changes), **details)
    _insert_history(context, previous, changes, change_set)
    holder_ids = {slot: call.member_id for slot, call in changes.items()}
    _upsert_assignments(context, ASSIGNMENTS_UPSERT, holder_ids, change_set)
    _replace_covers(
        context,
        {
            slot: call.covers
            for slot, call in changes.items()
            if call.covers != previous[slot].covers
        },
    )
    swaps = list_affected_swaps(context, changes)
    swapped_slots = list_swapped_slots(swaps, before, changes)
    notified_ids = announce_call_changes(context, kind, before, after, changes, swapped_slots)
    update_swap_statuses(context, swaps, kind, before, after, changes, notified_ids)
    calls = [call for slot in changes for call in (previous[slot], changes[slot])]
    member_ids = {call.member_id for call in calls if call.member_id}
    publish_to_other_groups(
        context, member_ids | {cover.member_id for call in calls for cover in call.covers}
    )
    return change_set


def _merge_holder_covers(schedule: Schedule, slots: Sequence[Slot]) -> Schedule:
    """Hours that a slot's holder would cover become their own."""
    calls = (schedule.find_call(slot) for slot in slots if schedule.stored_calls[slot].covers)
    covers = {
        call.slot: remove_holder_covers(call.definition, call.member_id, call.covers)
        for call in calls
        if call
    }
    return schedule.apply_updates({}, covers)


def record_manual_save(context: GroupContext, slots: Sequence[Slot]) -> None:
    """Store the save's arrival time in `slots`, including those whose member it did not change."""
    _upsert_assignments(context, SAVE_TIME_UPSERT, dict.fromkeys(slots), change_set=None)


def _upsert_assignments(
    context: GroupContext,
    statement: Insert,
    holder_ids: AssignmentUpdates,
    change_set: ChangeSet | None,
) -> None:
    is_autofill = change_set and change_set.kind is ChangeKind.AUTOFILL
    parameters = build_bulk_parameters(
        [{**slot._asdict(), "member_id": member_id} for slot, member_id in holder_ids.items()],
        group_id=context.group.id,
        revision=1 if change_set else 0,
        source=AssignmentSource.AUTO if is_autofill else AssignmentSource.MANUAL,
        change_set_id=change_set.id if change_set else None,
        updated_at=context.now,
        updated_by_member_id=context.actor_member_id,
    )
    context.session.connection().execute(statement, parameters)


def _insert_history(
    context: GroupContext,
    previous: Mapping[Slot, StoredCall],
    changes: Mapping[Slot, StoredCall],
    change_set: ChangeSet,
) -> None:
    rows = [
        {
            **slot._asdict(),
            "previous_member_id": previous[slot].member_id,
            "new_member_id": call.member_id,
            "previous_covers": previous[slot].covers,
            "new_covers": call.covers,
        }
        for slot, call in changes.items()
    ]
    parameters = build_bulk_parameters(rows, change_set_id=change_set.id)
    context.session.connection().execute(HISTORY_INSERT, parameters)


def _replace_covers(context: GroupContext, covers: CoverUpdates) -> None:
    """A cover that has an id keeps it, and with it its order among the slot's covers."""
    if not covers:
        return
    connection = context.session.connection()
    is_in_slot = (Cover.position_id == bindparam("position_id")) & (Cover.date == bindparam("date"))
    connection.execute(delete(Cover).where(is_in_slot), [slot._asdict() for slot in covers])
    rows = [
        {"group_id": context.group.id, **slot._asdict(), **asdict(cover)}
        for slot, slot_covers in covers.items()
        for cover in slot_covers
    ]
    if kept_rows := [row for row in rows if row["id"]]:
        connection.execute(insert(Cover), kept_rows)
    if new_rows := [row for row in rows if row.pop("id") is None]:
        connection.execute(insert(Cover), new_rows)
