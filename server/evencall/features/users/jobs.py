import logging

from sqlalchemy.exc import SQLAlchemyError

from evencall.infrastructure.runtime import Runtime
from evencall.workflows.account_erasure import erase_account, list_due_user_ids
from evencall.workflows.erasure_warnings import send_erasure_warnings

logger = logging.getLogger(__name__)


def warn_of_pending_erasures(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        send_erasure_warnings(transaction)


def erase_due_accounts(runtime: Runtime) -> None:
    """Each account has its own transaction, so one failure does not delay the others."""
    with runtime.begin_transaction(is_read_only=True) as transaction:
        user_ids = list_due_user_ids(transaction)
    for user_id in user_ids:
        try:
            with runtime.begin_transaction() as transaction:
                erase_account(transaction, user_id)
        except SQLAlchemyError:
            logger.exception("failed to erase user_id=%s", user_id)
