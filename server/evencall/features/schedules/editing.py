"""Manual assignment. Of two saves of one slot, the one that arrived at the server later wins."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, select, tuple_

from evencall.core.contexts import MemberContext
from evencall.core.group.positions import get_position
from evencall.core.roster.members import get_active_member
from evencall.core.schedule.months import require_draft_months
from evencall.core.schedule.reader import load_slot_calendar
from evencall.core.schedule.selection import list_editable_slots
from evencall.core.schedule.writer import record_manual_save, write_assignments
from evencall.domain.dates import format_month
from evencall.domain.slot_calendar import SlotCalendar
from evencall.domain.slots import AssignmentUpdates, Slot
from evencall.features.schedules.schemas import AssignmentInput
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import Event, EventType
from evencall.models.history import ChangeKind, ChangeSet
from evencall.models.member import Member
from evencall.models.schedule import Assignment

STORED_ASSIGNMENTS_QUERY = (
    select(
        Assignment.position_id,
        Assignment.date,
        Assignment.member_id,
        Assignment.updated_at,
        ChangeSet.kind,
        Assignment.updated_by_member_id,
        Member.user_id,
    )
    .outerjoin(ChangeSet, ChangeSet.id == Assignment.change_set_id)
    .outerjoin(Member, Member.id == Assignment.updated_by_member_id)
    .where(tuple_(Assignment.position_id, Assignment.date).in_(bindparam("slots")))
    .order_by(Assignment.date, Assignment.position_id)
)


class _StoredAssignment(NamedTuple):
    slot: Slot
    member_id: str | None
    updated_at: datetime
    change_kind: ChangeKind | None
    actor_member_id: str | None
    actor_user_id: str | None


def update_assignments(context: MemberContext, inputs: Sequence[AssignmentInput]) -> None:
    """Write all of `inputs` as one change, or none. Of two that name a slot, the last applies."""
    require_draft_months(context, (format_month(item.date) for item in inputs))
    calendar = load_slot_calendar(context)
    updates: AssignmentUpdates = {}
    for item in inputs:
        updates |= dict.fromkeys(_list_selected_slots(context, calendar, item), item.member_id)
    replaced = _list_replaced_assignments(context, updates)
    _require_no_later_change(context, replaced)
    write_assignments(context, updates, ChangeKind.MANUAL)
    record_manual_save(context, list(updates))
    _notify_overwritten_editors(context, updates, replaced)


def _list_selected_slots(
    context: MemberContext, calendar: SlotCalendar, item: AssignmentInput
) -> list[Slot]:
    slot = Slot(get_position(context, item.position_id).id, item.date)
    if item.member_id:
        get_active_member(context, item.member_id)
        if not calendar.find_slot(slot):
            detail = f"position_id={slot.position_id} has no slot on date={slot.date}"
            raise ConflictError("position_inactive", detail)
    return list_editable_slots(context, [slot]) if item.includes_block else [slot]


def _list_replaced_assignments(
    context: MemberContext, updates: AssignmentUpdates
) -> list[_StoredAssignment]:
    rows = context.session.execute(STORED_ASSIGNMENTS_QUERY, {"slots": list(updates)})
    stored = (_StoredAssignment(Slot(*row[:2]), *row[2:]) for row in rows)
    return [item for item in stored if item.member_id != updates[item.slot]]


def _require_no_later_change(context: MemberContext, replaced: Sequence[_StoredAssignment]) -> None:
    for stored in replaced:
        if stored.updated_at > context.now:
            change = _describe_change(stored.slot, stored.member_id, stored.actor_member_id)
            raise ConflictError(
                "later_save_won",
                f"date={stored.slot.date} has updated_at={stored.updated_at},"
                f" after now={context.now}",
                {key: value for key, value in change.items() if value},
            )


def _notify_overwritten_editors(
    context: MemberContext, updates: AssignmentUpdates, replaced: Sequence[_StoredAssignment]
) -> None:
    """Send each other editor one event, for the first of their manual saves that was replaced."""
    first_slot_by_user: dict[str, Slot] = {}
    for stored in replaced:
        is_other_editor = stored.actor_member_id != context.actor.id
        if stored.change_kind is ChangeKind.MANUAL and is_other_editor and stored.actor_user_id:
            first_slot_by_user.setdefault(stored.actor_user_id, stored.slot)
    for user_id, slot in first_slot_by_user.items():
        event = Event(
            type=EventType.ASSIGNMENT_OVERWRITTEN,
            group_id=context.group.id,
            recipient_user_ids=[user_id],
            data=_describe_change(slot, updates[slot], context.actor.id),
        )
        context.transaction.publish_event(event)


def _describe_change(
    slot: Slot, member_id: str | None, actor_member_id: str | None
) -> dict[str, str | None]:
    return {
        "date": slot.date.isoformat(),
        "positionId": slot.position_id,
        "memberId": member_id,
        "actorMemberId": actor_member_id,
    }
