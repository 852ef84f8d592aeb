import datetime as dt

from evencall.models.history import ChangeKind
from evencall.models.schedule import MonthStatus
from evencall.schedules.conflict_schema import ConflictResponse
from evencall.schedules.shift_schema import ShiftResponse
from evencall.schemas import ApiModel, CalendarDate, Id


class DayAssignmentResponse(ApiModel):
    position_id: str
    # Null for an open slot.
    member_id: str | None
    conflicts: list[ConflictResponse]


class DayResponse(ApiModel):
    date: dt.date
    shift: ShiftResponse
    holiday_labels: list[str]
    out_member_ids: list[str]
    # One for each position that is active or assigned on the date, in display order.
    assignments: list[DayAssignmentResponse]


class MonthResponse(ApiModel):
    month: str
    status: MonthStatus
    days: list[DayResponse]


class SlotSelection(ApiModel):
    position_id: Id
    date: CalendarDate
    # Extends the selection to the editable days of the date's weekend block, if it has one.
    includes_weekend_block: bool = False


class AssignmentInput(SlotSelection):
    # Null leaves the selection open.
    member_id: Id | None


class CandidateHolidayResponse(ApiModel):
    label: str
    # The latest earlier year in which the member had this holiday.
    last_year: int | None


class DayCandidateResponse(ApiModel):
    member_id: str
    # The tallies of the position in the date's year.
    call_count: int
    weekend_count: int
    month_call_count: int
    holidays: list[CandidateHolidayResponse]
    conflicts: list[ConflictResponse]


class LatestChangeResponse(ApiModel):
    kind: ChangeKind
    actor_member_id: str | None
    created_at: dt.datetime


class DayCandidatesResponse(ApiModel):
    # The dates that a save with includesWeekendBlock writes.
    block_dates: list[dt.date]
    latest_change: LatestChangeResponse | None
    # Those without a conflict come first, each part with the best fit first.
    candidates: list[DayCandidateResponse]


class MyCallResponse(ApiModel):
    group_id: str
    group_name: str
    site: str
    time_zone: str
    is_covering: bool
    position_id: str
    # Null in a group that has one position.
    position_name: str | None
    date: dt.date
    shift: ShiftResponse
    holiday_labels: list[str]
    is_draft: bool
    has_overlap: bool
    has_swap_request: bool


class MyScheduleResponse(ApiModel):
    # The shift in progress and later ones, in order of their start.
    calls: list[MyCallResponse]
