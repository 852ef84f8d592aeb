from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import Entity


class User(Entity):
    __tablename__ = "users"

    # The Microsoft tenant id and object id, joined by a colon.
    auth_subject: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(EncryptedText)
    # For display only: any tenant can claim any address. Only the verified_* values prove one.
    email: Mapped[str] = mapped_column(EncryptedText)
    verified_email: Mapped[str | None] = mapped_column(EncryptedText)
    verified_upn: Mapped[str | None] = mapped_column(EncryptedText)
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]
    # When Microsoft reported the account as disabled or deleted. A sign-in clears it.
    disabled_at: Mapped[datetime | None]

    @property
    def tenant_id(self) -> str:
        return self.auth_subject.partition(":")[0]
