"""Tells members that an action on the whole group added or deleted time off of theirs."""

from collections.abc import Iterable
from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.outbox import queue_notice
from evencall.domain.notices import NoticeKind


def announce_time_off_changes(
    context: GroupContext, entries: Iterable[tuple[str, date | None]]
) -> None:
    """Each of `entries` is a member_id and an end_date. An entry that is over sends no notice."""
    today = context.current_shift_date
    member_ids = {member_id for member_id, end_date in entries if (end_date or today) >= today}
    queue_notice(context, NoticeKind.TIME_OFF_CHANGED, member_ids - {context.actor_member_id})
