"""What a notice can be about."""

from enum import StrEnum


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
