from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import Entity, define_reference


class Feed(Entity):
    """One user's calendar subscription link. Revoking it deletes the row."""

    __tablename__ = "feeds"
    __table_args__ = (UniqueConstraint("user_id", "group_id", postgresql_nulls_not_distinct=True),)

    user_id: Mapped[str] = define_reference("users")
    # The group whose whole schedule is served. Null serves the user's own calls in every group.
    group_id: Mapped[str | None] = define_reference("groups")
    token: Mapped[str] = mapped_column(EncryptedText)
    token_hash: Mapped[str] = mapped_column(unique=True)
    is_all_day: Mapped[bool] = mapped_column(server_default="false")
    # Increases by 1 with each change of is_all_day. Part of each event's SEQUENCE.
    revision: Mapped[int] = mapped_column(server_default="0")
    # Copied from a login session, so that the account is still rechecked after its last session.
    # Both are null if Microsoft issued no refresh token or refused it.
    refresh_token: Mapped[str | None] = mapped_column(EncryptedText, deferred=True)
    recheck_at: Mapped[datetime | None] = mapped_column(index=True)
