"""Finds the copies of the actor's entries in their other groups.

Every lookup goes through the actor's own memberships, so no editor reaches another group's copy.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import aliased

from evencall.core.contexts import MemberContext
from evencall.domain.availability import ABSENCE_TYPES
from evencall.features.time_off.schemas import PAGE_SIZE
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.time_off import ApprovalStatus, TimeOff


def load_actor_contexts(context: MemberContext) -> dict[str, MemberContext]:
    """Return the actor's context in each of their groups, deleted ones included, by group id."""
    user_id = context.actor.user_id
    rows = context.session.execute(
        select(Group, Member)
        .join(Member, Member.group_id == Group.id)
        .where(
            (Member.user_id == user_id) | (Member.former_user_id == user_id),
            Member.removed_at.is_(None),
        )
    )
    return {group.id: MemberContext(context.transaction, group, member) for group, member in rows}


def list_linked_entries(
    context: MemberContext, entry: TimeOff, member_ids: Collection[str]
) -> Sequence[TimeOff]:
    """Return the copies of `entry` that belong to `member_ids`, which can include `entry`."""
    query = select(TimeOff).where(
        TimeOff.link_id == entry.link_id, TimeOff.member_id.in_(member_ids)
    )
    return context.session.scalars(query.order_by(TimeOff.group_id)).all()


def load_copies(
    context: MemberContext, entries: Collection[TimeOff]
) -> defaultdict[str, list[TimeOff]]:
    """Return, by link_id, the copies of the actor's own `entries`, which are among them."""
    link_ids = [entry.link_id for entry in entries if entry.member_id == context.actor.id]
    query = _select_own_entries(context).where(TimeOff.link_id.in_(link_ids))
    copies = defaultdict(list)
    for entry in context.session.scalars(query.order_by(TimeOff.group_id)):
        copies[entry.link_id].append(entry)
    return copies


def list_copyable_absences(context: MemberContext) -> Sequence[TimeOff]:
    """Return one copy of each unfinished absence of the actor that this group does not have."""
    local = aliased(TimeOff)
    includes_dates = (
        local.type.in_(ABSENCE_TYPES)
        & (local.start_date <= TimeOff.start_date)
        & (local.end_date >= TimeOff.end_date)
    )
    is_present = exists().where(
        local.group_id == context.group.id,
        local.member_id == context.actor.id,
        (local.link_id == TimeOff.link_id) | includes_dates,
    )
    entries = context.session.scalars(
        _select_own_entries(context)
        .where(
            TimeOff.type.in_(ABSENCE_TYPES),
            TimeOff.status != ApprovalStatus.DECLINED,
            TimeOff.end_date >= context.current_shift_date,
            ~is_present,
        )
        .order_by(TimeOff.start_date, TimeOff.end_date, TimeOff.id)
    )
    return list({entry.link_id: entry for entry in entries}.values())[:PAGE_SIZE]


def _select_own_entries(context: MemberContext) -> Select[TimeOff]:
    is_of_member = (Member.id == TimeOff.member_id) & (Member.group_id == TimeOff.group_id)
    return select(TimeOff).join(Member, is_of_member).where(Member.user_id == context.actor.user_id)
