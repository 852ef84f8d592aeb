"""The text of each notice: the group's name, at most a month, and fixed words."""

from typing import NamedTuple

from evencall.domain.dates import get_month_range
from evencall.domain.notices import NoticeKind
from evencall.infrastructure.adapters.push_service import PushMessage
from evencall.models.notice import Notice
from evencall.models.notice_switch import NoticeSwitch


class NoticeDefinition(NamedTuple):
    switch: NoticeSwitch
    # `{month}` is the month's name, or empty for a notice without a month.
    body_template: str
    is_emailed: bool = True


NOTICE_DEFINITIONS = {
    NoticeKind.MONTH_COMPLETED: NoticeDefinition(
        NoticeSwitch.MONTH_COMPLETED, "{month} schedule is final"
    ),
    NoticeKind.MONTH_UNLOCKED: NoticeDefinition(
        NoticeSwitch.MONTH_UNLOCKED, "{month} schedule is unlocked and may change"
    ),
    NoticeKind.COVER_NEEDED: NoticeDefinition(
        NoticeSwitch.COVER_NEEDED, "The {month} schedule has calls that need cover"
    ),
    NoticeKind.MESSAGE_CREATED: NoticeDefinition(
        NoticeSwitch.MESSAGES, "New message", is_emailed=False
    ),
    NoticeKind.TIME_OFF_REQUESTED: NoticeDefinition(
        NoticeSwitch.TIME_OFF, "A new {month} Time Out request needs a decision", is_emailed=False
    ),
    NoticeKind.TIME_OFF_APPROVED: NoticeDefinition(
        NoticeSwitch.TIME_OFF, "Your {month} Time Out request was approved", is_emailed=False
    ),
    NoticeKind.TIME_OFF_DECLINED: NoticeDefinition(
        NoticeSwitch.TIME_OFF, "Your {month} Time Out request was declined", is_emailed=False
    ),
    NoticeKind.SWAP_REQUESTED: NoticeDefinition(
        NoticeSwitch.SWAPS, "You have a new {month} swap request"
    ),
    NoticeKind.SWAP_AWAITING_APPROVAL: NoticeDefinition(
        NoticeSwitch.SWAPS, "A swap in the {month} schedule needs approval"
    ),
    NoticeKind.SWAP_APPLIED: NoticeDefinition(
        NoticeSwitch.SWAPS, "A swap changed the {month} schedule"
    ),
    NoticeKind.SWAP_CLOSED: NoticeDefinition(
        NoticeSwitch.SWAPS, "A swap request for the {month} schedule was closed"
    ),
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
