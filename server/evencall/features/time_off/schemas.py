from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from evencall.domain.availability import TimeOffType
from evencall.domain.dates import DateRange
from evencall.domain.pattern_schemas import WeekdayList
from evencall.domain.schemas import MULTILINE_PATTERN, ApiModel, CalendarDate, Id, constrain_text
from evencall.models.time_off import ApprovalStatus

MAX_NOTE_LENGTH = 200
MAX_DAY_COUNT = 366


class TimeOffInput(ApiModel):
    start_date: CalendarDate
    end_date: CalendarDate
    type: TimeOffType
    note: Annotated[str, constrain_text(0, MAX_NOTE_LENGTH, MULTILINE_PATTERN)] = ""
    # An empty list selects every position, weekday or week of the month.
    position_ids: list[Id] = Field(default=[], max_length=60)
    days: WeekdayList = Field(default=[])
    weeks_of_month: list[Annotated[int, Field(ge=1, le=5)]] = Field(default=[], max_length=5)

    @model_validator(mode="after")
    def validate_day_count(self) -> Self:
        if not 1 <= len(DateRange(self.start_date, self.end_date)) <= MAX_DAY_COUNT:
            raise ValueError(f"expected 1 to {MAX_DAY_COUNT} days from startDate to endDate")
        return self


class CreateTimeOffInput(TimeOffInput):
    # Defaults to the caller.
    member_id: Id | None = None


class ApprovalDecisionInput(ApiModel):
    status: Literal[ApprovalStatus.APPROVED, ApprovalStatus.DECLINED]


class TimeOffDecisionInput(ApprovalDecisionInput):
    # The dates that the editor saw. The decision is refused if the entry has other dates by now.
    start_date: CalendarDate
    end_date: CalendarDate


class ApprovalSubjectResponse(ApiModel):
    id: str
    member_id: str
    status: ApprovalStatus
    # The covered dates on which the member is on call. Empty if status is declined.
    assigned_dates: list[date]
    can_decide: bool


class TimeOffResponse(ApprovalSubjectResponse):
    start_date: date
    end_date: date
    type: TimeOffType
    # Null unless the caller is the entry's member or an editor.
    note: str | None
    can_edit: bool


class WeekdayExclusionResponse(ApprovalSubjectResponse):
    # Monday is 0.
    weekday: int


class TimeOffListResponse(ApiModel):
    entries: list[TimeOffResponse]
    # Those that the caller may edit. Empty in the list of a year.
    weekday_exclusions: list[WeekdayExclusionResponse]


class PendingRequestCountResponse(ApiModel):
    request_count: int
