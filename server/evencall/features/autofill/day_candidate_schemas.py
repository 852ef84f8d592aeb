"""The candidates that the Day Sheet lists."""

import datetime as dt

from evencall.core.schedule.conflict_schema import ConflictResponse
from evencall.domain.schemas import ApiModel
from evencall.models.history import ChangeKind


class CandidateHolidayResponse(ApiModel):
    label: str
    # The latest earlier year in which the member had this holiday.
    last_year: int | None


class DayCandidateResponse(ApiModel):
    member_id: str
    # The tallies of the position in the date's year.
    call_count: float
    weekend_count: float
    month_call_count: int
    holidays: list[CandidateHolidayResponse]
    conflicts: list[ConflictResponse]


class LatestChangeResponse(ApiModel):
    kind: ChangeKind
    actor_member_id: str | None
    created_at: dt.datetime


class DayCandidatesResponse(ApiModel):
    # The dates that a save with includesBlock writes.
    block_dates: list[dt.date]
    latest_change: LatestChangeResponse | None
    # Those without a conflict come first, each part with the best fit first.
    candidates: list[DayCandidateResponse]
