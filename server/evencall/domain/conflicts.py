"""The reasons why a member should not work a slot."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from evencall.domain.availability import TimeOffType


class ConflictKind(StrEnum):
    MEMBER_REMOVED = "member_removed"
    NOT_ELIGIBLE = "not_eligible"
    NO_CALL_SHARE = "no_call_share"
    TIME_OFF = "time_off"
    EXTERNAL_CALL = "external_call"
    # The member's shift in another position overlaps this one.
    OTHER_POSITION = "other_position"
    REST_HOURS = "rest_hours"
    CONSECUTIVE_LIMIT = "consecutive_limit"
    LIMIT_EXCEEDED = "limit_exceeded"
    SHORT_REST = "short_rest"
    TIME_OFF_EVE = "time_off_eve"
    SPLIT_BLOCK = "split_block"


# These come from settings that keep no history, so they cannot be evaluated for a past shift.
UNDATED_CONFLICT_KINDS = {
    ConflictKind.NOT_ELIGIBLE,
    ConflictKind.REST_HOURS,
    ConflictKind.CONSECUTIVE_LIMIT,
    ConflictKind.LIMIT_EXCEEDED,
    ConflictKind.SHORT_REST,
    ConflictKind.TIME_OFF_EVE,
    ConflictKind.SPLIT_BLOCK,
}


@dataclass(frozen=True)
class Conflict:
    kind: ConflictKind
    # The run length for consecutive_limit, or the free days for short_rest.
    day_count: int | None = None
    # The group's setting for those two and for rest_hours.
    limit: int | None = None
    # Set for time_off. An entry that repeats is private, so both of its dates are None.
    time_off_type: TimeOffType | None = None
    start_date: date | None = None
    end_date: date | None = None
    # Set for other_position, and for rest_hours unless the other shift is in another group.
    position_id: str | None = None
    # Set for limit_exceeded.
    limit_id: str | None = None
    # The member's calls, points or weekends for limit_exceeded; the hours between for rest_hours.
    amount: float | None = None
