"""Finds a group's time off entries."""

from collections.abc import Collection, Sequence
from datetime import date

from sqlalchemy import ColumnElement, func, select, true

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.roster.availability_access import get_editable_member, is_editor
from evencall.core.roster.time_off import build_overlap_filter
from evencall.domain.availability import WISH_TYPES
from evencall.domain.dates import DateRange
from evencall.features.time_off.schemas import PAGE_SIZE
from evencall.infrastructure.errors import NotFoundError
from evencall.models.member import Member
from evencall.models.time_off import ApprovalStatus, TimeOff

IS_PENDING = TimeOff.status == ApprovalStatus.PENDING
IS_REPEATING = func.cardinality(TimeOff.days) + func.cardinality(TimeOff.weeks_of_month) > 0
# The others are seen only by their member and the editors.
IS_PUBLIC = (
    (TimeOff.status != ApprovalStatus.DECLINED) & TimeOff.type.not_in(WISH_TYPES) & ~IS_REPEATING
)


def get_editable_entry(context: MemberContext, time_off_id: str) -> TimeOff:
    entry = get_entries(context, [time_off_id])[time_off_id]
    get_editable_member(context, entry.member_id)
    return entry


def get_entries(context: GroupContext, time_off_ids: Collection[str]) -> dict[str, TimeOff]:
    query = select(TimeOff).where(_build_group_filter(context), TimeOff.id.in_(time_off_ids))
    entries = {entry.id: entry for entry in context.session.scalars(query)}
    if missing_ids := set(time_off_ids) - set(entries):
        raise NotFoundError("time_off_not_found", f"group has no time_off_id={min(missing_ids)}")
    return entries


def list_entry_page(
    context: MemberContext, dates: DateRange | None, member_id: str | None, offset: int
) -> tuple[Sequence[TimeOff], int | None]:
    """Return a page and the next one's offset. Pending entries come first, repeating ones last.

    Without `dates`, the list has the entries that are pending or not over.
    """
    is_in_period = (
        IS_PENDING | build_overlap_filter(context.current_shift_date, date.max)
        if dates is None
        else build_overlap_filter(dates.start, dates.end)
    )
    entries = context.session.scalars(
        select(TimeOff)
        .where(
            _build_group_filter(context),
            is_in_period,
            true() if member_id is None else TimeOff.member_id == member_id,
            true() if is_editor(context) else IS_PUBLIC | (TimeOff.member_id == context.actor.id),
        )
        .order_by(IS_PENDING.desc(), IS_REPEATING, TimeOff.start_date, TimeOff.end_date, TimeOff.id)
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    ).all()
    return entries[:PAGE_SIZE], offset + PAGE_SIZE if len(entries) > PAGE_SIZE else None


def count_pending_requests(context: GroupContext) -> int:
    query = select(func.count()).where(_build_group_filter(context), IS_PENDING)
    return context.session.execute(query).scalar_one()


def _build_group_filter(context: GroupContext) -> ColumnElement[bool]:
    """Match the entries of the group's active members."""
    member_ids = select(Member.id).where(
        Member.group_id == context.group.id, Member.removed_at.is_(None)
    )
    return (TimeOff.group_id == context.group.id) & TimeOff.member_id.in_(member_ids)
