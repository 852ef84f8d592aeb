"""Ends a membership: by removal, by leaving or by account deletion."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import delete, update

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.actions import MemberAction, authorize_action
from evencall.core.roster.eligibility import end_member_eligibility
from evencall.core.roster.invite_revocation import revoke_invites_for_member, revoke_invites_where
from evencall.core.roster.members import list_member_ids_with_permission
from evencall.core.schedule.queries import find_complete_months, load_assignments_where
from evencall.core.schedule.writer import write_assignments
from evencall.core.swaps.closing import close_swaps_for_member
from evencall.domain.dates import ONE_DAY, format_month
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Permission, Role
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind
from evencall.models.invite import Invite
from evencall.models.member import CallShare, Member
from evencall.models.schedule import Assignment
from evencall.models.time_off import TimeOff


@dataclass(frozen=True)
class RemovalImpact:
    opened_slots: list[Slot]
    cover_dates: list[date]
    is_on_call_now: bool
    has_call_in_complete_month: bool

    @property
    def opened_dates(self) -> list[date]:
        return sorted({slot.date for slot in self.opened_slots})

    @property
    def affected_dates(self) -> list[date]:
        return sorted(self.opened_dates + self.cover_dates)


def compute_removal_impact(context: GroupContext, member_id: str) -> RemovalImpact:
    """Classify the member's shifts that have not ended. The one in progress stays stored."""
    today = context.current_shift_date
    slots = load_assignments_where(
        context, (Assignment.member_id == member_id) & (Assignment.date >= today)
    )
    dates = {slot.date for slot in slots}
    complete_months = find_complete_months(context, map(format_month, dates))
    cover_dates = {day for day in dates if day == today or format_month(day) in complete_months}
    return RemovalImpact(
        opened_slots=[slot for slot in slots if slot.date not in cover_dates],
        cover_dates=sorted(cover_dates),
        is_on_call_now=today in dates,
        has_call_in_complete_month=bool(complete_months),
    )


def preview_removal(context: MemberContext, member_id: str) -> RemovalImpact:
    if member_id != context.actor.id:
        authorize_action(context, member_id, MemberAction.REMOVE)
    return compute_removal_impact(context, member_id)


def remove_member(context: MemberContext, member_id: str) -> None:
    member = authorize_action(context, member_id, MemberAction.REMOVE)
    # The member could otherwise return through an invite to a second address of their own.
    revoke_invites_where(context, Invite.inviter_member_id == member.id)
    end_membership(context, member)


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
    _revoke_access(context, member)
    _end_call_share(context, member.id)
    end_member_eligibility(context, member.id)
    _end_time_off(context, member.id)
    close_swaps_for_member(context, member.id)
    write_assignments(context, dict.fromkeys(impact.opened_slots), ChangeKind.REMOVAL)
    if dates := impact.affected_dates:
        editor_ids = list_member_ids_with_permission(context, Permission.EDIT_SCHEDULE)
        queue_notice(context, NoticeKind.COVER_NEEDED, editor_ids, format_month(dates[0]))
    context.publish_change(EventType.GROUP_CHANGED)


def _revoke_access(context: GroupContext, member: Member) -> None:
    if member.user_id:
        # An event for the group's members no longer reaches this user.
        context.publish_change(EventType.GROUP_CHANGED, [member.user_id])
    member.former_user_id, member.user_id = member.user_id, None
    member.role = Role.VIEW_ONLY
    member.removed_at = context.now


def _end_call_share(context: GroupContext, member_id: str) -> None:
    session, today = context.session, context.current_shift_date
    session.execute(
        delete(CallShare).where(CallShare.member_id == member_id, CallShare.start_date > today)
    )
    session.add(
        CallShare(
            group_id=context.group.id, member_id=member_id, start_date=today + ONE_DAY, percent=0
        )
    )


def _end_time_off(context: GroupContext, member_id: str) -> None:
    """Keep the days already taken, and leave no future out marker."""
    session, today = context.session, context.current_shift_date
    belongs_to_member = (TimeOff.group_id == context.group.id) & (TimeOff.member_id == member_id)
    session.execute(delete(TimeOff).where(belongs_to_member, TimeOff.start_date > today))
    session.execute(
        update(TimeOff).where(belongs_to_member, TimeOff.end_date > today).values(end_date=today)
    )
