"""The stored steps of a sign-in: the attempt, the one-time code and its exchange."""

from datetime import timedelta
from uuid import uuid4

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from evencall.core.accounts.login_sessions import (
    LOGIN_SESSION_LIFETIME,
    copy_refresh_token_to_feeds,
    issue_bearer_token,
)
from evencall.core.contexts import UserContext
from evencall.features.auth.id_tokens import Identity
from evencall.features.auth.schemas import CredentialsResponse, RedeemCodeInput, StartSignInInput
from evencall.infrastructure.encryption import generate_token, hash_token
from evencall.infrastructure.errors import InvalidInputError, UnauthorizedError
from evencall.infrastructure.transaction import Transaction
from evencall.models.login_session import LoginSession
from evencall.models.sign_in_attempt import SignInAttempt, SignInCode
from evencall.models.user import User

ATTEMPT_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(seconds=60)
UNCHECKED_SESSION_LIFETIME = timedelta(days=1)


def create_attempt(transaction: Transaction, body: StartSignInInput, state: str) -> SignInAttempt:
    if body.redirect_uri not in transaction.settings.app_redirect_uris:
        detail = f"redirect_uri={body.redirect_uri!r} is not in APP_REDIRECT_URIS"
        raise InvalidInputError("redirect_uri_not_allowed", detail)
    attempt = SignInAttempt(
        state_hash=hash_token(state),
        nonce=generate_token(),
        # RFC 7636 requires at least 43 characters; one token has 32.
        provider_code_verifier=generate_token() + generate_token(),
        app_code_challenge=body.code_challenge,
        app_redirect_uri=body.redirect_uri,
        expires_at=transaction.now + ATTEMPT_LIFETIME,
    )
    transaction.session.add(attempt)
    return attempt


def consume_attempt(transaction: Transaction, state: str) -> SignInAttempt | None:
    return transaction.session.scalar(
        delete(SignInAttempt)
        .where(
            SignInAttempt.state_hash == hash_token(state),
            SignInAttempt.expires_at > transaction.now,
        )
        .returning(SignInAttempt)
    )


def issue_code(
    transaction: Transaction, attempt: SignInAttempt, identity: Identity, refresh_token: str | None
) -> str:
    code = generate_token()
    transaction.session.add(
        SignInCode(
            code_hash=hash_token(code),
            user_id=upsert_user(transaction, identity),
            app_code_challenge=attempt.app_code_challenge,
            refresh_token=refresh_token,
            expires_at=transaction.now + CODE_LIFETIME,
        )
    )
    return code


def upsert_user(transaction: Transaction, identity: Identity) -> str:
    """Return the user id for `identity.subject`. An address never identifies an account."""
    profile = {
        "display_name": identity.display_name,
        "email": identity.email,
        "verified_email": identity.verified_email,
        "verified_upn": identity.verified_upn,
        "disabled_at": None,
    }
    return transaction.session.execute(
        insert(User)
        .values(
            id=str(uuid4()), auth_subject=identity.subject, created_at=transaction.now, **profile
        )
        .on_conflict_do_update(index_elements=[User.auth_subject], set_=profile)
        .returning(User.id)
    ).scalar_one()


def redeem_code(transaction: Transaction, body: RedeemCodeInput) -> CredentialsResponse:
    code = transaction.session.scalar(
        delete(SignInCode)
        .where(
            SignInCode.code_hash == hash_token(body.code),
            SignInCode.app_code_challenge == create_s256_code_challenge(body.code_verifier),
            SignInCode.expires_at > transaction.now,
        )
        .returning(SignInCode)
    )
    if code is None:
        detail = "code is unknown, used or expired, or code_verifier does not match its challenge"
        raise UnauthorizedError("sign_in_expired", detail)
    # Without a refresh token, only the next sign-in can recheck the account.
    lifetime = LOGIN_SESSION_LIFETIME if code.refresh_token else UNCHECKED_SESSION_LIFETIME
    bearer_token = issue_bearer_token(transaction, code.user_id, code.refresh_token, lifetime)
    copy_refresh_token_to_feeds(transaction, code.user_id)
    return CredentialsResponse(bearer_token=bearer_token, user_id=code.user_id)


def revoke_login_session(context: UserContext) -> None:
    context.session.execute(delete(LoginSession).where(LoginSession.id == context.login_session_id))


def revoke_all_login_sessions(context: UserContext) -> None:
    """An unredeemed sign-in code would become a session, so it is deleted too."""
    for model in (SignInCode, LoginSession):
        context.session.execute(delete(model).where(model.user_id == context.user.id))
