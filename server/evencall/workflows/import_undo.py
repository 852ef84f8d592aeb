"""Removes the time off, members and positions that an import added, when it is undone."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import ARRAY, ColumnElement, any_, delete, exists, literal, select, union
from sqlalchemy.orm import InstrumentedAttribute

from evencall.core.contexts import GroupContext
from evencall.core.roster.time_off_changes import announce_time_off_changes
from evencall.core.schedule.change_sets import IS_CHANGE_IN_EFFECT
from evencall.domain.slots import Slot
from evencall.infrastructure.events import EventType
from evencall.models.base import ID_TYPE, Base
from evencall.models.cover import Cover
from evencall.models.history import AssignmentChange, ChangeSet
from evencall.models.limit import CallLimit
from evencall.models.member import CallShare, Member
from evencall.models.position import Eligibility
from evencall.models.schedule import Assignment
from evencall.models.schedule_import import ImportedMember, ImportedTimeOff
from evencall.models.time_off import TimeOff
from evencall.workflows.imported_positions import (
    PositionUndoPlan,
    apply_position_undo,
    plan_position_undo,
)

# The rows that every added member has, and those that are checked apart.
EXEMPT_MODELS = (CallShare, Eligibility, ImportedMember, Assignment, Cover, TimeOff)


@dataclass(frozen=True)
class ImportAdditions:
    time_off_ids: Collection[str]
    member_ids: Collection[str]
    positions: PositionUndoPlan

    @property
    def is_empty(self) -> bool:
        positions = self.positions
        return not any(
            (self.time_off_ids, self.member_ids, positions.removed_ids, positions.start_dates)
        )


def find_removable_additions(
    context: GroupContext, change_set_id: int, restored_slots: Collection[Slot]
) -> ImportAdditions:
    """An entry whose dates were edited stays, and so does a member whom anything else names."""
    time_off_ids = context.session.scalars(
        select(TimeOff.id)
        .join(ImportedTimeOff)
        .where(
            ImportedTimeOff.change_set_id == change_set_id,
            ImportedTimeOff.start_date == TimeOff.start_date,
            ImportedTimeOff.end_date == TimeOff.end_date,
        )
    ).all()
    member_ids = set(
        context.session.scalars(
            select(Member.id)
            .join(ImportedMember)
            .where(
                ImportedMember.change_set_id == change_set_id,
                Member.user_id.is_(None),
                Member.former_user_id.is_(None),
                ~exists().where(
                    CallLimit.group_id == context.group.id, Member.id == any_(CallLimit.member_ids)
                ),
                ~exists().where(
                    TimeOff.member_id == Member.id, ~_is_among(TimeOff.id, time_off_ids)
                ),
                *(~condition for condition in _list_reference_conditions()),
            )
        )
    )
    if member_ids:
        member_ids -= _find_scheduled_members(context, member_ids, restored_slots)
        member_ids -= _find_members_in_other_changes(context, change_set_id)
    positions = plan_position_undo(context, change_set_id, restored_slots)
    return ImportAdditions(time_off_ids, member_ids, positions)


def remove_additions(context: GroupContext, change_set_id: int, additions: ImportAdditions) -> None:
    """Call after the slots are restored."""
    entries = context.session.execute(
        delete(TimeOff)
        .where(_is_among(TimeOff.id, additions.time_off_ids))
        .returning(TimeOff.member_id, TimeOff.end_date)
    )
    announce_time_off_changes(context, entries)
    apply_position_undo(context, change_set_id, additions.positions)
    if additions.member_ids:
        context.session.execute(delete(Member).where(Member.id.in_(additions.member_ids)))
        context.publish_change(EventType.GROUP_CHANGED)


def _is_among(column: InstrumentedAttribute[str], ids: Collection[str]) -> ColumnElement[bool]:
    """One array parameter, since `ids` can exceed PostgreSQL's limit on parameters."""
    return column == any_(literal(list(ids), ARRAY(ID_TYPE)))


def _list_reference_conditions() -> list[ColumnElement[bool]]:
    exempt_names = {model.__tablename__ for model in EXEMPT_MODELS}
    return [
        exists().where(key.parent == Member.id)
        for table in Base.metadata.sorted_tables
        for key in table.foreign_keys
        if key.target_fullname == "members.id" and table.name not in exempt_names
    ]


def _find_scheduled_members(
    context: GroupContext, member_ids: Collection[str], restored_slots: Collection[Slot]
) -> set[str]:
    queries = (
        select(model.position_id, model.date, model.member_id).where(
            model.member_id.in_(member_ids)
        )
        for model in (Assignment, Cover)
    )
    rows = context.session.execute(union(*queries))
    return {row.member_id for row in rows if Slot(row.position_id, row.date) not in restored_slots}


def _find_members_in_other_changes(context: GroupContext, change_set_id: int) -> set[str]:
    """A later change that is still in effect keeps the names that its History and its undo need."""
    changes = context.session.execute(
        select(AssignmentChange.previous_member_id, AssignmentChange.previous_covers)
        .join(ChangeSet)
        .where(
            ChangeSet.group_id == context.group.id,
            ChangeSet.id > change_set_id,
            IS_CHANGE_IN_EFFECT,
        )
    ).all()
    holder_ids = {member_id for member_id, _ in changes if member_id}
    return holder_ids | {cover.member_id for _, covers in changes for cover in covers}
