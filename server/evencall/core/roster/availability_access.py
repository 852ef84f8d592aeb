"""Who may edit a member's time off and preferences: that member, and the schedule's editors."""

from evencall.core.contexts import MemberContext
from evencall.core.roster.members import get_active_member
from evencall.domain.permissions import Permission
from evencall.models.member import Member


def is_editor(context: MemberContext) -> bool:
    return context.has_permission(Permission.EDIT_SCHEDULE)


def can_edit_availability(context: MemberContext, member_id: str) -> bool:
    return member_id == context.actor.id or is_editor(context)


def get_editable_member(context: MemberContext, member_id: str) -> Member:
    """Return the active member, provided that the actor may edit their availability."""
    member = get_active_member(context, member_id)
    if not can_edit_availability(context, member_id):
        context.require_permission(Permission.EDIT_SCHEDULE)
    return member
