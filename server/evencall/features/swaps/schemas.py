from datetime import date, datetime
from typing import Self

from pydantic import model_validator

from evencall.core.schedule.conflict_schema import ConflictResponse
from evencall.core.schedule.cover_hours import CoverHoursInput, HoursResponse
from evencall.core.schedule.shift_schema import SegmentResponse
from evencall.core.swaps.colleagues import ColleagueResponse
from evencall.core.swaps.policy import SwapAction, SwapApprover
from evencall.domain.dates import DateRange
from evencall.domain.patterns import DAYS_PER_WEEK, MAX_BLOCK_WEEK_COUNT
from evencall.domain.schemas import ApiModel, CalendarDate, Id
from evencall.models.swap import SwapKind, SwapStatus

# The longest block, with a holiday on either side.
MAX_CALL_DAY_COUNT = MAX_BLOCK_WEEK_COUNT * DAYS_PER_WEEK + 2


class SwapCallInput(ApiModel):
    """One date, or the first and last of the holder's remaining dates in a block."""

    position_id: Id
    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def validate_day_count(self) -> Self:
        if not 1 <= len(self.dates) <= MAX_CALL_DAY_COUNT:
            raise ValueError(f"expected 1 to {MAX_CALL_DAY_COUNT} days from startDate to endDate")
        return self

    @property
    def dates(self) -> DateRange:
        return DateRange(self.start_date, self.end_date)


class SwapInput(ApiModel):
    """An offer has only `call`. A give adds the recipient, and a trade the recipient's call too."""

    call: SwapCallInput
    recipient_member_id: Id | None = None
    return_call: SwapCallInput | None = None
    # Asks for cover of these hours of a one-day `call`, instead of a new holder.
    cover: CoverHoursInput | None = None

    @model_validator(mode="after")
    def validate_cover(self) -> Self:
        if self.cover and (self.return_call or len(self.call.dates) > 1):
            raise ValueError("cover requires a call of one date and no returnCall")
        return self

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


class SwapDecisionQuery(ApiModel):
    # The recipient whom the caller saw. An offer that reopened can have another by now.
    recipient_member_id: Id | None = None


class SwapOptionsQuery(ApiModel):
    position_id: Id
    date: CalendarDate


class TradeOptionsQuery(SwapCallInput):
    member_id: Id


class SwapCallResponse(ApiModel):
    position_id: str
    start_date: date
    end_date: date
    dates: list[date]
    holiday_labels: list[str]
    # The covered hours, which stay with their members if the call is reassigned.
    covers: list[SegmentResponse]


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
    is_cover: bool
    # The requested hours of a cover. Null if the position no longer has that slot.
    cover_hours: HoursResponse | None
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


class SwapChoiceResponse(ApiModel):
    call: SwapCallResponse
    # The eligible colleagues who have an account, fewest conflicts first.
    colleagues: list[ColleagueResponse]


class SwapOptionsResponse(ApiModel):
    has_started: bool
    open_swaps: list[SwapResponse]
    # The rest of the block, if any, then the day. Empty if no further request can be made.
    choices: list[SwapChoiceResponse]


class TradeOptionResponse(ApiModel):
    return_call: SwapCallResponse
    conflicts: list[SwapConflictResponse]
