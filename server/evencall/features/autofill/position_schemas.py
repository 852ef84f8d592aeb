"""One position's month in a proposal."""

import datetime as dt
from enum import StrEnum

from evencall.domain.conflicts import ConflictKind
from evencall.domain.schemas import ApiModel


class DayOrigin(StrEnum):
    # Apply writes the day, as open if it has no member.
    PROPOSED = "proposed"
    # Apply writes the scheduler's choice.
    PINNED = "pinned"
    # The stored assignment stays.
    KEPT = "kept"
    # An open day that is not filled: it is past, or its month is complete.
    SKIPPED = "skipped"

    @property
    def is_written(self) -> bool:
        return self in (DayOrigin.PROPOSED, DayOrigin.PINNED)


class ProposalDay(ApiModel):
    date: dt.date
    member_id: str | None
    origin: DayOrigin
    # For a proposed day without a member, what prevents the candidates from taking it.
    # For a kept shift that has not begun, why its member is unavailable.
    # For a pinned day, every conflict of its member.
    conflict_kinds: list[ConflictKind]
    # The holder before Apply.
    previous_member_id: str | None
    # Equal for the days of one block. Null outside a block.
    block_start_date: dt.date | None
    is_pinnable: bool
    # After Apply, the slot has a holder or a cover, and also hours in which nobody is on call.
    is_partly_open: bool


class SpreadKind(StrEnum):
    # The counts differ by at most 1.
    EVEN = "even"
    # They differ by more, but each member's points are their fair share, rounded up or down.
    BY_SHARE = "by_share"
    UNEVEN = "uneven"


class CallSpread(ApiModel):
    """The month's call counts in the position's tally, among those who can take a day of it."""

    kind: SpreadKind
    min_call_count: int
    max_call_count: int
    # Whether the tally year has a later slot to fill, with which auto-fill can even out the counts.
    has_later_month: bool


class HolidayReason(StrEnum):
    KEPT = "kept"
    PINNED = "pinned"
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
    # The latest earlier year in which the member had this holiday, in any position.
    last_year: int | None


class RelaxationKind(StrEnum):
    SPLIT_BLOCK = "split_block"
    ADJOINING_BLOCKS = "adjoining_blocks"
    LIMIT_EXCEEDED = "limit_exceeded"
    SHORT_REST = "short_rest"
    HOLIDAY_ABOVE_CAP = "holiday_above_cap"
    TIME_OFF_EVE = "time_off_eve"


class Relaxation(ApiModel):
    """A rule that is not kept for one member, with the proposed dates that it concerns."""

    kind: RelaxationKind
    member_id: str
    dates: list[dt.date]
    # Set for limit_exceeded.
    limit_id: str | None


class PositionProposal(ApiModel):
    position_id: str
    # The id of the position whose tally this one counts toward; its own if it shares none.
    tally_id: str
    # The dates on which the position has a slot.
    days: list[ProposalDay]
    # Null if nobody can take a day, or if the month is complete.
    spread: CallSpread | None
    holidays: list[HolidayExplanation]
    # The proposed weekdays whose member ranks the weekdays, and those ranked first or second.
    ranked_day_count: int
    preferred_day_count: int
    relaxations: list[Relaxation]
