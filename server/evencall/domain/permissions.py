"""The one table of what each role may do."""

from enum import StrEnum
from typing import Literal


class Role(StrEnum):
    """Ordered from the highest role to the lowest."""

    OWNER = "owner"
    MEMBER_MANAGER = "member_manager"
    SCHEDULE_EDITOR = "schedule_editor"
    VIEW_ONLY = "view_only"


class Permission(StrEnum):
    # Reading the group, and writing one's own data: preferences, requests, messages.
    PARTICIPATE = "participate"
    EDIT_SCHEDULE = "edit_schedule"
    UNLOCK_MONTH = "unlock_month"
    MANAGE_MEMBERS = "manage_members"
    MANAGE_GROUP = "manage_group"


PERMISSIONS_BY_ROLE: dict[Role, list[Permission]] = {
    Role.OWNER: list(Permission),
    Role.MEMBER_MANAGER: [Permission.PARTICIPATE, Permission.MANAGE_MEMBERS],
    Role.SCHEDULE_EDITOR: [Permission.PARTICIPATE, Permission.EDIT_SCHEDULE],
    Role.VIEW_ONLY: [Permission.PARTICIPATE],
}


# The Owner role changes only through a transfer.
AssignableRole = Literal[Role.MEMBER_MANAGER, Role.SCHEDULE_EDITOR, Role.VIEW_ONLY]
