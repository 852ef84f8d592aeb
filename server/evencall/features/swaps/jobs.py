from sqlalchemy import func, select

from evencall.core.contexts import lock_group
from evencall.core.swaps.closing import close_swaps_for_started_shifts
from evencall.core.swaps.queries import IS_UNRESOLVED
from evencall.infrastructure.runtime import Runtime
from evencall.models.group import Group
from evencall.models.swap import SwapRequest


def close_started_swaps(runtime: Runtime) -> None:
    """Store the closure and notify the parties. Routes treat these requests as closed already."""
    earliest_date = func.min(func.least(SwapRequest.start_date, SwapRequest.return_start_date))
    with runtime.begin_transaction(is_read_only=True) as transaction:
        rows = transaction.session.execute(
            select(Group, earliest_date)
            .join(SwapRequest, SwapRequest.group_id == Group.id)
            .where(IS_UNRESOLVED)
            .group_by(Group.id)
        )
        group_ids = [
            group.id
            for group, day in rows
            if day <= group.calendar.compute_shift_date(transaction.now)
        ]
    for group_id in group_ids:
        with runtime.begin_transaction() as transaction:
            if context := lock_group(transaction, group_id):
                close_swaps_for_started_shifts(context)
