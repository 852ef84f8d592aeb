"""Assigns, ends and removes cover. No month is unlocked."""

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.group.positions import get_position
from evencall.core.roster.members import get_active_member
from evencall.core.schedule.cover_hours import get_call, resolve_cover_hours
from evencall.core.schedule.reader import load_schedule
from evencall.core.schedule.writer import write_assignments
from evencall.domain.covers import (
    append_covers,
    list_member_intervals,
    truncate_cover,
    truncate_to_minute,
)
from evencall.domain.schedule import ResolvedCall
from evencall.domain.slots import Slot
from evencall.features.covers.access import load_cover_access
from evencall.features.covers.schemas import CoverAction, CoverInput
from evencall.infrastructure.errors import ConflictError, ForbiddenError, NotFoundError
from evencall.models.cover import Cover
from evencall.models.history import ChangeKind


def load_call(context: GroupContext, slot: Slot) -> ResolvedCall:
    get_position(context, slot.position_id)
    return get_call(load_schedule(context, [slot.date]), slot)


def assign_cover(context: MemberContext, body: CoverInput) -> None:
    """Assigning hours that the member already works changes nothing."""
    call = load_call(context, body.slot)
    member = get_active_member(context, body.member_id)
    interval = resolve_cover_hours(context, call.definition, body)
    if interval.is_empty:
        raise ConflictError("cover_no_hours", f"the hours ended at {interval.ends_at}")
    if list_member_intervals(call, member.id, interval) == [interval]:
        return
    intervals = load_cover_access(context, call).list_assignable_intervals(interval)
    if not intervals:
        raise _build_locked_error(call)
    covers = append_covers(call, member.id, intervals)
    write_assignments(context, {}, ChangeKind.COVER, {call.slot: covers})


def change_cover(context: MemberContext, cover_id: int, action: CoverAction) -> None:
    """The cover's hours return to whoever had them before it."""
    row = context.session.get(Cover, cover_id)
    if row is None or row.group_id != context.group.id:
        raise NotFoundError("cover_not_found", f"group has no cover_id={cover_id}")
    call = load_call(context, Slot(row.position_id, row.date))
    _require_action(context, call, cover_id, action)
    if action is CoverAction.END:
        covers = truncate_cover(call.covers, cover_id, truncate_to_minute(context.now))
    else:
        covers = tuple(cover for cover in call.covers if cover.id != cover_id)
    write_assignments(context, {}, ChangeKind.COVER, {call.slot: covers})


def _require_action(
    context: MemberContext, call: ResolvedCall, cover_id: int, action: CoverAction
) -> None:
    access = load_cover_access(context, call)
    [cover] = (item for item in call.covers if item.id == cover_id)
    if action in access.list_actions(cover):
        return
    detail = f"action={action} on cover_id={cover_id} is not allowed for this member at this time"
    if not (access.is_editor or access.is_holder):
        raise ForbiddenError("permission_denied", detail)
    if access.is_locked:
        raise _build_locked_error(call)
    raise ConflictError("cover_action_denied", detail)


def _build_locked_error(call: ResolvedCall) -> ForbiddenError:
    detail = f"date={call.slot.date} is in a complete month, and its shift is not open or urgent"
    return ForbiddenError("month_locked", detail)
