import datetime as dt
from typing import Annotated

from pydantic import ConfigDict, Field

from evencall.core.schedule.conflict_schema import AssignedConflictResponse
from evencall.core.schedule.selection import SlotSelection
from evencall.core.schedule.shift_schema import SegmentResponse, ShiftResponse
from evencall.domain.schemas import ApiModel, Id, Month
from evencall.models.schedule import MonthStatus

# A day's positions, including as many retired ones that have not yet ended.
MAX_ASSIGNMENT_INPUT_COUNT = 24
MAX_COMPLETED_MONTH_COUNT = 12


class DayAssignmentResponse(ApiModel):
    position_id: str
    # The holder; null if there is none. `segments` says who is on call at each moment.
    member_id: str | None
    shift: ShiftResponse
    segments: list[SegmentResponse]
    # The slots of one position that have the same value are one block.
    block_start_date: dt.date | None
    conflicts: list[AssignedConflictResponse]


class DayResponse(ApiModel):
    date: dt.date
    # The group's day, from its hand-off to the next.
    shift: ShiftResponse
    holiday_labels: list[str]
    out_member_ids: list[str]
    # One for each slot that exists on the date, in the positions' display order.
    assignments: list[DayAssignmentResponse]


class MonthResponse(ApiModel):
    month: str
    status: MonthStatus
    days: list[DayResponse]


class AssignmentInput(SlotSelection):
    # A misnamed includesBlock must not save one day in place of the block.
    model_config = ConfigDict(extra="forbid")

    # Null leaves the selection open.
    member_id: Id | None


class AssignmentListInput(ApiModel):
    assignments: Annotated[
        list[AssignmentInput], Field(min_length=1, max_length=MAX_ASSIGNMENT_INPUT_COUNT)
    ]


class CommitmentResponse(ApiModel):
    position_id: str
    date: dt.date
    # The holder.
    member_id: str | None
    # The parties to the agreed swap that another holder would cancel.
    swap_member_ids: list[str]
    # The members whose cover stays when the holder changes.
    cover_member_ids: list[str]


class CompletionInput(ApiModel):
    months: Annotated[list[Month], Field(min_length=1, max_length=MAX_COMPLETED_MONTH_COUNT)]


class CompletionResponse(ApiModel):
    # Without the months that were complete already.
    completed_months: list[str]
    # The members whom the notice cannot reach, because they have no account.
    unreached_member_ids: list[str]


class OpenCallResponse(ApiModel):
    date: dt.date
    month_status: MonthStatus
    assignment: DayAssignmentResponse


class OpenDaysResponse(ApiModel):
    day_count: int
    call_count: int
    # The earliest open calls, by date and position.
    first_calls: list[OpenCallResponse]
    # A draft month without any call that the group reaches within 7 days. Its days are not counted.
    unfilled_month: str | None
