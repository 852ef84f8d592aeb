"""Ends the login sessions that have expired, or that Microsoft or the operator no longer allows."""

import logging
from datetime import datetime, timedelta
from typing import NamedTuple

import httpx
from sqlalchemy import delete, func, select, update

from evencall.core.accounts.login_sessions import RECHECK_INTERVAL
from evencall.infrastructure.identity_provider import is_account_disabled, log_oauth_error
from evencall.infrastructure.oauth import OAuthError
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.feed import Feed
from evencall.models.login_session import LoginSession
from evencall.models.sign_in_attempt import SignInAttempt, SignInCode
from evencall.models.user import User

logger = logging.getLogger(__name__)

RECHECK_BATCH_SIZE = 20
RECHECK_RETRY_DELAY = timedelta(minutes=15)
# The errors that concern the account. Any other is Microsoft's or this server's, and ends nothing.
ACCOUNT_ERRORS = {"invalid_grant", "interaction_required", "consent_required"}
CLEAR_FEED_TOKENS = update(Feed).values(refresh_token=None, recheck_at=None)

TokenModel = type[LoginSession] | type[Feed]


class TokenClaim(NamedTuple):
    model: TokenModel
    row_id: str
    user_id: str
    refresh_token: str | None
    retry_at: datetime | None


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
    claims = []
    for model in (LoginSession, Feed):
        with runtime.begin_transaction() as transaction:
            claims += _claim_due_tokens(transaction, model)
    for claim in claims:
        try:
            _recheck_token(runtime, claim)
        except httpx.HTTPError as error:
            logger.warning("account recheck could not reach the identity provider: %r", error)
            return
        except OAuthError as error:
            log_oauth_error("account recheck", error)


def _claim_due_tokens(transaction: Transaction, model: TokenModel) -> list[TokenClaim]:
    """Schedule the retry first, so that a token that keeps failing delays no other."""
    due_ids = (
        select(model.id)
        .where(model.recheck_at <= transaction.now)
        .order_by(model.recheck_at)
        .limit(RECHECK_BATCH_SIZE)
    )
    rows = transaction.session.execute(
        update(model)
        .where(model.id.in_(due_ids))
        .values(recheck_at=transaction.now + RECHECK_RETRY_DELAY)
        .returning(model.id, model.user_id, model.refresh_token, model.recheck_at)
    )
    return [TokenClaim(model, *row) for row in rows]


def _recheck_token(runtime: Runtime, claim: TokenClaim) -> None:
    # A sign-in that has replaced a feed's token since the claim has changed recheck_at too.
    is_claimed = (claim.model.id == claim.row_id) & (claim.model.recheck_at == claim.retry_at)
    try:
        token = runtime.identity_provider.redeem_refresh_token(str(claim.refresh_token))
    except OAuthError as error:
        if error.error not in ACCOUNT_ERRORS:
            raise
        log_oauth_error(f"recheck of {claim.model.__name__} of user_id={claim.user_id}", error)
        with runtime.begin_transaction() as transaction:
            if is_account_disabled(error):
                _disable_user(transaction, claim.user_id)
            elif claim.model is LoginSession:
                transaction.session.execute(delete(LoginSession).where(is_claimed))
            else:
                transaction.session.execute(CLEAR_FEED_TOKENS.where(is_claimed))
        return
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(claim.model)
            .where(is_claimed)
            .values(refresh_token=token, recheck_at=transaction.now + RECHECK_INTERVAL)
        )


def _disable_user(transaction: Transaction, user_id: str) -> None:
    """End every session, since only a new sign-in clears disabled_at."""
    session = transaction.session
    session.execute(update(User).filter_by(id=user_id).values(disabled_at=transaction.now))
    session.execute(delete(LoginSession).filter_by(user_id=user_id))
    session.execute(CLEAR_FEED_TOKENS.filter_by(user_id=user_id))
