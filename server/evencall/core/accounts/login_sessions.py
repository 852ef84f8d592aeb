"""Bearer tokens. A token is a signed reference to a LoginSession row; deleting it revokes it."""

from datetime import datetime, timedelta

import jwt
from sqlalchemy import bindparam, select, update

from evencall.infrastructure.errors import UnauthorizedError
from evencall.infrastructure.settings import Settings
from evencall.infrastructure.transaction import Transaction
from evencall.models.feed import Feed
from evencall.models.login_session import LoginSession
from evencall.models.user import User

LOGIN_SESSION_LIFETIME = timedelta(days=90)
# Half a day, so that a recheck that has to be retried is still a daily one.
RECHECK_INTERVAL = timedelta(hours=12)
ALGORITHM = "HS256"
USER_QUERY = select(User).join(LoginSession).where(LoginSession.id == bindparam("login_session_id"))


def issue_bearer_token(
    transaction: Transaction,
    user_id: str,
    refresh_token: str | None = None,
    lifetime: timedelta = LOGIN_SESSION_LIFETIME,
) -> str:
    login_session = LoginSession(
        user_id=user_id,
        expires_at=transaction.now + lifetime,
        refresh_token=refresh_token,
        recheck_at=transaction.now + RECHECK_INTERVAL if refresh_token else None,
    )
    transaction.session.add(login_session)
    claims = {"sid": login_session.id, "exp": login_session.expires_at}
    return jwt.encode(claims, transaction.settings.session_secret.get_secret_value(), ALGORITHM)


def copy_refresh_token_to_feeds(transaction: Transaction, user_id: str) -> None:
    """Give each of the user's feeds the refresh token of the newest session that has one."""
    newest = transaction.session.execute(
        select(LoginSession.refresh_token, LoginSession.recheck_at)
        .where(LoginSession.user_id == user_id, LoginSession.refresh_token.is_not(None))
        .order_by(LoginSession.expires_at.desc())
    ).first()
    if newest:
        feeds = update(Feed).filter_by(user_id=user_id)
        transaction.session.execute(feeds.values(newest._asdict()))


def decode_bearer_token(settings: Settings, token: str, now: datetime) -> str:
    """Return the id of the token's login session. `exp` is checked against `now`."""
    try:
        claims = jwt.decode(
            token,
            settings.session_secret.get_secret_value(),
            [ALGORITHM],
            options={"require": ["sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("unauthenticated", f"bearer token is invalid: {error}") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError("unauthenticated", f"bearer token expired at exp={claims['exp']}")
    return str(claims["sid"])


def get_signed_in_user(transaction: Transaction, login_session_id: str) -> User:
    user = transaction.session.scalar(USER_QUERY, {"login_session_id": login_session_id})
    if user is None:
        raise UnauthorizedError("unauthenticated", "bearer token was revoked")
    return user
