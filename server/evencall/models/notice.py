from datetime import datetime

from sqlalchemy import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.notices import NoticeKind
from evencall.models.base import ID_TYPE, Entity, define_reference


class Notice(Entity):
    """A notice to some members of a group, committed with the action that caused it."""

    __tablename__ = "notices"

    group_id: Mapped[str] = define_reference("groups")
    kind: Mapped[NoticeKind]
    month: Mapped[str | None]
    recipient_member_ids: Mapped[list[str]] = mapped_column(ARRAY(ID_TYPE))
    created_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null once the notice is delivered or its last attempt has begun.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    # What earlier attempts delivered, which a retry skips.
    is_pushed: Mapped[bool] = mapped_column(default=False)
    emailed_member_ids: Mapped[list[str]] = mapped_column(ARRAY(ID_TYPE), default=list)
