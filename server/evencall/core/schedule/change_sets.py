"""Records an action in History, and tells the open apps that it affects."""

from collections.abc import Collection

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import aliased

from evencall.core.contexts import GroupContext
from evencall.infrastructure.events import Event, EventType
from evencall.models.history import AssignmentChange, ChangeKind, ChangeSet
from evencall.models.member import Member

UndoSet, UndoChange = aliased(ChangeSet), aliased(AssignmentChange)
# For an AssignmentChange joined with its ChangeSet: it is no undo, and no undo has reverted it.
IS_CHANGE_IN_EFFECT = (ChangeSet.kind != ChangeKind.UNDO) & ~exists().where(
    UndoSet.undone_change_set_id == AssignmentChange.change_set_id,
    UndoChange.change_set_id == UndoSet.id,
    UndoChange.date == AssignmentChange.date,
    UndoChange.position_id == AssignmentChange.position_id,
)
OtherMember = aliased(Member)
OTHER_GROUP_IDS_QUERY = (
    select(OtherMember.group_id)
    .distinct()
    .join(Member, Member.user_id == OtherMember.user_id)
    .where(Member.id.in_(bindparam("member_ids")), OtherMember.group_id != bindparam("group_id"))
)


def record_change_set(context: GroupContext, kind: ChangeKind, **details: object) -> ChangeSet:
    """`details` are further columns of ChangeSet."""
    change_set = ChangeSet(
        group_id=context.group.id,
        kind=kind,
        actor_member_id=context.actor_member_id,
        created_at=context.now,
        **details,
    )
    context.session.add(change_set)
    context.session.flush()
    context.publish_change(EventType.SCHEDULE_CHANGED)
    return change_set


def publish_to_other_groups(context: GroupContext, member_ids: Collection[str]) -> None:
    """Update the other groups of `member_ids`, whose conflicts depend on these members' calls."""
    parameters = {"member_ids": list(member_ids), "group_id": context.group.id}
    for group_id in context.session.scalars(OTHER_GROUP_IDS_QUERY, parameters):
        context.transaction.publish_event(Event(type=EventType.SCHEDULE_CHANGED, group_id=group_id))
