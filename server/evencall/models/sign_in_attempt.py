from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import Entity, define_reference


class SignInAttempt(Entity):
    """A sign-in that waits for the provider's callback. The callback deletes it."""

    __tablename__ = "sign_in_attempts"

    state_hash: Mapped[str] = mapped_column(unique=True)
    nonce: Mapped[str]
    provider_code_verifier: Mapped[str] = mapped_column(EncryptedText)
    app_code_challenge: Mapped[str]
    app_redirect_uri: Mapped[str]
    expires_at: Mapped[datetime]


class SignInCode(Entity):
    """The one-time code that the app exchanges for a bearer token. The exchange deletes it."""

    __tablename__ = "sign_in_codes"

    code_hash: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[str] = define_reference("users")
    refresh_token: Mapped[str | None] = mapped_column(EncryptedText)
    app_code_challenge: Mapped[str]
    expires_at: Mapped[datetime]
