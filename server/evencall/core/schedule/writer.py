"""The one function that writes assignments, and the history that it records."""

from collections.abc import Sequence

from sqlalchemy import func, insert
from sqlalchemy.dialects import postgresql

from evencall.core.contexts import GroupContext
from evencall.core.schedule.queries import load_assignments
from evencall.core.swaps.closing import close_swaps_for_slots
from evencall.domain.dates import DateRange
from evencall.domain.slots import AssignmentUpdates, Slot
from evencall.infrastructure.events import EventType
from evencall.models.history import AssignmentChange, ChangeKind, ChangeSet
from evencall.models.schedule import Assignment, AssignmentSource


def record_change_set(
    context: GroupContext,
    kind: ChangeKind,
    *,
    month: str | None = None,
    change_count: int = 0,
    undone_change_set_id: int | None = None,
) -> ChangeSet:
    change_set = ChangeSet(
        group_id=context.group.id,
        kind=kind,
        actor_member_id=context.actor_member_id,
        month=month,
        change_count=change_count,
        undone_change_set_id=undone_change_set_id,
        created_at=context.now,
    )
    context.session.add(change_set)
    context.session.flush()
    context.publish_change(EventType.SCHEDULE_CHANGED)
    return change_set


def write_assignments(
    context: GroupContext,
    updates: AssignmentUpdates,
    kind: ChangeKind,
    *,
    undone_change_set_id: int | None = None,
) -> ChangeSet | None:
    """Write the `updates` that differ from the stored schedule; return None if none does.

    The caller holds the group's row lock and has checked the status of each month.
    """
    if not updates:
        return None
    dates = [slot.date for slot in updates]
    previous = load_assignments(context, DateRange(min(dates), max(dates)))
    changes = {slot: new_id for slot, new_id in updates.items() if new_id != previous.get(slot)}
    if not changes:
        return None

    change_set = record_change_set(
        context, kind, change_count=len(changes), undone_change_set_id=undone_change_set_id
    )
    history_rows = [
        {
            "change_set_id": change_set.id,
            "position_id": slot.position_id,
            "date": slot.date,
            "previous_member_id": previous.get(slot),
            "new_member_id": member_id,
        }
        for slot, member_id in changes.items()
    ]
    context.session.connection().execute(insert(AssignmentChange), history_rows)
    _upsert_assignments(context, changes, change_set)
    close_swaps_for_slots(context, changes.keys())
    return change_set


def record_manual_save(context: GroupContext, slots: Sequence[Slot]) -> None:
    """Store the save's arrival time in `slots`, including those whose member it did not change."""
    values = {"updated_at": context.now, "updated_by_member_id": context.actor_member_id}
    statement = (
        postgresql.insert(Assignment)
        .values(group_id=context.group.id, source=AssignmentSource.MANUAL, revision=0, **values)
        .on_conflict_do_update(
            index_elements=[Assignment.position_id, Assignment.date],
            set_=values,
            where=Assignment.updated_at < context.now,
        )
    )
    context.session.connection().execute(statement, [slot._asdict() for slot in slots])


def _upsert_assignments(
    context: GroupContext, changes: AssignmentUpdates, change_set: ChangeSet
) -> None:
    is_autofill = change_set.kind is ChangeKind.AUTOFILL
    shared_values = {
        "source": AssignmentSource.AUTO if is_autofill else AssignmentSource.MANUAL,
        "change_set_id": change_set.id,
        "updated_by_member_id": context.actor_member_id,
    }
    statement = postgresql.insert(Assignment).values(
        group_id=context.group.id, revision=1, updated_at=context.now, **shared_values
    )
    statement = statement.on_conflict_do_update(
        index_elements=[Assignment.position_id, Assignment.date],
        set_={
            "member_id": statement.excluded.member_id,
            "revision": Assignment.revision + 1,
            "updated_at": func.greatest(Assignment.updated_at, context.now),
            **shared_values,
        },
    )
    rows = [{**slot._asdict(), "member_id": member_id} for slot, member_id in changes.items()]
    context.session.connection().execute(statement, rows)
