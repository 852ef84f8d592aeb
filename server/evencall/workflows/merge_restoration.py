"""The upcoming calls that a removal opened, which a merge gives back."""

from dataclasses import replace

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import list_members
from evencall.core.schedule.reader import compute_unfinished_dates, load_schedule
from evencall.core.schedule.writer import write_assignments
from evencall.domain.schedule import Schedule, StoredCall
from evencall.domain.slots import Slot
from evencall.models.history import AssignmentChange, ChangeKind, ChangeSet
from evencall.models.schedule import Assignment


def plan_restoration(context: GroupContext, member_id: str) -> Schedule:
    """Return the restorable calls of `member_id` as they were before the removal.

    A removal clears the rows of most calls. Others still name the member and only read as open.
    """
    current = load_schedule(context, compute_unfinished_dates(context.now))
    previous = replace(
        current,
        stored_calls={**current.stored_calls, **_load_cleared_calls(context)},
        removal_times={key: at for key, at in current.removal_times.items() if key != member_id},
    )
    calls = {
        call.slot: previous.stored_calls[call.slot]
        for call, _ in previous.list_member_segments(member_id)
        if call.definition.starts_at >= context.now
        and (current_call := current.find_call(call.slot))
        and member_id not in current_call.compute_fractions()
    }
    return replace(previous, stored_calls=calls)


def restore_calls(context: GroupContext, restored: Schedule, merged_id: str, kept_id: str) -> None:
    """Write the calls of `restored` with `kept_id` in place of `merged_id`."""
    updates = {
        slot: kept_id if call.member_id == merged_id else call.member_id
        for slot, call in restored.stored_calls.items()
    }
    covers = {
        slot: tuple(
            replace(cover, member_id=kept_id) if cover.member_id == merged_id else cover
            for cover in call.covers
        )
        for slot, call in restored.stored_calls.items()
    }
    if updates:
        write_assignments(context, updates, ChangeKind.MERGE, covers)


def _load_cleared_calls(context: GroupContext) -> dict[Slot, StoredCall]:
    """Return the previous state of each unfinished slot whose latest change is a removal."""
    is_latest_change = (
        (Assignment.change_set_id == AssignmentChange.change_set_id)
        & (Assignment.position_id == AssignmentChange.position_id)
        & (Assignment.date == AssignmentChange.date)
    )
    changes = context.session.scalars(
        select(AssignmentChange)
        .join(ChangeSet, ChangeSet.id == AssignmentChange.change_set_id)
        .join(Assignment, is_latest_change)
        .where(
            ChangeSet.group_id == context.group.id,
            ChangeSet.kind == ChangeKind.REMOVAL,
            AssignmentChange.date >= compute_unfinished_dates(context.now).start,
        )
    ).all()
    # The undo of an import can delete a member whom History still names.
    member_ids = {None, *(member.id for member in list_members(context))}
    return {
        Slot(item.position_id, item.date): StoredCall(item.previous_member_id, item.previous_covers)
        for item in changes
        if member_ids >= {item.previous_member_id, *(row.member_id for row in item.previous_covers)}
    }
