"""Records change sets for history and undo tests."""

from datetime import date

from evencall.core.contexts import MemberContext
from evencall.core.roster.members import get_active_member
from evencall.core.schedule.writer import write_assignments
from evencall.domain.slots import Slot
from evencall.models.history import ChangeKind


def write_change_set(group, kind, member_id_by_date):
    """Write the assignments as the Owner; return the API path of the change set."""
    updates = {
        Slot(group.position_id, date.fromisoformat(day)): member_id
        for day, member_id in member_id_by_date.items()
    }
    with group.open_context() as context:
        owner = get_active_member(context, group.owner_member_id)
        owner_context = MemberContext(context.transaction, context.group, owner)
        change_set = write_assignments(owner_context, updates, ChangeKind(kind))
    return f"{group.path}/history/{change_set.id}"


def list_change_sets(group, user=None):
    return (user or group.owner).fetch_json("GET", f"{group.path}/history")["changeSets"]
