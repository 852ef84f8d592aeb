"""Tells editors of requests, and members of what an editor did to their entries."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence

from evencall.core.contexts import MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.members import load_permitted_member_ids
from evencall.domain.dates import format_month
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Permission
from evencall.models.time_off import ApprovalStatus, TimeOff


def notify_editors(contexts: Collection[MemberContext], entries: Sequence[TimeOff]) -> None:
    """Send one request notice in each group of `contexts` in which one of `entries` is pending."""
    requests = [entry for entry in entries if entry.status is ApprovalStatus.PENDING]
    if not requests:
        return
    session = next(iter(contexts)).session
    member_ids = load_permitted_member_ids(session, [entry.group_id for entry in requests])
    for context in contexts:
        if group_requests := [item for item in requests if item.group_id == context.group.id]:
            editor_ids = member_ids[context.group.id, Permission.EDIT_SCHEDULE]
            month = _find_month(group_requests)
            queue_notice(context, NoticeKind.TIME_OFF_REQUESTED, editor_ids, month)


def notify_members(context: MemberContext, kind: NoticeKind, entries: Iterable[TimeOff]) -> None:
    """Send one notice to each member of `entries` other than the actor."""
    entries_by_member = defaultdict(list)
    for entry in entries:
        if entry.member_id != context.actor.id:
            entries_by_member[entry.member_id].append(entry)
    for member_id, member_entries in entries_by_member.items():
        queue_notice(context, kind, [member_id], _find_month(member_entries))


def _find_month(entries: Iterable[TimeOff]) -> str | None:
    """Return the month in which all of `entries` start, unless one of them repeats."""
    months = {
        None if entry.period.is_repeating else format_month(entry.start_date) for entry in entries
    }
    return months.pop() if len(months) == 1 else None
