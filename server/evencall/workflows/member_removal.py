"""Ends a membership: by removal, by leaving or by account deletion."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import delete

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.actions import MemberAction, authorize_action
from evencall.core.roster.eligibility import end_member_eligibility
from evencall.core.roster.invite_revocation import (
    revoke_invites_for_member,
    suspend_invites_from_member,
)
from evencall.core.roster.members import list_member_ids_with_permission, load_call_shares
from evencall.core.roster.suspended_time_off import suspend_time_off
from evencall.core.schedule.change_sets import publish_to_other_groups
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import compute_unfinished_dates, load_schedule
from evencall.core.schedule.writer import write_assignments
from evencall.core.swaps.closing import close_swaps_for_member
from evencall.domain.call_shares import split_leaves
from evencall.domain.dates import ONE_DAY, format_month
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Permission, Role
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind
from evencall.models.member import CallShare, Member


@dataclass(frozen=True)
class RemovalImpact:
    # The slots that the member holds and that have not begun.
    opened_slots: list[Slot]
    # The slots that have not begun and in which nobody else works, whoever holds them.
    emptied_slots: list[Slot]
    # The dates on which hours of the member become open, as holder or as cover.
    opened_dates: list[date]
    is_on_call_now: bool
    has_call_in_complete_month: bool


def compute_removal_impact(context: GroupContext, member_id: str) -> RemovalImpact:
    """A running shift keeps its holder: the reader opens a member's hours after their removal."""
    now = context.now
    schedule = load_schedule(context, compute_unfinished_dates(now), [member_id])
    segments = [item for item in schedule.list_member_segments(member_id) if item[1].ends_at > now]
    dates = sorted({call.slot.date for call, _ in segments})
    calls = [call for call in schedule.staffed_calls.values() if call.definition.starts_at >= now]
    return RemovalImpact(
        opened_slots=[call.slot for call in calls if call.member_id == member_id],
        emptied_slots=[call.slot for call in calls if set(call.compute_fractions()) == {member_id}],
        opened_dates=dates,
        is_on_call_now=any(segment.starts_at <= now for _, segment in segments),
        has_call_in_complete_month=bool(find_complete_months(context, map(format_month, dates))),
    )


def preview_removal(context: MemberContext, member_id: str) -> RemovalImpact:
    if member_id != context.actor.id:
        authorize_action(context, member_id, MemberAction.REMOVE)
    return compute_removal_impact(context, member_id)


def remove_member(context: MemberContext, member_id: str) -> None:
    member = authorize_action(context, member_id, MemberAction.REMOVE)
    end_membership(context, member)
    queue_notice(context, NoticeKind.MEMBER_REMOVED, [member.id])


def leave_group(context: MemberContext) -> None:
    member = context.actor
    if member.role is Role.OWNER:
        raise ConflictError("owner_cannot_leave", f"member_id={member.id} has role=owner")
    if compute_removal_impact(context, member.id).has_call_in_complete_month:
        detail = f"member_id={member.id} has an unfinished shift in a month with status=complete"
        raise ConflictError("leave_blocked_by_call", detail)
    end_membership(context, member)


def end_membership(context: GroupContext, member: Member) -> None:
    """The caller holds the group's row lock, and `member` is not the Owner."""
    impact = compute_removal_impact(context, member.id)
    revoke_invites_for_member(context, member)
    suspend_invites_from_member(context, member)
    _end_call_share(context, member)
    end_member_eligibility(context, member.id)
    suspend_time_off(context, member.id)
    close_swaps_for_member(context, member.id)
    updates = dict.fromkeys(impact.opened_slots + impact.emptied_slots)
    write_assignments(context, updates, ChangeKind.REMOVAL, dict.fromkeys(impact.emptied_slots, ()))
    publish_to_other_groups(context, [member.id])
    _revoke_access(context, member)
    if months := set(map(format_month, impact.opened_dates)):
        editor_ids = list_member_ids_with_permission(context, Permission.EDIT_SCHEDULE)
        month = min(months) if len(months) == 1 else None
        queue_notice(context, NoticeKind.COVER_NEEDED, editor_ids, month)
    context.publish_change(EventType.GROUP_CHANGED)


def _revoke_access(context: GroupContext, member: Member) -> None:
    if member.user_id:
        # An event for the group's members no longer reaches this user.
        context.publish_change(EventType.GROUP_CHANGED, [member.user_id])
    member.former_user_id, member.user_id = member.user_id, None
    member.role = Role.VIEW_ONLY
    member.removed_at = context.now
    context.group.revision += 1


def _end_call_share(context: GroupContext, member: Member) -> None:
    session, today = context.session, context.current_shift_date
    _, leaves = split_leaves(load_call_shares(context)[member.id])
    member.suspended_leaves = tuple(leave for leave in leaves if leave.end > today)
    session.execute(
        delete(CallShare).where(CallShare.member_id == member.id, CallShare.start_date > today)
    )
    session.add(
        CallShare(
            group_id=context.group.id, member_id=member.id, start_date=today + ONE_DAY, percent=0
        )
    )
