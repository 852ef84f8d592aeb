"""A proposal as the preview shows it and as Apply writes it. The app words the explanations."""

import datetime as dt
from enum import StrEnum

from evencall.domain.autofill.relaxations import RelaxationKind
from evencall.domain.conflicts import ConflictKind
from evencall.domain.schemas import ApiModel
from evencall.domain.slots import AssignmentUpdates, Slot


class DayOrigin(StrEnum):
    # Apply writes the day, as open if it has no member.
    PROPOSED = "proposed"
    # The stored assignment stays.
    KEPT = "kept"
    # An open day that is not filled: it is past, or its month is complete.
    SKIPPED = "skipped"


class ProposalDay(ApiModel):
    date: dt.date
    member_id: str | None
    origin: DayOrigin
    # For a proposed day without a member, what prevents the candidates from taking it.
    # For a kept shift that has not begun, why its member is unavailable.
    conflict_kinds: list[ConflictKind]


class SpreadKind(StrEnum):
    # The counts differ by at most 1.
    EVEN = "even"
    # They differ by more, but each is its member's fair share, rounded up or down.
    BY_SHARE = "by_share"
    UNEVEN = "uneven"


class CallSpread(ApiModel):
    """The month's call counts among the members who can take at least one day."""

    kind: SpreadKind
    min_call_count: int
    max_call_count: int


class HolidayReason(StrEnum):
    KEPT = "kept"
    # No candidate's last year for this holiday is older.
    OLDEST = "oldest"
    # The other reasons say why the candidates with an older last year were not chosen.
    OTHERS_UNAVAILABLE = "others_unavailable"
    OTHERS_AT_CAP = "others_at_cap"
    OTHER_RULES = "other_rules"


class HolidayExplanation(ApiModel):
    label: str
    date: dt.date
    member_id: str
    reason: HolidayReason
    # Null if the member has never had this holiday.
    last_year: int | None


class RelaxationResponse(ApiModel):
    """The API form of `domain.autofill.relaxations.Relaxation`."""

    kind: RelaxationKind
    member_id: str
    dates: list[dt.date]


class PositionProposal(ApiModel):
    position_id: str
    # The dates on which the position is active.
    days: list[ProposalDay]
    # Null if nobody can take a day, or if the month is complete.
    spread: CallSpread | None
    holidays: list[HolidayExplanation]
    # The proposed weekdays whose member ranks the weekdays, and those ranked first or second.
    ranked_day_count: int
    preferred_day_count: int
    relaxations: list[RelaxationResponse]


class ExclusionReason(StrEnum):
    NO_CALL_SHARE = "no_call_share"
    NO_POSITION = "no_position"
    UNAVAILABLE = "unavailable"


class ExcludedMember(ApiModel):
    """A member who is outside the rotation for the whole month."""

    member_id: str
    reason: ExclusionReason


class PendingTimeOff(ApiModel):
    member_id: str
    start_date: dt.date
    end_date: dt.date


class PendingWeekday(ApiModel):
    member_id: str
    # Monday is 0.
    weekday: int


class ProposalHoliday(ApiModel):
    label: str
    date: dt.date


class MonthProposal(ApiModel):
    month: str
    is_complete: bool
    holidays: list[ProposalHoliday]
    positions: list[PositionProposal]
    # The dates whose shift has ended and that have an open position before the proposal.
    past_open_dates: list[dt.date]
    excluded_members: list[ExcludedMember]
    pending_time_off: list[PendingTimeOff]
    pending_weekdays: list[PendingWeekday]


class CallCounts(ApiModel):
    call_count: float
    weekend_count: float
    holiday_count: int


class ProposalTally(ApiModel):
    year: int
    position_id: str
    member_id: str
    # The year's stored calls, without those that the proposal replaces.
    kept: CallCounts
    # The proposal's calls in all its months of `year`.
    proposed: CallCounts


class AutofillProposal(ApiModel):
    months: list[MonthProposal]
    tallies: list[ProposalTally]

    def collect_updates(self) -> AssignmentUpdates:
        return {
            Slot(position.position_id, day.date): day.member_id
            for month in self.months
            for position in month.positions
            for day in position.days
            if day.origin is DayOrigin.PROPOSED
        }
