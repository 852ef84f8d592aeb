import datetime as dt
from enum import StrEnum
from typing import Annotated

from evencall.core.schedule.conflict_schema import AssignedConflictResponse
from evencall.domain.schemas import ApiModel, constrain_text
from evencall.models.history import ChangeKind


class CoverChangeKind(StrEnum):
    ADDED = "added"
    CHANGED = "changed"
    REMOVED = "removed"


class CoverChangeResponse(ApiModel):
    kind: CoverChangeKind
    member_id: str
    # HH:mm in the group's time zone. Null is the shift's own start or end.
    start_time: str | None
    end_time: str | None


class AssignmentChangeResponse(ApiModel):
    position_id: str
    date: dt.date
    # Null is an open day.
    previous_member_id: str | None
    new_member_id: str | None
    cover_changes: list[CoverChangeResponse]


class ChangeSetResponse(ApiModel):
    id: int
    kind: ChangeKind
    # Null when a scheduled job made the change.
    actor_member_id: str | None
    created_at: dt.datetime
    # Set for kind=lock and kind=unlock, which have no changes.
    month: str | None
    # Set for kind=settings: fields of CalendarSettings or PositionPattern, or start_date.
    setting_names: list[str] | None
    # The first date of kind=settings or kind=retirement. Null is every date.
    effective_date: dt.date | None
    # Set for kind=retirement, and for kind=settings if they are a position's.
    position_id: str | None
    change_count: int
    # The earliest changes by date, at most FIRST_CHANGE_COUNT.
    first_changes: list[AssignmentChangeResponse]
    last_date: dt.date | None
    # Set for kind=undo.
    undone_kind: ChangeKind | None
    is_undone: bool
    # With is_undone: some changes were skipped, and a further undo may restore them.
    is_partly_undone: bool
    can_undo: bool


class HistoryPageResponse(ApiModel):
    # Newest first.
    change_sets: list[ChangeSetResponse]
    # The `before` parameter of the next page, if there is one.
    next_before: int | None


class ChangePageResponse(ApiModel):
    changes: list[AssignmentChangeResponse]
    next_offset: int | None


class UndoSkipReason(StrEnum):
    CHANGED_SINCE = "changed_since"
    MONTH_COMPLETE = "month_complete"
    SHIFT_STARTED = "shift_started"
    MEMBER_REMOVED = "member_removed"
    POSITION_RETIRED = "position_retired"


class UndoSkipResponse(ApiModel):
    reason: UndoSkipReason
    slot_count: int


class UndoInput(ApiModel):
    # From the preview. Without it, the undo does whatever is possible now.
    plan_hash: Annotated[str, constrain_text(1, 64)] | None = None


class RestoredConflictResponse(ApiModel):
    position_id: str
    date: dt.date
    conflicts: list[AssignedConflictResponse]


class PositionStartResponse(ApiModel):
    position_id: str
    start_date: dt.date


class UndoResponse(ApiModel):
    plan_hash: str
    restored_slot_count: int
    # What an import added besides calls.
    removed_member_count: int
    removed_time_off_count: int
    removed_position_count: int
    # The positions that stay and get a later first day.
    position_starts: list[PositionStartResponse]
    skips: list[UndoSkipResponse]
    changes_current_shift: bool
    # The restored calls that have not ended and would have a conflict, and the earliest of them.
    conflicting_slot_count: int
    first_conflicts: list[RestoredConflictResponse]
