"""Marks months complete and unlocks one. Repeating either action changes and sends nothing."""

from collections.abc import Collection

from evencall.core.contexts import MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.members import list_active_members, list_member_ids_with_permission
from evencall.core.schedule.change_sets import record_change_set
from evencall.core.schedule.months import find_complete_months
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Permission
from evencall.features.schedules.schemas import CompletionResponse
from evencall.models.history import ChangeKind
from evencall.models.schedule import MonthSchedule, MonthStatus


def complete_months(context: MemberContext, months: Collection[str]) -> CompletionResponse:
    """Send one notice for all of `months` that were drafts."""
    draft_months = sorted(set(months) - find_complete_months(context, months))
    if not draft_months:
        return CompletionResponse(completed_months=[], unreached_member_ids=[])
    for month in draft_months:
        _store_status(context, month, MonthStatus.COMPLETE)
        record_change_set(context, ChangeKind.LOCK, month=month)
    kind = NoticeKind.MONTHS_COMPLETED if len(draft_months) > 1 else NoticeKind.MONTH_COMPLETED
    _notify_group(context, kind, draft_months[0])
    return CompletionResponse(
        completed_months=draft_months,
        unreached_member_ids=[item.id for item in list_active_members(context) if not item.user_id],
    )


def unlock_month(context: MemberContext, month: str) -> None:
    if find_complete_months(context, [month]):
        _store_status(context, month, MonthStatus.DRAFT)
        record_change_set(context, ChangeKind.UNLOCK, month=month)
        _notify_group(context, NoticeKind.MONTH_UNLOCKED, month)


def _store_status(context: MemberContext, month: str, status: MonthStatus) -> None:
    is_locked = status is MonthStatus.COMPLETE
    context.session.merge(
        MonthSchedule(
            group_id=context.group.id,
            month=month,
            status=status,
            locked_by_member_id=context.actor.id if is_locked else None,
            locked_at=context.now if is_locked else None,
        )
    )


def _notify_group(context: MemberContext, kind: NoticeKind, month: str) -> None:
    member_ids = list_member_ids_with_permission(context, Permission.PARTICIPATE)
    queue_notice(context, kind, member_ids, month)
