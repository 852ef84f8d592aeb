from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import Base, define_reference


class StoredReply(Base):
    """The response body of a successful write that had an Idempotency-Key header."""

    __tablename__ = "stored_replies"

    user_id: Mapped[str] = define_reference("users", primary_key=True)
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    body: Mapped[str] = mapped_column(EncryptedText)
    expires_at: Mapped[datetime] = mapped_column(index=True)
