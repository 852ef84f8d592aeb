from sqlalchemy import func, select

from evencall.core.contexts import lock_group
from evencall.core.schedule.reader import load_slot_calendars
from evencall.core.swaps.closing import close_overdue_swaps
from evencall.core.swaps.queries import IS_UNRESOLVED
from evencall.domain.dates import ONE_DAY
from evencall.infrastructure.runtime import Runtime
from evencall.models.group import Group
from evencall.models.swap import SwapRequest


def close_started_swaps(runtime: Runtime) -> None:
    """Store the closure and notify the parties. Routes treat these requests as closed already."""
    earliest_date = func.least(SwapRequest.dates[1], SwapRequest.return_dates[1])
    with runtime.begin_transaction(is_read_only=True) as transaction:
        session, now = transaction.session, transaction.now
        rows = session.execute(
            select(SwapRequest, Group)
            .join(Group, Group.id == SwapRequest.group_id)
            # No time zone is more than a day ahead of UTC.
            .where(IS_UNRESOLVED, earliest_date <= now.date() + ONE_DAY)
        ).all()
        calendars = load_slot_calendars(session, list({group for _, group in rows}))
        group_ids = {group.id for swap, group in rows if not swap.is_open(calendars[group.id], now)}
    for group_id in group_ids:
        with runtime.begin_transaction() as transaction:
            if context := lock_group(transaction, group_id):
                close_overdue_swaps(context)
