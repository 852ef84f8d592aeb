"""Bounds the time off entries of one member."""

from collections import Counter
from collections.abc import Mapping

from sqlalchemy import func, select

from evencall.core.contexts import Context
from evencall.infrastructure.errors import ConflictError
from evencall.models.member import Member
from evencall.models.time_off import TimeOff

MAX_ENTRY_COUNT_PER_MEMBER = 2000


def enforce_time_off_limit(context: Context, added_counts: Mapping[str, int]) -> None:
    """`added_counts` has the number of entries to be added, by member id."""
    group_ids = select(Member.group_id).where(Member.id.in_(added_counts))
    rows = context.session.execute(
        select(TimeOff.member_id, func.count())
        .where(TimeOff.group_id.in_(group_ids), TimeOff.member_id.in_(added_counts))
        .group_by(TimeOff.member_id)
    )
    counts = Counter(added_counts) + Counter(dict(rows.all()))
    for member_id, count in counts.items():
        if count > MAX_ENTRY_COUNT_PER_MEMBER:
            detail = f"member_id={member_id} would exceed entry_count={MAX_ENTRY_COUNT_PER_MEMBER}"
            parameters = {"limit": MAX_ENTRY_COUNT_PER_MEMBER}
            raise ConflictError("time_off_limit_reached", detail, parameters)
