"""Warns schedulers while a pending account erasure can still be planned for."""

from datetime import datetime

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.members import list_member_ids_with_permission
from evencall.core.schedule.reader import compute_unfinished_dates, load_schedules
from evencall.domain.dates import format_month
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Permission
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.user import User
from evencall.workflows.account_erasure import DELETION_GRACE_PERIOD


def load_erasure_times(context: GroupContext) -> dict[str, datetime]:
    """Return, by member id, when each account with a pending deletion is erased."""
    rows = context.session.execute(
        select(Member.id, User.deletion_requested_at)
        .join(User, User.id == Member.user_id)
        .where(Member.group_id == context.group.id, User.deletion_requested_at.is_not(None))
    )
    return {member_id: at + DELETION_GRACE_PERIOD for member_id, at in rows if at}


def send_erasure_warnings(transaction: Transaction) -> None:
    """Warn once for each request and group, as soon as the member has a call after the erasure."""
    is_warned = Member.erasure_warned_at >= User.deletion_requested_at
    rows = transaction.session.execute(
        select(Member, Group, User.deletion_requested_at)
        .join(Group, Group.id == Member.group_id)
        .join(User, User.id == Member.user_id)
        .where(User.deletion_requested_at.is_not(None), is_warned.is_not(True))
        .with_for_update(of=Member, key_share=True, skip_locked=True)
    ).all()
    if not rows:
        return
    schedules = load_schedules(
        transaction.session,
        list({row.Group for row in rows}),
        compute_unfinished_dates(transaction.now),
        [row.Member.id for row in rows],
    )
    for row in rows:
        erasure_at = row.deletion_requested_at + DELETION_GRACE_PERIOD
        segments = schedules[row.Group.id].list_member_segments(row.Member.id)
        if dates := [call.slot.date for call, segment in segments if segment.ends_at > erasure_at]:
            context = GroupContext(transaction, row.Group)
            editor_ids = list_member_ids_with_permission(context, Permission.EDIT_SCHEDULE)
            month = format_month(min(dates))
            queue_notice(context, NoticeKind.ERASURE_PENDING, editor_ids - {row.Member.id}, month)
            row.Member.erasure_warned_at = transaction.now
