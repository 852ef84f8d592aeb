"""The changes to a user's calls since they last opened My schedule."""

from collections.abc import Collection
from dataclasses import dataclass, field

from sqlalchemy import delete, select

from evencall.core.contexts import UserContext
from evencall.core.schedule.reader import compute_unfinished_dates
from evencall.domain.slots import Slot
from evencall.features.my_schedule.schemas import CallChange
from evencall.models.call_change import UnseenCallChange
from evencall.models.member import Member


@dataclass
class UnseenChanges:
    # How each changed slot is marked if the user has it now.
    marks: dict[Slot, CallChange] = field(default_factory=dict)
    # The changed slots that My schedule or a notice had shown as the user's.
    known_slots: set[Slot] = field(default_factory=set)
    last_id: int | None = None


def load_unseen_changes(context: UserContext, member_ids: Collection[str]) -> UnseenChanges:
    rows = context.session.scalars(
        select(UnseenCallChange)
        .where(
            UnseenCallChange.member_id.in_(member_ids),
            UnseenCallChange.date >= compute_unfinished_dates(context.now).start,
        )
        .order_by(UnseenCallChange.id)
    )
    changes = UnseenChanges()
    for row in rows:
        slot = Slot(row.position_id, row.date)
        mark = changes.marks.setdefault(
            slot, CallChange.CHANGED if row.had_call else CallChange.NEW
        )
        if mark is CallChange.CHANGED or row.is_notified:
            changes.known_slots.add(slot)
        changes.last_id = row.id
    return changes


def delete_seen_changes(context: UserContext, last_change_id: int) -> None:
    """Writes to one user's groups are serialized, so no later change has a lower id."""
    member_ids = select(Member.id).where(Member.user_id == context.user.id)
    context.session.execute(
        delete(UnseenCallChange).where(
            UnseenCallChange.member_id.in_(member_ids), UnseenCallChange.id <= last_change_id
        )
    )
