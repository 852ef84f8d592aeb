"""Deletes a group."""

from sqlalchemy import delete, select

from evencall.core.contexts import GroupContext
from evencall.infrastructure.events import EventType
from evencall.models.group import Group
from evencall.models.member import Member


def delete_group(context: GroupContext) -> None:
    """Delete the group; foreign keys cascade to all its data. The caller holds its row lock."""
    group_id = context.group.id
    user_ids = context.session.scalars(select(Member.user_id).where(Member.group_id == group_id))
    # No membership exists at delivery time, so the event names its recipients.
    context.publish_change(EventType.GROUP_CHANGED, sorted(filter(None, user_ids)))
    context.session.execute(delete(Group).where(Group.id == group_id))
