"""Which months are complete."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from evencall.core.contexts import GroupContext
from evencall.infrastructure.errors import ForbiddenError
from evencall.models.schedule import MonthSchedule, MonthStatus

COMPLETE_MONTHS_QUERY = select(MonthSchedule.group_id, MonthSchedule.month).where(
    MonthSchedule.group_id.in_(bindparam("group_ids")),
    MonthSchedule.month.in_(bindparam("months")),
    MonthSchedule.status == MonthStatus.COMPLETE,
)


def find_complete_months(context: GroupContext, months: Iterable[str]) -> set[str]:
    group_id = context.group.id
    return find_complete_months_by_group(context.session, [group_id], months)[group_id]


def find_complete_months_by_group(
    session: Session, group_ids: Sequence[str], months: Iterable[str]
) -> defaultdict[str, set[str]]:
    parameters = {"group_ids": group_ids, "months": list(set(months))}
    months_by_group = defaultdict(set)
    session.flush()
    for group_id, month in session.connection().execute(COMPLETE_MONTHS_QUERY, parameters):
        months_by_group[group_id].add(month)
    return months_by_group


def require_draft_months(context: GroupContext, months: Iterable[str]) -> None:
    if complete_months := find_complete_months(context, months):
        detail = f"month={min(complete_months)} has status=complete; expected draft"
        raise ForbiddenError("month_locked", detail)
