from sqlalchemy import select

from evencall.core.contexts import lock_group
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.group_deletion import GroupDeletion
from evencall.workflows.group_deletion import RESTORE_PERIOD, erase_group


def erase_due_groups(runtime: Runtime) -> None:
    with runtime.begin_transaction(is_read_only=True) as transaction:
        group_ids = _list_due_group_ids(transaction)
    for group_id in group_ids:
        with runtime.begin_transaction() as transaction:
            context = lock_group(transaction, group_id)
            # The Owner may have restored the group during the wait for the lock.
            if context and group_id in _list_due_group_ids(transaction):
                erase_group(context)


def _list_due_group_ids(transaction: Transaction) -> list[str]:
    is_due = GroupDeletion.deleted_at <= transaction.now - RESTORE_PERIOD
    return list(transaction.session.scalars(select(GroupDeletion.group_id).where(is_due)))
