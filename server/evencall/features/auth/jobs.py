"""Ends the login sessions that have expired, or that Microsoft or the operator no longer allows."""

import logging
from collections.abc import Sequence
from datetime import timedelta

import httpx
from sqlalchemy import delete, func, select, update

from evencall.core.accounts.login_sessions import RECHECK_INTERVAL
from evencall.infrastructure.identity_provider import is_account_disabled, log_oauth_error
from evencall.infrastructure.oauth import OAuthError
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.login_session import LoginSession
from evencall.models.sign_in_attempt import SignInAttempt, SignInCode
from evencall.models.user import User

logger = logging.getLogger(__name__)

RECHECK_BATCH_SIZE = 20
RECHECK_RETRY_DELAY = timedelta(minutes=15)
# The errors that concern the account. Any other is Microsoft's or this server's, and ends nothing.
ACCOUNT_ERRORS = {"invalid_grant", "interaction_required", "consent_required"}


def delete_expired_credentials(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        for model in (SignInAttempt, SignInCode, LoginSession):
            transaction.session.execute(delete(model).where(model.expires_at <= transaction.now))


def delete_disallowed_sessions(runtime: Runtime) -> None:
    if allowed_ids := runtime.settings.microsoft_allowed_tenant_ids:
        tenant_id = func.split_part(User.auth_subject, ":", 1)
        user_ids = select(User.id).where(tenant_id.not_in(allowed_ids))
        with runtime.begin_transaction() as transaction:
            transaction.session.execute(
                delete(LoginSession).where(LoginSession.user_id.in_(user_ids))
            )


def recheck_accounts(runtime: Runtime) -> None:
    """Redeem the refresh tokens that are due, which makes Microsoft evaluate each account."""
    with runtime.begin_transaction() as transaction:
        login_sessions = _claim_due_sessions(transaction)
    for login_session in login_sessions:
        try:
            _recheck_session(runtime, login_session)
        except httpx.HTTPError as error:
            logger.warning("account recheck could not reach the identity provider: %r", error)
            return
        except OAuthError as error:
            log_oauth_error("account recheck", error)


def _claim_due_sessions(transaction: Transaction) -> Sequence[LoginSession]:
    """Schedule the retry first, so that a session that keeps failing delays no other."""
    due_ids = (
        select(LoginSession.id)
        .where(LoginSession.recheck_at <= transaction.now)
        .order_by(LoginSession.recheck_at)
        .limit(RECHECK_BATCH_SIZE)
    )
    return transaction.session.scalars(
        update(LoginSession)
        .where(LoginSession.id.in_(due_ids))
        .values(recheck_at=transaction.now + RECHECK_RETRY_DELAY)
        .returning(LoginSession)
    ).all()


def _recheck_session(runtime: Runtime, login_session: LoginSession) -> None:
    is_this_session = LoginSession.id == login_session.id
    try:
        token = runtime.identity_provider.redeem_refresh_token(str(login_session.refresh_token))
    except OAuthError as error:
        if error.error not in ACCOUNT_ERRORS:
            raise
        log_oauth_error(f"ending a session: recheck of user_id={login_session.user_id}", error)
        with runtime.begin_transaction() as transaction:
            if is_account_disabled(error):
                _disable_user(transaction, login_session.user_id)
            else:
                transaction.session.execute(delete(LoginSession).where(is_this_session))
        return
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(LoginSession)
            .where(is_this_session)
            .values(refresh_token=token, recheck_at=transaction.now + RECHECK_INTERVAL)
        )


def _disable_user(transaction: Transaction, user_id: str) -> None:
    """End every session, since only a new sign-in clears disabled_at."""
    session = transaction.session
    session.execute(update(User).filter_by(id=user_id).values(disabled_at=transaction.now))
    session.execute(delete(LoginSession).filter_by(user_id=user_id))
