"""The deleted groups that their Owner can still restore."""

from sqlalchemy import select

from evencall.core.contexts import UserContext, lock_group
from evencall.domain.permissions import Role
from evencall.features.deleted_groups.schemas import DeletedGroupResponse
from evencall.infrastructure.errors import NotFoundError
from evencall.models.group import Group
from evencall.models.group_deletion import GroupDeletion
from evencall.models.member import Member
from evencall.workflows.group_deletion import RESTORE_PERIOD, restore_group


def list_deleted_groups(context: UserContext) -> list[DeletedGroupResponse]:
    rows = context.session.execute(
        select(Group.id, Group.name, Group.site, GroupDeletion.deleted_at)
        .join(GroupDeletion, GroupDeletion.group_id == Group.id)
        .join(Member, Member.group_id == Group.id)
        .where(
            Member.former_user_id == context.user.id,
            Member.role == Role.OWNER,
            GroupDeletion.deleted_at > context.now - RESTORE_PERIOD,
        )
        .order_by(GroupDeletion.deleted_at.desc())
    )
    return [
        DeletedGroupResponse(id=group_id, name=name, site=site, erasure_at=at + RESTORE_PERIOD)
        for group_id, name, site, at in rows
    ]


def restore_deleted_group(context: UserContext, group_id: str) -> None:
    def is_restorable() -> bool:
        return any(group.id == group_id for group in list_deleted_groups(context))

    # Checked before the lock, so that only the Owner can take it, and again after the wait for it.
    group_context = lock_group(context.transaction, group_id) if is_restorable() else None
    if group_context is None or not is_restorable():
        detail = f"user_id={context.user.id} owns no restorable group_id={group_id}"
        raise NotFoundError("deleted_group_not_found", detail)
    restore_group(group_context)
