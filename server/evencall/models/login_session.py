from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import Entity, define_reference


class LoginSession(Entity):
    __tablename__ = "login_sessions"

    user_id: Mapped[str] = define_reference("users")
    expires_at: Mapped[datetime]
    # Both are null if Microsoft issued no refresh token.
    refresh_token: Mapped[str | None] = mapped_column(EncryptedText)
    recheck_at: Mapped[datetime | None] = mapped_column(index=True)
