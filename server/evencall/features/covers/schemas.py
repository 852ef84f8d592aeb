from enum import StrEnum

from evencall.core.schedule.cover_hours import CoverHoursInput, HoursResponse
from evencall.core.schedule.shift_schema import SegmentResponse, ShiftResponse
from evencall.core.swaps.colleagues import ColleagueResponse
from evencall.domain.schemas import ApiModel, CalendarDate, Id
from evencall.domain.slots import Slot


class CoverSelection(CoverHoursInput):
    position_id: Id
    date: CalendarDate

    @property
    def slot(self) -> Slot:
        return Slot(self.position_id, self.date)


class CoverInput(CoverSelection):
    member_id: Id


class CoveredCallResponse(ApiModel):
    # The holder; null if there is none.
    member_id: str | None
    shift: ShiftResponse
    segments: list[SegmentResponse]


class CoverAction(StrEnum):
    # Keeps the hours worked so far.
    END = "end"
    REMOVE = "remove"


class CoverActionsResponse(ApiModel):
    cover_id: int
    actions: list[CoverAction]


class CoverChoiceResponse(ApiModel):
    # The selected hours that would move, in order. Empty if none would.
    hours: list[HoursResponse]
    # The eligible colleagues, fewest conflicts first.
    colleagues: list[ColleagueResponse]


class CoverOptionsResponse(CoveredCallResponse):
    covers: list[CoverActionsResponse]
    # Whether a complete month keeps everyone from changing the staffed hours directly.
    is_locked: bool
    # Whether acceptance applies a request without approval, because the shift is near or running.
    is_urgent: bool
    # Null if the caller cannot assign cover.
    assignment: CoverChoiceResponse | None
    # Null if the caller has no hours left in the shift.
    request: CoverChoiceResponse | None
