from sqlalchemy import select

from evencall.core.contexts import GroupContext, lock_group
from evencall.core.roster.request_rounds import list_rounds
from evencall.domain.dates import ONE_DAY
from evencall.domain.notices import NoticeKind
from evencall.features.request_rounds.service import notify_unanswered_members, select_draft_rounds
from evencall.infrastructure.runtime import Runtime
from evencall.models.group import Group
from evencall.models.request_round import RequestRound


def remind_unanswered_members(runtime: Runtime) -> None:
    """Send each request round's reminder once, at the group's hand-off on its reminder_date."""
    with runtime.begin_transaction(is_read_only=True) as transaction:
        rows = transaction.session.execute(
            select(Group, RequestRound.reminder_date)
            .join(RequestRound, RequestRound.group_id == Group.id)
            # A group's date is at most one day ahead of the UTC date.
            .where(RequestRound.reminder_date <= transaction.now.date() + ONE_DAY)
        )
        group_ids = {
            group.id
            for group, day in rows
            if day and day <= group.calendar.compute_shift_date(transaction.now)
        }
    for group_id in group_ids:
        with runtime.begin_transaction() as transaction:
            if context := lock_group(transaction, group_id):
                _send_due_reminders(context)


def _send_due_reminders(context: GroupContext) -> None:
    today = context.current_shift_date
    for request_round in list_rounds(context):
        if request_round.reminder_date and request_round.reminder_date <= today:
            request_round.reminder_date = None
            is_open = today <= request_round.deadline
            if is_open and select_draft_rounds(context.session, [request_round]):
                notify_unanswered_members(context, request_round, NoticeKind.REQUESTS_REMINDER)
