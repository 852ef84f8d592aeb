"""Marks a month complete and unlocks it. Repeating either action changes and sends nothing."""

from evencall.core.contexts import MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.members import list_member_ids_with_permission
from evencall.core.schedule.change_sets import record_change_set
from evencall.core.schedule.months import find_complete_months
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Permission
from evencall.models.history import ChangeKind
from evencall.models.schedule import MonthSchedule, MonthStatus


def complete_month(context: MemberContext, month: str) -> None:
    if not find_complete_months(context, [month]):
        _store_status(context, month, MonthStatus.COMPLETE)
        record_change_set(context, ChangeKind.LOCK, month=month)
        _notify_group(context, NoticeKind.MONTH_COMPLETED, month)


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
