"""Manual assignment. Of two saves of one slot, the one that arrived at the server later wins."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import select

from evencall.core.contexts import MemberContext
from evencall.core.group.positions import get_position
from evencall.core.roster.members import get_active_member
from evencall.core.schedule.months import require_draft_months
from evencall.core.schedule.reader import load_slot_calendar
from evencall.core.schedule.selection import list_block_slots
from evencall.core.schedule.writer import record_manual_save, write_assignments
from evencall.domain.dates import format_month
from evencall.domain.slots import Slot
from evencall.features.schedules.schemas import AssignmentInput
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import Event, EventType
from evencall.models.history import ChangeKind, ChangeSet
from evencall.models.member import Member
from evencall.models.schedule import Assignment


class _StoredAssignment(NamedTuple):
    date: date
    member_id: str | None
    updated_at: datetime
    change_kind: ChangeKind | None
    actor_member_id: str | None
    actor_user_id: str | None


def update_assignment(context: MemberContext, body: AssignmentInput) -> None:
    position = get_position(context, body.position_id)
    require_draft_months(context, [format_month(body.date)])
    if body.member_id:
        get_active_member(context, body.member_id)
        if not load_slot_calendar(context).find_slot(Slot(position.id, body.date)):
            detail = f"position_id={position.id} has no slot on date={body.date}"
            raise ConflictError("position_inactive", detail)

    slot = Slot(position.id, body.date)
    slots = list_block_slots(context, slot) if body.includes_block else [slot]
    replaced = _list_replaced_assignments(context, slots, body.member_id)
    _require_no_later_change(context, body, replaced)
    write_assignments(context, dict.fromkeys(slots, body.member_id), ChangeKind.MANUAL)
    record_manual_save(context, slots)
    _notify_overwritten_editors(context, body, replaced)


def _list_replaced_assignments(
    context: MemberContext, slots: Sequence[Slot], new_member_id: str | None
) -> list[_StoredAssignment]:
    """`slots` belong to one position."""
    rows = context.session.execute(
        select(
            Assignment.date,
            Assignment.member_id,
            Assignment.updated_at,
            ChangeSet.kind,
            Assignment.updated_by_member_id,
            Member.user_id,
        )
        .outerjoin(ChangeSet, ChangeSet.id == Assignment.change_set_id)
        .outerjoin(Member, Member.id == Assignment.updated_by_member_id)
        .where(
            Assignment.position_id == slots[0].position_id,
            Assignment.date.in_([slot.date for slot in slots]),
            Assignment.member_id.is_distinct_from(new_member_id),
        )
        .order_by(Assignment.date)
    )
    return [_StoredAssignment(*row) for row in rows]


def _require_no_later_change(
    context: MemberContext, body: AssignmentInput, replaced: Sequence[_StoredAssignment]
) -> None:
    for stored in replaced:
        if stored.updated_at > context.now:
            slot = Slot(body.position_id, stored.date)
            change = _describe_change(slot, stored.member_id, stored.actor_member_id)
            raise ConflictError(
                "later_save_won",
                f"date={stored.date} has updated_at={stored.updated_at}, after now={context.now}",
                {key: value for key, value in change.items() if value},
            )


def _notify_overwritten_editors(
    context: MemberContext, body: AssignmentInput, replaced: Sequence[_StoredAssignment]
) -> None:
    """Send each other editor one event, for the first of their manual saves that was replaced."""
    first_date_by_user: dict[str, date] = {}
    for stored in replaced:
        is_other_editor = stored.actor_member_id != context.actor.id
        if stored.change_kind is ChangeKind.MANUAL and is_other_editor and stored.actor_user_id:
            first_date_by_user.setdefault(stored.actor_user_id, stored.date)
    for user_id, day in first_date_by_user.items():
        event = Event(
            type=EventType.ASSIGNMENT_OVERWRITTEN,
            group_id=context.group.id,
            recipient_user_ids=[user_id],
            data=_describe_change(Slot(body.position_id, day), body.member_id, context.actor.id),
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
