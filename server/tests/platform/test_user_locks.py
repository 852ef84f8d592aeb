from evencall.core.accounts.locking import lock_signed_in_user
from evencall.core.contexts import UserContext
from evencall.models.user import User


def test_group_write_does_not_wait_for_lock_of_a_member_account(runtime, group):
    """It would deadlock with a request that locks the account and then references the group."""
    user_id = group.add_signed_in_member().user.user_id

    with runtime.begin_transaction() as transaction:
        user = transaction.session.get_one(User, user_id)
        lock_signed_in_user(UserContext(transaction, user, login_session_id=""))
        response = group.owner.send("DELETE", group.path)

    assert response.status_code == 204
