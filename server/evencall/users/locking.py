"""The user row lock, which orders a write against the erasure of the account."""

from sqlalchemy import select

from evencall.contexts import UserContext
from evencall.errors import UnauthorizedError
from evencall.models.user import User
from evencall.runtime import Transaction


def lock_user(transaction: Transaction, user_id: str) -> User | None:
    """Lock the user row. Take every group lock first, or two transactions can deadlock."""
    return transaction.session.scalar(
        select(User)
        .where(User.id == user_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def lock_signed_in_user(context: UserContext) -> None:
    if lock_user(context.transaction, context.user.id) is None:
        raise UnauthorizedError("unauthenticated", f"user_id={context.user.id} was erased")
