"""Reads a group's history, a page at a time."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import Select, func, select, true
from sqlalchemy.orm import InstrumentedAttribute, aliased

from evencall.core.contexts import GroupContext, MemberContext
from evencall.domain.permissions import Permission
from evencall.features.history.changes import build_change_response
from evencall.features.history.schemas import (
    AssignmentChangeResponse,
    ChangePageResponse,
    ChangeSetResponse,
    HistoryPageResponse,
)
from evencall.infrastructure.errors import NotFoundError
from evencall.models.history import AssignmentChange, ChangeKind, ChangeSet
from evencall.models.position import Position

HISTORY_PAGE_SIZE = 30
CHANGE_PAGE_SIZE = 200
# The app shows a change set of up to this many changes without a second request.
FIRST_CHANGE_COUNT = 6
UNDOABLE_KINDS = {ChangeKind.AUTOFILL, ChangeKind.IMPORT}

OtherSet = aliased(ChangeSet)
# The number of changes that undos have reverted; null without an undo.
RESTORED_COUNT = (
    select(func.sum(OtherSet.change_count))
    .where(OtherSet.undone_change_set_id == ChangeSet.id)
    .scalar_subquery()
)
UNDONE_KIND = (
    select(OtherSet.kind).where(OtherSet.id == ChangeSet.undone_change_set_id).scalar_subquery()
)
LAST_DATE = (
    select(func.max(AssignmentChange.date))
    .where(AssignmentChange.change_set_id == ChangeSet.id)
    .scalar_subquery()
)


def get_change_set(context: GroupContext, change_set_id: int) -> ChangeSet:
    change_set = context.session.get(ChangeSet, change_set_id)
    if change_set is None or change_set.group_id != context.group.id:
        raise NotFoundError("change_set_not_found", f"group has no change_set_id={change_set_id}")
    return change_set


def load_history_page(context: MemberContext, before_id: int | None) -> HistoryPageResponse:
    rows = context.session.execute(
        select(ChangeSet, LAST_DATE, UNDONE_KIND, RESTORED_COUNT)
        .where(
            ChangeSet.group_id == context.group.id,
            ChangeSet.id < before_id if before_id else true(),
        )
        .order_by(ChangeSet.id.desc())
        .limit(HISTORY_PAGE_SIZE + 1)
    ).all()
    page_rows = rows[:HISTORY_PAGE_SIZE]
    first_changes = _load_first_changes(context, [row.ChangeSet.id for row in page_rows])
    is_editor = context.has_permission(Permission.EDIT_SCHEDULE)
    change_sets = [
        ChangeSetResponse(
            id=change_set.id,
            kind=change_set.kind,
            actor_member_id=change_set.actor_member_id,
            created_at=change_set.created_at,
            month=change_set.month,
            setting_names=change_set.setting_names,
            effective_date=change_set.effective_date,
            position_id=change_set.position_id,
            change_count=change_set.change_count,
            first_changes=first_changes[change_set.id],
            last_date=last_date,
            undone_kind=undone_kind,
            is_undone=restored_count is not None,
            is_partly_undone=restored_count not in (None, change_set.change_count),
            can_undo=is_editor
            and change_set.kind in UNDOABLE_KINDS
            and restored_count != change_set.change_count,
        )
        for change_set, last_date, undone_kind, restored_count in page_rows
    ]
    next_before = change_sets[-1].id if len(rows) > HISTORY_PAGE_SIZE else None
    return HistoryPageResponse(change_sets=change_sets, next_before=next_before)


def load_change_page(context: GroupContext, change_set_id: int, offset: int) -> ChangePageResponse:
    """A change set never changes, so an offset identifies the same page on every request."""
    change_set = get_change_set(context, change_set_id)
    changes = context.session.scalars(
        _select_changes(change_set.id).offset(offset).limit(CHANGE_PAGE_SIZE)
    )
    next_offset = offset + CHANGE_PAGE_SIZE
    return ChangePageResponse(
        changes=[build_change_response(context.group.calendar, change) for change in changes],
        next_offset=next_offset if next_offset < change_set.change_count else None,
    )


def _select_changes(change_set_id: int | InstrumentedAttribute[int]) -> Select[AssignmentChange]:
    # Unlike a join, a subquery lets PostgreSQL read the primary key in date order and stop early.
    position_order = select(Position.sort_order).where(Position.id == AssignmentChange.position_id)
    return (
        select(AssignmentChange)
        .where(AssignmentChange.change_set_id == change_set_id)
        .order_by(
            AssignmentChange.date, position_order.scalar_subquery(), AssignmentChange.position_id
        )
    )


def _load_first_changes(
    context: GroupContext, change_set_ids: Sequence[int]
) -> defaultdict[int, list[AssignmentChangeResponse]]:
    first_rows = _select_changes(ChangeSet.id).limit(FIRST_CHANGE_COUNT).lateral()
    first_change = aliased(AssignmentChange, first_rows)
    changes = context.session.scalars(
        select(first_change)
        .join_from(ChangeSet, first_change, true())
        # The undo of an import can delete a position that History still names.
        .outerjoin(
            Position,
            (Position.id == first_change.position_id) & (Position.group_id == context.group.id),
        )
        .where(ChangeSet.id.in_(change_set_ids))
        .order_by(first_change.date, Position.sort_order)
    )
    calendar, changes_by_set = context.group.calendar, defaultdict(list)
    for change in changes:
        changes_by_set[change.change_set_id].append(build_change_response(calendar, change))
    return changes_by_set
