from datetime import date, datetime
from enum import StrEnum
from typing import Self

from pydantic import model_validator

from evencall.core.schedule.conflict_schema import ConflictResponse
from evencall.domain.schemas import ApiModel, CalendarDate, Id
from evencall.domain.swaps import Call
from evencall.features.swaps.policy import SwapAction, SwapApprover
from evencall.models.swap import SwapKind, SwapStatus

# The longest weekend block: Friday to Sunday.
MAX_CALL_DAY_COUNT = 3


class SwapCallInput(ApiModel):
    position_id: Id
    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def validate_day_count(self) -> Self:
        if not 1 <= len(self.build_call().dates) <= MAX_CALL_DAY_COUNT:
            raise ValueError(f"expected 1 to {MAX_CALL_DAY_COUNT} days from startDate to endDate")
        return self

    def build_call(self) -> Call:
        return Call(self.position_id, self.start_date, self.end_date)


class SwapInput(ApiModel):
    """An offer has only `call`. A give adds the recipient, and a trade the recipient's call too."""

    call: SwapCallInput
    recipient_member_id: Id | None = None
    return_call: SwapCallInput | None = None

    @model_validator(mode="after")
    def validate_trade_recipient(self) -> Self:
        if self.return_call and not self.recipient_member_id:
            raise ValueError("returnCall requires recipientMemberId")
        return self

    @property
    def kind(self) -> SwapKind:
        if self.return_call:
            return SwapKind.TRADE
        return SwapKind.GIVE if self.recipient_member_id else SwapKind.OFFER


class SwapOptionsQuery(ApiModel):
    position_id: Id
    date: CalendarDate


class TradeOptionsQuery(SwapCallInput):
    member_id: Id


class SwapCallResponse(ApiModel):
    position_id: str
    start_date: date
    end_date: date
    holiday_labels: list[str]


class SwapConflictResponse(ApiModel):
    member_id: str
    conflict: ConflictResponse


class SwapResponse(ApiModel):
    id: str
    kind: SwapKind
    status: SwapStatus
    requester_member_id: str
    recipient_member_id: str | None
    call: SwapCallResponse
    return_call: SwapCallResponse | None
    created_at: datetime
    # Whose approval is needed besides the consent of the parties. Null for a closed request.
    approver: SwapApprover | None
    # The conflicts after the swap; for an offer, after the caller accepts it.
    conflicts: list[SwapConflictResponse]
    actions: list[SwapAction]


class SwapCountResponse(ApiModel):
    group_id: str
    group_name: str
    # The requests that the caller can accept or approve.
    action_count: int


class ColleagueStatus(StrEnum):
    AVAILABLE = "available"
    ON_CALL = "on_call"
    OUT = "out"


class SwapColleagueResponse(ApiModel):
    member_id: str
    status: ColleagueStatus
    receives_offer: bool
    conflicts: list[ConflictResponse]


class SwapChoiceResponse(ApiModel):
    call: SwapCallResponse
    # The eligible colleagues who have an account, fewest conflicts first.
    colleagues: list[SwapColleagueResponse]


class SwapOptionsResponse(ApiModel):
    has_started: bool
    open_swaps: list[SwapResponse]
    # The weekend block, if any, then the day. Empty if no further request can be made.
    choices: list[SwapChoiceResponse]


class TradeOptionResponse(ApiModel):
    return_call: SwapCallResponse
    conflicts: list[SwapConflictResponse]
