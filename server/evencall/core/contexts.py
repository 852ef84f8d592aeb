"""What a service receives: the transaction, and who is acting on which group."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, aliased

from evencall.domain.permissions import PERMISSIONS_BY_ROLE, Permission
from evencall.infrastructure.errors import ForbiddenError
from evencall.infrastructure.events import Event, EventType
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.user import User

OtherMember = aliased(Member)
RELATED_GROUP_IDS = (
    select(OtherMember.group_id)
    .join(Member, Member.user_id == OtherMember.user_id)
    .where(Member.group_id.in_(bindparam("group_ids")))
    .union(select(Group.id).where(Group.id.in_(bindparam("group_ids"))))
)
RELATED_GROUPS_LOCK = (
    select(Group)
    .where(Group.id.in_(RELATED_GROUP_IDS))
    .order_by(Group.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
SINGLE_GROUP_LOCK = (
    select(Group.id).where(Group.id == bindparam("group_id")).with_for_update(key_share=True)
)


@dataclass(frozen=True)
class Context:
    transaction: Transaction

    @property
    def session(self) -> Session:
        return self.transaction.session

    @property
    def now(self) -> datetime:
        return self.transaction.now


@dataclass(frozen=True)
class UserContext(Context):
    """A signed-in user, outside any group."""

    user: User
    login_session_id: str


@dataclass(frozen=True)
class GroupContext(Context):
    """A group with no acting member, as in a job or on the public page."""

    group: Group

    @property
    def current_shift_date(self) -> date:
        """The group's current day, which is yesterday's date until the hand-off."""
        return self.group.calendar.compute_shift_date(self.now)

    @property
    def actor_member_id(self) -> str | None:
        return None

    def publish_change(self, event_type: EventType, user_ids: list[str] | None = None) -> None:
        """Address `user_ids`, or else the users who are members at delivery time."""
        event = Event(type=event_type, group_id=self.group.id, recipient_user_ids=user_ids)
        self.transaction.publish_event(event)


@dataclass(frozen=True)
class MemberContext(GroupContext):
    """A group and the member who sent the request."""

    actor: Member

    @property
    def actor_member_id(self) -> str:
        return self.actor.id

    def has_permission(self, permission: Permission) -> bool:
        return permission in PERMISSIONS_BY_ROLE[self.actor.role]

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            detail = f"role={self.actor.role} lacks permission={permission}"
            raise ForbiddenError("permission_denied", detail)


def lock_group(transaction: Transaction, group_id: str) -> GroupContext | None:
    return lock_groups(transaction, [group_id]).get(group_id)


def lock_groups(transaction: Transaction, group_ids: Collection[str]) -> dict[str, GroupContext]:
    """Lock `group_ids` and every group that shares a user with one; return them all by id.

    A call in one group makes its member unavailable in the others, so their writes are serialized.
    One statement locks the rows in id order, so two transactions cannot deadlock, provided that
    each calls this function once and before it takes any other lock.
    """
    groups = transaction.session.scalars(RELATED_GROUPS_LOCK, {"group_ids": list(group_ids)})
    return {group.id: GroupContext(transaction, group) for group in groups}


def lock_single_group(transaction: Transaction, group_id: str) -> None:
    """Use instead of lock_groups for a write that reads and changes nothing of other groups.

    A write of another group that reads this one's calls holds this lock too.
    """
    transaction.session.execute(SINGLE_GROUP_LOCK, {"group_id": group_id})
