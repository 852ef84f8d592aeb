from datetime import date, datetime

from evencall.domain.availability import TimeOffType
from evencall.domain.conflicts import UNDATED_CONFLICT_KINDS, ConflictKind
from evencall.domain.schedule import ResolvedCall
from evencall.domain.schemas import ApiModel
from evencall.domain.snapshot import ScheduleSnapshot


class ConflictResponse(ApiModel):
    """The API form of `domain.conflicts.Conflict`."""

    kind: ConflictKind
    day_count: int | None
    limit: int | None
    time_off_type: TimeOffType | None
    start_date: date | None
    end_date: date | None
    position_id: str | None
    limit_id: str | None = None
    amount: float | None = None


class AssignedConflictResponse(ConflictResponse):
    # The holder of the call, or a member who covers part of it.
    member_id: str


def build_call_conflicts(
    snapshot: ScheduleSnapshot, call: ResolvedCall, now: datetime
) -> list[AssignedConflictResponse]:
    """Return the conflicts of everyone who works part of `call`."""
    conflicts = (
        (segment.member_id, conflict)
        for segment in call.segments
        if segment.member_id
        for conflict in snapshot.list_conflicts(segment.member_id, call.slot, segment)
        if segment.ends_at > now or conflict.kind not in UNDATED_CONFLICT_KINDS
    )
    return [
        AssignedConflictResponse(member_id=member_id, **vars(conflict))
        for member_id, conflict in dict.fromkeys(conflicts)
    ]
