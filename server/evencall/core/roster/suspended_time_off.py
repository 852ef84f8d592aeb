"""The time off that a removal suspends, and that a merge restores."""

from collections.abc import Collection
from dataclasses import replace
from datetime import date

from sqlalchemy import ColumnElement, delete, func, select, update

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.roster.time_off import build_overlap_filter
from evencall.domain.availability import TimeOffPeriod
from evencall.domain.dates import ONE_DAY
from evencall.models.member import Member
from evencall.models.time_off import TimeOff


def suspend_time_off(context: GroupContext, member_id: str) -> None:
    """Keep the days through the current shift date, and hide the later ones from every reader."""
    today = context.current_shift_date
    context.session.execute(
        update(TimeOff)
        .filter_by(group_id=context.group.id, member_id=member_id)
        .where(build_overlap_filter(today + ONE_DAY, date.max))
        .values(cutoff_date=today)
    )


def list_restorable_time_off(context: GroupContext, merged_id: str, kept_id: str) -> list[TimeOff]:
    """Return the unfinished suspended entries of `merged_id` that `kept_id` has no version of."""
    entries = context.session.scalars(
        select(TimeOff).where(
            TimeOff.group_id == context.group.id,
            TimeOff.member_id.in_([merged_id, kept_id]),
            build_overlap_filter(context.current_shift_date, date.max),
        )
    ).all()
    kept_entries = [entry for entry in entries if entry.member_id == kept_id]
    kept_link_ids = {entry.link_id for entry in kept_entries}
    kept_periods = {_normalize_period(entry) for entry in kept_entries}
    return [
        entry
        for entry in entries
        if entry.cutoff_date
        and entry.link_id not in kept_link_ids
        and _normalize_period(entry) not in kept_periods
    ]


def restore_time_off(entries: Collection[TimeOff]) -> None:
    for entry in entries:
        entry.cutoff_date = None


def discard_suspended_time_off(context: GroupContext, member_id: str) -> None:
    is_of_member = (TimeOff.group_id == context.group.id) & (TimeOff.member_id == member_id)
    _delete_hidden_days(context, is_of_member)


def discard_suspended_copies(context: MemberContext, entry: TimeOff) -> None:
    """A merge must not restore dates that the actor has since changed in their own `entry`."""
    if entry.member_id == context.actor.id:
        member_ids = select(Member.id).filter_by(former_user_id=context.actor.user_id)
        is_copy = (TimeOff.link_id == entry.link_id) & TimeOff.member_id.in_(member_ids)
        _delete_hidden_days(context, is_copy)


def _delete_hidden_days(context: GroupContext, is_selected: ColumnElement[bool]) -> None:
    """A shortened entry is unlinked from its copies, which keep their days."""
    is_suspended = is_selected & TimeOff.cutoff_date.is_not(None)
    context.session.execute(
        delete(TimeOff).where(is_suspended, TimeOff.start_date > TimeOff.cutoff_date)
    )
    context.session.execute(
        update(TimeOff)
        .where(is_suspended)
        .values(end_date=TimeOff.cutoff_date, cutoff_date=None, link_id=func.gen_random_uuid())
    )


def _normalize_period(entry: TimeOff) -> TimeOffPeriod:
    """Return a value that is equal for two entries of the same type, dates and positions."""
    return replace(entry.period, id="", is_pending=False)
