"""Tells a group's schedulers, once for each slot, that it is open within the next 7 days."""

import logging
from collections.abc import Sequence

from sqlalchemy import delete, exists, insert, select

from evencall.core.contexts import GroupContext, lock_group
from evencall.core.outbox import queue_notice
from evencall.core.roster.members import list_member_ids_with_permission
from evencall.core.schedule.months import find_complete_months_by_group
from evencall.core.schedule.reader import compute_unfinished_dates, load_schedules
from evencall.domain.dates import format_month
from evencall.domain.notices import NoticeKind
from evencall.domain.open_days import (
    ALERT_PERIOD,
    collect_scheduled_months,
    list_imminent_open_calls,
)
from evencall.domain.permissions import Permission
from evencall.domain.slots import Slot
from evencall.features.schedules.open_days import compute_loaded_dates
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.group_deletion import GroupDeletion
from evencall.models.open_slot_alert import OpenSlotAlert

logger = logging.getLogger(__name__)

GROUP_BATCH_SIZE = 100


def alert_open_slots(runtime: Runtime) -> None:
    """A failure in one group does not prevent the alerts of the others."""
    with runtime.begin_transaction() as transaction:
        first_date = compute_unfinished_dates(transaction.now).start
        transaction.session.execute(delete(OpenSlotAlert).where(OpenSlotAlert.date < first_date))
        is_deleted = exists().where(GroupDeletion.group_id == Group.id)
        groups = transaction.session.scalars(select(Group).where(~is_deleted)).all()
    for index in range(0, len(groups), GROUP_BATCH_SIZE):
        with runtime.begin_transaction(is_read_only=True) as transaction:
            group_ids = list(_find_new_slots(transaction, groups[index : index + GROUP_BATCH_SIZE]))
        for group_id in group_ids:
            try:
                with runtime.begin_transaction() as transaction:
                    if context := lock_group(transaction, group_id):
                        _alert_schedulers(context)
            except Exception:
                logger.exception("open slot alert failed for group_id=%s", group_id)


def _find_new_slots(transaction: Transaction, groups: Sequence[Group]) -> dict[str, list[Slot]]:
    """Return, by group id, the imminent open slots without an alert. Omit a group with none."""
    session, now, group_ids = transaction.session, transaction.now, [item.id for item in groups]
    dates = compute_loaded_dates(now, now + ALERT_PERIOD)
    complete_months = find_complete_months_by_group(session, group_ids, map(format_month, dates))
    alerts = session.scalars(select(OpenSlotAlert).where(OpenSlotAlert.group_id.in_(group_ids)))
    alerted_slots = {Slot(alert.position_id, alert.date) for alert in alerts}
    slots_by_group = {}
    for group_id, schedule in load_schedules(session, groups, dates).items():
        months = complete_months[group_id] | collect_scheduled_months(schedule)
        calls = list_imminent_open_calls(schedule, months, now)
        if slots := [call.slot for call in calls if call.slot not in alerted_slots]:
            slots_by_group[group_id] = slots
    return slots_by_group


def _alert_schedulers(context: GroupContext) -> None:
    """Read again under the group's lock: a slot may have been filled since the first read."""
    group = context.group
    if slots := _find_new_slots(context.transaction, [group]).get(group.id):
        rows = [{"group_id": group.id, **slot._asdict()} for slot in slots]
        context.session.execute(insert(OpenSlotAlert), rows)
        editor_ids = list_member_ids_with_permission(context, Permission.EDIT_SCHEDULE)
        queue_notice(context, NoticeKind.SLOT_OPEN, editor_ids, format_month(slots[0].date))
