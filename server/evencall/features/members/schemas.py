from datetime import date, datetime
from typing import Annotated, Self

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from evencall.core.roster.actions import MemberAction
from evencall.core.roster.creation import MAX_MEMBER_COUNT, MEMBER_COLORS
from evencall.core.stale_forms import FormInput
from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.domain.permissions import AssignableRole
from evencall.domain.person_names import clean_person_name
from evencall.domain.phone_numbers import PhoneNumber
from evencall.domain.schemas import (
    MAX_DISPLAY_NAME_LENGTH,
    ApiModel,
    CalendarDate,
    Id,
    Percent,
    constrain_text,
)
from evencall.workflows.merge_plans import ClashKind

MAX_CALL_SHARE_COUNT = 100
MAX_NAME_LIST_LENGTH = MAX_MEMBER_COUNT * (MAX_DISPLAY_NAME_LENGTH + 10)


def validate_display_name(display_name: str) -> str:
    if cleaned_name := clean_person_name(display_name):
        return cleaned_name
    raise ValueError("expected at least one visible character")


DisplayName = Annotated[
    str, constrain_text(1, MAX_DISPLAY_NAME_LENGTH), AfterValidator(validate_display_name)
]


class NameListInput(ApiModel):
    text: Annotated[str, StringConstraints(max_length=MAX_NAME_LIST_LENGTH)]


class NameListResponse(ApiModel):
    names: list[str]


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
    erasure_at: datetime | None = Field(
        default=None, description="When the account is erased. Only for editors and managers."
    )


def validate_color(color: str) -> str:
    if color not in MEMBER_COLORS:
        raise ValueError(f"expected one of {', '.join(MEMBER_COLORS)}")
    return color


class MemberProfileInput(FormInput):
    display_name: DisplayName
    color: Annotated[str, AfterValidator(validate_color)]
    is_covering: bool
    phone_number: PhoneNumber | None = Field(default=None, description="Null keeps the number.")


class MemberRoleInput(FormInput):
    role: AssignableRole


class CallShareInput(ApiModel):
    start_date: CalendarDate | None
    percent: Percent


def validate_unique_start_dates(call_shares: list[CallShareInput]) -> list[CallShareInput]:
    if len({share.start_date for share in call_shares}) < len(call_shares):
        raise ValueError("expected a different startDate for each call share")
    return call_shares


class LeaveInput(ApiModel):
    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("expected endDate on or after startDate")
        return self


class CallSharesInput(FormInput):
    call_shares: Annotated[
        list[CallShareInput],
        Field(min_length=1, max_length=MAX_CALL_SHARE_COUNT),
        AfterValidator(validate_unique_start_dates),
    ]
    leaves: list[LeaveInput] = Field(
        default_factory=list,
        max_length=MAX_CALL_SHARE_COUNT,
        description="Periods without call, after each of which `callShares` applies again.",
    )


class RemovalImpactResponse(ApiModel):
    # The dates on which hours of the member become open, in complete months too.
    opened_dates: list[date]
    is_on_call_now: bool
    has_call_in_complete_month: bool


class MergeClashResponse(ApiModel):
    date: date
    kind: ClashKind


class MergePlanResponse(ApiModel):
    display_name: str
    moved_call_count: int
    # The dates of the upcoming calls that the merged entry's removal opened, and that return.
    restored_dates: list[date]
    clashes: list[MergeClashResponse]
    # The two entries have different accounts.
    erases_personal_data: bool
    # Only the merged entry had an account. Its data is erased if another accepts an invite.
    holds_personal_data: bool


class MergeInput(FormInput):
    """`seen` is the plan that the sender read."""


class OwnershipTransferInput(ApiModel):
    member_id: Id


class OwnershipTransferResponse(ApiModel):
    id: str
    member_id: str
    expires_at: datetime
