"""Row locks that order a write against the erasure of the account, or a sign-out."""

from sqlalchemy import select

from evencall.core.contexts import UserContext
from evencall.infrastructure.errors import UnauthorizedError
from evencall.infrastructure.transaction import Transaction
from evencall.models.login_session import LoginSession
from evencall.models.user import User


def lock_user(transaction: Transaction, user_id: str) -> User | None:
    """Lock the user row. Take every group lock first, or two transactions can deadlock.

    The lock does not block the foreign key checks of a transaction that holds a group lock.
    """
    return transaction.session.scalar(
        select(User)
        .where(User.id == user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def lock_signed_in_user(context: UserContext) -> None:
    if lock_user(context.transaction, context.user.id) is None:
        raise UnauthorizedError("unauthenticated", f"user_id={context.user.id} was erased")


def lock_login_session(context: UserContext) -> None:
    """Lock the user row first, as the erasure does."""
    lock_signed_in_user(context)
    if context.session.get(LoginSession, context.login_session_id, with_for_update=True) is None:
        raise UnauthorizedError("unauthenticated", "bearer token was revoked")
