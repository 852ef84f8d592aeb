from datetime import date
from typing import Annotated, Literal, Self, TypeVar

from pydantic import AfterValidator, Field, model_validator

from evencall.core.stale_forms import FormInput
from evencall.domain.availability import ABSENCE_TYPES, TimeOffType
from evencall.domain.dates import DateRange
from evencall.domain.pattern_schemas import WeekdayList
from evencall.domain.patterns import WEEKDAYS, DayType
from evencall.domain.schemas import MULTILINE_PATTERN, ApiModel, CalendarDate, Id, constrain_text
from evencall.models.time_off import ApprovalStatus

MAX_NOTE_LENGTH = 200
MAX_DAY_COUNT = 366
MAX_ID_COUNT = 60
PAGE_SIZE = 100

Value = TypeVar("Value", int, str)


def sort_distinct(values: list[Value]) -> list[Value]:
    return sorted(set(values))


def sort_weekdays(days: list[DayType]) -> list[DayType]:
    return sorted(days, key=WEEKDAYS.index)


IdList = Annotated[list[Id], Field(max_length=MAX_ID_COUNT), AfterValidator(sort_distinct)]
WeekList = Annotated[
    list[Annotated[int, Field(ge=1, le=5)]], Field(max_length=5), AfterValidator(sort_distinct)
]
Decision = Literal[ApprovalStatus.APPROVED, ApprovalStatus.DECLINED]


class PeriodInput(ApiModel):
    start_date: CalendarDate
    # Null for an entry that repeats without an end.
    end_date: CalendarDate | None = None
    # An empty list selects every position, weekday or week of the month.
    position_ids: IdList = Field(default=[])
    days: Annotated[WeekdayList, AfterValidator(sort_weekdays)] = Field(default=[])
    weeks_of_month: WeekList = Field(default=[])


class TimeOffFields(PeriodInput):
    type: TimeOffType
    note: Annotated[str, constrain_text(0, MAX_NOTE_LENGTH, MULTILINE_PATTERN)] = ""
    group_ids: IdList | None = Field(
        default=None,
        description="For the caller's own entry, the groups that have a copy; the path's group "
        "always has one. By default a new absence goes to all of the caller's groups, another "
        "type to this group only, and an edited entry keeps its groups.",
    )

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        is_repeating = bool(self.days or self.weeks_of_month)
        if self.type in ABSENCE_TYPES and (is_repeating or self.position_ids):
            raise ValueError(f"type={self.type} takes no positionIds, days or weeksOfMonth")
        if self.end_date and self.end_date < self.start_date:
            raise ValueError("endDate is before startDate")
        day_count = len(DateRange(self.start_date, self.end_date or date.max))
        if day_count > MAX_DAY_COUNT and not is_repeating:
            raise ValueError(f"expected 1 to {MAX_DAY_COUNT} days from startDate to endDate")
        return self


class CreateTimeOffInput(TimeOffFields):
    # Defaults to the caller.
    member_id: Id | None = None


class TimeOffInput(TimeOffFields, FormInput):
    pass


class SeenRequestInput(PeriodInput):
    """What the editor saw. A decision is refused if a field that is sent has another value now."""

    type: TimeOffType | None = None


class TimeOffDecisionInput(SeenRequestInput):
    status: Decision


class DecidedEntryInput(SeenRequestInput):
    id: Id


class TimeOffDecisionsInput(ApiModel):
    status: Decision
    entries: list[DecidedEntryInput] = Field(min_length=1, max_length=PAGE_SIZE)


class TimeOffCopiesInput(ApiModel):
    time_off_ids: list[Id] = Field(min_length=1, max_length=PAGE_SIZE)


class TimeOffResponse(ApiModel):
    id: str
    member_id: str
    status: ApprovalStatus
    start_date: date
    end_date: date | None
    type: TimeOffType
    position_ids: list[str]
    days: list[DayType]
    weeks_of_month: list[int]
    # Null unless the caller is the entry's member or an editor.
    note: str | None
    # Null unless the caller is the entry's member.
    group_ids: list[str] | None
    # The covered dates on which the member is on call. Empty for a wish or a declined entry.
    assigned_dates: list[date]
    # Entered or extended after the deadline of a request round that it falls in.
    is_late: bool
    can_edit: bool
    can_decide: bool


class TimeOffListResponse(ApiModel):
    entries: list[TimeOffResponse]
    # Null on the last page.
    next_offset: int | None


class PendingRequestCountResponse(ApiModel):
    request_count: int


class ShortageResponse(ApiModel):
    dates: list[date]


class CopyableAbsenceResponse(ApiModel):
    id: str
    start_date: date
    end_date: date
    type: TimeOffType


class TimeOffCopiesResponse(ApiModel):
    entry_count: int
