from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import ID_TYPE, Entity, define_reference


class NoticeKind(StrEnum):
    MONTH_COMPLETED = "month_completed"
    MONTH_UNLOCKED = "month_unlocked"
    COVER_NEEDED = "cover_needed"
    MESSAGE_CREATED = "message_created"
    TIME_OFF_REQUESTED = "time_off_requested"
    TIME_OFF_APPROVED = "time_off_approved"
    TIME_OFF_DECLINED = "time_off_declined"
    SWAP_REQUESTED = "swap_requested"
    SWAP_AWAITING_APPROVAL = "swap_awaiting_approval"
    SWAP_APPLIED = "swap_applied"
    SWAP_CLOSED = "swap_closed"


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
