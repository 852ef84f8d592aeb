from sqlalchemy import delete

from evencall.infrastructure.runtime import Runtime
from evencall.models.login_session import LoginSession
from evencall.models.sign_in_attempt import SignInAttempt, SignInCode


def delete_expired_credentials(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        for model in (SignInAttempt, SignInCode, LoginSession):
            transaction.session.execute(delete(model).where(model.expires_at <= transaction.now))
