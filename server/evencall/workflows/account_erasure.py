"""Erases an account and the personal data that it left in groups."""

from datetime import timedelta

from sqlalchemy import delete, or_, select, true, update

from evencall.core.accounts.addresses import hash_verified_addresses
from evencall.core.accounts.locking import lock_user
from evencall.core.contexts import GroupContext, lock_groups
from evencall.core.roster.suspended_time_off import discard_suspended_time_off
from evencall.domain.permissions import Role
from evencall.infrastructure.events import EventType
from evencall.infrastructure.transaction import Transaction
from evencall.models.invite import Invite
from evencall.models.member import Member
from evencall.models.message import Message
from evencall.models.schedule_import import ImportUpload
from evencall.models.time_off import TimeOff
from evencall.models.user import User
from evencall.workflows.group_deletion import erase_group
from evencall.workflows.member_removal import end_membership
from evencall.workflows.ownership import find_successor, replace_owner

DELETION_GRACE_PERIOD = timedelta(days=14)
ERASED_DISPLAY_NAME = "Former member"


def list_due_user_ids(transaction: Transaction) -> list[str]:
    is_due = User.deletion_requested_at <= transaction.now - DELETION_GRACE_PERIOD
    return list(transaction.session.scalars(select(User.id).where(is_due)))


def erase_account(transaction: Transaction, user_id: str) -> None:
    """Do nothing if the user cancelled or joined a group during the wait for the locks."""
    group_ids = {member.group_id for member in _list_memberships(transaction, user_id)}
    contexts = lock_groups(transaction, group_ids)
    user = lock_user(transaction, user_id)
    members = _list_memberships(transaction, user_id)
    is_every_group_locked = all(member.group_id in contexts for member in members)
    if not user or user_id not in list_due_user_ids(transaction) or not is_every_group_locked:
        return

    for member in members:
        erase_personal_data(contexts[member.group_id], member)
        contexts[member.group_id].publish_change(EventType.GROUP_CHANGED)
    own_members = [member for member in members if member.account_user_id == user_id]
    for member in own_members:
        _erase_member_data(contexts[member.group_id], member)
    for member in own_members:
        _withdraw_from_group(contexts[member.group_id], member)
    email_hashes = hash_verified_addresses(transaction.settings, user)
    transaction.session.execute(delete(Invite).where(Invite.email_hash.in_(email_hashes)))
    # Login sessions, devices, notices and every other row keyed by user cascade.
    transaction.session.execute(delete(User).where(User.id == user_id))


def _list_memberships(transaction: Transaction, user_id: str) -> list[Member]:
    """Include the groups from which the user was removed, and entries that received their data."""
    columns = (Member.user_id, Member.former_user_id, Member.merged_user_id)
    query = select(Member).where(or_(*(column == user_id for column in columns)))
    return list(transaction.session.scalars(query.execution_options(populate_existing=True)))


def erase_personal_data(context: GroupContext, member: Member) -> None:
    """Erase the phone number, ranking, messages and notes of member.data_owner_user_id."""
    session, group_id = context.session, context.group.id
    if member.has_account_phone_number:
        member.phone_number = None
    if member.has_account_weekday_rank:
        member.weekday_rank = None
    session.execute(
        delete(Message).where(Message.group_id == group_id, Message.sender_member_id == member.id)
    )
    session.execute(
        update(TimeOff)
        .where(TimeOff.group_id == group_id, TimeOff.member_id == member.id)
        .where(true() if member.account_user_id else TimeOff.has_merged_note)
        .values(note="")
    )


def _erase_member_data(context: GroupContext, member: Member) -> None:
    member.display_name = ERASED_DISPLAY_NAME
    context.group.revision += 1
    is_party = (Invite.member_id == member.id) | (Invite.inviter_member_id == member.id)
    context.session.execute(delete(Invite).where(Invite.group_id == context.group.id, is_party))
    delete_group_uploads(context)


def _withdraw_from_group(context: GroupContext, member: Member) -> None:
    if member.role is Role.OWNER:
        successor = find_successor(context)
        if successor is None:
            erase_group(context)
            return
        replace_owner(context, member, successor)
    if not member.removed_at:
        end_membership(context, member)
    discard_suspended_time_off(context, member.id)
    context.session.execute(update(Member).filter_by(id=member.id).values(suspended_leaves=()))


def delete_group_uploads(context: GroupContext) -> None:
    context.session.execute(delete(ImportUpload).where(ImportUpload.group_id == context.group.id))
