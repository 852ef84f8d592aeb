"""The kinds of notice, and the rules on their recipients."""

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
    SWAP_REOPENED = "swap_reopened"
    MONTHS_COMPLETED = "months_completed"
    CALLS_CHANGED = "calls_changed"
    COVER_CHANGED = "cover_changed"
    SETTINGS_CHANGED = "settings_changed"
    SLOT_OPEN = "slot_open"
    TIME_OFF_CHANGED = "time_off_changed"
    REQUESTS_ASKED = "requests_asked"
    REQUESTS_REMINDER = "requests_reminder"
    ERASURE_PENDING = "erasure_pending"
    OWNERSHIP_RECEIVED = "ownership_received"
    ROLE_CHANGED = "role_changed"
    MEMBER_MERGED = "member_merged"
    MEMBER_REMOVED = "member_removed"
    GROUP_DELETED = "group_deleted"
    DELETED_GROUP_RECEIVED = "deleted_group_received"
    GROUP_RESTORED = "group_restored"


# The only kinds that reach a member who no longer has access to the group.
ACCESS_ENDED_KINDS = (
    NoticeKind.MEMBER_REMOVED,
    NoticeKind.GROUP_DELETED,
    NoticeKind.DELETED_GROUP_RECEIVED,
)

# A member gets no notice of a key's kind from an action that has sent them one of its values.
SUPERSEDING_KINDS = {
    NoticeKind.SETTINGS_CHANGED: (NoticeKind.CALLS_CHANGED,),
    NoticeKind.MEMBER_MERGED: (NoticeKind.CALLS_CHANGED,),
    NoticeKind.SWAP_CLOSED: (NoticeKind.CALLS_CHANGED, NoticeKind.SETTINGS_CHANGED),
}
