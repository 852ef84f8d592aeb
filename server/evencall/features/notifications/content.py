"""The text of each notice: the group's name, at most a month, and fixed words."""

from typing import NamedTuple

from evencall.domain.dates import get_month_range
from evencall.domain.notices import NoticeKind
from evencall.infrastructure.adapters.push_service import PushMessage
from evencall.models.notice import Notice
from evencall.models.notice_switch import NoticeSwitch

# `{month}` is the month's name, or empty for a notice without a month.
BODY_TEMPLATES_BY_SWITCH = {
    NoticeSwitch.MY_CALLS: {
        NoticeKind.CALLS_CHANGED: "Your {month} calls changed",
        NoticeKind.COVER_CHANGED: "Cover changed for one of your {month} calls",
        NoticeKind.SETTINGS_CHANGED: "The {month} call hours changed",
    },
    NoticeSwitch.MONTH_COMPLETED: {
        NoticeKind.MONTH_COMPLETED: "{month} schedule is final",
        NoticeKind.MONTHS_COMPLETED: "Several months are final, including {month}",
    },
    NoticeSwitch.MONTH_UNLOCKED: {
        NoticeKind.MONTH_UNLOCKED: "{month} schedule is unlocked and may change",
    },
    NoticeSwitch.COVER_NEEDED: {
        NoticeKind.COVER_NEEDED: "The {month} schedule has calls that need cover",
        NoticeKind.SLOT_OPEN: "A call in the next 7 days is open",
        NoticeKind.ERASURE_PENDING: "A member is leaving, and their {month} calls will need cover",
    },
    NoticeSwitch.SWAPS: {
        NoticeKind.SWAP_REQUESTED: "You have a new {month} swap request",
        NoticeKind.SWAP_AWAITING_APPROVAL: "A swap in the {month} schedule needs approval",
        NoticeKind.SWAP_APPLIED: "A swap changed the {month} schedule",
        NoticeKind.SWAP_CLOSED: "A swap request for the {month} schedule was closed",
        NoticeKind.SWAP_REOPENED: "A swap offer for the {month} schedule is open again",
    },
    NoticeSwitch.TIME_OFF: {
        NoticeKind.TIME_OFF_REQUESTED: "A new {month} Time Out request needs a decision",
        NoticeKind.TIME_OFF_APPROVED: "Your {month} Time Out request was approved",
        NoticeKind.TIME_OFF_DECLINED: "Your {month} Time Out request was declined",
        NoticeKind.TIME_OFF_CHANGED: "A scheduler changed your {month} Time Out",
        NoticeKind.REQUESTS_ASKED: "Send your requests for the {month} schedule",
        NoticeKind.REQUESTS_REMINDER: "Your requests for the {month} schedule are due soon",
    },
    NoticeSwitch.MEMBERSHIP: {
        NoticeKind.OWNERSHIP_RECEIVED: "You are now the Owner of this group",
        NoticeKind.ROLE_CHANGED: "Your role in this group changed",
        NoticeKind.MEMBER_MERGED: "Another entry and its calls were merged into yours",
        NoticeKind.MEMBER_REMOVED: "You were removed from this group",
        NoticeKind.GROUP_DELETED: "This group and its schedule were deleted",
        NoticeKind.DELETED_GROUP_RECEIVED: "You now own this deleted group and can restore it",
        NoticeKind.GROUP_RESTORED: "This group and its schedule were restored",
    },
    NoticeSwitch.MESSAGES: {NoticeKind.MESSAGE_CREATED: "New message"},
}
PUSH_ONLY_KINDS = (NoticeKind.MESSAGE_CREATED, NoticeKind.TIME_OFF_REQUESTED)


class NoticeDefinition(NamedTuple):
    switch: NoticeSwitch
    body_template: str
    is_emailed: bool


NOTICE_DEFINITIONS = {
    kind: NoticeDefinition(switch, body_template, is_emailed=kind not in PUSH_ONLY_KINDS)
    for switch, body_templates in BODY_TEMPLATES_BY_SWITCH.items()
    for kind, body_template in body_templates.items()
}


def build_push_message(notice: Notice, group_name: str) -> PushMessage:
    month_name = f"{get_month_range(notice.month).start:%B}" if notice.month else ""
    words = NOTICE_DEFINITIONS[notice.kind].body_template.format(month=month_name).split()
    return PushMessage(
        id=notice.id,
        title=group_name,
        body=" ".join(words),
        kind=notice.kind,
        group_id=notice.group_id,
        month=notice.month,
        collapse_key=f"{notice.group_id}:{notice.kind}:{notice.month or ''}",
    )
