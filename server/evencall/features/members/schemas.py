from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from evencall.core.roster.actions import MemberAction
from evencall.core.roster.creation import MAX_MEMBER_COUNT, MEMBER_COLORS
from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.domain.permissions import AssignableRole
from evencall.domain.schemas import ApiModel, CalendarDate, DisplayName, Id, Percent

MAX_CALL_SHARE_COUNT = 100


class NewMemberInput(ApiModel):
    display_name: DisplayName
    is_covering: bool = False
    call_share_percent: Percent = FULL_SHARE_PERCENT
    call_start_date: CalendarDate | None = None


class AddMembersInput(ApiModel):
    members: list[NewMemberInput] = Field(min_length=1, max_length=MAX_MEMBER_COUNT)


class AddedMembersResponse(ApiModel):
    member_ids: list[str]


class MemberActionsResponse(ApiModel):
    id: str
    actions: list[MemberAction]


def validate_color(color: str) -> str:
    if color not in MEMBER_COLORS:
        raise ValueError(f"expected one of {', '.join(MEMBER_COLORS)}")
    return color


class MemberProfileInput(ApiModel):
    display_name: DisplayName
    color: Annotated[str, AfterValidator(validate_color)]
    is_covering: bool


class MemberRoleInput(ApiModel):
    role: AssignableRole


class CallShareInput(ApiModel):
    start_date: CalendarDate | None
    percent: Percent


def validate_unique_start_dates(call_shares: list[CallShareInput]) -> list[CallShareInput]:
    if len({share.start_date for share in call_shares}) < len(call_shares):
        raise ValueError("expected a different startDate for each call share")
    return call_shares


class CallSharesInput(ApiModel):
    call_shares: Annotated[
        list[CallShareInput],
        Field(min_length=1, max_length=MAX_CALL_SHARE_COUNT),
        AfterValidator(validate_unique_start_dates),
    ]


class RemovalImpactResponse(ApiModel):
    # The member's future days in draft months, which become open.
    opened_dates: list[date]
    # The shift in progress and the future days in complete months, which are flagged.
    cover_dates: list[date]
    is_on_call_now: bool
    has_call_in_complete_month: bool


class OwnershipTransferInput(ApiModel):
    member_id: Id


class OwnershipTransferResponse(ApiModel):
    id: str
    member_id: str
    expires_at: datetime
