from datetime import datetime

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import (
    ID_TYPE,
    Base,
    define_reference,
    define_serial_id,
    require_same_group,
)


class Message(Base):
    """Written under the group's row lock, so a group's ids increase in commit order."""

    __tablename__ = "messages"
    __table_args__ = (
        require_same_group("sender_member_id", "members"),
        UniqueConstraint("sender_member_id", "idempotency_key"),
    )

    group_id: Mapped[str] = define_reference("groups", primary_key=True)
    id: Mapped[int] = define_serial_id()
    sender_member_id: Mapped[str] = mapped_column(ID_TYPE)
    idempotency_key: Mapped[str] = mapped_column(ID_TYPE)
    body: Mapped[str] = mapped_column(EncryptedText)
    sent_at: Mapped[datetime]


class ReadMarker(Base):
    """The newest message that a user has read in a group."""

    __tablename__ = "read_markers"

    group_id: Mapped[str] = define_reference("groups", primary_key=True)
    user_id: Mapped[str] = define_reference("users", primary_key=True)
    # Not a foreign key: the marker outlives a message that is erased with its sender's account.
    message_id: Mapped[int] = mapped_column(BigInteger)
