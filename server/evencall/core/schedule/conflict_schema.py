from datetime import date

from evencall.domain.availability import TimeOffType
from evencall.domain.conflicts import ConflictKind
from evencall.domain.schemas import ApiModel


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
