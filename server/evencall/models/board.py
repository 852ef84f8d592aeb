from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText, generate_token, hash_token
from evencall.models.base import ID_TYPE, Entity, define_reference


class Board(Entity):
    """One user's page of several groups' public schedules."""

    __tablename__ = "boards"

    user_id: Mapped[str] = define_reference("users")
    name: Mapped[str]
    token: Mapped[str] = mapped_column(EncryptedText)
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]

    def regenerate_token(self) -> None:
        self.token = generate_token()
        self.token_hash = hash_token(self.token)


class BoardEntry(Entity):
    """A group on a board. It is available while a group has public_token_hash."""

    __tablename__ = "board_entries"
    __table_args__ = (UniqueConstraint("group_id", "board_id"),)

    board_id: Mapped[str] = define_reference("boards")
    public_token_hash: Mapped[str]
    # Lets the group's new link replace this entry, and grants no access. Null after an erasure.
    group_id: Mapped[str | None] = mapped_column(
        ID_TYPE, ForeignKey("groups.id", ondelete="SET NULL")
    )
    # As they were when the entry was added. They tell the board's user which link to replace.
    group_name: Mapped[str]
    site: Mapped[str]
