"""The request and approval rule that time off and weekday exclusions share."""

from sqlalchemy import ColumnElement, func, select

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.members import get_active_member, list_member_ids_with_permission
from evencall.domain.dates import format_month
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Permission
from evencall.infrastructure.events import EventType
from evencall.models.member import Member
from evencall.models.time_off import ApprovalStatus, TimeOff, WeekdayExclusion

ApprovalSubject = TimeOff | WeekdayExclusion

NOTICE_KIND_BY_DECISION = {
    ApprovalStatus.APPROVED: NoticeKind.TIME_OFF_APPROVED,
    ApprovalStatus.DECLINED: NoticeKind.TIME_OFF_DECLINED,
}


def is_editor(context: MemberContext) -> bool:
    return context.has_permission(Permission.EDIT_SCHEDULE)


def can_edit_availability(context: MemberContext, member_id: str) -> bool:
    return member_id == context.actor.id or is_editor(context)


def get_editable_member(context: MemberContext, member_id: str) -> Member:
    """Return the active member, provided that the actor may edit their availability."""
    member = get_active_member(context, member_id)
    if not can_edit_availability(context, member_id):
        context.require_permission(Permission.EDIT_SCHEDULE)
    return member


def get_initial_status(context: MemberContext) -> ApprovalStatus:
    return ApprovalStatus.APPROVED if is_editor(context) else ApprovalStatus.PENDING


def notify_editors(context: MemberContext, subject: ApprovalSubject) -> None:
    """Send a request notice if `subject` is pending."""
    if subject.status is ApprovalStatus.PENDING:
        editor_ids = list_member_ids_with_permission(context, Permission.EDIT_SCHEDULE)
        queue_notice(context, NoticeKind.TIME_OFF_REQUESTED, editor_ids, _get_month(subject))


def record_decision(
    context: MemberContext, subject: ApprovalSubject, status: ApprovalStatus
) -> None:
    """Repeating a decision changes nothing and sends no second notice."""
    if subject.status is status:
        return
    subject.status = status
    recipient_ids = {subject.member_id} - {context.actor.id}
    queue_notice(context, NOTICE_KIND_BY_DECISION[status], recipient_ids, _get_month(subject))
    context.publish_change(EventType.SCHEDULE_CHANGED)


def _get_month(subject: ApprovalSubject) -> str | None:
    return format_month(subject.start_date) if isinstance(subject, TimeOff) else None


def build_active_member_filter(
    context: GroupContext, model: type[ApprovalSubject]
) -> ColumnElement[bool]:
    """Match the rows of `model` that belong to the group's active members."""
    member_ids = select(Member.id).where(
        Member.group_id == context.group.id, Member.removed_at.is_(None)
    )
    return (model.group_id == context.group.id) & model.member_id.in_(member_ids)


def count_pending_requests(context: GroupContext) -> int:
    return sum(
        context.session.execute(
            select(func.count()).where(
                build_active_member_filter(context, model), model.status == ApprovalStatus.PENDING
            )
        ).scalar_one()
        for model in (TimeOff, WeekdayExclusion)
    )
