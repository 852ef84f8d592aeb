"""The request and response of POST /solve, which both solvers accept and return."""

from collections import Counter
from collections.abc import Hashable, Iterable
from datetime import date
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from evencall.domain.autofill.call_rules import (
    MAX_CONSECUTIVE_LIMIT,
    MIN_DAYS_BETWEEN_CALLS_LIMIT,
    CallRules,
    WeekendBlock,
)
from evencall.domain.dates import DateRange
from evencall.domain.schemas import ApiModel, CalendarDate
from evencall.domain.slots import Assignments, Slot

MAX_DAY_COUNT = 31
MAX_MEMBER_COUNT = 400
MAX_POSITION_COUNT = 8
MAX_LIST_LENGTH = 100
MAX_CALL_COUNT = 10_000

OpaqueId = Annotated[str, StringConstraints(min_length=1, max_length=100)]
DateList = Annotated[list[date], Field(max_length=MAX_LIST_LENGTH)]
CallCount = Annotated[int, Field(ge=0, le=MAX_CALL_COUNT)]
Target = Annotated[float, Field(ge=-1000, le=1000, allow_inf_nan=False)]
WeekdayRanks = Annotated[list[Annotated[int, Field(ge=1, le=7)]], Field(min_length=7, max_length=7)]


def _require_unique(field_name: str, values: Iterable[Hashable]) -> None:
    for value, value_count in Counter(values).items():
        if value_count > 1:
            raise ValueError(f"{field_name}={value} occurs {value_count} times; expected once")


class SolveHoliday(ApiModel):
    key: OpaqueId
    date: date


class SolveMember(ApiModel):
    id: OpaqueId
    # The ranks of Monday to Sunday; 1 is the most preferred.
    weekday_rank: WeekdayRanks | None = None
    # Dates after end_date decide who can finish a weekend block that crosses it.
    unavailable_dates: DateList = Field(default_factory=list)
    # Calls in other groups. They count toward runs and rest, and the member is unavailable.
    external_call_dates: DateList = Field(default_factory=list)
    # Empty unless the group avoids call on the eve of time off.
    time_off_eve_dates: DateList = Field(default_factory=list)


class Candidate(ApiModel):
    """A member who is eligible for a position, with their targets and history in it."""

    member_id: OpaqueId
    month_target: Target
    weekend_target: Target
    friday_target: Target
    year_target: Target
    # The holidays of all years that the member holds outside the range.
    holiday_count: CallCount = 0
    holiday_last_year: dict[OpaqueId, Annotated[int, Field(ge=1, le=9999)]] = Field(
        default_factory=dict, max_length=MAX_LIST_LENGTH
    )
    # The yearly cap minus the year's holiday dates held outside the range. None means no cap.
    holiday_allowance: CallCount | None = None


class FixedAssignment(ApiModel):
    date: date
    # Need not be a candidate, nor be listed in `members`.
    member_id: OpaqueId


class SolvePosition(ApiModel):
    id: OpaqueId
    candidates: list[Candidate] = Field(max_length=MAX_MEMBER_COUNT)
    fixed_assignments: list[FixedAssignment] = Field(
        default_factory=list, max_length=MAX_LIST_LENGTH
    )
    # Dates that get no new assignment. They are not counted as unfilled and split no block.
    skipped_dates: DateList = Field(default_factory=list)

    @model_validator(mode="after")
    def check_uniqueness(self) -> Self:
        _require_unique("candidates.memberId", (row.member_id for row in self.candidates))
        _require_unique("fixedAssignments.date", (row.date for row in self.fixed_assignments))
        return self

    def collect_closed_dates(self) -> set[date]:
        """Return the dates that are fixed or skipped."""
        return {row.date for row in self.fixed_assignments}.union(self.skipped_dates)


class SolveRequest(ApiModel):
    start_date: CalendarDate
    end_date: CalendarDate
    max_consecutive: int = Field(ge=1, le=MAX_CONSECUTIVE_LIMIT)
    weekend_block: WeekendBlock = WeekendBlock.OFF
    min_days_between_calls: int = Field(default=0, ge=0, le=MIN_DAYS_BETWEEN_CALLS_LIMIT)
    holidays: list[SolveHoliday] = Field(default_factory=list, max_length=MAX_LIST_LENGTH)
    members: list[SolveMember] = Field(max_length=MAX_MEMBER_COUNT)
    positions: list[SolvePosition] = Field(max_length=MAX_POSITION_COUNT)

    @model_validator(mode="after")
    def check_date_range(self) -> Self:
        if not 1 <= len(self.dates) <= MAX_DAY_COUNT:
            raise ValueError(
                f"startDate={self.start_date} to endDate={self.end_date} has "
                f"{len(self.dates)} days; expected 1 to {MAX_DAY_COUNT}"
            )
        return self

    @model_validator(mode="after")
    def check_ids(self) -> Self:
        _require_unique("members.id", (member.id for member in self.members))
        _require_unique("positions.id", (position.id for position in self.positions))
        candidate_ids = {row.member_id for item in self.positions for row in item.candidates}
        if unknown_ids := candidate_ids - {member.id for member in self.members}:
            raise ValueError(f"candidates.memberId={min(unknown_ids)} is not in members")
        return self

    @property
    def dates(self) -> DateRange:
        return DateRange(self.start_date, self.end_date)

    @property
    def rules(self) -> CallRules:
        return CallRules(self.max_consecutive, self.weekend_block, self.min_days_between_calls)

    def list_slots(self) -> list[Slot]:
        return [Slot(position.id, day) for position in self.positions for day in self.dates]

    def collect_fixed_assignments(self) -> Assignments:
        """Return the fixed assignments, those outside the range included."""
        return {
            Slot(position.id, row.date): row.member_id
            for position in self.positions
            for row in position.fixed_assignments
        }


class ProposedAssignment(ApiModel):
    position_id: OpaqueId
    date: date
    member_id: OpaqueId | None


class SolveResponse(ApiModel):
    # One row for each position and date of the range, fixed and skipped ones included.
    assignments: list[ProposedAssignment] = Field(max_length=MAX_POSITION_COUNT * MAX_DAY_COUNT)
    is_optimal: bool


def build_response(
    request: SolveRequest, new_assignments: Assignments, *, is_optimal: bool
) -> SolveResponse:
    assignments = new_assignments | request.collect_fixed_assignments()
    rows = [
        ProposedAssignment(
            position_id=slot.position_id, date=slot.date, member_id=assignments.get(slot)
        )
        for slot in request.list_slots()
    ]
    return SolveResponse(assignments=rows, is_optimal=is_optimal)


def collect_new_assignments(request: SolveRequest, response: SolveResponse) -> Assignments:
    """Return the assignments of `response` that are not fixed in `request`."""
    fixed_assignments = request.collect_fixed_assignments()
    return {
        slot: row.member_id
        for row in response.assignments
        if row.member_id and (slot := Slot(row.position_id, row.date)) not in fixed_assignments
    }
